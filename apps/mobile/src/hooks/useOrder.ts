import { orderRoutes } from '@after-sales/contract';
import { useMemo } from 'react';
import { previewOrder, type LocalOrder } from '@/lib/offline/order-preview';
import { localResult, type LocalResult } from './local-result';
import { useAccount } from './useAccount';
import { useLocalData } from './useLocalData';
import { useOfflineQuery } from './useOfflineQuery';
import { useQueue } from './useQueue';

/** One order, for any role. An engineer gets the device's copy with their waiting steps applied. */
export function useOrder(id: string): LocalResult<LocalOrder> {
  const { user } = useAccount();
  const query = useOfflineQuery(orderRoutes.get, { params: { id } });
  const cached = useLocalData((shelves) => shelves.orders.get(id));
  const queue = useQueue();
  const newest = cached && cached.version > (query.data?.version ?? -1) ? cached : query.data;
  const order = useMemo(() => newest && previewOrder(newest, queue, user), [newest, queue, user]);
  return localResult(order, query);
}
