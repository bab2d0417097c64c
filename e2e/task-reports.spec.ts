import {
  checklistRoutes,
  faultEntryRoutes,
  orderRoutes,
  recordRoutes,
  taskReportRoutes,
} from '@after-sales/contract';
import type { Locator, Page } from '@playwright/test';
import { desk, expect, phone, test } from './fixtures';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** Opens the order once, as an engineer does in the car park, and then loses the network. */
async function arriveAndGoOffline(open, company, order): Promise<Page> {
  const page: Page = await open(company.engineer, '/app/', { ...phone, serviceWorkers: 'allow' });
  await page.getByText(order.number).first().waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.goto(`/app/orders/${order.id}?tab=report`);
  await page.getByRole('link', { name: 'Fill in the report' }).waitFor();
  await page.getByRole('tab', { name: 'General' }).click();
  await page.context().setOffline(true);
  await button(page, 'Service report').click();
  return page;
}

async function completeAndSync(page: Page, company, order) {
  await button(page, 'Complete order').click();
  await expect(page.getByRole('img', { name: 'QR code of the tracking link' })).toBeVisible();
  const read = () => company.dispatcher.call(orderRoutes.get, { params: order });
  expect((await read()).status).toBe('on_site');
  await page.context().setOffline(false);
  await expect.poll(async () => (await read()).status, { timeout: 20_000 }).toBe('completed');
  const record = await company.dispatcher.call(recordRoutes.get, {
    params: { workOrderId: order.id },
  });
  return { completed: await read(), filled: record.snapshot.report };
}

// Each offline test first installs the whole app in its browser.
test.slow();

test('a repair is written up offline, survives a restart, and links a fault entry', async ({
  company,
  open,
}) => {
  const entry = await company.admin.call(faultEntryRoutes.create, {
    body: {
      symptom: 'Spindle noisy above 6000 rpm',
      cause: 'Front bearing worn',
      fix: 'Replace the pair',
    },
  });
  const earlier = await company.addOrder('completed');
  const order = await company.addOrder('on_site', { equipmentId: earlier.equipmentId });
  const page = await arriveAndGoOffline(open, company, order);

  await expect(page.getByText(`Within 30 days of ${earlier.number}`)).toBeVisible();
  await button(page, /^Similar faults/).click();
  await expect(page.getByText('Cause: Front bearing worn')).toBeVisible();
  await field(page, 'Alarm code').fill('SP9012');
  await choose(page, 'Wear');
  await field(group(page, 'Machine stopped'), 'Time').fill('0030');
  await field(group(page, 'Production restored'), 'Time').fill('3:00');
  await expect(page.getByText('2 h 30 min')).toBeVisible();
  await button(page, /^Power isolated/).click();
  await button(page, /^Guards refitted/).click({ clickCount: 3, delay: 50 });
  await field(group(page, 'Guards refitted'), 'Note').fill('Rear guard cracked');
  await button(page, 'Ask for a follow-up order').click();
  await button(page, 'Send to dispatch').click();
  await expect(page.getByText('Follow-up waiting to be sent')).toBeVisible();

  await page.reload();
  await expect(field(page, 'Alarm code')).toHaveValue('SP9012');
  await button(page, 'Done').click();
  await button(page, 'Complete').click();
  await button(group(page, 'A resolution is needed.'), 'Write it').click();
  await expect(field(page, 'Resolution')).toBeFocused();
  await field(page, 'Resolution').fill('更换主轴轴承');
  await button(group(page, 'The hour meter or final state is missing.'), 'Review').click();
  await field(page, 'Hour meter (h)').fill('8120,5');
  await choose(page, 'Restricted');
  await button(page, 'Done').click();
  await page.getByRole('button', { name: /^Fault library entry/ }).click();
  await button(page, /^Spindle noisy above/).click();
  await expect(page.getByText('8120.5 h').last()).toBeVisible();

  const { completed, filled } = await completeAndSync(page, company, order);
  expect(completed.faultEntryId).toBe(entry.id);
  await button(page, 'Close').click();
  await page.getByRole('link', { name: entry.symptom }).click();
  await expect(page.getByText(entry.fix)).toBeVisible();
  expect(filled).toMatchObject({
    downtimeMinutes: 150,
    repeatOf: { number: earlier.number },
    report: {
      finalState: 'restricted',
      fields: { alarmCode: 'SP9012', cause: 'wear' },
      rows: {
        lockOut: { state: 'ok' },
        guardsRefitted: { state: 'failed', followUpId: completed.followUps[0].id },
      },
    },
  });
});

