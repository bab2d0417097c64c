import {
  checklistRoutes,
  equipmentRoutes,
  faultEntryRoutes,
  notificationRoutes,
  orderTypes,
  recordRoutes,
  taskReportRoutes,
} from '@after-sales/contract';
import { builtInChecklist, calendarDateAt, plusMonths } from '@after-sales/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCompany, startCompany } from '../../testing';
import { machineFactsOf, sampleReport } from './service';

let company;
beforeAll(async () => void (company = await startCompany()));
afterAll(() => company.server.close());

const now = () => company.server.ctx.now().toISOString();
const today = () => calendarDateAt(now(), 'Asia/Shanghai');
const params = ({ id }) => ({ params: { id } });
const begin = (type, machine) => company.addOrder('on_site', { type, equipmentId: machine.id });
const kitOf = (order) => company.engineer.call(taskReportRoutes.kit, params(order));
const reread = (machine) => company.admin.call(equipmentRoutes.get, params(machine));
const factsOf = (machine) =>
  machineFactsOf(company.server.ctx, { role: 'admin', orgId: company.orgId }, machine.id);
const saveDraft = (order, body, as = company.engineer) =>
  as.send(taskReportRoutes.saveDraft, { ...params(order), body });

/** Everyone uses the app afterwards, which keeps them signed in. */
async function letDaysPass(days) {
  company.server.clock.advance(days * 24);
  for (const role of ['admin', 'dispatcher', 'engineer', 'customer']) {
    await company[role].call(notificationRoutes.unread);
  }
}

async function finish(order, report, rest = {}) {
  const event = { kind: 'completed', resolution: 'Done', report, ...rest };
  const reply = await company.step(company.engineer, order.id, event);
  expect(reply.error).toBeUndefined();
  return reply.body;
}
const visit = async (type, machine, report, rest) =>
  finish(await begin(type, machine), report, rest);

