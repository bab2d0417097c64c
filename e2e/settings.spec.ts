import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { startCompany, testPhoto } from '@after-sales/backend/testing';
import { notificationRoutes } from '@after-sales/contract';
import { SMTPServer } from 'smtp-server';
import { desk, expect, test } from './fixtures';

const withMail = test.extend<{ mailbox: { port: number; mails: string[] } }>({
  // eslint-disable-next-line no-empty-pattern
  mailbox: async ({}, use) => {
    const mails: string[] = [];
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _, done) =>
        void text(stream).then((mail) => done(null, String(mails.push(mail)))),
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await use({ port: listener.address().port, mails });
    server.close();
  },
  company: async ({ mailbox }, use) => {
    const company = await startCompany({ SMTP_URL: `smtp://127.0.0.1:${mailbox.port}` });
    await use(company);
    await company.server.close();
  },
});

withMail(
  'signing in with a code from e-mail, then with a passkey',
  async ({ company, open, mailbox }) => {
    const { email } = company.engineer.session.user;
    const page = await open(null, '/app/settings');
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('WebAuthn.enable');
    await devTools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });

    await page.getByLabel('E-mail').fill(email);
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect.poll(() => mailbox.mails).toEqual([expect.stringContaining(`To: ${email}`)]);
    await page.getByLabel('One-time code').fill(/code is (\d{8})/.exec(mailbox.mails[0])[1]);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    await page.getByRole('button', { name: 'Add a passkey' }).click();
    await expect(page.getByText(/^Added /)).toBeVisible();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
    await expect(page.getByRole('navigation', { name: 'Main menu' })).toBeVisible();

    await company.addOrder('dispatched');
    await expect.poll(() => mailbox.mails.at(-1)).toContain('Subject: New job WO-');

    await page.getByRole('link', { name: 'More' }).click();
    await page.getByRole('link', { name: 'Settings' }).last().click();
    await page.getByRole('button', { name: /^Remove the passkey/ }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText(/^Added /)).toHaveCount(0);
  }
);

test('a muted topic sends nothing, and notices follow the chosen language', async ({
  company,
  open,
}) => {
  const inbox = async () => (await company.engineer.call(notificationRoutes.list)).items;
  const page = await open(company.engineer, '/app/settings');
  const saving = async (control) =>
    Promise.all([
      page.waitForResponse((reply) => reply.request().method() === 'PATCH'),
      control.click(),
    ]);

  await saving(page.getByRole('switch', { name: 'Work orders' }));
  await company.addOrder('dispatched');
  expect(await inbox()).toEqual([]);
  await saving(page.getByRole('switch', { name: 'Work orders', checked: false }));
  await saving(page.getByRole('radio', { name: '简体中文' }));
  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
  await company.addOrder('dispatched');
  expect(await inbox()).toMatchObject([{ title: expect.stringContaining('新任务') }]);
});

test('a fault and a document are added, found and deleted', async ({ company, open }) => {
  const page = await open(company.dispatcher, '/app/knowledge', desk);
  await page.getByRole('button', { name: 'Add fault' }).last().click();
  await page.getByLabel('Symptom', { exact: true }).fill('Alarm 401 at power-on');
  await page.getByLabel('Cause').fill('Servo amplifier not ready');
  await page.getByLabel('Fix').fill('Reseat the CX19 connector');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const engineer = await open(company.engineer, '/app/knowledge?q=cx19');
  await expect(engineer.getByText('Servo amplifier not ready')).toBeVisible();

  await page.getByRole('tab', { name: 'Documents' }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Upload' }).first().click(),
  ]);
  await chooser.setFiles({
    name: 'Cabinet layout.jpg',
    mimeType: 'image/jpeg',
    buffer: await testPhoto(),
  });
  await page.getByLabel('Tags').fill('wiring，VMC-850');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: /Cabinet layout wiring · VMC-850/ }).click();
  await expect(page.getByRole('img', { name: 'Cabinet layout' })).toBeVisible();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Edit Cabinet layout' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this for everyone?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});
