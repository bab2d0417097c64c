import type { ChecklistRow, FilledReport, Language } from '@after-sales/contract';
import { machineFields, taskTypes, type FieldMessage, type ReportField } from './definitions';
import type { Tone } from './fields';
import { entriesOf, labelIn, readField } from './values';
import {
  limitsText,
  readNumber,
  rowsOf,
  tallyOf,
  verdictOf,
  verdicts,
  verdictTones,
  withUnit,
  type Tally,
  type Verdict,
} from './verdicts';

type ReportMessage =
  | FieldMessage
  | `task.verdict.${Verdict}`
  | `task.${'downtime' | 'duration' | 'minutes' | 'repeat' | 'repeatOf'}`
  | `task.checklist${'BuiltIn' | 'Version'}`;

/** The reader's language. `translators` and `formatsFor` of the locales package fit. */
export interface ReportWords {
  language: Language;
  t: (key: ReportMessage, values?: Record<string, string | number>) => string;
  formats: { date(calendarDate: string): string; dateTime(instant: string): string };
}

export interface PresentedValue {
  text: string;
  tone?: Tone;
}

export interface PresentedRow {
  key: string;
  kind: ChecklistRow['kind'];
  label: string;
  verdict: Verdict;
  /** The verdict in words. */
  result: PresentedValue;
  note: string | null;
  /** Empty for a check. Only `limits` carries the unit. */
  limits: string;
  previous: string;
  found: string;
  left: string;
}

export interface PresentedReport {
  /** Only what was filled in. A `wide` value is a paragraph. */
  facts: { label: string; value: PresentedValue; wide: boolean }[];
  tables: { title: string; columns: string[]; rows: PresentedValue[][] }[];
  /** Every row of the checklist, also those left blank. */
  groups: { title: string; rows: PresentedRow[] }[];
  tally: Tally;
  /** Such as "OK 9 · Failed 1 · Not checked 2". */
  summary: string;
  /** Which checklist was used, in which version. */
  checklistName: string;
}

export function durationText(minutes: number, t: ReportWords['t']): string {
  if (minutes < 60) return t('task.minutes', { minutes });
  return t('task.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function versionText(version: number, t: ReportWords['t']): string {
  return version === 0 ? t('task.checklistBuiltIn') : t('task.checklistVersion', { version });
}

/** What cannot be read is shown as it was typed. */
function presentValue(field: ReportField, typed = '', { t, formats }: ReportWords): PresentedValue {
  const value = readField(field, typed);
  if (value === null) return { text: typed.trim() };
  if (field.kind === 'date') return { text: formats.date(value) };
  if (field.kind === 'time') return { text: formats.dateTime(value) };
  const option = field.options.find((candidate) => candidate.value === value);
  return option
    ? { text: t(option.label), tone: option.tone }
    : { text: withUnit(value, field.unit) };
}

function presentFacts(filled: FilledReport, words: ReportWords): PresentedReport['facts'] {
  const { checklist, report, downtimeMinutes, repeatOf } = filled;
  const { t } = words;
  const fact = (field: ReportField, typed: string | undefined) => ({
    label: t(field.label),
    value: presentValue(field, typed, words),
    wide: field.kind === 'paragraph',
  });
  const downtime = downtimeMinutes === null ? '' : durationText(downtimeMinutes, t);
  const repeat = repeatOf ? t('task.repeatOf', { number: repeatOf.number }) : '';
  return [
    fact(machineFields.hourMeter, report.hourMeter),
    fact(machineFields.finalState, report.finalState),
    ...taskTypes[checklist.type].fields.map((field) => fact(field, report.fields[field.key])),
    { label: t('task.downtime'), value: { text: downtime }, wide: false },
    { label: t('task.repeat'), value: { text: repeat, tone: 'warning' as const }, wide: false },
  ].filter(({ value }) => value.text !== '');
}

function presentRow(row: ChecklistRow, filled: FilledReport, words: ReportWords): PresentedRow {
  const entry = filled.report.rows[row.key];
  const verdict = verdictOf(row, entry);
  const isMeasured = row.kind === 'measurement' && verdict !== 'not_applicable';
  const reading = (typed = ''): string => (isMeasured ? (readNumber(typed) ?? typed.trim()) : '');
  return {
    key: row.key,
    kind: row.kind,
    label: labelIn(row.label, words.language),
    verdict,
    result: { text: words.t(`task.verdict.${verdict}`), tone: verdictTones[verdict] },
    note: entry?.note?.trim() || null,
    limits: row.kind === 'measurement' ? limitsText(row) : '',
    previous: reading(filled.previous[row.key]?.value),
    found: reading(entry?.found),
    left: reading(entry?.left),
  };
}

/** A report in words, for the summary before signing, the record, its web page and its PDF. */
export function presentReport(filled: FilledReport, words: ReportWords): PresentedReport {
  const { checklist, report } = filled;
  const { t, language } = words;
  const tally = tallyOf(rowsOf(checklist), report);
  const name = versionText(checklist.version, t);
  return {
    facts: presentFacts(filled, words),
    tables: taskTypes[checklist.type].lists
      .map(({ key, label, columns }) => ({
        title: t(label),
        columns: columns.map((column) => t(column.label)),
        rows: entriesOf(report, key).map((entry) =>
          columns.map((column) => presentValue(column, entry[column.key], words))
        ),
      }))
      .filter(({ rows }) => rows.length > 0),
    groups: checklist.groups.map(({ label, rows }) => ({
      title: labelIn(label, language),
      rows: rows.map((row) => presentRow(row, filled, words)),
    })),
    tally,
    summary: verdicts
      .filter((verdict) => tally[verdict] > 0)
      .map((verdict) => `${t(`task.verdict.${verdict}`)} ${tally[verdict]}`)
      .join(' · '),
    checklistName: checklist.model ? `${name} · ${checklist.model}` : name,
  };
}
