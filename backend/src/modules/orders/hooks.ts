import type { EventInput } from '@after-sales/contract';
import type { Actor } from '../../core/context';
import { createHook } from '../../core/hooks';
import type { EventRow, OrderRow } from './tables';
import type { NewOrder } from './writes';

/** A signed-in user, or with a null id, someone at the report page or a tracking link. */
export type OrderActor = Pick<Actor, 'orgId' | 'role' | 'name' | 'customerId' | 'timeZone'> & {
  id: string | null;
};

export interface StepTaken {
  actor: OrderActor;
  step: EventInput;
  event: EventRow;
  before: OrderRow;
  /** The order as the step left it. Its row is locked. */
  order: OrderRow;
}

export const orderCreated = createHook<{ actor: OrderActor; order: NewOrder }>();
export const stepTaken = createHook<StepTaken>();
