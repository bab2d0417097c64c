import type { Language, Organisation } from '@after-sales/contract';

export type Tone = 'good' | 'warning' | 'bad' | 'muted';

/** Text, plain or with emphasis. `note` is a quieter line beneath it. */
export type Cell = string | { text: string; tone?: Tone; bold?: boolean; note?: string | null };

export interface Fact {
  label: string;
  value: Cell;
  /** Takes a line of its own; other facts go two to a line. */
  wide?: boolean;
}

export interface Column {
  title: string;
  /** Its share of the width, against the other columns' shares. */
  width: number;
  align?: 'right';
}

export interface Table {
  kind: 'table';
  columns: Column[];
  rows: Cell[][];
  /** Lines under the last columns. */
  totals?: { label: string; value: string; bold?: boolean }[];
}

/** Images are stored JPEGs, named by their file key. */
export type Block =
  | { kind: 'heading'; text: string; minor?: boolean }
  | { kind: 'paragraph'; text: Cell }
  | { kind: 'facts'; facts: Fact[] }
  | Table
  | { kind: 'photos'; caption?: string; keys: string[] }
  | { kind: 'signatures'; signers: Signer[] }
  | { kind: 'pageBreak' };

export interface Signer {
  role: string;
  name: string;
  imageKey?: string | null;
  /** Stands where the image would. */
  remark?: string | null;
}

/** A document as plain data, with every text already in its language. */
export interface PrintDocument {
  language: Language;
  letterhead: { name: string; lines: (string | null)[] };
  title: string;
  /** The document's number. Later pages repeat it beside the title. */
  reference: string;
  /** Such as which copy this is. */
  stamp?: string;
  /** The instant that the file is dated, so that the same document gives the same bytes. */
  issuedAt: string;
  blocks: Block[];
  /** At the foot of each page, beside its number. */
  footer: string;
}

export function spelledOut(cell: Cell): Exclude<Cell, string> {
  return typeof cell === 'string' ? { text: cell } : cell;
}

export function letterheadOf(
  organisation: Pick<Organisation, 'name' | 'address' | 'servicePhone'>
): PrintDocument['letterhead'] {
  return { name: organisation.name, lines: [organisation.address, organisation.servicePhone] };
}

/** The blocks under a heading, or nothing if there are none. */
export function section(heading: string, blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ kind: 'heading', text: heading }, ...blocks] : [];
}

/** A table, or nothing if it has no rows. */
export function tableOf(columns: Column[], rows: Cell[][]): Block[] {
  return rows.length > 0 ? [{ kind: 'table', columns, rows }] : [];
}
