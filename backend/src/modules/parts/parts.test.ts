import { randomUUID } from 'node:crypto';
import {
  costLineRoutes,
  notificationRoutes,
  orderRoutes,
  partCategoryRoutes,
  partRequestRoutes,
  partRoutes,
  stockRoutes,
} from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany } from '../../testing';
import { partsUsedOn } from './service';

let company, dispatcher, engineer, storekeeper;
beforeAll(async () => {
  company = await startCompany();
  ({ dispatcher, engineer, storekeeper } = company);
});
afterAll(() => company.server.close());

let serial = 0;
const addPart = (fields) =>
  storekeeper.call(partRoutes.create, {
    body: { code: `P-${++serial}`, name: 'Spindle bearing', unitPrice: '120.00', ...fields },
  });
const request = (part, quantity, order) =>
  engineer.call(partRequestRoutes.create, {
    body: { partId: part.id, quantity, workOrderId: order?.id },
  });
const act = (action, { id }, body) =>
  storekeeper.send(partRequestRoutes[action], { params: { id }, body });
const move = (part, delta, reason, id) =>
  storekeeper.send(stockRoutes.move, { body: { id, partId: part.id, delta, reason } });
const stockOf = async ({ id }) =>
  (await storekeeper.call(partRoutes.get, { params: { id } })).stock;
const movesOf = async ({ id }) =>
  (await storekeeper.call(stockRoutes.moves, { query: { partId: id, limit: 200 } })).items;
const linesOf = async ({ id }) =>
  (await dispatcher.call(costLineRoutes.list, { query: { workOrderId: id } })).items;
const requestsOf = async ({ id }) =>
  (await storekeeper.call(partRequestRoutes.list, { query: { workOrderId: id } })).items;
const noticesAbout = async (as, { id }) =>
  (await as.call(notificationRoutes.list)).items.filter(({ partId }) => partId === id);

test('Acceptance check 7: issuing more than the stock is refused', async () => {
  const [part, order] = [await addPart({ stock: 2 }), await company.addOrder('in_progress')];
  const { status, error } = await act('issue', await request(part, 3, order));

  expect([status, error.message]).toEqual([409, 'Insufficient stock']);
  expect(await stockOf(part)).toBe(2);
  expect(await linesOf(order)).toEqual([]);
  expect(await requestsOf(order)).toMatchObject([{ status: 'requested' }]);
});

test('Acceptance check 8: issuing takes stock and creates a pending cost line', async () => {
  const [part, order] = [await addPart({ stock: 5 }), await company.addOrder('in_progress')];
  const asked = await request(part, 2, order);
  const { body } = await act('issue', asked);

  expect(body).toMatchObject({ status: 'issued', decidedBy: storekeeper.id, unitPrice: '120.00' });
  expect(await stockOf(part)).toBe(3);
  expect(await linesOf(order)).toMatchObject([
    { category: 'parts', amount: '240.00', status: 'pending' },
  ]);
  expect(await movesOf(part)).toMatchObject([
    { reason: 'issue', delta: -2, stockAfter: 3, refId: asked.id, orderNumber: order.number },
    { reason: 'receive', delta: 5, stockAfter: 5 },
  ]);
  expect(await noticesAbout(engineer, part)).toMatchObject([{ title: 'Your part was issued' }]);
});

test('twenty issues at once against stock 5 issue exactly five', async () => {
  const part = await addPart({ stock: 5 });
  const orders = await Promise.all([1, 2, 3, 4].map(() => company.addOrder('dispatched')));
  const asked = await Promise.all(
    Array.from({ length: 20 }, (_, at) => request(part, 1, orders[at % orders.length]))
  );
  const replies = await Promise.all(asked.map((each) => act('issue', each)));

  const refusals = replies.flatMap(({ error }) => (error ? [error.code] : []));
  expect(refusals).toEqual(Array(15).fill('insufficient_stock'));
  expect(await stockOf(part)).toBe(0);
  expect((await movesOf(part)).map(({ stockAfter }) => stockAfter)).toEqual([0, 1, 2, 3, 4, 5]);
  expect((await Promise.all(orders.map(linesOf))).flat()).toHaveLength(5);
});

