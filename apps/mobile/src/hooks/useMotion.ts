import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { create } from 'zustand';

const useNativeDriver = Platform.OS !== 'web';

export const useReducedMotion = create<boolean>(() => false);
const setReducedMotion = (reduced: boolean): void => useReducedMotion.setState(reduced, true);
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

/** Runs from 0 to 1 on mounting, once or for ever. With reduced motion it rests at 1. */
export function useProgress(duration: number, repeat: 'once' | 'loop' = 'once'): Animated.Value {
  const reduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(reduced ? 1 : 0));

  useEffect(() => {
    if (reduced) return progress.setValue(1);
    const easing = repeat === 'loop' ? Easing.linear : Easing.out(Easing.cubic);
    const run = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver });
    const animation = repeat === 'loop' ? Animated.loop(run) : run;
    animation.start();
    return () => animation.stop();
  }, [duration, progress, reduced, repeat]);

  return progress;
}

export function between(progress: Animated.Value, from: number, to: number) {
  return progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}
