import {
  costCategories,
  costLineRoutes,
  customerRoutes,
  orderRoutes,
  payers,
  settlementRoutes,
} from '@after-sales/contract';
import { calendarDateAt, plusDays } from '@after-sales/rules';
import { read, utils } from '@e965/xlsx';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCompany, type Company } from '../../testing';

let company: Company;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.server.close());

// The expected figures are worked out in whole cents, apart from the product's own arithmetic.
const anyLines = fc.array(
  fc.record({
    thousandths: fc.integer({ min: 1, max: 99_999 }),
    priceCents: fc.integer({ min: 0, max: 999_999 }),
    category: fc.constantFrom(...costCategories),
    payer: fc.constantFrom('customer', 'warranty', ...payers),
    paidByEngineer: fc.boolean(),
    decision: fc.constantFrom('approve', 'approve', 'approve', 'reject'),
  }),
  { minLength: 1, maxLength: 7 }
);
const centsOf = (line) => Math.floor((line.thousandths * line.priceCents + 500) / 1000);
const sum = (cents) => cents.reduce((total, each) => total + each, 0);
const decimal = (cents) => (cents / 100).toFixed(2);
const printed = (cents) => (cents / 100).toLocaleString('en', { minimumFractionDigits: 2 });

let serial = 0;

/** An order with a customer, a machine model and an engineer's lines that no other order shares. */
async function settledOrder(lines) {
  const { admin, dispatcher, engineer } = company;
  const customer = await admin.call(customerRoutes.create, {
    body: { name: `=Works ${++serial}` },
  });
  const machine = await company.addMachine({ customerId: customer.id, model: `00${serial}` });
  const order = await company.addOrder('completed', { equipmentId: machine.id });
  const saved = [];
  for (const { thousandths, priceCents, decision, ...fields } of lines) {
    const { id } = await engineer.call(costLineRoutes.create, {
      body: {
        ...fields,
        workOrderId: order.id,
        quantity: thousandths / 1000,
        unitPrice: decimal(priceCents),
      },
    });
    saved.push(
      await dispatcher.call(costLineRoutes[decision], {
        params: { id },
        body: { reason: 'Not ours' },
      })
    );
  }
  company.server.clock.advance(168);
  const params = { id: order.id };
  const { totals } = await dispatcher.call(orderRoutes.addEvent, {
    params,
    body: { kind: 'settled' },
  });
  return { params, totals, saved, customer, machine };
}

