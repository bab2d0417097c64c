import {
  IMPORT_MAX_ROWS,
  type ImportKind,
  type ImportOptions,
  type ImportQuestion,
  type ImportReport,
} from '@after-sales/contract';
import { readDelimited } from './delimited';
import { decode } from './encoding';
import { bestByHeadings, findHeadings } from './headings';
import { isFilled, UnusableFile, type Sheet, type SheetRow } from './sheets';
import { isWorkbook, readWorkbook } from './workbook';

const SHOWN_LENGTH = 80;
const TOTALS = /^(totals?|grand total|sum|[合总]\s*计)\s*([:：].*)?$/i;
const SUBTOTAL = /^(sub-?total|小\s*计)[:：]?$/i;
const SIGN_OFF =
  /^((prepared|approved|printed) (by|on)|制表|(制表|审核|打印|导出)(人|日期|时间))\s*[:：]/i;

export interface Table extends Pick<ImportReport, 'columns' | 'questions' | 'totalsRow'> {
  headingRow: number;
  rows: SheetRow[];
}

/** What a printed report has between and under its records. */
function isDecoration({ cells }: SheetRow): boolean {
  const label = String(cells.find(isFilled));
  const isRuledLine = cells.every((cell) => /^[-=_`]*$/.test(String(cell)));
  return isRuledLine || SUBTOTAL.test(label) || SIGN_OFF.test(label);
}

/** Only figures follow the label, which tells it from a customer named Total. */
function holdsTotals(row: SheetRow | undefined): boolean {
  const [label = '', ...figures] = row?.cells.filter(isFilled).map(String) ?? [];
  return TOTALS.test(label) && figures.every((figure) => /\d|^\P{L}*$/u.test(figure));
}

function openFile(
  bytes: Buffer,
  kind: ImportKind,
  encoding: string | undefined
): { sheets: Sheet[]; questions: ImportQuestion[] } {
  if (isWorkbook(bytes)) return { sheets: readWorkbook(bytes), questions: [] };
  if (bytes.length === 0) return { sheets: [], questions: [] };
  const { text, question } = decode(bytes, encoding);
  if (/^(%PDF|.*\0)/.test(text) && !encoding) {
    throw new UnusableFile('unsupported_file', 'import.file.unreadable');
  }
  const isMarkup = /^\s*<(\?xml|!doctype|html|meta|table)/i.test(text);
  const sheets = isMarkup ? readWorkbook(text) : [readDelimited(text, kind)];
  return { sheets, questions: [question] };
}

/** The headings and records of a file, without its titles, repeated headings and totals. */
export function readTable(bytes: Buffer, kind: ImportKind, options: ImportOptions): Table {
  const file = openFile(bytes, kind, options.encoding);
  const sheets = file.sheets.filter(({ rows }) => rows.length > 0);
  const sheet = options.sheet
    ? sheets.find(({ name }) => name === options.sheet)
    : bestByHeadings(sheets, ({ rows }) => rows, kind);
  if (!sheet && options.sheet)
    throw new UnusableFile('invalid_input', 'validation.unknown', 'sheet');
  const headings = sheet && findHeadings(sheet.rows, kind);
  if (!sheet || !headings) throw new UnusableFile('invalid_input', 'import.file.empty');

  const repeatsHeadings = ({ cells }: SheetRow): boolean =>
    headings.cells.every((heading, at) => heading === (cells[at] ?? ''));
  const rows = sheet.rows.filter(
    (row) => row.row > headings.row && !repeatsHeadings(row) && !isDecoration(row)
  );
  const totals = holdsTotals(rows.at(-1)) && rows.length > 1 ? rows.pop() : undefined;
  if (rows.length > IMPORT_MAX_ROWS) throw new UnusableFile('too_large', 'import.file.tooManyRows');

  const exampleIn = (at: number): string =>
    String(rows.find(({ cells }) => isFilled(cells[at]))?.cells[at] ?? '');
  const choices = sheets.map(({ name }) => ({ value: name, example: '' }));
  return {
    headingRow: headings.row,
    totalsRow: totals?.row ?? null,
    rows,
    columns: headings.cells.map((heading, at) => ({
      heading: String(heading).slice(0, SHOWN_LENGTH),
      example: exampleIn(at).slice(0, SHOWN_LENGTH),
    })),
    questions: [{ option: 'sheet', answer: sheet.name, open: false, choices }, ...file.questions],
  };
}
