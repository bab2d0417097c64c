// Exports the web app, then adds the QR decoder, the service worker, and compressed copies for the server to send.
const { execSync } = require('node:child_process');
const { copyFile, readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');
const { generateSW } = require('workbox-build');

const dist = join(__dirname, '..', 'dist');

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,webmanifest,png,svg,ico,ttf,wasm}'],
    // The default leaves out node_modules, where the export puts the icon font.
    globIgnores: ['service-worker.js'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    swDest: join(dist, 'service-worker.js'),
    navigateFallback: 'index.html',
    importScripts: ['notice-click.js'],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // A file that is left out would be a screen that fails to open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(zlib.brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

async function main() {
  const env = { ...process.env, WEB_BASE_PATH: '/app' };
  execSync('expo export --platform web', { env, stdio: 'inherit' });
  const decoder = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoder, join(dist, 'zxing_reader.wasm'));
  await writeServiceWorker();
  if (process.env.QUICK_BUILD) return;
  const files = await readdir(dist, { recursive: true });
  const compressible = files.filter((name) => /\.(html|js|css|svg|ttf|wasm)$/.test(name));
  await Promise.all(compressible.map((name) => compress(join(dist, name))));
}

void main();
