import { IMPORT_MAX_COLUMNS, IMPORT_MAX_UNPACKED_BYTES } from '@after-sales/contract';
import { read, set_cptable, SSF, type CellObject, type WorkSheet } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { DATE_CELL_SERIALS, dateOfSerial } from './dates';
import { isFilled, tidy, UnusableFile, type Cell, type Sheet, type SheetRow } from './sheets';

// Old XLS files keep their text in a code page.
set_cptable(codePages);

const CHUNK_BYTES = 16 * 1024;
const DAYS_FROM_1900_TO_1904 = 1462;
const numberFormats = SSF as { is_date(format: string): boolean };

const startsWith = (bytes: Buffer, hex: string): boolean => bytes.toString('hex', 0, 4) === hex;
const isZip = (bytes: Buffer): boolean => startsWith(bytes, '504b0304');

/** By content, since many a ".xls" is really text. */
export const isWorkbook = (bytes: Buffer): boolean => isZip(bytes) || startsWith(bytes, 'd0cf11e0');

/** The same archive, uncompressed. Bytes are counted as they come, since a header may lie. */
function unpackWithinLimit(bytes: Buffer): Uint8Array {
  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > IMPORT_MAX_UNPACKED_BYTES) {
        throw new UnusableFile('too_large', 'import.file.tooLarge');
      }
      chunks.push(chunk);
      if (isLast) files.set(file.name, Buffer.concat(chunks));
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    archive.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
  }
  return zipSync(Object.fromEntries(files), { level: 0 });
}

function valueOf(cell: CellObject | undefined, epochDays: number): Cell {
  if (cell?.t === 'e') return cell.w ?? '#VALUE!';
  if (cell?.v instanceof Date) return cell.v.toISOString();
  if (typeof cell?.v !== 'number') return tidy(String(cell?.v ?? ''));
  const format = String(cell.z ?? '');
  if (numberFormats.is_date(format))
    return dateOfSerial(cell.v + epochDays, DATE_CELL_SERIALS) ?? cell.v;
  // A format such as 000000 is how a spreadsheet keeps leading zeros.
  return /^00+$/.test(format) ? String(cell.v).padStart(format.length, '0') : cell.v;
}

function rowsOf(sheet: WorkSheet, epochDays: number): SheetRow[] {
  const grid = (sheet['!data'] ?? []) as (CellObject[] | undefined)[];
  // A cell merged down over several rows holds for each of them.
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const merged = start.c === end.c && grid[start.r]?.[start.c];
    if (!merged) continue;
    grid.slice(start.r, end.r + 1).forEach((cells) => cells && (cells[start.c] = merged));
  }
  return grid.flatMap((stored = [], index) => {
    const cells = Array.from(stored.slice(0, IMPORT_MAX_COLUMNS), (at) => valueOf(at, epochDays));
    return cells.some(isFilled) ? [{ row: index + 1, cells }] : [];
  });
}

/** The visible sheets of an XLSX or XLS file, or of the HTML or XML that passes for one. */
export function readWorkbook(content: Buffer | string): Sheet[] {
  try {
    const isText = typeof content === 'string';
    const book = read(!isText && isZip(content) ? unpackWithinLimit(content) : content, {
      type: isText ? 'string' : 'buffer',
      raw: true,
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
    const epochDays = book.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
    return book.SheetNames.flatMap((name, index) => {
      const sheet = book.Sheets[name];
      if (!sheet) throw new Error('A sheet is damaged');
      return book.Workbook?.Sheets?.[index]?.Hidden
        ? []
        : [{ name, rows: rowsOf(sheet, epochDays) }];
    });
  } catch (error) {
    if (error instanceof UnusableFile) throw error;
    throw new UnusableFile('unsupported_file', 'import.file.unreadable');
  }
}
