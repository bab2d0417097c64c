import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import {
  equipmentRoutes,
  notificationRoutes,
  orderRoutes,
  publicPageRoutes,
  reportRoutes,
} from '@after-sales/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startCompany, testPhoto } from '../../testing';

let company, anonymous;
beforeAll(async () => {
  company = await startCompany();
  anonymous = company.server.anonymous;
});
afterAll(() => company.server.close());

const valid = {
  contactName: 'Lin Wei',
  contactPhone: '13800001111',
  faultType: 'mechanical',
  description: 'The spindle stops with alarm 1042',
  urgency: 'normal',
};

const report = ({ qrToken }, fields = {}) =>
  anonymous.send(reportRoutes.submit, { params: { qrToken }, body: { ...valid, ...fields } });
const ordersOf = async ({ id }) =>
  (await company.dispatcher.call(orderRoutes.list, { query: { equipmentId: id } })).items;
const detailOf = async (machine) =>
  company.dispatcher.call(orderRoutes.get, { params: { id: (await ordersOf(machine))[0].id } });
const linkOf = (trackingUrl) => ({ token: trackingUrl.split('/').at(-1) });
const trackingPage = (trackingUrl) =>
  anonymous.send(publicPageRoutes.tracking, { params: linkOf(trackingUrl) });

function formOf(fields, photos = []) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...valid, ...fields })) form.append(name, value);
  for (const photo of photos) form.append('photos', new Blob([photo]), 'photo.jpg');
  return form;
}

test('Acceptance check 1: a QR report creates an order', async () => {
  const machine = await company.addMachine({ warrantyEnd: '2199-01-01' });
  const page = await anonymous.send(publicPageRoutes.report, { params: machine });
  for (const shown of [machine.model, machine.serialNo, company.plant.name, 'In warranty'])
    expect(page.text).toContain(shown);

  const { body } = await report(machine, {
    contactPhone: '＋８６ (138) 0000-1111',
    urgency: 'high',
  });
  expect(body).toMatchObject({
    merged: false,
    orderNumber: expect.stringMatching(/^WO-\d{8}-\d{3}$/),
  });
  const queue = await company.dispatcher.call(orderRoutes.list, { query: { status: 'new' } });
  expect(queue.items[0]).toMatchObject({
    number: body.orderNumber,
    status: 'new',
    source: 'qr',
    type: 'repair',
  });
  expect(await detailOf(machine)).toMatchObject({
    contactPhone: '+8613800001111',
    dueDate: expect.any(String),
  });
  expect((await trackingPage(body.trackingUrl)).text).toContain(body.orderNumber);
  const inbox = await company.dispatcher.call(notificationRoutes.list);
  expect(inbox.items[0].title).toContain(body.orderNumber);
});

test('Acceptance check 2: an invalid QR token is not recognised', async () => {
  const params = { qrToken: 'no-such-token' };
  for (const reply of [
    await anonymous.send(publicPageRoutes.report, { params }),
    await report(params),
  ]) {
    expect(reply.status).toBe(404);
    expect(reply.text).toContain('This machine code is not recognised.');
  }
  const chinese = await anonymous.send(
    publicPageRoutes.report,
    { params },
    { 'accept-language': 'zh-CN,en;q=0.8' }
  );
  expect(chinese.text).toContain('无法识别此设备码');
});

test('Acceptance check 3: a duplicate report joins the open order', async () => {
  const machine = await company.addMachine();
  const first = (await report(machine, { urgency: 'low' })).body;
  company.server.clock.advance(23);
  const again = {
    contactName: 'Night shift',
    description: 'Now it will not start at all',
    urgency: 'high',
  };
  const second = (await report(machine, again)).body;

  expect(second).toMatchObject({ merged: true, orderNumber: first.orderNumber });
  expect(await ordersOf(machine)).toHaveLength(1);
  const order = await detailOf(machine);
  expect(order).toMatchObject({ status: 'new', urgency: 'high' });
  expect(order.events.at(-1)).toMatchObject({
    kind: 'progress',
    text: again.description,
    contactName: 'Night shift',
  });
  const stored = {
    id: expect.any(String),
    equipmentId: machine.id,
    workOrderId: order.id,
    photoKeys: [],
    createdAt: expect.any(String),
  };
  expect((await company.dispatcher.call(reportRoutes.list, { params: order })).items).toEqual([
    { ...stored, ...valid, urgency: 'low' },
    { ...stored, ...valid, ...again },
  ]);

  const { text } = await trackingPage(second.trackingUrl);
  expect(text).toContain(again.description);
  expect(text).not.toContain(valid.description);
  const scores = { timeliness: 1, quality: 1, attitude: 1 };
  expect(
    (await anonymous.send(reportRoutes.rate, { params: linkOf(second.trackingUrl), body: scores }))
      .status
  ).toBe(403);

  company.server.clock.advance(23);
  expect((await report(machine)).body.merged).toBe(true);
  company.server.clock.advance(25);
  expect((await report(machine)).body.merged).toBe(false);
});

