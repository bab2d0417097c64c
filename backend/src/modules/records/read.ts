import type {
  Page,
  RecordCopy,
  recordRoutes,
  RecordSummary,
  RouteQuery,
  ServiceRecord,
} from '@after-sales/contract';
import { can, plusDays, startOfCalendarDate } from '@after-sales/rules';
import { and, eq, gte, inArray, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { filterBy, hasWords } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { matchOf } from '../../core/database/referring';
import { searchPage } from '../../core/database/search-page';
import { found } from '../../core/errors';
import {
  fewMachinesOf,
  machinesVisitedBy,
  orderNumberIn,
  type OrderActor,
} from '../orders/service';
import { annexesIn, customersCopyOf } from './copies';
import { recordAnnexes, records } from './tables';

const summaryColumns = {
  id: records.id,
  workOrderId: records.id,
  number: records.number,
  type: records.type,
  outcome: records.outcome,
  completedAt: records.completedAt,
  customerId: records.customerId,
  customerName: records.customerName,
  equipmentId: records.equipmentId,
  model: records.model,
  serialNo: records.serialNo,
  engineerName: records.engineerName,
  resolution: records.resolution,
  contentHash: records.contentHash,
};

/** Customers see their own records, and engineers theirs and those of machines they were sent to. */
export function visibleRecords({ role, id, orgId, customerId }: OrderActor): SQL | undefined {
  return and(
    eq(records.orgId, orgId),
    role === 'customer' ? sql`${records.customerId} = ${customerId}` : undefined,
    role === 'engineer'
      ? sql`(${records.engineerId} = ${id} or ${records.equipmentId} in ${machinesVisitedBy(id)})`
      : undefined
  );
}

type ListQuery = RouteQuery<typeof recordRoutes.list>;

function filtersOf(actor: Actor, query: ListQuery): SQL | undefined {
  const { from, to } = query;
  const startOf = (date: string): string => startOfCalendarDate(date, actor.timeZone);
  return and(
    visibleRecords(actor),
    filterBy(records.type, query.type),
    filterBy(records.customerId, query.customerId),
    filterBy(records.equipmentId, query.equipmentId),
    filterBy(records.engineerId, query.assigneeId),
    filterBy(records.id, query.workOrderId),
    from ? gte(records.completedAt, startOf(from)) : undefined,
    to ? lt(records.completedAt, startOf(plusDays(to, 1))) : undefined
  );
}

export async function listRecords(
  ctx: Context,
  actor: Actor,
  query: ListQuery
): Promise<Page<RecordSummary>> {
  const machines = await fewMachinesOf(ctx, actor);
  const shortcut =
    machines && or(eq(records.engineerId, actor.id), inArray(records.equipmentId, machines));
  const filters = and(filtersOf(actor, query), shortcut);
  const page = keyset(query, records.id, { completedAt: records.completedAt });
  const where = and(filters, page.after);
  const pageOf = async (condition: SQL | undefined) =>
    page.of(
      await ctx.db
        .select({ ...summaryColumns, ...page.key })
        .from(records)
        .where(condition)
        .orderBy(...page.order)
        .limit(page.limit)
    );
  if (!query.q) return pageOf(where);

  const number = orderNumberIn(query.q);
  const matching = matchOf(
    number ? like(records.number, `${number}%`) : hasWords(records.search, query.q)
  );
  const { order } = page;
  return searchPage(ctx.db, { table: records, matching, where, order, limit: query.limit, pageOf });
}

/** The copy that was asked for, unless the reader may only have the customer's. */
export function copyFor({ role }: OrderActor, wanted: RecordCopy = 'internal'): RecordCopy {
  return can(role, 'order.seeInternal') ? wanted : 'customer';
}

/** Whole records, oldest first. */
export async function readRecords(
  ctx: Context,
  reader: OrderActor,
  which: SQL,
  copy: RecordCopy
): Promise<ServiceRecord[]> {
  const rows = await ctx.db
    .select({ ...summaryColumns, snapshot: records.snapshot })
    .from(records)
    .where(and(which, visibleRecords(reader)))
    .orderBy(records.completedAt, records.id);
  const ids = rows.map(({ id }) => id);
  const annexes = await ctx.db
    .select()
    .from(recordAnnexes)
    .where(inArray(recordAnnexes.workOrderId, ids))
    .orderBy(recordAnnexes.at, recordAnnexes.id);
  return rows.map((row) => ({
    ...row,
    copy,
    snapshot: copy === 'internal' ? row.snapshot : customersCopyOf(row.snapshot),
    annexes: annexesIn(
      copy,
      annexes.filter(({ workOrderId }) => workOrderId === row.id)
    ),
  }));
}

export async function getRecord(
  ctx: Context,
  reader: OrderActor,
  workOrderId: string,
  copy = copyFor(reader)
): Promise<ServiceRecord> {
  return found(await readRecords(ctx, reader, eq(records.id, workOrderId), copy));
}
