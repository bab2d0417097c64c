import type { haptics as phoneHaptics } from './haptics';

const still = (): void => undefined;

export const haptics: typeof phoneHaptics = {
  light: still,
  medium: still,
  success: still,
  error: still,
};
