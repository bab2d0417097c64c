import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  checklistRoutes,
  costLineRoutes,
  customerRoutes,
  equipmentRoutes,
  orderRoutes,
  orderTypes,
  organisationRoutes,
  partCategoryRoutes,
  partRequestRoutes,
  partRoutes,
  recordRoutes,
  reportRoutes,
  type Order,
  type OrderType,
} from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { mediaPath } from '../../core/disk';
import { newId } from '../../core/tokens';
import {
  completeOrder,
  createCompany,
  pdfText,
  startCompany,
  type Client,
  type Company,
} from '../../testing';
import { removeFile } from '../media/service';
import { hashOf } from './hash';

let company: Company;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.server.close());

const at = ({ id }: { id: string }) => ({ params: { workOrderId: id } });
const recordOf = (order: Order, as: Client = company.dispatcher) =>
  as.call(recordRoutes.get, at(order));
const pdfOf = async (order: Order, as: Client, query = {}) =>
  (await as.send(recordRoutes.pdf, { ...at(order), query })).bytes;
const byLink = (url = '', suffix = '') =>
  company.server.anonymous.send({ method: 'GET', path: new URL(url).pathname + suffix });
const idsFor = async (as: Client, query: object) =>
  (await as.call(recordRoutes.list, { query })).items.map(({ id }) => id);
const addCustomer = (name: string) => company.admin.call(customerRoutes.create, { body: { name } });

describe('freezing', () => {
  const ownText: Record<OrderType, string> = {
    installation: 'Fit a dryer to the compressed air line',
    repair: 'Drive fan clogged with oil mist|Gripper bent by a long tool',
    upgrade: 'V4.6',
    maintenance: 'Slideway oil ISO VG 68',
    inspection: 'Y axis way cover is dented and drags',
    testing: 'Laser interferometer and ballbar',
    training: 'Li Na',
    complaint: 'The part was out of stock',
  };

  test.each(orderTypes)('a completed %s order is a record of its type', async (type) => {
    const order = await company.addOrder('in_progress', { type });
    expect((await company.dispatcher.send(recordRoutes.get, at(order))).status).toBe(404);
    await completeOrder(company, order);

    const record = await recordOf(order);
    expect(record).toMatchObject({ type, number: order.number, engineerName: 'Eli Engineer' });
    expect(record.contentHash).toBe(hashOf(record.snapshot));
    const text = await pdfText(await pdfOf(order, company.customer));
    expect(text.toLowerCase()).toContain(`${type} record`);
    expect(text).toMatch(new RegExp(ownText[type]));
    expect(text).toContain(record.snapshot.report.checklist.groups[0]?.rows[0]?.label.en);
    expect(text).not.toContain('Not checked');
  });

  test('with only a resolution, it claims no check and no signature', async () => {
    const order = await company.addOrder('completed', { type: 'maintenance' });
    const text = await pdfText(await pdfOf(order, company.dispatcher));
    expect(text).toContain('Replaced the front bearing');
    expect(text).toContain('Not checked');
    expect(text).toContain('Not signed');
    expect(text).not.toMatch(/\bOK\b/);
  });

  test('it names the parts that stayed on the machine', async () => {
    const { storekeeper, engineer } = company;
    const order = await company.addOrder('in_progress');
    const category = await storekeeper.call(partCategoryRoutes.create, {
      body: { name: 'Bearings' },
    });
    const part = { code: 'B-7014', name: 'Spindle bearing', unit: 'pcs' };
    const { id: partId } = await storekeeper.call(partRoutes.create, {
      body: { ...part, categoryId: category.id, unitPrice: '120.00', stock: 5, minStock: 0 },
    });
    const { id } = await engineer.call(partRequestRoutes.create, {
      body: { partId, quantity: 3, workOrderId: order.id },
    });
    await storekeeper.call(partRequestRoutes.issue, { params: { id } });
    await storekeeper.call(partRequestRoutes.return, { params: { id }, body: { quantity: 1 } });
    await completeOrder(company, order);
    expect((await recordOf(order)).snapshot.parts).toEqual([{ ...part, quantity: 2 }]);
    expect(await idsFor(company.customer, { q: 'B-7014' })).toEqual([order.id]);
  });

  test('later edits change neither the record, its hash nor its PDF', async () => {
    const own = await createCompany(company.server);
    const order = await completeOrder(own, await own.addOrder('in_progress', { type: 'testing' }));
    const before = await recordOf(order, own.admin);
    const printed = await pdfOf(order, own.admin);

    await own.admin.call(customerRoutes.update, { params: own.plant, body: { name: 'Renamed' } });
    await own.admin.call(equipmentRoutes.update, {
      params: { id: order.equipmentId ?? '' },
      body: { model: 'Other', serialNo: 'OTHER-1', warrantyEnd: '2040-01-01' },
    });
    await own.admin.call(organisationRoutes.updateOrganisation, {
      body: { name: 'Merged Ltd', timeZone: 'Europe/Berlin' },
    });
    const label = { en: 'New', zh: '新' };
    await own.admin.call(checklistRoutes.publish, {
      body: { type: 'testing', groups: [{ label, rows: [{ key: 'new', kind: 'check', label }] }] },
    });

    expect(await recordOf(order, own.admin)).toEqual(before);
    expect((await pdfOf(order, own.admin)).equals(printed)).toBe(true);
    const firstPrintedNow = await pdfText(await pdfOf(order, own.admin, { copy: 'internal' }));
    expect(firstPrintedNow).toContain('Harbour Precision');
    expect(firstPrintedNow).not.toMatch(/Renamed|OTHER-1|Merged/);
  });

  test('the database refuses to change it, and verification finds a changed file', async () => {
    const { ctx } = company.server;
    const key = await company.uploadPhoto(company.engineer);
    const order = await company.addOrder('in_progress');
    await completeOrder(company, order, { signatureKey: key, signerName: 'Lin Wei' });

    for (const statement of [
      `update records set resolution = 'x'`,
      'delete from records',
      'truncate records cascade',
      'truncate media_files cascade',
      `update record_annexes set kind = 'x'`,
      'delete from record_annexes',
      'truncate record_annexes',
      'delete from record_files',
      `update media_files set sha256 = 'x' where id = '${key}'`,
      `delete from media_files where id = '${key}'`,
    ]) {
      const error = await ctx.db.execute(sql.raw(statement)).catch((thrown) => thrown);
      expect(String(error.cause ?? error), statement).toContain('The archive is read-only');
    }
    await expect(removeFile(ctx, company, key)).rejects.toThrow();

    const verify = () => company.customer.call(recordRoutes.verify, at(order));
    expect(await verify()).toEqual({ intact: true, snapshotIntact: true, damagedFiles: 0 });
    const original = await readFile(mediaPath(ctx, key));
    await writeFile(mediaPath(ctx, key), 'something else');
    expect(await verify()).toEqual({ intact: false, snapshotIntact: true, damagedFiles: 1 });
    await writeFile(mediaPath(ctx, key), original);

    await ctx.transaction(async () => {
      await ctx.db.execute(sql`alter table records disable trigger records_read_only`);
      await ctx.db.execute(
        sql`update records set snapshot = snapshot || '{"resolution": "x"}' where id = ${order.id}`
      );
      await ctx.db.execute(sql`alter table records enable trigger records_read_only`);
    });
    expect(await verify()).toEqual({ intact: false, snapshotIntact: false, damagedFiles: 0 });
  });
});

