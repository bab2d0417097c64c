import { testPhoto } from '@after-sales/backend/testing';
import { orderRoutes } from '@after-sales/contract';
import { desk, expect, phone, test } from './fixtures';
import { sign } from './sign';

const onSite = {
  ...phone,
  permissions: ['geolocation'],
  geolocation: { latitude: 31.2304, longitude: 121.4737 },
};
const button = (scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
const statusOn = (page) => page.getByTestId('order-status').filter({ visible: true });

test('one order goes from the report page to its rating', async ({ company, open }) => {
  test.slow();
  const machine = await company.addMachine();
  const engineer = await open(company.engineer, '/app/', onSite);
  await expect(engineer.getByText('No open orders')).toBeVisible();

  const operator = await open(null, machine.reportUrl);
  await operator.getByLabel('Hydraulic').check();
  await operator.getByLabel('What is wrong?').fill('Chuck pressure drops after ten minutes');
  await operator.getByLabel('Your name').fill('Lin Wei');
  await operator.getByLabel('Phone number').fill('138 0000 1111');
  await button(operator, 'Send report').click();
  await expect(operator.getByText('We have your report')).toBeVisible();
  const number = await operator.getByRole('heading', { level: 1 }).innerText();

  const dispatcher = await open(company.dispatcher, '/app/', desk);
  await button(dispatcher, `Dispatch ${number}`).click();
  await button(dispatcher, 'Dispatch to Eli Engineer').click();
  await expect(dispatcher.getByText('Nothing to dispatch')).toBeVisible();

  await test.step("the dispatch appears on the engineer's open app with no refresh", () =>
    engineer.getByRole('link', { name: /Chuck pressure drops/ }).click());
  await button(engineer, 'Accept').click();
  await button(engineer, 'Check in').click();
  await expect(engineer.getByRole('timer')).toBeVisible();
  await button(engineer, 'Add progress').click();
  const sheet = engineer.getByRole('dialog');
  await sheet.getByLabel('What did you find or do?').fill('The rotary union leaks');
  const chooser = engineer.waitForEvent('filechooser');
  await sheet.getByRole('button', { name: 'Choose photos' }).click();
  await (
    await chooser
  ).setFiles({ name: 'leak.jpg', mimeType: 'image/jpeg', buffer: await testPhoto() });
  await expect(sheet.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await button(sheet, 'Save').click();
  await expect(statusOn(engineer)).toHaveText('In progress');

  await button(engineer, 'Complete').click();
  await engineer.getByRole('textbox', { name: 'Resolution' }).fill('Replaced the union seal');
  await sign(engineer);
  await engineer.getByLabel("Signer's name").fill('Lin Wei');
  await button(engineer, 'Complete order').click();
  await expect(engineer.getByRole('img', { name: 'QR code of the tracking link' })).toBeVisible();

  const [listed] = (await company.dispatcher.call(orderRoutes.list, {})).items;
  const read = () => company.dispatcher.call(orderRoutes.get, { params: { id: listed.id } });
  await expect.poll(async () => (await read()).status).toBe('completed');
  await operator.reload();
  for (const item of ['Timeliness', 'Quality', 'Attitude']) {
    await operator
      .getByRole('group', { name: item })
      .getByRole('radio', { name: '5 stars' })
      .check();
  }
  await operator.getByLabel('Comment').fill('Running again by noon');
  await button(operator, 'Send rating').click();
  await expect(statusOn(engineer)).toHaveText('Rated');

  expect(await read()).toMatchObject({
    source: 'qr',
    signatureKey: expect.any(String),
    signerName: 'Lin Wei',
    rating: { quality: 5, comment: 'Running again by noon', via: 'link' },
    events: [
      { kind: 'created' },
      { kind: 'dispatched', assigneeName: 'Eli Engineer' },
      { kind: 'accepted' },
      { kind: 'check_in', lat: 31.2304, lng: 121.4737 },
      { kind: 'progress', text: 'The rotary union leaks', photoKeys: [expect.any(String)] },
      { kind: 'completed', text: 'Replaced the union seal' },
      { kind: 'rated' },
    ],
  });
});

test('Acceptance check 6: completion needs a resolution', async ({ company, open }) => {
  const order = await company.addOrder('in_progress');
  const page = await open(company.engineer, `/app/orders/${order.id}/complete`);
  const resolution = page.getByRole('textbox', { name: 'Resolution' });
  await button(page, 'Complete order').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await expect(resolution).toHaveAttribute('aria-invalid', 'true');
  expect((await company.dispatcher.call(orderRoutes.get, { params: order })).status).toBe(
    'in_progress'
  );

  await resolution.fill('Needs a new spindle');
  await page.getByRole('radio', { name: 'Not resolved' }).click();
  await expect(page.getByText('A follow-up order will go')).toBeVisible();
  await page.reload();
  await expect(resolution).toHaveValue('Needs a new spindle');
  await expect(page.getByRole('radio', { name: 'Not resolved' })).toBeChecked();
  await button(page, 'Complete order').click();
  await expect(statusOn(page)).toHaveText('Completed');
  await expect(page.getByRole('link', { name: /Follow-up WO-/ })).toBeAttached();
});

test('with the camera denied, the wizard finds the machine by its serial number', async ({
  company,
  open,
}) => {
  const machine = await company.addMachine({ serialNo: 'HL-20931' });
  await company.addMachine();
  const page = await open(company.dispatcher, '/app/orders/new');
  await button(page, 'Scan its QR code').click();
  await expect(page.getByText('Search by serial number instead')).toBeVisible();
  await page.getByRole('searchbox').fill('20931');
  await page.getByRole('button', { name: /HL-20931/ }).click();
  await button(page, 'Next').click();
  await expect(page.getByText('This is required.')).toBeVisible();
  await page.getByRole('radio', { name: 'Maintenance' }).click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Half-yearly service');
  await page.getByLabel('Due date').pressSequentially('0502');
  await button(page, 'Next').click();
  await expect(page.getByText('Enter a real date.')).toBeVisible();
  await page.getByLabel('Due date').fill('2090-05-02');
  await button(page, 'Next').click();
  await button(page, 'Create order').click();
  await expect(statusOn(page)).toHaveText('New');
  expect((await company.dispatcher.call(orderRoutes.list, {})).items).toMatchObject([
    {
      type: 'maintenance',
      equipmentId: machine.id,
      description: 'Half-yearly service',
      dueDate: '2090-05-02',
    },
  ]);
});

test('a signed-in customer is asked to rate, and must give all three items', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('completed');
  const page = await open(company.customer, '/app/');
  await button(page, 'Rate this service').click();
  const stars = (item: string) =>
    page.getByRole('radiogroup', { name: item }).getByRole('radio', { name: '4 stars' });
  await stars('Timeliness').click();
  await stars('Quality').click();
  await button(page, 'Send rating').click();
  await expect(page.getByText('Choose 1 to 5 stars.')).toBeVisible();
  await stars('Attitude').click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('服务很好');
  await button(page, 'Send rating').click();
  await expect(page.getByText('Waiting for your rating')).toBeHidden();
  const { rating } = await company.dispatcher.call(orderRoutes.get, { params: order });
  expect(rating).toMatchObject({ attitude: 4, comment: '服务很好', via: 'account' });
});
