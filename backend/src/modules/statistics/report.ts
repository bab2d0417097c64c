import {
  costCategories,
  faultTypes,
  ratingItems,
  type Period,
  type Statistics,
} from '@after-sales/contract';
import { daysBetween, roundMoney, sumMoney } from '@after-sales/rules';
import { desc, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database/prepared';
import { users } from '../users/tables';
import { blocksCovering } from './blocks';
import { statisticTotals } from './tables';

const FIRST_DAY = '1900-01-01';
const LAST_DAY = '2199-12-31';

type Measure =
  'engineer' | 'model' | 'faultType' | 'cost' | 'response' | 'repair' | 'firstTimeFix' | 'stars';

const count = sql<number>`sum(count)`;

const selectTotals = prepared((db) =>
  db
    .select({
      measure: sql<Measure>`measure`,
      key: sql<string>`key`,
      name: sql<string | null>`(select name from ${users}
        where id = case when measure = 'engineer' then key::uuid end)`,
      count,
      amount: sql<string>`sum(amount)`,
    })
    // `offset 0` keeps this one index range per run of blocks, whatever the planner estimates.
    .from(
      sql`json_to_recordset(${sql.placeholder('runs')}::json) run(span int2, first int, last int),
        lateral (select measure, key, count, amount from ${statisticTotals} total
          where total.org_id = ${sql.placeholder('orgId')} and total.span = run.span
            and total.block between run.first and run.last offset 0) total`
    )
    .groupBy(sql`measure`, sql`key`)
    .having(sql`${count} > 0`)
    .orderBy(desc(count), sql`key`)
);

export async function readStatistics(
  ctx: Context,
  { orgId }: { orgId: string },
  { from = FIRST_DAY, to = LAST_DAY }: Period
): Promise<Statistics> {
  const runs = blocksCovering(daysBetween(FIRST_DAY, from), daysBetween(FIRST_DAY, to) + 1);
  const totals = await selectTotals(ctx.db, { orgId, runs: JSON.stringify(runs) });
  const of = (measure: Measure) => totals.filter((total) => total.measure === measure);
  const meanOf = (measure: Measure, itemsPerOrder = 1): Statistics['rating'] => {
    const [total] = of(measure);
    if (!total) return { value: null, count: 0 };
    return { value: Number(total.amount) / (total.count * itemsPerOrder), count: total.count };
  };

  const byFaultType = of('faultType').map(({ key, count }) => ({
    faultType: faultTypes.find((type) => type === key) ?? null,
    count,
  }));
  const byCategory = costCategories.map((category) => ({
    category,
    amount: roundMoney(of('cost').find(({ key }) => key === category)?.amount ?? 0),
  }));
  return {
    workload: of('engineer').map(({ key, name, count }) => ({
      userId: key,
      name: name ?? '',
      count,
    })),
    repairs: {
      total: byFaultType.reduce((sum, { count }) => sum + count, 0),
      byModel: of('model').map(({ key, count }) => ({ model: key, count })),
      byFaultType,
    },
    costs: { total: sumMoney(byCategory.map(({ amount }) => amount)), byCategory },
    responseSeconds: meanOf('response'),
    repairSeconds: meanOf('repair'),
    firstTimeFix: meanOf('firstTimeFix'),
    rating: meanOf('stars', ratingItems.length),
  };
}
