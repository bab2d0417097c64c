import { Platform } from 'react-native';

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Props that answer keys, named as `KeyboardEvent.key`, while a view has focus in a browser. */
export function onKeys(handlers: Record<string, (() => void) | undefined>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyPress) {
      const handler = handlers[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
