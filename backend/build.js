// Bundles the command line, the workers and the public pages' scripts into dist/.
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';

const root = import.meta.dirname;
// The server's libraries are those of the root package, which is the one that users install.
const { dependencies } = JSON.parse(readFileSync(join(root, '../package.json'), 'utf8'));
const sources = readdirSync(join(root, 'src'), { recursive: true });
const entriesEndingIn = (suffix) =>
  sources
    .filter((file) => file.endsWith(suffix))
    .map((file) => ({ in: join(root, 'src', file), out: basename(file, '.ts') }));

rmSync(join(root, 'dist'), { recursive: true, force: true });

await build({
  entryPoints: [{ in: join(root, 'src/cli.ts'), out: 'cli' }, ...entriesEndingIn('.worker.ts')],
  outdir: join(root, 'dist'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  splitting: true,
  target: 'node20',
  external: Object.keys(dependencies),
});

await build({
  entryPoints: ['report-form.ts', 'pages.css'].map((file) => join(root, 'browser', file)),
  outdir: join(root, 'dist'),
  bundle: true,
  minify: true,
  target: ['es2015', 'chrome55'],
});
