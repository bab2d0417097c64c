import {
  costLineRoutes,
  mediaRoutes,
  notificationRoutes,
  orderRoutes,
  organisationRoutes,
  partRequestRoutes,
  partRoutes,
  rateCardRoutes,
  recordRoutes,
  settlementRoutes,
} from '@after-sales/contract';
import { calendarDateAt, plusDays } from '@after-sales/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newId } from '../../core/tokens';
import { createCompany, startCompany, type Company } from '../../testing';

let company: Company;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.server.close());

const bodyFor = (order, fields = {}) => ({
  workOrderId: order.id,
  category: 'labour',
  quantity: '1.5',
  unitPrice: '80.35',
  ...fields,
});
const tryAdd = (order, fields?, as = company.engineer) =>
  as.send(costLineRoutes.create, { body: bodyFor(order, fields) });
const add = (order, fields?) =>
  company.engineer.call(costLineRoutes.create, { body: bodyFor(order, fields) });
const on = (route, line, body = {}, as = company.dispatcher) =>
  as.send(route, { params: { id: line.id }, body });
const approve = (line) => on(costLineRoutes.approve, line);
const reject = (line, reason = 'No receipt') => on(costLineRoutes.reject, line, { reason });
const edit = (line, body, as?) => on(costLineRoutes.update, line, body, as);
const settle = (order) => company.step(company.dispatcher, order.id, { kind: 'settled' });
const costsOf = (order) =>
  company.dispatcher.call(settlementRoutes.costs, { params: { id: order.id } });
const totalsOf = async (order, as = company.dispatcher) =>
  (await as.call(orderRoutes.get, { params: { id: order.id } })).totals;
const today = () => calendarDateAt(company.server.ctx.now(), 'Asia/Shanghai');

test('Acceptance check 10: settlement needs decided costs', async () => {
  const order = await company.addOrder('rated');
  const line = await add(order);
  expect(line).toMatchObject({ amount: '120.53', status: 'pending', payer: 'customer' });
  expect(await settle(order)).toMatchObject({ status: 409, error: { code: 'undecided_costs' } });

  await approve(line);
  expect((await settle(order)).body).toMatchObject({
    status: 'settled',
    totals: { total: '120.53' },
  });
  const { statement } = await costsOf(order);
  expect(statement).toMatchObject({
    number: expect.stringMatching(/^ST-\d{8}-001$/),
    total: '120.53',
  });
  const record = await company.customer.call(recordRoutes.get, {
    params: { workOrderId: order.id },
  });
  expect(record.annexes.find(({ kind }) => kind === 'settlement').content).toEqual({
    number: statement.number,
    customerPays: '120.53',
  });
});

