import { faultEntryRoutes, orderRoutes, routeUrl, userRoutes } from '@after-sales/contract';
import { startCompany, testPhoto } from '@after-sales/backend/testing';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { Device } from '@/testing/device';
import { catalogueKey } from './cache-sync';
import { machineHistory } from './fetched-ahead';
import { correctionsOf } from './step-content';
import { forgetCopies, tidyUp } from './tidy-up';

let company, engineer, device;
beforeAll(async () => {
  company = await startCompany();
});
afterAll(() => company.server.close());
beforeEach(async () => {
  engineer = await company.addUser('engineer', 'Engineer');
  device = new Device(company.server.url, engineer.session);
  await device.openTab();
});
afterEach(() => {
  device.kill();
  vi.useRealTimers();
});

const dispatch = (id, assigneeId = engineer.id) =>
  company.step(company.dispatcher, id, { kind: 'dispatched', assigneeId });
const cancel = (id) => company.step(company.dispatcher, id, { kind: 'cancelled', text: 'Sold' });
const onServer = (id) => company.dispatcher.call(orderRoutes.get, { params: { id } });
const kindsOf = (order) => order.events.slice(2).map((event) => event.kind);
const soon = (check) => vi.waitFor(check, { timeout: 30_000 });

/** An order that is on the device, which then loses its signal. */
async function takeAlong(fields?) {
  const order = await company.addOrder('new', fields);
  await dispatch(order.id);
  await device.reconnect();
  device.offline = true;
  return order;
}

async function work(id) {
  await device.tap(id, { kind: 'accepted' });
  await device.tap(id, { kind: 'check_in', lat: 31.2, lng: 121.5 });
  const photoKeys = [await device.keep(await testPhoto())];
  await device.tap(id, { kind: 'progress', text: 'Bearing is worn', photoKeys });
  return photoKeys;
}

test('an order is kept with its machine, history, photos and the fault library', async () => {
  const photoKey = await company.uploadPhoto(company.dispatcher);
  const body = { symptom: 'Alarm 401', cause: 'Servo not ready', fix: 'Reseat the cable' };
  await company.admin.call(faultEntryRoutes.create, { body });
  const earlier = await company.addOrder('completed');
  const { equipmentId } = earlier;
  const { id } = await takeAlong({ equipmentId, photoKeys: [photoKey] });

  const { data } = await device.restart();
  const reply = (key) => data.now.replies.get(key).value;
  expect(device.order(id).customer.name).toBe(company.plant.name);
  expect(reply(`/equipment/${equipmentId}`).serialNo).toBe(earlier.serialNo);
  expect(reply(routeUrl(orderRoutes.list, machineHistory(equipmentId))).items).toContainEqual(
    expect.objectContaining({ id: earlier.id })
  );
  expect(reply(catalogueKey(faultEntryRoutes.list))).toMatchObject([body]);
  expect((await data.files.blob(photoKey)).size).toBeGreaterThan(100);

  device.requests = [];
  await device.reconnect();
  expect(device.requests.filter((line) => !line.startsWith('GET /work-orders?'))).toEqual([]);
});

test('a refresh never hides a waiting step, nor shows one twice after a lost reply', async () => {
  const { id } = await takeAlong();
  await work(id);
  await device.app.sender.send();
  device.offline = false;
  device.faults = ['lostReply'];
  await device.app.sender.send();
  device.app.sender.stop();
  await device.app.refresh();

  const order = device.order(id);
  expect(order.status).toBe('in_progress');
  expect(order.events.slice(2).map(({ kind, waiting }) => [kind, waiting])).toEqual([
    ['accepted', undefined],
    ['check_in', true],
    ['progress', true],
  ]);
});

test('a failed step is retried without being asked', async () => {
  const { id } = await takeAlong();
  device.offline = false;
  device.faults = ['lostRequest', 'badGateway'];
  await device.tap(id, { kind: 'accepted' });
  await soon(async () => expect((await onServer(id)).status).toBe('accepted'));
});

