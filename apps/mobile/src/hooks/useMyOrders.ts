import { useMemo } from 'react';
import { syncNow } from '@/lib/data-layer';
import { previewOrder, type LocalOrder } from '@/lib/offline/order-preview';
import { localResult, type LocalResult } from './local-result';
import { useAccount } from './useAccount';
import { useLocalData } from './useLocalData';
import { useQueue } from './useQueue';
import { useSyncStatus } from './useSyncStatus';

const URGENCY_RANK = { high: 0, normal: 1, low: 2 };

function dueKey(order: LocalOrder): string {
  return `${order.dueDate ?? '9999'} ${URGENCY_RANK[order.urgency]} ${order.createdAt}`;
}

/**
 * The engineer's orders on this device, soonest due first: all open ones, the latest finished
 * ones, and any that hold unsent work.
 */
export function useMyOrders(): LocalResult<LocalOrder[]> & { items: LocalOrder[] } {
  const { user } = useAccount();
  const orders = useLocalData((shelves) => shelves.orders);
  const queue = useQueue();
  const { syncedAt, syncing, failure } = useSyncStatus();
  const items = useMemo(
    () =>
      [...orders.values()]
        .map((order) => previewOrder(order, queue, user))
        .sort((a, b) => (dueKey(a) < dueKey(b) ? -1 : 1)),
    [orders, queue, user]
  );
  const known = syncedAt !== undefined || items.length > 0;
  const source = { error: syncing ? null : failure, isFetching: syncing, refetch: syncNow };
  return { ...localResult(known ? items : undefined, source), items };
}
