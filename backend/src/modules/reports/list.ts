import { and, asc, eq } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { ownedRow } from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { workOrders } from '../orders/tables';
import { repairRequests, type RepairRequest } from './tables';

export async function listRepairRequests(
  ctx: Context,
  actor: Actor,
  workOrderId: string
): Promise<RepairRequest[]> {
  const { equipmentId } = found(
    await ctx.db
      .select({ equipmentId: workOrders.equipmentId })
      .from(workOrders)
      .where(ownedRow(workOrders, actor, workOrderId))
  );
  if (!equipmentId) return [];
  // Reports are indexed by machine.
  return ctx.db
    .select()
    .from(repairRequests)
    .where(
      and(eq(repairRequests.equipmentId, equipmentId), eq(repairRequests.workOrderId, workOrderId))
    )
    .orderBy(asc(repairRequests.createdAt), asc(repairRequests.id));
}
