import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { Summary } from '../backup/format';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write';
import { StartupError, type Settings } from '../core/config';

function fileOf([file]: string[]): string {
  if (!file) throw new StartupError('Name the backup file.');
  return resolve(file);
}

function report(done: string, { rows, files, missingFiles }: Summary): void {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  console.log(`${done}: ${total} rows and ${files} files.`);
  if (missingFiles.length > 0) console.warn(`Files not found on disk: ${missingFiles.join(', ')}`);
}

export async function backup(settings: Settings, args: string[]): Promise<void> {
  const file = fileOf(args);
  if (!existsSync(dirname(file))) throw new StartupError(`${dirname(file)} does not exist.`);
  report(`Wrote ${file}`, await writeBackup(settings, file));
}

export async function restore(settings: Settings, args: string[]): Promise<void> {
  report('Restored', await restoreBackup(settings, fileOf(args)));
}