describe('completing', () => {
  test.each(orderTypes)('%s: the filled report reaches the record', async (type) => {
    const report = sampleReport(type, builtInChecklist(type), () => 0.4);
    const order = await visit(type, await company.addMachine(), report);
    const record = await company.customer.call(recordRoutes.get, {
      params: { workOrderId: order.id },
    });
    expect(record.type).toBe(type);
    expect(record.snapshot.report).toMatchObject({ checklist: builtInChecklist(type), report });
  });

  test('an installation fills empty dates, starts both cycles and notes the controller', async () => {
    const machine = await company.addMachine();
    await visit('installation', machine, { fields: { acceptance: 'refused', controller: 'X' } });
    expect(await reread(machine)).toEqual(machine);

    await visit('installation', machine, { fields: { controller: '828D' } });
    expect(await reread(machine)).toMatchObject({
      installDate: today(),
      warrantyEnd: plusMonths(today(), 12),
      lastMaintenanceDate: today(),
      lastInspectionDate: today(),
    });
    expect((await factsOf(machine)).configuration).toMatchObject([{ version: '828D' }]);

    const dates = { installDate: '2020-01-01', warrantyEnd: '2021-01-01' };
    const moved = await company.addMachine(dates);
    await visit('installation', moved);
    expect(await reread(moved)).toMatchObject(dates);
  });

  test('a repair records downtime, flags a repeat and drafts a library entry', async () => {
    const machine = await company.addMachine({ model: 'CK-6140' });
    const fields = {
      alarmCode: 'SP9012',
      faultType: 'electrical',
      cause: 'wear',
      diagnosis: 'Brushes worn',
      stoppedAt: '2026-03-01T08:00:00+08:00',
      restoredAt: '2026-03-01T10:30:00+08:00',
    };
    const first = await visit('repair', machine, { hourMeter: '1204,5', fields });
    expect(first.faultType).toBe('electrical');
    const entry = await company.admin.call(
      faultEntryRoutes.get,
      params({ id: first.faultEntryId })
    );
    expect(entry).toMatchObject({
      model: 'CK-6140',
      cause: 'Brushes worn\nWear',
      fix: 'Done',
      tags: ['SP9012'],
      draft: true,
    });

    await letDaysPass(29);
    const second = await begin('repair', machine);
    expect(await kitOf(second)).toMatchObject({
      lastHourMeter: '1204.5',
      earlierRepairs: [{ number: first.number, alarmCode: 'SP9012' }],
    });
    const linked = await finish(second, { fields }, { faultEntryId: entry.id });
    expect(linked.faultEntryId).toBe(entry.id);
    expect(await kitOf(second)).toMatchObject({
      downtimeMinutes: 150,
      repeatOf: { number: first.number },
    });
    expect((await factsOf(machine)).downtimeMinutes).toBe(300);

    await letDaysPass(16);
    await letDaysPass(15);
    const third = await visit('repair', machine);
    expect(third.faultEntryId).toBeNull();
    expect(await kitOf(third)).toMatchObject({ downtimeMinutes: null, repeatOf: null });
  });

  test('an upgrade changes the configuration, unless it was rolled back or is old news', async () => {
    const machine = await company.addMachine();
    const upgrade = (toVersion, rolledBack = 'no') => ({
      fields: { item: 'software', toVersion, rolledBack },
    });
    const [late, at] = [await begin('upgrade', machine), now()];
    company.server.clock.advance(48);
    await visit('upgrade', machine, upgrade('V5'));
    await visit('upgrade', machine, upgrade('V6', 'yes'));
    await finish(late, upgrade('V4'), { at });
    expect((await factsOf(machine)).configuration).toMatchObject([{ version: 'V5' }]);
  });

  test.each([
    ['maintenance', 'lastMaintenanceDate'],
    ['inspection', 'lastInspectionDate'],
  ])('%s sets %s, and a late sync does not move it back', async (type, field) => {
    const machine = await company.addMachine();
    const [late, at] = [await begin(type, machine), now()];
    company.server.clock.advance(72);
    await visit(type, machine);
    await finish(late, undefined, { at });
    expect(await reread(machine)).toEqual({ ...machine, [field]: today() });
  });

  test('a finding graded "stop" tells dispatch', async () => {
    const findings = [
      { finding: 'Door interlock bridged', grade: 'stop' },
      { finding: 'Slight weep', grade: 'monitor' },
    ];
    const order = await visit('inspection', await company.addMachine(), { lists: { findings } });
    const { items } = await company.dispatcher.call(notificationRoutes.list);
    expect(items.filter(({ workOrderId }) => workOrderId === order.id)).toMatchObject([
      { title: expect.stringContaining('must be stopped'), body: 'Door interlock bridged' },
    ]);
  });

  test('a test joins the accuracy history and is shown beside the next', async () => {
    const machine = await company.addMachine();
    await visit('testing', machine, { rows: { spindleRunOut: { found: '0,02', left: '0,010' } } });
    const second = await visit('testing', machine, { rows: { spindleRunOut: { found: '0.011' } } });
    expect((await kitOf(second)).previous).toMatchObject({ spindleRunOut: { value: '0.010' } });
    const points = [
      { value: '0.010', passed: true },
      { value: '0.011', passed: false },
    ];
    expect((await factsOf(machine)).accuracy).toMatchObject([{ max: '0.010', points }]);
  });

  test("a training lists each person once among the customer's operators", async () => {
    const machine = await company.addMachine({ model: 'HMC-630' });
    const training = (result) => ({
      fields: { hours: '7,5' },
      lists: { attendees: [{ attendee: '王磊', role: 'operator', result }, {}] },
    });
    await visit('training', machine, training('needs_practice'));
    await visit('training', machine, training('passed'));
    const { items } = await company.dispatcher.call(
      taskReportRoutes.trainedOperators,
      params(company.plant)
    );
    expect(items.filter(({ model }) => model === 'HMC-630')).toMatchObject([
      { name: '王磊', role: 'operator', result: 'passed', hours: '7.5' },
    ]);
  });

  test.each(orderTypes)('%s: not resolved changes nothing', async (type) => {
    const machine = await company.addMachine();
    const report = sampleReport(type, builtInChecklist(type), () => 0.4);
    const order = await visit(type, machine, report, { outcome: 'not_resolved' });
    expect(order.faultEntryId).toBeNull();
    expect(await reread(machine)).toEqual(machine);
    expect(await factsOf(machine)).toMatchObject({
      configuration: [],
      downtimeMinutes: 0,
      accuracy: [],
    });
  });

  test('a complaint leaves the machine alone', async () => {
    const machine = await company.addMachine();
    await visit('complaint', machine, { fields: { upheld: 'yes' } });
    expect(await reread(machine)).toEqual(machine);
  });
});

