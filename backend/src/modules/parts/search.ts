import type { Column, SQL } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { referringTo } from '../../core/database/referring';
import { parts } from './tables';

/** A list filter: the rows whose part has what was typed in its code or name. */
export async function ofPartNamed(
  ctx: Context,
  { orgId }: Actor,
  partId: Column,
  typed: string | undefined
): Promise<SQL | undefined> {
  if (!typed) return undefined;
  return (await referringTo(ctx.db, { orgId, typed }, [partId, parts])).inTable;
}
