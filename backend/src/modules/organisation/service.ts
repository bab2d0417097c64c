import type { Organisation, organisationInputSchema } from '@after-sales/contract';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { found } from '../../core/errors';
import { createHook } from '../../core/hooks';
import { newId } from '../../core/tokens';
import { organisations } from './tables';

type OrganisationInput = z.output<typeof organisationInputSchema>;

export function listOrganisations(ctx: Context): Promise<Organisation[]> {
  return ctx.db.select().from(organisations);
}

const findOrganisation = prepared((db) =>
  db
    .select()
    .from(organisations)
    .where(eq(organisations.id, sql.placeholder('id')))
);

export async function getOrganisation(ctx: Context, id: string): Promise<Organisation> {
  return found(await findOrganisation(ctx.db, { id }));
}

export async function createOrganisation(
  ctx: Context,
  input: OrganisationInput
): Promise<Organisation> {
  const values = { ...input, id: newId(), createdAt: ctx.now().toISOString() };
  return found(await ctx.db.insert(organisations).values(values).returning());
}

/** Modules that hold amounts refuse the change. */
export const currencyChanging = createHook<{ orgId: string }>();

export async function updateOrganisation(
  ctx: Context,
  id: string,
  changes: Partial<OrganisationInput>
): Promise<Organisation> {
  if (changes.currency && changes.currency !== (await getOrganisation(ctx, id)).currency) {
    await currencyChanging.run(ctx, { orgId: id });
  }
  return found(
    await ctx.db
      .update(organisations)
      .set({ ...changes, id })
      .where(eq(organisations.id, id))
      .returning()
  );
}
