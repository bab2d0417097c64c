import {
  calendarDate,
  instant,
  type Label,
  type Language,
  type ListEntry,
  type TaskReport,
} from '@after-sales/contract';
import type { ReportField } from './definitions';
import { readNumber } from './verdicts';

export function emptyReport(checklistId?: string): TaskReport {
  return { format: 1, checklistId, fields: {}, lists: {}, rows: {} };
}

export function labelIn(label: Label, language: Language): string {
  return label[language] || label.en || label.zh;
}

// "12,480" on an hour meter is far more likely twelve thousand than twelve and a half.
const MAYBE_THOUSANDS = /^\s*[1-9]\d{0,2},\d{3}\s*$/;

/** A field's value in its standard form; null if it is blank or cannot be read. */
export function readField(field: ReportField, typed: string | undefined): string | null {
  const value = typed?.trim();
  if (!value) return null;
  switch (field.kind) {
    case 'number': {
      const number = MAYBE_THOUSANDS.test(value.normalize('NFKC')) ? null : readNumber(value);
      return number?.startsWith('-') ? null : number;
    }
    case 'signed':
      return readNumber(value);
    case 'date':
      return calendarDate.safeParse(value).data ?? null;
    case 'time':
      return instant.safeParse(value).data ?? null;
    case 'choice':
      return field.options.some((option) => option.value === value) ? value : null;
    default:
      return value;
  }
}

export function isUnreadable(field: ReportField, typed: string | undefined): boolean {
  return Boolean(typed?.trim()) && readField(field, typed) === null;
}

/** A list without the entries that were added and left blank. */
export function entriesOf(report: TaskReport, listKey: string): ListEntry[] {
  const entries = report.lists[listKey] ?? [];
  return entries.filter((entry) => Object.values(entry).some((value) => value.trim()));
}
