import { snapshotSchema, type FilledReport, type Snapshot } from '@after-sales/contract';
import {
  calendarDateAt,
  entriesOf,
  taskTypes,
  visitsOf,
  warrantyOn,
  type ReportField,
} from '@after-sales/rules';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { wordsOf } from '../../core/database/filters';
import { insertAhead } from '../../core/database/insert-ahead';
import { mediaFiles } from '../media/tables';
import { readOrder, type OrderActor } from '../orders/service';
import { getOrganisation } from '../organisation/service';
import { partsUsedOn } from '../parts/service';
import { finalReportOf } from '../tasks/service';
import { customersCopyOf, fileKeysOf } from './copies';
import { hashOf } from './hash';
import { recordFiles, records } from './tables';

async function snapshotOf(ctx: Context, actor: OrderActor, id: string): Promise<Snapshot> {
  const [order, organisation, report, parts] = await Promise.all([
    readOrder(ctx, { ...actor, role: 'admin' }, id),
    getOrganisation(ctx, actor.orgId),
    finalReportOf(ctx, id),
    partsUsedOn(ctx, id),
  ]);
  const { equipment, events } = order;
  const createdOn = calendarDateAt(order.createdAt, actor.timeZone);
  // Parsing drops whatever the format does not name, such as the tracking link.
  const snapshot = snapshotSchema.parse({
    ...order,
    formatVersion: 1,
    workOrderId: id,
    organisation,
    machine: equipment && { ...equipment, warranty: warrantyOn(equipment.warrantyEnd, createdOn) },
    engineer: order.assignee,
    visits: visitsOf(events),
    timeline: events,
    report,
    parts,
    files: [],
  });
  const keys = fileKeysOf(snapshot);
  if (keys.length === 0) return snapshot;
  const files = await ctx.db
    .select({ key: mediaFiles.id, sha256: mediaFiles.sha256 })
    .from(mediaFiles)
    .where(inArray(mediaFiles.id, keys))
    .orderBy(mediaFiles.id);
  return { ...snapshot, files };
}

function typedTextsOf({ checklist, report }: FilledReport): (string | undefined)[] {
  const { fields, lists } = taskTypes[checklist.type];
  const isText = ({ kind }: ReportField): boolean => kind === 'line' || kind === 'paragraph';
  return [
    ...fields.filter(isText).map(({ key }) => report.fields[key]),
    ...lists.flatMap(({ key, columns }) =>
      entriesOf(report, key).flatMap((entry) =>
        columns.filter(isText).map((column) => entry[column.key])
      )
    ),
    ...Object.values(report.rows).map(({ note }) => note),
  ];
}

/** Customers search too, so only what their copy shows is searchable. */
function searchWordsOf(snapshot: Snapshot): string {
  const { number, customer, machine, engineer, timeline, parts, report, ...order } =
    customersCopyOf(snapshot);
  return wordsOf(
    number.replace('WO-', ''),
    order.description,
    order.resolution,
    order.contactName,
    customer.name,
    machine?.model,
    machine?.serialNo,
    engineer?.name,
    ...timeline.map(({ text }) => text),
    ...typedTextsOf(report),
    ...parts.map(({ code, name }) => `${code} ${name}`)
  );
}

export function recordRowOf(snapshot: Snapshot): typeof records.$inferInsert {
  const { number, type, outcome, completedAt, resolution, customer, machine, engineer } = snapshot;
  return {
    ...{ number, type, outcome, completedAt, resolution, snapshot },
    id: snapshot.workOrderId,
    orgId: snapshot.organisation.id,
    customerId: customer.id,
    customerName: customer.name,
    equipmentId: machine?.id,
    model: machine?.model,
    serialNo: machine?.serialNo,
    engineerId: engineer?.id,
    engineerName: engineer?.name,
    contentHash: hashOf(snapshot),
    search: searchWordsOf(snapshot),
  };
}

/** Archives an order that the current transaction has just completed. */
export async function freezeRecord(
  ctx: Context,
  actor: OrderActor,
  workOrderId: string
): Promise<void> {
  const snapshot = await snapshotOf(ctx, actor, workOrderId);
  await insertAhead(ctx, records, recordRowOf(snapshot));
  for (const { key } of snapshot.files) {
    await insertAhead(ctx, recordFiles, { fileKey: key, workOrderId });
  }
}
