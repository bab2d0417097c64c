import {
  alertRoutes,
  customerRoutes,
  equipmentRoutes,
  notificationRoutes,
  orderRoutes,
} from '@after-sales/contract';
import { nextServiceDate, plusDays, serviceCycles } from '@after-sales/rules';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createCompany, startServer } from '../../testing';

const TODAY = '2027-03-10';
const day = (offset) => plusDays(TODAY, offset);

let server, company, dispatcher;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.set(`${TODAY}T12:00:00+08:00`);
  company = await createCompany(server);
  ({ dispatcher } = company);
});
afterAll(() => server.close());

const run = () => dispatcher.call(alertRoutes.run);
const list = async (query) => (await dispatcher.call(alertRoutes.list, { query })).items;
const edit = ({ id }, body) => dispatcher.call(equipmentRoutes.update, { params: { id }, body });
const digests = async () =>
  (await dispatcher.call(notificationRoutes.list)).items.filter(({ topic }) => topic === 'alerts');
const dueForMaintenance = { lastMaintenanceDate: day(-80), maintenanceIntervalDays: 90 };

async function machineWithAlert(fields = dueForMaintenance) {
  const machine = await company.addMachine(fields);
  await run();
  return [machine, (await list({ equipmentId: machine.id }))[0]];
}

test('Acceptance check 9: a maintenance alert opens once and completing the order closes it', async () => {
  const [machine] = await machineWithAlert();
  await run();
  expect(await list()).toMatchObject([{ kind: 'maintenance', state: 'open', dueDate: day(10) }]);

  const order = await company.addOrder('completed', {
    type: 'maintenance',
    equipmentId: machine.id,
  });
  expect(await list()).toMatchObject([{ state: 'acted', orderNumber: order.number }]);
  const after = await dispatcher.call(equipmentRoutes.get, { params: { id: machine.id } });
  expect(after.lastMaintenanceDate).toBe(TODAY);
  expect(await run()).toEqual({ opened: 0 });
});

test('each kind opens on its first lead day, with one digest for the run', async () => {
  await company.addMachine({ warrantyEnd: day(30) });
  await company.addMachine({ warrantyEnd: day(31) });
  await company.addMachine({ installDate: day(-61), inspectionIntervalDays: 60 });
  await company.addMachine({ maintenanceIntervalDays: 30 });
  await company.addMachine({ warrantyEnd: TODAY, active: false });

  expect(await run()).toEqual({ opened: 2 });
  expect(await list()).toMatchObject([
    { kind: 'inspection', dueDate: day(-1), group: 'overdue' },
    { kind: 'warranty', dueDate: day(30), group: 'soon' },
  ]);
  await run();
  expect(await digests()).toMatchObject([
    { title: '2 new service alerts', body: 'Warranty 1 · Inspection 1' },
  ]);

  const setLead = (warranty) => company.admin.call(alertRoutes.updateRules, { body: { warranty } });
  expect(await setLead(60)).toMatchObject({
    warranty: 60,
    maintenance: 30,
    inspection: 30,
    items: [
      { orgId: company.orgId, kind: 'warranty', leadDays: 60 },
      { leadDays: 30 },
      { leadDays: 30 },
    ],
  });
  expect(await dispatcher.call(alertRoutes.counts)).toEqual({ overdue: 1, soon: 1, later: 1 });
  await setLead(7);
  expect(await dispatcher.call(alertRoutes.counts)).toEqual({ overdue: 1, soon: 0, later: 0 });
});

test("the job runs once in each of the organisation's days", async () => {
  await company.addMachine({ warrantyEnd: day(30) });
  await server.ctx.jobs.run('alerts');
  await company.addMachine({ warrantyEnd: day(5) });

  server.clock.set(`${TODAY}T23:58:00+08:00`);
  await server.ctx.jobs.run('alerts');
  expect(await list()).toHaveLength(1);
  server.clock.set(`${day(1)}T00:00:00+08:00`);
  await server.ctx.jobs.run('alerts');
  expect(await list({ today: true })).toMatchObject([{ dueDate: day(5) }]);
});

test('a dismissed alert stays dismissed until the date changes', async () => {
  const [machine, { id }] = await machineWithAlert({ warrantyEnd: day(3) });
  await dispatcher.call(alertRoutes.dismiss, { params: { id } });
  await run();
  expect(await list()).toMatchObject([{ state: 'dismissed' }]);

  await edit(machine, { warrantyEnd: day(4) });
  await run();
  expect(await list({ state: 'open' })).toMatchObject([{ dueDate: day(4) }]);
  await edit(machine, { warrantyEnd: day(3) });
  expect(await list({ state: 'open' })).toEqual([]);
});

