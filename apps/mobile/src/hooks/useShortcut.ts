import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Answers a plain key in a browser while the screen shows, unless the user types or a dialog is open. */
export function useShortcut(key: string, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== 'web') return undefined;
      const listen = (event: KeyboardEvent): void => {
        if (event.key.toLowerCase() !== key || event.ctrlKey || event.metaKey || event.altKey)
          return;
        if (!document.activeElement?.closest('input, textarea, [aria-modal]')) onPress();
      };
      document.addEventListener('keydown', listen);
      return () => document.removeEventListener('keydown', listen);
    }, [key, onPress])
  );
}
