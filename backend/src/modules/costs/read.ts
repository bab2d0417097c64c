import type { CostLine, costLineRoutes, OrderCosts, Page, RouteQuery } from '@after-sales/contract';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import type { Db } from '../../core/database/database';
import { filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { customers } from '../customers/tables';
import { fewMachinesOf, matchingOrders, visibleOrders } from '../orders/service';
import { workOrders } from '../orders/tables';
import { notesOf } from './notes';
import { defaultPayerOf } from './payer';
import { costLines, statements } from './tables';

interface OrderFilters {
  q?: string;
  customerId?: string;
  assigneeId?: string;
}

/** The filters that every list of the settlement screen shares, on `work_orders`. */
export async function orderFilters(
  ctx: Context,
  actor: Actor,
  { q, customerId, assigneeId }: OrderFilters
): Promise<SQL | undefined> {
  return and(
    filterBy(workOrders.customerId, customerId),
    filterBy(workOrders.assigneeId, assigneeId),
    q ? (await matchingOrders(ctx, actor.orgId, q)).inTable : undefined
  );
}

/** Engineers keep sight of what they wrote after the order goes to someone else. */
function visibleLines(actor: Actor): SQL | undefined {
  return and(
    eq(costLines.orgId, actor.orgId),
    actor.role === 'engineer'
      ? or(eq(costLines.createdBy, actor.id), and(visibleOrders(actor)))
      : undefined
  );
}

function selectLines(db: Db, key = { sortKey: sql<string>`''`.as('sort_key') }) {
  return db
    .select({
      ...getTableColumns(costLines),
      ...key,
      orderNumber: workOrders.number,
      customerName: customers.name,
      createdByName: sql<string>`(select name from users where id = ${costLines.createdBy})`,
      decidedByName: sql<string | null>`(select name from users where id = ${costLines.decidedBy})`,
    })
    .from(costLines)
    .innerJoin(workOrders, eq(workOrders.id, costLines.workOrderId))
    .innerJoin(customers, eq(customers.id, workOrders.customerId));
}

/** Names the orders on which a new engineer can see any line. */
async function shortcutFor(ctx: Context, actor: Actor): Promise<SQL | undefined> {
  const machines = await fewMachinesOf(ctx, actor);
  if (!machines) return undefined;
  return sql`${costLines.workOrderId} = any(array(
    select id from work_orders
    where assignee_id = ${actor.id} or equipment_id = any(${sql.param(machines)})
    union select work_order_id from cost_lines where created_by = ${actor.id}))`;
}

export async function listLines(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof costLineRoutes.list>
): Promise<Page<CostLine>> {
  const page = keyset(query, costLines.id, { createdAt: costLines.createdAt });
  const rows = await selectLines(ctx.db, page.key)
    .where(
      and(
        visibleLines(actor),
        query.workOrderId
          ? eq(costLines.workOrderId, query.workOrderId)
          : await shortcutFor(ctx, actor),
        filterBy(costLines.partId, query.partId),
        filterBy(costLines.status, query.status),
        filterBy(costLines.category, query.category),
        filterBy(costLines.payer, query.payer),
        await orderFilters(ctx, actor, query),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getLine(ctx: Context, actor: Actor, id: string): Promise<CostLine> {
  return found(await selectLines(ctx.db).where(and(eq(costLines.id, id), visibleLines(actor))));
}

const selectLinesOfOrder = prepared((db) =>
  selectLines(db)
    .where(eq(costLines.workOrderId, sql.placeholder('workOrderId')))
    .orderBy(costLines.createdAt, costLines.id)
);

export function linesOf(ctx: Context, workOrderId: string): Promise<CostLine[]> {
  return selectLinesOfOrder(ctx.db, { workOrderId });
}

export async function getOrderCosts(ctx: Context, actor: Actor, id: string): Promise<OrderCosts> {
  const { statement, ...order } = found(
    await ctx.db
      .select({
        type: workOrders.type,
        createdAt: workOrders.createdAt,
        equipmentId: workOrders.equipmentId,
        statement: statements,
      })
      .from(workOrders)
      .leftJoin(statements, eq(statements.workOrderId, workOrders.id))
      .where(and(eq(workOrders.id, id), visibleOrders(actor)))
  );
  return {
    statement,
    lines: await linesOf(ctx, id),
    notes: statement ? await notesOf(ctx, id) : [],
    defaultPayer: await defaultPayerOf(ctx, actor, order),
  };
}
