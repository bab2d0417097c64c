import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backupRoutes } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readSettings } from '../core/config';
import { databaseSourceOf, openDatabase } from '../core/database/database';
import { createTestDatabase, runCommand, spawnServer } from '../testing';
import { findLosses, prepareWorkload, startWorkload } from '../testing/workload';
import { dataTables } from './format';

const { TEST_DATABASE_URL } = process.env;
const cleanUps = [];
let root, file, load;

beforeAll(async () => (root = await mkdtemp(join(tmpdir(), 'after-sales-'))));
afterAll(async () => {
  for (const cleanUp of cleanUps) await cleanUp();
  await rm(root, { recursive: true, force: true });
});

/** Settings for an empty installation: on PostgreSQL if asked and available, else embedded. */
async function emptyInstallation(onPostgres) {
  const external =
    onPostgres && TEST_DATABASE_URL ? await createTestDatabase(TEST_DATABASE_URL) : undefined;
  if (external) cleanUps.push(external.drop);
  return { DATA_DIR: await mkdtemp(join(root, 'data-')), DATABASE_URL: external?.url };
}

async function contentsOf(env) {
  const { db, closeDatabase } = openDatabase(databaseSourceOf(readSettings(env)));
  await db.execute(sql`set time zone 'UTC'`);
  const contents = {};
  for (const { name } of await dataTables(db)) {
    const rows = await db.execute(
      sql`select to_jsonb(stored)::text as row from ${sql.identifier(name)} stored`
    );
    contents[name] = rows.map(({ row }) => row).sort();
  }
  await closeDatabase();
  return contents;
}

test('an administrator backs up a server that is under load', async () => {
  const server = await spawnServer(await emptyInstallation(false));
  cleanUps.push(server.stop);
  const running = await prepareWorkload(server);
  const stopLoad = startWorkload(server, running);
  await vi.waitUntil(() => running.acknowledged.files.length >= 12, 60_000);

  load = structuredClone(running);
  const admin = server.clientFor(load.adminToken);
  expect((await admin.call(backupRoutes.start)).running).toBe(true);
  const { folder, items } = await vi.waitUntil(
    () => admin.call(backupRoutes.list).then((state) => !state.running && state),
    { timeout: 100_000, interval: 200 }
  );
  await stopLoad();
  await server.stop();
  expect(items).toHaveLength(1);
  file = join(folder, items[0].name);
});

test(
  'it restores to both engines with equal rows and files, and from PostgreSQL again',
  { timeout: 300_000 },
  async () => {
    const [first, second] = [await emptyInstallation(true), await emptyInstallation(false)];
    const again = join(root, 'again.tar');
    expect(await runCommand(['restore', file], first)).toMatchObject({ status: 0 });
    expect(await runCommand(['backup', again], first)).toMatchObject({ status: 0 });

    const cut = join(root, 'cut.tar');
    await writeFile(cut, (await readFile(again)).subarray(0, -3000));
    expect(await runCommand(['restore', cut], second)).toEqual({
      status: 1,
      output: expect.stringContaining('not a whole backup'),
    });
    expect(await runCommand(['restore', again], second)).toMatchObject({ status: 0 });
    expect(await runCommand(['restore', again], first)).toEqual({
      status: 1,
      output: expect.stringContaining('already holds data'),
    });
    expect(await contentsOf(second)).toEqual(await contentsOf(first));

    for (const installation of [first, second]) {
      const server = await spawnServer(installation);
      cleanUps.push(server.stop);
      expect(await findLosses(server, load)).toEqual([]);
      await server.stop();
    }
  }
);
