import { readFile } from 'node:fs/promises';
import { testPhoto } from '@after-sales/backend/testing';
import {
  costLineRoutes,
  partRoutes,
  rateCardRoutes,
  settlementRoutes,
  stockRoutes,
} from '@after-sales/contract';
import AxeBuilder from '@axe-core/playwright';
import { desk, expect, phone, test } from './fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();

async function downloadFrom(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

test('from part request to settled statement', async ({ company, open }) => {
  test.slow();
  const part = await company.storekeeper.call(partRoutes.create, {
    body: { code: 'BRG-7014', name: 'Spindle bearing', unitPrice: '120.00', stock: 1 },
  });
  const order = await company.addOrder('in_progress');

  const admin = await open(company.admin, '/app/settings/rates', desk);
  await field(admin, 'Labour hour').fill('80,35');
  await button(admin, 'Save').click();
  await expect(field(admin, 'Labour hour')).toHaveValue('80.35');

  const engineer = await open(company.engineer, `/app/orders/${order.id}?tab=parts`);
  await button(engineer, 'Request part').first().click();
  await sheet(engineer).getByRole('button', { name: /^Part/ }).click();
  await engineer.getByRole('button', { name: /Spindle bearing/ }).click();
  await field(engineer, 'Quantity').fill('2');
  await button(engineer, 'Send request').click();

  const storekeeper = await open(company.storekeeper, '/app/');
  const request = group(storekeeper, 'Spindle bearing');
  const issue = async () => {
    await button(request, 'Issue').click();
    await button(storekeeper.locator('[role$=dialog]'), 'Issue').click();
  };
  await issue();
  await expect(request).toContainText('Insufficient stock');
  await company.admin.call(stockRoutes.move, {
    body: { partId: part.id, delta: 4, reason: 'receive' },
  });
  await expect(request).not.toContainText('Insufficient stock');
  await issue();

  await company.step(company.engineer, order.id, { kind: 'completed', resolution: 'New bearings' });
  await engineer.getByRole('tab', { name: 'Costs' }).click();
  await expect(group(engineer, 'BRG-7014 Spindle bearing')).toContainText('240.00');
  await button(engineer, 'Add 0.25 h').click();
  await expect(group(engineer, 'Working time')).toContainText('Pending');

  const manager = await open(company.dispatcher, '/app/settlement', desk);
  await button(manager, 'Reject Working time').click();
  await field(manager, 'Reason').fill('The visit took longer');
  await button(sheet(manager), 'Reject').click();
  await expect(group(engineer, 'Working time')).toContainText('The visit took longer');
  await button(engineer, 'Edit Working time').click();
  await field(engineer, 'Hours').fill('1,5');
  await button(engineer, 'Save').click();
  await expect(manager.getByText('CN¥120.53')).toBeVisible();
  expect((await new AxeBuilder({ page: manager }).analyze()).violations).toEqual([]);

  await manager.getByRole('tab', { name: /^Waiting/ }).click();
  await expect(manager.getByText('2 lines to decide')).toBeVisible();
  await manager.getByRole('link', { name: order.number }).click();
  await button(manager, 'Settle').last().click();
  await expect(sheet(manager)).toContainText('2 cost lines are not decided');
  await expect(sheet(manager)).toContainText('The customer has not rated yet');
  await expect(button(manager, 'Settle and issue the statement')).toBeDisabled();
  await button(sheet(manager), 'Approve all (2)').click();
  await company.step(company.customer, order.id, {
    kind: 'rated',
    timeliness: 5,
    quality: 5,
    attitude: 5,
  });
  await button(manager, 'Settle and issue the statement').click();

  const statement = group(manager, 'Statement');
  await expect(statement).toContainText(/ST-\d{8}-001/);
  await expect(group(manager, 'Summary')).toContainText('CN¥360.53');
  await expect(button(engineer, 'Add labour')).toBeHidden();
  const [pdf] = await Promise.all([
    manager.waitForResponse(/statement\/pdf/),
    button(statement, "Customer's copy").click(),
  ]);
  expect(pdf.headers()['content-type']).toBe('application/pdf');

  await button(statement, 'Credit or debit note').click();
  await field(manager, 'Amount').fill('20');
  await field(manager, 'Reason').fill('Late arrival');
  await button(manager, 'Issue the note').click();
  await expect(statement).toContainText('CN¥340.53');
  expect((await new AxeBuilder({ page: manager }).analyze()).violations).toEqual([]);

  const customer = await open(company.customer, `/app/records/${order.id}`);
  for (const number of [/^Open ST-/, /^Open CN-/]) {
    const [reply] = await Promise.all([
      customer.waitForResponse(/\/pdf/),
      customer.getByRole('button', { name: number }).click(),
    ]);
    expect(reply.status()).toBe(200);
  }

  await manager.goto('/app/settlement/reports');
  await expect(manager.getByText('CN¥340.53').first()).toBeVisible();
  expect(await downloadFrom(manager, button(manager, 'Export CSV'))).toMatch(
    /240\.00[^]+120\.53[^]+-20\.00/
  );
});

test('an engineer adds costs with no network and types no price', async ({ company, open }) => {
  await company.admin.call(rateCardRoutes.update, { body: { kilometre: '2.01' } });
  const order = await company.addOrder('on_site');
  const page = await open(company.engineer, `/app/orders/${order.id}?tab=costs`);
  await button(page, 'Add travel').click();
  await expect(sheet(page)).toContainText('CN¥2.01');
  await page.context().setOffline(true);

  for (const [typed, error] of [
    ['-3', 'Must be at least'],
    ['9999999', 'Must be at most'],
    ['far', 'Enter a number.'],
  ]) {
    await field(page, 'Kilometres').fill(typed);
    await button(page, 'Save').click();
    await expect(sheet(page).getByRole('alert')).toContainText(error);
  }
  await field(page, 'Kilometres').fill('42,5');
  await button(page, 'Save').click();
  await expect(group(page, 'Distance')).toContainText(/CN¥85\.43.*Waiting to send.*Customer/);

  await button(page, 'Add travel').click();
  await page.getByRole('radio', { name: 'Receipt' }).click();
  await field(page, 'Amount on the receipt').fill('60');
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText('Add a photo of the receipt.');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    sheet(page).getByRole('button', { name: /photo/i }).last().click(),
  ]);
  await chooser.setFiles({ name: 'toll.jpg', mimeType: 'image/jpeg', buffer: await testPhoto() });
  await expect(sheet(page).getByText('Add a photo of the receipt.')).toBeHidden();
  await page.getByRole('switch', { name: 'Paid by the engineer' }).click();
  await button(page, 'Save').click();
  await expect(group(page, 'Travel expense')).toContainText('Waiting to send');

  await page.context().setOffline(false);
  await expect(group(page, 'Travel expense')).toContainText('Pending');
  const { lines } = await company.dispatcher.call(settlementRoutes.costs, {
    params: { id: order.id },
  });
  expect(lines).toMatchObject([
    { amount: '85.43' },
    { amount: '60.00', paidByEngineer: true, receiptKey: expect.any(String) },
  ]);
});

