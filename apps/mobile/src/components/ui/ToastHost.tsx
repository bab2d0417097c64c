import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, space, tint } from '@/constants/theme';
import { between, useProgress } from '@/hooks/useMotion';
import { useFeedbackStore } from '@/stores/feedback.store';
import { Icon } from './Icon';
import { noticeIcons, type NoticeTone } from './Notice';
import { Text } from './Text';
import { TopLayer } from './TopLayer';

export function ToastHost(): ReactElement {
  const toast = useFeedbackStore((state) => state.toast);
  const stripsHeight = useFeedbackStore((state) => state.stripsHeight);
  const top = useSafeAreaInsets().top + stripsHeight + space.md;
  return (
    <TopLayer>
      <View aria-live="polite" style={[styles.host, { top }]}>
        {toast && <Toast key={toast.key} message={toast.message} tone={toast.tone} />}
      </View>
    </TopLayer>
  );
}

function Toast({ message, tone }: { message: string; tone: NoticeTone }): ReactElement {
  const translateY = between(useProgress(200), -16, 0);
  // VoiceOver has no live regions.
  useEffect(() => {
    if (process.env.EXPO_OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View
      style={[styles.toast, { borderColor: tint(tone, 0.5), transform: [{ translateY }] }]}
    >
      <Icon name={noticeIcons[tone]} size={18} color={tone} />
      <Text variant="label">{message}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    zIndex: 10_000,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    backgroundColor: colors.raised,
    boxShadow: shadows.raised,
  },
});
