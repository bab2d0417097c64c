import { customerRoutes, orderRoutes, organisationRoutes } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCompany, startCompany } from '../../testing';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.server.close());

const search = (q, query = {}, as = company.dispatcher) =>
  as.call(orderRoutes.list, { query: { q, ...query } });
const idsFound = async (...input) => (await search(...input)).items.map(({ id }) => id);

test('an order is found by its machine, its customer, its number and a code in its text', async () => {
  const customer = await company.admin.call(customerRoutes.create, {
    body: { name: '宁波精密 Gears' },
  });
  const machine = await company.addMachine({ serialNo: 'NM20-105061', customerId: customer.id });
  const own = await company.addOrder('new', { equipmentId: machine.id });
  const naming = await company.addOrder('new', { description: 'Same fault as NM20-105061' });
  await company.addOrder('new', { description: 'Same fault as XK21-105061' });

  expect(await idsFound('nm20-105061')).toEqual([naming.id, own.id]);
  for (const typed of ['宁波', '精', '波精 gear']) expect(await idsFound(typed)).toEqual([own.id]);
  expect(await idsFound('波宁')).toEqual([]);
  expect(await idsFound(own.number)).toEqual([own.id]);
  expect(await idsFound(own.number.slice(3))).toContain(own.id);
});

test('a common word pages through every match once, wherever the matches lie', async () => {
  const { db } = company.server.ctx;
  const mine = await company.addOrder('dispatched', { description: 'Coolant pump' });
  const { id } = await company.addOrder('new', { description: 'Original' });
  // The latest 250 match, then 3,000 do not, and the 2,250 before them match again.
  await db.execute(sql`
    insert into work_orders (id, org_id, number, type, status, source, urgency, description,
      customer_id, tracking_token, created_at, last_step_at, search)
    select gen_random_uuid(), org_id, 'OLD-' || age, type, status, source, urgency, word,
      customer_id, age, created_at - age * interval '1 minute', last_step_at, word::tsvector
    from work_orders, generate_series(1, 5500) age,
      lateral (select case when age between 251 and 3250 then 'turret' else 'coolant' end) t(word)
    where id = ${id}`);
  await db.execute(sql`analyze work_orders`);

  const numbers = [];
  for (let cursor; cursor !== null;) {
    const page = await search('cool', { limit: 200, cursor });
    numbers.push(...page.items.map(({ number }) => number));
    cursor = page.nextCursor;
  }
  const ages = Array.from({ length: 5500 }, (_, at) => at + 1);
  const old = ages.filter((age) => age <= 250 || age > 3250).map((age) => `OLD-${age}`);
  expect(numbers).toEqual([mine.number, ...old]);
  expect(await idsFound('cool', { status: 'dispatched' })).toEqual([mine.id]);
  expect(await idsFound('cool', {}, company.engineer)).toEqual([mine.id]);
});

test('a model of over a thousand machines finds its orders, and no others', async () => {
  const { db } = company.server.ctx;
  const machine = await company.addMachine({ model: 'HMC-630' });
  const { id } = await company.addOrder('new', { equipmentId: machine.id });
  await company.addOrder('new');
  await db.execute(sql`
    insert into equipment (id, org_id, customer_id, model, serial_no, qr_token)
    select gen_random_uuid(), org_id, customer_id, model, 'MANY-' || at, at
    from equipment, generate_series(1, 1200) at where id = ${machine.id}`);
  const second = await company.addOrder('new', { equipmentId: machine.id });

  expect(await idsFound('hmc')).toEqual([second.id, id]);
  const first = await search('hmc', { limit: 1 });
  expect(first.items).toMatchObject([{ id: second.id }]);
  expect(await idsFound('hmc', { cursor: first.nextCursor })).toEqual([id]);
});

test.each([
  ['Pacific/Kiritimati', '2023-12-31T10:00:00Z', 'WO-20240101'],
  ['Pacific/Pago_Pago', '2025-01-01T10:59:00Z', 'WO-20241231'],
  ['UTC', '2024-02-29T12:00:00Z', 'WO-20240229'],
])('every start of a number finds an order made in %s at %s', async (timeZone, now, day) => {
  company.server.clock.set(now);
  const own = await createCompany(company.server);
  await own.admin.call(organisationRoutes.updateOrganisation, { body: { timeZone } });
  const { id, number } = await own.addOrder('new');
  expect(number).toBe(`${day}-001`);
  for (let length = 4; length <= number.length; length++) {
    const { items } = await search(number.slice(0, length), {}, own.dispatcher);
    expect(items).toMatchObject([{ id }]);
  }
});
