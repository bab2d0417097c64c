import type { costLineRoutes, RouteBody, RouteReply } from '@after-sales/contract';
import { costLineTitle } from '@after-sales/locales';
import { and, eq, inArray, ne, or, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import { sendNotice } from '../notifications/service';
import { lockOrder, markChanged } from '../orders/service';
import { changeLine } from './lines';
import { costLines, type LineRow } from './tables';

function decide(
  ctx: Context,
  actor: Actor,
  lines: SQL | undefined,
  decision: Pick<LineRow, 'status' | 'rejectionReason'>
): Promise<{ id: string }[]> {
  return ctx.db
    .update(costLines)
    .set({ ...decision, decidedBy: actor.id, decidedAt: ctx.now().toISOString() })
    .where(lines)
    .returning({ id: costLines.id });
}

const APPROVED = { status: 'approved', rejectionReason: null } as const;

/** The same decision again changes nothing; the opposite one takes an edit first. */
export function approveLine(
  ctx: Context,
  actor: Actor,
  id: string,
  revision: number | undefined
): Promise<void> {
  return changeLine(ctx, actor, id, async (line) => {
    if (line.status === 'rejected') throw new Refusal('already_decided');
    if (revision !== undefined && revision !== line.revision) throw new Refusal('cost_edited');
    if (line.status === 'pending') await decide(ctx, actor, eq(costLines.id, id), APPROVED);
  });
}

export function rejectLine(ctx: Context, actor: Actor, id: string, reason: string): Promise<void> {
  return changeLine(ctx, actor, id, async (line, order) => {
    if (line.status === 'approved') throw new Refusal('already_decided');
    if (line.status === 'rejected') return;
    // Parts that are not charged cannot be credited either.
    const itsReturns = and(eq(costLines.returnOfId, id), ne(costLines.status, 'rejected'));
    await decide(ctx, actor, or(eq(costLines.id, id), itsReturns), {
      status: 'rejected',
      rejectionReason: reason,
    });
    await sendNotice(
      ctx,
      { orgId: actor.orgId, userIds: [line.engineerId ?? order.assigneeId] },
      {
        topic: 'costs',
        workOrderId: order.id,
        words: (t) => ({
          title: t('notice.costRejected', { number: order.number }),
          body: `${reason} (${costLineTitle(line, t)})`,
        }),
      }
    );
  });
}

export function approveLines(
  ctx: Context,
  actor: Actor,
  { lines }: RouteBody<typeof costLineRoutes.approveMany>
): Promise<RouteReply<typeof costLineRoutes.approveMany>> {
  const ids = [...new Set(lines.map(({ id }) => id))];
  const inOrganisation = eq(costLines.orgId, actor.orgId);
  const unedited = lines.map(({ id, revision }) =>
    and(eq(costLines.id, id), revision === undefined ? undefined : eq(costLines.revision, revision))
  );
  const pending = and(inOrganisation, inArray(costLines.id, ids), eq(costLines.status, 'pending'));
  return ctx.transaction(async () => {
    // Always locked in the same order, so that two managers cannot deadlock.
    const touched = await ctx.db
      .selectDistinct({ id: costLines.workOrderId })
      .from(costLines)
      .where(pending)
      .orderBy(costLines.workOrderId);
    const orders = [];
    for (const { id } of touched) orders.push(await lockOrder(ctx, actor, id));
    const locked = inArray(
      costLines.workOrderId,
      orders.map(({ id }) => id)
    );
    const decided = await decide(ctx, actor, and(pending, locked, or(...unedited)), APPROVED);
    for (const order of orders) await markChanged(ctx, order);
    const approved = decided.map(({ id }) => id);
    return { approved, skipped: ids.filter((id) => !approved.includes(id)) };
  });
}
