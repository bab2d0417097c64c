import type { MessageKey, MessageValues } from '@after-sales/locales';
import { newId } from '../../../core/tokens';
import type { Row } from '../row-schemas';

export type Refuse = (row: number, cause: MessageKey, values?: MessageValues) => void;

export interface Matched<Values> extends Row<Values> {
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
export function rowMatcher<Identity>(key: (record: Identity) => string, refuse: Refuse) {
  const firstRows = new Map<string, number>();

  function among(stored: (Identity & { id: string })[]) {
    const storedIds = new Set(stored.map(({ id }) => id));
    const byKey = groupBy(stored, key);
    return <Values extends Identity & { recordId?: string }>({
      row,
      values,
    }: Row<Values>): Matched<Values>[] => {
      const { recordId = '' } = values;
      const name = storedIds.has(recordId) ? recordId : key(values);
      const [match, other] = name === recordId ? [{ id: recordId }] : (byKey.get(name) ?? []);
      const identity = match?.id ?? name;
      // A record that an earlier batch has just made is remembered by its name.
      const earlier = firstRows.get(identity) ?? firstRows.get(name);
      if (other) refuse(row, 'import.row.severalMatches');
      else if (earlier) refuse(row, 'import.row.repeated', { row: earlier });
      else {
        firstRows.set(identity, row);
        return [{ row, values, id: match?.id ?? newId(), exists: match !== undefined }];
      }
      return [];
    };
  }

  return { among };
}
