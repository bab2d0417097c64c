import type { ChecklistGroup, FilledReport, OrderType, TaskReport } from '@after-sales/contract';
import type { Reading } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { workOrders } from '../orders/tables';
import { owned } from '../organisation/tables';

/** Every version ever published. One is in force from `publishedAt` until `withdrawnAt`. */
export const checklists = pgTable(
  'checklists',
  {
    ...owned(),
    type: text().$type<OrderType>().notNull(),
    model: text(),
    version: integer().notNull(),
    groups: jsonb().$type<ChecklistGroup[]>().notNull(),
    publishedAt: instant().notNull(),
    withdrawnAt: instant(),
  },
  (table) => [
    index('checklists_by_type').on(table.orgId, table.type),
    uniqueIndex('checklists_in_force')
      .on(table.orgId, table.type, sql`lower(coalesce(${table.model}, ''))`)
      .where(sql`${table.withdrawnAt} is null`),
  ]
);

/** What completion worked out from the report and from the machine's history. */
export interface Conclusions extends Omit<FilledReport, 'checklist' | 'report'> {
  readings: Reading[];
}

/** An order's draft, and once it is completed, its final report. */
export const taskReports = pgTable('task_reports', {
  workOrderId: uuid()
    .primaryKey()
    .references(() => workOrders.id),
  report: jsonb().$type<TaskReport>().notNull(),
  /** Null for a draft. */
  conclusions: jsonb().$type<Conclusions>(),
});
