import { expect, test } from 'vitest';
import { nextServiceDate } from './service-dates';

const machine = {
  installDate: '2026-01-10',
  lastMaintenanceDate: '2026-12-01',
  maintenanceIntervalDays: 90,
  lastInspectionDate: null,
  inspectionIntervalDays: 30,
};

test('a cycle counts from its last date, or else from the install date', () => {
  expect(nextServiceDate(machine, 'maintenance')).toBe('2027-03-01');
  expect(nextServiceDate(machine, 'inspection')).toBe('2026-02-09');
  expect(nextServiceDate({ ...machine, installDate: null }, 'inspection')).toBeNull();
  expect(nextServiceDate({ ...machine, maintenanceIntervalDays: null }, 'maintenance')).toBeNull();
});
