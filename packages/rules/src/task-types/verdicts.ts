import {
  checkStates,
  measure,
  type CheckState,
  type ChecklistGroup,
  type ChecklistRow,
  type Measurement,
  type RowEntry,
  type TaskReport,
} from '@after-sales/contract';
import Big from 'big.js';
import type { Tone } from './fields';

export const verdicts = [...checkStates, 'unchecked'] as const;
export type Verdict = (typeof verdicts)[number];
export type Tally = Record<Verdict, number>;

export const verdictTones: Record<Verdict, Tone> = {
  ok: 'good',
  adjusted: 'warning',
  failed: 'bad',
  not_applicable: 'muted',
  unchecked: 'muted',
};

/** The exact decimal that was typed, with a point or a comma; null if it is not a number. */
export function readNumber(typed: string | undefined): string | null {
  return typed ? (measure.safeParse(typed).data ?? null) : null;
}

type Limits = Pick<Measurement, 'min' | 'max'>;

/** A value on the limit passes. */
export function isWithin(value: string, { min, max }: Limits): boolean {
  return (min == null || Big(value).gte(min)) && (max == null || Big(value).lte(max));
}

/** What the machine was left at. An unreadable as-left value never falls back to the as-found. */
export function finalValue(entry: RowEntry | undefined): string | null {
  if (entry?.state === 'not_applicable') return null;
  return readNumber(entry?.left?.trim() || entry?.found);
}

export function verdictOf(row: ChecklistRow, entry: RowEntry | undefined): Verdict {
  if (row.kind === 'check' || entry?.state === 'not_applicable') return entry?.state ?? 'unchecked';
  const value = finalValue(entry);
  if (value === null) return 'unchecked';
  if (!isWithin(value, row)) return 'failed';
  const found = readNumber(entry?.found);
  return found !== null && !isWithin(found, row) ? 'adjusted' : 'ok';
}

/** What a tap turns a check into; after the last state it is blank again. */
export function nextCheckState(state: CheckState | undefined): CheckState | undefined {
  return checkStates[state ? checkStates.indexOf(state) + 1 : 0];
}

export function rowsOf({ groups }: { groups: readonly ChecklistGroup[] }): ChecklistRow[] {
  return groups.flatMap(({ rows }) => rows);
}

export function tallyOf(rows: readonly ChecklistRow[], report: TaskReport): Tally {
  const tally = { ok: 0, adjusted: 0, failed: 0, not_applicable: 0, unchecked: 0 };
  for (const row of rows) tally[verdictOf(row, report.rows[row.key])] += 1;
  return tally;
}

export function withUnit(value: string, unit: string | undefined): string {
  return unit ? `${value} ${unit}` : value;
}

/** Such as "≤ 0.02 mm/m" or "0.5 – 0.7 MPa". */
export function limitsText({ min, max, unit }: Limits & { unit: string }): string {
  if (max == null) return withUnit(`≥ ${min}`, unit);
  return withUnit(min == null || min === '0' ? `≤ ${max}` : `${min} – ${max}`, unit);
}
