import {
  openStatuses,
  type orderRoutes,
  type OrderStatus,
  type OrderSummary,
  type Page,
  type Role,
  type RouteQuery,
  type RouteReply,
} from '@after-sales/contract';
import { calendarDateAt } from '@after-sales/rules';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import type { Db } from '../../core/database/database';
import { readCursor, sortedBy, toPage } from '../../core/database/keyset';
import { constantLimit, prepared } from '../../core/database/prepared';
import { searchPage } from '../../core/database/search-page';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { users } from '../users/tables';
import { daysOfNumber, matchingOrders } from './search';
import { summaryColumns } from './summary';
import { DUE_DATE_ORDER, OPEN_STATUSES, workOrders } from './tables';
import { viewerPlaceholders, viewerValues, visibleOrders } from './visibility';

type ListQuery = RouteQuery<typeof orderRoutes.list>;

const value = sql.placeholder;

const filters = {
  type: sql`${workOrders.type} = any(${value('type')})`,
  urgency: sql`${workOrders.urgency} = ${value('urgency')}`,
  customerId: sql`${workOrders.customerId} = ${value('customerId')}`,
  assigneeId: sql`${workOrders.assigneeId} = ${value('assigneeId')}`,
  equipmentId: sql`${workOrders.equipmentId} = ${value('equipmentId')}`,
  plannedFrom: sql`${workOrders.plannedDate} >= ${value('plannedFrom')}`,
  plannedTo: sql`${workOrders.plannedDate} <= ${value('plannedTo')}`,
};
type FilterName = keyof typeof filters;

/** What decides the SQL's conditions; the values go in through placeholders. */
interface Scope {
  role: Role;
  filters: FilterName[];
}

function scopeOf(actor: Actor, query: Partial<Record<FilterName, unknown>>): Scope {
  const given = (Object.keys(filters) as FilterName[]).filter((name) => query[name] !== undefined);
  return { role: actor.role, filters: given };
}

function conditionOf({ role, filters: given }: Scope): SQL | undefined {
  // An engineer's list is their own work, unless it asks for one machine's history.
  const ownOnly = role === 'engineer' && !given.includes('equipmentId');
  return and(
    visibleOrders(viewerPlaceholders(ownOnly ? 'admin' : role)),
    ownOnly ? eq(workOrders.assigneeId, value('viewerId')) : undefined,
    ...given.map((name) => filters[name])
  );
}

interface Shape extends Scope {
  statuses: OrderStatus[] | undefined;
  sort: ListQuery['sort'];
  continues: boolean;
  /** One of a few sizes, at least the page's. */
  rows: number;
}

const PARTIES: FilterName[] = ['customerId', 'assigneeId', 'equipmentId'];

/**
 * One party's whole history is sorted on an expression that no index has. The planner would
 * otherwise read everyone's orders by due date, to the end if the party has few.
 */
function dueDateOrderOf({ role, filters: given, statuses }: Shape): SQL {
  const isOneParty =
    role === 'engineer' || role === 'customer' || given.some((name) => PARTIES.includes(name));
  const isHistory = statuses?.some((status) => ['settled', 'cancelled'].includes(status)) ?? true;
  return isOneParty && isHistory ? sql`${DUE_DATE_ORDER} + 0` : DUE_DATE_ORDER;
}

function partsOf(shape: Shape) {
  const sorts = { createdAt: workOrders.createdAt, dueDate: dueDateOrderOf(shape) };
  const position = shape.continues ? ([value('afterKey'), value('afterId')] as const) : undefined;
  const { key, order, after } = sortedBy(shape.sort, workOrders.id, sorts, position);
  // Statuses are spelled out, so that the planner sees how rare they are.
  const statuses = shape.statuses && sql`${workOrders.status} in ${shape.statuses}`.inlineParams();
  return { key, order, where: and(conditionOf(shape), statuses, after) };
}

function selectPage(db: Db, shape: Shape, found?: SQL) {
  const { key, order, where } = partsOf(shape);
  return db
    .select({ ...summaryColumns, ...key })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .leftJoin(equipment, eq(equipment.id, workOrders.equipmentId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .where(found ?? where)
    .orderBy(...order)
    .limit(constantLimit(shape.rows));
}

const preparedPage = prepared((db, shape: Shape) => selectPage(db, shape));

export async function listOrders(
  ctx: Context,
  actor: Actor,
  query: ListQuery
): Promise<Page<OrderSummary>> {
  const [afterKey, afterId] = query.cursor ? readCursor(query.cursor) : [];
  const shape: Shape = {
    ...scopeOf(actor, query),
    statuses: query.status?.toSorted(),
    sort: query.sort,
    continues: afterId !== undefined,
    rows: Math.ceil(query.limit / 25) * 25 + 1,
  };
  const values = { ...query, ...viewerValues(actor), afterKey, afterId };
  if (!query.q) return toPage(await preparedPage(ctx.db, values, shape), query.limit);

  const { where, order } = partsOf(shape);
  return searchPage(ctx.db, {
    where: query.sort.endsWith('createdAt') ? and(where, daysOfNumber(query.q)) : where,
    order,
    table: workOrders,
    matching: await matchingOrders(ctx, actor.orgId, query.q),
    limit: query.limit,
    pageOf: async (found) =>
      toPage(await selectPage(ctx.db, shape, found).execute(values), query.limit),
  });
}

const countByStatus = prepared((db, scope: Scope) =>
  db
    .select({
      status: workOrders.status,
      all: count(),
      overdue: sql<number>`count(*) filter (where ${workOrders.dueDate} < ${value('today')})`,
      urgent: sql<number>`count(*) filter (where ${workOrders.urgency} = 'high')`,
    })
    .from(workOrders)
    .where(and(conditionOf(scope), sql`${workOrders.status} in ${OPEN_STATUSES}`))
    .groupBy(workOrders.status)
);

export async function countOpenOrders(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof orderRoutes.counts>
): Promise<RouteReply<typeof orderRoutes.counts>> {
  const today = calendarDateAt(ctx.now(), actor.timeZone);
  const values = { ...query, ...viewerValues(actor), today };
  const rows = await countByStatus(ctx.db, values, scopeOf(actor, query));
  const sumOf = (field: 'all' | 'overdue' | 'urgent'): number =>
    rows.reduce((sum, row) => sum + row[field], 0);
  const byStatus = Object.fromEntries(
    openStatuses.map((status) => [status, rows.find((row) => row.status === status)?.all ?? 0])
  ) as Record<(typeof openStatuses)[number], number>;
  return { byStatus, open: sumOf('all'), overdue: sumOf('overdue'), urgent: sumOf('urgent') };
}
