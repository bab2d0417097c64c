import type { EventInput, Order } from '@after-sales/contract';

export type OrderChanges = Partial<
  Pick<
    Order,
    | 'assigneeId'
    | 'plannedDate'
    | 'dispatchedAt'
    | 'declinedAt'
    | 'checkedInAt'
    | 'completedAt'
    | 'ratedAt'
    | 'outcome'
    | 'resolution'
    | 'faultEntryId'
    | 'signatureKey'
    | 'signerName'
    | 'noSignatureReason'
  >
>;

/** What an allowed step sets besides the status. The server stores it; the queue previews it. */
export function changesOfStep(step: EventInput, at: string): OrderChanges {
  switch (step.kind) {
    case 'dispatched':
      return {
        assigneeId: step.assigneeId,
        dispatchedAt: at,
        declinedAt: null,
        ...(step.plannedDate !== undefined && { plannedDate: step.plannedDate }),
      };
    case 'declined':
      return { declinedAt: at };
    case 'accepted':
    case 'cancelled':
      return { declinedAt: null };
    case 'check_in':
      return { checkedInAt: at, declinedAt: null };
    case 'check_out':
      return { checkedInAt: null };
    case 'completed':
      return {
        completedAt: at,
        checkedInAt: null,
        outcome: step.outcome ?? 'resolved',
        resolution: step.resolution,
        faultEntryId: step.faultEntryId ?? null,
        signatureKey: step.signatureKey ?? null,
        signerName: step.signerName ?? null,
        noSignatureReason: step.noSignatureReason ?? null,
      };
    case 'rated':
      return { ratedAt: at };
    default:
      return {};
  }
}

const CLOCK_TOLERANCE_MS = 5 * 60_000;
const SHOWN_LAG_MS = 24 * 3_600_000;

export interface StepTime {
  /** What the timeline shows: the device's time, unless it is in the future or absurdly early. */
  at: string;
  /** What the order counts by: never before the previous step, nor after arrival. */
  effectiveAt: string;
  /** The device's time lies more than five minutes outside those bounds. */
  clockSuspect: boolean;
}

export function stepTime(deviceAt: string | undefined, earliest: string, received: Date): StepTime {
  const [from, to] = [Date.parse(earliest), received.getTime()];
  const claimed = deviceAt ? Date.parse(deviceAt) : to;
  const isAhead = claimed > to + CLOCK_TOLERANCE_MS;
  const at = isAhead || claimed < from - SHOWN_LAG_MS ? to : claimed;
  return {
    at: new Date(at).toISOString(),
    effectiveAt: new Date(Math.max(from, Math.min(at, to))).toISOString(),
    clockSuspect: deviceAt !== undefined && (isAhead || claimed < from - CLOCK_TOLERANCE_MS),
  };
}
