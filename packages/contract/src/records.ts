import { z } from 'zod';
import { warrantyStates } from './equipment';
import { anyOf, calendarDate, id, text } from './fields';
import { listQuery, pageOf } from './lists';
import { orderEventSchema, outcomes } from './order-events';
import { orderSchema, orderTypes } from './orders';
import { organisationSchema } from './organisation';
import { pageQuerySchema } from './reports';
import { route } from './route';
import { filledReportSchema, machineFactsSchema } from './task-results';

/** What completion freezes. Stored for good: add only optional fields, or a new `formatVersion`. */
export const snapshotSchema = orderSchema
  .pick({
    number: true,
    type: true,
    source: true,
    urgency: true,
    faultType: true,
    description: true,
    contactName: true,
    contactPhone: true,
    createdAt: true,
    followUpOf: true,
    customer: true,
    signatureKey: true,
    signerName: true,
    noSignatureReason: true,
  })
  .extend({
    formatVersion: z.literal(1),
    workOrderId: id,
    completedAt: z.string(),
    outcome: z.enum(outcomes),
    resolution: z.string(),
    organisation: organisationSchema.omit({ warrantyMonths: true, createdAt: true }),
    /** `warranty` is its state on the day the order was created. */
    machine: orderSchema.shape.equipment
      .unwrap()
      .extend({ warranty: z.enum(warrantyStates) })
      .nullable(),
    engineer: z.object({ id, name: z.string() }).nullable(),
    visits: z.array(
      z.object({ id, start: z.string(), end: z.string().nullable(), remote: z.boolean() })
    ),
    timeline: z.array(orderEventSchema),
    /** With its own copy of the checklist's labels and limits. */
    report: filledReportSchema,
    parts: z.array(
      z.object({ code: z.string(), name: z.string(), unit: z.string(), quantity: z.number() })
    ),
    files: z.array(z.object({ key: id, sha256: z.string() })),
  });
export type Snapshot = z.infer<typeof snapshotSchema>;

export const annexKinds = [
  'rating',
  'settlement',
  'credit_note',
  'debit_note',
  'correction',
] as const;
export type AnnexKind = (typeof annexKinds)[number];

const annexContentSchema = z
  .object({
    /** Of the statement or note. */
    number: z.string(),
    customerPays: z.string(),
    companyBears: z.string(),
    total: z.string(),
    timeliness: z.int(),
    quality: z.int(),
    attitude: z.int(),
    text: z.string().nullable(),
    reason: z.string().nullable(),
  })
  .partial();
export type AnnexContent = z.infer<typeof annexContentSchema>;

const annexSchema = z.object({
  id,
  kind: z.enum(annexKinds),
  at: z.string(),
  authorName: z.string().nullable(),
  /** Left out of the customer's copy altogether. */
  internal: z.boolean(),
  content: annexContentSchema,
});
export type Annex = z.infer<typeof annexSchema>;

/** A record's `id` is its work order's. Names are as they were at completion. */
const recordSummarySchema = z.object({
  id,
  workOrderId: id,
  number: z.string(),
  type: z.enum(orderTypes),
  outcome: z.enum(outcomes),
  completedAt: z.string(),
  customerId: id,
  customerName: z.string(),
  equipmentId: id.nullable(),
  model: z.string().nullable(),
  serialNo: z.string().nullable(),
  engineerName: z.string().nullable(),
  resolution: z.string(),
  contentHash: z.string(),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

export const recordCopies = ['customer', 'internal'] as const;
export type RecordCopy = (typeof recordCopies)[number];

const recordSchema = recordSummarySchema.extend({
  copy: z.enum(recordCopies),
  snapshot: snapshotSchema,
  annexes: z.array(annexSchema),
});
export type ServiceRecord = z.infer<typeof recordSchema>;

export const correctionInputSchema = z.object({
  id: id.optional(),
  text: text(1, 4000),
  reason: text(1, 500),
  internal: z.boolean().optional(),
});

const historySchema = machineFactsSchema.extend({ records: z.int(), repairs: z.int() });
export type MachineHistory = z.infer<typeof historySchema>;

const read = { method: 'GET', access: 'record.read' } as const;
const byLink = { method: 'GET', access: 'public', query: pageQuerySchema } as const;

export const recordRoutes = {
  list: route({
    ...read,
    path: '/records',
    summary: 'Search the archive. `from` and `to` are completion days, both included',
    query: listQuery(['completedAt'], '-completedAt').extend({
      type: anyOf(orderTypes).optional(),
      customerId: id.optional(),
      equipmentId: id.optional(),
      assigneeId: id.optional(),
      workOrderId: id.optional(),
      from: calendarDate.optional(),
      to: calendarDate.optional(),
    }),
    reply: pageOf(recordSummarySchema),
  }),
  get: route({
    ...read,
    path: '/records/:workOrderId',
    summary: 'A record with its annexes. Customers get their copy',
    reply: recordSchema,
  }),
  pdf: route({
    ...read,
    path: '/records/:workOrderId/pdf',
    summary: "A record as a PDF: the customer's copy, unless staff ask for the internal one",
    query: pageQuerySchema.extend({ copy: z.enum(recordCopies).default('customer') }),
    produces: 'file',
  }),
  verify: route({
    ...read,
    path: '/records/:workOrderId/verification',
    summary: 'Hash the stored record and its files again',
    reply: z.object({ intact: z.boolean(), snapshotIntact: z.boolean(), damagedFiles: z.int() }),
  }),
  correct: route({
    method: 'POST',
    path: '/records/:workOrderId/corrections',
    access: 'record.correct',
    summary: 'Annex a correction. The record itself never changes',
    body: correctionInputSchema,
    reply: recordSchema,
  }),
  history: route({
    ...read,
    path: '/equipment/:id/history',
    summary: "What a machine's records add up to: configuration, downtime and accuracy",
    reply: historySchema,
  }),
  historyPdf: route({
    ...read,
    path: '/equipment/:id/history/pdf',
    summary: "A machine's whole history as one PDF",
    query: pageQuerySchema,
    produces: 'file',
  }),
  linkPage: route({
    ...byLink,
    path: '/t/:token/record',
    summary: "The customer's copy as a page",
    produces: 'page',
  }),
  linkPdf: route({
    ...byLink,
    path: '/t/:token/record.pdf',
    summary: "The customer's copy as a PDF",
    produces: 'file',
  }),
};
