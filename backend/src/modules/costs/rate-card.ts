import type { RateCard } from '@after-sales/contract';
import { eq } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { rateCards } from './tables';

// No price is right in every currency, so a new organisation has none.
const UNSET: RateCard = {
  labourHour: null,
  overtimeHour: null,
  travelHour: null,
  kilometre: null,
  dailyAllowance: null,
};

export async function getRateCard(ctx: Context, actor: Actor): Promise<RateCard> {
  const [row] = await ctx.db.select().from(rateCards).where(eq(rateCards.orgId, actor.orgId));
  if (!row) return UNSET;
  const { orgId, ...card } = row;
  return card;
}

export async function updateRateCard(
  ctx: Context,
  actor: Actor,
  changes: Partial<RateCard>
): Promise<RateCard> {
  const values = { ...changes, orgId: actor.orgId };
  await ctx.db
    .insert(rateCards)
    .values(values)
    .onConflictDoUpdate({ target: rateCards.orgId, set: values });
  return getRateCard(ctx, actor);
}
