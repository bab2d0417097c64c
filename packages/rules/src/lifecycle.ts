import {
  finishedStatuses,
  openStatuses,
  orderStatuses,
  type ErrorCode,
  type OrderStatus,
  type Outcome,
  type Role,
  type StepKind,
} from '@after-sales/contract';
import { addHours } from 'date-fns/addHours';
import { can } from './permissions';

const RATING_WAIT_HOURS = 168;

export interface LifecycleOrder {
  status: OrderStatus;
  assigneeId: string | null;
  checkedInAt: string | null;
  completedAt: string | null;
  ratedAt: string | null;
  pendingCostLines?: number;
}

/** The holder of a tracking link acts as a customer with no id. */
export interface LifecycleActor {
  id: string | null;
  role: Role;
}

export interface LifecycleStep {
  kind: StepKind;
  outcome?: Outcome;
}

export type Decision = { ok: true; status: OrderStatus } | { ok: false; code: ErrorCode };

const stay = (...statuses: readonly OrderStatus[]): Partial<Record<OrderStatus, OrderStatus>> =>
  Object.fromEntries(statuses.map((status) => [status, status]));

/** For each step, the statuses it can be taken in and where each leads. */
const transitions: Record<StepKind, Partial<Record<OrderStatus, OrderStatus>>> = {
  dispatched: { new: 'dispatched', dispatched: 'dispatched', accepted: 'dispatched' },
  accepted: { dispatched: 'accepted' },
  declined: stay('dispatched', 'accepted'),
  check_in: { accepted: 'on_site', ...stay('on_site', 'in_progress') },
  check_out: stay('on_site', 'in_progress'),
  progress: { on_site: 'in_progress', in_progress: 'in_progress' },
  note: stay(...orderStatuses),
  completed: { on_site: 'completed', in_progress: 'completed' },
  rated: { completed: 'rated', ...stay('rated', 'settled') },
  cancelled: { new: 'cancelled', dispatched: 'cancelled', accepted: 'cancelled' },
  settled: { completed: 'settled', rated: 'settled' },
};

export const stepKinds = Object.keys(transitions) as StepKind[];

function roleMayTake(role: Role, { kind, outcome }: LifecycleStep): boolean {
  switch (kind) {
    case 'dispatched':
    case 'cancelled':
    case 'settled':
      return can(role, 'order.manage');
    case 'rated':
      return can(role, 'order.rate');
    case 'note':
      return can(role, 'order.work') || can(role, 'order.manage');
    case 'completed':
      return can(role, 'order.work') || (can(role, 'order.manage') && outcome === 'not_resolved');
    default:
      return can(role, 'order.work');
  }
}

export function isOpen(status: OrderStatus): boolean {
  return (openStatuses as readonly OrderStatus[]).includes(status);
}

export function isFinished(status: OrderStatus): boolean {
  return (finishedStatuses as readonly OrderStatus[]).includes(status);
}

/** When an order that nobody rates can be settled. */
export function settlesUnratedAt(completedAt: string): Date {
  return addHours(completedAt, RATING_WAIT_HOURS);
}

/** Unrated orders completed up to this time can be settled now. */
export function unratedSettlementCutoff(now: Date): Date {
  return addHours(now, -RATING_WAIT_HOURS);
}

/** Everything that keeps a completed order from being settled. */
export function settlementBlockers(order: LifecycleOrder, now: Date): ErrorCode[] {
  const blockers: ErrorCode[] = [];
  if (order.pendingCostLines) blockers.push('undecided_costs');
  if (!order.ratedAt && order.completedAt && now < settlesUnratedAt(order.completedAt)) {
    blockers.push('awaiting_rating');
  }
  return blockers;
}

function blockerOf(order: LifecycleOrder, kind: StepKind, now: Date): ErrorCode | undefined {
  if (kind === 'check_in' && order.checkedInAt) return 'already_checked_in';
  if (kind === 'check_out' && !order.checkedInAt) return 'not_checked_in';
  if (kind === 'rated' && order.ratedAt) return 'already_rated';
  if (kind === 'settled') return settlementBlockers(order, now)[0];
  return undefined;
}

/**
 * The one lifecycle rule: the status that a step leads to, or why it is refused.
 * It takes for granted that the actor may see the order, or was once its assignee.
 */
export function decideStep(
  order: LifecycleOrder,
  actor: LifecycleActor,
  step: LifecycleStep,
  now: Date
): Decision {
  if (!roleMayTake(actor.role, step)) return { ok: false, code: 'forbidden' };
  // A note is how refused work still reaches the dispatcher, so neither conflict stops it.
  if (step.kind !== 'note') {
    if (order.status === 'cancelled') return { ok: false, code: 'order_cancelled' };
    if (actor.role === 'engineer' && order.assigneeId !== actor.id) {
      return { ok: false, code: 'order_reassigned' };
    }
  }
  const status = transitions[step.kind][order.status];
  if (!status) return { ok: false, code: 'blocked_transition' };
  const code = blockerOf(order, step.kind, now);
  return code ? { ok: false, code } : { ok: true, status };
}

/** The steps to offer as buttons. A manager's `completed` is always "not resolved". */
export function availableSteps(
  order: LifecycleOrder,
  actor: LifecycleActor,
  now: Date
): StepKind[] {
  return stepKinds.filter(
    (kind) => decideStep(order, actor, { kind, outcome: 'not_resolved' }, now).ok
  );
}
