import type { MessageKey, MessageValues } from '@after-sales/locales';
import type { Row } from '../row-schemas';

export type Refuse = (row: number, cause: MessageKey, values?: MessageValues) => void;

export interface Matched<Values> extends Omit<Row<Values>, 'newId'> {
  id: string;
  exists: boolean;
}

/** Names that differ only in case, spacing or full-width letters are the same name. */
export const keyOf = (...names: (string | null | undefined)[]): string =>
  names.map((name) => name?.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ') ?? '').join('\0');

export function groupBy<Item>(items: Item[], key: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const name = key(item);
    const group = groups.get(name);
    if (group) group.push(item);
    else groups.set(name, [item]);
  }
  return groups;
}

/** Finds each row's record by its Record ID, or else by its key. No two rows may share one. */
export function matchRows<Identity, Values extends Identity & { recordId?: string }>(
  rows: Row<Values>[],
  stored: (Identity & { id: string })[],
  key: (record: Identity) => string,
  refuse: Refuse
): Matched<Values>[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const byKey = groupBy(stored, key);
  const firstRows = new Map<string, number>();
  return rows.flatMap(({ row, values, newId }) => {
    const { recordId } = values;
    const [match, other] =
      recordId && storedIds.has(recordId) ? [{ id: recordId }] : (byKey.get(key(values)) ?? []);
    const identity = match?.id ?? key(values);
    const earlier = firstRows.get(identity);
    if (other) refuse(row, 'import.row.severalMatches');
    else if (earlier) refuse(row, 'import.row.repeated', { row: earlier });
    else {
      firstRows.set(identity, row);
      return [{ row, values, id: match?.id ?? newId, exists: match !== undefined }];
    }
    return [];
  });
}
