import {
  costLineRoutes,
  equipmentRoutes,
  faultTypes,
  organisationRoutes,
  statisticsRoutes,
} from '@after-sales/contract';
import { plusDays } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createCompany, startServer } from '../../testing';
import { blocksCovering } from './blocks';

let server, company, dispatcher, engineer;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set('2027-05-20T09:00:00+08:00');
  company = await createCompany(server);
  ({ dispatcher, engineer } = company);
});
afterAll(() => server.close());

const stats = (from, to) => dispatcher.call(statisticsRoutes.get, { query: { from, to } });
const moveTo = (timeZone) =>
  company.admin.call(organisationRoutes.updateOrganisation, { body: { timeZone } });
const addLine = (order, category, unitPrice) =>
  engineer.call(costLineRoutes.create, {
    body: { workOrderId: order.id, category, quantity: '1', unitPrice },
  });
const approve = ({ id }) => dispatcher.call(costLineRoutes.approve, { params: { id }, body: {} });

test("Acceptance check 11: this month's statistics count a completed repair", async () => {
  await company.addOrder('completed', { faultType: 'hydraulic' });
  await company.addOrder('in_progress');

  expect(await stats('2027-05-01', '2027-05-31')).toMatchObject({
    workload: [{ userId: engineer.id, name: 'Eli Engineer', count: 1 }],
    repairs: {
      total: 1,
      byModel: [{ model: 'VMC-850', count: 1 }],
      byFaultType: [{ faultType: 'hydraulic', count: 1 }],
    },
  });
  expect(
    (
      await dispatcher.send(statisticsRoutes.get, {
        query: { from: '2027-05-02', to: '2027-05-01' },
      })
    ).status
  ).toBe(400);
});

test("a month ends at the organisation's midnight, wherever it moves", async () => {
  for (const time of ['2027-05-31T23:59:00+08:00', '2027-06-01T00:00:00+08:00']) {
    server.clock.set(time);
    await company.addOrder('completed');
  }
  const mayAndJune = async () => [
    (await stats('2027-05-01', '2027-05-31')).repairs.total,
    (await stats('2027-06-01', '2027-06-30')).repairs.total,
  ];
  expect(await mayAndJune()).toEqual([1, 1]);
  await moveTo('America/Los_Angeles');
  expect(await mayAndJune()).toEqual([2, 0]);
  await moveTo('Asia/Tokyo');
  expect(await mayAndJune()).toEqual([0, 2]);
});

test('the four tiles follow their definitions', async () => {
  const take = (order, kind, fields) => company.step(engineer, order.id, { kind, ...fields });
  const [quick, slow] = [await company.addOrder('accepted'), await company.addOrder('accepted')];
  server.clock.advance(2);
  await take(quick, 'check_in');
  server.clock.advance(2);
  await take(quick, 'completed', { resolution: 'Reset the drive' });
  await take(slow, 'check_in');
  await take(slow, 'check_out');
  server.clock.advance(4);
  await take(slow, 'check_in');
  await take(slow, 'completed', { resolution: 'Replaced the drive' });
  await company.addOrder('rated', { type: 'training' });

  const { responseSeconds, repairSeconds, firstTimeFix, rating } = await stats();
  expect(responseSeconds.value / 3600).toBeCloseTo(3, 1);
  expect(repairSeconds.value / 3600).toBeCloseTo(6, 1);
  expect(firstTimeFix).toEqual({ value: 0.5, count: 2 });
  expect(rating).toEqual({ value: 14 / 3, count: 1 });
});

test('costs are the approved lines of completed and cancelled orders', async () => {
  const [done, dropped] = [await company.addOrder('on_site'), await company.addOrder('accepted')];
  const early = await approve(await addLine(done, 'labour', '80.35'));
  const late = await addLine(dropped, 'travel', '10.10');
  await addLine(done, 'parts', '999');
  expect((await stats()).costs.total).toBe('0.00');

  await company.step(engineer, done.id, { kind: 'completed', resolution: 'Done' });
  await company.step(dispatcher, dropped.id, { kind: 'cancelled', text: 'Sold' });
  await approve(late);
  expect((await stats()).costs).toEqual({
    total: '90.45',
    byCategory: [
      { category: 'travel', amount: '10.10' },
      { category: 'labour', amount: '80.35' },
      { category: 'parts', amount: '0.00' },
    ],
  });
  const params = { id: early.id };
  await dispatcher.call(costLineRoutes.update, { params, body: { quantity: '2' } });
  expect((await stats()).costs.total).toBe('10.10');
});

test('orders completed and rated at the same moment are all counted', async () => {
  await Promise.all(Array.from({ length: 10 }, () => company.addOrder('rated')));
  expect(await stats()).toMatchObject({ repairs: { total: 10 }, rating: { count: 10 } });
});

test('blocks cover any run of days exactly once', () => {
  fc.assert(
    fc.property(fc.nat(50_000), fc.nat(3000), (start, length) => {
      let next = start;
      for (const { span, first, last } of blocksCovering(start, start + length)) {
        expect(first * span).toBe(next);
        next = (last + 1) * span;
      }
      expect(next).toBe(start + length);
    }),
    { seed: 11 }
  );
});

