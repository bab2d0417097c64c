import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { prepared } from './prepared';

const lock = prepared((db) =>
  db
    .select({ held: sql`true` })
    .from(sql`pg_advisory_xact_lock(hashtext(${sql.placeholder('name')}))`)
);

/** Transactions that give the same name go on from here one at a time. */
export async function takeTurn({ db }: Database, name: string): Promise<void> {
  await lock(db, { name });
}
