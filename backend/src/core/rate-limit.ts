import { eq, lt, sql } from 'drizzle-orm';
import type { Context } from './context';
import { found, Refusal } from './errors';
import { rateLimits } from './tables';

export interface Limit {
  attempts: number;
  minutes: number;
}

/** Counts an attempt, and refuses it past the limit. Call it outside a transaction. */
export async function spendAttempt(ctx: Context, key: string, limit: Limit): Promise<void> {
  const now = ctx.now();
  const resetsAt = new Date(now.getTime() + limit.minutes * 60_000).toISOString();
  const lapsed = sql`${rateLimits.resetsAt} <= ${now.toISOString()}`;
  const rows = await ctx.db
    .insert(rateLimits)
    .values({ key, count: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${rateLimits.count} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({ count: rateLimits.count });
  if (found(rows).count > limit.attempts) throw new Refusal('too_many_requests');
}

/** Gives back an attempt that succeeded, where only failures are limited. */
export async function refundAttempt(ctx: Context, key: string): Promise<void> {
  await ctx.db
    .update(rateLimits)
    .set({ count: sql`greatest(${rateLimits.count} - 1, 0)` })
    .where(eq(rateLimits.key, key));
}

export async function forgetAttempts(ctx: Context, key: string): Promise<void> {
  await ctx.db.delete(rateLimits).where(eq(rateLimits.key, key));
}

export async function sweepRateLimits(ctx: Context): Promise<void> {
  await ctx.db.delete(rateLimits).where(lt(rateLimits.resetsAt, ctx.now().toISOString()));
}
