import type { Order, StepKind } from '@after-sales/contract';
import { availableSteps, can, isFinished, isOpen, type LifecycleActor } from '@after-sales/rules';
import type { IconName } from '@/components/ui';

export const actionIcons = {
  dispatch: 'paper-plane-outline',
  redispatch: 'swap-horizontal-outline',
  accept: 'thumbs-up-outline',
  checkIn: 'location-outline',
  remote: 'call-outline',
  checkOut: 'stop-circle-outline',
  progress: 'camera-outline',
  report: 'document-text-outline',
  complete: 'checkmark-done-outline',
  rate: 'star-outline',
  settle: 'lock-closed-outline',
  note: 'chatbox-outline',
  edit: 'create-outline',
  share: 'qr-code-outline',
  followUp: 'git-branch-outline',
  decline: 'hand-left-outline',
  closeUnresolved: 'flag-outline',
  cancel: 'close-circle-outline',
} satisfies Record<string, IconName>;

export type OrderAction = keyof typeof actionIcons;

export interface OfferedActions {
  /** Pinned under the thumb; the last is the main one. */
  pinned: OrderAction[];
  others: OrderAction[];
}

/** What this user may do to the order now, by the same rule that the server applies. */
export function offeredActions(order: Order, actor: LifecycleActor, now: Date): OfferedActions {
  const steps = availableSteps(order, actor, now);
  const may = (step: StepKind): boolean => steps.includes(step);
  const manages = can(actor.role, 'order.manage');
  const allowed: Record<OrderAction, boolean> = {
    dispatch: may('dispatched') && order.status === 'new',
    redispatch: may('dispatched') && order.status !== 'new',
    accept: may('accepted'),
    checkIn: may('check_in'),
    remote: may('check_in'),
    checkOut: may('check_out'),
    progress: may('progress'),
    report: may('completed') && !manages,
    complete: may('completed') && !manages,
    rate: may('rated'),
    // Offered while it is still blocked too, since its sheet says by what.
    settle: manages && isFinished(order.status) && order.status !== 'settled',
    note: may('note'),
    edit: manages && isOpen(order.status),
    share: Boolean(order.trackingUrl) && order.status !== 'cancelled',
    followUp: manages && isFinished(order.status),
    decline: may('declined') && !order.declinedAt,
    closeUnresolved: may('completed') && manages,
    cancel: may('cancelled'),
  };
  const stranded = order.declinedAt !== null || order.assigneeInactive;
  const nextSteps: OrderAction[] = [
    ...(['dispatch', 'accept', 'checkIn', 'rate', 'settle'] as const),
    ...(order.checkedInAt ? (['progress', 'complete'] as const) : []),
    ...(stranded ? (['redispatch', 'closeUnresolved'] as const) : []),
  ];
  const pinned = nextSteps.filter((action) => allowed[action]);
  const all = Object.keys(actionIcons) as OrderAction[];
  return { pinned, others: all.filter((action) => allowed[action] && !pinned.includes(action)) };
}
