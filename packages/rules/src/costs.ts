import type { CostLine, OrderType, Payer } from '@after-sales/contract';
import Big from 'big.js';
import { calendarDateAt, warrantyOn } from './dates';
import type { LifecycleActor } from './lifecycle';
import { roundMoney, sumMoney } from './money';
import { can } from './permissions';
import { visitMilliseconds, type Visit } from './visits';

/** A repair follows the warranty on the day of its report, and a complaint is not charged. */
export function defaultPayer(
  order: { type: OrderType; createdAt: string },
  warrantyEnd: string | null,
  timeZone: string
): Payer {
  if (order.type === 'complaint') return 'goodwill';
  const warranty = warrantyOn(warrantyEnd, calendarDateAt(order.createdAt, timeZone));
  return order.type === 'repair' && warranty === 'in_warranty' ? 'warranty' : 'customer';
}

/** One spelling for each quantity: "01.50" is "1.5". */
export function plainQuantity(quantity: string | number): string {
  return new Big(quantity).toFixed();
}

export function negated(amount: string): string {
  return roundMoney(new Big(amount).neg());
}

export function exceeds(amount: string, limit: string): boolean {
  return new Big(amount).gt(limit);
}

export interface CostTotals {
  total: string;
  customerPays: string;
  companyBears: string;
}

type Charge = Pick<CostLine, 'amount' | 'payer'>;

export function sumOf(charges: readonly Pick<Charge, 'amount'>[]): string {
  return sumMoney(charges.map(({ amount }) => amount));
}

/** Splits approved lines, or notes, into what the customer pays and what the company bears. */
export function totalsOf(charges: readonly Charge[]): CostTotals {
  return {
    total: sumOf(charges),
    customerPays: sumOf(charges.filter(({ payer }) => payer === 'customer')),
    companyBears: sumOf(charges.filter(({ payer }) => payer !== 'customer')),
  };
}

export function approvedOf<Line extends Pick<CostLine, 'status'>>(lines: readonly Line[]): Line[] {
  return lines.filter(({ status }) => status === 'approved');
}

/** What stands against one payer in one category, which is the most that can be credited. */
export function balanceOf(
  charges: readonly (Charge & Pick<CostLine, 'category'>)[],
  { payer, category }: Pick<CostLine, 'payer' | 'category'>
): string {
  return sumOf(charges.filter((charge) => charge.payer === payer && charge.category === category));
}

const QUARTER_HOUR_MS = 15 * 60_000;

/**
 * The finished visits that no line accounts for yet, in hours rounded up to 15 minutes. Labour
 * added by hand counts for the latest visit before it, so that no visit is charged twice.
 */
export function suggestedLabour(
  visits: readonly Visit[],
  lines: readonly Pick<CostLine, 'category' | 'visitId' | 'createdAt'>[]
): { visit: Visit; hours: string }[] {
  const charged = lines
    .filter(({ category }) => category === 'labour')
    .map(
      ({ visitId, createdAt }) =>
        visitId ?? visits.filter(({ start }) => start <= createdAt).at(-1)?.id
    );
  return visits.flatMap((visit) => {
    if (!visit.end || charged.includes(visit.id)) return [];
    const quarters = Math.ceil(visitMilliseconds(visit, new Date(visit.end)) / QUARTER_HOUR_MS);
    return [{ visit, hours: plainQuantity(Math.max(1, quarters) / 4) }];
  });
}

type GuardedLine = Pick<CostLine, 'createdBy' | 'partRequestId' | 'returnOfId' | 'status'>;

/** Engineers edit the lines they wrote. A return follows its line and is never edited itself. */
export function mayEditLine(actor: LifecycleActor, line: GuardedLine): boolean {
  if (line.returnOfId) return false;
  return can(actor.role, 'cost.decide') || (line.createdBy === actor.id && !line.partRequestId);
}

export function mayWithdrawLine(actor: LifecycleActor, line: GuardedLine): boolean {
  return mayEditLine(actor, line) && !line.partRequestId && line.status !== 'approved';
}
