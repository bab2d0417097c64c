import type { ErrorCode } from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';

/** Only a workbook's number cells are numbers; its dates are `YYYY-MM-DD`. Blank is ''. */
export type Cell = string | number;

export interface SheetRow {
  /** From 1, as a spreadsheet shows it. */
  row: number;
  cells: Cell[];
  /** The file's own syntax is broken here. */
  problem?: MessageKey;
}

/** The rows that hold anything. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

/** The file, or an option for reading it, is refused as a whole. */
export class UnusableFile extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly reason: MessageKey,
    readonly field = 'file'
  ) {
    super(reason);
  }
}

export const isFilled = (cell: Cell | undefined): boolean => cell !== undefined && cell !== '';

/** Drops the differences that people cannot see. */
export function tidy(written: string): string {
  return written
    .normalize('NFC')
    .replaceAll('\0', '')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
}
