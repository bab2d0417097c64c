import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes, systemRoutes } from '@after-sales/contract';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createTestDatabase, openLiveStream, spawnServer } from '../testing';
import { findLosses, prepareWorkload, startWorkload, workOneOrder } from '../testing/workload';

const { TEST_DATABASE_URL, TEST_DATABASE_RESTART } = process.env;
let database, DATA_DIR, first, second, load;

beforeAll(async () => {
  database = await createTestDatabase(TEST_DATABASE_URL);
  DATA_DIR = await mkdtemp(join(tmpdir(), 'after-sales-'));
  const env = { DATA_DIR, DATABASE_URL: database.url };
  // Started together, so that both try to migrate.
  [first, second] = await Promise.all([spawnServer(env), spawnServer({ ...env, WORKERS: '2' })]);
  load = await prepareWorkload(first);
});

afterAll(async () => {
  const statuses = await Promise.all([first.stop(), second.stop()]);
  await database.drop();
  await rm(DATA_DIR, { recursive: true, force: true });
  expect(statuses).toEqual([0, 0]);
});

async function expectNoticeAcrossProcesses() {
  const { messages } = await openLiveStream(second.url, load.engineerToken);
  const orderId = await workOneOrder(first, load);
  await vi.waitFor(
    () => expect(messages.map(({ notice }) => notice?.workOrderId)).toContain(orderId),
    5000
  );
}

/** Restarts the server if the environment says how; otherwise cuts all its connections. */
async function interruptDatabase() {
  if (TEST_DATABASE_RESTART)
    return execFileSync('sh', ['-c', TEST_DATABASE_RESTART], { stdio: 'ignore' });
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await client.end();
}

test('an order dispatched through one process notifies an engineer connected to another', async () => {
  await vi.waitFor(expectNoticeAcrossProcesses, 60_000);
});

test('rate limits count across processes', async () => {
  const statuses = [];
  for (const server of [first, second, first, second, first, second]) {
    const body = { email: 'somebody@example.com' };
    statuses.push((await server.clientFor().send(authRoutes.requestCode, { body })).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
});

test('losing the database under load loses nothing, and both processes recover', async () => {
  const stops = [first, second].map((server) => startWorkload(server, load));
  const { files } = load.acknowledged;
  await vi.waitUntil(() => files.length > 10, 60_000);
  await interruptDatabase();
  const before = files.length;
  await vi.waitUntil(() => files.length > before + 20, 60_000);
  await Promise.all(stops.map((stop) => stop()));

  expect((await second.clientFor().send(systemRoutes.health)).status).toBe(200);
  expect(await findLosses(first, load)).toEqual([]);
  await vi.waitFor(expectNoticeAcrossProcesses, 60_000);
});