describe('drafts', () => {
  test('a half-typed draft is saved, becomes the report, and is then locked', async () => {
    const order = await begin('testing', await company.addMachine());
    const draft = {
      hourMeter: '12,',
      fields: { ambient: '-', calibrationExpiry: '2027-0', instrument: 'cut \ud83d\0' },
      rows: { circularity: { found: '1e' } },
    };
    expect((await saveDraft(order, draft)).status).toBe(204);
    await finish(order);
    expect((await saveDraft(order, {})).error.code).toBe('order_closed');
    expect((await kitOf(order)).report).toMatchObject({
      ...draft,
      fields: { ...draft.fields, instrument: 'cut ' },
    });
  });

  test("only the order's engineer writes it, and outsiders cannot read it", async () => {
    const order = await company.addOrder('accepted');
    const colleague = await company.addUser('engineer', 'Other Engineer');
    const outsider = (await createCompany(company.server)).admin;
    const read = async (as) => (await as.send(taskReportRoutes.kit, params(order))).status;
    expect((await saveDraft(order, {}, colleague)).status).toBe(404);
    expect([await read(colleague), await read(outsider), await read(company.customer)]).toEqual([
      404, 404, 403,
    ]);
    const handover = { kind: 'dispatched', assigneeId: colleague.id };
    await company.step(company.dispatcher, order.id, handover);
    expect((await saveDraft(order, {})).error.code).toBe('order_reassigned');
  });
});

describe('checklists', () => {
  const label = (en) => ({ en, zh: '' });
  const bodyWith = (rows, model) => ({
    type: 'upgrade',
    model,
    groups: [{ label: label('Checks'), rows }],
  });
  const publish = (name, model) =>
    company.admin.call(checklistRoutes.publish, {
      body: bodyWith([{ key: 'a', kind: 'check', label: label(name) }], model),
    });
  const checklistOf = async (order) => (await kitOf(order)).checklist;

  test("an order takes its model's checklist, and keeps the version it started with", async () => {
    const machine = await company.addMachine({ model: 'GMC-2013' });
    const order = (status) =>
      company.addOrder(status, { type: 'upgrade', equipmentId: machine.id });
    const general = await publish('General');
    const first = await publish('First', 'gmc-2013');
    const [started, waiting, offline] = [
      await order('on_site'),
      await order('accepted'),
      await order('accepted'),
    ];
    const second = await publish('Second', 'GMC-2013');
    expect(second.version).toBe(2);
    expect(await checklistOf(started)).toEqual(first);
    expect(await checklistOf(waiting)).toEqual(second);

    await company.step(company.engineer, offline.id, { kind: 'check_in' });
    await finish(offline, { checklistId: first.id, rows: { a: { state: 'ok' } } });
    expect(await checklistOf(offline)).toEqual(first);

    await company.admin.call(checklistRoutes.withdraw, params(second));
    expect(await checklistOf(waiting)).toEqual(general);
    await company.admin.call(checklistRoutes.withdraw, params(general));
    const { items } = await company.admin.call(checklistRoutes.list);
    expect(items).toEqual(orderTypes.map(builtInChecklist));
  });

  test('reversed limits, repeated rows and other roles are refused', async () => {
    const send = (rows, as = company.admin) =>
      as.send(checklistRoutes.publish, { body: bodyWith(rows) });
    const row = { key: 'a', kind: 'measurement', label: label('Gap'), unit: 'mm', max: '0,5' };
    expect((await send([{ ...row, min: '1' }])).error.fields).toEqual({
      'groups.0.rows.0.max': 'The upper limit is below the lower one.',
    });
    expect((await send([row, row])).status).toBe(400);
    expect((await send([row], company.dispatcher)).status).toBe(403);
  });
});
