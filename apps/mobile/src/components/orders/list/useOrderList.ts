import {
  id,
  openStatuses,
  orderRoutes,
  orderStatuses,
  orderTypes,
  urgencies,
  type OrderStatus,
} from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { isOpen } from '@after-sales/rules';
import { z } from 'zod';
import type { ListSource } from '@/components/lists/DataList';
import { useApiList } from '@/hooks/useApiList';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useOnline } from '@/hooks/useOnline';
import type { LocalOrder } from '@/lib/offline/order-preview';
import { lenient } from '../order-options';
import { type ListedOrder } from '../order.utils';

/** With no status the list shows open orders. */
export const orderFilterSchema = z.object({
  status: lenient(z.enum([...orderStatuses, 'all'])),
  q: lenient(z.string()),
  sort: lenient(orderRoutes.list.query.shape.sort.unwrap()),
  type: lenient(z.enum(orderTypes)),
  urgency: lenient(z.enum(urgencies)),
  customerId: lenient(id),
  assigneeId: lenient(id),
  equipmentId: lenient(id),
});

export type OrderFilters = Partial<z.output<typeof orderFilterSchema>>;

export interface OrderList extends ListSource<ListedOrder> {
  /** Older orders may exist that the device does not keep. */
  partial: boolean;
}

const EXACT = ['type', 'urgency', 'customerId', 'assigneeId', 'equipmentId'] as const;
const plain = (text: string): string => text.normalize('NFKC').toLowerCase();

function matches(order: LocalOrder, filters: OrderFilters): boolean {
  const { status, q = '' } = filters;
  const { number, serialNo, model, customerName, description, contactName, contactPhone } = order;
  const text = plain(
    dotted(number, serialNo, model, customerName, description, contactName, contactPhone)
  );
  return (
    (status ? status === 'all' || status === order.status : isOpen(order.status)) &&
    EXACT.every((name) => !filters[name] || filters[name] === order[name]) &&
    plain(q)
      .split(/\s+/)
      .every((word) => text.includes(word))
  );
}

/** The device's orders come soonest due first. */
function sorted(orders: LocalOrder[], sort = 'dueDate'): LocalOrder[] {
  if (sort.endsWith('createdAt')) orders.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return sort.startsWith('-') ? orders.reverse() : orders;
}

/** From the server; but an engineer's open orders, and all of theirs offline, from the device. */
export function useOrderList(filters: OrderFilters): OrderList {
  const { status } = filters;
  const online = useOnline();
  const mine = useMyOrders();
  const openOnly = !status || (status !== 'all' && isOpen(status));
  const local = useWorksOffline() && (openOnly || !online);
  const query = {
    ...filters,
    status: status === 'all' ? undefined : (status ?? openStatuses.join()),
  };
  const remote = useApiList(orderRoutes.list, { query }, { enabled: !local });
  if (!local) return { ...remote, partial: false };
  const items = sorted(
    mine.items.filter((order) => matches(order, filters)),
    filters.sort
  );
  return { ...mine, items, partial: !openOnly };
}

/** How many orders each open status holds under the filters. Unknown during a search. */
export function useStatusCounts(
  filters: OrderFilters
): Partial<Record<OrderStatus, number>> | undefined {
  const local = useWorksOffline();
  const { items } = useMyOrders();
  const { q, type, urgency, customerId, assigneeId, equipmentId } = filters;
  const query = { type, urgency, customerId, assigneeId, equipmentId };
  const { data } = useApiQuery(orderRoutes.counts, { query }, { enabled: !local });
  if (q) return undefined;
  if (!local) return data?.byStatus;
  return Object.fromEntries(
    openStatuses.map((status) => [
      status,
      items.filter((order) => matches(order, { ...query, status })).length,
    ])
  );
}
