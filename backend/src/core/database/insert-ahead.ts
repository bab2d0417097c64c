import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { placeholdersFor, prepared } from './prepared';

const prepareInsert = (table: PgTable) =>
  prepared((db, names: string[]) => db.insert(table).values(placeholdersFor(names)));

const inserts = new Map<PgTable, ReturnType<typeof prepareInsert>>();

/** Inserts a row at no round trip of its own; see `sendAhead`. A null takes the column's default. */
export async function insertAhead<Table extends PgTable>(
  { db, sendAhead }: Database,
  table: Table,
  values: Table['$inferInsert']
): Promise<void> {
  const insert = inserts.get(table) ?? prepareInsert(table);
  inserts.set(table, insert);
  const given: Record<string, unknown> = values;
  const names = Object.keys(given).filter((name) => given[name] != null);
  await sendAhead(() => insert(db, given, names));
}
