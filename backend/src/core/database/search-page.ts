import type { Page } from '@after-sales/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** How many rows a search reads in the list's order before it turns to the indexes. */
export const SEARCH_WINDOW = 2000;

interface Search<Item> {
  id: SQLWrapper;
  matching: SQL | undefined;
  /** The list's next `SEARCH_WINDOW` rows, as `id` and whether each `matches`. */
  window: SQLWrapper;
  limit: number;
  /** Reads a page. It must sort on an expression that no index has. */
  pageOf: (condition: SQL | undefined) => Promise<Page<Item>>;
}

/**
 * The planner cannot tell how rare the start of a word is, and would read a whole table in order
 * for one that is. So a common word is found in the next rows, and any other through its index.
 */
export async function searchPage<Item>({
  id,
  matching,
  window,
  limit,
  pageOf,
}: Search<Item>): Promise<Page<Item>> {
  const page = await pageOf(
    sql`${id} = any(array(select id from ${window} upcoming where matches limit ${limit + 1}))`
  );
  return page.nextCursor ? page : pageOf(matching);
}
