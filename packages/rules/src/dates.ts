import type { Urgency, WarrantyState } from '@after-sales/contract';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// Calendar dates are `YYYY-MM-DD` strings and belong to the organisation's time zone.

/** The calendar date that a Date shows on this device, as a date picker means it. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Midnight of a calendar date on this device, as a date picker needs it. */
export function fromCalendarDate(date: string): Date {
  return parseISO(date);
}

export function calendarDateAt(time: Date | string, timeZone: string): string {
  return toCalendarDate(new TZDate(new Date(time), timeZone));
}

/** The instant at which a calendar date begins in a time zone. */
export function startOfCalendarDate(date: string, timeZone: string): string {
  const day = fromCalendarDate(date);
  const start = new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), timeZone);
  return new Date(start.getTime()).toISOString();
}

export function plusDays(date: string, days: number): string {
  return toCalendarDate(addDays(fromCalendarDate(date), days));
}

export function plusMonths(date: string, months: number): string {
  return toCalendarDate(addMonths(fromCalendarDate(date), months));
}

export function daysBetween(from: string, to: string): number {
  return differenceInCalendarDays(fromCalendarDate(to), fromCalendarDate(from));
}

export function warrantyOn(warrantyEnd: string | null, date: string): WarrantyState {
  if (!warrantyEnd) return 'unknown';
  return date <= warrantyEnd ? 'in_warranty' : 'expired';
}

const DAYS_TO_RESPOND: Record<Urgency, number> = { high: 1, normal: 3, low: 7 };

export function dueDateFor(urgency: Urgency, reportedOn: string): string {
  return plusDays(reportedOn, DAYS_TO_RESPOND[urgency]);
}
