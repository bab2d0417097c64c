import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space, type ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FactRowProps {
  label: string;
  /** Text, or an element such as a badge. An empty value shows as a dash. */
  value: ReactNode;
  mono?: boolean;
  color?: ColorName;
  href?: Href;
  onPress?: () => void;
  /** Shown after a value that can be pressed. */
  icon?: IconName;
}

export function FactRow({
  label,
  value,
  mono,
  color,
  href,
  onPress,
  icon = 'chevron-forward',
}: FactRowProps): ReactElement {
  const empty = value == null || value === '';
  const pressable = !empty && Boolean(href ?? onPress);
  const content = (
    <>
      <Text variant="monoLabel" style={styles.label}>
        {label}
      </Text>
      <Row grow={!mono} gap="xs" justify="flex-end" style={mono && styles.whole}>
        {!empty && typeof value === 'object' ? (
          value
        ) : (
          <Text
            variant={mono ? 'mono' : 'small'}
            color={empty ? 'muted' : color}
            align="right"
            selectable={!pressable}
          >
            {empty ? '—' : value}
          </Text>
        )}
        {pressable && <Icon name={icon} size={16} color="accent" />}
      </Row>
    </>
  );
  if (!pressable) return <Row gap="md">{content}</Row>;
  return (
    <Touchable href={href} onPress={onPress} style={styles.pressable}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '50%' },
  // The label wraps before a number does.
  whole: { marginLeft: 'auto', maxWidth: '70%' },
  // The target is a thumb high, and borrows that height from the gaps around it.
  pressable: {
    minHeight: sizes.target,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
