import { orderRoutes, type OrderStatus, type OrderSummary } from '@after-sales/contract';
import { useApiList, type ApiList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';

const FRESH_FOR_MS = 24 * 3_600_000;

/** The orders in one status, soonest due first. */
export function useOrdersIn(status: OrderStatus, limit = 20): ApiList<typeof orderRoutes.list> {
  return useApiList(orderRoutes.list, { query: { status, sort: 'dueDate', limit } });
}

/** The latest unassigned orders of the past day, newest first. */
export function useFreshOrders(enabled = true): OrderSummary[] {
  const since = useNow().getTime() - FRESH_FOR_MS;
  const query = { status: 'new', sort: '-createdAt', limit: 20 } as const;
  const { data } = useApiQuery(orderRoutes.list, { query }, { enabled });
  if (!enabled || !data) return [];
  return data.items.filter(({ createdAt }) => Date.parse(createdAt) > since);
}
