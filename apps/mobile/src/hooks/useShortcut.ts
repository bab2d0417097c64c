import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/**
 * Answers a key, such as `d` or `ctrl+k` (⌘ counts as Ctrl), in a browser while the screen shows.
 * An open dialog keeps every key, and a text field the plain ones.
 */
export function useShortcut(keys: string, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (process.env.EXPO_OS !== 'web') return undefined;
      const listen = (event: KeyboardEvent): void => {
        const ctrl = event.ctrlKey || event.metaKey;
        if (event.altKey || `${ctrl ? 'ctrl+' : ''}${event.key}`.toLowerCase() !== keys) return;
        if (document.querySelector('[aria-modal]')) return;
        if (!ctrl && document.activeElement?.matches('input, textarea')) return;
        event.preventDefault();
        onPress();
      };
      // Captured, because text fields stop their key events from bubbling.
      document.addEventListener('keydown', listen, true);
      return () => document.removeEventListener('keydown', listen, true);
    }, [keys, onPress])
  );
}
