import type { FilledReport, ReportKit, TaskReport } from '@after-sales/contract';
import { emptyReport, fieldValue, hourMeterOf, isOpen } from '@after-sales/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { placeholdersFor, prepared } from '../../core/database/prepared';
import { found, Refusal } from '../../core/errors';
import { lockOrder, mayReach, visibleOrders } from '../orders/service';
import { workOrders, type OrderRow } from '../orders/tables';
import { checklistFor } from './checklists';
import { conclude, sourceOf, visitsBefore } from './history';
import { taskReports, type Conclusions } from './tables';

const findStored = prepared((db) =>
  db
    .select({
      order: {
        id: workOrders.id,
        orgId: workOrders.orgId,
        type: workOrders.type,
        equipmentId: workOrders.equipmentId,
      },
      report: taskReports.report,
      conclusions: taskReports.conclusions,
    })
    .from(workOrders)
    .leftJoin(taskReports, eq(taskReports.workOrderId, workOrders.id))
    .where(eq(workOrders.id, sql.placeholder('id')))
);

/** The order's report on its checklist: the one given, else the stored one, else an empty one. */
export async function reportOf(ctx: Context, orderId: string, given?: TaskReport) {
  const stored = found(await findStored(ctx.db, { id: orderId }));
  const begunOn = given?.checklistId ?? stored.report?.checklistId;
  const checklist = await checklistFor(ctx, stored.order, begunOn);
  const report = { ...(given ?? stored.report ?? emptyReport()), checklistId: checklist.id };
  return { checklist, report, conclusions: stored.conclusions };
}

const upsertReport = prepared((db, names: (keyof typeof taskReports.$inferInsert)[]) =>
  db
    .insert(taskReports)
    .values(placeholdersFor(['workOrderId', ...names]))
    .onConflictDoUpdate({
      target: taskReports.workOrderId,
      set: Object.fromEntries(names.map((name) => [name, sql.raw(`excluded.${name}`)])),
    })
);

export async function storeReport(
  ctx: Context,
  workOrderId: string,
  values: { report: TaskReport; conclusions?: Conclusions }
): Promise<void> {
  const names = values.conclusions ? (['report', 'conclusions'] as const) : (['report'] as const);
  await ctx.sendAhead(() => upsertReport(ctx.db, { workOrderId, ...values }, [...names]));
}

/** A completed order's report. The caller vouches that the order may be seen. */
export async function finalReportOf(ctx: Context, orderId: string): Promise<FilledReport> {
  const { checklist, report, conclusions } = await reportOf(ctx, orderId);
  const { previous = {}, downtimeMinutes = null, repeatOf = null } = conclusions ?? {};
  return { checklist, report, previous, downtimeMinutes, repeatOf };
}

export async function reportKitOf(ctx: Context, actor: Actor, orderId: string): Promise<ReportKit> {
  const order: OrderRow = found(
    await ctx.db
      .select()
      .from(workOrders)
      .where(and(eq(workOrders.id, orderId), visibleOrders(actor)))
  );
  const { checklist, report, conclusions } = await reportOf(ctx, orderId);
  const sameType = await visitsBefore(ctx, order, { sameType: true });
  const anyType = await visitsBefore(ctx, order, { sameType: false });
  const meterReadings = anyType.map((visit) => visit.report && hourMeterOf(visit.report));
  return {
    checklist,
    report,
    ...(conclusions ?? conclude(order, checklist, report, sameType)),
    lastHourMeter: meterReadings.find((reading) => reading !== null) ?? null,
    earlierRepairs: (order.type === 'repair' ? sameType : []).map((visit) => ({
      ...sourceOf(visit),
      description: visit.description,
      resolution: visit.resolution,
      outcome: visit.outcome,
      alarmCode: visit.report && fieldValue('repair', visit.report, 'alarmCode'),
    })),
  };
}

export function saveDraft(
  ctx: Context,
  actor: Actor,
  orderId: string,
  draft: TaskReport
): Promise<void> {
  return ctx.transaction(async () => {
    const order = await lockOrder(ctx, actor, orderId);
    if (!(await mayReach(ctx, actor, order))) throw new Refusal('not_found');
    if (order.status === 'cancelled') throw new Refusal('order_cancelled');
    if (order.assigneeId !== actor.id) throw new Refusal('order_reassigned');
    if (!isOpen(order.status)) throw new Refusal('order_closed');
    const { report } = await reportOf(ctx, orderId, draft);
    await storeReport(ctx, orderId, { report });
  });
}
