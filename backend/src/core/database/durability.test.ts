import fs from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { runCommand, spawnServer } from '../../testing';
import { findLosses, prepareWorkload, startWorkload } from '../../testing/workload';
import { DatabaseUnavailable } from '../errors';
import { openDatabase } from './database';
import { openPGlite } from './durable-pglite';

const KILL_ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

let DATA_DIR, folder;
beforeAll(async () => {
  DATA_DIR = await mkdtemp(join(tmpdir(), 'after-sales-'));
  folder = join(DATA_DIR, 'database');
});
afterAll(() => rm(DATA_DIR, { recursive: true, force: true }));

test(
  'kill -9 under mixed writes loses no acknowledged write and leaves none half done',
  { timeout: 60_000 * KILL_ROUNDS },
  async () => {
    let server = await spawnServer({ DATA_DIR });
    onTestFinished(() => server.stop());
    const load = await prepareWorkload(server);
    const { acknowledged } = load;
    for (let round = 0; round < KILL_ROUNDS; round++) {
      const stopLoad = startWorkload(server, load);
      await vi.waitUntil(() => acknowledged.files.length > 0, 60_000);
      await sleep((round * 137) % 500);
      await server.stop('SIGKILL');
      await stopLoad();
      server = await spawnServer({ DATA_DIR });
      expect(await findLosses(server, load)).toEqual([]);
      acknowledged.events.clear();
      acknowledged.files.length = 0;
    }

    const second = await runCommand(['serve'], { DATA_DIR });
    expect([second.status, second.output]).toEqual([
      1,
      expect.stringContaining('Another process is using'),
    ]);
    expect(await server.stop()).toBe(0);
  }
);

test('the embedded database syncs its log once per commit, and its files at a checkpoint', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  syncBuiltinESMExports();
  const pglite = await openPGlite({ folder }, console.error);
  await pglite.exec('create table probe (n integer)');
  fsync.mockClear();
  for (let n = 0; n < 10; n++) await pglite.exec(`insert into probe values (${n})`);
  expect(fsync).toHaveBeenCalledTimes(10);
  await pglite.exec('checkpoint');
  expect(fsync.mock.calls.length).toBeGreaterThan(12);
  await pglite.close();
});

test('after a PANIC the query fails clearly and the next one finds the data recovered', async () => {
  const { db, closeDatabase } = openDatabase({ folder });
  await db.execute(sql`insert into probe values (10)`);
  // A checkpoint that cannot write the control file is a PANIC, as on a failing disk.
  const control = join(folder, 'global/pg_control');
  fs.renameSync(control, `${control}.away`);
  await expect(db.execute(sql`checkpoint`)).rejects.toMatchObject({
    cause: expect.any(DatabaseUnavailable),
  });
  fs.renameSync(`${control}.away`, control);
  expect(await db.execute(sql`select count(*) from probe`)).toEqual([{ count: 11 }]);

  await db.execute(sql`insert into migrations values (9999)`);
  await closeDatabase();
});

test('a database from a newer release, or a bad setting, is refused at start-up', async () => {
  expect(await runCommand(['serve'], { DATA_DIR })).toEqual({
    status: 1,
    output: expect.stringContaining('newer release'),
  });
  expect(await runCommand(['serve'], { DATA_DIR, PORT: 'eighty' })).toEqual({
    status: 1,
    output: expect.stringContaining('PORT'),
  });
});