/** Four years of history, written as a bulk load would: table by table. */
async function loadHistory(machines, engineers) {
  const { db } = server.ctx;
  const pick = (values, salt) =>
    sql`(${sql.param(values)}::text[])[1 + abs(hashtext(n || ${salt})) % ${values.length}]`;
  const ours = sql`(select *, substr(number, 3)::int as n from work_orders
    where org_id = ${company.orgId}) o`;
  await db.execute(sql`
    insert into work_orders (id, org_id, number, type, status, source, urgency, fault_type,
      description, equipment_id, customer_id, assignee_id, outcome, tracking_token, created_at,
      completed_at, last_step_at, search)
    select gen_random_uuid(), ${company.orgId}, 'H-' || n, ${pick(['repair', 'repair', 'upgrade'], 'a')},
      'completed', 'staff', 'normal', ${pick([...faultTypes, null], 'b')}, 'History',
      ${pick(machines, 'c')}::uuid, ${company.plant.id}, ${pick(engineers, 'd')}::uuid,
      ${pick(['resolved', 'resolved', 'not_resolved'], 'e')}, gen_random_uuid(),
      at - (5 + n % 50) * interval '1 hour', at, at, ''
    from generate_series(1, 600) n,
      lateral (select timestamptz '2023-05-01 00:00Z' + n * interval '59 hours' as at) times`);
  await db.execute(sql`
    insert into order_events (id, work_order_id, kind, at, received_at, effective_at)
    select gen_random_uuid(), id, 'check_in', created_at, created_at,
      created_at + (visit * 60 + n % 60) * interval '1 minute'
    from ${ours}, generate_series(1, 1 + n % 2) visit`);
  await db.execute(sql`
    insert into ratings (id, work_order_id, timeliness, quality, attitude, via, at)
    select gen_random_uuid(), id, 1 + n % 5, 1 + n % 4, 5, 'link', completed_at
    from ${ours} where n % 3 = 0`);
  await db.execute(sql`
    insert into cost_lines (id, org_id, work_order_id, category, quantity, unit_price, amount,
      payer, status, created_by, created_at)
    select gen_random_uuid(), org_id, id, ${pick(['travel', 'labour', 'parts'], 'f')}, 1, n * 1.01,
      n * 1.01, 'customer', ${pick(['approved', 'pending'], 'g')}, assignee_id, created_at
    from ${ours}`);
}

/** The same figures, straight from the orders. */
async function plainStatistics(from, to) {
  const [figures] = await server.ctx.db.execute(sql`
    with done as (
      select o.*, model from work_orders o join organisations org on org.id = o.org_id
      join equipment on equipment.id = o.equipment_id
      where org.id = ${company.orgId}
        and (completed_at at time zone org.time_zone)::date between ${from} and ${to}
    ), repairs as (
      select * from done, lateral (select count(*) as visits, min(effective_at) as arrived
        from order_events where work_order_id = done.id and kind = 'check_in') visits
      where type = 'repair'
    )
    select
      (select json_object_agg(k, n) from (select assignee_id k, count(*) n from done group by 1) x) as workload,
      (select json_object_agg(k, n) from (select model k, count(*) n from repairs group by 1) x) as models,
      (select json_object_agg(k, n) from (select coalesce(fault_type, 'null') k, count(*) n
        from repairs group by 1) x) as faults,
      (select json_object_agg(k, n) from (select category k, sum(amount) n from cost_lines line
        join done on done.id = work_order_id where line.status = 'approved' group by 1) x) as costs,
      array[
        (select avg(extract(epoch from arrived - created_at)) from repairs),
        (select avg(extract(epoch from completed_at - created_at)) from repairs where outcome = 'resolved'),
        (select avg((outcome = 'resolved' and visits = 1)::int) from repairs),
        (select avg(timeliness + quality + attitude) / 3 from ratings join done on done.id = work_order_id)
      ]::float8[] as means`);
  const near = (mean) => (mean === null ? null : expect.closeTo(mean, 6));
  return { ...figures, means: figures.means.map(near) };
}

test('the running totals equal the plain query over any range', async () => {
  const machines = await Promise.all(['A', 'B', 'C'].map((model) => company.addMachine({ model })));
  const second = await company.addUser('engineer', 'Sol Second');
  await loadHistory(
    machines.map(({ id }) => id),
    [engineer.id, second.id]
  );
  const byKey = (rows, key, value) =>
    rows.length ? Object.fromEntries(rows.map((row) => [row[key], Number(row[value])])) : null;

  const agree = fc.asyncProperty(fc.nat(1500), fc.nat(1500), async (offset, length) => {
    const from = plusDays('2023-04-01', offset);
    const to = plusDays(from, length);
    const { workload, repairs, costs, ...tiles } = await stats(from, to);
    const spent = costs.byCategory.filter(({ amount }) => amount !== '0.00');
    expect({
      workload: byKey(workload, 'userId', 'count'),
      models: byKey(repairs.byModel, 'model', 'count'),
      faults: byKey(repairs.byFaultType, 'faultType', 'count'),
      costs: byKey(spent, 'category', 'amount'),
      means: Object.values(tiles).map(({ value }) => value),
    }).toEqual(await plainStatistics(from, to));
  });
  await fc.assert(agree, { seed: 1, numRuns: 20 });
  await moveTo('America/Los_Angeles');
  const params = { id: machines[0].id };
  await dispatcher.call(equipmentRoutes.update, { params, body: { model: 'B' } });
  await fc.assert(agree, { seed: 2, numRuns: 20 });
  expect((await stats()).workload.reduce((sum, { count }) => sum + count, 0)).toBe(600);
});
