import { IMPORT_MAX_COLUMNS, IMPORT_MAX_ROWS, type ImportKind } from '@after-sales/contract';
import Papa from 'papaparse';
import { bestByHeadings, findHeadings, HEADING_SEARCH_ROWS } from './headings';
import { isFilled, tidy, type Sheet, type SheetRow } from './sheets';

const DELIMITERS = [',', ';', '\t', '|'];

/** Undoes `'=1`, `'007` and `="007"`, which keep a spreadsheet from computing a cell. */
const unguard = (cell: string): string =>
  cell.replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '').replace(/^="([^"]*)"$/, '$1');

function parse(text: string, delimiter: string, maxRows: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      row += 1;
      const cells = data.slice(0, IMPORT_MAX_COLUMNS).map((cell) => tidy(unguard(cell)));
      const problem = errors.length > 0 ? 'import.row.quotes' : undefined;
      if (cells.some(isFilled)) rows.push({ row, cells, problem });
      if (rows.length > maxRows) parser.abort();
    },
  });
  return rows;
}

/** The delimiter is the one that yields the headings, which title rows and "1,5" cannot mislead. */
export function readDelimited(written: string, kind: ImportKind): Sheet {
  const text = written.replace(/\r\n?/g, '\n');
  const start = (delimiter: string): SheetRow[] => parse(text, delimiter, HEADING_SEARCH_ROWS);
  const delimiter = bestByHeadings(DELIMITERS, start, kind) ?? ',';
  const rows = parse(text, delimiter, IMPORT_MAX_ROWS + HEADING_SEARCH_ROWS + 1);
  const width = findHeadings(rows, kind)?.cells.length;
  for (const row of rows) {
    if (row.cells.slice(width).some(isFilled)) row.problem ??= 'import.row.extraCells';
  }
  return { name: '', rows };
}
