import { officeRoles } from '@after-sales/rules';
import { and, eq, getTableColumns, sql, type Column } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { wordsOf } from '../../core/database/filters';
import { insertAhead } from '../../core/database/insert-ahead';
import { placeholdersFor, prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { newId } from '../../core/tokens';
import { advanceCounter, seriesOf } from './numbers';
import { orderEvents, workOrders, type EventRow, type OrderRow } from './tables';

const { search, ...orderColumns } = getTableColumns(workOrders);
export { orderColumns };

const { sequence, ...eventColumns } = getTableColumns(orderEvents);

/** The row that the database will hold, known without waiting for its answer. */
function withDefaults<Row>(columns: Record<string, Column>, values: Partial<Row>): Row {
  const row: Record<string, unknown> = {};
  for (const [name, column] of Object.entries(columns)) {
    row[name] = values[name as keyof Row] ?? column.default ?? null;
  }
  return row as Row;
}

const selectForUpdate = prepared((db) =>
  db
    .select(orderColumns)
    .from(workOrders)
    .where(
      and(eq(workOrders.id, sql.placeholder('id')), eq(workOrders.orgId, sql.placeholder('orgId')))
    )
    .for('no key update')
);

/**
 * Holds the order until the transaction ends. Whatever changes an order, its costs or its parts
 * takes this lock before any other. It does not check that the caller may see the order.
 */
export async function lockOrder(
  ctx: Context,
  { orgId }: { orgId: string },
  id: string
): Promise<OrderRow> {
  return found(await selectForUpdate(ctx.db, { id, orgId }));
}

const searchable = ['number', 'description', 'contactName', 'contactPhone', 'resolution'] as const;

export function searchWordsOf(order: Pick<OrderRow, (typeof searchable)[number]>): string {
  const worded = { ...order, number: order.number.replace('WO-', '') };
  return wordsOf(...searchable.map((name) => worded[name]));
}

const { number, ...unnumberedColumns } = orderColumns;

// Counted in the statement that stores it, so that the day's counter is held for no round trip.
const insertOrderRow = prepared((db) => {
  const counted = db.$with('counted').as(advanceCounter(db));
  const count = sql`(select ${counted.count} from ${counted})`;
  return db
    .with(counted)
    .insert(workOrders)
    .values({
      ...placeholdersFor(Object.keys(unnumberedColumns) as (keyof typeof unnumberedColumns)[]),
      number: sql`${sql.placeholder('series')} || '-' || ${count}`,
      search: sql`${sql.placeholder('search')}::tsvector || ${count}::tsvector`,
    })
    .returning({ number });
});

/** A new order. Waiting for its number costs a round trip, during which no other can be made. */
export type NewOrder = Omit<OrderRow, 'number'> & { number: Promise<string> };

export async function insertOrder(
  ctx: Context,
  timeZone: string,
  fields: Omit<typeof workOrders.$inferInsert, 'number' | 'search'>
): Promise<NewOrder> {
  const order = withDefaults<Omit<OrderRow, 'number'>>(unnumberedColumns, fields);
  const series = seriesOf(ctx, timeZone, 'WO');
  const values = { ...order, series, search: searchWordsOf({ ...order, number: series }) };
  const { answer } = await ctx.sendAhead(async () => {
    return found(await insertOrderRow(ctx.db, values)).number;
  });
  return { ...order, number: answer };
}

const updateOrderRow = prepared((db, names: string[]) =>
  db
    .update(workOrders)
    .set({ ...placeholdersFor(names), version: sql`${workOrders.version} + 1` })
    .where(eq(workOrders.id, sql.placeholder('id')))
);

/** Tells the open apps of everyone who sees the order to read it again. */
export function announceChange(
  ctx: Context,
  order: Pick<OrderRow, 'orgId' | 'customerId' | 'assigneeId'>,
  formerAssigneeId?: string | null
): void {
  const { orgId, customerId, assigneeId } = order;
  const userIds = [assigneeId, formerAssigneeId ?? null];
  ctx.live.publish({ orgId, customerId, userIds, roles: officeRoles }, { type: 'changed' });
}

/**
 * Saves changes to a locked order, raises its version and announces it. Call it with no changes
 * when the order's costs, parts or report changed, so that engineers' phones fetch them again.
 */
export async function markChanged(
  ctx: Context,
  before: OrderRow,
  changes: Partial<Omit<OrderRow, 'id'>> = {}
): Promise<OrderRow> {
  const given = Object.fromEntries(
    Object.entries<unknown>(changes).filter(([, value]) => value !== undefined)
  );
  const order = { ...before, ...given, version: before.version + 1 };
  const isReworded = searchable.some((name) => order[name] !== before[name]);
  const values = { ...given, ...(isReworded && { search: searchWordsOf(order) }) };
  await ctx.sendAhead(() =>
    updateOrderRow(ctx.db, { ...values, id: before.id }, Object.keys(values))
  );
  announceChange(ctx, order, before.assigneeId);
  return order;
}

type NewEvent = Partial<EventRow> & Pick<EventRow, 'workOrderId' | 'kind'>;

/** Adds to the timeline, now unless times are given. */
export async function appendEvent(ctx: Context, event: NewEvent): Promise<EventRow> {
  const now = ctx.now().toISOString();
  const values = { at: now, effectiveAt: now, receivedAt: now, ...event, id: event.id ?? newId() };
  const row = withDefaults<EventRow>(eventColumns, values);
  await insertAhead(ctx, orderEvents, row);
  return row;
}