async function pdfText(route, input, as = company.dispatcher) {
  const { bytes } = await as.send(route, input);
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

/** A report's total in its summary, its CSV and its workbook. */
async function reported(query) {
  const { dispatcher } = company;
  const file = (format) =>
    dispatcher.send(settlementRoutes.exportReport, { query: { ...query, format } });
  const csv = Papa.parse((await file('csv')).text.trim(), { header: true }).data;
  const xlsx = utils.sheet_to_json(read((await file('xlsx')).bytes).Sheets.Sheet1);
  const totalOf = (rows) => decimal(sum(rows.map((row) => Math.round(row.Amount * 100))));
  const { total } = await dispatcher.call(settlementRoutes.report, { query });
  return { totals: [total, totalOf(csv), totalOf(xlsx)], csv, xlsx };
}
const thrice = (cents) => Array(3).fill(decimal(cents));

const line = (payer, priceCents) => ({
  thousandths: 1000,
  priceCents,
  category: 'labour',
  payer,
  decision: 'approve',
});

test('a customer gets only their own copy, without what the company bears', async () => {
  const { customer, dispatcher } = company;
  const order = await company.addOrder('rated');
  const params = { id: order.id };
  const cost = { workOrderId: order.id, category: 'labour', payer: 'goodwill' };
  const { id } = await dispatcher.call(costLineRoutes.create, {
    body: { ...cost, quantity: '1', unitPrice: '777.77' },
  });
  await dispatcher.call(costLineRoutes.approve, { params: { id }, body: {} });
  await company.step(dispatcher, order.id, { kind: 'settled' });
  const note = await dispatcher.call(settlementRoutes.addNote, {
    body: { ...cost, kind: 'debit', amount: '1', reason: 'Toll' },
  });

  const text = await pdfText(settlementRoutes.statementPdf, { params }, customer);
  expect(text).toContain('Nothing is charged');
  expect(text).not.toContain('777.77');
  expect(await pdfText(settlementRoutes.notePdf, { params: { id: note.id } })).toContain(
    note.number
  );
  const strangers = await settledOrder([line('customer', 100)]);
  const refused = await Promise.all([
    customer.send(settlementRoutes.statementPdf, { params, query: { copy: 'internal' } }),
    customer.send(settlementRoutes.statementPdf, { params: strangers.params }),
    customer.send(settlementRoutes.notePdf, { params: { id: note.id } }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([403, 404, 404]);
});

test('order, statement, PDF and export agree to the cent', { timeout: 120_000 }, async () => {
  let reimbursed = 0;
  const agree = fc.asyncProperty(anyLines, async (lines) => {
    const { params, totals, customer, machine } = await settledOrder(lines);
    const cents = (isCounted) =>
      sum(lines.filter((line) => line.decision === 'approve' && isCounted(line)).map(centsOf));
    const total = cents(() => true);
    const due = cents(({ payer }) => payer === 'customer');
    reimbursed += cents(({ paidByEngineer }) => paidByEngineer);

    expect(totals).toEqual({
      total: decimal(total),
      customerPays: decimal(due),
      companyBears: decimal(total - due),
    });
    expect(
      (await company.dispatcher.call(settlementRoutes.costs, { params })).statement
    ).toMatchObject(totals);
    const copy = (copy) => pdfText(settlementRoutes.statementPdf, { params, query: { copy } });
    expect(await copy('internal')).toContain(`Total CN¥${printed(total)}`);
    expect(await copy('customer')).toContain(`Amount due CN¥${printed(due)}`);

    expect((await reported({ kind: 'customers', group: customer.id })).totals).toEqual(thrice(due));
    const underWarranty = cents(({ payer }) => payer === 'warranty');
    expect((await reported({ kind: 'warranty', group: machine.model })).totals).toEqual(
      thrice(underWarranty)
    );
    expect((await reported({ kind: 'reimbursements' })).totals).toEqual(thrice(reimbursed));
  });
  await fc.assert(agree, { seed: 20270106, numRuns: 8, endOnFailure: true });
});

test('nothing changes after settlement', { timeout: 120_000 }, async () => {
  const { admin, server } = company;
  const frozen = fc.asyncProperty(anyLines, async (lines) => {
    const { params, saved, customer } = await settledOrder(lines);
    const view = async () => [
      (await admin.call(settlementRoutes.costs, { params })).statement,
      (
        await admin.send(settlementRoutes.statementPdf, { params, query: { copy: 'internal' } })
      ).bytes.toString('base64'),
    ];
    const before = await view();

    for (const { id } of saved) {
      for (const name of ['update', 'withdraw', 'approve', 'reject']) {
        const reply = await admin.send(costLineRoutes[name], {
          params: { id },
          body: { quantity: '7', reason: 'Late' },
        });
        expect(reply.error.code).toBe('order_settled');
      }
    }
    await admin.call(customerRoutes.update, {
      params: { id: customer.id },
      body: { name: `Renamed ${serial}` },
    });
    await admin.call(settlementRoutes.addNote, {
      body: {
        workOrderId: params.id,
        kind: 'debit',
        category: 'travel',
        payer: 'contract',
        amount: '5',
        reason: 'Toll',
      },
    });
    const ofOrder = sql`where work_order_id = ${params.id}`;
    for (const statement of [
      ...['cost_lines', 'statements', 'cost_notes']
        .map(sql.raw)
        .flatMap((table) => [
          sql`update ${table} set id = id ${ofOrder}`,
          sql`delete from ${table} ${ofOrder}`,
          sql`truncate ${table}`,
        ]),
      sql`insert into cost_lines select * from cost_lines ${ofOrder}`,
    ]) {
      await expect(server.ctx.db.execute(statement)).rejects.toMatchObject({
        cause: { message: expect.stringContaining('settled costs cannot be changed') },
      });
    }
    expect(await view()).toEqual(before);
  });
  await fc.assert(frozen, { seed: 7, numRuns: 3, endOnFailure: true });
});

test('an export has stable ids, keeps text as text, and counts notes on their own day', async () => {
  const { params, saved, customer, machine } = await settledOrder([line('customer', 10_000)]);
  const settledOn = calendarDateAt(company.server.ctx.now(), 'Asia/Shanghai');
  const nextDay = plusDays(settledOn, 1);
  company.server.clock.set(`${nextDay}T00:30:00+08:00`);
  const note = await company.dispatcher.call(settlementRoutes.addNote, {
    body: {
      workOrderId: params.id,
      kind: 'credit',
      category: 'labour',
      payer: 'customer',
      amount: '12,5',
      reason: 'Late',
    },
  });
  const query = { kind: 'customers', group: customer.id };
  const { totals, csv, xlsx } = await reported(query);
  expect(totals).toEqual(thrice(8750));
  expect(csv.map((row) => row['Line id'])).toEqual([saved[0].id, note.id]);
  expect(csv[1]).toMatchObject({
    Date: nextDay,
    Document: note.number,
    Customer: `'${customer.name}`,
  });
  expect(xlsx[0]).toMatchObject({ Customer: customer.name, Model: machine.model });
  expect((await reported({ ...query, to: settledOn })).totals).toEqual(thrice(10_000));
  expect((await reported({ ...query, from: nextDay, to: nextDay })).totals).toEqual(thrice(-1250));
});

test('an approval undone in a later period is reversed there, so nothing is paid twice', async () => {
  const { dispatcher, server } = company;
  const machine = await company.addMachine({ model: 'Reopened' });
  const order = await company.addOrder('accepted', { equipmentId: machine.id });
  const startNextDay = () => {
    const day = plusDays(calendarDateAt(server.ctx.now(), 'Asia/Shanghai'), 1);
    server.clock.set(`${day}T09:00:00+08:00`);
    return day;
  };
  const first = startNextDay();
  const receipt = { category: 'travel', payer: 'warranty', paidByEngineer: true, quantity: '1' };
  const { id } = await dispatcher.call(costLineRoutes.create, {
    body: { ...receipt, workOrderId: order.id, unitPrice: '1000' },
  });
  const change = (name, body = {}) =>
    dispatcher.call(costLineRoutes[name], { params: { id }, body });
  await change('approve');
  await change('update', { unitPrice: '100' });
  await change('approve');
  const kinds = [{ kind: 'reimbursements' }, { kind: 'warranty', group: 'Reopened' }];
  const reports = (from, to = from) =>
    Promise.all(kinds.map((kind) => reported({ ...kind, from, to })));
  const paid = await reports(first);
  expect(paid.map(({ csv }) => csv.map((row) => row.Amount))).toEqual([['100.00'], ['100.00']]);

  const second = startNextDay();
  await change('update', { unitPrice: '120' });
  await change('approve');
  const third = startNextDay();
  await change('update', { note: 'Not ours' });
  await change('withdraw');

  expect(await reports(first)).toEqual(paid);
  for (const { totals, xlsx } of await reports(second)) {
    expect(totals).toEqual(thrice(2000));
    expect(xlsx).toMatchObject([
      { 'Line id': id, Item: expect.stringContaining('undone'), Quantity: -1, Amount: -100 },
      { 'Line id': id, Quantity: 1, Amount: 120 },
    ]);
  }
  for (const { totals } of await reports(third)) expect(totals).toEqual(thrice(-12_000));
  for (const { csv } of await reports(first, third)) expect(csv).toEqual([]);
});

test('an export of several pages holds each line once, also those approved in one instant', async () => {
  const machine = await company.addMachine({ model: 'Paged' });
  const order = await company.addOrder('new', { equipmentId: machine.id });
  await company.server.ctx.db.execute(sql`
    insert into cost_lines (id, org_id, work_order_id, category, quantity, unit_price, amount,
      payer, status, created_by, created_at, decided_at)
    select gen_random_uuid(), ${company.orgId}, ${order.id}, 'travel', 1, 0.01, 0.01,
      'warranty', 'approved', ${company.engineer.id}, now(), now() from generate_series(1, 2100)`);
  const { totals, csv } = await reported({ kind: 'warranty', group: 'Paged' });
  expect(totals).toEqual(thrice(2100));
  expect(csv[0]).toMatchObject({ 'Work order': order.number, Customer: company.plant.name });
  expect(new Set(csv.map((row) => row['Line id'])).size).toBe(2100);
});
