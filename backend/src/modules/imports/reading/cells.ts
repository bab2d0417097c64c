import {
  dateOrders,
  decimalMarks,
  type ImportField,
  type ImportOptions,
  type ImportQuestion,
} from '@after-sales/contract';
import type { MessageKey } from '@after-sales/locales';
import { fieldTypes, type FieldType } from '../field-types';
import { readDate } from './dates';
import type { Mapping } from './headings';
import { readerFor, type Reader } from './notation';
import { readNumber } from './numbers';
import type { Cell, SheetRow } from './sheets';
import { splitTags } from './tags';

/** A blank cell has neither. */
export interface CellReading {
  value?: string | boolean | string[];
  problem?: MessageKey;
}

const NO_VALUE = /^(#?n\/?a|null|none|nan|\\N|[-–—/]+|0000-00-00|无)$/i;
const FAILED_FORMULA = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;
const ROUNDED = /^\d([.,]\d+)?E\+\d+$/i;
const YES = /^(yes|y|true|1([.,]0+)?|active|enabled|是|启用|正常|在用)$/i;
const NO = /^(no|n|false|0([.,]0+)?|inactive|disabled|否|停用|禁用)$/i;
/** A spreadsheet keeps 15 digits; what follows is binary noise. */
const PRECISION = 15;
const SAMPLED_ROWS = 100;

const holdsChinese = (rows: SheetRow[]): boolean =>
  rows.slice(0, SAMPLED_ROWS).some(({ cells }) => /\p{Script=Han}/u.test(cells.join()));

function oneReading(readings: string[], wrong: MessageKey, open: MessageKey): CellReading {
  const [value, other] = readings;
  if (value === undefined) return { problem: wrong };
  return other === undefined ? { value } : { problem: open };
}

function readCell(
  type: FieldType | undefined,
  cell: Cell,
  dates: Reader,
  numbers: Reader
): CellReading {
  const isNumber = typeof cell === 'number';
  const text = isNumber ? String(Number(cell.toPrecision(PRECISION))) : cell;
  const isFreeText = !type || type === 'code' || type === 'tags';
  if (text === '' || (!isFreeText && NO_VALUE.test(text))) return {};
  if (FAILED_FORMULA.test(text)) return { problem: 'import.cell.formula' };
  if (text.includes('\ufffd')) return { problem: 'import.cell.encoding' };
  switch (type) {
    case 'date':
      return oneReading(dates.readings(text), 'validation.date', 'import.cell.dateOrder');
    case 'number':
      if (isNumber) return { value: text };
      return oneReading(numbers.readings(text), 'validation.number', 'import.cell.decimalMark');
    case 'switch':
      if (YES.test(text) || NO.test(text)) return { value: YES.test(text) };
      return { problem: 'import.cell.yesOrNo' };
    case 'tags':
      return { value: splitTags(text) };
    case 'code':
    case 'phone': {
      const isRounded = isNumber ? cell >= 10 ** PRECISION : ROUNDED.test(text);
      if (isRounded) return { problem: 'import.cell.digitsLost' };
      // A phone number that passed through a number column would otherwise gain a digit.
      return { value: type === 'phone' ? text.replace(/^(\d+)[.,]00?$/, '$1') : text };
    }
    default:
      return { value: text };
  }
}

export interface CellReader {
  read: (field: ImportField, cell: Cell) => CellReading;
  questions: ImportQuestion[];
}

/** Reads cells in the notation that the whole file uses. */
export function cellReaderFor(
  rows: SheetRow[],
  mapping: Mapping,
  { dateOrder, decimalMark }: ImportOptions
): CellReader {
  const written = (type: FieldType): string[] =>
    [...mapping]
      .filter(([field]) => fieldTypes[field] === type)
      .flatMap(([, column]) => rows.map(({ cells }) => cells[column]))
      .filter((cell) => typeof cell === 'string');
  // In China 24-05-23 is a day in 2024.
  const usual = holdsChinese(rows) ? dateOrders : (['dmy', 'mdy'] as const);
  const dates = readerFor(
    { option: 'dateOrder', styles: dateOrders, usual, read: readDate },
    written('date'),
    dateOrder
  );
  const numbers = readerFor(
    { option: 'decimalMark', styles: decimalMarks, usual: decimalMarks, read: readNumber },
    written('number'),
    decimalMark
  );
  return {
    read: (field, cell) => readCell(fieldTypes[field], cell, dates, numbers),
    questions: [dates.question, numbers.question],
  };
}
