const plain = (text: string): string => text.normalize('NFKC').toLowerCase();

/** Every typed word occurs in one of the texts, as in the server's search of master data. */
export function hasWords(texts: readonly (string | null | undefined)[], typed: string): boolean {
  const whole = plain(texts.join(' '));
  return plain(typed)
    .split(/\s+/)
    .every((word) => whole.includes(word));
}
