import { z } from 'zod';
import { blankable, calendarDate, id, text, wholeNumber } from './fields';
import { listQuery, pageOf } from './lists';
import { MAX_STOCK } from './parts';
import { route } from './route';

export const stockReasons = ['issue', 'return', 'receive', 'adjust'] as const;
export type StockReason = (typeof stockReasons)[number];

export const stockMoveSchema = z.object({
  id,
  partId: id,
  delta: z.int(),
  stockAfter: z.int(),
  reason: z.enum(stockReasons),
  note: z.string().nullable(),
  /** The part request behind an issue or a return. */
  refId: id.nullable(),
  workOrderId: id.nullable(),
  orderNumber: z.string().nullable(),
  userId: id,
  userName: z.string(),
  at: z.string(),
});
export type StockMove = z.infer<typeof stockMoveSchema>;

export const stockMoveInputSchema = z
  .object({
    id: id.optional(),
    partId: id,
    delta: wholeNumber(-MAX_STOCK, MAX_STOCK),
    reason: z.enum(['receive', 'adjust']),
    note: blankable(text(1, 300)),
  })
  .refine(({ delta }) => delta !== 0, { path: ['delta'], message: 'parts.validation.notZero' })
  .refine(({ delta, reason }) => delta >= 0 || reason === 'adjust', {
    path: ['delta'],
    message: 'parts.validation.receiptAdds',
  });

/** Both days are included, in the organisation's time zone. An end that is left out is open. */
export const periodQuery = z
  .object({ from: calendarDate.optional(), to: calendarDate.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'stats.validation.range',
  });
export type Period = z.infer<typeof periodQuery>;

export const partStatsSchema = z.object({
  /** Now, whatever the period. */
  stock: z.object({ parts: z.int(), low: z.int(), value: z.string(), openRequests: z.int() }),
  /** Issues less returns in the period, at their issue prices. */
  usedValue: z.string(),
  mostUsed: z.array(
    z.object({
      partId: id,
      code: z.string(),
      name: z.string(),
      unit: z.string(),
      quantity: z.int(),
      value: z.string(),
    })
  ),
});
export type PartStats = z.infer<typeof partStatsSchema>;

export const stockRoutes = {
  moves: route({
    method: 'GET',
    path: '/stock-moves',
    access: 'stock.read',
    summary: 'The stock ledger, newest first',
    query: listQuery(['at'], '-at').extend({ partId: id.optional() }),
    reply: pageOf(stockMoveSchema),
  }),
  move: route({
    method: 'POST',
    path: '/stock-moves',
    access: 'part.edit',
    summary: 'Receive parts, or adjust their stock',
    body: stockMoveInputSchema,
    reply: stockMoveSchema,
  }),
  stats: route({
    method: 'GET',
    path: '/part-stats',
    access: 'stock.read',
    summary: 'Stock value, and the parts used in a period',
    query: periodQuery,
    reply: partStatsSchema,
  }),
};
