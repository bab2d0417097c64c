import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Stack, Text, Touchable } from '@/components/ui';
import { radii, sizes, space } from '@/constants/theme';

interface SectionProps {
  title: string;
  startsOpen: boolean;
  /** Below the title, also while the section is closed. */
  summary?: ReactNode;
  children: ReactNode;
}

export function Section({ title, startsOpen, summary, children }: SectionProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Card padding="xs" gap="none">
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Stack grow gap="xs">
          <Text variant="strong">{title}</Text>
          {summary}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && <Stack style={styles.body}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
  },
  body: { padding: space.md, paddingTop: space.none },
});
