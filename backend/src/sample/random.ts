import { createHash } from 'node:crypto';

export interface Random {
  (): number;
  between(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** Favours the first items, as a few large customers and busy machines dominate real data. */
  skewed<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same history. */
export function seededRandom(seed: string): Random {
  let drawn = 0;
  const next = (): number =>
    createHash('sha1').update(`${seed} ${drawn++}`).digest().readUInt32BE() / 2 ** 32;
  const at = <Item>(items: readonly Item[], share: number): Item =>
    items[Math.floor(share * items.length)] as Item;
  return Object.assign(next, {
    between: (min: number, max: number) => min + Math.floor(next() * (max - min + 1)),
    pick: <Item>(items: readonly Item[]) => at(items, next()),
    skewed: <Item>(items: readonly Item[]) => at(items, next() ** 2),
  });
}
