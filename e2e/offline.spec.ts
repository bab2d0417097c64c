import { testPhoto } from '@after-sales/backend/testing';
import { mediaRoutes, orderRoutes, partRoutes, PHOTO_MAX_BYTES } from '@after-sales/contract';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, phone, test } from './fixtures';
import { sign } from './sign';

const CANCELLED = 'Order was cancelled; your update was not applied';
const position = { latitude: 31.2304, longitude: 121.4737 };
const fieldPhone = {
  ...phone,
  serviceWorkers: 'allow',
  geolocation: position,
  permissions: ['geolocation'],
};

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const onServer = (company, { id }) => company.dispatcher.call(orderRoutes.get, { params: { id } });
const statusOf = (company, order) => async () => (await onServer(company, order)).status;

/** Opens the app with signal, lets it fetch what it needs, and then takes the signal away. */
async function leaveTheOffice(open, engineer) {
  const page = await open(engineer, '/app/sync', fieldPhone);
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await expect(page.getByText('Not synced yet')).toHaveCount(0);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
  return page;
}

/** Noise, which compresses as badly as any photo can. */
async function cameraPhoto() {
  const raw = { width: 2400, height: 1800, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .jpeg({ quality: 95 })
    .toBuffer();
}

async function doTheJob(page, order, photos) {
  await page.goto(`/app/orders/${order.id}`);
  await press(page, 'Accept');
  await press(page, 'Check in');

  await press(page, 'Add progress');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('What did you find or do?').fill(`Opened the housing of ${order.number}`);
  const chooser = page.waitForEvent('filechooser');
  await press(sheet, 'Choose photos');
  await (
    await chooser
  ).setFiles(photos.map((buffer, n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer })));
  await expect(sheet.getByRole('img', { name: 'Photo not sent yet' })).toHaveCount(3);
  await press(sheet, 'Save');
  await expect(sheet).toHaveCount(0);

  await press(page, 'Complete');
  await page.getByRole('textbox', { name: 'Resolution' }).fill('Replaced the front bearing');
  await sign(page);
  await page.getByLabel("Signer's name").fill('Lin Wei');
  await press(page, 'Complete order');
  await expect(page).not.toHaveURL(/complete$/);
}

test('Acceptance check 5: an offline check-in survives a reload and arrives with its place and time', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('accepted');
  const page = await leaveTheOffice(open, company.engineer);
  await page.goto(`/app/orders/${order.id}`);
  const beforeTap = Date.now();
  await press(page, 'Check in');
  const waiting = page.getByText('No connection. 1 step is waiting to be sent.');
  await expect(waiting).toBeVisible();
  const afterTap = Date.now();

  await page.reload();
  await expect(waiting).toBeVisible();
  await expect(page.getByText('On site', { exact: true }).first()).toBeVisible();
  expect(await statusOf(company, order)()).toBe('accepted');

  company.server.clock.advance(3);
  await page.context().setOffline(false);
  await expect.poll(statusOf(company, order)).toBe('on_site');
  const checkIn = (await onServer(company, order)).events.at(-1);
  expect(checkIn).toMatchObject({
    kind: 'check_in',
    lat: position.latitude,
    lng: position.longitude,
  });
  expect(Date.parse(checkIn.at)).toBeGreaterThanOrEqual(beforeTap);
  expect(Date.parse(checkIn.at)).toBeLessThanOrEqual(afterTap);
  await expect(waiting).toHaveCount(0);
});

