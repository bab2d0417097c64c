import { calendarDateAt } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { counters } from './tables';

const advance = prepared((db) =>
  db
    .insert(counters)
    .values({ orgId: sql.placeholder('orgId'), series: sql.placeholder('series'), last: 1 })
    .onConflictDoUpdate({
      target: [counters.orgId, counters.series],
      set: { last: sql`${counters.last} + 1` },
    })
    .returning({ last: counters.last })
);

/** `PREFIX-YYYYMMDD-NNN`, counted per organisation and local day. A rollback leaves no gap. */
export async function nextNumber(
  ctx: Context,
  { orgId, timeZone }: { orgId: string; timeZone: string },
  prefix: string
): Promise<string> {
  const series = `${prefix}-${calendarDateAt(ctx.now(), timeZone).replaceAll('-', '')}`;
  const { last } = found(await advance(ctx.db, { orgId, series }));
  return `${series}-${String(last).padStart(3, '0')}`;
}
