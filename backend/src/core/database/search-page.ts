import type { Page } from '@after-sales/contract';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import type { Match } from './referring';

/** Up to this many matches are fetched through their index and sorted. */
const FEW_MATCHES = 2000;
/** With a higher limit the planner would sort the whole list instead of reading it in order. */
const MAX_ROWS_READ = 20_000;

interface Search<Item> {
  table: PgTable;
  matching: Match;
  /** The list's other conditions and its order, on that table alone. */
  where: SQL | undefined;
  order: SQL[];
  limit: number;
  /** Reads the page that the condition names. */
  pageOf: (condition: SQL) => Promise<Page<Item>>;
}

async function expectedMatches(db: Db, table: PgTable, matching: SQL): Promise<number> {
  const [row] = await db.execute<{ 'QUERY PLAN': [{ Plan: { 'Plan Rows': number } }] }>(
    sql`explain (format json) select from ${table} where ${matching}`
  );
  return row?.['QUERY PLAN'][0].Plan['Plan Rows'] ?? 0;
}

/**
 * A common word is found soonest by reading the list in order, and a rare one through its index.
 * Left alone, the planner reads the whole table whenever it takes a rare one for common. So the
 * list is read only as far as the index would cost, which is one row for each expected match.
 */
export async function searchPage<Item>(
  db: Db,
  { table, matching, where = sql`true`, order, limit, pageOf }: Search<Item>
): Promise<Page<Item>> {
  const sorted = sql`order by ${sql.join(order, sql`, `)}`;
  const pageAmong = (rows: SQL, condition: SQL) =>
    pageOf(sql`${table}.id = any(array(
      select id from (${rows}) ${table} where ${condition} ${sorted} limit ${limit + 1}))`);

  const expected = await expectedMatches(db, table, matching.inTable);
  if (expected > FEW_MATCHES) {
    const upcoming = sql`select * from ${table} where ${where} ${sorted}
      limit ${Math.min(expected, MAX_ROWS_READ)}`;
    const page = await pageAmong(upcoming, matching.inRow);
    if (page.nextCursor) return page;
  }
  // The offset keeps the order from the planner.
  const matches = sql`select * from ${table} where ${and(where, matching.inTable)} offset 0`;
  return pageAmong(matches, sql`true`);
}
