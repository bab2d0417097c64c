import { orderRoutes, recordRoutes } from '@after-sales/contract';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import { expect, test } from './fixtures';
import { sign } from './sign';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a signature holds only for the words that the customer read', async ({ company, open }) => {
  const order = await company.addOrder('on_site');
  const page = await open(company.engineer, `/app/orders/${order.id}/complete`);
  const outdated = page.getByText('changed after the customer signed').first();
  const resolution = field(page, 'Resolution');
  await button(page, 'Sign on screen').click();
  await expect(resolution).toBeFocused();
  await resolution.fill('Replaced the bearing');
  await sign(page);
  await field(page, "Signer's name").fill('Lin Wei');
  await resolution.fill('Replaced the spindle');
  await expect(outdated).toBeVisible();
  await resolution.fill('Replaced the bearing');
  await expect(outdated).toBeHidden();

  await button(page.getByRole('group', { name: /^The hour meter/ }), 'Review').click();
  await field(page, 'Hour meter (h)').fill('8120');
  await button(page, 'Done').click();
  await expect(outdated).toBeVisible();
  await page.reload();
  await expect(outdated).toBeVisible();

  await page.context().setOffline(true);
  await sign(page);
  await expect(outdated).toBeHidden();
  await resolution.fill('Replaced both bearings');
  await button(page, 'Complete order').click();
  await button(page, 'Complete unsigned').click();
  await page.context().setOffline(false);
  const read = () => company.dispatcher.call(orderRoutes.get, { params: order });
  await expect
    .poll(read)
    .toMatchObject({ status: 'completed', signatureKey: null, signerName: null });
  const record = await company.dispatcher.call(recordRoutes.get, {
    params: { workOrderId: order.id },
  });
  expect(record.snapshot.report.report.hourMeter).toBe('8120');
});

test('an error on a field with no control is shown, and two taps save once', async ({
  company,
  open,
}) => {
  const noMachine = { type: 'complaint', equipmentId: null, customerId: company.plant.id };
  const earlier = await company.addOrder('new', noMachine);
  const link = `/app/orders/new?followUpOfId=${earlier.id}&type=repair&description=Again`;
  const page = await open(company.dispatcher, link);
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText(
    '(equipmentId) was refused: This is required.'
  );

  await page.getByRole('radio', { name: 'Training' }).click();
  await button(page, 'Next').click();
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await button(page, 'Create order').evaluate((element) => [element.click(), element.click()]);
  await expect(page).toHaveURL(/orders\/[\da-f-]{36}/);
  expect(posts).toHaveLength(1);
});

test('a sheet previews a photo that only the server can decode, and stays accessible under a dialog', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('on_site');
  const page = await open(company.engineer, `/app/orders/${order.id}`);
  await button(page, 'Add progress').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  // sharp cannot write HEIC. Chromium decodes TIFF no better, and the server goes by content.
  const create = { width: 64, height: 48, channels: 3, background: 'teal' };
  const buffer = await sharp({ create }).tiff().toBuffer();
  await (await chooser).setFiles({ name: 'IMG_1.HEIC', mimeType: 'image/heic', buffer });
  const widths = () =>
    page.locator('img').evaluateAll((all) => all.map((image) => image.naturalWidth));
  await expect.poll(widths).toEqual([64]);

  await button(page, 'Close').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules('aria-allowed-attr');
  expect((await axe.analyze()).violations).toEqual([]);
  await button(page, 'Keep editing').click();

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  const toast = page.locator('[aria-live=polite]').filter({ hasText: 'Saved' });
  const { y: toastTop } = await toast.boundingBox();
  const banner = await page.getByRole('status').first().boundingBox();
  expect(toastTop).toBeGreaterThanOrEqual(banner.y + banner.height);
});
