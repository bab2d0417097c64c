import { z } from 'zod';
import { text, wholeNumber } from './fields';

export const MAX_PAGE_SIZE = 200;

/** The query that every list takes. `sort` names a field; a leading "-" reverses the order. */
export function listQuery<const Field extends string>(
  sortFields: readonly Field[],
  defaultSort: NoInfer<Field | `-${Field}`>
) {
  const sorts = sortFields.flatMap((field) => [field, `-${field}` as const]);
  return z.object({
    q: text(0, 200).optional(),
    limit: wholeNumber(1, MAX_PAGE_SIZE).default(50),
    cursor: z.string().max(2000).optional(),
    sort: z.literal(sorts).default(defaultSort as never),
  });
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
