import type { OrderEvent } from '@after-sales/contract';

export interface Visit {
  /** The id of the check-in event. */
  id: string;
  start: string;
  /** Null while the engineer is still there. */
  end: string | null;
  remote: boolean;
}

/** A visit runs from a check-in to the next check-out, or to completion. */
export function visitsOf(
  events: readonly Pick<OrderEvent, 'id' | 'kind' | 'at' | 'remote'>[]
): Visit[] {
  const visits: Visit[] = [];
  for (const { id, kind, at, remote } of events) {
    const latest = visits.at(-1);
    if (kind === 'check_in') visits.push({ id, start: at, end: null, remote });
    if ((kind === 'check_out' || kind === 'completed') && latest && !latest.end) latest.end = at;
  }
  return visits;
}

export function visitMilliseconds(visit: Visit, now: Date): number {
  const end = visit.end ? Date.parse(visit.end) : now.getTime();
  return Math.max(0, end - Date.parse(visit.start));
}

export function visitMinutes(visit: Visit, now: Date): number {
  return Math.round(visitMilliseconds(visit, now) / 60_000);
}
