import type { Role } from '@after-sales/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { OPEN_STATUSES, workOrders } from './tables';

/** An actor, or placeholders for one in a prepared statement. */
interface Viewer {
  role: Role;
  id: unknown;
  orgId: unknown;
  customerId: unknown;
}

export const viewerPlaceholders = (role: Role): Viewer => ({
  role,
  id: sql.placeholder('viewerId'),
  orgId: sql.placeholder('orgId'),
  customerId: sql.placeholder('viewerCustomerId'),
});

export const viewerValues = ({ id, orgId, customerId }: Viewer) => ({
  viewerId: id,
  orgId,
  viewerCustomerId: customerId,
});

/** The machines that an engineer was ever sent to, as a subquery. */
export const machinesVisitedBy = (engineerId: unknown): SQL =>
  sql`(select equipment_id from work_orders mine where mine.assignee_id = ${engineerId})`;

const FEW_ORDERS = 200;

/**
 * The same for a new engineer, and nothing for anyone else. They see so little that a list would
 * read its whole table to find it, unless their machines are named to it.
 */
export async function fewMachinesOf(ctx: Context, actor: Actor): Promise<string[] | undefined> {
  if (actor.role !== 'engineer') return undefined;
  const orders = await ctx.db
    .select({ equipmentId: workOrders.equipmentId })
    .from(workOrders)
    .where(eq(workOrders.assigneeId, actor.id))
    .limit(FEW_ORDERS + 1);
  if (orders.length > FEW_ORDERS) return undefined;
  return orders.flatMap(({ equipmentId }) => equipmentId ?? []);
}

/**
 * The condition on `work_orders` for what a user may see: the office everything, customers their
 * own orders, and engineers theirs and the closed ones of machines that they were sent to.
 */
export function visibleOrders({ role, id, orgId, customerId }: Viewer): SQL {
  const inOrganisation = sql`${workOrders.orgId} = ${orgId}`;
  if (role === 'customer')
    return sql`${inOrganisation} and ${workOrders.customerId} = ${customerId}`;
  if (role !== 'engineer') return inOrganisation;
  return sql`${inOrganisation} and (${workOrders.assigneeId} = ${id}
    or ${workOrders.status} not in ${OPEN_STATUSES}
      and ${workOrders.equipmentId} in ${machinesVisitedBy(id)})`;
}

export async function maySeeOrder(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  return (await ctx.db.$count(workOrders, and(eq(workOrders.id, id), visibleOrders(actor)))) > 0;
}
