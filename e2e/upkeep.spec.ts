import { completeOrder, pdfText, testPhoto } from '@after-sales/backend/testing';
import {
  faultEntryRoutes,
  orderRoutes,
  partCategoryRoutes,
  partRoutes,
} from '@after-sales/contract';
import { readFile } from 'node:fs/promises';
import { desk, expect, phone, test } from './fixtures';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true })).toBeVisible();

async function choose(page, button, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, mimeType: '', buffer });
}

async function downloadFrom(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return readFile(await download.path());
}

async function remove(page, name) {
  await press(page, 'Delete');
  await press(page.getByRole('dialog', { name: `Delete ${name}?` }), 'Delete');
}

test('parts are imported, edited and deleted, and their categories rearranged', async ({
  company,
  open,
}) => {
  const page = await open(company.storekeeper, '/app/parts', desk);
  await page.getByRole('link', { name: 'Import' }).click();
  const file = 'Code,Name,Category,Stock\nA-1,Rod seal,Seals,4\nB-2,Typo,Spare,0';
  await choose(page, 'Choose a file', 'parts.csv', Buffer.from(file));
  await press(page, 'Import 2 rows');
  await press(page, 'Open the list');

  await page.getByRole('link', { name: /B-2/ }).click();
  await remove(page, 'B-2');
  await page.getByRole('link', { name: /A-1/ }).click();
  await press(page, 'Edit');
  await field(page, 'Unit price').fill('21,5');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await remove(page, 'A-1');
  await press(page.getByRole('dialog', { name: 'A-1 cannot be deleted' }), 'Deactivate');
  await expect
    .poll(async () => (await company.admin.call(partRoutes.list)).items)
    .toMatchObject([{ code: 'A-1', unitPrice: '21.50', stock: 4, active: false }]);

  await page.goto('/app/parts?tab=categories');
  await press(page, 'Edit Spare');
  await press(page, /^Parent category/);
  const choices = page.getByRole('dialog', { name: 'Parent category' });
  await expect(choices.getByRole('button', { name: /Seals|Spare/ })).toHaveText(['Seals']);
  await press(choices, 'Seals');
  await press(page, 'Save');
  const paths = async () =>
    (await company.admin.call(partCategoryRoutes.list)).items.map(({ path }) => path);
  await expect.poll(paths).toEqual(['Seals', 'Seals / Spare']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Edit Spare');
  await remove(page, 'Spare');
  await expect.poll(paths).toEqual(['Seals']);
});

test("a browser with no PDF viewer saves a machine's history and a library document", async ({
  company,
  open,
}) => {
  const order = await completeOrder(company, await company.addOrder('in_progress'));
  const page = await open(company.dispatcher, 'about:blank');
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false })
  );
  await page.goto(`/app/equipment/${order.equipmentId}`);
  const history = await downloadFrom(page, 'History as PDF');
  expect(await pdfText(history)).toContain(order.number);

  await page.goto('/app/knowledge?tab=documents');
  await choose(page, 'Upload', 'Manual.pdf', history);
  await press(page, 'Save');
  await page.getByRole('link', { name: /Manual/ }).click();
  await shown(page, 'This browser cannot show PDFs.');
  expect(await downloadFrom(page, 'Save or share the file')).toEqual(history);
});

test('a job ends with a library link, a paper signature and a copied tracking link', async ({
  company,
  open,
}) => {
  const body = { symptom: 'Spindle is noisy', cause: 'Worn bearing', fix: 'Replace it' };
  const fault = await company.admin.call(faultEntryRoutes.create, { body });
  const order = await company.addOrder('in_progress');
  const page = await open(company.engineer, `/app/orders/${order.id}/complete`, {
    ...phone,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await field(page, 'Resolution').fill('Replaced the front bearing');
  await press(page, /^Fault library entry/);
  await page.getByRole('dialog').getByText(body.symptom).click();
  await choose(page, 'Photo of a paper signature', 'signed.jpg', await testPhoto());
  await field(page, "Signer's name").fill('Lin Wei');
  await press(page, 'Complete order');
  await press(page, 'Copy link');
  await shown(page, 'Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(order.trackingUrl);
  await expect
    .poll(() => company.admin.call(orderRoutes.get, { params: order }))
    .toMatchObject({ faultEntryId: fault.id, signatureKey: expect.any(String) });
});

test("a checklist's groups are renamed and reordered, and it is withdrawn", async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/app/settings/checklists/repair');
  await press(page, 'Before the work');
  await field(page, 'Name in English').fill('Make safe');
  await press(page, 'Done');
  await press(page, 'Move Make safe down');
  await press(page, 'Publish');
  const listed = page.getByRole('group', { name: 'Repair' }).getByRole('link');
  await expect(listed).toContainText('version 1');
  await listed.click();
  await expect(page.getByRole('button', { name: 'Move Make safe down' })).toBeDisabled();
  await press(page, 'Go back to the built-in checklist');
  await press(page, 'Withdraw');
  await expect(listed).toContainText('Built-in checklist');
});

test('a slow list shows a spinner, and after 15 s a retry', async ({ company, open }) => {
  const page = await open(company.dispatcher, '/app/more');
  await page.clock.install();
  await page.route(
    ({ pathname }) => pathname === '/customers',
    () => {},
    { times: 1 }
  );
  await page.getByRole('link', { name: 'Customers' }).click();
  await shown(page, 'Still loading…');
  await page.clock.fastForward(15_000);
  await shown(page, 'The server is taking too long.');
  await press(page, 'Retry');
  await shown(page, company.plant.name);
});
