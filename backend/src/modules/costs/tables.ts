import type {
  CostCategory,
  CostNote,
  CostStatus,
  OrderType,
  Payer,
  RateKind,
} from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../../core/database/columns';
import { customers } from '../customers/tables';
import { workOrders } from '../orders/tables';
import { organisations, owned } from '../organisation/tables';
import { users } from '../users/tables';

const ofOrder = () => ({
  ...owned(),
  workOrderId: uuid()
    .notNull()
    .references(() => workOrders.id),
});

const charged = () => ({
  category: text().$type<CostCategory>().notNull(),
  rate: text().$type<RateKind>(),
  label: text(),
  quantity: numeric().notNull(),
  unitPrice: money().notNull(),
  amount: money().notNull(),
  note: text(),
  paidByEngineer: boolean().notNull().default(false),
  payer: text().$type<Payer>().notNull(),
});

/** Once its order has a statement, a trigger refuses any change to a line. */
export const costLines = pgTable(
  'cost_lines',
  {
    ...ofOrder(),
    ...charged(),
    partId: uuid(),
    partRequestId: uuid(),
    returnOfId: uuid().references((): AnyPgColumn => costLines.id),
    /** Parts that came back while the line was rejected; credited if it is ever reopened. */
    uncreditedReturns: integer().notNull().default(0),
    visitId: uuid(),
    receiptKey: uuid(),
    /** Whose work the line is about: its author, or the assignee when the office wrote it. */
    engineerId: uuid().references(() => users.id),
    payerReason: text(),
    status: text().$type<CostStatus>().notNull(),
    rejectionReason: text(),
    revision: integer().notNull().default(1),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: instant(),
  },
  (table) => [
    index('cost_lines_by_order').on(table.workOrderId),
    index('cost_lines_by_age').on(table.orgId, table.createdAt, table.id),
    index('cost_lines_not_approved')
      .on(table.orgId, table.status, table.createdAt, table.id)
      .where(sql`${table.status} <> 'approved'`),
    // Deleting an account looks for it in these.
    index('cost_lines_by_engineer').on(table.engineerId),
    index('cost_lines_by_author').on(table.createdBy),
    index('cost_lines_by_decider').on(table.decidedBy),
    index('cost_lines_by_part')
      .on(table.partId)
      .where(sql`${table.partId} is not null`),
    index('cost_lines_returns')
      .on(table.returnOfId)
      .where(sql`${table.returnOfId} is not null`),
    index('cost_lines_reimbursed')
      .on(table.orgId, table.decidedAt, table.id)
      .where(sql`${table.status} = 'approved' and ${table.paidByEngineer}`),
    index('cost_lines_warranty')
      .on(table.orgId, table.decidedAt, table.id)
      .where(sql`${table.status} = 'approved' and ${table.payer} = 'warranty'`),
    check(
      'cost_lines_amount',
      sql`${table.amount} = round(${table.quantity} * ${table.unitPrice}, 2)`
    ),
  ]
);

export type LineRow = typeof costLines.$inferSelect;

/** An approved line as it stood when an edit reopened it. Reports reverse it, since it may be paid. */
export const undoneApprovals = pgTable(
  'undone_approvals',
  {
    ...ofOrder(),
    ...charged(),
    lineId: uuid().notNull(),
    returnOfId: uuid(),
    engineerId: uuid(),
    createdBy: uuid().notNull(),
    decidedAt: instant(),
    undoneAt: instant().notNull(),
  },
  (table) => [index('undone_approvals_by_age').on(table.orgId, table.undoneAt, table.id)]
);

/** What a statement prints besides its columns and lines, as it stood at settlement. */
export interface StatementDetails {
  format: 1;
  organisation: { name: string; address: string | null; servicePhone: string | null };
  timeZone: string;
  customerAddress: string | null;
  orderType: OrderType;
  engineerName: string | null;
  completedAt: string | null;
}

const issued = () => ({
  number: text().notNull(),
  issuedByName: text().notNull(),
  issuedAt: instant().notNull(),
});

/** Never updated or deleted; a trigger sees to it. */
export const statements = pgTable(
  'statements',
  {
    ...ofOrder(),
    ...issued(),
    orderNumber: text().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    customerName: text().notNull(),
    model: text(),
    serialNo: text(),
    currency: text().notNull(),
    total: money().notNull(),
    customerPays: money().notNull(),
    companyBears: money().notNull(),
    details: jsonb().$type<StatementDetails>().notNull(),
  },
  (table) => [
    uniqueIndex('statements_once').on(table.workOrderId),
    uniqueIndex('statements_number').on(table.orgId, sql`${table.number} text_pattern_ops`),
    index('statements_by_age').on(table.orgId, table.issuedAt, table.id),
    index('statements_by_customer').on(table.customerId, table.issuedAt, table.id),
  ]
);

export type StatementRow = typeof statements.$inferSelect;

/** Credit and debit notes. Never updated or deleted; a trigger sees to it. */
export const costNotes = pgTable(
  'cost_notes',
  {
    ...ofOrder(),
    ...issued(),
    kind: text().$type<CostNote['kind']>().notNull(),
    category: text().$type<CostCategory>().notNull(),
    payer: text().$type<Payer>().notNull(),
    /** Negative for a credit. */
    amount: money().notNull(),
    reason: text().notNull(),
  },
  (table) => [
    index('cost_notes_by_order').on(table.workOrderId),
    index('cost_notes_by_age').on(table.orgId, table.issuedAt, table.id),
  ]
);

export const rateCards = pgTable('rate_cards', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  labourHour: money(),
  overtimeHour: money(),
  travelHour: money(),
  kilometre: money(),
  dailyAllowance: money(),
});
