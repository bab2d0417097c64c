import { or, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { containsText } from './filters';

/** Up to this many rows are named to the planner, which then uses the referring column's index. */
const FEW = 1000;

/** One condition in two spellings. */
export interface Match {
  /** For finding every match. */
  inTable: SQL;
  /** For checking a few rows, where collecting every match first would cost more. */
  inRow: SQL;
}

export const matchOf = (condition: SQL): Match => ({ inTable: condition, inRow: condition });

export const anyMatch = (...matches: Match[]): Match => ({
  inTable: sql`${or(...matches.map(({ inTable }) => inTable))}`,
  inRow: sql`${or(...matches.map(({ inRow }) => inRow))}`,
});

type MasterData = PgTable & Record<'id' | 'orgId' | 'search', Column>;

/** Rows that refer, through any of the columns, to master data that contains what was typed. */
export async function referringTo(
  db: Db,
  { orgId, typed }: { orgId: string; typed: string },
  ...references: [Column, MasterData][]
): Promise<Match> {
  const hasText = (table: MasterData): SQL => containsText(table.search, typed) ?? sql`true`;
  const idsIn = (table: MasterData): SQL =>
    sql`select ${table.id} from ${table} where ${table.orgId} = ${orgId} and ${hasText(table)}`;
  const lookups = references.map(
    ([, table], at) => sql`(
      select case when count(*) <= ${FEW} then coalesce(array_agg(id), '{}')::text end
      from (${idsIn(table)} limit ${FEW + 1}) named) as ${sql.identifier(String(at))}`
  );
  const [named] = await db.execute<Record<number, string | null>>(
    sql`select ${sql.join(lookups, sql`, `)}`
  );
  return anyMatch(
    ...references.map(([column, table], at) => {
      const ids = named?.[at];
      if (ids) return matchOf(ids === '{}' ? sql`false` : sql`${column} = any(${ids}::uuid[])`);
      return {
        inTable: sql`${column} in (${idsIn(table)})`,
        inRow: sql`(select ${hasText(table)} from ${table} where ${table.id} = ${column})`,
      };
    })
  );
}
