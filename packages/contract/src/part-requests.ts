import { z } from 'zod';
import { anyOf, blankable, id, text, wholeNumber } from './fields';
import { listQuery, pageOf } from './lists';
import { route } from './route';

export const openRequestStatuses = ['requested', 'approved'] as const;
export const partRequestStatuses = [...openRequestStatuses, 'rejected', 'issued'] as const;
export type PartRequestStatus = (typeof partRequestStatuses)[number];

export const partRequestSchema = z.object({
  id,
  partId: id,
  partCode: z.string(),
  partName: z.string(),
  unit: z.string(),
  /** The part's stock now. */
  stock: z.int(),
  workOrderId: id.nullable(),
  orderNumber: z.string().nullable(),
  requesterId: id,
  requesterName: z.string(),
  quantity: z.int(),
  returnedQuantity: z.int(),
  /** Frozen at issue. */
  unitPrice: z.string().nullable(),
  note: z.string().nullable(),
  status: z.enum(partRequestStatuses),
  /** Null while undecided, and when closing the order rejected it. */
  decidedBy: id.nullable(),
  rejectionReason: z.string().nullable(),
  at: z.string(),
  issuedAt: z.string().nullable(),
});
export type PartRequest = z.infer<typeof partRequestSchema>;

const quantity = wholeNumber(1, 10_000);

export const partRequestInputSchema = z.object({
  id: id.optional(),
  partId: id,
  quantity,
  workOrderId: blankable(id),
  note: blankable(text(1, 300)),
});
export const partRejectionSchema = z.object({ reason: blankable(text(1, 300)) });
export const partReturnSchema = z.object({ id: id.optional(), quantity });

const write = { method: 'POST', reply: partRequestSchema } as const;

export const partRequestRoutes = {
  list: route({
    method: 'GET',
    path: '/part-requests',
    access: 'part.read',
    summary: 'List or search part requests. Engineers get their own, or those of an order',
    query: listQuery(['at'], '-at').extend({
      status: anyOf(partRequestStatuses).optional(),
      workOrderId: id.optional(),
      partId: id.optional(),
    }),
    reply: pageOf(partRequestSchema),
  }),
  create: route({
    ...write,
    path: '/part-requests',
    access: 'part.request',
    summary: 'Request a part, for an order or for none',
    body: partRequestInputSchema,
  }),
  approve: route({
    ...write,
    path: '/part-requests/:id/approve',
    access: 'part.decide',
    summary: 'Approve a part request',
  }),
  reject: route({
    ...write,
    path: '/part-requests/:id/reject',
    access: 'part.decide',
    summary: 'Reject a part request that was not issued',
    body: partRejectionSchema,
  }),
  issue: route({
    ...write,
    path: '/part-requests/:id/issue',
    access: 'part.issue',
    summary: 'Take the parts from stock and charge them to the order. Happens once',
  }),
  return: route({
    ...write,
    path: '/part-requests/:id/return',
    access: 'part.issue',
    summary: 'Take issued parts back into stock and credit the order',
    body: partReturnSchema,
  }),
};
