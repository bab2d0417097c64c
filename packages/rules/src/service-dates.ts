import type { Equipment } from '@after-sales/contract';
import { plusDays } from './dates';

export const serviceCycles = ['maintenance', 'inspection'] as const;

type Cycles = Pick<
  Equipment,
  | 'installDate'
  | 'lastMaintenanceDate'
  | 'maintenanceIntervalDays'
  | 'lastInspectionDate'
  | 'inspectionIntervalDays'
>;

/** When a cycle is next due. With no last date it counts from the install date. */
export function nextServiceDate(
  machine: Cycles,
  cycle: (typeof serviceCycles)[number]
): string | null {
  const last = cycle === 'maintenance' ? machine.lastMaintenanceDate : machine.lastInspectionDate;
  const since = last ?? machine.installDate;
  const days = machine[`${cycle}IntervalDays`];
  return since && days ? plusDays(since, days) : null;
}
