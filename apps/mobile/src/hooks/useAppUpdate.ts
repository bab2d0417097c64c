/** What switches to a newer release, once one is ready. Phones get theirs from the app store. */
export function useAppUpdate(): (() => void) | null {
  return null;
}
