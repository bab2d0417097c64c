// Remakes the README's pictures from the demo.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { spawnServer } from '@after-sales/backend/testing';
import { demoRoutes, orderRoutes, recordRoutes } from '@after-sales/contract';
import { chromium } from '@playwright/test';
import { desk, phone, signedInAs } from '../e2e/fixtures';
import config from '../playwright.config';

const FOLDER = 'docs/screenshots';

mkdirSync(FOLDER, { recursive: true });
const demo = await spawnServer({}, 'demo');
const browser = await chromium.launch(config.use?.launchOptions);
const signIn = (role) => demo.clientFor().call(demoRoutes.signIn, { body: { role } });

async function capture(name, session, path, device) {
  const context = await browser.newContext({
    ...signedInAs(demo.url, session),
    ...device,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  await page.goto(path, { waitUntil: 'networkidle' });
  await page.screenshot({ path: `${FOLDER}/${name}.png` });
}

try {
  const [engineer, dispatcher] = [await signIn('engineer'), await signIn('dispatcher')];
  const { reportUrl } = await demo.clientFor().call(demoRoutes.welcome);
  await capture('report-page', undefined, reportUrl, phone);
  const own = await demo
    .clientFor(engineer.token)
    .call(orderRoutes.list, { query: { status: 'in_progress' } });
  await capture('engineer-order', engineer, `/app/orders/${own.items[0].id}`, phone);
  await capture('desk', dispatcher, '/app/board', desk);

  const office = demo.clientFor(dispatcher.token);
  const [record] = (await office.call(recordRoutes.list, { query: { type: 'testing' } })).items;
  const { bytes: input } = await office.send(recordRoutes.pdf, {
    params: { workOrderId: record.id },
  });
  execFileSync(
    'pdftoppm',
    ['-png', '-singlefile', '-scale-to', '844', '-', `${FOLDER}/record-pdf`],
    { input }
  );
} finally {
  await browser.close();
  await demo.stop();
}
