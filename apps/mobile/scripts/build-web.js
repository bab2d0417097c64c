// Exports the web app, then adds the QR decoder, the service worker, and compressed copies for the server to send.
const { execSync } = require('node:child_process');
const { copyFile, readdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');
const { generateSW } = require('workbox-build');

const BASE_PATH = '/app';
const dist = join(__dirname, '..', 'dist');

/**
 * Names the layouts and the home screen in the page. Left to the router, each is fetched only once
 * its parent has rendered, and React then holds the screen back behind its placeholder.
 */
async function loadHomeWithPage() {
  const folder = '_expo/static/js/web';
  const pagePath = join(dist, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  const chunks = (await readdir(join(dist, folder))).filter((name) => !page.includes(name));
  const sources = await Promise.all(chunks.map((name) => readFile(join(dist, folder, name))));
  const home = chunks.filter((_, at) => sources[at].includes('RoleHome'));
  const entry = `<script src="${BASE_PATH}/${folder}/index-`;
  if (home.length !== 1 || !page.includes(entry)) {
    throw new Error('The export has no single chunk for the home screen, or no entry script');
  }
  const tags = [...chunks.filter((name) => name.startsWith('_layout-')), ...home].map(
    (name) => `<script src="${BASE_PATH}/${folder}/${name}" defer></script>`
  );
  await writeFile(pagePath, page.replace(entry, tags.join('') + entry));
}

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
  const env = { ...process.env, WEB_BASE_PATH: BASE_PATH };
  execSync('expo export --platform web', { env, stdio: 'inherit' });
  const decoder = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
  await copyFile(decoder, join(dist, 'zxing_reader.wasm'));
  await loadHomeWithPage();
  await writeServiceWorker();
  if (process.env.QUICK_BUILD) return;
  const files = await readdir(dist, { recursive: true });
  const compressible = files.filter((name) => /\.(html|js|css|svg|ttf|wasm)$/.test(name));
  await Promise.all(compressible.map((name) => compress(join(dist, name))));
}

void main();
