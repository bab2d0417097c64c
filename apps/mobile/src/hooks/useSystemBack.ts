import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Answers Android's or the browser's Back, which would otherwise leave the screen. */
export function useSystemBack(onBack: () => void, active = true): void {
  const answer = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      answer();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
