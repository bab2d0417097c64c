import type { Order } from '@after-sales/contract';
import type { LocalData, TypedChange } from '@/db/local-data';

/** Stores an order, unless a slow reply has been overtaken by a newer copy. */
export function orderChange(data: LocalData, order: Order): TypedChange[] {
  const known = data.now.orders.get(order.id);
  if (known && known.version > order.version) return [];
  return [{ shelf: 'orders', key: order.id, value: order }];
}

export function replyChange(key: string, value: unknown): TypedChange {
  return { shelf: 'replies', key, value: { savedAt: Date.now(), value } };
}
