import { z } from 'zod';
import { costCategories, costLineSchema, costReason, payers } from './costs';
import { id, text, unambiguousDecimal } from './fields';
import { listQuery, MAX_PAGE_SIZE, pageOf } from './lists';
import { orderSummarySchema } from './orders';
import { route } from './route';
import { periodQuery } from './stock';

const totals = { total: z.string(), customerPays: z.string(), companyBears: z.string() };

export const noteKinds = ['credit', 'debit'] as const;

export const costNoteSchema = z.object({
  id,
  workOrderId: id,
  number: z.string(),
  kind: z.enum(noteKinds),
  category: z.enum(costCategories),
  payer: z.enum(payers),
  /** Negative for a credit. */
  amount: z.string(),
  reason: z.string(),
  issuedByName: z.string(),
  issuedAt: z.string(),
});
export type CostNote = z.infer<typeof costNoteSchema>;

export const costNoteInputSchema = z.object({
  id: id.optional(),
  workOrderId: id,
  kind: z.enum(noteKinds),
  category: z.enum(costCategories),
  payer: z.enum(payers),
  amount: unambiguousDecimal({ places: 2, min: 0.01, max: 1_000_000_000 }),
  reason: costReason,
});

export const statementSchema = z.object({
  id,
  workOrderId: id,
  number: z.string(),
  orderNumber: z.string(),
  customerId: id,
  customerName: z.string(),
  model: z.string().nullable(),
  serialNo: z.string().nullable(),
  currency: z.string(),
  ...totals,
  issuedByName: z.string(),
  issuedAt: z.string(),
});
export type Statement = z.infer<typeof statementSchema>;

export const orderCostsSchema = z.object({
  lines: z.array(costLineSchema),
  defaultPayer: z.enum(payers),
  statement: statementSchema.nullable(),
  notes: z.array(costNoteSchema),
});
export type OrderCosts = z.infer<typeof orderCostsSchema>;

export const unsettledOrderSchema = orderSummarySchema
  .pick({
    id: true,
    number: true,
    type: true,
    status: true,
    customerName: true,
    model: true,
    assigneeId: true,
    assigneeName: true,
    checkedInAt: true,
    ratedAt: true,
  })
  .extend({ completedAt: z.string(), pendingCostLines: z.int(), ...totals });
export type UnsettledOrder = z.infer<typeof unsettledOrderSchema>;

/** Queues are counted up to this many. */
export const QUEUE_COUNT_LIMIT = 1000;

export const costReportKinds = ['customers', 'reimbursements', 'warranty', 'unsettled'] as const;
export type CostReportKind = (typeof costReportKinds)[number];

export const ageBands = ['0-7', '8-30', '31-60', '61-90', '91+'] as const;

const reportQuery = periodQuery.safeExtend({
  kind: z.enum(costReportKinds),
  /** The `key` of one group, to narrow the report to it. */
  group: text(1, 200).optional(),
});
export type CostReportQuery = z.output<typeof reportQuery>;

export const costReportSchema = z.object({
  total: z.string(),
  /** Of all groups, though only the largest are listed. */
  groupCount: z.int(),
  groups: z.array(
    z.object({ key: z.string(), label: z.string(), orders: z.int(), amount: z.string() })
  ),
});
export type CostReport = z.infer<typeof costReportSchema>;

export const settlementRoutes = {
  costs: route({
    method: 'GET',
    path: '/work-orders/:id/costs',
    access: 'cost.read',
    summary: "An order's cost lines, default payer, statement and notes",
    reply: orderCostsSchema,
  }),
  counts: route({
    method: 'GET',
    path: '/settlement/counts',
    access: 'cost.decide',
    summary: 'The lengths of the three queues, up to 1,000',
    reply: z.object({ decide: z.int(), ready: z.int(), waiting: z.int() }),
  }),
  queue: route({
    method: 'GET',
    path: '/settlement/orders',
    access: 'cost.decide',
    summary: 'Completed orders that are `ready` to settle or still `waiting`, oldest first',
    query: listQuery(['completedAt'], 'completedAt').extend({
      state: z.enum(['ready', 'waiting']),
      customerId: id.optional(),
      assigneeId: id.optional(),
    }),
    reply: pageOf(unsettledOrderSchema),
  }),
  settleMany: route({
    method: 'POST',
    path: '/settlement/settle',
    access: 'cost.decide',
    summary: 'Settle many orders, each on its own. Those that cannot be settled are skipped',
    body: z.object({ workOrderIds: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
    reply: z.object({ settled: z.array(id), skipped: z.array(id) }),
  }),
  statements: route({
    method: 'GET',
    path: '/statements',
    access: 'cost.decide',
    summary: "Statements, newest first. `q` takes a statement's number or searches the orders",
    query: listQuery(['issuedAt'], '-issuedAt').extend({
      customerId: id.optional(),
      assigneeId: id.optional(),
    }),
    reply: pageOf(statementSchema),
  }),
  statementPdf: route({
    method: 'GET',
    path: '/work-orders/:id/statement/pdf',
    access: 'record.read',
    summary: "A settled order's statement. Customers get only their copy",
    query: z.object({ copy: z.enum(['customer', 'internal']).default('customer') }),
    produces: 'file',
  }),
  addNote: route({
    method: 'POST',
    path: '/cost-notes',
    access: 'cost.decide',
    summary: 'Correct a settled order with a credit or debit note',
    body: costNoteInputSchema,
    reply: costNoteSchema,
  }),
  notePdf: route({
    method: 'GET',
    path: '/cost-notes/:id/pdf',
    access: 'record.read',
    summary: 'A credit or debit note. Customers get only those on their own account',
    produces: 'file',
  }),
  report: route({
    method: 'GET',
    path: '/settlement/report',
    access: 'cost.decide',
    summary: 'The totals of a report for a range of days, both included',
    query: reportQuery,
    reply: costReportSchema,
  }),
  exportReport: route({
    method: 'GET',
    path: '/settlement/report/export',
    access: 'cost.decide',
    summary: "A report's rows, for accounting",
    query: reportQuery.safeExtend({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    produces: 'file',
  }),
};
