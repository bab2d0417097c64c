import type { OrderSummary } from '@after-sales/contract';
import { isOpen } from './lifecycle';

const UNACCEPTED_AFTER_MS = 30 * 60_000;

export type Attention = 'declined' | 'engineerInactive' | 'unaccepted' | 'overdue' | 'urgent';

/** Why an order should stand out, most pressing first. */
export function attentionOf(order: OrderSummary, now: Date, today: string): Attention[] {
  if (!isOpen(order.status)) return [];
  const waitedMs = order.dispatchedAt ? now.getTime() - Date.parse(order.dispatchedAt) : 0;
  const reasons: [Attention, boolean][] = [
    ['declined', order.declinedAt !== null],
    ['engineerInactive', order.assigneeInactive],
    [
      'unaccepted',
      order.status === 'dispatched' && !order.declinedAt && waitedMs >= UNACCEPTED_AFTER_MS,
    ],
    ['overdue', order.dueDate !== null && order.dueDate < today],
    ['urgent', order.urgency === 'high'],
  ];
  return reasons.filter(([, holds]) => holds).map(([reason]) => reason);
}
