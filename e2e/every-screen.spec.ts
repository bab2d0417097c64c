import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { formWith, spawnServer, testPhoto } from '@after-sales/backend/testing';
import { demoRoutes, documentRoutes, mediaRoutes, roles } from '@after-sales/contract';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { desk, phone, signedInAs } from './fixtures';

// The app is a CommonJS package, as Expo expects.
const { mayOpen } = createRequire(import.meta.url)(
  '../apps/mobile/src/components/navigation/destinations'
);

const screens = readdirSync('apps/mobile/app/(app)', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) => `/${file}`.replace(/(\/index)?\.tsx$/, '') || '/');

/** The list whose first item fills a screen's `[id]`. */
const sources = {
  orders: '/work-orders?status=in_progress,on_site,accepted,settled',
  records: '/records',
  customers: '/customers',
  equipment: '/equipment',
  staff: '/users',
  parts: '/parts',
  knowledge: '/documents',
};

const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const demo = await spawnServer({}, 'demo');
      const { token } = await demo.clientFor().call(demoRoutes.signIn, { body: { role: 'admin' } });
      const admin = demo.clientFor(token);
      const { fileKey } = (
        await admin.send(mediaRoutes.upload, { body: formWith(await testPhoto()) })
      ).body;
      await admin.call(documentRoutes.create, { body: { title: 'Cabinet layout', fileKey } });
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

function findFlaws() {
  const { clientWidth } = document.documentElement;
  const scrollsSideways = (element) =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('#root *')]
    .filter((element) => element.children.length === 0 && element.checkVisibility())
    .flatMap((element) => {
      const text = element.textContent ?? '';
      if (/^[a-z]\w+(\.[a-zA-Z_]+)+$|{{|undefined|NaN/.test(text)) return [`untranslated: ${text}`];
      const sticksOut = element.getBoundingClientRect().right > clientWidth + 1;
      return sticksOut && !scrollsSideways(element.parentElement) ? [`overflows: ${text}`] : [];
    });
}

const devices = {
  'a phone, in Chinese': { ...phone, locale: 'zh-CN' },
  'a desk, in English': desk,
};

for (const role of roles) {
  for (const [device, options] of Object.entries(devices)) {
    test(`every screen of the ${role} is sound on ${device}`, async ({ browser, demo }) => {
      const session = await demo.clientFor().call(demoRoutes.signIn, { body: { role } });
      const context = await browser.newContext({
        ...signedInAs(demo.url, session),
        ...options,
        reducedMotion: 'reduce',
      });
      const page = await context.newPage();
      const flaws = [];
      const note = (flaw) => flaws.push(`${new URL(page.url()).pathname} ${flaw}`);
      page.on(
        'console',
        (message) =>
          message.type() === 'error' && note(`${message.text()} ${message.location().url}`)
      );
      page.on('pageerror', (error) => note(error.stack));
      let loading = 0;
      page.on('request', () => loading++);
      for (const end of ['requestfinished', 'requestfailed']) page.on(end, () => loading--);

      for (const screen of screens.filter((path) => mayOpen(role, path))) {
        const source = screen.includes('[id]') && sources[screen.split('/')[1]];
        const list =
          source && (await demo.clientFor(session.token).send({ method: 'GET', path: source }));
        const path = screen.replace('[id]', list?.body?.items[0].id).replace('[type]', 'testing');
        await page.goto(`/app${path}`);
        await expect(page.getByRole('heading', { level: 1 }).first(), path).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /Loading|加载中/ }), path).toHaveCount(
          0
        );
        await expect.poll(() => loading).toBeLessThanOrEqual(0);

        for (const flaw of await page.evaluate(findFlaws)) note(flaw);
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            note(`${id}: ${nodes[0].html.slice(0, 160)}`);
        }
        const { SCREENSHOT_DIR } = process.env;
        const name = `${role}-${options.viewport.width}${screen.replace(/\W+/g, '-')}.png`;
        if (SCREENSHOT_DIR) await page.screenshot({ path: `${SCREENSHOT_DIR}/${name}` });
      }
      await context.close();
      expect(flaws).toEqual([]);
    });
  }
}
