import { startCompany, type Company } from '@after-sales/backend/testing';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const desk = { viewport: { width: 1280, height: 800 } };

export function signedInAs(url: string, session: object | undefined): BrowserContextOptions {
  const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
  return {
    baseURL: url,
    // Only the offline tests need it, and it downloads the whole app.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  };
}

interface Fixtures {
  /** A real server of this test's own, with a signed-in user of each role. */
  company: Company;
  /** Opens a path in a new browser, signed in as a member or, with null, as nobody. */
  open: (
    member: { session: object } | null,
    path: string,
    options?: BrowserContextOptions
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern
  company: async ({}, use) => {
    const company = await startCompany();
    await use(company);
    await company.server.close();
  },
  open: async ({ browser, company }, use) => {
    const { url } = company.server;
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (member, path, options = phone) => {
      const context = await browser.newContext({ ...signedInAs(url, member?.session), ...options });
      context.on('weberror', (thrown) => faults.push(`uncaught: ${thrown.error().stack}`));
      context.on('request', (request) => {
        const address = request.url();
        if (address.startsWith('http') && !address.startsWith(url))
          faults.push(`called ${address}`);
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(faults).toEqual([]);
  },
});

export { expect };