describe('adding a line', () => {
  test('"1,5" and "1.5" are the same quantity, and a bad one gets a field error', async () => {
    const order = await company.addOrder('on_site');
    for (const quantity of ['1,5', '1.50', '１．５', 1.5]) {
      expect(await add(order, { quantity })).toMatchObject({ quantity: '1.5', amount: '120.53' });
    }
    for (const quantity of ['-1', '0', '99999999', 'two', '', '1e3', '1,500', '1.2.3', null]) {
      const { status, error } = await tryAdd(order, { quantity });
      expect([quantity, status, Object.keys(error.fields)]).toEqual([quantity, 400, ['quantity']]);
    }
    expect((await costsOf(order)).lines).toHaveLength(4);
  });

  test('9,000 can be kilometres, but not hours or days, in a new line or an edit', async () => {
    const order = await company.addOrder('on_site');
    const travel = (rate, quantity = '9000') =>
      tryAdd(order, { category: 'travel', rate, quantity });
    expect((await travel('kilometre')).status).toBe(200);
    const { body: line } = await travel('travelHour', '9');
    for (const { error } of [
      await travel('travelHour'),
      await travel('dailyAllowance'),
      await edit(line, { quantity: '9000' }),
    ]) {
      expect(error.fields).toEqual({ quantity: expect.stringContaining('too long') });
    }
  });

  test('a price typed with a thousands separator is refused, not read as a fraction', async () => {
    const { admin } = company;
    const [order, settled] = [await company.addOrder('on_site'), await company.addOrder('settled')];
    const note = { kind: 'debit', category: 'travel', payer: 'customer', reason: 'Hotel' };
    for (const typed of ['1,200', '１，２００', '1,200.50']) {
      const replies = await Promise.all([
        tryAdd(order, { unitPrice: typed }),
        admin.send(rateCardRoutes.update, { body: { dailyAllowance: typed } }),
        admin.send(partRoutes.create, { body: { code: 'P-1', name: 'Pump', unitPrice: typed } }),
        admin.send(settlementRoutes.addNote, {
          body: { ...note, workOrderId: settled.id, amount: typed },
        }),
      ]);
      expect(replies.flatMap(({ error }) => Object.values(error.fields))).toEqual(
        Array(4).fill(expect.stringContaining('thousands separator'))
      );
    }
    expect((await add(order, { unitPrice: '1200,50' })).unitPrice).toBe('1200.50');
  });

  test('a rate or a part fills the price, and the line keeps its copy', async () => {
    const order = await company.addOrder('on_site');
    const distance = {
      category: 'travel',
      rate: 'kilometre',
      quantity: '0.5',
      unitPrice: undefined,
    };
    expect((await tryAdd(order, distance)).error.fields).toHaveProperty('unitPrice');
    await company.admin.call(rateCardRoutes.update, { body: { kilometre: '2,01' } });
    expect(await add(order, distance)).toMatchObject({ unitPrice: '2.01', amount: '1.01' });
    await company.admin.call(rateCardRoutes.update, { body: { kilometre: '9' } });
    expect((await costsOf(order)).lines[0].unitPrice).toBe('2.01');

    const part = await company.admin.call(partRoutes.create, {
      body: { code: 'F-1', name: 'Fuse', unitPrice: '4.20' },
    });
    const fuses = { category: 'parts', partId: part.id, quantity: '3', unitPrice: undefined };
    expect(await add(order, fuses)).toMatchObject({ label: 'F-1 Fuse', amount: '12.60' });
  });

  test('the payer follows the warranty on the day of the report; complaints are free', async () => {
    const payerFor = async (type, warrantyEnd) => {
      const machine = await company.addMachine({ warrantyEnd });
      const order = await company.addOrder('on_site', { type, equipmentId: machine.id });
      company.server.clock.advance(24);
      return (await add(order)).payer;
    };
    expect(await payerFor('repair', today())).toBe('warranty');
    expect(await payerFor('repair', plusDays(today(), -1))).toBe('customer');
    expect(await payerFor('maintenance', plusDays(today(), 100))).toBe('customer');
    expect(await payerFor('complaint', null)).toBe('goodwill');
  });

  test('sending it twice adds it once, also after settlement', async () => {
    const order = await company.addOrder('rated');
    const id = newId();
    const [line] = await Promise.all([add(order, { id }), add(order, { id })]);
    await approve(line);
    await settle(order);
    expect(await add(order, { id })).toMatchObject({ id, status: 'approved' });
    expect((await tryAdd(order)).error.code).toBe('order_settled');
    expect((await costsOf(order)).lines).toHaveLength(1);
  });

  test('a reassigned or cancelled order refuses it, but its lines can still be decided', async () => {
    const order = await company.addOrder('accepted');
    const line = await add(order);
    const colleague = await company.addUser('engineer', 'Noor Engineer');
    expect((await tryAdd(order, {}, colleague)).status).toBe(404);
    await company.step(company.dispatcher, order.id, {
      kind: 'dispatched',
      assigneeId: colleague.id,
    });
    expect((await tryAdd(order)).error.code).toBe('order_reassigned');
    expect((await edit(line, { quantity: '9' }, colleague)).status).toBe(403);
    await company.step(company.dispatcher, order.id, { kind: 'cancelled', text: 'Sold' });
    expect((await tryAdd(order, {}, colleague)).error.code).toBe('order_cancelled');
    expect((await approve(line)).body.status).toBe('approved');
  });

  test('a receipt is for those who see costs', async () => {
    const order = await company.addOrder('on_site');
    const key = await company.uploadPhoto(company.engineer);
    await add(order, { category: 'travel', receiptKey: key, paidByEngineer: true });
    const readers = [company.dispatcher, company.storekeeper, company.customer];
    const replies = await Promise.all(
      readers.map((as) => as.send(mediaRoutes.download, { params: { key } }))
    );
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 404]);
    expect((await tryAdd(order, { receiptKey: newId() })).error.code).toBe('file_missing');
  });
});

