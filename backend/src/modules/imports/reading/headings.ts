import {
  importFields,
  languages,
  type ImportField,
  type ImportKind,
  type ImportOptions,
} from '@after-sales/contract';
import { translators } from '@after-sales/locales';
import { isFilled, UnusableFile, type Cell, type SheetRow } from './sheets';
import { synonyms } from './synonyms';

export const HEADING_SEARCH_ROWS = 30;

/** The index of each field's column. */
export type Mapping = Map<ImportField, number>;

/** Case, spacing, stars and notes in brackets make no difference to a heading. */
const simplify = (heading: Cell): string =>
  String(heading)
    .slice(0, 200)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^)]*\)|\[[^\]]*\]|[^\p{L}\p{N}]/gu, '');

// "Maintenance interval (months)" must not be read as days, nor "单价（万元）" as yuan.
const OTHER_UNIT =
  /[(（[]\s*(?:in )?(months?|weeks?|years?|hours?|h|cents|thousands|个?月|周|年|小时|[万千]元)\s*[)）\]]/i;

function headingsFor(kind: ImportKind, field: ImportField): string[] {
  const others: Partial<Record<ImportField, string>> = synonyms[kind];
  const labels = languages.map((language) => translators[language](`import.field.${field}`));
  return [field, ...labels, ...(others[field]?.split(', ') ?? [])].map(simplify);
}

/** The row among the first that reads most like headings, and how much it does. */
export function findHeadings(
  rows: SheetRow[],
  kind: ImportKind
): (SheetRow & { score: number }) | undefined {
  const known = new Set(importFields[kind].flatMap((field) => headingsFor(kind, field)));
  const first = rows.slice(0, HEADING_SEARCH_ROWS).map((row) => ({
    ...row,
    width: row.cells.filter(isFilled).length,
    score: new Set(row.cells.map(simplify).filter((cell) => known.has(cell))).size,
  }));
  const widest = Math.max(...first.map(({ width }) => width));
  // A title fills a cell or two; headings fill most of the table's width.
  const likely = first.filter(({ width, score }) => score > 1 || width * 2 > widest);
  const [best] = likely.sort((one, other) => other.score - one.score);
  return best && { ...best, score: best.score + best.width / 1000 };
}

/** Of several sheets, or several ways to split a text, the one with the best headings. */
export function bestByHeadings<Candidate>(
  candidates: Candidate[],
  rowsOf: (candidate: Candidate) => SheetRow[],
  kind: ImportKind
): Candidate | undefined {
  return candidates
    .map((candidate) => ({ candidate, score: findHeadings(rowsOf(candidate), kind)?.score ?? 0 }))
    .sort((one, other) => other.score - one.score)[0]?.candidate;
}

/** Columns chosen by the caller come first; the rest go by heading, and filled before empty. */
export function mapColumns(
  kind: ImportKind,
  columns: { heading: string; example: string }[],
  chosen: ImportOptions['mapping'] = {}
): Mapping {
  const fields: readonly ImportField[] = importFields[kind];
  const headings = columns.map(({ heading }) => simplify(heading));
  const mapping: Mapping = new Map();
  for (const [name, column] of Object.entries(chosen)) {
    if (column === null) continue;
    const field = fields.find((candidate) => candidate === name);
    const index = typeof column === 'number' ? column : headings.indexOf(simplify(column));
    if (!field || !columns[index]) {
      throw new UnusableFile('invalid_input', 'validation.unknown', `mapping.${name}`);
    }
    mapping.set(field, index);
  }
  const isFree = (index: number): boolean =>
    ![...mapping.values()].includes(index) && !OTHER_UNIT.test(columns[index]?.heading ?? '');
  for (const field of fields.filter((name) => chosen[name] === undefined)) {
    const matches = headingsFor(kind, field)
      .flatMap((wanted) => headings.flatMap((heading, at) => (heading === wanted ? [at] : [])))
      .filter(isFree);
    const index = matches.find((at) => columns[at]?.example) ?? matches[0];
    if (index !== undefined) mapping.set(field, index);
  }
  return mapping;
}
