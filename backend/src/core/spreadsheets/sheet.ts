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
  /** A few hundred rows at a time. */
  pages: AsyncGenerator<Row[], void>;
}

/** Reads page after page, each while the one before it is being written. */
export async function* readAhead<Row, Cursor>(
  readPage: (cursor?: Cursor) => Promise<{ items: Row[]; nextCursor: Cursor | null }>
): AsyncGenerator<Row[], void> {
  let page = await readPage();
  while (page.nextCursor) {
    const next = readPage(page.nextCursor);
    // If the download is dropped first, nobody awaits it.
    next.catch(() => {});
    // The query leaves, and other requests get their turn.
    await setImmediate();
    yield page.items;
    page = await next;
  }
  yield page.items;
}