describe('deciding', () => {
  test('a rejection reaches the engineer, whose edit returns the line to pending', async () => {
    const order = await company.addOrder('on_site');
    const line = await add(order);
    expect((await on(costLineRoutes.approve, line, {}, company.engineer)).status).toBe(403);
    expect((await reject(line, ' ')).error.fields).toHaveProperty('reason');
    await reject(line, 'The visit took one hour');
    const { items } = await company.engineer.call(notificationRoutes.list);
    expect(items[0]).toMatchObject({
      workOrderId: order.id,
      body: expect.stringContaining('took one hour'),
    });
    expect((await approve(line)).error.code).toBe('already_decided');

    const edited = await edit(line, { quantity: '1' }, company.engineer);
    expect(edited.body).toMatchObject({
      status: 'pending',
      amount: '80.35',
      rejectionReason: null,
    });
    const stale = await on(costLineRoutes.approve, line, { revision: line.revision });
    expect(stale.error.code).toBe('cost_edited');
  });

  test('another payer takes a reason, and the customer sees only their share', async () => {
    const order = await company.addOrder('on_site');
    const lines = [await add(order), await add(order, { quantity: '1' })];
    expect((await edit(lines[1], { payer: 'goodwill' })).error.fields).toHaveProperty(
      'payerReason'
    );
    await edit(lines[1], { payer: 'goodwill', payerReason: 'Second visit for one fault' });
    await Promise.all(lines.map(approve));
    expect(await totalsOf(order)).toEqual({
      total: '200.88',
      customerPays: '120.53',
      companyBears: '80.35',
    });
    expect(await totalsOf(order, company.customer)).toEqual({ customerPays: '120.53' });
  });

  test('approving many skips what was edited, withdrawn or belongs to another organisation', async () => {
    const [first, second] = [await company.addOrder('on_site'), await company.addOrder('on_site')];
    const lines = [await add(first), await add(second), await add(second), await add(second)];
    await edit(lines[2], { quantity: '15' }, company.engineer);
    await company.engineer.call(costLineRoutes.withdraw, { params: { id: lines[3].id } });
    const other = await createCompany(company.server);
    const approveAll = (as) => as.call(costLineRoutes.approveMany, { body: { lines } });
    expect((await approveAll(other.dispatcher)).approved).toEqual([]);
    expect((await other.dispatcher.call(costLineRoutes.list)).items).toEqual([]);
    expect((await approveAll(company.dispatcher)).skipped).toEqual([lines[2].id, lines[3].id]);
    const withdrawn = await company.engineer.send(costLineRoutes.withdraw, {
      params: { id: lines[0].id },
    });
    expect(withdrawn.error.code).toBe('already_decided');
  });

  test('a line that races a settlement either blocks it or is refused', async () => {
    for (let round = 0; round < 4; round++) {
      const order = await company.addOrder('rated');
      const replies = await Promise.all([settle(order), tryAdd(order)]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});

describe('returned parts', () => {
  async function issueFive(order) {
    const { storekeeper, engineer } = company;
    const part = await storekeeper.call(partRoutes.create, {
      body: { code: newId(), name: 'Seal', unitPrice: '10.00', stock: 5 },
    });
    const { id } = await engineer.call(partRequestRoutes.create, {
      body: { partId: part.id, quantity: 5, workOrderId: order.id },
    });
    await storekeeper.call(partRequestRoutes.issue, { params: { id }, body: {} });
    const [line] = (await costsOf(order)).lines;
    const giveBack = (quantity) =>
      storekeeper.call(partRequestRoutes.return, { params: { id }, body: { quantity } });
    return { line, giveBack };
  }
  const summary = async (order) =>
    (await costsOf(order)).lines.map(({ amount, status, payer }) => `${amount} ${status} ${payer}`);

  test('a return follows its line to another payer, into rejection and out of it', async () => {
    const order = await company.addOrder('rated');
    const { line, giveBack } = await issueFive(order);
    expect((await edit(line, { quantity: '4' })).error.fields).toHaveProperty('quantity');
    await giveBack(2);
    await edit(line, { payer: 'contract', payerReason: 'Service contract' });
    await approve((await costsOf(order)).lines[1]);
    await reject(line);
    await giveBack(1);
    expect(await summary(order)).toEqual(['50.00 rejected contract', '-20.00 rejected contract']);

    await edit(line, {});
    expect(await summary(order)).toEqual([
      '50.00 pending contract',
      '-20.00 pending contract',
      '-10.00 pending contract',
    ]);
  });

  test('after settlement it is a credit note, never for more than is still charged', async () => {
    const order = await company.addOrder('rated');
    const { line, giveBack } = await issueFive(order);
    await approve(line);
    const credit = (amount, id?) =>
      company.dispatcher.send(settlementRoutes.addNote, {
        body: {
          id,
          workOrderId: order.id,
          kind: 'credit',
          category: 'parts',
          payer: 'customer',
          amount,
          reason: 'Agreed',
        },
      });
    expect((await credit('1')).error.code).toBe('blocked_transition');
    await settle(order);
    await giveBack(2);
    expect((await credit('30.01')).error.fields).toHaveProperty('amount');
    const id = newId();
    await Promise.all([credit('25', id), credit('25', id)]);
    const { totals } = await company.customer.call(orderRoutes.get, { params: { id: order.id } });
    expect(totals).toEqual({ customerPays: '50.00', dueAfterNotes: '5.00' });
    await giveBack(2);
    await giveBack(1);
    const { notes, statement } = await costsOf(order);
    expect(notes.map(({ amount }) => amount)).toEqual(['-20.00', '-25.00', '-5.00']);
    expect(statement.total).toBe('50.00');
  });
});

test('the queues say which orders are ready and which still wait', async () => {
  const own = await createCompany(company.server);
  const [rated, unrated, undecided] = [
    await own.addOrder('rated'),
    await own.addOrder('completed'),
    await own.addOrder('rated'),
  ];
  await own.engineer.call(costLineRoutes.create, { body: bodyFor(undecided) });
  const queue = async (state, q?) =>
    (await own.dispatcher.call(settlementRoutes.queue, { query: { state, q } })).items.map(
      ({ id }) => id
    );
  expect(await queue('ready')).toEqual([rated.id]);
  expect(await queue('waiting')).toEqual([unrated.id, undecided.id]);
  expect(await queue('waiting', undecided.number)).toEqual([undecided.id]);
  expect(await own.dispatcher.call(settlementRoutes.counts)).toEqual({
    decide: 1,
    ready: 1,
    waiting: 2,
  });

  company.server.clock.advance(168);
  expect(await queue('ready')).toEqual([rated.id, unrated.id]);
  const aged = await own.dispatcher.call(settlementRoutes.report, { query: { kind: 'unsettled' } });
  expect(aged.groups).toMatchObject([{ key: '0-7', orders: 3 }]);
  const workOrderIds = [rated.id, undecided.id, unrated.id];
  expect(
    await own.dispatcher.call(settlementRoutes.settleMany, { body: { workOrderIds } })
  ).toEqual({
    settled: [rated.id, unrated.id],
    skipped: [undecided.id],
  });
  const { items } = await own.dispatcher.call(settlementRoutes.statements);
  const byNumber = await own.dispatcher.call(settlementRoutes.statements, {
    query: { q: items[0].number },
  });
  expect(byNumber.items).toMatchObject([{ workOrderId: unrated.id }]);
});

test('the currency can change only until a cost is recorded', async () => {
  const own = await createCompany(company.server);
  const change = (currency) =>
    own.admin.send(organisationRoutes.updateOrganisation, { body: { currency } });
  expect((await change('EUR')).status).toBe(200);
  await own.engineer.call(costLineRoutes.create, { body: bodyFor(await own.addOrder('accepted')) });
  expect((await change('USD')).error.code).toBe('currency_in_use');
  expect((await change('EUR')).status).toBe(200);
});
