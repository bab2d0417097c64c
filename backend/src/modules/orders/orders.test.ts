import { orderRoutes, systemRoutes } from '@after-sales/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../../testing';

let company;
beforeAll(async () => (company = await startCompany()));
afterAll(() => company.server.close());

test('an order goes from new to settled, with one event for each step', async () => {
  const order = await company.addOrder('settled');
  expect(order.events.map(({ kind }) => kind)).toEqual([
    'created',
    'dispatched',
    'accepted',
    'check_in',
    'progress',
    'completed',
    'rated',
    'settled',
  ]);
  expect(order.rating).toMatchObject({ timeliness: 5, quality: 4, via: 'account' });
  expect(order.totals).toEqual({ total: '0.00', customerPays: '0.00', companyBears: '0.00' });
});

test('100 orders created at once get 100 different numbers', async () => {
  const { id: equipmentId } = await company.addMachine();
  const orders = await Promise.all(
    Array.from({ length: 100 }, () => company.addOrder('new', { equipmentId }))
  );
  expect(new Set(orders.map(({ number }) => number)).size).toBe(100);
  expect(orders[0].number).toMatch(/^WO-\d{8}-\d{3}$/);

  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await company.dispatcher.call(orderRoutes.list, {
      query: { equipmentId, status: 'new', limit: 30, cursor },
    });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(seen.toSorted()).toEqual(orders.map(({ id }) => id).toSorted());
});

test('search finds an order by number, serial number, words, Chinese and phone', async () => {
  const machine = await company.addMachine({ serialNo: 'HX-77341' });
  const order = await company.addOrder('dispatched', {
    equipmentId: machine.id,
    description: 'Turret jams 刀塔卡住无法换刀',
    contactPhone: '+86 139-5555-0199',
  });
  for (const q of [order.number, 'x-7734', 'turr JAMS', '卡住', '刀', '13955550199', '0199']) {
    const { items } = await company.engineer.call(orderRoutes.list, { query: { q } });
    expect(
      items.map(({ id }) => id),
      q
    ).toEqual([order.id]);
  }
  expect(
    (await company.dispatcher.call(orderRoutes.list, { query: { q: "%'_\\" } })).items
  ).toEqual([]);
  expect(await company.engineer.call(orderRoutes.counts)).toMatchObject({ open: 1 });
  const { items } = await company.dispatcher.call(orderRoutes.candidates, {
    params: { id: order.id },
  });
  expect(items).toMatchObject([{ id: company.engineer.id, openOrders: 1 }]);
});

test('a refused query leaves the database usable, and the API describes itself', async () => {
  const cursor = Buffer.from('["soon","x"]').toString('base64url');
  expect((await company.admin.send(orderRoutes.list, { query: { cursor } })).status).toBe(400);
  await expect(company.addMachine({ serialNo: 'hx-77341' })).rejects.toThrow(/409.*serialNo/);
  expect(await company.uploadPhoto(company.engineer)).toHaveLength(36);
  const { body } = await company.server.anonymous.send(systemRoutes.openApi);
  expect(body.paths['/work-orders/{id}/events'].post.requestBody).toBeDefined();
});
