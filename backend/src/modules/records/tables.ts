import type { AnnexContent, AnnexKind, OrderType, Outcome, Snapshot } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, words } from '../../core/database/columns';
import { mediaFiles } from '../media/tables';
import { workOrders } from '../orders/tables';
import { owned } from '../organisation/tables';

// Triggers in 0002_archive_guards.sql let these tables take inserts only.

/** The columns beside the snapshot are copies from it, for lists and searches. */
export const records = pgTable(
  'records',
  {
    ...owned(),
    id: uuid()
      .primaryKey()
      .references(() => workOrders.id),
    number: text().notNull(),
    type: text().$type<OrderType>().notNull(),
    outcome: text().$type<Outcome>().notNull(),
    completedAt: instant().notNull(),
    customerId: uuid().notNull(),
    customerName: text().notNull(),
    equipmentId: uuid(),
    model: text(),
    serialNo: text(),
    engineerId: uuid(),
    engineerName: text(),
    resolution: text().notNull(),
    contentHash: text().notNull(),
    search: words().notNull(),
    snapshot: jsonb().$type<Snapshot>().notNull(),
  },
  (table) => [
    index('records_by_date').on(table.orgId, table.completedAt, table.id),
    index('records_by_type').on(table.orgId, table.type, table.completedAt, table.id),
    index('records_by_machine').on(table.equipmentId, table.completedAt, table.id),
    index('records_by_customer').on(table.customerId, table.completedAt, table.id),
    index('records_by_engineer').on(table.engineerId, table.completedAt, table.id),
    index('records_by_number').on(table.orgId, sql`${table.number} text_pattern_ops`),
    index('records_search').using('gin', table.search),
  ]
);

const recordId = () =>
  uuid()
    .notNull()
    .references(() => records.id);

/** Its reference is what keeps an archived file from being removed. */
export const recordFiles = pgTable('record_files', {
  fileKey: uuid()
    .primaryKey()
    .references(() => mediaFiles.id),
  workOrderId: recordId(),
});

export const recordAnnexes = pgTable(
  'record_annexes',
  {
    ...owned(),
    workOrderId: recordId(),
    kind: text().$type<AnnexKind>().notNull(),
    authorId: uuid(),
    authorName: text(),
    /** What both copies show. With none, the customer's copy leaves the annex out. */
    shared: jsonb().$type<AnnexContent>(),
    /** What the internal copy adds. */
    internal: jsonb().$type<AnnexContent>(),
    at: instant().notNull(),
  },
  (table) => [index('record_annexes_by_record').on(table.workOrderId)]
);
