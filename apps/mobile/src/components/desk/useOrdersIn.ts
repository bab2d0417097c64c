import { orderRoutes, type OrderStatus } from '@after-sales/contract';
import { useApiList, type ApiList } from '@/hooks/useApiList';

/** The orders in one status, soonest due first. */
export function useOrdersIn(status: OrderStatus, limit = 20): ApiList<typeof orderRoutes.list> {
  return useApiList(orderRoutes.list, { query: { status, sort: 'dueDate', limit } });
}
