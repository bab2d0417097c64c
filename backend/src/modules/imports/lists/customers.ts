import { eq } from 'drizzle-orm';
import type { Actor, Context } from '../../../core/context';
import { listCustomers, saveCustomers } from '../../customers/service';
import { customers } from '../../customers/tables';
import type { List } from './list.types';
import { keyOf, matchRows } from './matching';

export function customerNames(ctx: Context, actor: Actor): Promise<{ id: string; name: string }[]> {
  return ctx.db
    .select({ id: customers.id, name: customers.name })
    .from(customers)
    .where(eq(customers.orgId, actor.orgId));
}

export const customerList: List<'customers'> = {
  async plan(ctx, actor, checked, refuse) {
    const stored = await customerNames(ctx, actor);
    const rows = matchRows(checked, stored, ({ name }: { name: string }) => keyOf(name), refuse);
    return { rows, alsoCreated: [], save: () => saveCustomers(ctx, actor, rows) };
  },
  page: (ctx, actor, paging) => listCustomers(ctx, actor, { ...paging, sort: 'name' }),
};