describe('copies and annexes', () => {
  test("the customer's copy holds nothing internal, by any way to it", async () => {
    const { engineer, dispatcher, customer } = company;
    const order = await company.addOrder('in_progress');
    const secretPhoto = await company.uploadPhoto(engineer);
    const note = { kind: 'progress', text: 'Secretly crashed', internal: true };
    await company.step(engineer, order.id, { ...note, photoKeys: [secretPhoto] });
    const line = { workOrderId: order.id, category: 'labour', quantity: '1' } as const;
    for (const [payer, unitPrice] of [
      ['goodwill', '777.77'],
      ['customer', '100.00'],
    ] as const) {
      const { id } = await dispatcher.call(costLineRoutes.create, {
        body: { ...line, unitPrice, payer, payerReason: 'Agreed' },
      });
      await dispatcher.call(costLineRoutes.approve, { params: { id }, body: {} });
    }
    const { trackingUrl } = await completeOrder(company, order, {
      resolution: 'Fixed <b>well</b>',
    });
    await company.step(customer, order.id, {
      kind: 'rated',
      timeliness: 5,
      quality: 4,
      attitude: 3,
    });
    await company.step(dispatcher, order.id, { kind: 'settled' });
    await dispatcher.call(recordRoutes.correct, {
      ...at(order),
      body: { text: 'Secretly our fault', reason: 'Review', internal: true },
    });

    const internals = ['Secretly crashed', 'Secretly our fault', '121.5', '777.77', '877.77'];
    const internal = await pdfText(await pdfOf(order, engineer, { copy: 'internal' }));
    for (const text of internals) expect(internal).toContain(text);

    const page = (await byLink(trackingUrl, '/record')).text;
    expect(page).toContain('Fixed &lt;b>well');
    const pdfs = [
      await pdfOf(order, customer, { copy: 'internal' }),
      await pdfOf(order, dispatcher),
      (await byLink(trackingUrl, '/record.pdf')).bytes,
      (await customer.send(recordRoutes.historyPdf, { params: { id: order.equipmentId ?? '' } }))
        .bytes,
    ];
    for (const bytes of pdfs) expect(bytes.includes('/DCTDecode')).toBe(false);
    const json = JSON.stringify(await recordOf(order, customer));
    for (const copy of [page, json, ...(await Promise.all(pdfs.map(pdfText)))]) {
      expect(copy).toContain('100.00');
      for (const text of [...internals, secretPhoto]) expect(copy).not.toContain(text);
    }
    expect(await idsFor(customer, { q: 'secretly' })).toEqual([]);
    const kinds = (await recordOf(order)).annexes.map(({ kind }) => kind);
    expect(kinds).toEqual(['rating', 'settlement', 'correction']);
  });

  test("a manager's correction is annexed once, and makes a new version of the PDF", async () => {
    const order = await company.addOrder('completed');
    const { contentHash } = await recordOf(order);
    await pdfOf(order, company.customer);
    const body = { id: newId(), text: 'It was the rear bearing', reason: 'Typing error' };
    const correct = (as: Client, sent: object = body) =>
      as.send(recordRoutes.correct, { ...at(order), body: sent });

    expect((await correct(company.engineer)).status).toBe(403);
    expect((await correct(company.dispatcher, { text: 'x' })).error?.fields).toHaveProperty(
      'reason'
    );
    await correct(company.dispatcher);
    await correct(company.dispatcher);
    expect(await recordOf(order, company.customer)).toMatchObject({
      contentHash,
      resolution: 'Replaced the front bearing',
      annexes: [{ kind: 'correction', authorName: 'Dana Dispatcher' }],
    });
    expect(await pdfText(await pdfOf(order, company.customer))).toContain(body.text);
  });

  test("only the order's own link opens its record, once it is completed", async () => {
    const { qrToken } = await company.addMachine();
    const report = () =>
      company.server.anonymous.call(reportRoutes.submit, {
        params: { qrToken },
        body: {
          contactName: 'Lin',
          contactPhone: '13800001111',
          faultType: 'other',
          description: 'It will not start',
        },
      });
    const [first, repeat] = [await report(), await report()];
    expect((await byLink(first.trackingUrl, '/record')).status).toBe(404);
    const { items } = await company.dispatcher.call(orderRoutes.list, {
      query: { q: first.orderNumber },
    });
    const id = items[0]?.id ?? '';
    await company.step(company.dispatcher, id, {
      kind: 'dispatched',
      assigneeId: company.engineer.id,
    });
    for (const kind of ['accepted', 'check_in', 'completed']) {
      await company.step(company.engineer, id, { kind, resolution: 'Reset the breaker' });
    }

    expect((await byLink(first.trackingUrl)).text).toContain('/record.pdf');
    expect((await byLink(repeat.trackingUrl)).text).not.toContain('/record');
    for (const suffix of ['/record', '/record.pdf']) {
      expect((await byLink(first.trackingUrl, suffix)).status).toBe(200);
      expect((await byLink(repeat.trackingUrl, suffix)).status).toBe(404);
    }
  });
});

