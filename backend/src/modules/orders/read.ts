import type { Order, OrderEvent, Role } from '@after-sales/contract';
import { can, sumMoney } from '@after-sales/rules';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { users } from '../users/tables';
import type { OrderActor } from './hooks';
import { summaryColumns } from './summary';
import { ratings, workOrders } from './tables';
import { viewerPlaceholders, viewerValues, visibleOrders } from './visibility';
import { orderColumns } from './writes';

const iso = (column: string) =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

const events = sql<OrderEvent[]>`(
  select json_agg(json_build_object(
    'id', e.id, 'workOrderId', e.work_order_id, 'kind', e.kind, 'userId', e.user_id,
    'userName', (select name from users where id = e.user_id), 'text', e.text,
    'photoKeys', e.photo_keys, 'at', ${iso('e.at')}, 'receivedAt', ${iso('e.received_at')},
    'remote', e.remote, 'assigneeName', (select name from users where id = e.assignee_id),
    'plannedDate', e.planned_date, 'contactName', e.contact_name, 'contactPhone', e.contact_phone,
    'internal', e.internal, 'lat', e.lat, 'lng', e.lng, 'locationFlag', e.location_flag,
    'deviceAt', ${iso('e.device_at')}, 'clockSuspect', e.clock_suspect
  ) order by e.effective_at, e.sequence)
  from order_events e where e.work_order_id = ${workOrders.id})`;

/** A row of `work_orders`' approved totals, and how many of its lines are pending. */
export const costTotals = sql<Required<Order['totals']> & { pending: number }>`(
  select json_build_object(
    'total', coalesce(sum(amount) filter (where status = 'approved'), 0.00)::text,
    'customerPays', coalesce(
      sum(amount) filter (where status = 'approved' and payer = 'customer'), 0.00)::text,
    'companyBears', coalesce(
      sum(amount) filter (where status = 'approved' and payer <> 'customer'), 0.00)::text,
    'pending', count(*) filter (where status = 'pending'))
  from cost_lines where work_order_id = ${workOrders.id})`;

const customersNotes = sql<string | null>`case when ${workOrders.status} = 'settled' then (
  select sum(amount) from cost_notes where work_order_id = ${workOrders.id} and payer = 'customer') end`;

const link = sql`json_build_object('id', linked.id, 'number', linked.number)`;

// One round trip, since every screen of an order and every step's reply needs it.
const selectOrder = prepared((db, viewerRole: Role) =>
  db
    .select({
      ...orderColumns,
      ...summaryColumns,
      customer: { id: customers.id, name: customers.name, address: customers.address },
      equipment: {
        id: equipment.id,
        model: equipment.model,
        serialNo: equipment.serialNo,
        location: equipment.location,
        warrantyEnd: equipment.warrantyEnd,
      },
      assignee: { id: users.id, name: users.name, phone: users.phone },
      rating: getTableColumns(ratings),
      events,
      costs: costTotals,
      notes: customersNotes,
      followUpOf: sql<Order['followUpOf']>`(select ${link} from ${workOrders} linked
        where linked.id = ${workOrders.followUpOfId})`,
      followUps: sql<Order['followUps']>`(
        select coalesce(json_agg(${link} order by linked.created_at), '[]')
        from ${workOrders} linked where linked.follow_up_of_id = ${workOrders.id})`,
    })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .leftJoin(equipment, eq(equipment.id, workOrders.equipmentId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .leftJoin(ratings, eq(ratings.workOrderId, workOrders.id))
    .where(
      and(eq(workOrders.id, sql.placeholder('id')), visibleOrders(viewerPlaceholders(viewerRole)))
    )
);

function withoutInternals(event: OrderEvent): OrderEvent {
  const { internal, lat, lng, locationFlag, deviceAt, clockSuspect, ...shown } = event;
  // A dispatch's text is the dispatcher's word to the engineer.
  return event.kind === 'dispatched' ? { ...shown, text: null } : shown;
}

export const eventsForCustomer = (events: OrderEvent[]): OrderEvent[] =>
  events.filter(({ internal }) => !internal).map(withoutInternals);

export const trackingUrlOf = (ctx: Context, token: string): string =>
  `${ctx.publicUrl()}/t/${token}`;

type Reader = Pick<OrderActor, 'id' | 'orgId' | 'role' | 'customerId'>;

async function load(ctx: Context, reader: Reader, id: string, scope: Role): Promise<Order> {
  const rows = await selectOrder(ctx.db, { id, ...viewerValues(reader) }, scope);
  const { costs, notes, trackingToken, ...order } = found(rows);
  const { pending, ...totals } = costs;
  const corrected = notes ? { dueAfterNotes: sumMoney([totals.customerPays, notes]) } : {};
  const trackingUrl = trackingUrlOf(ctx, trackingToken);
  if (!can(reader.role, 'order.seeInternal')) {
    return {
      ...order,
      trackingUrl,
      events: eventsForCustomer(order.events),
      totals: { customerPays: totals.customerPays, ...corrected },
    };
  }
  const sharesLink = can(reader.role, 'order.manage') || order.assigneeId === reader.id;
  return {
    ...order,
    totals: { ...totals, ...corrected },
    pendingCostLines: pending,
    ...(sharesLink && { trackingUrl }),
  };
}

/** The order as the user may see it, or `not_found`. */
export function getOrder(ctx: Context, actor: Actor, id: string): Promise<Order> {
  return load(ctx, actor, id, actor.role);
}

/** The same, for a caller that has already settled that the reader may reach the order. */
export function readOrder(ctx: Context, reader: Reader, id: string): Promise<Order> {
  return load(ctx, reader, id, 'admin');
}
