import { openRequestStatuses, orderStatuses, type OrderStatus } from '@after-sales/contract';

export function takesRequests({ status }: { status: OrderStatus }): boolean {
  return status !== 'settled' && status !== 'cancelled';
}

export const REQUESTING_STATUSES = orderStatuses.filter((status) => takesRequests({ status }));

/** The store works through open requests from the oldest. */
export const OPEN_REQUESTS = { status: openRequestStatuses.join(), sort: 'at' } as const;
