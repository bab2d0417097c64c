/** A page's server is the one that it came from. */
export function ServerAddress(): null {
  return null;
}
