import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconName } from '@/components/ui';
import { space, tint, type Tone } from '@/constants/theme';

interface StripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** A slim band across the top of the app. */
export function Strip({ tone, icon, message, children }: StripProps): ReactElement {
  const look = { backgroundColor: tint(tone, 0.1), borderBottomColor: tint(tone, 0.2) };
  return (
    <Row role="status" style={[styles.strip, look]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="caption" color={tone} grow style={styles.message}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg, paddingRight: space.xs, borderBottomWidth: 1 },
  message: { paddingVertical: 6, fontWeight: '600' },
});
