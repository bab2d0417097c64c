import type {
  Equipment,
  equipmentRoutes,
  Page,
  RouteBody,
  RouteQuery,
} from '@after-sales/contract';
import { and, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { saveMany, type BulkRow } from '../../core/database/bulk';
import { containsText, filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { insertOnce, requireReference, updateOwned } from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { createHook } from '../../core/hooks';
import { randomToken } from '../../core/tokens';
import { customers } from '../customers/tables';
import { machinesVisitedBy } from '../orders/service';
import { equipment } from './tables';

/** Runs after machines were edited, in the same transaction. */
export const machinesChanged = createHook<{ orgId: string; ids: string[] }>();

/** Customers see their own machines, and engineers those they were sent to. */
function visibleMachines(actor: Actor): SQL | undefined {
  return and(
    eq(equipment.orgId, actor.orgId),
    actor.role === 'customer' ? sql`${equipment.customerId} = ${actor.customerId}` : undefined,
    actor.role === 'engineer'
      ? sql`${equipment.id} = any(array${machinesVisitedBy(actor.id)})`
      : undefined
  );
}

const columnsOf = (ctx: Context) => ({
  ...getTableColumns(equipment),
  customerName: customers.name,
  reportUrl: sql<string>`${`${ctx.publicUrl()}/m/`} || ${equipment.qrToken}`,
});

export function matchingMachines(typed: string | undefined): SQL | undefined {
  if (!typed) return undefined;
  return or(
    containsText(equipment.search, typed),
    sql`${equipment.customerId} = any(array(
      select ${customers.id} from ${customers} where ${containsText(customers.search, typed)}))`
  );
}

export async function listMachines(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof equipmentRoutes.list>
): Promise<Page<Equipment>> {
  const page = keyset(query, equipment.id, {
    serialNo: equipment.serialNo,
    model: equipment.model,
    customerName: customers.name,
    warrantyEnd: sql`coalesce(${equipment.warrantyEnd}, 'infinity')`,
  });
  const rows = await ctx.db
    .select({ ...columnsOf(ctx), ...page.key })
    .from(equipment)
    .innerJoin(customers, eq(customers.id, equipment.customerId))
    .where(
      and(
        visibleMachines(actor),
        filterBy(equipment.customerId, query.customerId),
        filterBy(equipment.qrToken, query.qrToken),
        filterBy(equipment.active, query.active),
        matchingMachines(query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getMachine(ctx: Context, actor: Actor, id: string): Promise<Equipment> {
  return found(
    await ctx.db
      .select(columnsOf(ctx))
      .from(equipment)
      .innerJoin(customers, eq(customers.id, equipment.customerId))
      .where(and(eq(equipment.id, id), visibleMachines(actor)))
  );
}

export async function createMachine(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof equipmentRoutes.create>
): Promise<Equipment> {
  await requireReference(ctx, customers, actor, 'customerId', input.customerId);
  const values = { ...input, orgId: actor.orgId, qrToken: randomToken() };
  const { id } = await insertOnce(ctx, equipment, values);
  return getMachine(ctx, actor, id);
}

export async function updateMachine(
  ctx: Context,
  owner: { orgId: string },
  id: string,
  changes: Partial<Omit<typeof equipment.$inferInsert, 'id' | 'orgId'>>
): Promise<void> {
  await ctx.transaction(async () => {
    await requireReference(ctx, customers, owner, 'customerId', changes.customerId);
    await updateOwned(ctx, equipment, owner, id, changes);
    await machinesChanged.run(ctx, { orgId: owner.orgId, ids: [id] });
  });
}

/** The caller vouches that each row's customer belongs to the organisation. */
export async function saveMachines(
  ctx: Context,
  { orgId }: { orgId: string },
  rows: BulkRow<RouteBody<typeof equipmentRoutes.create>>[]
): Promise<void> {
  const initial = () => ({ active: true, qrToken: randomToken() });
  const ids = await saveMany(ctx, equipment, { orgId }, rows, initial);
  if (ids.length > 0) await machinesChanged.run(ctx, { orgId, ids });
}
