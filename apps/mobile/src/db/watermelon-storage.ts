import { appSchema, Database, Model, Q, tableSchema, type Query } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { Change, LocalStorage, Place } from './storage.types';

/** Changing the version without adding a migration makes WatermelonDB erase the database. */
export const watermelonSchema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'entries',
      columns: [
        { name: 'shelf', type: 'string' },
        { name: 'entry_key', type: 'string', isIndexed: true },
        { name: 'part', type: 'number' },
        { name: 'json', type: 'string' },
      ],
    }),
  ],
});

interface Row {
  shelf: string;
  entry_key: string;
  part: number;
  json: string;
}

class Entry extends Model {
  static override table = 'entries';
}

// Android cannot read a row over 2 MB, so a long value is stored in parts.
const PART_LENGTH = 200_000;

function rowsOf({ shelf, key, value }: Change): Row[] {
  const json = value === undefined ? '' : JSON.stringify(value);
  const rows: Row[] = [];
  for (let start = 0, end; start < json.length; start = end) {
    end = start + PART_LENGTH;
    const splitsCharacter = (json.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsCharacter) end += 1;
    rows.push({ shelf, entry_key: key, part: rows.length, json: json.slice(start, end) });
  }
  return rows;
}

async function valuesOf(query: Query<Entry>): Promise<[string, unknown][]> {
  const rows = (await query.extend(Q.sortBy('part')).unsafeFetchRaw()) as Row[];
  const joined = new Map<string, string>();
  for (const row of rows) joined.set(row.entry_key, (joined.get(row.entry_key) ?? '') + row.json);
  return [...joined].map(([key, json]) => [key, JSON.parse(json)]);
}

export function watermelonStorage(adapter: DatabaseAdapter): LocalStorage {
  const database = new Database({ adapter, modelClasses: [Entry] });
  const entries = database.get<Entry>(Entry.table);
  const at = ({ shelf, key }: Place): Query<Entry> =>
    entries.query(Q.where('entry_key', key), Q.where('shelf', shelf));
  const read = async (place: Place): Promise<unknown> => (await valuesOf(at(place)))[0]?.[1];

  return {
    read,
    readShelf: (shelf) => valuesOf(entries.query(Q.where('shelf', shelf))),
    write: (changes, guard) =>
      database.write(async () => {
        if (guard && !guard.allows(await read(guard))) return false;
        const latest = [
          ...new Map(changes.map((one) => [`${one.shelf} ${one.key}`, one])).values(),
        ];
        const rows = latest.flatMap(rowsOf);
        const old = await Promise.all(latest.map((change) => at(change).fetch()));
        await database.batch([
          ...old.flat().map((entry) => entry.prepareDestroyPermanently()),
          ...rows.map((row) => entries.prepareCreateFromDirtyRaw(row)),
        ]);
        return true;
      }),
  };
}
