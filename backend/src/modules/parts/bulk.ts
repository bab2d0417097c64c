import type { partRoutes, RouteBody } from '@after-sales/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { saveMany, type BulkRow } from '../../core/database/bulk';
import { moveStock, type StockActor } from './stock';
import { partCategories, parts } from './tables';

type PartValues = Partial<RouteBody<typeof partRoutes.create>>;

/** New categories, each after its parent. */
export async function addCategories(
  ctx: Context,
  owner: { orgId: string },
  categories: { id: string; name: string; parentId: string | null }[]
): Promise<void> {
  const rows = categories.map(({ id, ...values }) => ({ id, exists: false, values }));
  await saveMany(ctx, partCategories, owner, rows, () => ({}));
}

/**
 * Creates and changes many parts. A row's `stock` is a count: it becomes a new part's opening
 * receipt, or an adjustment by the difference. The caller vouches for each row's category.
 */
export function saveParts(
  ctx: Context,
  actor: StockActor,
  rows: BulkRow<PartValues>[],
  note?: string
): Promise<void> {
  return ctx.transaction(async () => {
    const counted = new Map<string, { exists: boolean; stock: number }>();
    const withoutStock = rows.map(({ id, exists, values: { stock, ...values } }) => {
      if (stock !== undefined) counted.set(id, { exists, stock });
      return { id, exists, values };
    });
    const initial = () => ({ unit: 'pcs', unitPrice: '0', minStock: 0, active: true });
    await saveMany(ctx, parts, actor, withoutStock, initial);

    const present = await ctx.db
      .select({ id: parts.id, stock: parts.stock })
      .from(parts)
      .where(
        and(eq(parts.orgId, actor.orgId), sql`${parts.id} = any(${sql.param([...counted.keys()])})`)
      )
      .for('no key update');
    const moves = present.flatMap(({ id, stock }) => {
      const count = counted.get(id);
      if (!count || count.stock === stock) return [];
      const reason = count.exists ? 'adjust' : 'receive';
      return [{ partId: id, delta: count.stock - stock, reason, note } as const];
    });
    await moveStock(ctx, actor, moves);
  });
}
