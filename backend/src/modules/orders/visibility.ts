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
    or ${workOrders.status} not in ${OPEN_STATUSES} and exists (select from ${workOrders} mine
      where mine.equipment_id = ${workOrders.equipmentId} and mine.assignee_id = ${id}))`;
}

export async function maySeeOrder(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  return (await ctx.db.$count(workOrders, and(eq(workOrders.id, id), visibleOrders(actor)))) > 0;
}
