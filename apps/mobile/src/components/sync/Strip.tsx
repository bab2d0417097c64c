import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconName } from '@/components/ui';
import { space, tint, type Tone } from '@/constants/theme';
import { useFeedbackStore } from '@/stores/feedback.store';

interface StripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  children?: ReactNode;
}

const pushToasts = (by: number): void =>
  useFeedbackStore.setState(({ stripsHeight }) => ({ stripsHeight: stripsHeight + by }));

/** A slim band across the top of the app. */
export function Strip({ tone, icon, message, children }: StripProps): ReactElement {
  const look = { backgroundColor: tint(tone, 0.1), borderBottomColor: tint(tone, 0.2) };
  const [height, setHeight] = useState(0);
  useEffect(() => {
    pushToasts(height);
    return () => pushToasts(-height);
  }, [height]);
  return (
    <Row
      role="status"
      style={[styles.strip, look]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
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