test('five reports at once make one order, and the sixth waits for the hour', async () => {
  const machine = await company.addMachine();
  expect((await report(machine, { description: 'short' })).error.fields).toHaveProperty(
    'description'
  );
  const id = randomUUID();
  const replies = await Promise.all([id, id, ...Array(4)].map((id) => report(machine, { id })));
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
  expect(replies[0].body).toEqual(replies[1].body);
  expect(await ordersOf(machine)).toHaveLength(1);
  expect((await detailOf(machine)).events).toHaveLength(5);

  expect((await report(machine)).status).toBe(429);
  expect((await report(machine, { id })).body).toEqual(replies[0].body);
  company.server.clock.advance(1);
  expect((await report(machine)).status).toBe(200);
});

test('an inactive machine says to call service, and a replaced code stops working', async () => {
  const machine = await company.addMachine({ active: false });
  const { text } = await anonymous.send(publicPageRoutes.report, { params: machine });
  expect(text).toContain('Please call service');
  expect(text).not.toContain('<form');
  expect((await report(machine)).error.code).toBe('inactive_machine');
  await company.admin.call(equipmentRoutes.replaceQrToken, { params: machine });
  expect((await report(machine)).status).toBe(404);
});

describe('the form without JavaScript', () => {
  const post = (machine, body) =>
    anonymous.send(publicPageRoutes.reportForm, { params: machine, body });

  test('takes six photos, which only its own link can open', async () => {
    const machine = await company.addMachine();
    const photos = Array(6).fill(await testPhoto());
    const sent = await post(machine, formOf({ nonce: 'a' }, photos));
    const resent = await post(machine, formOf({ nonce: 'a' }, photos));
    expect([sent.status, resent.headers.get('location')]).toEqual([
      303,
      sent.headers.get('location'),
    ]);
    const { events, trackingUrl } = await detailOf(machine);
    expect(events.map(({ photoKeys }) => photoKeys.length)).toEqual([6]);

    const photo = (url) =>
      anonymous.send(publicPageRoutes.trackingPhoto, {
        params: { ...linkOf(url), key: events[0].photoKeys[0] },
      });
    expect((await photo(trackingUrl)).headers.get('content-type')).toBe('image/jpeg');
    const edited = await post(
      machine,
      formOf({ nonce: 'a', description: 'And now it leaks oil too' })
    );
    expect((await photo(edited.headers.get('location'))).status).toBe(404);
  });

  test.each([
    ['a bad phone number', { contactPhone: '12345' }, [], 400, 'Enter 6 to 20 digits'],
    ['seven photos', {}, Array(7).fill(null), 400, 'At most 6 photos'],
    ['a page sent as a photo', {}, ['<svg onload="alert(1)"/>'], 415, 'not a photo'],
    ['a huge file', {}, [Buffer.alloc(26 * 1024 * 1024)], 413, 'larger than 25 MB'],
  ])('refuses %s and keeps what was typed, as text', async (_, fields, files, status, message) => {
    const machine = await company.addMachine();
    const photo = await testPhoto();
    const description = '</textarea><script>alert(1)</script>';
    const reply = await post(
      machine,
      formOf(
        { ...fields, description },
        files.map((file) => file ?? photo)
      )
    );
    expect(reply.status).toBe(status);
    for (const shown of [message, '&lt;script>alert(1)', 'value="Lin Wei"', 'tel:+864008001234'])
      expect(reply.text).toContain(shown);
    expect(reply.text).not.toContain(description);
    expect(await ordersOf(machine)).toEqual([]);
  });
});

test('the report page and its script weigh under 30 KB compressed', async () => {
  const page = await anonymous.send(publicPageRoutes.report, {
    params: await company.addMachine(),
  });
  const script = await anonymous.send(publicPageRoutes.reportScript);
  expect(page.text.match(/ (src|href)="(?!data:|tel:|\?)[^"]*"/g)).toEqual([
    ' src="/report-form.js"',
  ]);
  expect(gzipSync(page.bytes).length + gzipSync(script.bytes).length).toBeLessThan(30_000);
});

test("a staff order's link hides internal notes and rates once, also after settlement", async () => {
  const order = await company.addOrder('in_progress');
  const rate = () =>
    anonymous.send(reportRoutes.rate, {
      params: linkOf(order.trackingUrl),
      body: { timeliness: 5, quality: 4, attitude: 3 },
    });
  expect((await rate()).error.code).toBe('blocked_transition');
  await company.step(company.engineer, order.id, {
    kind: 'progress',
    text: 'Operator error, I think',
    internal: true,
  });
  await company.step(company.engineer, order.id, {
    kind: 'completed',
    resolution: 'Reset the drive',
  });
  const { text } = await trackingPage(order.trackingUrl);
  for (const shown of ['Eli Engineer', 'Reset the drive', 'Send rating'])
    expect(text).toContain(shown);
  expect(text).not.toMatch(/Operator error|121\.5/);

  company.server.clock.advance(168);
  await company.step(company.dispatcher, order.id, { kind: 'settled' });
  expect((await rate()).body).toMatchObject({ attitude: 3, via: 'link' });
  expect((await rate()).error.code).toBe('already_rated');
  expect((await company.dispatcher.call(orderRoutes.get, { params: order })).status).toBe(
    'settled'
  );
  expect((await trackingPage(`/t/${order.number}`)).status).toBe(404);
});