test('editing a machine moves or removes its open alert at once', async () => {
  const [machine] = await machineWithAlert();
  await edit(machine, { maintenanceIntervalDays: 100 });
  expect(await list()).toMatchObject([{ state: 'open', dueDate: day(20) }]);
  await edit(machine, { active: false });
  expect(await list()).toEqual([]);

  const [unused] = await machineWithAlert();
  await dispatcher.call(equipmentRoutes.remove, { params: { id: unused.id } });
  expect(await list()).toEqual([]);
});

test('an alert stays open through a planned, cancelled or unresolved order', async () => {
  const [machine, alert] = await machineWithAlert();
  const fields = { type: 'maintenance', equipmentId: machine.id, alertId: alert.id };
  const first = await company.addOrder('new', fields);
  expect(first.source).toBe('alert');
  expect(await list()).toMatchObject([{ state: 'open', workOrderId: first.id }]);

  await company.step(dispatcher, first.id, { kind: 'cancelled', text: 'Plant is closed' });
  expect(await list()).toMatchObject([{ state: 'open', workOrderId: null }]);

  const second = await company.addOrder('on_site', fields);
  const completion = { kind: 'completed', outcome: 'not_resolved', resolution: 'No filters' };
  const { body } = await company.step(company.engineer, second.id, completion);
  expect(await list()).toMatchObject([{ state: 'open', workOrderId: body.followUps[0].id }]);

  const elsewhere = {
    ...fields,
    description: 'Service',
    equipmentId: (await company.addMachine()).id,
  };
  const { error } = await dispatcher.send(orderRoutes.create, { body: elsewhere });
  expect(error.fields).toHaveProperty('alertId');
});

test('alerts are filtered by their order and by their customer', async () => {
  const [machine, alert] = await machineWithAlert();
  const { id: customerId } = await dispatcher.call(customerRoutes.create, {
    body: { name: 'Delta' },
  });
  const [, theirs] = await machineWithAlert({ ...dueForMaintenance, customerId });
  const order = await company.addOrder('new', { type: 'maintenance', equipmentId: machine.id });
  expect(await list({ workOrderId: order.id })).toMatchObject([{ id: alert.id }]);
  expect(await list({ customerId })).toMatchObject([{ id: theirs.id }]);
});

test('a warranty alert is closed by its own order, and a repair closes none', async () => {
  const [machine, alert] = await machineWithAlert({ ...dueForMaintenance, warrantyEnd: day(1) });
  await company.addOrder('completed', { equipmentId: machine.id });
  expect(await list({ state: 'open' })).toHaveLength(2);
  await company.addOrder('completed', {
    type: 'testing',
    equipmentId: machine.id,
    alertId: alert.id,
  });
  await run();
  expect(await list({ state: 'open' })).toMatchObject([{ kind: 'maintenance' }]);
});

test('dismissing a group spares other groups, other searches and planned work', async () => {
  const overdue = { lastMaintenanceDate: day(-100), maintenanceIntervalDays: 90 };
  const planned = await company.addMachine(overdue);
  await company.addOrder('new', { type: 'maintenance', equipmentId: planned.id });
  await company.addMachine(overdue);
  await company.addMachine({ ...overdue, model: 'Lathe' });
  await machineWithAlert();
  const dismiss = (body) => dispatcher.call(alertRoutes.dismissMany, { body });

  expect(await dismiss({ matching: { group: 'overdue', q: 'vmc' } })).toEqual({ dismissed: 1 });
  const ids = (await list()).map(({ id }) => id);
  const stranger = (await createCompany(server)).dispatcher;
  expect(await stranger.call(alertRoutes.dismissMany, { body: { ids } })).toEqual({ dismissed: 0 });
  expect(await dismiss({ ids })).toEqual({ dismissed: 3 });
});

test("the job's due dates are those that screens and records show", async () => {
  const date = fc.option(fc.integer({ min: -900, max: 0 }).map(day), { freq: 3 });
  const interval = fc.option(fc.integer({ min: 1, max: 400 }));
  const dates = fc.record({
    installDate: date,
    lastMaintenanceDate: date,
    maintenanceIntervalDays: interval,
    lastInspectionDate: date,
    inspectionIntervalDays: interval,
  });
  const machines = await Promise.all(
    fc.sample(dates, { seed: 9, numRuns: 25 }).map(company.addMachine)
  );
  await run();
  const expected = machines.flatMap((machine) =>
    serviceCycles.flatMap((kind) => {
      const dueDate = nextServiceDate(machine, kind);
      return dueDate && dueDate <= day(30) ? [`${machine.id} ${kind} ${dueDate}`] : [];
    })
  );
  const raised = (await list()).map(
    (alert) => `${alert.equipmentId} ${alert.kind} ${alert.dueDate}`
  );
  expect(raised.length).toBeGreaterThan(10);
  expect(raised.sort()).toEqual(expected.sort());
});
