import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Context } from './context';
import { randomToken } from './tokens';

export function mediaPath({ settings }: Pick<Context, 'settings'>, key: string): string {
  // The end of a key is its random part, which spreads files evenly over 256 folders.
  return join(settings.DATA_DIR, 'media', key.slice(-2), key);
}

export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and NTFS journals its entries by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** When this resolves the whole file is on disk; until then no part of it is visible. */
export async function writeDurably(path: string, bytes: Uint8Array): Promise<void> {
  const folder = dirname(path);
  const firstCreated = await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomToken()}.part`;
  try {
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await syncFolder(folder);
  if (!firstCreated) return;
  for (const parent of new Set([dirname(folder), dirname(firstCreated)])) await syncFolder(parent);
}