describe('finding records', () => {
  test('by machine, type, day, customer, number and text, in pages', async () => {
    const plant = await addCustomer('沈阳精密机械有限公司');
    const machine = await company.addMachine({ customerId: plant.id, serialNo: 'HT-77041' });
    const resolution = '更换主轴轴承，跳动 ≤ 5 µm，Ø40';
    const { clock } = company.server;
    // Half an hour either side of midnight in Shanghai.
    const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
    const finish = async (type: OrderType, time: string, completion = {}) => {
      clock.set(`${tomorrow}T${time}:00Z`);
      const order = await company.addOrder('in_progress', { type, equipmentId: machine.id });
      return completeOrder(company, order, completion);
    };
    const repair = await finish('repair', '15:30', { resolution });
    const testing = await finish('testing', '16:30');

    const find = (query: object) => idsFor(company.dispatcher, query);
    const both = [testing.id, repair.id];
    expect(await find({ equipmentId: machine.id })).toEqual(both);
    expect(await find({ customerId: plant.id, type: 'repair' })).toEqual([repair.id]);
    expect(await find({ customerId: plant.id, from: tomorrow, to: tomorrow })).toEqual([repair.id]);
    for (const q of ['精密', 'ht-77041', '77041']) expect(await find({ q })).toEqual(both);
    for (const q of ['轴承', repair.number]) expect(await find({ q })).toEqual([repair.id]);
    expect(await find({ q: 'ballbar 沈阳' })).toEqual([testing.id]);
    expect(await find({ q: `%' & !` })).toEqual([]);
    for (const filter of [{ equipmentId: machine.id }, { q: '精密' }]) {
      const query = { ...filter, limit: 1 };
      const { items, nextCursor } = await company.dispatcher.call(recordRoutes.list, { query });
      expect([items[0]?.id, ...(await find({ ...query, cursor: nextCursor }))]).toEqual(both);
      expect(await find({ ...query, sort: 'completedAt' })).toEqual([repair.id]);
    }

    const text = await pdfText(await pdfOf(repair, company.dispatcher, { lang: 'zh' }));
    for (const expected of ['维修记录', plant.name, resolution]) {
      expect(text.normalize('NFKC')).toContain(expected.normalize('NFKC'));
    }
  });

  test('engineers reach the records of machines they were sent to, and others none', async () => {
    const order = await company.addOrder('completed');
    const equipmentId = order.equipmentId ?? '';
    const colleague = await company.addUser('engineer', 'Noor');
    const stranger = await company.addUser('customer', 'Kim', (await addCustomer('Other')).id);
    const outsider = (await createCompany(company.server)).admin;
    for (const as of [colleague, stranger, outsider]) {
      expect(await idsFor(as, {})).toEqual([]);
      for (const route of [recordRoutes.get, recordRoutes.pdf, recordRoutes.verify]) {
        expect((await as.send(route, at(order))).status).toBe(404);
      }
      for (const route of [recordRoutes.history, recordRoutes.historyPdf]) {
        expect((await as.send(route, { params: { id: equipmentId } })).status).toBe(404);
      }
    }
    const next = await company.addOrder('new', { equipmentId });
    await company.step(company.dispatcher, next.id, {
      kind: 'dispatched',
      assigneeId: colleague.id,
    });
    expect(await idsFor(colleague, {})).toEqual([order.id]);
  });

  test("a machine's history adds its records up, and stays with the customer who had it", async () => {
    const { id } = await company.addMachine({ maintenanceIntervalDays: 90 });
    const orders = [];
    for (const type of ['installation', 'repair', 'testing'] as const) {
      orders.push(
        await completeOrder(
          company,
          await company.addOrder('in_progress', { type, equipmentId: id })
        )
      );
    }
    const params = { id };
    const history = await company.customer.call(recordRoutes.history, { params });
    expect(history).toMatchObject({ records: 3, repairs: 1, downtimeMinutes: 870 });
    const text = await pdfText(
      (await company.customer.send(recordRoutes.historyPdf, { params })).bytes
    );
    for (const expected of [
      'Next maintenance',
      '14 h 30 min',
      'SINUMERIK 828D',
      'Spindle run-out',
    ]) {
      expect(text).toContain(expected);
    }
    for (const order of orders) expect(text).toContain((await recordOf(order)).contentHash);

    const buyer = await addCustomer('Second-hand buyer');
    await company.admin.call(equipmentRoutes.update, { params, body: { customerId: buyer.id } });
    const newOwner = await company.addUser('customer', 'Bo', buyer.id);
    expect(await newOwner.call(recordRoutes.history, { params })).toMatchObject({
      records: 0,
      accuracy: [],
    });
  });
});

