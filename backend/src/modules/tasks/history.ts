import type { Checklist, FilledReport, TaskReport } from '@after-sales/contract';
import { downtimeMinutesOf, readingsOf, REPEAT_WITHIN_DAYS, rowsOf } from '@after-sales/rules';
import { and, desc, eq, getTableColumns, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Db } from '../../core/database/database';
import { constantLimit, prepared } from '../../core/database/prepared';
import { workOrders, type OrderRow } from '../orders/tables';
import { taskReports, type Conclusions } from './tables';

const VISITS_COMPARED = 10;
const DAY_MS = 24 * 3_600_000;

const { number, type, outcome, description, resolution, completedAt } = workOrders;
const { report, conclusions } = getTableColumns(taskReports);

function selectVisits(db: Db, where: SQL | undefined, limit: number) {
  return db
    .select({
      ...{ number, type, outcome, description, resolution, report, conclusions },
      workOrderId: workOrders.id,
      equipmentId: workOrders.equipmentId,
      at: sql<string>`${completedAt}`,
    })
    .from(workOrders)
    .leftJoin(taskReports, eq(taskReports.workOrderId, workOrders.id))
    .where(and(where, isNotNull(completedAt)))
    .orderBy(desc(completedAt))
    .limit(constantLimit(limit));
}

/** Completed orders with their reports, the latest first. */
export async function completedVisits(ctx: Context, where: SQL | undefined, limit: number) {
  return await selectVisits(ctx.db, where, limit);
}

export type CompletedVisit = Awaited<ReturnType<typeof completedVisits>>[number];

export function sourceOf({ workOrderId, number, at }: CompletedVisit) {
  return { workOrderId, number, at };
}

const value = sql.placeholder;

const selectVisitsBefore = prepared((db, sameType: boolean) => {
  const where = and(
    eq(workOrders.equipmentId, value('equipmentId')),
    // A machine that changed hands must not carry one customer's history into another's record.
    eq(workOrders.customerId, value('customerId')),
    sql`${completedAt} <= coalesce(${value('completedAt')}::timestamptz, 'infinity')`,
    ne(workOrders.id, value('id')),
    sameType ? eq(type, value('type')) : undefined
  );
  return selectVisits(db, where, VISITS_COMPARED);
});

/** The machine's visits that were completed before this order was, if it has been. */
export async function visitsBefore(
  ctx: Context,
  order: OrderRow,
  { sameType }: { sameType: boolean }
): Promise<CompletedVisit[]> {
  return order.equipmentId ? selectVisitsBefore(ctx.db, order, sameType) : [];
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
