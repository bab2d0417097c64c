import {
  CATEGORY_SEPARATOR,
  type Page,
  type PartCategory,
  type partCategoryRoutes,
  type RouteBody,
  type RouteQuery,
} from '@after-sales/contract';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { containsText } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { insertOnce, requireReference, updateOwned } from '../../core/database/owned-rows';
import { takeTurn } from '../../core/database/turns';
import { found, invalidField } from '../../core/errors';
import { partCategories, parts } from './tables';

interface Owner {
  orgId: string;
}

/** The ids of a category and of all below it. */
export function branchOf(id: string): SQL {
  return sql`(with recursive branch(id) as (select ${id}::uuid
    union select child.id from ${partCategories} child join branch on child.parent_id = branch.id)
    select id from branch)`;
}

const path = sql<string>`array_to_string(tree.names, ${CATEGORY_SEPARATOR})`;
// A control character sorts before any letter, which keeps each branch together.
const treeOrder = sql`lower(array_to_string(tree.names, chr(1))) collate "C"`;

function selectCategories(ctx: Context, { orgId }: Owner) {
  return ctx.db
    .select({
      ...getTableColumns(partCategories),
      path,
      depth: sql<number>`cardinality(tree.names) - 1`,
      partCount: ctx.db.$count(parts, eq(parts.categoryId, partCategories.id)),
      sortKey: sql<string>`${treeOrder}`,
    })
    .from(partCategories)
    .innerJoin(
      sql`(with recursive tree as (
        select id, array[name] as names from ${partCategories}
        where org_id = ${orgId} and parent_id is null
        union all select child.id, tree.names || child.name
        from ${partCategories} child join tree on child.parent_id = tree.id)
        select * from tree) tree`,
      sql`tree.id = ${partCategories.id}`
    );
}

export async function listCategories(
  ctx: Context,
  owner: Owner,
  query: RouteQuery<typeof partCategoryRoutes.list>
): Promise<Page<PartCategory>> {
  const page = keyset(query, partCategories.id, { path: treeOrder });
  const rows = await selectCategories(ctx, owner)
    .where(and(containsText(sql`lower(normalize(${path}, NFKC))`, query.q), page.after))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

/** The whole tree, parents before their children. */
export function allCategories(ctx: Context, owner: Owner): Promise<PartCategory[]> {
  return selectCategories(ctx, owner).orderBy(treeOrder);
}

export async function getCategory(ctx: Context, owner: Owner, id: string): Promise<PartCategory> {
  return found(await selectCategories(ctx, owner).where(eq(partCategories.id, id)));
}

export async function createCategory(
  ctx: Context,
  owner: Owner,
  input: RouteBody<typeof partCategoryRoutes.create>
): Promise<PartCategory> {
  await requireReference(ctx, partCategories, owner, 'parentId', input.parentId);
  const { id } = await insertOnce(ctx, partCategories, { ...input, orgId: owner.orgId });
  return getCategory(ctx, owner, id);
}

export function updateCategory(
  ctx: Context,
  owner: Owner,
  id: string,
  changes: RouteBody<typeof partCategoryRoutes.update>
): Promise<PartCategory> {
  return ctx.transaction(async () => {
    const { parentId } = changes;
    if (parentId) {
      // Two moves at once could each pass the check and together close a loop.
      await takeTurn(ctx, 'part categories');
      await requireReference(ctx, partCategories, owner, 'parentId', parentId);
      const loops = await ctx.db.execute(sql`select where ${parentId}::uuid in ${branchOf(id)}`);
      if (loops.length > 0) throw invalidField('parentId', 'parts.validation.ownBranch');
    }
    await updateOwned(ctx, partCategories, owner, id, changes);
    return getCategory(ctx, owner, id);
  });
}
