import {
  QUEUE_COUNT_LIMIT,
  type Page,
  type RouteQuery,
  type RouteReply,
  type settlementRoutes,
  type UnsettledOrder,
} from '@after-sales/contract';
import { unratedSettlementCutoff } from '@after-sales/rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { keyset } from '../../core/database/keyset';
import { found, Refusal } from '../../core/errors';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { costTotals, takeStep } from '../orders/service';
import { UNSETTLED_STATUSES, workOrders } from '../orders/tables';
import { users } from '../users/tables';
import { orderFilters } from './read';

/** `settlementBlockers` as conditions on `work_orders`. */
function queuesOf(ctx: Context, { orgId }: Actor): Record<'ready' | 'waiting', SQL> {
  const cutoff = unratedSettlementCutoff(ctx.now()).toISOString();
  const unsettled = sql`${workOrders.orgId} = ${orgId} and ${workOrders.status} in ${UNSETTLED_STATUSES}`;
  return {
    ready: sql`${unsettled}
      and (${workOrders.ratedAt} is not null or ${workOrders.completedAt} <= ${cutoff})
      and not exists (select from cost_lines line
        where line.work_order_id = ${workOrders.id} and line.status = 'pending')`,
    // Found from the two reasons to wait, so that a backlog of ready orders is never read.
    waiting: sql`${unsettled} and ${workOrders.id} in (
      select work_order_id from cost_lines where org_id = ${orgId} and status = 'pending'
      union all
      select id from work_orders recent where org_id = ${orgId} and status in ${UNSETTLED_STATUSES}
        and completed_at > ${cutoff} and rated_at is null)`,
  };
}

export async function countQueues(
  ctx: Context,
  actor: Actor
): Promise<RouteReply<typeof settlementRoutes.counts>> {
  const { ready, waiting } = queuesOf(ctx, actor);
  const count = (rows: SQL): SQL =>
    sql`(select count(*) from (select from ${rows} limit ${QUEUE_COUNT_LIMIT}) counted)`;
  return found(
    await ctx.db.execute<{ decide: number; ready: number; waiting: number }>(sql`select
      ${count(sql`cost_lines where org_id = ${actor.orgId} and status = 'pending'`)} as decide,
      ${count(sql`work_orders where ${ready}`)} as ready,
      ${count(sql`work_orders where ${waiting}`)} as waiting`)
  );
}

export async function listQueue(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof settlementRoutes.queue>
): Promise<Page<UnsettledOrder>> {
  const page = keyset(query, workOrders.id, { completedAt: workOrders.completedAt });
  const { id, number, type, status, assigneeId, checkedInAt, ratedAt } = workOrders;
  const rows = await ctx.db
    .select({
      ...{ id, number, type, status, assigneeId, checkedInAt, ratedAt },
      ...page.key,
      completedAt: sql<string>`${workOrders.completedAt}`,
      customerName: customers.name,
      model: equipment.model,
      assigneeName: users.name,
      costs: costTotals,
    })
    .from(workOrders)
    .innerJoin(customers, eq(customers.id, workOrders.customerId))
    .leftJoin(equipment, eq(equipment.id, workOrders.equipmentId))
    .leftJoin(users, eq(users.id, workOrders.assigneeId))
    .where(
      and(queuesOf(ctx, actor)[query.state], await orderFilters(ctx, actor, query), page.after)
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(
    rows.map(({ costs, ...order }) => ({ ...order, ...costs, pendingCostLines: costs.pending }))
  );
}

export async function settleOrders(
  ctx: Context,
  actor: Actor,
  ids: readonly string[]
): Promise<RouteReply<typeof settlementRoutes.settleMany>> {
  const settled: string[] = [];
  const skipped: string[] = [];
  for (const id of new Set(ids)) {
    try {
      await takeStep(ctx, actor, id, { kind: 'settled' });
      settled.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      skipped.push(id);
    }
  }
  return { settled, skipped };
}
