import type { orderRoutes, RouteReply } from '@after-sales/contract';
import { calendarDateAt } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { getOrder } from './read';
import { OPEN_STATUSES } from './tables';

type Candidate = RouteReply<typeof orderRoutes.candidates>['items'][number];

/**
 * Active engineers, best fit first: not declined or complained about, then free that day, then
 * knows the machine, then least loaded.
 */
export async function candidatesFor(
  ctx: Context,
  actor: Actor,
  orderId: string,
  date: string | undefined
): Promise<Candidate[]> {
  const order = await getOrder(ctx, actor, orderId);
  const day = date ?? order.plannedDate ?? calendarDateAt(ctx.now(), actor.timeZone);
  const complainedOrderId = order.type === 'complaint' ? (order.followUpOf?.id ?? null) : null;
  return ctx.db.execute<Candidate>(sql`
    select * from (
      select users.id, users.name,
        coalesce(workload.open, 0) as "openOrders",
        coalesce(workload.that_day, 0) as "plannedThatDay",
        served.at as "lastServedMachineAt",
        exists (select from order_events where work_order_id = ${orderId}
          and kind = 'declined' and user_id = users.id) as declined,
        exists (select from work_orders where id = ${complainedOrderId}
          and assignee_id = users.id) as "complainedAbout"
      from users
      left join (
        select assignee_id, count(*) as open,
          count(*) filter (where planned_date = ${day} and id <> ${orderId}) as that_day
        from work_orders where org_id = ${actor.orgId} and status in ${OPEN_STATUSES}
        group by assignee_id
      ) workload on workload.assignee_id = users.id
      left join (
        select assignee_id, max(completed_at) as at from work_orders
        where equipment_id = ${order.equipmentId} group by assignee_id
      ) served on served.assignee_id = users.id
      where users.org_id = ${actor.orgId} and users.role = 'engineer' and users.active
    ) engineers
    order by declined or "complainedAbout", "plannedThatDay",
      "lastServedMachineAt" desc nulls last, "openOrders", name`);
}
