import { translators } from '@after-sales/locales';
import { exceeds, lineAmount } from '@after-sales/rules';
import { and, eq, isNull } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { newId } from '../../core/tokens';
import type { OrderRow } from '../orders/tables';
import { creditLimit, issueNote } from './notes';
import { defaultPayerOf } from './payer';
import { costLines, type LineRow } from './tables';

// The lines that the store writes. Its caller holds the order's lock and calls `markChanged`.

interface IssuedPart {
  partRequestId: string;
  partId: string;
  label: string;
  quantity: number;
  unitPrice: string;
}

type StoreLine = Pick<
  typeof costLines.$inferInsert,
  'workOrderId' | 'partRequestId' | 'partId' | 'label' | 'unitPrice' | 'payer' | 'returnOfId'
> & { quantity: number };

async function addStoreLine(ctx: Context, actor: Actor, line: StoreLine): Promise<void> {
  await ctx.db.insert(costLines).values({
    ...line,
    id: newId(),
    orgId: actor.orgId,
    category: 'parts',
    quantity: String(line.quantity),
    amount: lineAmount(line.quantity, line.unitPrice),
    status: 'pending',
    createdBy: actor.id,
    createdAt: ctx.now().toISOString(),
  });
}

export async function chargeIssuedPart(
  ctx: Context,
  actor: Actor,
  order: OrderRow,
  part: IssuedPart
): Promise<void> {
  const payer = await defaultPayerOf(ctx, actor, order);
  await addStoreLine(ctx, actor, { ...part, workOrderId: order.id, payer });
}

export function addReturnLine(
  ctx: Context,
  actor: Actor,
  { id, workOrderId, partRequestId, partId, label, unitPrice, payer }: LineRow,
  quantity: number
): Promise<void> {
  const copied = { workOrderId, partRequestId, partId, label, unitPrice, payer };
  return addStoreLine(ctx, actor, { ...copied, returnOfId: id, quantity: -quantity });
}

async function creditAfterSettlement(
  ctx: Context,
  actor: Actor,
  line: LineRow,
  quantity: number
): Promise<void> {
  const { workOrderId, category, payer } = line;
  // A manager may have credited these parts already, and nobody is paid back twice.
  const limit = await creditLimit(ctx, line);
  const value = lineAmount(quantity, line.unitPrice);
  const amount = exceeds(value, limit) ? limit : value;
  if (!exceeds(amount, '0')) return;
  const reason = translators[actor.language]('cost.returnedAfterSettlement', {
    quantity,
    part: line.label ?? '',
  });
  await issueNote(ctx, actor, { workOrderId, kind: 'credit', category, payer, amount, reason });
}

/**
 * Takes returned parts off the order at their issue price: a negative line, or a credit note once
 * the order is settled. Nothing is credited for a line that was rejected.
 */
export async function creditReturnedPart(
  ctx: Context,
  actor: Actor,
  order: OrderRow,
  { partRequestId, quantity }: Pick<IssuedPart, 'partRequestId' | 'quantity'>
): Promise<void> {
  const [line] = await ctx.db
    .select()
    .from(costLines)
    .where(
      and(
        eq(costLines.workOrderId, order.id),
        eq(costLines.partRequestId, partRequestId),
        isNull(costLines.returnOfId)
      )
    );
  if (!line) return;
  if (order.status === 'settled') {
    if (line.status === 'approved') await creditAfterSettlement(ctx, actor, line, quantity);
  } else if (line.status === 'rejected') {
    await ctx.db
      .update(costLines)
      .set({ uncreditedReturns: line.uncreditedReturns + quantity })
      .where(eq(costLines.id, line.id));
  } else {
    await addReturnLine(ctx, actor, line, quantity);
  }
}
