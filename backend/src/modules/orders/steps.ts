import type { EventInput } from '@after-sales/contract';
import { changesOfStep, decideStep, stepTime } from '@after-sales/rules';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { insertAhead } from '../../core/database/insert-ahead';
import { ownedRow } from '../../core/database/owned-rows';
import { prepared } from '../../core/database/prepared';
import { invalidField, Refusal } from '../../core/errors';
import { costLines } from '../costs/tables';
import { faultEntries } from '../fault-entries/tables';
import { attachFiles } from '../media/service';
import { users } from '../users/tables';
import { createOrder } from './create';
import { stepTaken, type OrderActor } from './hooks';
import { orderEvents, ratings, type EventRow, type OrderRow } from './tables';
import { appendEvent, lockOrder, markChanged } from './writes';

/** A former assignee may still reach the order, to learn that it was reassigned or leave a note. */
export async function mayReach(ctx: Context, actor: OrderActor, order: OrderRow): Promise<boolean> {
  if (actor.role === 'customer') return order.customerId === actor.customerId;
  if (actor.role !== 'engineer' || !actor.id || order.assigneeId === actor.id) return true;
  const sentThere = and(
    eq(orderEvents.workOrderId, order.id),
    eq(orderEvents.assigneeId, actor.id)
  );
  return (await ctx.db.$count(orderEvents, sentThere)) > 0;
}

const findEvent = prepared((db) =>
  db
    .select({ workOrderId: orderEvents.workOrderId, kind: orderEvents.kind })
    .from(orderEvents)
    .where(eq(orderEvents.id, sql.placeholder('id')))
);

/** The event's columns that depend on the kind of step. */
function detailsOf(step: EventInput, order: OrderRow): Partial<EventRow> {
  switch (step.kind) {
    case 'dispatched': {
      const { assigneeId, plannedDate = order.plannedDate } = step;
      return { assigneeId, plannedDate };
    }
    case 'declined':
      return { internal: true };
    case 'check_in': {
      const { lat = null, lng = null, remote = false } = step;
      const locationFlag = lat === null && !remote ? (step.locationFlag ?? 'unavailable') : null;
      return { lat, lng, remote, locationFlag };
    }
    case 'progress':
      return { photoKeys: step.photoKeys ?? [], internal: step.internal ?? false };
    case 'note':
      return { photoKeys: step.photoKeys ?? [], internal: step.internal ?? true };
    case 'completed':
      return { photoKeys: step.photoKeys ?? [], text: step.resolution };
    case 'rated':
      return { text: step.comment ?? null };
    default:
      return {};
  }
}

const findEngineer = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        eq(users.id, sql.placeholder('id')),
        eq(users.orgId, sql.placeholder('orgId')),
        sql`${users.role} = 'engineer'`,
        users.active
      )
    )
);

const countPendingLines = prepared((db) =>
  db
    .select({ pending: count() })
    .from(costLines)
    .where(
      and(eq(costLines.workOrderId, sql.placeholder('orderId')), eq(costLines.status, 'pending'))
    )
);

/** An entry deleted while the engineer was offline must not hold up the completion. */
async function withoutLostEntry(
  ctx: Context,
  actor: OrderActor,
  step: EventInput
): Promise<EventInput> {
  if (step.kind !== 'completed' || !step.faultEntryId) return step;
  const entry = ownedRow(faultEntries, actor, step.faultEntryId);
  return (await ctx.db.$count(faultEntries, entry)) > 0 ? step : { ...step, faultEntryId: null };
}

async function followUp(ctx: Context, actor: OrderActor, order: OrderRow): Promise<void> {
  const { type, equipmentId, customerId, urgency, faultType } = order;
  await createOrder(ctx, actor, {
    type,
    equipmentId,
    customerId,
    urgency,
    faultType,
    description: `${order.description}\n\n${order.number}: ${order.resolution}`,
    followUpOfId: order.id,
  });
}

/**
 * The one write path of the lifecycle: lock the order, ask the rule, append the event, apply the
 * effects, commit. A step whose id was seen before changes nothing.
 */
export function takeStep(
  ctx: Context,
  actor: OrderActor,
  orderId: string,
  input: EventInput
): Promise<void> {
  return ctx.transaction(async () => {
    // One round trip. The database answers in order, so the others are read under the lock.
    const [before, [sameId], [engineer], [lines]] = await Promise.all([
      lockOrder(ctx, actor, orderId),
      input.id ? findEvent(ctx.db, { id: input.id }) : [],
      input.kind === 'dispatched'
        ? findEngineer(ctx.db, { id: input.assigneeId, orgId: actor.orgId })
        : [],
      input.kind === 'settled' ? countPendingLines(ctx.db, { orderId }) : [],
    ]);
    if (!(await mayReach(ctx, actor, before))) throw new Refusal('not_found');
    if (sameId?.workOrderId === orderId && sameId.kind === input.kind) return;

    const now = ctx.now();
    const pendingCostLines = lines?.pending ?? 0;
    const decision = decideStep({ ...before, pendingCostLines }, actor, input, now);
    if (!decision.ok) throw new Refusal(decision.code);
    if (input.kind === 'dispatched' && !engineer) {
      throw invalidField('assigneeId', 'validation.activeEngineer');
    }
    if (sameId) throw new Refusal('id_taken');

    // Neither a note nor a new date for the same engineer outdates steps waiting on a phone.
    const isAside =
      input.kind === 'note' ||
      (input.kind === 'dispatched' && input.assigneeId === before.assigneeId);
    // Only engineers work offline; anyone else's step happens when it arrives.
    const deviceAt = actor.role === 'engineer' ? input.at : undefined;
    const time = stepTime(deviceAt, isAside ? before.createdAt : before.lastStepAt, now);
    const step = await withoutLostEntry(ctx, actor, input);
    const event = await appendEvent(ctx, {
      id: step.id,
      workOrderId: orderId,
      kind: step.kind,
      userId: actor.id,
      text: step.text ?? null,
      deviceAt: deviceAt ?? null,
      ...time,
      ...detailsOf(step, before),
    });

    const changes = changesOfStep(step, time.effectiveAt);
    await attachFiles(ctx, actor, {
      keys: [...event.photoKeys, changes.signatureKey],
      audience: event.internal ? 'staff' : 'customer',
      workOrderId: orderId,
    });
    const order = await markChanged(ctx, before, {
      ...changes,
      status: decision.status,
      lastStepAt: isAside ? before.lastStepAt : time.effectiveAt,
    });
    if (step.kind === 'rated') {
      const { timeliness, quality, attitude, comment } = step;
      const via = actor.id ? 'account' : 'link';
      const rating = { timeliness, quality, attitude, comment, via, at: event.at } as const;
      await insertAhead(ctx, ratings, { ...rating, id: event.id, workOrderId: orderId });
    }
    if (changes.outcome === 'not_resolved') await followUp(ctx, actor, order);
    await stepTaken.run(ctx, { actor, step, event, before, order });
  });
}
