import type { DateOrder } from '@after-sales/contract';
import { isExists } from 'date-fns/isExists';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
/** 1954 to 2119. A smaller number in a date column is more likely a year or a count. */
const SERIALS = { min: 20_000, max: 80_000 };
/** 1906 to 9999. A smaller number in a cell formatted as a date is a year that someone typed. */
export const DATE_CELL_SERIALS = { min: 2200, max: 2_958_465 };
const CLOCK = /(?:t|(?<=日)|,?\s+(?:at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;

export function dateOfSerial(serial: number, { min, max } = SERIALS): string | undefined {
  if (!(serial >= min && serial <= max)) return undefined;
  return new Date(SPREADSHEET_EPOCH + Math.floor(serial) * DAY_MS).toISOString().slice(0, 10);
}

function dateOf(year = '', month = '', day = ''): string | undefined {
  const century = Number(year) < 70 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  if (fullYear.length !== 4 || !isExists(Number(fullYear), Number(month) - 1, Number(day))) {
    return undefined;
  }
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** The calendar date that a cell means if its file writes dates in the given order. */
export function readDate(written: string, order: DateOrder): string | undefined {
  const plain = written.slice(0, 80).normalize('NFKC').toLowerCase();
  const text = plain.replace(WEEKDAY, '').replace(CLOCK, '');
  if (/^\d{5}([.,]\d+)?$/.test(text)) return dateOfSerial(parseInt(text, 10));
  if (/^\d{8}$/.test(text)) return dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const parts = text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return undefined;
  const [first = '', second, third] = parts;
  const monthName = parts.find((part) => /^[a-z]/.test(part));
  if (monthName) {
    const month = String(MONTHS.indexOf(monthName.slice(0, 3)) + 1);
    const [one = '', other] = parts.filter((part) => part !== monthName);
    return one.length === 4 ? dateOf(one, month, other) : dateOf(other, month, one);
  }
  if (first.length === 4 || text.includes('年') || order === 'ymd') {
    return dateOf(first, second, third);
  }
  return order === 'dmy' ? dateOf(third, second, first) : dateOf(third, first, second);
}
