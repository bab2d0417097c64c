import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { ownedRow } from '../../core/database/owned-rows';
import { invalidField } from '../../core/errors';
import { equipment } from '../equipment/tables';
import type { StepTaken } from '../orders/service';
import type { OrderRow } from '../orders/tables';
import { alerts } from './tables';

type Order = Omit<OrderRow, 'number'>;

const isCycle = ({ type }: Order): boolean => type === 'maintenance' || type === 'inspection';

/** Most orders have nothing to do with alerts, and cost no query here. */
const mayHaveAlert = (order: Order): boolean =>
  isCycle(order) || order.alertId !== null || order.followUpOfId !== null;

const openAlertsOf = (equipmentId: string): SQL | undefined =>
  and(eq(alerts.equipmentId, equipmentId), eq(alerts.state, 'open'));

const ofItsKind = (order: Order): SQL => sql`${alerts.kind} = ${order.type}`;

/** A new order shows on the alert it came from, and on its machine's unplanned one of its kind. */
export async function linkNewOrder(ctx: Context, order: Order): Promise<void> {
  const { alertId, equipmentId, followUpOfId } = order;
  if (alertId) {
    const named = and(
      ownedRow(alerts, order, alertId),
      sql`${alerts.equipmentId} = ${equipmentId}`
    );
    if ((await ctx.db.$count(alerts, named)) === 0) {
      throw invalidField('alertId', 'validation.unknown');
    }
  }
  if (!equipmentId || !mayHaveAlert(order)) return;
  const isMeant = or(
    alertId ? eq(alerts.id, alertId) : undefined,
    followUpOfId ? and(ofItsKind(order), eq(alerts.workOrderId, followUpOfId)) : undefined,
    and(ofItsKind(order), isNull(alerts.workOrderId))
  );
  await ctx.db
    .update(alerts)
    .set({ workOrderId: order.id })
    .where(and(openAlertsOf(equipmentId), isMeant));
}

/** Finished work closes the alert. Work that was called off or left undone frees it again. */
export async function closeAlertsOfOrder(ctx: Context, { step, order }: StepTaken): Promise<void> {
  const { id, equipmentId } = order;
  const ends = step.kind === 'completed' || step.kind === 'cancelled';
  if (!ends || !equipmentId || !mayHaveAlert(order)) return;

  const isPlanned = eq(alerts.workOrderId, id);
  if (order.outcome === 'resolved') {
    // The machine before its alerts, in the order that an edit of the machine takes them.
    await ctx.db
      .select({ id: equipment.id })
      .from(equipment)
      .where(eq(equipment.id, equipmentId))
      .for('no key update');
    const isDealtWith = or(ofItsKind(order), and(isPlanned, eq(alerts.kind, 'warranty')));
    await ctx.db
      .update(alerts)
      .set({ state: 'acted', workOrderId: id })
      .where(and(openAlertsOf(equipmentId), isDealtWith));
  }
  await ctx.db
    .update(alerts)
    .set({ workOrderId: null })
    .where(and(openAlertsOf(equipmentId), isPlanned));
}
