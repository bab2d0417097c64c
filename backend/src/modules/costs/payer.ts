import type { Payer } from '@after-sales/contract';
import { defaultPayer } from '@after-sales/rules';
import { eq } from 'drizzle-orm';
import type { Actor, Context } from '../../core/context';
import { equipment } from '../equipment/tables';
import type { OrderRow } from '../orders/tables';

export async function defaultPayerOf(
  ctx: Context,
  { timeZone }: Pick<Actor, 'timeZone'>,
  order: Pick<OrderRow, 'type' | 'createdAt' | 'equipmentId'>
): Promise<Payer> {
  const [machine] = order.equipmentId
    ? await ctx.db
        .select({ warrantyEnd: equipment.warrantyEnd })
        .from(equipment)
        .where(eq(equipment.id, order.equipmentId))
    : [];
  return defaultPayer(order, machine?.warrantyEnd ?? null, timeZone);
}
