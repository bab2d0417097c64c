import { between, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { hasWords } from '../../core/database/filters';
import { anyMatch, matchOf, referringTo, type Match } from '../../core/database/referring';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { workOrders } from './tables';

/** The typed text as an order number or the start of one, if that is what it is. */
export const orderNumberIn = (typed: string): string | undefined =>
  /^WO-\d[\d-]*$/.exec(typed.normalize('NFKC').toUpperCase())?.[0];

/** Orders whose number, own text, machine or customer matches what was typed. */
export async function matchingOrders(ctx: Context, orgId: string, typed: string): Promise<Match> {
  const number = orderNumberIn(typed);
  if (number) return matchOf(sql`${workOrders.number} like ${`${number}%`}`);
  const parties = await referringTo(
    ctx.db,
    { orgId, typed },
    [workOrders.equipmentId, equipment],
    [workOrders.customerId, customers]
  );
  return anyMatch(matchOf(hasWords(workOrders.search, typed)), parties);
}

/**
 * A number starts with its day, so a half-typed one says where in a list by age to start reading.
 * The span is a day wider at each end, which covers every time zone.
 */
export function daysOfNumber(typed: string): SQL | undefined {
  const digits = orderNumberIn(typed)?.match(/^WO-([1-8]\d{0,6})$/)?.[1];
  if (!digits) return undefined;
  function instantOf(filler: string, daysLater: number): string {
    const date = `${digits}`.padEnd(8, filler);
    const part = (at: number, most: number): number =>
      Math.min(Math.max(Number(date.slice(at, at + 2)), 1), most);
    const year = Number(date.slice(0, 4));
    return new Date(Date.UTC(year, part(4, 12) - 1, part(6, 31) + daysLater)).toISOString();
  }
  return between(workOrders.createdAt, instantOf('0', -1), instantOf('9', 2));
}
