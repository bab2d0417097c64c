import { calendarDateAt, plusDays } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../core/context';
import { newId, randomToken } from '../core/tokens';
import { customers } from '../modules/customers/tables';
import { equipment } from '../modules/equipment/tables';
import { users } from '../modules/users/tables';
import { SAMPLE_TIME_ZONE } from './company';
import { models } from './content';
import type { Random } from './random';

const PLACES = [
  'Ningbo',
  'Wuxi',
  'Foshan',
  'Dalian',
  'Qingdao',
  'Wuhan',
  '沈阳',
  '重庆',
  '常州',
  '西安',
];
const TRADES = [
  'Precision',
  'Tooling',
  'Gears',
  'Castings',
  'Hydraulics',
  '精密机械',
  '模具',
  '汽车配件',
];
const SURNAMES = ['Li', 'Wang', 'Novak', 'Silva', 'Khan', 'Meyer', 'Sato', 'Zhao'];

async function insertAll<Table extends PgTable>(
  ctx: Context,
  table: Table,
  rows: Table['$inferInsert'][]
): Promise<void> {
  for (let start = 0; start < rows.length; start += 1000) {
    await ctx.db.insert(table).values(rows.slice(start, start + 1000));
  }
  await ctx.db.execute(sql`analyze ${table}`);
}

/** Customers, machines and engineers in the proportions of a maker with this many orders. */
export async function growFleet(ctx: Context, orgId: string, orders: number, random: Random) {
  const many = <Item>(perOrders: number, make: (index: number) => Item): Item[] =>
    Array.from({ length: Math.ceil(orders / perOrders) }, (_, index) => make(index));
  const today = calendarDateAt(ctx.now(), SAMPLE_TIME_ZONE);

  const plants = many(50, (index) => ({
    id: newId(),
    orgId,
    name: `${random.pick(PLACES)} ${random.pick(TRADES)} ${index + 1}`,
    contactName: random.pick(SURNAMES),
    contactPhone: `135${random.between(10_000_000, 99_999_999)}`,
    createdAt: ctx.now().toISOString(),
  }));
  const machines = many(10, (index) => {
    const plant = random.skewed(plants);
    const installDate = plusDays(today, -random.between(30, 3000));
    return {
      id: newId(),
      orgId,
      customerId: plant.id,
      customerName: plant.name,
      model: random.skewed(models),
      serialNo: `NM${installDate.slice(2, 4)}-${100_000 + index * 7}`,
      installDate,
      warrantyEnd: plusDays(installDate, 730),
      maintenanceIntervalDays: 365,
      lastMaintenanceDate: plusDays(today, -random.between(0, 370)),
      qrToken: randomToken(),
    };
  });
  const engineers = many(2500, (index) => ({
    id: newId(),
    orgId,
    name: `${random.pick(SURNAMES)} ${index + 1}`,
    email: `field${index + 1}@example.com`,
    role: 'engineer' as const,
  }));
  await insertAll(ctx, customers, plants);
  await insertAll(ctx, equipment, machines);
  await insertAll(ctx, users, engineers);
  return { machines, engineers };
}

export type Fleet = Awaited<ReturnType<typeof growFleet>>;
