import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { found, invalidField, Refusal } from '../errors';
import { newId } from '../tokens';

/** A table whose rows belong to an organisation. */
type OwnedTable = PgTable & { id: PgColumn; orgId: PgColumn };

interface Owner {
  orgId: string;
}

export function ownedRow(table: OwnedTable, { orgId }: Owner, id: string): SQL | undefined {
  return and(eq(table.id, id), eq(table.orgId, orgId));
}

/** Refuses a reference, given in the named field, to a row that the organisation does not have. */
export async function requireReference(
  ctx: Context,
  table: OwnedTable,
  owner: Owner,
  field: string,
  id: string | null | undefined
): Promise<void> {
  if (id && (await ctx.db.$count(table, ownedRow(table, owner, id))) === 0) {
    throw invalidField(field, 'validation.unknown');
  }
}

/** Inserts a row unless its client id was sent before, in which case nothing changes. */
export async function insertOnce<Table extends OwnedTable>(
  ctx: Context,
  table: Table,
  values: Omit<Table['$inferInsert'], 'id'> & Owner & { id?: string }
): Promise<{ id: string; created: boolean }> {
  const id = values.id ?? newId();
  const inserted = await ctx.db
    .insert<OwnedTable>(table)
    .values({ ...values, id })
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  const created = inserted.length > 0;
  if (!created && (await ctx.db.$count(table, ownedRow(table, values, id))) === 0) {
    throw new Refusal('id_taken');
  }
  return { id, created };
}

export async function updateOwned<Table extends OwnedTable>(
  ctx: Context,
  table: Table,
  owner: Owner,
  id: string,
  changes: PgUpdateSetSource<Table>
): Promise<void> {
  found(
    await ctx.db
      .update<OwnedTable>(table)
      // An update must set something, and a PATCH may be empty.
      .set({ ...changes, id })
      .where(ownedRow(table, owner, id))
      .returning({ id: table.id })
  );
}

/** A row that others refer to is refused as `in_use` by its foreign keys. */
export async function deleteOwned(
  ctx: Context,
  table: OwnedTable,
  owner: Owner,
  id: string
): Promise<void> {
  found(
    await ctx.db
      .delete(table)
      .where(ownedRow(table, owner, id))
      .returning({ id: table.id })
  );
}
