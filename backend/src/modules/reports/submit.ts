import {
  urgencies,
  type ReportInput,
  type reportRoutes,
  type RouteReply,
} from '@after-sales/contract';
import { calendarDateAt, dueDateFor, managerRoles } from '@after-sales/rules';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, or, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { insertAhead } from '../../core/database/insert-ahead';
import { constantLimit, prepared } from '../../core/database/prepared';
import { takeTurn } from '../../core/database/turns';
import { found, Refusal } from '../../core/errors';
import { newId, randomToken } from '../../core/tokens';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { attachFiles, storeFile, type CleanFile } from '../media/service';
import { sendNotice } from '../notifications/service';
import {
  appendEvent,
  createOrder,
  markChanged,
  trackingUrlOf,
  type OrderActor,
} from '../orders/service';
import { OPEN_STATUSES, workOrders, type OrderRow } from '../orders/tables';
import { organisations } from '../organisation/tables';
import { repairRequests } from './tables';

const REPORTS_PER_HOUR = 5;
const JOINS_WITHIN_HOURS = 24;

type Receipt = RouteReply<typeof reportRoutes.submit>;
type Report = ReportInput & { id: string; photoKeys: string[] };

const selectMachine = prepared((db) =>
  db
    .select({
      id: equipment.id,
      qrToken: equipment.qrToken,
      model: equipment.model,
      serialNo: equipment.serialNo,
      warrantyEnd: equipment.warrantyEnd,
      active: sql<boolean>`${equipment.active} and ${customers.active}`,
      customerId: customers.id,
      customerName: customers.name,
      organisation: organisations,
    })
    .from(equipment)
    .innerJoin(customers, eq(customers.id, equipment.customerId))
    .innerJoin(organisations, eq(organisations.id, equipment.orgId))
    .where(eq(equipment.qrToken, sql.placeholder('qrToken')))
);

export type ReportedMachine = Awaited<ReturnType<typeof selectMachine>>[number];

export async function findReportedMachine(ctx: Context, qrToken: string): Promise<ReportedMachine> {
  return found(await selectMachine(ctx.db, { qrToken }), 'unknown_machine');
}

const hoursAgo = (ctx: Context, hours: number): string => subHours(ctx.now(), hours).toISOString();

const value = sql.placeholder;

const selectSameOrRecent = prepared((db) =>
  db
    .select({
      id: repairRequests.id,
      equipmentId: repairRequests.equipmentId,
      ownToken: repairRequests.trackingToken,
      order: { number: workOrders.number, trackingToken: workOrders.trackingToken },
    })
    .from(repairRequests)
    .innerJoin(workOrders, eq(workOrders.id, repairRequests.workOrderId))
    .where(
      or(
        eq(repairRequests.id, value('reportId')),
        and(
          eq(repairRequests.equipmentId, value('id')),
          eq(repairRequests.qrToken, value('qrToken')),
          gt(repairRequests.createdAt, value('since'))
        )
      )
    )
);

/** The receipt of this very report if it arrived before. Otherwise it must fit in the hour's five. */
async function admit(
  ctx: Context,
  machine: ReportedMachine,
  id: string
): Promise<Receipt | undefined> {
  const rows = await selectSameOrRecent(ctx.db, {
    ...machine,
    reportId: id,
    since: hoursAgo(ctx, 1),
  });
  const earlier = rows.find((row) => row.id === id);
  if (earlier && earlier.equipmentId !== machine.id) throw new Refusal('id_taken');
  if (earlier) return receiptOf(ctx, earlier.order, earlier.ownToken);
  if (!machine.active) throw new Refusal('inactive_machine');
  if (rows.length >= REPORTS_PER_HOUR) throw new Refusal('too_many_reports');
  return undefined;
}

function receiptOf(
  ctx: Context,
  order: Pick<OrderRow, 'number' | 'trackingToken'>,
  ownToken: string | null
): Receipt {
  const trackingUrl = trackingUrlOf(ctx, ownToken ?? order.trackingToken);
  return { orderNumber: order.number, trackingUrl, merged: ownToken !== null };
}

