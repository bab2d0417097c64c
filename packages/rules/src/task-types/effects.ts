import {
  configurationItems,
  faultTypes,
  traineeResults,
  traineeRoles,
  type Checklist,
  type Equipment,
  type FaultType,
  type Label,
  type MachineSetting,
  type OrderType,
  type TaskReport,
  type TrainedOperator,
} from '@after-sales/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { plusMonths } from '../dates';
import { machineFields, taskTypes } from './definitions';
import { entriesOf, readField } from './values';
import { finalValue, rowsOf } from './verdicts';

// What a resolved order's report means for its machine and its customer.

export const REPEAT_WITHIN_DAYS = 30;

/** One of a type's own fields, read by its definition. */
export function fieldValue(type: OrderType, report: TaskReport, key: string): string | null {
  const field = taskTypes[type].fields.find((candidate) => candidate.key === key);
  return field ? readField(field, report.fields[key]) : null;
}

function oneOf<Value extends string>(values: readonly Value[], typed?: string): Value | null {
  return values.find((value) => value === typed) ?? null;
}

export function hourMeterOf(report: TaskReport): string | null {
  return readField(machineFields.hourMeter, report.hourMeter);
}

type MachineDates = Pick<
  Equipment,
  'installDate' | 'warrantyEnd' | 'lastMaintenanceDate' | 'lastInspectionDate'
>;

/** The dates that change. None moves backwards, however late the completion arrives. */
export function dateChangesOf(
  type: OrderType,
  report: TaskReport,
  machine: MachineDates,
  { day, warrantyMonths }: { day: string; warrantyMonths: number }
): Partial<MachineDates> {
  const installed = type === 'installation' && report.fields.acceptance !== 'refused';
  const advances = (cycle: OrderType, last: string | null): boolean =>
    (installed || type === cycle) && (last === null || last < day);
  const startsWarranty = installed && !machine.warrantyEnd && warrantyMonths > 0;
  return {
    ...(installed && !machine.installDate && { installDate: day }),
    ...(startsWarranty && { warrantyEnd: plusMonths(day, warrantyMonths) }),
    ...(advances('maintenance', machine.lastMaintenanceDate) && { lastMaintenanceDate: day }),
    ...(advances('inspection', machine.lastInspectionDate) && { lastInspectionDate: day }),
  };
}

/** Null unless both times are there and in order. */
export function downtimeMinutesOf(report: TaskReport): number | null {
  const stopped = fieldValue('repair', report, 'stoppedAt');
  const restored = fieldValue('repair', report, 'restoredAt');
  if (!stopped || !restored || Date.parse(restored) < Date.parse(stopped)) return null;
  return differenceInMinutes(restored, stopped);
}

export function confirmedFaultTypeOf(report: TaskReport): FaultType | null {
  return oneOf(faultTypes, report.fields.faultType);
}

/** A library entry without a cause would teach nothing, so only such a repair drafts one. */
export function namesCause(report: TaskReport): boolean {
  return ['diagnosis', 'cause'].some((key) => fieldValue('repair', report, key) !== null);
}

export function settingsOf(type: OrderType, report: TaskReport): MachineSetting[] {
  const setting = (item: MachineSetting['item'] | null, key: string): MachineSetting[] => {
    const version = fieldValue(type, report, key);
    return item && version ? [{ item, name: fieldValue(type, report, 'itemName'), version }] : [];
  };
  if (type === 'installation' && report.fields.acceptance !== 'refused') {
    return [...setting('controller', 'controller'), ...setting('software', 'softwareVersion')];
  }
  if (type !== 'upgrade' || report.fields.rolledBack === 'yes') return [];
  return setting(oneOf(configurationItems, report.fields.item), 'toVersion');
}

export function stopFindingsOf(report: TaskReport): string[] {
  return entriesOf(report, 'findings')
    .filter(({ grade }) => grade === 'stop')
    .map(({ finding = '' }) => finding.trim());
}

export function traineesOf(
  report: TaskReport
): Pick<TrainedOperator, 'name' | 'role' | 'result'>[] {
  return entriesOf(report, 'attendees')
    .map(({ attendee = '', role, result }) => ({
      name: attendee.trim(),
      role: oneOf(traineeRoles, role),
      result: oneOf(traineeResults, result),
    }))
    .filter(({ name }) => name);
}

/** A measurement as the machine was left, with the limits that applied that day. */
export interface Reading {
  key: string;
  label: Label;
  unit: string;
  min: string | null;
  max: string | null;
  value: string;
}

export function readingsOf(checklist: Checklist, report: TaskReport): Reading[] {
  return rowsOf(checklist).flatMap((row) => {
    const value = finalValue(report.rows[row.key]);
    if (row.kind !== 'measurement' || value === null) return [];
    const { key, label, unit, min = null, max = null } = row;
    return [{ key, label, unit, min, max, value }];
  });
}