test('a cancelled order stops only its own steps, which can go out as a note', async () => {
  const [cancelled, other] = [await takeAlong(), await takeAlong()];
  const photoKeys = await work(cancelled.id);
  await work(other.id);
  await cancel(cancelled.id);
  await device.reconnect();

  expect(kindsOf(await onServer(other.id))).toEqual(['accepted', 'check_in', 'progress']);
  expect(device.order(cancelled.id)).toMatchObject({ status: 'cancelled', refusedSteps: 3 });
  expect(device.queue.stopped[0].refusal.message).toBe(
    'Order was cancelled; your update was not applied'
  );

  await device.app.queue.sendAsNote(cancelled.id, device.queue.stopped, 'Not applied');
  await device.reconnect();
  expect((await onServer(cancelled.id)).events.at(-1)).toMatchObject({
    kind: 'note',
    text: expect.stringContaining('Bearing is worn'),
    photoKeys,
  });
  expect([...device.app.data.now.orders.keys()]).toEqual([other.id]);
});

test('a reassigned order stays on the device until its steps are discarded', async () => {
  const { id } = await takeAlong();
  await work(id);
  await dispatch(id, company.engineer.id);
  await device.reconnect();
  expect(device.order(id).refusedSteps).toBe(3);
  expect(device.queue.stopped[0].refusal.message).toBe(
    'Order was reassigned; your update was not applied'
  );

  await device.app.queue.discard(device.queue.stopped);
  await device.reconnect();
  expect(device.app.data.now.orders.size).toBe(0);
});

test('work on an order that was dispatched anew goes through after accepting again', async () => {
  const { id } = await takeAlong();
  await device.tap(id, { kind: 'accepted' });
  await device.reconnect();
  device.offline = true;
  await device.tap(id, { kind: 'check_in' });
  await device.tap(id, { kind: 'completed', resolution: 'Fixed' });
  await dispatch(id);
  await device.reconnect();
  expect(device.queue.stopped).toHaveLength(2);

  await device.app.queue.acceptAgain(id, device.queue.stopped[0], 'Accept');
  await device.reconnect();
  expect((await onServer(id)).status).toBe('completed');
});

test('another refused write stops nothing, and can be corrected', async () => {
  const { id } = await takeAlong();
  const input = { body: { symptom: 'Chatter', cause: 'Loose gib', fix: '' } };
  await device.app.queue.enqueue({
    route: faultEntryRoutes.create,
    input,
    workOrderId: id,
    label: 'Entry',
  });
  await device.tap(id, { kind: 'accepted' });
  await device.reconnect();
  expect((await onServer(id)).status).toBe('accepted');

  const [refused] = device.queue.stopped;
  expect(refused.refusal.fields).toHaveProperty('fix');
  await device.app.queue.retry(refused, { body: { ...refused.body, fix: 'Adjust the gib' } });
  await device.reconnect();
  const params = { id: refused.body.id };
  expect((await engineer.call(faultEntryRoutes.get, { params })).fix).toBe('Adjust the gib');
  expect(device.app.data.now.steps.size).toBe(0);
});

test('a refused completion keeps its signature only while its resolution stays', async () => {
  const { id } = await takeAlong();
  await work(id);
  const signatureKey = await device.keep(await testPhoto());
  const signed = { signatureKey, signerName: 'Lin Wei' };
  await device.tap(id, { kind: 'completed', ...signed, resolution: 'x'.repeat(4001) });
  await device.reconnect();
  const refused = [...device.app.data.now.steps.values()].find((step) => step.refusal);
  expect(correctionsOf(refused, { signerName: 'Lin W.' }, []).body).toMatchObject({ signatureKey });

  await device.app.queue.retry(refused, correctionsOf(refused, { resolution: 'New spindle' }, []));
  await soon(async () =>
    expect(await onServer(id)).toMatchObject({
      resolution: 'New spindle',
      signatureKey: null,
      signerName: null,
    })
  );
});

