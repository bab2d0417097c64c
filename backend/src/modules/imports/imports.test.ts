import {
  customerRoutes,
  equipmentRoutes,
  faultEntryRoutes,
  IMPORT_MAX_BYTES,
  importKinds,
  importReportSchema,
  importRoutes,
  listExportRoutes,
  partRoutes,
  stockRoutes,
  type ImportKind,
} from '@after-sales/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createCompany,
  formWith,
  startServer,
  testPhoto,
  type Company,
  type TestServer,
} from '../../testing';
import { machinesChanged } from '../equipment/service';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startServer()));
beforeEach(async () => void (company = await createCompany(server)));
afterAll(() => server.close());

type Query = Record<string, string | boolean>;
const send = (kind: ImportKind, file: string | Uint8Array, query: Query = {}) =>
  company.admin.send(importRoutes[kind], { query, body: formWith(file, 'list.csv') });
const run = async (...upload: Parameters<typeof send>) =>
  importReportSchema.parse((await send(...upload)).body);
const machines = async () => (await company.admin.call(equipmentRoutes.list)).items;
const parts = async () => (await company.admin.call(partRoutes.list)).items;

const MACHINES = `serialNo,model,customer,installDate,maintenanceIntervalDays
00417,VMC-850,harbour  precision,2024-05-02,90
A-2,CK6150,Delta Gears,,
A-3,CK6150,DELTA GEARS,,180`;

describe('machines', () => {
  test('a dry run tells what would happen and saves nothing', async () => {
    const report = await run('equipment', MACHINES, { dryRun: true });
    expect(report).toMatchObject({ saved: false, created: 3, updated: 0, errors: [] });
    expect(report.alsoCreated).toEqual({ count: 1, names: ['Delta Gears'] });
    expect(report.preview[0]?.values).toMatchObject({ serialNo: '00417' });
    expect(await machines()).toEqual([]);
  });

  test('importing again updates, keeps QR tokens and leaves alone what is blank', async () => {
    const changed: string[][] = [];
    machinesChanged.on(server.ctx, async ({ ids }) => void changed.push(ids));
    expect(await run('equipment', MACHINES)).toMatchObject({ saved: true, created: 3 });
    const [first, ...others] = await machines();
    expect(first).toMatchObject({ customerId: company.plant.id, installDate: '2024-05-02' });

    const edited = MACHINES.replace('VMC-850', 'VMC-1060').replace('2024-05-02', '');
    expect(await run('equipment', edited)).toMatchObject({ created: 0, updated: 3 });
    expect(await machines()).toEqual([{ ...first, model: 'VMC-1060' }, ...others]);
    expect(changed.map((ids) => ids.length)).toEqual([3, 1]);
  });

  test('one bad row saves nothing, and each is named with its cause', async () => {
    const report = await run(
      'equipment',
      `${MACHINES}\n\nA-4,,New Co,2024-02-30,0\na-2,X,New Co,,`
    );
    expect(report).toMatchObject({ saved: false, created: 0, updated: 0 });
    expect(report.errors).toEqual([
      {
        row: 6,
        message:
          'Model: This is required. Install date “2024-02-30”: Enter a real date. ' +
          'Maintenance interval (days) “0”: Must be at least 1.',
      },
      { row: 7, message: 'Row 3 is the same record.' },
    ]);
    expect(await machines()).toEqual([]);
    expect((await company.admin.call(customerRoutes.list)).items).toHaveLength(1);
  });

  test('an ambiguous day and month is refused until the order is given', async () => {
    const file = 'serialNo,model,customer,warrantyEnd\nA-1,X,Delta,02/05/2027';
    const refused = await run('equipment', file);
    expect(refused.errors[0]?.message).toContain('Day and month cannot be told apart');
    expect(refused.questions).toMatchObject([{ option: 'dateOrder', open: true }]);

    const body = formWith(file, 'list.csv');
    body.append('dateOrder', 'dmy');
    await company.admin.send(importRoutes.equipment, { body });
    expect(await machines()).toMatchObject([{ warrantyEnd: '2027-05-02' }]);
  });

  test('columns can be re-mapped by heading or position, or skipped', async () => {
    const file = 'Plate,Kind,Owner,Location\nA-1,VMC-850,Delta,Hall 2';
    expect((await run('equipment', file)).errors).toHaveLength(3);
    const mapping = { serialNo: 'plate', model: 1, customer: 'Owner', location: null };
    await run('equipment', file, { mapping: JSON.stringify(mapping) });
    expect(await machines()).toMatchObject([{ serialNo: 'A-1', model: 'VMC-850', location: null }]);
  });

  test('a name that two customers share is not guessed', async () => {
    const namesake = { name: company.plant.name };
    await company.admin.call(customerRoutes.create, { body: namesake });
    expect((await run('equipment', MACHINES)).errors).toMatchObject([{ row: 2 }]);
    expect((await run('customers', `name\n${namesake.name}`)).errors).toMatchObject([{ row: 2 }]);
  });

  test("the same file sent twice at once is not doubled, and others' machines are untouched", async () => {
    const other = await createCompany(server);
    const theirs = await other.addMachine({ serialNo: 'A-2' });
    const reports = await Promise.all([run('equipment', MACHINES), run('equipment', MACHINES)]);
    expect(reports.map(({ created }) => created).sort()).toEqual([0, 3]);
    expect((await other.admin.call(equipmentRoutes.list)).items).toEqual([theirs]);
  });

  test('more rows than one statement holds all arrive', async () => {
    const rows = Array.from({ length: 5001 }, (_, at) => `S${at},VMC-850,Plant ${at % 50}`);
    const file = ['serialNo,model,customer', ...rows].join('\n');
    expect(await run('equipment', file)).toMatchObject({ created: 5001 });
    expect(await run('equipment', file, { dryRun: true })).toMatchObject({ updated: 5001 });
  });

  test('a repeat at the end of a long file undoes all that came before it', async () => {
    const rows = Array.from({ length: 2100 }, (_, at) => `S${at},VMC-850,Plant ${at}`);
    const file = ['serialNo,model,customer', ...rows, 's7,CK6150,Delta'].join('\n');
    const errors = [{ row: 2102, message: 'Row 9 is the same record.' }];
    const preview = await run('equipment', file, { dryRun: true });
    expect(preview).toMatchObject({ created: 2100, alsoCreated: { count: 2100 }, errors });
    expect(await run('equipment', file)).toMatchObject({ saved: false, created: 0, errors });
    expect(await machines()).toEqual([]);
    expect((await company.admin.call(customerRoutes.list)).items).toHaveLength(1);
  });
});

