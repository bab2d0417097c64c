import { calendarDateAt } from '@after-sales/rules';
import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/database';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { counters } from './tables';

/** Takes the next count of the `series` placeholder, and holds the series until the commit. */
export const advanceCounter = (db: Db) =>
  db
    .insert(counters)
    .values({ orgId: sql.placeholder('orgId'), series: sql.placeholder('series'), last: 1 })
    .onConflictDoUpdate({
      target: [counters.orgId, counters.series],
      set: { last: sql`${counters.last} + 1` },
    })
    .returning({ count: sql<string>`to_char(${counters.last}, 'FM9999999000')`.as('count') });

const advance = prepared(advanceCounter);

/** For the rows of a page. As a join, the planner may read every order to find a few. */
export const numberOfOrder = (orderId: Column): SQL<string | null> =>
  sql`(select number from work_orders numbered where numbered.id = ${orderId})`;

/** `PREFIX-YYYYMMDD`: numbers are counted per organisation and local day. */
export const seriesOf = (ctx: Context, timeZone: string, prefix: string): string =>
  `${prefix}-${calendarDateAt(ctx.now(), timeZone).replaceAll('-', '')}`;

/** `PREFIX-YYYYMMDD-NNN`. A rollback leaves no gap. */
export async function nextNumber(
  ctx: Context,
  { orgId, timeZone }: { orgId: string; timeZone: string },
  prefix: string
): Promise<string> {
  const series = seriesOf(ctx, timeZone, prefix);
  return `${series}-${found(await advance(ctx.db, { orgId, series })).count}`;
}
