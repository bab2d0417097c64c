import type {
  FaultEntry,
  faultEntryRoutes,
  Page,
  RouteBody,
  RouteQuery,
} from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { saveMany, type BulkRow } from '../../core/database/bulk';
import { containsText, filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { insertOnce, ownedRow } from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { faultEntries } from './tables';

export async function listFaultEntries(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof faultEntryRoutes.list>
): Promise<Page<FaultEntry>> {
  const page = keyset(query, faultEntries.id, { createdAt: faultEntries.createdAt });
  const rows = await ctx.db
    .select({ ...getTableColumns(faultEntries), ...page.key })
    .from(faultEntries)
    .where(
      and(
        eq(faultEntries.orgId, actor.orgId),
        filterBy(faultEntries.model, query.model),
        filterBy(faultEntries.draft, query.draft),
        containsText(faultEntries.search, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getFaultEntry(ctx: Context, actor: Actor, id: string): Promise<FaultEntry> {
  return found(
    await ctx.db
      .select()
      .from(faultEntries)
      .where(ownedRow(faultEntries, actor, id))
  );
}

/** An engineer's entry is a draft until a manager has read it. */
export async function createFaultEntry(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof faultEntryRoutes.create>
): Promise<FaultEntry> {
  const { id } = await insertOnce(ctx, faultEntries, {
    ...input,
    draft: can(actor.role, 'knowledge.edit') ? input.draft : true,
    orgId: actor.orgId,
    createdAt: ctx.now().toISOString(),
  });
  return getFaultEntry(ctx, actor, id);
}

export async function saveFaultEntries(
  ctx: Context,
  owner: { orgId: string },
  rows: BulkRow<RouteBody<typeof faultEntryRoutes.create>>[]
): Promise<void> {
  const createdAt = ctx.now().toISOString();
  await saveMany(ctx, faultEntries, owner, rows, () => ({ tags: [], createdAt }));
}