test('a newer draft supersedes an unsent one', async () => {
  device.offline = true;
  for (const name of ['First', 'Second', 'Third']) {
    const request = { route: userRoutes.updateProfile, input: { body: { name } } };
    await device.app.queue.enqueue({ ...request, label: 'Profile', replaces: 'profile' });
  }
  expect(device.queue.waiting.map((step) => step.body)).toEqual([{ name: 'Third' }]);
});

test('a step that keeps failing on the server lets other orders pass, and stays', async () => {
  const [stuck, other] = [await takeAlong(), await takeAlong()];
  await device.tap(stuck.id, { kind: 'accepted' });
  await device.tap(other.id, { kind: 'accepted' });
  device.faultFor = ({ path }) => (path.endsWith(`${stuck.id}/events`) ? 'serverError' : 'none');
  for (let attempt = 0; attempt < 3; attempt++) await device.reconnect();
  expect((await onServer(other.id)).status).toBe('accepted');
  expect(device.queue.waiting).toMatchObject([{ workOrderId: stuck.id }]);
});

test('two tabs share one queue, and each step is sent once', async () => {
  const { id } = await takeAlong();
  const tabs = [device.app, await device.openTab()];
  await device.tap(id, { kind: 'accepted' }, tabs[0]);
  const texts = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const [index, text] of texts.entries()) {
    const tab = tabs[index % 2];
    await soon(() => expect(tab.data.now.steps.size).toBe(index + 1));
    await device.tap(id, { kind: 'note', text }, tab);
  }
  device.offline = false;
  await Promise.all(tabs.map((tab) => tab.sender.send()));

  await soon(() => expect(tabs.map((tab) => tab.data.now.steps.size)).toEqual([0, 0]));
  expect((await onServer(id)).events.slice(3).map((event) => event.text)).toEqual(texts);
  expect(device.requests.filter((line) => line.endsWith('/events'))).toHaveLength(7);
});

test("a second user sees and sends nothing of the first one's, which is still there later", async () => {
  const { id } = await takeAlong();
  const [photoKey] = await work(id);
  await forgetCopies(device.app.data, device.app.files);

  const second = await company.addUser('engineer', 'Second');
  device.kill();
  Object.assign(device, { session: second.session, token: second.token, offline: false });
  const { data } = await device.openTab();
  expect(Object.values(data.now).map((shelf) => shelf.size)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await data.files.blob(photoKey)).toBeNull();
  await device.reconnect();
  expect((await onServer(id)).status).toBe('dispatched');

  Object.assign(device, { session: engineer.session, token: engineer.token });
  await device.restart();
  await device.reconnect();
  expect((await onServer(id)).status).toBe('in_progress');
  await forgetCopies(device.app.data, device.app.files);
  expect(await device.storage.entries.readShelf('orders')).toEqual([]);
  expect(await device.storage.files.blob(photoKey)).toBeNull();
});

test('tidying up removes old photos, but never those of unsent work', async () => {
  const [needed] = await work((await takeAlong()).id);
  const abandoned = await device.keep(await testPhoto());
  vi.setSystemTime(Date.now() + 90 * 24 * 3_600_000);
  await tidyUp(device.app.data, device.app.files);
  expect(await device.storage.files.blob(needed)).not.toBeNull();
  expect(await device.storage.files.blob(abandoned)).toBeNull();
});

test('a step in the first stored format is sent, and one from a later release is left alone', async () => {
  const { id } = await takeAlong();
  const value = {
    ...{ format: 1, id: 'old', sequence: 1, createdAt: '2026-01-01T00:00:00.000Z' },
    ...{ method: 'POST', route: '/work-orders/:id/events', path: `/work-orders/${id}/events` },
    ...{ body: { kind: 'accepted' }, label: 'Accept', fileKeys: [], blocksOrder: true },
    state: 'waiting',
  };
  await device.storage.entries.write([
    { shelf: 'steps', key: 'old', value },
    { shelf: 'steps', key: 'new', value: { format: 2 } },
  ]);
  await device.restart();
  await device.reconnect();
  expect((await onServer(id)).status).toBe('accepted');
  expect(await device.storage.entries.readShelf('steps')).toEqual([['new', { format: 2 }]]);
});
