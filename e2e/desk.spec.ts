import { customerRoutes, userRoutes } from '@after-sales/contract';
import { desk, expect, test } from './fixtures';

test('a report appears on an open board, and is dispatched there by keyboard', async ({
  company,
  open,
}) => {
  const machine = await company.addMachine();
  await company.addUser('engineer', 'Zhou Min');
  const board = await open(company.dispatcher, '/app/board', desk);
  const column = (name: string) => board.getByRole('group', { name, exact: true });
  await expect(column('New')).toContainText('No orders');

  const operator = await open(null, machine.reportUrl);
  await operator.getByLabel('Electrical').check();
  await operator.getByLabel('What is wrong?').fill('The main breaker trips at start-up');
  await operator.getByLabel('Your name').fill('Lin Wei');
  await operator.getByLabel('Phone number').fill('13800001111');
  await operator.getByRole('button', { name: 'Send report' }).click();
  await expect(column('New')).toContainText('The main breaker trips');

  await board.keyboard.press('d');
  await expect(board.getByRole('button', { name: 'Dispatch to Eli Engineer' })).toBeFocused();
  await board.keyboard.press('ArrowDown');
  await board.keyboard.press('Enter');
  await expect(column('Dispatched')).toContainText('Zhou Min');
  await expect(column('New')).toContainText('No orders');
});

test('a declined order stands out, and the agenda shows who took it over', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('dispatched');
  await company.addUser('engineer', 'Zhou Min');
  await company.step(company.engineer, order.id, { kind: 'declined', text: 'On leave' });
  const page = await open(company.dispatcher, '/app/', desk);
  await expect(page.getByRole('link', { name: new RegExp(order.number) })).toContainText(
    'Declined'
  );
  await page.getByRole('button', { name: `Re-dispatch ${order.number}` }).click();
  await page.getByRole('radio', { name: /Eli Engineer/ }).click();
  await expect(page.getByText('Eli Engineer has declined this job.')).toBeVisible();
  await page.getByRole('radio', { name: /Zhou Min/ }).click();
  await page.getByLabel('Planned date').fill('2020-05-02');
  await expect(page.getByText('The planned date has passed.')).toBeVisible();
  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Dispatch to Zhou Min' }).click();
  await expect(page.getByText('No dispatched order is late')).toBeVisible();

  await page.goto('/app/agenda');
  await expect(page.getByRole('group', { name: 'Zhou Min' })).toContainText(order.serialNo);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByRole('group', { name: 'Zhou Min' })).toContainText('0 planned');
});

test('an engineer filters their orders by customer', async ({ company, open }) => {
  const delta = await company.admin.call(customerRoutes.create, { body: { name: 'Delta Gears' } });
  const machine = await company.addMachine({ customerId: delta.id });
  const wanted = await company.addOrder('dispatched', { equipmentId: machine.id });
  const other = await company.addOrder('dispatched');
  const page = await open(company.engineer, '/app/orders');
  await expect(page.getByText(other.number)).toBeVisible();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Delta Gears' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(other.number)).toBeHidden();
  await expect(page.getByText(wanted.number)).toBeVisible();
});

test('filters survive a reload, and Ctrl+K finds an order by phone number', async ({
  company,
  open,
}) => {
  const waiting = await company.addOrder('new', { contactPhone: '13955557777' });
  const done = await company.addOrder('completed');
  const page = await open(company.dispatcher, '/app/orders', desk);
  const shown = (text: string) => page.getByText(text).filter({ visible: true });
  await expect(shown(waiting.number)).toBeVisible();
  await expect(shown(done.number)).toBeHidden();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(shown(waiting.number)).toBeHidden();
  await page.reload();
  await expect(shown(done.number)).toBeVisible();
  await expect(shown(waiting.number)).toBeHidden();

  await page.keyboard.press('Control+k');
  await expect(page.getByRole('heading', { name: 'Search' })).toBeVisible();
  await page.keyboard.type('139 5555 7777');
  await shown(waiting.number).click();
  await expect(page).toHaveURL(new RegExp(waiting.id));
  await page.goto('/app/search');
  await expect(page.getByRole('button', { name: '139 5555 7777', exact: true })).toBeVisible();
});

test('with no machine or engineer yet, an order leads to adding them', async ({
  company,
  open,
}) => {
  await company.admin.call(userRoutes.update, {
    params: { id: company.engineer.id },
    body: { active: false },
  });
  const page = await open(company.admin, '/app/orders/new', desk);
  await page.getByRole('link', { name: 'Add machine' }).click();
  await expect(page.getByRole('dialog').getByLabel('Serial number')).toBeVisible();

  await page.goto(`/app/orders/${(await company.addOrder()).id}`);
  await page.getByRole('button', { name: 'Dispatch', exact: true }).click();
  await page.getByRole('link', { name: 'Add an engineer' }).click();
  await expect(page.getByRole('radio', { name: 'Engineer', exact: true })).toBeChecked();
  await expect(page.getByText('No engineers yet')).toBeHidden();
});

test('behind a backlog, the latest order and the most overdue one are both in view', async ({
  company,
  open,
}) => {
  const overdue = await company.addOrder('new', { dueDate: '2020-01-01' });
  const backlog = { dueDate: '2020-02-01', equipmentId: overdue.equipmentId };
  for (let count = 0; count < 22; count++) await company.addOrder('new', backlog);
  const page = await open(company.dispatcher, '/app/board', desk);
  await expect(page.getByText(overdue.number)).toBeVisible();
  const fresh = await company.addOrder('new', { dueDate: '2090-01-01' });
  await expect(page.getByText(fresh.number)).toBeInViewport();
  await expect(page.getByText(overdue.number)).toBeInViewport();

  await page.goto('/app/');
  const queue = page.getByRole('group', { name: 'Unassigned' }).getByRole('link');
  await expect(queue.first()).toContainText(fresh.number);
  await expect(queue.nth(2)).toContainText(overdue.number);
});

test("the browser's Back closes one layer, and asks before dropping typed text", async ({
  company,
  open,
}) => {
  const page = await open(company.admin, '/app/', desk);
  const back = async () => {
    const devTools = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await devTools.send('Page.getNavigationHistory');
    // `goBack` would wait for a navigation that the page cancels.
    await devTools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  };
  await page.locator('nav a[href="/app/equipment"]').click();
  await page.getByRole('button', { name: 'Add machine' }).first().click();
  await page.getByLabel('Serial number').fill('HALF-TYPED');
  await page.getByRole('button', { name: 'New customer' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(2);
  await back();
  await expect(page.getByRole('dialog')).toHaveCount(1);

  await page.getByLabel('Serial number').click();
  await back();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Serial number')).toHaveValue('HALF-TYPED');
  await back();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await back();
  await expect(page).toHaveURL(/app\/?$/);
});
