import { setImmediate } from 'node:timers/promises';

/** Numbers and money may be decimal strings, which are written digit for digit. */
export type CellValue = string | number | null | undefined;

export interface SheetColumn<Row> {
  heading: string;
  /** Text unless given. A date's value is `YYYY-MM-DD`. */
  type?: 'text' | 'number' | 'money' | 'date';
  /** In characters. */
  width?: number;
  value: (row: Row) => CellValue;
}

export interface Sheet<Row> {
  columns: readonly SheetColumn<Row>[];
  rows: AsyncIterable<Row> | Iterable<Row>;
}

export const BATCH_ROWS = 500;

/** The rows in small batches. Other requests get their turn between two batches. */
export async function* inBatches<Row>(rows: Sheet<Row>['rows']): AsyncGenerator<Row[], void> {
  let batch: Row[] = [];
  for await (const row of rows) {
    if (batch.push(row) < BATCH_ROWS) continue;
    yield batch;
    batch = [];
    await setImmediate();
  }
  if (batch.length > 0) yield batch;
}
