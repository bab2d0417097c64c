import { parseArgs } from 'node:util';
import { wholeNumber } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { StartupError, type Settings } from '../core/config';
import { listOrganisations } from '../modules/organisation/service';
import { createProduct } from '../product';
import { growFleet } from '../sample/fleet';
import { makeHistory } from '../sample/history';
import { multiplyOrders } from '../sample/multiply';
import { seededRandom } from '../sample/random';
import { addStockHistory } from '../sample/stock-history';
import type { SampleClock } from '../sample/story';

/** This many orders are worked through the routes; the rest are copies of them. */
const TOLD_ORDERS = 150;

export async function seed(settings: Settings, args: string[]): Promise<void> {
  const options = {
    orders: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
  } as const;
  const { values } = parseArgs({ args, options, strict: false });
  const orders = wholeNumber(0, 10_000_000).safeParse(values.orders).data;
  if (orders === undefined) throw new StartupError('--orders takes a whole number up to 10000000.');

  const clock: SampleClock = { at: undefined };
  const product = await createProduct({
    // The sample's people have no mailboxes.
    settings: { ...settings, SMTP_URL: undefined },
    now: () => new Date(clock.at ?? Date.now()),
  });
  const { ctx } = product;
  try {
    if ((await listOrganisations(ctx)).length > 0)
      throw new StartupError('The database is not empty.');
    const random = seededRandom(String(values.seed));
    const { orgId } = (await makeHistory(product, clock, Math.min(orders, TOLD_ORDERS), random))
      .admin;
    if (orders > TOLD_ORDERS) {
      const fleet = await growFleet(ctx, orgId, orders, random);
      await multiplyOrders(ctx, orgId, orders - TOLD_ORDERS, fleet, random);
      await addStockHistory(ctx);
    }
    await ctx.db.execute(sql`vacuum (analyze)`);
    ctx.print(`Made ${orders} orders. Start the server and sign in as admin@example.com.`);
  } finally {
    await product.close();
  }
}
