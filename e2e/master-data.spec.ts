import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { customerRoutes, equipmentRoutes, userRoutes } from '@after-sales/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import config from '../playwright.config';
import { desk, expect, phone, test } from './fixtures';

// Chromium reads this file when a page opens the camera.
const video = resolve('test-results', 'label.y4m');
const launch = config.use?.launchOptions;
test.use({
  launchOptions: {
    ...launch,
    args: [
      ...(launch?.args ?? []),
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  },
});

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const fill = (page: Page, label: string, value: string) =>
  page.getByLabel(label, { exact: true }).last().fill(value);
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function chooseFile(page: Page, button: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

/** Shows the document that was sent to the printer. */
async function printedPage(page: Page) {
  const html = await page.locator('iframe').getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.setContent(html ?? '');
  return paper;
}

test('a newcomer gets from an empty organisation to a QR code and an engineer', async ({
  company,
  open,
}) => {
  const { admin } = company;
  for (const { id } of [company.engineer, company.customer]) {
    await admin.call(userRoutes.remove, { params: { id } });
  }
  await admin.call(customerRoutes.remove, { params: { id: company.plant.id } });

  const page = await open(admin, '/app/');
  await page.getByRole('link', { name: /Add your first machine/ }).click();
  await fill(page, 'Serial number', 'VMC-2024-001');
  await fill(page, 'Model', 'VMC-850');
  await press(page, 'Save');
  await shown(page, 'This is required.');
  await press(page, 'New customer');
  await fill(page, 'Name', 'Delta Gears');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Customer: Delta Gears' })).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('img', { name: 'QR code of VMC-2024-001' })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('link', { name: /VMC-2024-001/ })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/app/');
  await page.getByRole('link', { name: /Add an engineer/ }).click();
  await fill(page, 'Name', 'Noor Haddad');
  await fill(page, 'E-mail', 'noor@example.com');
  await press(page, 'Save');
  await press(page, 'Issue a sign-in code');
  await shown(page, /^\w{4} \w{4}$/);
});

test("a printed label's image is scanned in the new-order wizard", async ({ company, open }) => {
  await company.addMachine({ serialNo: 'OTHER-1' });
  const machine = await company.addMachine({ serialNo: 'SCAN-<b>7', model: 'CK6150' });
  const page = await open(company.dispatcher, `/app/equipment/${machine.id}`, {
    ...phone,
    permissions: ['camera'],
  });
  await press(page, 'Print label');
  await shown(page, 'No phone can open this code');
  await press(page, 'Continue anyway');

  const label = (await printedPage(page)).locator('article');
  await expect(label).toContainText('SCAN-<b>7');
  const [width, height] = [640, 480];
  const light = await sharp(await label.screenshot())
    .resize(width, height, { fit: 'contain', background: 'white' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await mkdir(dirname(video), { recursive: true });
  await writeFile(video, Buffer.concat([header, light, Buffer.alloc(light.length / 2, 128)]));

  await page.bringToFront();
  await page.goto('/app/orders/new');
  await press(page, 'Scan its QR code');
  await expect(page.getByRole('button', { name: 'Change' })).toBeVisible();
  await expect(page.getByText('OTHER-1')).toHaveCount(0);
  await shown(page, 'SCAN-<b>7');
});

test('a sheet holds the labels of the active machines in the filtered list', async ({
  company,
  open,
}) => {
  for (const serialNo of ['L-1', 'L-2']) await company.addMachine({ serialNo, model: 'Lathe' });
  await company.addMachine({ serialNo: 'L-3', model: 'Lathe', active: false });
  await company.addMachine({ serialNo: 'M-1', model: 'Mill' });
  const page = await open(company.dispatcher, '/app/equipment?q=lathe&sort=-serialNo', desk);
  await press(page, 'QR labels');
  await shown(page, 'No phone can open this code');
  await press(page, 'Print');
  await expect((await printedPage(page)).locator('.serial')).toHaveText(['L-2', 'L-1']);
});

for (const timezoneId of ['Asia/Shanghai', 'Pacific/Pitcairn']) {
  test(`2 May stays 2 May on a device in ${timezoneId}`, async ({ company, open }) => {
    const { id } = await company.addMachine();
    const page = await open(company.admin, `/app/equipment/${id}`, { ...phone, timezoneId });
    expect(Math.abs(await page.evaluate(() => new Date('2027-05-02').getTimezoneOffset()))).toBe(
      480
    );
    await press(page, 'Edit');
    await fill(page, 'Warranty end', '2027-05-02');
    // A colleague's change, made while the form is open, must outlive the save.
    const meanwhile = { lastMaintenanceDate: '2026-01-15' };
    await company.dispatcher.call(equipmentRoutes.update, { params: { id }, body: meanwhile });
    await press(page, 'Save');
    await shown(page, '2 May 2027');
    const saved = await company.admin.call(equipmentRoutes.get, { params: { id } });
    expect(saved).toMatchObject({ warrantyEnd: '2027-05-02', ...meanwhile });
    await press(page, 'Edit');
    await expect(page.getByLabel('Warranty end')).toHaveValue('2027-05-02');
  });
}

test('an engineer with orders is deactivated instead, and one with none is deleted', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('accepted');
  const page = await open(company.admin, `/app/staff/${company.engineer.id}`, desk);
  await press(page, 'Delete');
  await shown(page, 'Delete Eli Engineer?');
  await press(page, 'Delete');
  await shown(page, 'Eli Engineer cannot be deleted');
  await press(page, 'Deactivate');
  await shown(page, 'These orders need someone else');
  await page.getByRole('link', { name: order.number }).click();
  await expect(page).toHaveURL(new RegExp(order.id));

  await company.addUser('engineer', 'Never Sent');
  await page.goto('/app/staff');
  await page.getByRole('link', { name: 'Never Sent' }).click();
  await press(page, 'Delete');
  await shown(page, 'Delete Never Sent?');
  await press(page, 'Delete');
  await shown(page, 'Sam Storekeeper');
  await expect(page.getByText('Never Sent')).toHaveCount(0);
});

test('a file is re-mapped, questioned, corrected, imported and exported', async ({
  company,
  open,
}) => {
  const file = (interval: string) =>
    Buffer.from(
      `Plate;Model;Customer;Installed;Maintenance cycle\n007;VMC-850;Delta;02/05/2024;${interval}`
    );
  const page = await open(company.dispatcher, '/app/equipment', desk);
  await page.getByRole('link', { name: 'Import' }).last().click();
  await chooseFile(page, 'Choose a file', file('soon'));
  await shown(page, 'Which part of a date comes first?');
  await expect(page.getByText('Problems')).toHaveCount(0);
  await page.getByRole('radio', { name: /Day first/ }).click();
  await shown(page, 'No column was found for Serial number');
  await press(page, /^Serial number/);
  await page.getByRole('radio', { name: /Plate/ }).click();
  await shown(page, /^Maintenance interval \(days\) “soon”: Enter a number/);
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

  await chooseFile(page, 'Choose another file', file('90'));
  await shown(page, '2 May 2024');
  expect((await company.admin.call(equipmentRoutes.list)).items).toEqual([]);
  await press(page, 'Import 1 row');
  await shown(page, '1 created, 0 updated.');
  await press(page, 'Open the list');
  await shown(page, '007');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export')]);
  await page.getByRole('link', { name: 'Import' }).last().click();
  await chooseFile(page, 'Choose a file', await readFile(await download.path()));
  await press(page, 'Import 1 row');
  await shown(page, '0 created, 1 updated.');
});

test('a machine opens read-only for its customer, and offline for its engineer', async ({
  company,
  open,
}) => {
  const machine = await company.addMachine({ location: 'Hall 2' });
  const order = await company.addOrder('accepted', { equipmentId: machine.id });
  const address = `/app/equipment/${machine.id}`;
  for (const member of [company.customer, company.engineer]) {
    const page = await open(member, address);
    await shown(page, 'Hall 2');
    await shown(page, order.number);
    await expect(
      page.getByRole('button', { name: /^(Edit|Delete|Replace the code)$/ })
    ).toHaveCount(0);
    if (member === company.customer) continue;

    await page.route(
      ({ pathname }) => !pathname.startsWith('/app/'),
      (route) => route.abort()
    );
    await page.reload();
    await shown(page, 'Hall 2');
    await shown(page, order.number);
  }
});

test('a deleted customer leaves the list that it was opened from', async ({ company, open }) => {
  await company.admin.call(customerRoutes.create, { body: { name: 'Typed By Mistake' } });
  const page = await open(company.dispatcher, '/app/customers');
  await page.getByRole('link', { name: 'Typed By Mistake' }).click();
  await press(page, 'Delete');
  await shown(page, 'Delete Typed By Mistake?');
  await press(page, 'Delete');
  await shown(page, company.plant.name);
  await expect(page.getByText('Typed By Mistake')).toHaveCount(0);
});
