import { readFile } from 'node:fs/promises';
import { completeOrder, pdfText } from '@after-sales/backend/testing';
import { builtInChecklist, rowsOf } from '@after-sales/rules';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { desk, expect, test } from './fixtures';

async function downloadedText(page: Page, press: () => Promise<void>): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), press()]);
  return pdfText(await readFile(await download.path()));
}

async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations).toEqual([]);
}

test('a manager finds a record, corrects it and exports both copies', async ({ company, open }) => {
  const other = await company.addOrder('completed', { type: 'maintenance' });
  const order = await company.addOrder('in_progress');
  await company.step(company.engineer, order.id, { kind: 'note', text: 'Operator crashed it' });
  await completeOrder(company, order, { resolution: '更换主轴轴承' });

  const page = await open(company.dispatcher, '/app/records', desk);
  await expect(page.getByText(other.number)).toBeVisible();
  await page.getByRole('searchbox').fill('轴承');
  await expect(page.getByText(other.number)).toBeHidden();
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('轴承');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Completed from', { exact: true }).pressSequentially('050220');
  await expect(page.getByText('Enter a real date.')).toBeVisible();
  await page.keyboard.type('20');
  await expect(page).toHaveURL(/from=2020-05-02/);
  await page.getByText(order.number).click();

  await expect(page.getByRole('heading', { name: 'Repair record' })).toBeVisible();
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByText('The record and its files are unchanged.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Add a correction' }).click();
  await page.getByLabel('What is correct').fill('It was the rear bearing');
  await page.getByLabel('Reason').fill('Typing error');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This record has been corrected.')).toBeVisible();

  await page.getByRole('button', { name: 'Export PDF' }).click();
  const download = () => page.getByRole('button', { name: 'Download PDF' }).click();
  const customers = await downloadedText(page, download);
  expect(customers).toContain('It was the rear bearing');
  expect(customers).not.toContain('Operator crashed it');
  await page.getByRole('radio', { name: 'Internal copy' }).click();
  expect(await downloadedText(page, download)).toContain('Operator crashed it');
});

test("a machine's screen plots its accuracy and opens its records", async ({ company, open }) => {
  const machine = await company.addMachine();
  const testing = builtInChecklist('testing');
  const passing = Object.fromEntries(rowsOf(testing).map(({ key }) => [key, { found: '0.001' }]));
  let number = '';
  for (const found of ['0.006', '0,012']) {
    const order = await company.addOrder('in_progress', {
      type: 'testing',
      equipmentId: machine.id,
    });
    await completeOrder(company, order, {
      report: { rows: { ...passing, spindleRunOut: { found } } },
    });
    number = order.number;
  }

  const page = await open(company.customer, `/app/equipment/${machine.id}`);
  await expect(
    page.getByRole('img', { name: /Spindle run-out.*0\.006 mm.*0\.012 mm/ })
  ).toBeVisible();
  await expect(page.getByText('0.012 mm · Out of limit')).toBeVisible();
  await expect(page.getByText('Circularity')).toBeHidden();
  await page.getByRole('button', { name: 'Show all 14 measurements' }).click();
  await expect(page.getByText('Circularity')).toBeVisible();
  await page.getByRole('link', { name: number }).click();
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.getByRole('button', { name: 'Download PDF' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Internal copy' })).toHaveCount(0);
});

test("the tracking link offers the customer's copy", async ({ company, open }) => {
  const order = await company.addOrder('in_progress', { type: 'testing' });
  const signatureKey = await company.uploadPhoto(company.engineer);
  const { trackingUrl = '' } = await completeOrder(company, order, { signatureKey });

  const page = await open(null, trackingUrl);
  await page.getByRole('link', { name: 'View the service record' }).click();
  await expect(page.getByRole('heading', { name: 'Testing record' })).toBeVisible();
  await expect(page.getByAltText("Customer's signature")).toHaveJSProperty('naturalWidth', 640);
  await expectAccessible(page);
  const download = () => page.getByRole('link', { name: 'Download PDF' }).click();
  expect(await downloadedText(page, download)).toContain(order.number);
});
