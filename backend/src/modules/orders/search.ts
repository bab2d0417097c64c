import { inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { containsText, hasWords } from '../../core/database/filters';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { workOrders } from './tables';

/** Up to this many machines or customers are named to the planner, which then uses their indexes. */
const FEW = 100;

/** The typed text as an order number or the start of one, if that is what it is. */
export const orderNumberIn = (typed: string): string | undefined =>
  /^WO-\d[\d-]*$/.exec(typed.normalize('NFKC').toUpperCase())?.[0];

/** Orders whose number, own text, machine or customer matches what was typed. */
export async function matchingOrders(ctx: Context, orgId: string, typed: string): Promise<SQL> {
  const number = orderNumberIn(typed);
  if (number) return sql`${workOrders.number} like ${`${number}%`}`;

  const idsIn = (table: typeof equipment | typeof customers): SQL =>
    sql`select ${table.id} from ${table}
      where ${table.orgId} = ${orgId} and ${containsText(table.search, typed)}`;
  const [named] = await ctx.db.execute<{ machines: string[]; customers: string[] }>(
    sql`select array(${idsIn(equipment)} limit ${FEW + 1}) as machines,
      array(${idsIn(customers)} limit ${FEW + 1}) as customers`
  );
  const parties = [
    [workOrders.equipmentId, equipment, named?.machines ?? []],
    [workOrders.customerId, customers, named?.customers ?? []],
  ] as const;
  const conditions = parties.map(([column, table, ids]) =>
    ids.length > FEW ? sql`${column} in (${idsIn(table)})` : inArray(column, ids)
  );
  return sql`${or(hasWords(workOrders.search, typed), ...conditions)}`;
}
