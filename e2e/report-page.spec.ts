import { testPhoto } from '@after-sales/backend/testing';
import { orderRoutes } from '@after-sales/contract';
import AxeBuilder from '@axe-core/playwright';
import { expect, phone, test } from './fixtures';

const photoFile = async (width: number, height: number) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await testPhoto('teal', width, height),
});

async function fillIn(page, phoneNumber = '138 0000 1111') {
  await page.getByLabel('Hydraulic').check();
  await page.getByLabel('What is wrong?').fill('Chuck pressure drops after ten minutes');
  await page.getByLabel('Your name').fill('Lin Wei');
  await page.getByLabel('Phone number').fill(phoneNumber);
}

test('photos gather one at a time, and neither a refusal nor lost signal loses anything', async ({
  company,
  open,
}) => {
  const machine = await company.addMachine();
  const page = await open(null, machine.reportUrl);
  await fillIn(page, '123');
  for (let count = 0; count < 6; count++) {
    await page.getByLabel('Add photo').setInputFiles(await photoFile(4000, 3000));
  }
  await expect(page.getByLabel('Add photo')).toBeHidden();
  await page.getByRole('button', { name: 'Remove photo' }).first().click();

  const send = page.getByRole('button', { name: 'Send report' });
  await send.click();
  await expect(page.getByText('Enter 6 to 20 digits')).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.getByLabel('Phone number').fill('13800001111');
  await expect(page.getByText('Enter 6 to 20 digits')).toBeHidden();
  await page.context().setOffline(true);
  await send.click();
  await expect(page.getByRole('alert')).toContainText('The report was not sent');
  await page.context().setOffline(false);
  await send.click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^WO-\d{8}-001$/);
  await expect(page.getByRole('img', { name: /^Photo \d/ })).toHaveCount(5);
});

test('reporting and rating work with JavaScript off', async ({ company, open }) => {
  const machine = await company.addMachine();
  const page = await open(null, machine.reportUrl, { ...phone, javaScriptEnabled: false });
  await fillIn(page);
  await page.getByLabel('Add photo').setInputFiles(await photoFile(800, 600));
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('We have your report')).toBeVisible();

  const order = await company.addOrder('completed');
  await page.goto(order.trackingUrl);
  for (const item of ['Timeliness', 'Quality', 'Attitude']) {
    await page.getByRole('group', { name: item }).getByRole('radio', { name: '4 stars' }).check();
  }
  await page.getByRole('button', { name: 'Send rating' }).click();
  await expect(page.getByText('Thank you for your rating')).toBeVisible();
  const rated = await company.dispatcher.call(orderRoutes.get, { params: order });
  expect(rated).toMatchObject({ status: 'rated', rating: { quality: 4, via: 'link' } });
});
