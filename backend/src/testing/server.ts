import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '../core/config';
import { openDatabase } from '../core/database/database';
import { newId } from '../core/tokens';
import { createProduct, type Product } from '../product';
import { createClient, type Client } from './client';
import { templateFile } from './template';

export const TEST_SETUP_CODE = 'test-setup-code';

export interface TestServer extends Pick<Product, 'ctx' | 'routes' | 'close'> {
  url: string;
  /** What the server told its console. */
  printed: string[];
  anonymous: Client;
  clientFor(token: string): Client;
  /** The server's clock keeps running from wherever it is set. */
  clock: { set(time: string | Date): void; advance(hours: number): void };
}

/** A new database on the PostgreSQL server named by `TEST_DATABASE_URL`. */
export async function createTestDatabase(
  serverUrl: string
): Promise<{ url: string; drop: () => Promise<void> }> {
  const run = async (statement: string): Promise<void> => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${newId().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}

/** The real product on a free port: in memory, or on PostgreSQL with `TEST_DATABASE_URL`. */
export async function startServer(env: Record<string, string> = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'after-sales-'));
  const serverUrl = process.env.TEST_DATABASE_URL;
  const external = serverUrl ? await createTestDatabase(serverUrl) : undefined;
  const database = openDatabase(
    external ? { url: external.url } : { template: new Blob([await readFile(templateFile)]) }
  );

  let offsetMs = 0;
  const printed: string[] = [];
  const product = await createProduct({
    settings: readSettings({
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: external?.url,
      SETUP_CODE: TEST_SETUP_CODE,
      ...env,
    }),
    database,
    now: () => new Date(Date.now() + offsetMs),
    print: (line) => printed.push(line),
  });
  const url = await product.listen();
  return {
    ctx: product.ctx,
    routes: product.routes,
    url,
    printed,
    anonymous: createClient(url),
    clientFor: (token) => createClient(url, token),
    clock: {
      set: (time) => void (offsetMs = new Date(time).getTime() - Date.now()),
      advance: (hours) => void (offsetMs += hours * 3_600_000),
    },
    async close() {
      const closed = product.close();
      product.server.server.closeAllConnections();
      await closed;
      await external?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
