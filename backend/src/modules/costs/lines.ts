import {
  isTooMuchTime,
  type CostLineInput,
  type costLineRoutes,
  type RouteBody,
} from '@after-sales/contract';
import {
  lineAmount,
  mayEditLine,
  mayWithdrawLine,
  plainQuantity,
  roundMoney,
} from '@after-sales/rules';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { insertOnce, ownedRow } from '../../core/database/owned-rows';
import { found, invalidField, Refusal } from '../../core/errors';
import { newId } from '../../core/tokens';
import { attachFiles } from '../media/service';
import { lockOrder, markChanged, mayReach } from '../orders/service';
import type { OrderRow } from '../orders/tables';
import { parts } from '../parts/tables';
import { defaultPayerOf } from './payer';
import { getRateCard } from './rate-card';
import { getLine } from './read';
import { addReturnLine } from './store-lines';
import { costLines, undoneApprovals, type LineRow } from './tables';

const MAX_LINES_PER_ORDER = 500;

/** Runs a change to one line while its order is locked and not settled. */
export function changeLine(
  ctx: Context,
  actor: Actor,
  id: string,
  change: (line: LineRow, order: OrderRow) => Promise<void>
): Promise<void> {
  return ctx.transaction(async () => {
    const { workOrderId } = await getLine(ctx, actor, id);
    const order = await lockOrder(ctx, actor, workOrderId);
    if (order.status === 'settled') throw new Refusal('order_settled');
    // Read again, since it may have changed while the lock was waited for.
    await change(found(await ctx.db.select().from(costLines).where(eq(costLines.id, id))), order);
    await markChanged(ctx, order);
  });
}

async function priceAndLabel(
  ctx: Context,
  actor: Actor,
  { partId, rate, unitPrice }: CostLineInput
): Promise<{ unitPrice: string; label: string | null }> {
  if (partId) {
    const [part] = await ctx.db
      .select()
      .from(parts)
      .where(ownedRow(parts, actor, partId));
    if (!part) throw invalidField('partId', 'validation.unknown');
    return { unitPrice: unitPrice ?? part.unitPrice, label: `${part.code} ${part.name}` };
  }
  const price = unitPrice ?? (rate && (await getRateCard(ctx, actor))[rate]);
  if (!price) throw invalidField('unitPrice', 'validation.noRate');
  return { unitPrice: price, label: null };
}

function attachReceipt(
  ctx: Context,
  actor: Actor,
  workOrderId: string,
  key: string | null | undefined
): Promise<unknown> {
  return attachFiles(ctx, actor, { keys: [key], audience: 'costs', workOrderId });
}

async function requireOpenForCosts(ctx: Context, actor: Actor, order: OrderRow): Promise<void> {
  if (order.status === 'cancelled') throw new Refusal('order_cancelled');
  if (actor.role === 'engineer' && order.assigneeId !== actor.id) {
    throw new Refusal('order_reassigned');
  }
  if (order.status === 'settled') throw new Refusal('order_settled');
  const lines = await ctx.db.$count(costLines, eq(costLines.workOrderId, order.id));
  if (lines >= MAX_LINES_PER_ORDER) throw new Refusal('too_many_costs');
}

/** Returns the line's id. A repeated id changes nothing, whatever became of the order since. */
export function addLine(ctx: Context, actor: Actor, input: CostLineInput): Promise<string> {
  return ctx.transaction(async () => {
    const order = await lockOrder(ctx, actor, input.workOrderId);
    if (!(await mayReach(ctx, actor, order))) throw new Refusal('not_found');
    if (input.id) {
      const same = and(eq(costLines.id, input.id), eq(costLines.workOrderId, order.id));
      if ((await ctx.db.$count(costLines, same)) > 0) return input.id;
    }
    await requireOpenForCosts(ctx, actor, order);
    if (input.paidByEngineer && !order.assigneeId) {
      throw invalidField('paidByEngineer', 'validation.noEngineer');
    }

    const priced = await priceAndLabel(ctx, actor, input);
    const { id, created } = await insertOnce(ctx, costLines, {
      ...input,
      ...priced,
      orgId: actor.orgId,
      quantity: plainQuantity(input.quantity),
      amount: lineAmount(input.quantity, priced.unitPrice),
      payer: input.payer ?? (await defaultPayerOf(ctx, actor, order)),
      status: 'pending',
      engineerId: order.assigneeId,
      createdBy: actor.id,
      createdAt: ctx.now().toISOString(),
    });
    if (!created) throw new Refusal('id_taken');
    await attachReceipt(ctx, actor, order.id, input.receiptKey);
    await markChanged(ctx, order);
    return id;
  });
}