test('at 320 px, a long part name leaves approving and settling many usable', async ({
  company,
  open,
}) => {
  const name = 'Hydraulic-counterbalance-cylinder-seal-kit-'.repeat(2).slice(0, 80);
  const part = await company.storekeeper.call(partRoutes.create, {
    body: { code: 'K-1', name, unitPrice: '98765.43' },
  });
  const orders = [await company.addOrder('rated'), await company.addOrder('rated')];
  for (const { id } of orders) {
    await company.engineer.call(costLineRoutes.create, {
      body: { workOrderId: id, category: 'parts', partId: part.id, quantity: '12' },
    });
  }
  await company.addOrder('rated');
  const small = { ...phone, viewport: { width: 320, height: 640 } };
  const page = await open(company.dispatcher, `/app/orders/${orders[0].id}?tab=costs`, small);
  for (const action of ['Edit', 'Reject', 'Approve']) {
    const control = button(page, `${action} K-1 ${name}`);
    await control.scrollIntoViewIfNeeded();
    const { x, width } = await control.boundingBox();
    expect([x >= 0, x + width <= 320, width >= 44]).toEqual([true, true, true]);
  }

  await page.goto('/app/settlement');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Approve 2').click();
  await button(page, 'See what is ready').click();
  await expect(page).toHaveURL(/tab=ready/);
  const number = page.getByText(orders[1].number);
  expect(await number.evaluate((text) => text.scrollWidth <= text.clientWidth)).toBe(true);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await button(page, 'Settle 3').click();
  await expect(page.locator('[role$=dialog]')).toContainText('1 order has no costs.');
  await button(page.locator('[role$=dialog]'), 'Settle').click();
  await page.getByRole('tab', { name: 'Statements' }).click();
  await expect(page.getByText(/^ST-/)).toHaveCount(3);
});
