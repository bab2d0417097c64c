import {
  eventInputSchema,
  type EventInput,
  type Order,
  type OrderEvent,
  type User,
} from '@after-sales/contract';
import { changesOfStep, decideStep } from '@after-sales/rules';
import type { Step } from '@/db/stored.schema';
import { isOrderEvent, type QueueView } from './steps';

export type LocalEvent = OrderEvent & { waiting?: boolean };

/** An order as its engineer has left it, whether or not the server knows yet. */
export interface LocalOrder extends Order {
  events: LocalEvent[];
  waitingSteps: number;
  /** Refused steps, and those held back behind them. */
  refusedSteps: number;
}

type Author = Pick<User, 'id' | 'name' | 'role'>;

function eventOf(input: EventInput, step: Step, order: Order, author: Author): LocalEvent {
  const at = input.at ?? step.createdAt;
  return {
    id: input.id ?? step.id,
    workOrderId: order.id,
    kind: input.kind,
    userId: author.id,
    userName: author.name,
    text: input.kind === 'completed' ? input.resolution : (input.text ?? null),
    photoKeys: ('photoKeys' in input && input.photoKeys) || [],
    at,
    receivedAt: at,
    remote: false,
    assigneeName: null,
    plannedDate: null,
    contactName: null,
    contactPhone: null,
    ...('internal' in input && { internal: input.internal }),
    ...(input.kind === 'check_in' && {
      remote: input.remote ?? false,
      lat: input.lat,
      lng: input.lng,
      locationFlag: input.locationFlag,
    }),
    waiting: true,
  };
}

/** Lays the waiting steps over the server's copy, by the same rule that the server will apply. */
export function previewOrder(order: Order, queue: QueueView, author: Author): LocalOrder {
  const ofOrder = (step: Step): boolean => step.workOrderId === order.id;
  const waiting = queue.waiting.filter(ofOrder);
  const refusedSteps = queue.stopped.filter(ofOrder).length;
  let preview: LocalOrder = { ...order, waitingSteps: waiting.length, refusedSteps };
  for (const step of waiting.filter(isOrderEvent)) {
    const input = eventInputSchema.safeParse(step.body).data;
    // A step whose reply was lost is already in the server's copy.
    if (!input || order.events.some((event) => event.id === input.id)) continue;
    const event = eventOf(input, step, order, author);
    const decision = decideStep(preview, author, input, new Date(event.at));
    preview = {
      ...preview,
      ...(decision.ok && { status: decision.status, ...changesOfStep(input, event.at) }),
      events: [...preview.events, event],
    };
  }
  return preview;
}
