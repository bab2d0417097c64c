import type { OrderInput, orderRoutes, RouteBody } from '@after-sales/contract';
import { can, isOpen } from '@after-sales/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { takeTurn } from '../../core/database/turns';
import { invalidField, Refusal } from '../../core/errors';
import { newId, randomToken } from '../../core/tokens';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { attachFiles } from '../media/service';
import { orderCreated, type OrderActor } from './hooks';
import { noticeOfEdit } from './notices';
import { workOrders, type OrderRow } from './tables';
import {
  announceChange,
  appendEvent,
  insertOrder,
  lockOrder,
  markChanged,
  orderColumns,
  type NewOrder,
} from './writes';

const findCustomer = prepared((db, by: 'machine' | 'customer') =>
  db
    .select({
      id: customers.id,
      active: customers.active,
      contactName: customers.contactName,
      contactPhone: customers.contactPhone,
      machineActive: equipment.active,
    })
    .from(customers)
    .leftJoin(equipment, by === 'machine' ? eq(equipment.customerId, customers.id) : sql`false`)
    .where(
      and(
        eq(customers.orgId, sql.placeholder('orgId')),
        eq(by === 'machine' ? equipment.id : customers.id, sql.placeholder('id'))
      )
    )
);

function lookUpCustomer(ctx: Context, { orgId }: OrderActor, input: OrderInput) {
  const { equipmentId, customerId } = input;
  const by = equipmentId ? 'machine' : 'customer';
  return findCustomer(ctx.db, { orgId, id: equipmentId ?? customerId }, by);
}

/** The customer that the order is for. A follow-up may outlive its machine's deactivation. */
function checkCustomer([customer]: Awaited<ReturnType<typeof findCustomer>>, input: OrderInput) {
  const { equipmentId, customerId } = input;
  const field = equipmentId ? 'equipmentId' : 'customerId';
  if (!customer) throw invalidField(field, 'validation.unknown');
  if (customerId && customerId !== customer.id) {
    throw invalidField('equipmentId', 'validation.otherCustomer');
  }
  if (!input.followUpOfId && (!customer.active || customer.machineActive === false)) {
    throw invalidField(field, 'validation.inactive');
  }
  return customer;
}

/** Engineers create nothing but follow-ups of their own orders, for the same machine. */
async function lockOriginal(ctx: Context, actor: OrderActor, input: OrderInput) {
  const original = input.followUpOfId ? await lockOrder(ctx, actor, input.followUpOfId) : undefined;
  const isOwnFollowUp =
    original?.assigneeId === actor.id && original.equipmentId === (input.equipmentId ?? null);
  if (can(actor.role, 'order.work') && !isOwnFollowUp) throw new Refusal('forbidden');
  return original;
}

const findOrder = prepared((db) =>
  db
    .select(orderColumns)
    .from(workOrders)
    .where(
      and(eq(workOrders.id, sql.placeholder('id')), eq(workOrders.orgId, sql.placeholder('orgId')))
    )
);

/** What an earlier request with the same client id made. */
async function earlierOrder(ctx: Context, actor: OrderActor, id: string) {
  const [, [order]] = await Promise.all([
    takeTurn(ctx, id),
    findOrder(ctx.db, { id, orgId: actor.orgId }),
  ]);
  if (order && order.createdBy !== actor.id && !can(actor.role, 'order.manage')) {
    throw new Refusal('id_taken');
  }
  return order;
}

export function createOrder(
  ctx: Context,
  actor: OrderActor,
  input: OrderInput,
  source: OrderRow['source'] = input.alertId ? 'alert' : 'staff'
): Promise<NewOrder> {
  return ctx.transaction(async () => {
    const [earlier, customers] = await Promise.all([
      input.id && earlierOrder(ctx, actor, input.id),
      lookUpCustomer(ctx, actor, input),
    ]);
    if (earlier) return { ...earlier, number: Promise.resolve(earlier.number) };
    const original = await lockOriginal(ctx, actor, input);
    const customer = checkCustomer(customers, input);
    if (original && original.customerId !== customer.id) {
      throw invalidField('followUpOfId', 'validation.otherCustomer');
    }
    const { id = newId(), photoKeys = [], ...fields } = input;
    await attachFiles(ctx, actor, { keys: photoKeys, audience: 'customer', workOrderId: id });
    const { contactName, contactPhone } =
      input.contactName || input.contactPhone ? input : (original ?? customer);
    const now = ctx.now().toISOString();
    const order = await insertOrder(ctx, actor.timeZone, {
      ...fields,
      id,
      orgId: actor.orgId,
      status: 'new',
      source,
      urgency: input.urgency ?? 'normal',
      customerId: customer.id,
      contactName,
      contactPhone,
      trackingToken: randomToken(),
      createdBy: actor.id,
      createdAt: now,
      lastStepAt: now,
    });
    await appendEvent(ctx, {
      workOrderId: id,
      kind: 'created',
      userId: actor.id,
      text: input.description,
      photoKeys,
      ...(source === 'qr' && { contactName, contactPhone }),
    });
    if (original) await markChanged(ctx, original);
    await orderCreated.run(ctx, { actor, order });
    announceChange(ctx, order);
    return order;
  });
}

export function updateOrder(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: RouteBody<typeof orderRoutes.update>
): Promise<void> {
  return ctx.transaction(async () => {
    const before = await lockOrder(ctx, actor, id);
    if (!isOpen(before.status)) throw new Refusal('order_closed');
    await noticeOfEdit(ctx, await markChanged(ctx, before, changes));
  });
}