const PARTS = `code;name;category;unitPrice;stock
B-1;Bearing;Spindle / Bearings;1.280,50;5
F-1;Filter;;12,5;0`;

test('parts get their categories, and their stock through moves', async () => {
  const report = await run('parts', PARTS);
  expect(report.alsoCreated.names).toEqual(['Spindle', 'Spindle / Bearings']);
  await run('parts', PARTS.replace(';5\n', ';3\n').replace('Spindle / ', ''));
  const [bearing, filter] = await parts();
  expect(bearing).toMatchObject({ categoryName: 'Bearings', unitPrice: '1280.50', stock: 3 });
  expect(filter).toMatchObject({ categoryId: null, unitPrice: '12.50', stock: 0 });
  const moves = await company.admin.call(stockRoutes.moves);
  expect(moves.items.map(({ reason, delta }) => [reason, delta])).toEqual([
    ['adjust', -2],
    ['receive', 5],
  ]);
});

test('a symptom may have several causes, and a changed fix updates its entry', async () => {
  const file =
    '故障现象,故障原因,解决方法,标签\n主轴异响,轴承磨损,更换,主轴、轴承\n主轴异响,皮带松动,张紧,';
  expect(await run('fault-entries', file)).toMatchObject({ created: 2 });
  await run('fault-entries', file.replace('更换', '更换前轴承'));
  const { items } = await company.admin.call(faultEntryRoutes.list, { query: { q: '轴承' } });
  expect(items).toMatchObject([{ fix: '更换前轴承', tags: ['主轴', '轴承'], draft: false }]);
});

describe.each([
  ['xlsx', 'en'],
  ['csv', 'zh'],
])('an export as %s in %s', (format, language) => {
  test('imports again and changes nothing', async () => {
    const { admin } = company;
    await run('equipment', MACHINES);
    await run('parts', PARTS);
    for (const name of ['=1+1', '=1+1', 'Müller; "Söhne",\n北京']) {
      const body = { name, contactPhone: '+8613800001111', active: false };
      const { id } = await admin.call(customerRoutes.create, { body });
      await company.addMachine({ customerId: id, warrantyEnd: '2027-01-02', model: '-007' });
      const entry = { symptom: name, cause: '1/2', fix: '@home', tags: ['a, b', 'c'] };
      await admin.call(faultEntryRoutes.create, { body: entry });
    }
    const everything = () =>
      Promise.all(
        [
          customerRoutes,
          equipmentRoutes,
          partRoutes,
          faultEntryRoutes,
          { list: stockRoutes.moves },
        ].map(async ({ list }) => (await admin.send(list)).body)
      );
    const before = await everything();
    const counts = { customers: 5, equipment: 6, parts: 2, 'fault-entries': 3 };
    for (const kind of importKinds) {
      const headers = { 'accept-language': language };
      const { bytes } = await admin.send(listExportRoutes[kind], { query: { format } }, headers);
      const report = await run(kind, bytes);
      expect(report).toMatchObject({ errors: [], created: 0, updated: counts[kind] });
      expect(Object.values(report.mapping)).not.toContain(null);
    }
    expect(await everything()).toEqual(before);
  });
});

test('what is no spreadsheet, is too large, or comes from the wrong role is refused', async () => {
  expect((await send('customers', await testPhoto())).status).toBe(415);
  expect((await send('customers', '')).status).toBe(400);
  expect((await send('customers', 'name\nA', { mapping: '{"name":9}' })).status).toBe(400);
  expect((await send('customers', 'name\nA', { encoding: 'klingon' })).status).toBe(400);
  expect((await send('customers', 'a'.repeat(IMPORT_MAX_BYTES + 1))).status).toBe(413);
  const body = formWith(PARTS, 'parts.csv');
  expect((await company.dispatcher.send(importRoutes.parts, { body })).status).toBe(403);
  expect((await company.storekeeper.send(importRoutes.parts, { body })).status).toBe(200);
});
