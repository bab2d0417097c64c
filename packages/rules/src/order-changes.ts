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

/**
 * When a step happened. The device's time is believed if it lies between the earliest moment the
 * step could have been taken and its arrival, give or take five minutes; otherwise arrival stands.
 */
export function stepTime(
  deviceAt: string | undefined,
  earliest: string,
  received: Date
): { at: string; clockSuspect: boolean } {
  const claimed = deviceAt ? Date.parse(deviceAt) : received.getTime();
  const [from, to] = [Date.parse(earliest), received.getTime()];
  const clockSuspect = claimed < from - CLOCK_TOLERANCE_MS || claimed > to + CLOCK_TOLERANCE_MS;
  const at = clockSuspect ? to : Math.min(Math.max(claimed, from), to);
  return { at: new Date(at).toISOString(), clockSuspect };
}
