import type { Customer, customerRoutes, Page, RouteBody, RouteQuery } from '@after-sales/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { saveMany, type BulkRow } from '../../core/database/bulk';
import { containsText, filterBy } from '../../core/database/filters';
import { keyset } from '../../core/database/keyset';
import { insertOnce, ownedRow } from '../../core/database/owned-rows';
import { found } from '../../core/errors';
import { customers } from './tables';

export async function listCustomers(
  ctx: Context,
  actor: Actor,
  query: RouteQuery<typeof customerRoutes.list>
): Promise<Page<Customer>> {
  const page = keyset(query, customers.id, {
    name: customers.name,
    createdAt: customers.createdAt,
  });
  const rows = await ctx.db
    .select({ ...getTableColumns(customers), ...page.key })
    .from(customers)
    .where(
      and(
        eq(customers.orgId, actor.orgId),
        filterBy(customers.active, query.active),
        containsText(customers.search, query.q),
        page.after
      )
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export async function getCustomer(
  ctx: Context,
  owner: { orgId: string },
  id: string
): Promise<Customer> {
  return found(
    await ctx.db
      .select()
      .from(customers)
      .where(ownedRow(customers, owner, id))
  );
}

export async function createCustomer(
  ctx: Context,
  actor: Actor,
  input: RouteBody<typeof customerRoutes.create>
): Promise<Customer> {
  const { id } = await insertOnce(ctx, customers, {
    ...input,
    orgId: actor.orgId,
    createdAt: ctx.now().toISOString(),
  });
  return getCustomer(ctx, actor, id);
}

export async function saveCustomers(
  ctx: Context,
  owner: { orgId: string },
  rows: BulkRow<RouteBody<typeof customerRoutes.create>>[]
): Promise<void> {
  const createdAt = ctx.now().toISOString();
  await saveMany(ctx, customers, owner, rows, () => ({ active: true, createdAt }));
}