/** Notes the approvals, of the line and of its returns, that an edit is about to undo. */
async function keepApprovals(ctx: Context, id: string): Promise<void> {
  const withReturns = or(eq(costLines.id, id), eq(costLines.returnOfId, id));
  const approved = await ctx.db
    .select()
    .from(costLines)
    .where(and(withReturns, eq(costLines.status, 'approved')));
  if (approved.length === 0) return;
  const undoneAt = ctx.now().toISOString();
  await ctx.db
    .insert(undoneApprovals)
    .values(approved.map((line) => ({ ...line, id: newId(), lineId: line.id, undoneAt })));
}

export function editLine(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: RouteBody<typeof costLineRoutes.update>
): Promise<void> {
  return changeLine(ctx, actor, id, async (line, order) => {
    if (!mayEditLine(actor, line)) throw new Refusal('forbidden');
    const quantity = plainQuantity(changes.quantity ?? line.quantity);
    const unitPrice = roundMoney(changes.unitPrice ?? line.unitPrice);
    const { payer = line.payer } = changes;
    if (line.partRequestId && (quantity !== line.quantity || unitPrice !== line.unitPrice)) {
      const field = quantity === line.quantity ? 'unitPrice' : 'quantity';
      throw invalidField(field, 'validation.fixedByStore');
    }
    if (quantity !== line.quantity && isTooMuchTime(quantity, line.rate)) {
      throw invalidField('quantity', 'validation.tooMuchTime');
    }
    if (payer !== line.payer && !changes.payerReason) {
      throw invalidField('payerReason', 'validation.payerReason');
    }
    const engineerId = line.engineerId ?? order.assigneeId;
    if (changes.paidByEngineer && !engineerId) {
      throw invalidField('paidByEngineer', 'validation.noEngineer');
    }
    await attachReceipt(ctx, actor, order.id, changes.receiptKey);
    await keepApprovals(ctx, id);

    const reopened = {
      payer,
      payerReason: changes.payerReason ?? line.payerReason,
      status: 'pending',
      rejectionReason: null,
      decidedBy: null,
      decidedAt: null,
      revision: sql`${costLines.revision} + 1`,
    } as const;
    const amount = lineAmount(quantity, unitPrice);
    await ctx.db
      .update(costLines)
      .set({
        ...changes,
        ...reopened,
        quantity,
        unitPrice,
        amount,
        engineerId,
        uncreditedReturns: 0,
      })
      .where(eq(costLines.id, id));
    if (!line.partRequestId) return;
    // Returned parts are always credited to whoever is charged for them.
    await ctx.db.update(costLines).set(reopened).where(eq(costLines.returnOfId, id));
    if (line.uncreditedReturns > 0) {
      await addReturnLine(ctx, actor, { ...line, payer }, line.uncreditedReturns);
    }
  });
}

export function withdrawLine(ctx: Context, actor: Actor, id: string): Promise<void> {
  return changeLine(ctx, actor, id, async (line) => {
    if (line.status === 'approved') throw new Refusal('already_decided');
    if (!mayWithdrawLine(actor, line)) throw new Refusal('forbidden');
    await ctx.db.delete(costLines).where(eq(costLines.id, id));
  });
}
