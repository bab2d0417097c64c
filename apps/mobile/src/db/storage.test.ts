import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { describe, expect, test } from 'vitest';
import { openDeviceStorage } from './device-storage.web';
import { storageName } from './storage-name';
import { watermelonSchema, watermelonStorage } from './watermelon-storage';

const require = createRequire(import.meta.url);
const LokiAdapter = require('@nozbe/watermelondb/adapters/lokijs').default;
require('@nozbe/watermelondb/utils/common/logger').default.silence();

// WatermelonDB's SQLite engine is native code, so here it runs on its JavaScript engine.
const engines = new Map();
const disk = new (require('lokijs').LokiMemoryAdapter)();
async function openWatermelon(dbName) {
  const options = { useWebWorker: false, useIncrementalIndexedDB: true, _testLokiAdapter: disk };
  const engine = await (engines.get(dbName)?.testClone() ??
    new LokiAdapter({ dbName, schema: watermelonSchema, ...options }));
  engines.set(dbName, engine);
  return watermelonStorage(engine);
}

describe.each([
  ['IndexedDB', (name) => openDeviceStorage(name).entries],
  ['WatermelonDB', openWatermelon],
])('%s', (_, open) => {
  const step = { shelf: 'steps', key: "a'b %_" };

  test('keeps, replaces and removes values, each shelf apart', async () => {
    const storage = await open(randomUUID());
    await storage.write([
      { ...step, value: { text: '主轴', keys: [1, null] } },
      { ...step, shelf: 'drafts', value: 'first' },
      { ...step, shelf: 'drafts', value: 'second' },
    ]);
    expect(await storage.read(step)).toEqual({ text: '主轴', keys: [1, null] });
    expect(await storage.readShelf('drafts')).toEqual([[step.key, 'second']]);

    await storage.write([step, { ...step, shelf: 'drafts', value: '' }]);
    expect(await storage.read(step)).toBeUndefined();
    expect(await storage.readShelf('drafts')).toEqual([[step.key, '']]);
    expect(await storage.write([])).toBe(true);
  });

  test('holds its values when opened again, large ones too', async () => {
    const name = randomUUID();
    const value = '🔧'.repeat(1_200_000);
    await (await open(name)).write([{ ...step, value }]);
    expect((await (await open(name)).read(step)) === value).toBe(true);
  });

  test('writes all or nothing', async () => {
    const storage = await open(randomUUID());
    await storage.write([{ ...step, value: 'before' }]);
    const unstorable = { shelf: 'orders', key: 'b', value: { big: 1n, call() {} } };
    await expect(storage.write([{ ...step, value: 'after' }, unstorable])).rejects.toThrow();
    expect(await storage.read(step)).toBe('before');
  });

  test('lets exactly one of several guarded writes through', async () => {
    const storage = await open(randomUUID());
    const guard = { ...step, allows: (stored) => stored === undefined };
    const won = await Promise.all(
      [1, 2, 3].map((value) => storage.write([{ ...step, value }], guard))
    );
    expect(won.filter(Boolean)).toHaveLength(1);
    expect(await storage.read(step)).toBe(won.indexOf(true) + 1);
  });

  test('shows nothing to another user, or to the same user of another server', async () => {
    const [first, second] = [randomUUID(), randomUUID()];
    await (await open(storageName('https://a.example', first))).write([{ ...step, value: 1 }]);
    expect(await (await open(storageName('https://a.example', second))).readShelf('steps')).toEqual(
      []
    );
    expect(await (await open(storageName('https://b.example', first))).readShelf('steps')).toEqual(
      []
    );
    expect(await (await open(storageName('https://a.example', first))).read(step)).toBe(1);
  });
});
