import {
  equipmentRoutes,
  faultEntryRoutes,
  openStatuses,
  orderRoutes,
  partRequestRoutes,
  partRoutes,
  rateCardRoutes,
  routeUrl,
  settlementRoutes,
  taskReportRoutes,
  type AnyRouteInput,
  type Order,
  type Route,
  type RouteInput,
} from '@after-sales/contract';
import type { ListRoute } from '../list-route';

// What an engineer's device fetches before it is needed. A screen finds it with `useOfflineQuery`
// and the very same input, or with `useOfflineCatalogue`.

function read<R extends Route>(route: R, input?: RouteInput<R>): string {
  return routeUrl(route, input as AnyRouteInput | undefined);
}

/** The input of `orderRoutes.list` under which a machine's latest orders are kept. */
export function machineHistory(equipmentId: string): RouteInput<typeof orderRoutes.list> {
  return { query: { equipmentId, limit: 20 } };
}

export function openOrdersOf(equipmentId: string): RouteInput<typeof orderRoutes.list> {
  return { query: { equipmentId, status: openStatuses.join() } };
}

export function partRequestsOf(workOrderId: string): RouteInput<typeof partRequestRoutes.list> {
  return { query: { workOrderId, limit: 200 } };
}

/** For each of the engineer's orders, and again whenever its version changes. */
export function readsForOrder(order: Order): (string | null)[] {
  const { equipmentId } = order;
  return [
    equipmentId && read(equipmentRoutes.get, { params: { id: equipmentId } }),
    equipmentId && read(orderRoutes.list, machineHistory(equipmentId)),
    equipmentId && read(orderRoutes.list, openOrdersOf(equipmentId)),
    read(taskReportRoutes.kit, { params: { id: order.id } }),
    read(partRequestRoutes.list, partRequestsOf(order.id)),
    read(settlementRoutes.costs, { params: { id: order.id } }),
  ];
}

/** Single replies that belong to no order. */
export const generalReads: string[] = [read(rateCardRoutes.get)];

/** Lists that are kept whole. */
export const catalogues: ListRoute[] = [faultEntryRoutes.list, partRoutes.list];
