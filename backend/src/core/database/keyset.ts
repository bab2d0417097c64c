import type { Page } from '@after-sales/contract';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalidField } from '../errors';

const cursorSchema = z.tuple([z.string(), z.string()]);

export function readCursor(cursor: string): [sortKey: string, id: string] {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'validation.invalid');
  }
}

/** Makes a page of rows that were selected with a keyset's `key` and `limit`. */
export function toPage<Row extends { id: string; sortKey: string }>(
  rows: Row[],
  limit: number
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const position = last && JSON.stringify([last.sortKey, last.id]);
  return {
    items: rows.slice(0, limit),
    nextCursor: position ? Buffer.from(position).toString('base64url') : null,
  };
}

/** The parts of a sorted query that starts after a position. Sort expressions are never null. */
export function sortedBy<Field extends string>(
  sort: NoInfer<Field | `-${Field}`>,
  id: SQLWrapper,
  sorts: Record<Field, SQLWrapper>,
  position?: readonly [unknown, unknown]
): { key: { sortKey: SQL.Aliased<string> }; after: SQL | undefined; order: SQL[] } {
  const descending = sort.startsWith('-');
  const expression = sorts[(descending ? sort.slice(1) : sort) as Field];
  const [direction, beyond] = descending ? [desc, sql`<`] : [asc, sql`>`];
  return {
    key: { sortKey: sql<string>`(${expression})::text`.as('sort_key') },
    after: position && sql`(${expression}, ${id}) ${beyond} (${position[0]}, ${position[1]})`,
    order: [direction(expression), direction(id)],
  };
}

/**
 * Pages by position instead of offset, so that a deep page costs what the first does:
 * select `key`, filter by `after`, order by `order`, take `limit`, and pass the rows to `of`.
 */
export function keyset<Field extends string>(
  query: { sort: NoInfer<Field | `-${Field}`>; limit: number; cursor?: string },
  id: SQLWrapper,
  sorts: Record<Field, SQLWrapper>
) {
  return {
    ...sortedBy(query.sort, id, sorts, query.cursor ? readCursor(query.cursor) : undefined),
    limit: query.limit + 1,
    of: <Row extends { id: string; sortKey: string }>(rows: Row[]) => toPage(rows, query.limit),
  };
}
