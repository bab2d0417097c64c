import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '@after-sales/backend/testing';
import { authRoutes, demoRoutes } from '@after-sales/contract';
import { expect, test } from './fixtures';

test("the console's link sets up the organisation, and its code signs the administrator in", async ({
  page,
}) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'after-sales-'));
  const server = await spawnServer({ DATA_DIR, SETUP_CODE: '' });
  try {
    expect(
      (await server.clientFor().send(demoRoutes.signIn, { body: { role: 'admin' } })).status
    ).toBe(404);
    await expect.poll(server.output).toContain('Create your organisation');
    await page.goto(/organisation at (\S+)/.exec(server.output())[1]);
    await page.getByLabel('Company name').fill('Northern Machine Tools');
    await page.getByLabel('Your name').fill('Ada Admin');
    await page.getByRole('button', { name: 'Create organisation' }).click();
    await expect(page.getByText('Enter an e-mail address.')).toBeVisible();
    await page.getByLabel('E-mail').fill('ada@example.com');
    await page.getByRole('button', { name: 'Create organisation' }).click();
    await expect(page.getByRole('heading', { name: 'Ada Admin' })).toBeVisible();

    await page.getByRole('link', { name: 'Settings: Ada Admin' }).click();
    await expect(page.getByRole('switch', { name: 'Service alerts' })).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Cost decisions' })).toHaveCount(0);
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByLabel('E-mail').fill('ada@example.com');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect.poll(server.output).toContain('Sign-in code for ada@example.com');
    await page.getByLabel('One-time code').fill(/example.com: (\d+)/.exec(server.output())[1]);
    await page.getByLabel('One-time code').press('Enter');
    await expect(page.getByRole('heading', { name: 'Ada Admin' })).toBeVisible();
  } finally {
    await server.stop();
    await rm(DATA_DIR, { recursive: true });
  }
});

test('a wrong code is a field error, a silent server offers retry, and the link is kept', async ({
  company,
  open,
}) => {
  const order = await company.addOrder('dispatched');
  const { code } = await company.admin.call(authRoutes.issueCode, { params: company.engineer });
  const page = await open(null, `/app/orders/${order.id}`);
  await page.getByLabel('E-mail').fill(company.engineer.session.user.email);
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await page.getByLabel('One-time code').fill('00000000');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await page.clock.install();
  await page.route('**/auth/verify', () => {}, { times: 1 });
  await page.getByLabel('One-time code').fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.locator('button[aria-busy=true]')).toBeVisible();
  await page.clock.fastForward(15_000);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(order.number).first()).toBeVisible();
});

test('with the server away, sign-in says so once and offers retry', async ({ open }) => {
  const page = await open(null, 'about:blank');
  await page.route('**/auth/*', (route) => route.abort());
  await page.goto('/app/');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
  await page.getByLabel('E-mail').fill('ada@example.com');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
  await expect(page.getByRole('alert')).toHaveCount(1);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('One-time code')).toBeVisible();
});
