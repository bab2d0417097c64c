import { eq } from 'drizzle-orm';
import type { Actor, Context } from '../../../core/context';
import { listCustomers, saveCustomers } from '../../customers/service';
import { customers } from '../../customers/tables';
import type { List } from './list.types';
import { keyOf, rowMatcher } from './matching';

export function customerNames(ctx: Context, actor: Actor): Promise<{ id: string; name: string }[]> {
  return ctx.db
    .select({ id: customers.id, name: customers.name })
    .from(customers)
    .where(eq(customers.orgId, actor.orgId));
}

export const customerList: List<'customers'> = {
  async planner(ctx, actor, refuse) {
    const matcher = rowMatcher(({ name }: { name: string }) => keyOf(name), refuse);
    const match = matcher.among(await customerNames(ctx, actor));
    return (checked) => {
      const rows = checked.flatMap(match);
      return { rows, alsoCreated: [], save: () => saveCustomers(ctx, actor, rows) };
    };
  },
  page: (ctx, actor, paging) => listCustomers(ctx, actor, { ...paging, sort: 'name' }),
};