test('of two jobs done offline, one arrives whole and the cancelled one is kept', async ({
  company,
  open,
}) => {
  const [doomed, kept] = [
    await company.addOrder('dispatched'),
    await company.addOrder('dispatched'),
  ];
  const photos = [await cameraPhoto(), await testPhoto('teal'), await testPhoto('tan')];
  const page = await leaveTheOffice(open, company.engineer);
  await doTheJob(page, doomed, photos);
  await doTheJob(page, kept, photos);
  await company.step(company.dispatcher, doomed.id, { kind: 'cancelled', text: 'Machine sold' });
  await page.context().setOffline(false);

  await expect.poll(statusOf(company, kept)).toBe('completed');
  const arrived = await onServer(company, kept);
  const [accepted, checkIn, progress, completed] = arrived.events.slice(2);
  expect([accepted, checkIn, progress, completed].map((event) => event.kind)).toEqual([
    'accepted',
    'check_in',
    'progress',
    'completed',
  ]);
  expect(arrived).toMatchObject({
    resolution: 'Replaced the front bearing',
    signerName: 'Lin Wei',
  });
  expect(progress.photoKeys).toHaveLength(3);
  for (const key of [...progress.photoKeys, arrived.signatureKey]) {
    const { bytes } = await company.dispatcher.send(mediaRoutes.download, { params: { key } });
    expect((await sharp(bytes).metadata()).width).toBeLessThanOrEqual(1600);
    expect(bytes.length).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
  }

  await page.goto(`/app/orders/${doomed.id}`);
  const refused = page.getByRole('group', { name: 'Not applied' });
  await expect(refused.getByText(CANCELLED)).toBeVisible();
  await expect(refused.getByText(`Opened the housing of ${doomed.number}`)).toBeVisible();
  await expect(refused.getByRole('button', { name: /Enlarge photo/ })).toHaveCount(4);
  await press(refused, 'Send to dispatcher as a note');
  await expect
    .poll(async () => (await onServer(company, doomed)).events.at(-1).text)
    .toContain('Replaced the front bearing');
  expect((await onServer(company, doomed)).events.at(-1).photoKeys).toHaveLength(4);
});

test('two tabs share the queue, which outlasts an expired sign-in and a second user', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('dispatched');
  const first = await leaveTheOffice(open, company.engineer);
  const second = await first.context().newPage();
  for (const tab of [first, second]) await tab.goto(`/app/orders/${order.id}`);
  await press(first, 'Accept');
  await press(second, 'Check in');
  await expect(first.getByText('No connection. 2 steps are waiting to be sent.')).toBeVisible();

  const signInAs = async ({ session }) => {
    await first.evaluate((json) => localStorage.setItem('session', json), JSON.stringify(session));
    await first.goto('/app/sync');
  };
  await signInAs({ session: { ...company.engineer.session, token: 'no-longer-valid' } });
  await first.context().setOffline(false);
  await expect(first.getByText('Your sign-in has expired. Unsent work is kept.')).toBeVisible();
  await expect(first.getByText(order.number)).toHaveCount(2);

  await signInAs(await company.addUser('engineer', 'Noor Newcomer'));
  await expect(first.getByText('Everything has been sent')).toBeVisible();
  await expect(second.getByText(order.number)).toHaveCount(0);
  expect(await statusOf(company, order)()).toBe('dispatched');

  await signInAs(company.engineer);
  await expect.poll(statusOf(company, order)).toBe('on_site');
  expect((await onServer(company, order)).events).toHaveLength(4);
});

test('orders and parts are searched, and a fault is noted, with no network', async ({
  company,
  open,
}) => {
  const wanted = await company.addOrder('dispatched', { description: 'Turret will not index' });
  await company.addOrder('accepted');
  for (const name of ['Rod seal', 'Belt'])
    await company.storekeeper.call(partRoutes.create, {
      body: { code: name, name, stock: 7, unitPrice: '1' },
    });
  const page = await leaveTheOffice(open, company.engineer);

  await page.goto('/app/orders?q=turret');
  await expect(page.getByRole('link', { name: /WO-/ })).toHaveText([new RegExp(wanted.number)]);
  await page.goto('/app/parts?q=seal');
  await page.getByRole('link', { name: /7 pcs/ }).click();
  await expect(page.getByRole('heading', { name: 'Rod seal' })).toBeVisible();

  await page.goto('/app/knowledge');
  await press(page, 'Add fault');
  for (const name of ['Symptom', 'Cause', 'Fix'])
    await page.getByRole('textbox', { name, exact: true }).fill(`${name} of the jam`);
  await press(page, 'Save');
  const waiting = page.getByText('Waiting to send', { exact: true });
  await expect(waiting).toBeVisible();
  await page.context().setOffline(false);
  await expect(waiting).toBeHidden();
  await expect(page.getByText('Cause of the jam')).toBeVisible();
});

test('a dispatch reaches the running app and its inbox', async ({ company, open }) => {
  const order = await company.addOrder('new');
  const page = await open(company.engineer, 'about:blank');
  const listening = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/app/notifications');
  await listening;
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await company.step(company.dispatcher, order.id, {
    kind: 'dispatched',
    assigneeId: company.engineer.id,
  });
  await expect(page.getByRole('link', { name: order.number })).toContainText('Unread');
  await press(page, 'Mark all as read');
  await expect(page.getByText('Unread', { exact: true })).toHaveCount(0);
});
