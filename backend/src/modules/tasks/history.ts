import type { Checklist, FilledReport, TaskReport } from '@after-sales/contract';
import { downtimeMinutesOf, readingsOf, REPEAT_WITHIN_DAYS, rowsOf } from '@after-sales/rules';
import { and, desc, eq, getTableColumns, isNotNull, lte, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { workOrders, type OrderRow } from '../orders/tables';
import { taskReports, type Conclusions } from './tables';

const VISITS_COMPARED = 10;
const DAY_MS = 24 * 3_600_000;

const { number, type, outcome, description, resolution, completedAt } = workOrders;
const { report, conclusions } = getTableColumns(taskReports);

/** Completed orders with their reports, the latest first. */
export async function completedVisits(ctx: Context, where: SQL | undefined, limit: number) {
  const rows = await ctx.db
    .select({
      ...{ number, type, outcome, description, resolution, report, conclusions },
      workOrderId: workOrders.id,
      equipmentId: workOrders.equipmentId,
      at: completedAt,
    })
    .from(workOrders)
    .leftJoin(taskReports, eq(taskReports.workOrderId, workOrders.id))
    .where(and(where, isNotNull(completedAt)))
    .orderBy(desc(completedAt))
    .limit(limit);
  return rows.flatMap(({ at, ...visit }) => (at ? [{ ...visit, at }] : []));
}

export type CompletedVisit = Awaited<ReturnType<typeof completedVisits>>[number];

export function sourceOf({ workOrderId, number, at }: CompletedVisit) {
  return { workOrderId, number, at };
}

/** The machine's visits that were completed before this order was, if it has been. */
export async function visitsBefore(
  ctx: Context,
  order: OrderRow,
  { sameType }: { sameType: boolean }
): Promise<CompletedVisit[]> {
  if (!order.equipmentId) return [];
  const where = and(
    eq(workOrders.orgId, order.orgId),
    eq(workOrders.equipmentId, order.equipmentId),
    // A machine that changed hands must not carry one customer's history into another's record.
    eq(workOrders.customerId, order.customerId),
    ne(workOrders.id, order.id),
    sameType ? eq(type, order.type) : undefined,
    order.completedAt ? lte(completedAt, order.completedAt) : undefined
  );
  return completedVisits(ctx, where, VISITS_COMPARED);
}

function previousValues(checklist: Checklist, visits: CompletedVisit[]): FilledReport['previous'] {
  const readings = visits.flatMap(({ conclusions, at }) =>
    (conclusions?.readings ?? []).map((reading) => ({ ...reading, at }))
  );
  return Object.fromEntries(
    rowsOf(checklist).flatMap((row) => {
      if (row.kind !== 'measurement') return [];
      const last = readings.find(({ key, unit }) => key === row.key && unit === row.unit);
      return last ? [[row.key, { value: last.value, at: last.at }]] : [];
    })
  );
}

/** `earlier` are the machine's visits of the order's own type. */
export function conclude(
  order: OrderRow,
  checklist: Checklist,
  filled: TaskReport,
  earlier: CompletedVisit[]
): Conclusions {
  const resolved = earlier.filter((visit) => visit.outcome === 'resolved');
  const isRepair = order.type === 'repair' && order.outcome !== 'not_resolved';
  const since = Date.parse(order.createdAt) - REPEAT_WITHIN_DAYS * DAY_MS;
  const repeated = isRepair ? resolved.find(({ at }) => Date.parse(at) >= since) : undefined;
  return {
    readings: readingsOf(checklist, filled),
    previous: previousValues(checklist, resolved),
    downtimeMinutes: isRepair ? downtimeMinutesOf(filled) : null,
    repeatOf: repeated ? sourceOf(repeated) : null,
  };
}