test('a double tap on request, issue, return or receive does it once', async () => {
  const [part, order] = [await addPart({ stock: 5 }), await company.addOrder('dispatched')];
  const twice = async (send) =>
    expect((await Promise.all([send(), send()])).map(({ status }) => status)).toEqual([200, 200]);
  const body = { id: randomUUID(), partId: part.id, quantity: 2, workOrderId: order.id };
  const [returnId, receiptId] = [randomUUID(), randomUUID()];

  await twice(() => engineer.send(partRequestRoutes.create, { body }));
  await twice(() => act('issue', body));
  await twice(() => act('return', body, { id: returnId, quantity: 1 }));
  await twice(() => move(part, 10, 'receive', receiptId));

  expect((await movesOf(part)).map(({ delta }) => delta)).toEqual([10, 1, -2, 5]);
  expect(await stockOf(part)).toBe(14);
  expect((await linesOf(order)).map(({ amount }) => amount).sort()).toEqual(['-120.00', '240.00']);
});

test('of an issue and a settlement that race, exactly one happens', async () => {
  for (let round = 0; round < 6; round++) {
    const [part, order] = [await addPart({ stock: 5 }), await company.addOrder('rated')];
    const asked = await request(part, 2, order);
    const issue = () => act('issue', asked);
    const settle = () => company.step(dispatcher, order.id, { kind: 'settled' });
    const replies = await Promise.all(round % 2 ? [issue(), settle()] : [settle(), issue()]);

    const outcome = {
      refusals: replies.flatMap(({ error }) => (error ? [error.code] : [])),
      order: (await dispatcher.call(orderRoutes.get, { params: { id: order.id } })).status,
      request: (await requestsOf(order))[0].status,
      counts: [await stockOf(part), (await movesOf(part)).length, (await linesOf(order)).length],
    };
    expect([
      { refusals: ['undecided_costs'], order: 'rated', request: 'issued', counts: [3, 2, 1] },
      { refusals: ['order_settled'], order: 'settled', request: 'rejected', counts: [5, 1, 0] },
    ]).toContainEqual(outcome);
  }
});