test('an accuracy test is judged as it is typed, on the checklist that the phone holds', async ({
  company,
  open,
}) => {
  const earlier = await company.addOrder('on_site', { type: 'testing' });
  const report = { rows: { straightnessX: { found: '0.009' } } };
  await company.step(company.engineer, earlier.id, {
    kind: 'completed',
    resolution: 'Fine',
    report,
  });
  const order = await company.addOrder('on_site', {
    type: 'testing',
    equipmentId: earlier.equipmentId,
  });
  const page = await arriveAndGoOffline(open, company, order);
  await company.admin.call(checklistRoutes.publish, { body: { type: 'testing', groups: [] } });

  const row = group(page, 'X straightness');
  await expect(row).toContainText('≤ 0.015 mm');
  await expect(row).toContainText('Last visit: 0.009 mm');
  await field(row, 'As found').fill('0,016');
  await expect(row).toContainText('Failed');
  await field(row, 'As left').fill('0,015');
  await expect(row).toContainText('Adjusted');
  await field(group(page, 'Circularity'), 'As found').fill('12,');
  await expect(group(page, 'Checklist')).toContainText('1 / 14');
  await button(page, 'Done').click();
  await button(page, 'Complete').click();
  await expect(page.getByText('13 rows will print as not checked.')).toBeVisible();
  await field(page, 'Resolution').fill('Re-levelled the X axis');

  const { filled } = await completeAndSync(page, company, order);
  expect(filled).toMatchObject({
    checklist: { version: 0 },
    previous: { straightnessX: { value: '0.009' } },
    report: { rows: { straightnessX: { found: '0,016', left: '0,015' } } },
  });
});

test("an administrator gives one model its own checklist, and that model's orders use it", async ({
  company,
  open,
}) => {
  const order = await company.addOrder('dispatched', { type: 'maintenance' });
  const page = await open(company.admin, '/app/settings/checklists', desk);
  await button(group(page, 'Maintenance'), 'For one model').waitFor();
  await button(group(page, 'Maintenance'), 'For one model').click();
  await button(page, 'VMC-850').click();
  await button(page, 'Add a row').first().click();
  await choose(page, 'Measurement');
  await field(page, 'Name in Chinese').fill('拉刀力');
  await button(page, 'Done').click();
  await expect(page.getByText('Give a lower limit, an upper limit or both.')).toBeVisible();
  await field(page, 'Lower limit').fill('7,5');
  await field(page, 'Unit').fill('kN');
  await button(page, 'Done').click();
  await button(page, 'Move 拉刀力 up').click();
  await button(page, 'Publish').click();
  await expect(page.getByRole('link', { name: /VMC-850/ })).toContainText('version 1 · 12 rows');

  const { checklist } = await company.engineer.call(taskReportRoutes.kit, { params: order });
  expect(checklist.groups[0].rows[4]).toMatchObject({
    label: { zh: '拉刀力' },
    min: '7.5',
    unit: 'kN',
  });
});

test("a training's attendees appear on the customer's screen", async ({ company, open }) => {
  const fields = { type: 'training', equipmentId: null, customerId: company.plant.id } as const;
  const order = await company.addOrder('on_site', fields);
  const page = await open(company.engineer, `/app/orders/${order.id}/report`);
  await button(page, 'Attendees: add one').click();
  await field(page, 'Name').fill('王磊');
  await choose(page, 'Passed');
  const draft = async () =>
    (await company.admin.call(taskReportRoutes.kit, { params: order })).report;
  await expect.poll(draft).toMatchObject({ lists: { attendees: [{ result: 'passed' }] } });
  await company.step(company.engineer, order.id, { kind: 'completed', resolution: 'One day' });

  const office = await open(company.dispatcher, `/app/customers/${company.plant.id}`, desk);
  await expect(office.getByRole('link', { name: /王磊/ })).toContainText('Passed');
});
