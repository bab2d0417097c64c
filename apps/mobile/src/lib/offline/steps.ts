import {
  orderRoutes,
  routeUrl,
  type AnyRouteInput,
  type Route,
  type RouteInput,
} from '@after-sales/contract';
import type { Shelves } from '@/db/local-data';
import type { Step } from '@/db/stored.schema';

export type WriteRoute = Route & { method: Step['method'] };

export interface StepRequest<R extends WriteRoute> {
  route: R;
  input: RouteInput<R>;
  workOrderId?: string;
  /** What the list of waiting steps calls it. */
  label: string;
  /** Files on this device that must reach the server first. */
  fileKeys?: string[];
  /** If refused, hold back the order's later steps. */
  blocksOrder?: boolean;
  /** Supersedes any earlier step with the same key, as a newer draft does. */
  replaces?: string;
}

export function stepFor<R extends WriteRoute>(
  { route, input, fileKeys = [], blocksOrder = false, ...rest }: StepRequest<R>,
  place: Pick<Step, 'id' | 'sequence' | 'createdAt'>
): Step {
  const parts = input as AnyRouteInput;
  const body = parts.body as Step['body'];
  // The client id is what makes sending a create twice do it once.
  const clientId = route.method === 'POST' && { id: body?.id ?? place.id };
  return {
    format: 1,
    ...place,
    ...rest,
    method: route.method,
    route: route.path,
    path: routeUrl(route, parts),
    body: body && { ...body, ...clientId },
    fileKeys,
    blocksOrder,
    state: 'waiting',
  };
}

export function inQueueOrder(steps: Shelves['steps']): Step[] {
  return [...steps.values()].sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

export function isStepOf(route: Route, step: Step): boolean {
  return step.route === route.path && step.method === route.method;
}

export function isOrderEvent(step: Step): boolean {
  return isStepOf(orderRoutes.addEvent, step);
}

export interface QueueView {
  /** Will be sent, in this order. */
  waiting: Step[];
  /** Refused, or held back behind a refused step: these need their author. */
  stopped: Step[];
}

export function viewOfQueue(steps: Shelves['steps']): QueueView {
  const view: QueueView = { waiting: [], stopped: [] };
  const heldOrders = new Set<string | undefined>();
  for (const step of inQueueOrder(steps)) {
    if (step.state === 'sent') continue;
    const refused = step.state === 'refused';
    const held = heldOrders.has(step.workOrderId) && !step.passesHold;
    (refused || held ? view.stopped : view.waiting).push(step);
    if (refused && step.blocksOrder && step.workOrderId) heldOrders.add(step.workOrderId);
  }
  return view;
}