test('stock equals the sum of its moves, and is never below zero', async () => {
  const kinds = fc.constantFrom('receive', 'adjust', 'issue', 'return');
  const steps = fc.array(fc.tuple(kinds, fc.integer({ min: 1, max: 6 })), { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(steps, async (planned) => {
      const part = await addPart({ stock: 9 });
      const issued = await request(part, 5);
      await act('issue', issued);
      const changes = await Promise.all(
        planned.map(async ([kind, quantity]) => {
          const delta = kind === 'issue' || kind === 'adjust' ? -quantity : quantity;
          const { status } = await (kind === 'issue'
            ? act('issue', await request(part, quantity))
            : kind === 'return'
              ? act('return', issued, { quantity })
              : move(part, delta, kind));
          expect([200, 409]).toContain(status);
          return status === 200 ? delta : 0;
        })
      );
      let sum = 0;
      for (const { delta, stockAfter } of (await movesOf(part)).reverse()) {
        expect(stockAfter).toBe((sum += delta));
        expect(sum).toBeGreaterThanOrEqual(0);
      }
      expect(await stockOf(part)).toBe(sum);
      expect(sum).toBe(changes.reduce((total, delta) => total + delta, 4));
    }),
    { seed: 5, numRuns: 12 }
  );
});

test('only a move changes stock, and the database keeps moves as they are', async () => {
  const { id } = await addPart({ stock: 3 });
  await storekeeper.call(partRoutes.update, { params: { id }, body: { stock: 99 } });
  expect(await stockOf({ id })).toBe(3);
  expect((await move({ id }, -1, 'receive')).error.fields).toHaveProperty('delta');
  expect((await move({ id }, 0, 'adjust')).error.fields).toHaveProperty('delta');
  expect((await storekeeper.send(partRoutes.remove, { params: { id } })).error.code).toBe('in_use');

  for (const [statement, cause] of [
    [sql`update stock_moves set delta = 1`, /append-only/],
    [sql`delete from stock_moves`, /append-only/],
    [sql`update parts set stock = -1`, /not_negative/],
  ]) {
    const refusal = await company.server.ctx.db.execute(statement).catch((error) => error);
    expect(refusal.cause.message).toMatch(cause);
  }
});

test('a return is limited to the issue and valued at its price', async () => {
  const part = await addPart({ stock: 5, unitPrice: '9000.05' });
  const order = await company.addOrder('in_progress');
  const asked = await request(part, 3, order);
  expect((await act('return', asked, { quantity: 1 })).error.code).toBe('return_exceeds_issue');
  await act('issue', asked);
  await storekeeper.call(partRoutes.update, { params: { id: part.id }, body: { unitPrice: '1' } });
  await act('return', asked, { quantity: 1 });

  expect((await act('return', asked, { quantity: 3 })).error).toMatchObject({
    code: 'return_exceeds_issue',
    fields: { quantity: expect.any(String) },
  });
  expect((await linesOf(order)).map(({ amount }) => amount)).toContain('-9000.05');
  expect(await partsUsedOn(company.server.ctx, order.id)).toEqual([
    { code: part.code, name: part.name, unit: 'pcs', quantity: 2 },
  ]);
  const { mostUsed } = await storekeeper.call(stockRoutes.stats);
  expect(mostUsed[0]).toMatchObject({ partId: part.id, quantity: 2, value: '18000.10' });
  const past = await storekeeper.call(stockRoutes.stats, { query: { to: '2020-01-01' } });
  expect(past).toMatchObject({ usedValue: '0.00', mostUsed: [] });
});

test('low stock is told once per crossing', async () => {
  const part = await addPart({ stock: 5, minStock: 3 });
  const told = async () => (await noticesAbout(storekeeper, part)).length;
  for (const [delta, expected] of [
    [-1, 0],
    [-1, 1],
    [-1, 1],
    [8, 1],
    [-9, 2],
    [9, 2],
  ]) {
    await move(part, delta, 'adjust');
    expect(await told()).toBe(expected);
  }
  await storekeeper.call(partRoutes.update, { params: { id: part.id }, body: { minStock: 10 } });
  expect(await told()).toBe(3);
  const low = await storekeeper.call(partRoutes.list, { query: { low: true, q: part.code } });
  expect(low.items).toMatchObject([{ id: part.id, low: true }]);

  const lowFromTheStart = await addPart({ stock: 1, minStock: 2 });
  expect(await noticesAbout(storekeeper, lowFromTheStart)).toHaveLength(1);
});

test('cancelling an order rejects its open requests and takes no new ones', async () => {
  const [part, order] = [await addPart({ stock: 5 }), await company.addOrder('accepted')];
  const [approved, issued] = [await request(part, 1, order), await request(part, 1, order)];
  await dispatcher.call(partRequestRoutes.approve, { params: { id: approved.id } });
  await act('issue', issued);
  await company.step(dispatcher, order.id, { kind: 'cancelled', text: 'Machine was sold' });

  expect((await requestsOf(order)).map(({ status }) => status)).toEqual(['issued', 'rejected']);
  expect((await act('issue', approved)).status).toBe(409);
  expect((await act('reject', issued)).error.code).toBe('already_decided');
  await expect(request(part, 1, order)).rejects.toThrow('Order was cancelled');
  expect((await act('return', issued, { quantity: 1 })).body.stock).toBe(5);
});

test("an engineer neither sees nor adds to another's requests", async () => {
  const [part, order] = [await addPart(), await company.addOrder('accepted')];
  const other = await company.addUser('engineer', 'Oli Other');
  await request(part, 1, order);
  const body = { partId: part.id, quantity: 1, workOrderId: order.id };

  for (const query of [{}, { workOrderId: order.id }]) {
    expect((await other.call(partRequestRoutes.list, { query })).items).toEqual([]);
  }
  expect((await other.send(partRequestRoutes.create, { body })).status).toBe(404);
  await company.step(dispatcher, order.id, { kind: 'dispatched', assigneeId: other.id });
  await expect(request(part, 1, order)).rejects.toThrow('Order was reassigned');
});

test('categories form a tree with no loops, and a branch lists the parts below it', async () => {
  const add = (name, parent) =>
    storekeeper.call(partCategoryRoutes.create, { body: { name, parentId: parent?.id } });
  const spindle = await add('Spindle');
  await add('Spindle motors');
  const bearings = await add('Bearings', spindle);
  const part = await addPart({ categoryId: bearings.id });

  const { items, nextCursor } = await engineer.call(partCategoryRoutes.list, {
    query: { limit: 2 },
  });
  const rest = await engineer.call(partCategoryRoutes.list, { query: { cursor: nextCursor } });
  expect([...items, ...rest.items].map(({ path, partCount }) => [path, partCount])).toEqual([
    ['Spindle', 0],
    ['Spindle / Bearings', 1],
    ['Spindle motors', 0],
  ]);
  const branch = await engineer.call(partRoutes.list, { query: { categoryId: spindle.id } });
  expect(branch.items).toMatchObject([{ id: part.id, categoryName: 'Bearings' }]);
  const loop = await storekeeper.send(partCategoryRoutes.update, {
    params: { id: spindle.id },
    body: { parentId: bearings.id },
  });
  expect(loop.error.fields).toHaveProperty('parentId');
  await expect(add('bearings', spindle)).rejects.toThrow('already in use');
});
