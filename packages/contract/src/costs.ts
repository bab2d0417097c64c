import { z } from 'zod';
import { anyOf, blankable, id, price, text, unambiguousDecimal } from './fields';
import { listQuery, MAX_PAGE_SIZE, pageOf } from './lists';
import { route } from './route';

export const costCategories = ['travel', 'labour', 'parts'] as const;
export type CostCategory = (typeof costCategories)[number];

export const payers = ['customer', 'warranty', 'contract', 'goodwill'] as const;
export type Payer = (typeof payers)[number];

export const costStatuses = ['pending', 'approved', 'rejected'] as const;
export type CostStatus = (typeof costStatuses)[number];

export const rateKinds = [
  'labourHour',
  'overtimeHour',
  'travelHour',
  'kilometre',
  'dailyAllowance',
] as const;
export type RateKind = (typeof rateKinds)[number];

export const categoryOfRate: Record<RateKind, CostCategory> = {
  labourHour: 'labour',
  overtimeHour: 'labour',
  travelHour: 'travel',
  kilometre: 'travel',
  dailyAllowance: 'travel',
};

export const costLineSchema = z.object({
  id,
  workOrderId: id,
  orderNumber: z.string(),
  customerName: z.string(),
  category: z.enum(costCategories),
  /** The rate that the line is counted in. The line keeps its own copy of the price. */
  rate: z.enum(rateKinds).nullable(),
  partId: id.nullable(),
  /** The part's code and name when the line was made. */
  label: z.string().nullable(),
  /** Set on the lines that the store wrote, whose quantity and price are fixed. */
  partRequestId: id.nullable(),
  /** For returned parts: the line that charged them. */
  returnOfId: id.nullable(),
  /** For labour: the check-in of the visit. */
  visitId: id.nullable(),
  quantity: z.string(),
  unitPrice: z.string(),
  amount: z.string(),
  note: z.string().nullable(),
  receiptKey: id.nullable(),
  paidByEngineer: z.boolean(),
  payer: z.enum(payers),
  payerReason: z.string().nullable(),
  status: z.enum(costStatuses),
  rejectionReason: z.string().nullable(),
  /** Grows with each edit. An approval that names it cannot approve figures it has not seen. */
  revision: z.int(),
  createdBy: id,
  createdByName: z.string(),
  createdAt: z.string(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
});
export type CostLine = z.infer<typeof costLineSchema>;

export const costQuantity = unambiguousDecimal({ places: 3, min: 0.001, max: 10_000 });

const MAX_HOURS = 1000;
const timeLimits: Partial<Record<RateKind, number>> = {
  labourHour: MAX_HOURS,
  overtimeHour: MAX_HOURS,
  travelHour: MAX_HOURS,
  dailyAllowance: 366,
};

/** 9,000 is a possible distance, but a slip of the finger as hours or days. */
export function isTooMuchTime(quantity: string, rate: RateKind | null | undefined): boolean {
  return Number(quantity) > ((rate && timeLimits[rate]) ?? Infinity);
}

export const costReason = text(1, 500);

const editableFields = z.object({
  quantity: costQuantity,
  unitPrice: blankable(price),
  note: blankable(text(1, 500)),
  payer: z.enum(payers).optional(),
  payerReason: blankable(costReason),
  receiptKey: blankable(id),
  paidByEngineer: z.boolean().optional(),
});

export const costLineInputSchema = editableFields
  .extend({
    id: id.optional(),
    workOrderId: id,
    category: z.enum(costCategories),
    rate: blankable(z.enum(rateKinds)),
    partId: blankable(id),
    visitId: blankable(id),
  })
  .superRefine(({ category, rate, partId, quantity, unitPrice }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (rate && categoryOfRate[rate] !== category) refuse('rate', 'validation.otherCategory');
    if (partId && category !== 'parts') refuse('partId', 'validation.otherCategory');
    if (isTooMuchTime(quantity, rate)) refuse('quantity', 'validation.tooMuchTime');
    if (unitPrice == null && !rate && !partId) refuse('unitPrice', 'validation.required');
  });
export type CostLineInput = z.output<typeof costLineInputSchema>;

export const costLineUpdateSchema = editableFields.partial();
export const rejectionSchema = z.object({ reason: costReason });

const revision = z.int().optional();

export const costLineRoutes = {
  list: route({
    method: 'GET',
    path: '/cost-lines',
    access: 'cost.read',
    summary: 'The cost lines that I may see, oldest first. `q` searches their orders',
    query: listQuery(['createdAt'], 'createdAt').extend({
      workOrderId: id.optional(),
      customerId: id.optional(),
      assigneeId: id.optional(),
      partId: id.optional(),
      status: anyOf(costStatuses).optional(),
      category: anyOf(costCategories).optional(),
      payer: anyOf(payers).optional(),
    }),
    reply: pageOf(costLineSchema),
  }),
  get: route({
    method: 'GET',
    path: '/cost-lines/:id',
    access: 'cost.read',
    summary: 'One cost line',
    reply: costLineSchema,
  }),
  create: route({
    method: 'POST',
    path: '/cost-lines',
    access: 'cost.add',
    summary: 'Add a pending line. A `rate` or `partId` fills a `unitPrice` that is left out',
    body: costLineInputSchema,
    reply: costLineSchema,
  }),
  update: route({
    method: 'PATCH',
    path: '/cost-lines/:id',
    access: 'cost.add',
    summary: 'Edit a line, which returns it to pending. Another `payer` takes a `payerReason`',
    body: costLineUpdateSchema,
    reply: costLineSchema,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/cost-lines/:id',
    access: 'cost.add',
    summary: 'Withdraw a line that is not approved and did not come from the store',
  }),
  approve: route({
    method: 'POST',
    path: '/cost-lines/:id/approve',
    access: 'cost.decide',
    summary: 'Approve a pending line',
    body: z.object({ revision }),
    reply: costLineSchema,
  }),
  reject: route({
    method: 'POST',
    path: '/cost-lines/:id/reject',
    access: 'cost.decide',
    summary: 'Reject a pending line and tell its engineer why',
    body: rejectionSchema,
    reply: costLineSchema,
  }),
  approveMany: route({
    method: 'POST',
    path: '/cost-lines/approve',
    access: 'cost.decide',
    summary: 'Approve many lines. Those edited, decided or withdrawn meanwhile are skipped',
    body: z.object({ lines: z.array(z.object({ id, revision })).min(1).max(MAX_PAGE_SIZE) }),
    reply: z.object({ approved: z.array(id), skipped: z.array(id) }),
  }),
};

export const rateCardSchema = z.record(z.enum(rateKinds), z.string().nullable());
export type RateCard = z.infer<typeof rateCardSchema>;

export const rateCardInputSchema = z.object({
  labourHour: blankable(price),
  overtimeHour: blankable(price),
  travelHour: blankable(price),
  kilometre: blankable(price),
  dailyAllowance: blankable(price),
});

export const rateCardRoutes = {
  get: route({
    method: 'GET',
    path: '/rate-card',
    access: 'cost.read',
    summary: 'The prices that fill new lines; null where none is set',
    reply: rateCardSchema,
  }),
  update: route({
    method: 'PATCH',
    path: '/rate-card',
    access: 'rateCard.edit',
    summary: 'Change prices. Existing lines keep theirs',
    body: rateCardInputSchema,
    reply: rateCardSchema,
  }),
};
