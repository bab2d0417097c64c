import { calendarDate } from '@after-sales/contract';
import { TZDate } from '@date-fns/tz';
import { calendarDateAt, fromCalendarDate } from '../dates';

/** A moment as people at the machine say it: a calendar date and a time such as "08:30". */
export interface WallTime {
  date: string;
  time: string;
}

export function wallTimeAt(instant: Date | string, timeZone: string): WallTime {
  const there = new TZDate(new Date(instant), timeZone);
  const parts = [there.getHours(), there.getMinutes()];
  const time = parts.map((part) => String(part).padStart(2, '0')).join(':');
  return { date: calendarDateAt(instant, timeZone), time };
}

/** Null until both parts can be read. A number pad has no colon, so "830" is 08:30. */
export function instantOf({ date, time }: WallTime, timeZone: string): string | null {
  const clock = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/.exec(time.normalize('NFKC').trim());
  if (!clock || !calendarDate.safeParse(date).success) return null;
  const day = fromCalendarDate(date);
  const [hours, minutes] = [Number(clock[1]), Number(clock[2])];
  const there = new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    hours,
    minutes,
    timeZone
  );
  return new Date(there.getTime()).toISOString();
}
