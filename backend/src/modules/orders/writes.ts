import { officeRoles } from '@after-sales/rules';
import { and, eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { wordsOf } from '../../core/database/filters';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { newId } from '../../core/tokens';
import { orderEvents, workOrders, type EventRow, type OrderRow } from './tables';

const { search, ...orderColumns } = getTableColumns(workOrders);
export { orderColumns };

const placeholdersFor = (names: string[]): Record<string, Placeholder> =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));

/** The names of the values that are given. A prepared write has one statement per such set. */
const givenIn = (values: Record<string, unknown>): string[] =>
  Object.keys(values).filter((name) => values[name] !== undefined);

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

type Searchable = 'number' | 'description' | 'contactName' | 'contactPhone' | 'resolution';

function searchWordsOf(order: Partial<Pick<OrderRow, Searchable>>): string {
  const { number, description, contactName, contactPhone, resolution } = order;
  return wordsOf(number?.replace('WO-', ''), description, contactName, contactPhone, resolution);
}

const insertOrderRow = prepared((db, names: string[]) =>
  db
    .insert(workOrders)
    .values(placeholdersFor(names) as never)
    .returning(orderColumns)
);

export async function insertOrder(
  ctx: Context,
  order: Omit<typeof workOrders.$inferInsert, 'search'>
): Promise<OrderRow> {
  const values = { ...order, search: searchWordsOf(order) };
  return found(await insertOrderRow(ctx.db, values, givenIn(values)));
}

const updateOrderRow = prepared((db, names: string[]) =>
  db
    .update(workOrders)
    .set({ ...placeholdersFor(names), version: sql`${workOrders.version} + 1` })
    .where(eq(workOrders.id, sql.placeholder('id')))
    .returning(orderColumns)
);

/** Tells the open apps of everyone who sees the order to read it again. */
export function announceChange(
  ctx: Context,
  order: OrderRow,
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
  const words = searchWordsOf({ ...before, ...changes });
  const values = { ...changes, search: words === searchWordsOf(before) ? undefined : words };
  const order = found(await updateOrderRow(ctx.db, { ...values, id: before.id }, givenIn(values)));
  announceChange(ctx, order, before.assigneeId);
  return order;
}

const insertEventRow = prepared((db, names: string[]) =>
  db
    .insert(orderEvents)
    .values(placeholdersFor(names) as never)
    .onConflictDoNothing()
    .returning()
);

type NewEvent = Partial<EventRow> & Pick<EventRow, 'workOrderId' | 'kind'>;

/** Adds to the timeline, now unless times are given. Returns nothing if the id was used before. */
export async function appendEvent(ctx: Context, event: NewEvent): Promise<EventRow | undefined> {
  const now = ctx.now().toISOString();
  const values = { at: now, effectiveAt: now, receivedAt: now, ...event, id: event.id ?? newId() };
  const [row] = await insertEventRow(ctx.db, values, givenIn(values));
  return row;
}
