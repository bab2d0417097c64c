import pg from 'pg';
import { DatabaseUnavailable } from '../errors';

const { builtins } = pg.types;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

export const ignore = (): void => {};

export function openPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ types, idleTimeoutMillis: 0, pipeline: true, ...config });
  // A lost connection fails the query that is using it; the pool replaces it by itself.
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export async function withClient<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new DatabaseUnavailable('The database cannot be reached', { cause });
  });
  try {
    return await work(client);
  } finally {
    client.release();
  }
}

/** Statements that are sent without waiting for each other share one round trip. */
export async function send(
  client: pg.PoolClient,
  query: string | pg.QueryConfig
): Promise<unknown[]> {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  try {
    const result: pg.QueryResult<never> = await client.query(query);
    return result.rows;
  } catch (cause) {
    // Classes 08 and 57P mean that the server is going away; other codes are about the query.
    const code = cause instanceof pg.DatabaseError ? cause.code : undefined;
    if (code && !/^(08|57P)/.test(code)) throw cause;
    throw new DatabaseUnavailable('The database connection was lost', { cause });
  }
}
