import { alertRoutes, orderTypes, type OrderStatus, type OrderType } from '@after-sales/contract';
import { calendarDateAt, startOfCalendarDate } from '@after-sales/rules';
import { lt } from 'drizzle-orm';
import { notifications } from '../modules/notifications/tables';
import type { Product } from '../product';
import { foundCompany, SAMPLE_TIME_ZONE, type SampleCompany } from './company';
import type { Random } from './random';
import { STORY_HOURS, tellStory, type Plot, type SampleClock } from './story';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const USUAL_WORK: OrderType[] = [
  ...orderTypes,
  ...Array<OrderType>(8).fill('repair'),
  'maintenance',
  'maintenance',
  'inspection',
  'testing',
];

/** Today's desk, oldest first. */
const PRESENT: [OrderType, OrderStatus, hoursAgo: number][] = [
  ['repair', 'rated', 58],
  ['training', 'rated', 52],
  ['repair', 'completed', 49],
  ['maintenance', 'completed', 27],
  ['installation', 'accepted', 26],
  ['testing', 'accepted', 22],
  ['complaint', 'new', 20],
  ['upgrade', 'dispatched', 6],
  ['repair', 'in_progress', 4],
  ['maintenance', 'accepted', 4],
  ['repair', 'in_progress', 3.9],
  ['inspection', 'on_site', 3.2],
  ['repair', 'accepted', 1.5],
  ['repair', 'dispatched', 0.5],
  ['maintenance', 'new', 0.4],
  ['repair', 'new', 0.3],
  ['repair', 'new', 0.1],
];

function plotsOf({ machines, engineers }: SampleCompany, count: number, random: Random): Plot[] {
  const now = Date.now();
  const present = PRESENT.slice(Math.max(0, PRESENT.length - count)).map(
    ([type, status, hoursAgo], index) => ({
      type,
      status,
      startsAt: now - hoursAgo * HOUR,
      // Each on a machine of its own, so that no report joins another's order.
      machine: machines[(index * 7 + 10) % machines.length] ?? random.pick(machines),
      engineer: engineers[index % engineers.length] ?? random.pick(engineers),
    })
  );
  const pastCount = count - present.length;
  const past = Array.from({ length: pastCount }, (_, index): Plot => {
    const day = now - (STORY_HOURS + 24) * HOUR - (1 - (index + 1) / pastCount) * YEAR;
    const midnight = Date.parse(
      startOfCalendarDate(calendarDateAt(new Date(day), SAMPLE_TIME_ZONE), SAMPLE_TIME_ZONE)
    );
    return {
      type: USUAL_WORK[(index * 7) % USUAL_WORK.length] ?? 'repair',
      status: index % 23 === 11 ? 'cancelled' : 'settled',
      startsAt: midnight + (8 + random() * 3) * HOUR,
      machine: random.skewed(machines),
      engineer: random.pick(engineers),
    };
  });
  return [...past, ...present];
}

/** Founds the sample company and works through a year of its orders, up to a busy today. */
export async function makeHistory(
  product: Product,
  clock: SampleClock,
  orders: number,
  random: Random
): Promise<SampleCompany> {
  const company = await foundCompany(product, random);
  for (const plot of plotsOf(company, orders, random)) {
    // One commit a story, which spares the disk a dozen.
    await product.ctx.transaction(() => tellStory(company, plot, clock, random));
  }
  clock.at = undefined;
  const threeDaysAgo = new Date(Date.now() - 72 * HOUR).toISOString();
  await product.ctx.db.delete(notifications).where(lt(notifications.at, threeDaysAgo));
  await company.dispatcher.call(alertRoutes.run, {});
  // Old warranty reminders would have been dealt with in their day.
  const { items: alerts } = await company.dispatcher.call(alertRoutes.list, {
    query: { state: 'open' },
  });
  const lastMonth = calendarDateAt(new Date(Date.now() - 30 * 24 * HOUR), SAMPLE_TIME_ZONE);
  for (const { id, dueDate } of alerts) {
    if (dueDate < lastMonth) await company.dispatcher.call(alertRoutes.dismiss, { params: { id } });
  }
  return company;
}
