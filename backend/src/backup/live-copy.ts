import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const CONTROL_FILE = 'global/pg_control';
const LOG_FOLDER = 'pg_wal';
const ATTEMPTS = 10;

async function copyTree(from: string, to: string, except?: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true });
  for (const entry of entries.toSorted((a, b) => a.name.localeCompare(b.name))) {
    if (entry.name === except) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    const copied = entry.isDirectory()
      ? copyTree(source, target)
      : copyFile(source, target, constants.COPYFILE_FICLONE);
    // What the running database removes meanwhile, its log removes from the copy too.
    await copied.catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

/**
 * Copies an embedded database without stopping it, as PostgreSQL's base backup does: the data
 * files first, then the log. Opening the copy replays the log from the last checkpoint and mends
 * every page that was caught half-written. That holds unless a checkpoint came in between.
 */
export async function copyRunningDatabase(folder: string, copy: string): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    await rm(copy, { recursive: true, force: true });
    const control = await readFile(join(folder, CONTROL_FILE));
    await copyTree(folder, copy, LOG_FOLDER);
    await copyTree(join(folder, LOG_FOLDER), join(copy, LOG_FOLDER));
    if (control.equals(await readFile(join(folder, CONTROL_FILE)))) {
      return writeFile(join(copy, CONTROL_FILE), control);
    }
  }
  throw new Error('The database kept making checkpoints while it was being copied');
}
