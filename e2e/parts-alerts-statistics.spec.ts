import { alertRoutes, costLineRoutes, partRequestRoutes, partRoutes } from '@after-sales/contract';
import { calendarDateAt, plusDays } from '@after-sales/rules';
import { desk, expect, phone, test } from './fixtures';

const LONG_NAME =
  'Angular contact spindle bearing, matched set of four, ceramic balls, P4 70x110mm';
const day = (offset) => plusDays(calendarDateAt(new Date(), 'Asia/Shanghai'), offset);
const button = (within, name) => within.getByRole('button', { name, exact: true });
const field = (within, name) => within.getByRole('textbox', { name, exact: true });
const group = (within, name) => within.getByRole('group', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();
const agree = (page, name) => button(sheet(page), name).click();

test('a part requested offline is issued, charged and returned at 320 px', async ({
  company,
  open,
}) => {
  const narrow = { ...phone, viewport: { width: 320, height: 640 } };
  const part = await company.storekeeper.call(partRoutes.create, {
    body: { code: 'BRG-7014', name: LONG_NAME, unitPrice: '120', stock: 5, minStock: 3 },
  });
  const order = await company.addOrder('on_site');
  const engineer = await open(company.engineer, `/app/orders/${order.id}?tab=parts`, narrow);
  await expect(engineer.getByText('No parts on this order')).toBeVisible();

  await button(engineer, 'Request part').click();
  await engineer.getByRole('button', { name: /^Part:/ }).click();
  await expect(sheet(engineer).getByText(LONG_NAME)).toBeVisible();
  await engineer.context().setOffline(true);
  await sheet(engineer).getByLabel('Search: Part').fill('7014 ceramic');
  await sheet(engineer).getByText(LONG_NAME).click();
  await field(engineer, 'Quantity').fill('-2');
  await button(engineer, 'Send request').click();
  await expect(engineer.getByText('Must be at least 1.')).toBeVisible();
  await field(engineer, 'Quantity').fill('2');
  await button(engineer, 'Send request').click();
  await expect(engineer.getByRole('link', { name: /× 2.*Waiting to send/ })).toBeVisible();
  await engineer.context().setOffline(false);
  await expect(group(engineer, LONG_NAME)).toContainText('Requested');

  const store = await open(company.storekeeper, '/app/', narrow);
  for (const name of ['Reject', 'Approve', 'Issue']) {
    const box = await button(store, name).boundingBox();
    expect(box.x).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(320);
    expect(box.height).toBeGreaterThanOrEqual(44);
  }
  await button(store, 'Issue').click();
  await agree(store, 'Issue');
  await expect(store.getByRole('link', { name: /BRG-7014.*3 pcs.*Low/ })).toBeVisible();
  await expect(group(engineer, LONG_NAME)).toContainText('Issued');

  await store.goto('/app/parts?tab=requests&status=issued');
  await button(store, 'Return to stock').click();
  await field(store, 'Quantity').fill('1');
  await button(store, 'Save').click();
  await expect(group(store, LONG_NAME)).toContainText('1 returned');
  const lines = await company.dispatcher.call(costLineRoutes.list, {
    query: { workOrderId: order.id },
  });
  expect(lines.items.map(({ amount }) => amount).sort()).toEqual(['-120.00', '240.00']);
  await store.goto(`/app/parts/${part.id}`);
  await expect(store.getByText('Balance 4')).toBeVisible();
});

test('the storekeeper keeps the catalogue and cannot issue what is not there', async ({
  company,
  open,
}) => {
  const page = await open(company.storekeeper, '/app/parts?tab=categories', desk);
  await button(page, 'Add category').last().click();
  await field(page, 'Name').fill('Hydraulics');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Hydraulics')).toBeVisible();

  await page.getByRole('tab', { name: 'Stock' }).click();
  await button(page, 'Add part').last().click();
  await field(page, 'Code').fill('SEAL-40');
  await field(page, 'Name').fill('Rod seal');
  await field(page, 'Unit price').fill('12,5');
  await field(page, 'Opening stock').fill('3');
  await page.getByRole('button', { name: /^Category:/ }).click();
  await sheet(page).getByText('Hydraulics').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'SEAL-40' })).toBeVisible();

  await button(page, 'Adjust stock').click();
  await field(page, 'Change').fill('-1');
  await button(page, 'Save').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await field(page, 'Reason').fill('Damaged');
  await button(page, 'Save').click();
  await expect(page.getByText('Adjusted · Damaged')).toBeVisible();

  const body = { partId: new URL(page.url()).pathname.split('/').at(-1), quantity: 3 };
  await company.engineer.call(partRequestRoutes.create, { body });
  await button(page, 'Issue').click();
  await agree(page, 'Issue');
  await expect(page.getByText('Insufficient stock')).toBeVisible();
  await button(page, 'Receive stock').click();
  await field(page, 'Quantity').fill('10');
  await button(page, 'Save').click();
  await button(page, 'Issue').click();
  await agree(page, 'Issue');
  await expect(page.getByText('Balance 9')).toBeVisible();

  await company.engineer.call(partRequestRoutes.create, { body });
  const dispatcher = await open(company.dispatcher, '/app/parts?tab=requests', desk);
  await button(dispatcher, 'Approve').click();
  await expect(group(page, 'Rod seal')).toContainText('Approved');
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('Asked twice');
  await button(sheet(page), 'Reject').click();
  await expect(page.getByText('No requests are waiting')).toBeVisible();

  await page.goto('/app/parts?tab=stats');
  await expect(group(page, 'Parts used')).toContainText(/Rod seal · 3 pcs.*37\.50/);
});

