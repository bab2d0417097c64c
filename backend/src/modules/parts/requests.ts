import {
  openRequestStatuses,
  type PartRequest,
  type partRequestRoutes,
  type RouteBody,
} from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { insertOnce, ownedRow } from '../../core/database/owned-rows';
import { prepared } from '../../core/database/prepared';
import { found, invalidField, Refusal } from '../../core/errors';
import { chargeIssuedPart, creditReturnedPart } from '../costs/service';
import { lockOrder, markChanged, mayReach, type StepTaken } from '../orders/service';
import type { OrderRow } from '../orders/tables';
import { announceStockChange, noticeOfRequest } from './notices';
import { findRequest, getRequest } from './request-reads';
import { moveStock, wasMoved } from './stock';
import { partRequests, parts, type PartRequestRow } from './tables';

// Locks are taken in one order: the work order, the request, the part.

function refuseIfClosed(order: OrderRow | undefined): void {
  if (order?.status === 'cancelled') throw new Refusal('order_cancelled');
  if (order?.status === 'settled') throw new Refusal('order_settled');
}

async function announce(
  ctx: Context,
  actor: Actor,
  requesterId: string,
  order: OrderRow | undefined
): Promise<void> {
  if (order) await markChanged(ctx, order);
  else announceStockChange(ctx, actor.orgId, requesterId);
}

async function checkRequest(
  ctx: Context,
  actor: Actor,
  partId: string,
  order: OrderRow | undefined
): Promise<void> {
  if (order && !(await mayReach(ctx, actor, order))) throw new Refusal('not_found');
  refuseIfClosed(order);
  if (order && can(actor.role, 'order.work') && order.assigneeId !== actor.id) {
    throw new Refusal('order_reassigned');
  }
  const [part] = await ctx.db
    .select({ active: parts.active })
    .from(parts)
    .where(ownedRow(parts, actor, partId));
  if (!part) throw invalidField('partId', 'validation.unknown');
  if (!part.active) throw invalidField('partId', 'validation.inactive');
}

export function requestPart(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof partRequestRoutes.create>
): Promise<PartRequest> {
  return ctx.transaction(async () => {
    const order = input.workOrderId ? await lockOrder(ctx, actor, input.workOrderId) : undefined;
    // A request that arrived before stays good, whatever has happened to its order since.
    const earlier = input.id && (await findRequest(ctx, actor, input.id));
    if (!earlier) await checkRequest(ctx, actor, input.partId, order);
    const { id, created } = earlier
      ? { id: earlier.id, created: false }
      : await insertOnce(ctx, partRequests, {
          ...input,
          orgId: actor.orgId,
          requesterId: actor.id,
          status: 'requested',
          at: ctx.now().toISOString(),
        });
    const request = await getRequest(ctx, actor, id);
    if (request.requesterId !== actor.id) throw new Refusal('id_taken');
    if (created) {
      await noticeOfRequest(ctx, actor, request);
      await announce(ctx, actor, actor.id, order);
    }
    return request;
  });
}

/** Gets the locked request and its locked order. Returns nothing if the work was done before. */
type Change = (
  request: PartRequestRow,
  order: OrderRow | undefined
) => Partial<PartRequestRow> | undefined | Promise<Partial<PartRequestRow> | undefined>;

function changeRequest(ctx: Context, actor: Actor, id: string, change: Change) {
  return ctx.transaction(async (): Promise<PartRequest> => {
    const select = () =>
      ctx.db
        .select()
        .from(partRequests)
        .where(ownedRow(partRequests, actor, id));
    const { workOrderId } = found(await select());
    const order = workOrderId ? await lockOrder(ctx, actor, workOrderId) : undefined;
    const before = found(await select().for('no key update'));
    const changes = await change(before, order);
    if (!changes) return getRequest(ctx, actor, id);

    await ctx.db.update(partRequests).set(changes).where(eq(partRequests.id, id));
    const request = await getRequest(ctx, actor, id);
    if (changes.status) await noticeOfRequest(ctx, actor, request);
    await announce(ctx, actor, request.requesterId, order);
    return request;
  });
}

export function approveRequest(ctx: Context, actor: Actor, id: string): Promise<PartRequest> {
  return changeRequest(ctx, actor, id, ({ status }) => {
    if (status === 'approved') return undefined;
    if (status !== 'requested') throw new Refusal('already_decided');
    return { status: 'approved', decidedBy: actor.id };
  });
}

export function rejectRequest(
  ctx: Context,
  actor: Actor,
  id: string,
  reason?: string | null
): Promise<PartRequest> {
  return changeRequest(ctx, actor, id, ({ status }) => {
    if (status === 'rejected') return undefined;
    if (status === 'issued') throw new Refusal('already_decided');
    return { status: 'rejected', decidedBy: actor.id, rejectionReason: reason ?? null };
  });
}

export function issueRequest(ctx: Context, actor: Actor, id: string): Promise<PartRequest> {
  return changeRequest(ctx, actor, id, async ({ status, partId, quantity, decidedBy }, order) => {
    if (status === 'issued') return undefined;
    if (order?.status === 'cancelled') throw new Refusal('order_closed');
    refuseIfClosed(order);
    if (status === 'rejected') throw new Refusal('already_decided');

    const move = { partId, delta: -quantity, reason: 'issue', refId: id } as const;
    const { code, name, unitPrice } = found(await moveStock(ctx, actor, [move]));
    if (order) {
      const line = { partRequestId: id, partId, label: `${code} ${name}`, quantity, unitPrice };
      await chargeIssuedPart(ctx, actor, order, line);
    }
    const issuedAt = ctx.now().toISOString();
    return { status: 'issued', decidedBy: decidedBy ?? actor.id, unitPrice, issuedAt };
  });
}

export function returnParts(
  ctx: Context,
  actor: Actor,
  id: string,
  { id: moveId, quantity }: RouteBody<typeof partRequestRoutes.return>
): Promise<PartRequest> {
  return changeRequest(ctx, actor, id, async (request, order) => {
    const { partId, unitPrice } = request;
    const move = { id: moveId, partId, unitPrice, reason: 'return', refId: id } as const;
    if (await wasMoved(ctx, move)) return undefined;
    const returnedQuantity = request.returnedQuantity + quantity;
    if (request.status !== 'issued' || returnedQuantity > request.quantity) {
      throw new Refusal('return_exceeds_issue', { quantity: 'error.return_exceeds_issue' });
    }
    await moveStock(ctx, actor, [{ ...move, delta: quantity }]);
    if (order) await creditReturnedPart(ctx, actor, order, { partRequestId: id, quantity });
    return { returnedQuantity };
  });
}

const rejectOpenRequests = prepared((db) =>
  db
    .update(partRequests)
    .set({ status: 'rejected', decidedBy: null })
    .where(
      and(
        eq(partRequests.workOrderId, sql.placeholder('id')),
        inArray(partRequests.status, openRequestStatuses)
      )
    )
);

export async function rejectRequestsOfClosedOrder(
  ctx: Context,
  { step, order }: StepTaken
): Promise<void> {
  if (step.kind !== 'settled' && step.kind !== 'cancelled') return;
  await ctx.sendAhead(() => rejectOpenRequests(ctx.db, { id: order.id }));
}
