import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { randomToken } from './tokens';

const CHANNEL = 'live';
const RETRY_MS = 500;
/** Messages sent within this time share one NOTIFY commit, and equal ones go once. */
const GATHER_MS = 20;

interface RelayHandlers {
  onMessage(message: string): void;
  /** The connection is back, and what others sent meanwhile was missed. */
  onGap(): void;
}

export interface Relay {
  send(message: string): void;
  close(): Promise<void>;
}

/** Carries messages to the other server processes on one PostgreSQL, by LISTEN and NOTIFY. */
export function startRelay(url: string, handlers: RelayHandlers): Relay {
  const sender = randomToken();
  const outbox = new Set<string>();
  let client: pg.Client | undefined;
  let listening = false;
  let flushing = false;
  let closed = false;

  async function listen(): Promise<void> {
    for (let isFirst = true; !closed; isFirst = false) {
      const next = (client = new pg.Client({ connectionString: url, keepAlive: true }));
      const ended = new Promise((resolve) =>
        next.on('error', resolve).on('end', () => resolve(undefined))
      );
      next.on('notification', ({ payload = '' }) => {
        if (!payload.startsWith(sender)) handlers.onMessage(payload.slice(sender.length));
      });
      try {
        await next.connect();
        await next.query(`listen ${CHANNEL}`);
        listening = true;
        if (!isFirst) handlers.onGap();
        await ended;
      } catch {
        // The database is away; requests report that, and this keeps trying.
      }
      listening = false;
      await next.end();
      await sleep(RETRY_MS, undefined, { ref: false });
    }
  }

  async function flush(): Promise<void> {
    flushing = true;
    while (outbox.size > 0 && !closed) {
      await sleep(listening ? GATHER_MS : RETRY_MS, undefined, { ref: false });
      if (!listening) continue;
      const batch = [...outbox];
      outbox.clear();
      // A lost batch comes with a lost connection, which the others see as a gap too.
      await client
        ?.query('select pg_notify($1, message) from unnest($2::text[]) message', [CHANNEL, batch])
        .catch(() => {});
    }
    flushing = false;
  }

  void listen();
  return {
    send(message) {
      outbox.add(sender + message);
      if (!flushing) void flush();
    },
    async close() {
      closed = true;
      await client?.end();
    },
  };
}