test('alerts are grouped, planned and dismissed, by the lead days set', async ({
  company,
  open,
}) => {
  await company.addMachine({
    serialNo: 'DUE',
    lastMaintenanceDate: day(-80),
    maintenanceIntervalDays: 90,
  });
  await company.addMachine({ serialNo: 'FAR', warrantyEnd: day(50) });
  for (const serialNo of ['A', 'B', 'C', 'D'])
    await company.addMachine({ serialNo, warrantyEnd: day(-9) });
  const page = await open(company.admin, '/app/alerts', desk);
  await button(page, 'Check now').click();
  await expect(
    page.getByRole('heading', { name: /^(Overdue|Due within 30 days|Later)$/ })
  ).toHaveText(['Overdue', 'Due within 30 days']);

  await button(group(page, 'Warranty A'), 'Dismiss').click();
  await agree(page, 'Dismiss');
  await expect(group(page, 'Warranty A')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Warranty B' }).click();
  await button(page, 'Dismiss 1 selected').click();
  await agree(page, 'Dismiss');
  await expect(group(page, 'Warranty B')).toBeHidden();
  await button(page, 'Dismiss all').first().click();
  await agree(page, 'Dismiss');
  await expect(page.getByText('2 alerts dismissed')).toBeVisible();

  await group(page, 'Maintenance DUE').getByRole('link', { name: 'Create order' }).click();
  await button(page, 'Next').click();
  await button(page, 'Create order').click();
  await expect(page).toHaveURL(/orders\/[\da-f-]{36}/);
  const [{ orderNumber }] = (
    await company.admin.call(alertRoutes.list, { query: { state: 'open' } })
  ).items;
  await page.goto('/app/');
  await expect(group(page, 'Maintenance DUE')).toContainText(orderNumber);

  await page.goto('/app/settings/alert-rules');
  await field(page, 'Days before the warranty ends').fill('60');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved')).toBeVisible();
  await page.goto('/app/alerts?group=later');
  await group(page, 'Warranty FAR').getByRole('link', { name: /FAR/ }).click();
  await expect(page).toHaveURL(/equipment\//);
});

test('statistics show this month, and any other range', async ({ company, open }) => {
  await company.addOrder('rated', { faultType: 'electrical' });
  const page = await open(company.dispatcher, '/app/statistics', {
    ...phone,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(group(page, 'Orders per engineer')).toContainText('Eli Engineer1');
  await expect(group(page, 'Repairs per model')).toContainText('VMC-8501');
  await expect(group(page, 'Repairs per fault type')).toContainText('Electrical1');
  await expect(page.getByText('4.7', { exact: true })).toBeVisible();

  await page.getByLabel('To', { exact: true }).fill('2020-05-02');
  await expect(page.getByText('The end is before the start.')).toBeVisible();
  await page.getByLabel('From', { exact: true }).fill('2020-05-02');
  await expect(page).toHaveURL(/from=2020-05-02&to=2020-05-02/);
  await expect(group(page, 'Repairs per model')).toContainText('Nothing in this period');
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(group(page, 'Repairs per model')).toContainText('VMC-8501');

  await page.route('**/stats?*', () => undefined);
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(group(page, 'Repairs per model')).toBeHidden();
});
