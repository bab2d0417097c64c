import type { Page, Part, partRoutes, RouteBody, RouteQuery } from '@after-sales/contract';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { containsText, filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import {
  insertOnce,
  ownedRow,
  requireReference,
  updateOwned,
} from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { branchOf } from './categories';
import { noticeOfLowStock } from './notices';
import { lockPart, moveStock, type StockActor } from './stock';
import { partCategories, parts } from './tables';

const partColumns = { ...getTableColumns(parts), categoryName: partCategories.name };
const itsCategory = eq(partCategories.id, parts.categoryId);

export async function listParts(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof partRoutes.list>
): Promise<Page<Part>> {
  const { code, name, stock, unitPrice } = parts;
  const page = keyset(query, parts.id, { code, name, stock, unitPrice });
  const rows = await ctx.db
    .select({ ...partColumns, ...page.key })
    .from(parts)
    .leftJoin(partCategories, itsCategory)
    .where(
      and(
        eq(parts.orgId, actor.orgId),
        query.categoryId ? sql`${parts.categoryId} in ${branchOf(query.categoryId)}` : undefined,
        filterBy(parts.low, query.low),
        filterBy(parts.active, query.active),
        containsText(parts.search, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getPart(ctx: Context, owner: { orgId: string }, id: string): Promise<Part> {
  return found(
    await ctx.db
      .select(partColumns)
      .from(parts)
      .leftJoin(partCategories, itsCategory)
      .where(ownedRow(parts, owner, id))
  );
}

export function createPart(
  ctx: Context,
  actor: StockActor,
  { stock, ...input }: RouteBody<typeof partRoutes.create>
): Promise<Part> {
  return ctx.transaction(async () => {
    await requireReference(ctx, partCategories, actor, 'categoryId', input.categoryId);
    const { id, created } = await insertOnce(ctx, parts, { ...input, orgId: actor.orgId });
    if (created && stock) {
      await moveStock(ctx, actor, [{ partId: id, delta: stock, reason: 'receive' }]);
    }
    const part = await getPart(ctx, actor, id);
    if (created && part.low && part.minStock > 0) await noticeOfLowStock(ctx, actor.orgId, [part]);
    return part;
  });
}

export function updatePart(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: RouteBody<typeof partRoutes.update>
): Promise<Part> {
  return ctx.transaction(async () => {
    const before = found(await lockPart(ctx, actor, id));
    await requireReference(ctx, partCategories, actor, 'categoryId', changes.categoryId);
    await updateOwned(ctx, parts, actor, id, changes);
    const part = await getPart(ctx, actor, id);
    if (part.low && !before.low) await noticeOfLowStock(ctx, actor.orgId, [part]);
    return part;
  });
}
