import type { ChecklistRow, FilledReport, OrderType, TaskReport } from '@after-sales/contract';
import { machineFields, taskTypes, type ReportField } from './definitions';
import { downtimeMinutesOf, fieldValue } from './effects';
import { entriesOf, isUnreadable, readField } from './values';
import { readNumber, rowsOf, verdictOf } from './verdicts';

/** A part of the report form: the machine, the type's own fields, or a checklist group. */
export type ReportSection = 'machine' | 'details' | `group${number}`;

export interface Advice {
  code: 'machineBlank' | 'detailsBlank' | 'unreadable' | FieldWarning | 'unchecked' | 'unfollowed';
  section: ReportSection;
  count: number;
}

type FieldWarning = 'timesReversed' | 'calibrationExpired';

/** A value that can be read, and still looks wrong. */
export function warningOf(
  type: OrderType,
  report: TaskReport,
  key: string,
  today: string
): FieldWarning | null {
  const value = fieldValue(type, report, key);
  if (value === null) return null;
  if (key === 'calibrationExpiry') return value < today ? 'calibrationExpired' : null;
  const hasBothTimes = key === 'restoredAt' && fieldValue(type, report, 'stoppedAt') !== null;
  return hasBothTimes && downtimeMinutesOf(report) === null ? 'timesReversed' : null;
}

export function isUnreadableNumber(typed: string | undefined): boolean {
  return Boolean(typed?.trim()) && readNumber(typed) === null;
}

/** What the engineer may want to look at before the customer signs. None of it blocks anything. */
export function adviceOn(
  { checklist, report }: Pick<FilledReport, 'checklist' | 'report'>,
  { hasMachine, today }: { hasMachine: boolean; today: string }
): Advice[] {
  const { fields, lists } = taskTypes[checklist.type];
  const values: [ReportField, string | undefined][] = [
    ...fields.map((field): [ReportField, string | undefined] => [field, report.fields[field.key]]),
    ...lists.flatMap(({ key, columns }) =>
      entriesOf(report, key).flatMap((entry) =>
        columns.map((column): [ReportField, string | undefined] => [column, entry[column.key]])
      )
    ),
  ];
  const onRows = (code: Advice['code'], applies: (row: ChecklistRow) => boolean): Advice => ({
    code,
    section: `group${checklist.groups.findIndex(({ rows }) => rows.some(applies))}`,
    count: rowsOf(checklist).filter(applies).length,
  });
  const verdict = (row: ChecklistRow) => verdictOf(row, report.rows[row.key]);
  const saysNothingOfMachine =
    !report.finalState || readField(machineFields.hourMeter, report.hourMeter) === null;
  // An inspection that found nothing has no details to give.
  const lacksDetails = fields.length > 0 && values.every(([, typed]) => !typed?.trim());
  const advice: Advice[] = [
    { code: 'machineBlank', section: 'machine', count: Number(hasMachine && saysNothingOfMachine) },
    { code: 'detailsBlank', section: 'details', count: Number(lacksDetails) },
    {
      code: 'unreadable',
      section: 'details',
      count: values.filter(([field, typed]) => isUnreadable(field, typed)).length,
    },
    ...fields.flatMap(({ key }): Advice[] => {
      const code = warningOf(checklist.type, report, key, today);
      return code ? [{ code, section: 'details', count: 1 }] : [];
    }),
    onRows('unchecked', (row) => verdict(row) === 'unchecked'),
    onRows('unfollowed', (row) => verdict(row) === 'failed' && !report.rows[row.key]?.followUpId),
  ];
  return advice.filter(({ count }) => count > 0);
}
