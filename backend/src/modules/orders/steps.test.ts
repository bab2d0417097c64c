import { randomUUID } from 'node:crypto';
import { mediaRoutes, notificationRoutes, orderRoutes, userRoutes } from '@after-sales/contract';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { openLiveStream, startCompany } from '../../testing';

let company, dispatcher, engineer, step;
beforeAll(async () => {
  company = await startCompany();
  ({ dispatcher, engineer, step } = company);
});
afterAll(() => company.server.close());

const read = (as, { id }) => as.call(orderRoutes.get, { params: { id } });
const newestNotice = async (as) => (await as.call(notificationRoutes.list)).items[0];

test('Acceptance check 4: dispatching notifies the engineer', async () => {
  const order = await company.addOrder();
  const bystander = await company.addUser('engineer', 'Bo Bystander');
  const stream = await openLiveStream(company.server.url, engineer.token);
  const otherStream = await openLiveStream(company.server.url, bystander.token);

  const { body } = await step(dispatcher, order.id, {
    kind: 'dispatched',
    assigneeId: engineer.id,
    plannedDate: '2027-05-02',
  });
  expect(body).toMatchObject({
    status: 'dispatched',
    assigneeId: engineer.id,
    plannedDate: '2027-05-02',
  });
  const notice = { title: `New job ${order.number}`, workOrderId: order.id };
  await vi.waitFor(
    () =>
      expect(stream.messages).toContainEqual({
        type: 'notice',
        notice: expect.objectContaining(notice),
      }),
    10_000
  );
  expect(await newestNotice(engineer)).toMatchObject(notice);
  expect(otherStream.messages).toEqual([{ type: 'alive' }]);
});

test('Acceptance check 6: completion needs a resolution', async () => {
  const order = await company.addOrder('in_progress');
  for (const resolution of [undefined, '', '  ']) {
    const { status, error } = await step(engineer, order.id, { kind: 'completed', resolution });
    expect([status, error.fields]).toEqual([400, { resolution: 'This is required.' }]);
  }
  expect((await read(engineer, order)).status).toBe('in_progress');
});

test('a step or an order sent twice at once happens once', async () => {
  const { id: equipmentId } = await company.addMachine();
  const fields = { id: randomUUID(), equipmentId };
  const [order, twin] = await Promise.all([
    company.addOrder('new', fields),
    company.addOrder('new', fields),
  ]);
  expect(twin.number).toBe(order.number);

  const cancel = { id: randomUUID(), kind: 'cancelled', text: 'Twice' };
  const replies = await Promise.all([
    step(dispatcher, order.id, cancel),
    step(dispatcher, order.id, cancel),
  ]);
  expect(replies.map(({ body }) => body.events.length)).toEqual([2, 2]);
  expect((await step(dispatcher, (await company.addOrder()).id, cancel)).error.code).toBe(
    'id_taken'
  );
});

test('a cancelled or reassigned order refuses the engineer, who can still leave a note', async () => {
  const [cancelled, moved] = [
    await company.addOrder('accepted'),
    await company.addOrder('accepted'),
  ];
  const successor = await company.addUser('engineer', 'Sue Successor');
  expect((await step(successor, moved.id, { kind: 'accepted' })).status).toBe(404);
  await step(dispatcher, cancelled.id, { kind: 'cancelled', text: 'Customer fixed it' });
  expect(
    (await step(dispatcher, moved.id, { kind: 'dispatched', assigneeId: successor.id })).body.status
  ).toBe('dispatched');

  for (const [order, cause] of [
    [cancelled, 'cancelled'],
    [moved, 'reassigned'],
  ]) {
    const { status, error } = await step(engineer, order.id, { kind: 'check_in' });
    expect([status, error.message]).toEqual([
      409,
      `Order was ${cause}; your update was not applied`,
    ]);
    await step(engineer, order.id, { kind: 'note', text: `I was there when it was ${cause}` });
    expect((await newestNotice(dispatcher)).body).toContain(cause);
  }
  expect((await engineer.send(orderRoutes.get, { params: moved })).status).toBe(404);
});

test("visits keep the device's time, and a missing position or an impossible clock is flagged", async () => {
  const order = await company.addOrder('accepted');
  const at = new Date(company.server.ctx.now().getTime() + 3_600_000).toISOString();
  company.server.clock.advance(5);
  await step(engineer, order.id, { kind: 'check_in', at, locationFlag: 'denied' });
  expect((await step(engineer, order.id, { kind: 'check_in' })).error.code).toBe(
    'already_checked_in'
  );
  await step(engineer, order.id, { kind: 'check_out', at: '1970-01-01T00:00:00Z' });
  const { body } = await step(engineer, order.id, { kind: 'check_in', remote: true });

  expect(body.status).toBe('on_site');
  expect(body.events.slice(-3)).toMatchObject([
    { kind: 'check_in', at, lat: null, locationFlag: 'denied', clockSuspect: false },
    { kind: 'check_out', deviceAt: '1970-01-01T00:00:00.000Z', clockSuspect: true },
    { kind: 'check_in', remote: true, locationFlag: null },
  ]);
});

test('a manager can only complete as not resolved, which makes a follow-up', async () => {
  const order = await company.addOrder('on_site');
  const completion = { kind: 'completed', resolution: 'Needs a new spindle' };
  expect((await step(dispatcher, order.id, completion)).status).toBe(403);
  const { body } = await step(dispatcher, order.id, { ...completion, outcome: 'not_resolved' });
  expect(await read(dispatcher, body.followUps[0])).toMatchObject({
    status: 'new',
    equipmentId: order.equipmentId,
    followUpOf: { id: order.id },
  });
});

test("a customer sees neither internal notes, their photos, positions nor the company's share", async () => {
  const order = await company.addOrder('in_progress');
  const [hidden, shown] = [
    await company.uploadPhoto(engineer),
    await company.uploadPhoto(engineer),
  ];
  await step(engineer, order.id, {
    kind: 'progress',
    text: 'Crash damage',
    internal: true,
    photoKeys: [hidden],
  });
  await step(engineer, order.id, { kind: 'progress', photoKeys: [shown] });

  const seen = await read(company.customer, order);
  expect(JSON.stringify(seen)).not.toMatch(/Crash damage|"lat"|companyBears/);
  expect(seen.totals).toEqual({ customerPays: '0.00' });
  const statusOf = async (as, key) =>
    (await as.send(mediaRoutes.download, { params: { key } })).status;
  expect([
    await statusOf(company.customer, hidden),
    await statusOf(company.customer, shown),
    await statusOf(dispatcher, hidden),
  ]).toEqual([404, 200, 200]);

  const other = await company.addOrder('on_site');
  expect(
    (await step(engineer, other.id, { kind: 'progress', photoKeys: [hidden] })).error.code
  ).toBe('file_missing');
});

test('deactivating an engineer ends their sign-in and stream, and lists their orders', async () => {
  const leaver = await company.addUser('engineer', 'Lee Leaver');
  const order = await company.addOrder();
  await step(dispatcher, order.id, { kind: 'dispatched', assigneeId: leaver.id });
  const { socket } = await openLiveStream(company.server.url, leaver.token);
  await company.admin.call(userRoutes.update, { params: leaver, body: { active: false } });

  expect((await leaver.send(orderRoutes.list)).status).toBe(401);
  await vi.waitFor(() => expect(socket.readyState).toBe(socket.CLOSED), 10_000);
  expect((await newestNotice(dispatcher)).body).toBe(order.number);
  expect((await read(dispatcher, order)).assigneeInactive).toBe(true);
});
