import { orderRoutes } from '@after-sales/contract';
import { desk, expect, test } from './fixtures';

const press = (scope, name: string) =>
  scope.getByRole('button', { name, exact: true }).first().click();

test('an engineer declines one job, and works another over a remote and an on-site visit', async ({
  company,
  open,
}) => {
  const [unwanted, order] = [
    await company.addOrder('dispatched'),
    await company.addOrder('accepted'),
  ];
  const read = ({ id }) => company.dispatcher.call(orderRoutes.get, { params: { id } });
  const page = await open(company.engineer, `/app/orders/${unwanted.id}`);
  await press(page, "I can't take this job");
  await page.getByLabel('Reason').fill('My van broke down');
  await press(page, 'Tell the dispatcher');
  await expect
    .poll(async () => (await read(unwanted)).events.at(-1).text)
    .toBe('My van broke down');

  await page.goto(`/app/orders/${order.id}`);
  await press(page, 'Check in remotely');
  await expect(page.getByText(/^Remote since/)).toBeVisible();
  await press(page, 'Check out');
  await press(page, 'Check in');
  await expect(page.getByText(/^No position/)).toBeVisible();
  await expect
    .poll(async () => (await read(order)).events.slice(-3))
    .toMatchObject([
      { kind: 'check_in', remote: true },
      { kind: 'check_out' },
      { kind: 'check_in', lat: null, locationFlag: expect.any(String) },
    ]);
});

test('a dispatcher edits an order, and Alerts says when notifications are denied', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('new');
  const page = await open(company.dispatcher, `/app/orders/${order.id}`, desk);
  await press(page, 'Edit');
  await page
    .getByRole('dialog')
    .getByLabel('Description')
    .fill('It is the gearbox, not the spindle');
  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([question, page.evaluate(() => location.reload())]);
  const params = { id: order.id };
  await company.admin.call(orderRoutes.update, { params, body: { urgency: 'high' } });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('It is the gearbox, not the spindle')).toBeVisible();
  expect((await company.admin.call(orderRoutes.get, { params })).urgency).toBe('high');

  await page.context().grantPermissions([]);
  await page.goto('/app/alerts');
  await expect(page.getByText('Notifications are turned off for this app.')).toBeVisible();
});
