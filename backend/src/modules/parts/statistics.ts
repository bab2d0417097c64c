import { openRequestStatuses, type PartStats, type Period } from '@after-sales/contract';
import { plusDays, roundMoney, startOfCalendarDate } from '@after-sales/rules';
import { and, desc, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { found } from '../../core/errors';
import { partRequests, parts, stockMoves } from './tables';

const MOST_USED = 20;

export async function partStatistics(
  ctx: Context,
  { orgId, timeZone }: Actor,
  { from, to }: Period
): Promise<PartStats> {
  const isOpen = inArray(partRequests.status, openRequestStatuses);
  const stock = found(
    await ctx.db
      .select({
        parts: sql<number>`count(*) filter (where ${parts.active})`,
        low: sql<number>`count(*) filter (where ${parts.low})`,
        value: sql<string>`round(coalesce(sum(${parts.stock} * ${parts.unitPrice}), 0), 2)`,
        openRequests: ctx.db.$count(partRequests, and(eq(partRequests.orgId, orgId), isOpen)),
      })
      .from(parts)
      .where(eq(parts.orgId, orgId))
  );

  const value = sql<string>`-sum(${stockMoves.delta} * ${stockMoves.unitPrice})`;
  const used = await ctx.db
    .select({
      partId: parts.id,
      code: parts.code,
      name: parts.name,
      unit: parts.unit,
      quantity: sql<number>`-sum(${stockMoves.delta})`,
      value,
      total: sql<string>`sum(${value}) over ()`,
    })
    .from(stockMoves)
    .innerJoin(parts, eq(parts.id, stockMoves.partId))
    .where(
      and(
        eq(stockMoves.orgId, orgId),
        inArray(stockMoves.reason, ['issue', 'return']),
        from ? gte(stockMoves.at, startOfCalendarDate(from, timeZone)) : undefined,
        to ? lt(stockMoves.at, startOfCalendarDate(plusDays(to, 1), timeZone)) : undefined
      )
    )
    .groupBy(parts.id)
    .orderBy(desc(value), parts.code)
    .limit(MOST_USED);
  return {
    stock,
    usedValue: roundMoney(used[0]?.total ?? 0),
    mostUsed: used.filter(({ quantity }) => quantity > 0),
  };
}
