import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { openPGlite } from '../core/database/durable-pglite';
import { builtFile } from '../paths';
import { templateFile } from './template';

/** Workers and the command line run from the bundle, also in tests. */
export default async function prepareTests(): Promise<void> {
  execFileSync(process.execPath, [builtFile('../build.js')], { stdio: 'inherit' });
  if (existsSync(templateFile)) return;
  const pglite = await openPGlite({}, console.error);
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  await mkdir(dirname(templateFile), { recursive: true });
  await writeFile(`${templateFile}.part`, new Uint8Array(await dump.arrayBuffer()));
  await rename(`${templateFile}.part`, templateFile);
}