const lockOrderToJoin = prepared((db) => {
  const reportedSince = sql`${workOrders.id} in (select work_order_id from ${repairRequests}
    where equipment_id = ${value('id')} and created_at >= ${value('since')})`;
  return db
    .select()
    .from(workOrders)
    .where(
      and(
        eq(workOrders.equipmentId, value('id')),
        eq(workOrders.customerId, value('customerId')),
        sql`${workOrders.type} = 'repair' and ${workOrders.status} in ${OPEN_STATUSES}`,
        or(sql`${workOrders.createdAt} >= ${value('since')}`, reportedSince)
      )
    )
    .orderBy(desc(workOrders.createdAt))
    .limit(constantLimit(1))
    .for('no key update');
});

async function join(
  ctx: Context,
  reporter: OrderActor,
  order: OrderRow,
  report: Report,
  dueDate: string
) {
  const { contactName, contactPhone, description, photoKeys, urgency } = report;
  const workOrderId = order.id;
  await attachFiles(ctx, reporter, { keys: photoKeys, audience: 'customer', workOrderId });
  await appendEvent(ctx, {
    workOrderId,
    kind: 'progress',
    text: description,
    photoKeys,
    contactName,
    contactPhone,
  });
  const isMoreUrgent = urgencies.indexOf(urgency) > urgencies.indexOf(order.urgency);
  const sooner = order.dueDate && order.dueDate < dueDate ? order.dueDate : dueDate;
  await markChanged(ctx, order, isMoreUrgent ? { urgency, dueDate: sooner } : {});
  await sendNotice(
    ctx,
    { orgId: order.orgId, roles: managerRoles, userIds: [order.assigneeId] },
    {
      topic: 'orders',
      workOrderId,
      words: (t) => ({
        title: t('notice.reportedAgain', { number: order.number }),
        body: description,
      }),
    }
  );
}

/** Makes a repair order from a report, or adds the report to the machine's recent open one. */
export async function submitReport(
  ctx: Context,
  machine: ReportedMachine,
  input: ReportInput,
  photos: CleanFile[] = []
): Promise<Receipt> {
  const { id: orgId, timeZone } = machine.organisation;
  const { customerId } = machine;
  const reporter: OrderActor = {
    id: null,
    role: 'customer',
    name: input.contactName,
    orgId,
    timeZone,
    customerId,
  };
  const report: Report = { ...input, id: input.id ?? newId(), photoKeys: [] };

  // Asked early too, so that a retry or a refusal writes no files.
  const retried = photos.length > 0 && (await admit(ctx, machine, report.id));
  if (retried) return retried;
  for (const photo of photos) report.photoKeys.push((await storeFile(ctx, reporter, photo)).id);

  return ctx.transaction(async () => {
    const [, earlier, [joined]] = await Promise.all([
      // Reports of one machine take turns, so that two arriving together make one order.
      takeTurn(ctx, machine.id),
      admit(ctx, machine, report.id),
      lockOrderToJoin(ctx.db, { ...machine, since: hoursAgo(ctx, JOINS_WITHIN_HOURS) }),
    ]);
    if (earlier) return earlier;

    const dueDate = dueDateFor(report.urgency, calendarDateAt(ctx.now(), timeZone));
    if (joined) await join(ctx, reporter, joined, report, dueDate);
    const repair = {
      ...report,
      id: undefined,
      type: 'repair',
      equipmentId: machine.id,
      dueDate,
    } as const;
    const order = joined ?? (await createOrder(ctx, reporter, repair, 'qr'));

    const trackingToken = joined ? randomToken() : null;
    await insertAhead(ctx, repairRequests, {
      ...report,
      orgId,
      equipmentId: machine.id,
      qrToken: machine.qrToken,
      workOrderId: order.id,
      trackingToken,
      createdAt: ctx.now().toISOString(),
    });
    return receiptOf(ctx, { ...order, number: await order.number }, trackingToken);
  });
}