test('each emoji prints as one stand-in, and ticks and crosses keep their meaning', async () => {
  const order = await company.addOrder('completed', {
    description: 'Oil ✅ belt ❌ 1️⃣ ⚠️ crew 👨‍👩‍👧‍👦 in 🇨🇳 好👍🏽',
  });
  expect(await pdfText(await pdfOf(order, company.customer))).toContain(
    'Oil ✓ belt × 1 ⚠ crew [emoji] in [emoji] 好[emoji]'
  );
});

test('a PDF unused for 30 days is pruned, and is drawn the same when it is next wanted', async () => {
  const { ctx } = company.server;
  const folder = join(ctx.settings.DATA_DIR, 'cache', 'records');
  const keptFor = async ({ id }: Order) =>
    (await readdir(folder, { recursive: true })).filter((name) => name.includes(id));
  const [unused, reprinted] = [
    await company.addOrder('completed'),
    await company.addOrder('completed'),
  ];
  const printed = await pdfOf(unused, company.customer);
  await pdfOf(reprinted, company.customer);
  const longAgo = new Date(ctx.now().getTime() - 31 * 24 * 3_600_000);
  for (const name of [...(await keptFor(unused)), ...(await keptFor(reprinted))]) {
    await utimes(join(folder, name), longAgo, longAgo);
  }
  await pdfOf(reprinted, company.customer);

  await ctx.jobs.run('prune PDFs');
  expect(await keptFor(unused)).toHaveLength(0);
  expect(await keptFor(reprinted)).toHaveLength(1);
  expect((await pdfOf(unused, company.customer)).equals(printed)).toBe(true);
});
