import type { Page } from '@playwright/test';

export async function sign(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign on screen' }).click();
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 60 } });
  await page.mouse.down();
  for (const position of [
    { x: 120, y: 140 },
    { x: 220, y: 50 },
  ])
    await pad.hover({ position });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Use signature' }).click();
}
