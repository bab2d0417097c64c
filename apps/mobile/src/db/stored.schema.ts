import { orderSchema } from '@after-sales/contract';
import { z } from 'zod';

// What a phone holds must open in every later release: add optional fields, never rename one.

const stepSchema = z.object({
  format: z.literal(1),
  id: z.string(),
  /** The place in the queue. */
  sequence: z.number(),
  createdAt: z.string(),
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  /** The route's pattern, by which a feature finds its own steps. */
  route: z.string(),
  path: z.string(),
  body: z.record(z.string(), z.unknown()).optional(),
  workOrderId: z.string().optional(),
  label: z.string(),
  fileKeys: z.array(z.string()),
  /** If refused, it holds back the later steps of its order. */
  blocksOrder: z.boolean(),
  /** It goes out even while its order's steps are held back. */
  passesHold: z.boolean().optional(),
  replaces: z.string().optional(),
  /** A step stays as `sent` until the cached copies show its result. */
  state: z.enum(['waiting', 'refused', 'sent']),
  refusal: z
    .object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    })
    .optional(),
});
export type Step = z.infer<typeof stepSchema>;

export const storedSchemas = {
  steps: stepSchema,
  orders: orderSchema,
  /** Replies by their path and query. */
  replies: z.object({ savedAt: z.number(), value: z.unknown() }),
  files: z.object({ keptAt: z.number(), onServer: z.boolean() }),
  drafts: z.string(),
  /** Bookkeeping: when the last sync ended, and what was fetched for which version of an order. */
  marks: z.string(),
};

export type Stored<Name extends keyof typeof storedSchemas> = z.infer<(typeof storedSchemas)[Name]>;
