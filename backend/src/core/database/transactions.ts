import { AsyncLocalStorage } from 'node:async_hooks';
import type pg from 'pg';
import { ignore, send, withClient } from './connections';

export interface Transactions {
  /** Runs the work atomically. A nested call joins the outer transaction. */
  transaction: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** A transaction, and a read of what it committed that shares the commit's round trip. */
  writeThenRead: <Written, Result>(
    write: () => Promise<Written>,
    read: (written: Written) => Promise<Result>
  ) => Promise<Result>;
  /**
   * Sends one `prepared` write and, inside a transaction, goes on without its answer. Later
   * statements see it, and if it fails the transaction does, with its error.
   */
  sendAhead: <Result>(write: () => Promise<Result>) => Promise<{ answer: Promise<Result> }>;
  /** Runs the effect when the current transaction commits, or now if there is none. */
  afterCommit: (effect: () => void) => void;
}

interface Transaction {
  client: pg.PoolClient;
  phase: 'writing' | 'reading' | 'over';
  sentCount: number;
  unanswered: Promise<unknown>[];
  effects: (() => void)[];
}

function expectAnswer(transaction: Transaction, answer: Promise<unknown>): void {
  // Its failure is raised when the transaction ends.
  answer.catch(ignore);
  transaction.unanswered.push(answer);
}

/** In the order sent, since the statements after a failure only report that there was one. */
async function awaitAnswers({ unanswered }: Transaction): Promise<void> {
  for (const answer of unanswered) await answer;
}

export function createTransactions(
  pool: pg.Pool
): Transactions & { run: (query: pg.QueryConfig) => Promise<unknown[]> } {
  const storage = new AsyncLocalStorage<Transaction>();
  const writing = (): Transaction | undefined => {
    const transaction = storage.getStore();
    return transaction?.phase === 'writing' ? transaction : undefined;
  };

  // A query builder runs only when it is awaited, which must happen inside.
  const within = <Result>(transaction: Transaction, work: () => Promise<Result>): Promise<Result> =>
    storage.run(transaction, async () => await work());

  const writeThenRead: Transactions['writeThenRead'] = async (write, read) => {
    if (writing()) return read(await write());
    const effects: Transaction['effects'] = [];
    const { result } = await withClient(pool, async (client) => {
      const state: Transaction = {
        client,
        phase: 'writing',
        sentCount: 0,
        unanswered: [],
        effects,
      };
      expectAnswer(state, send(client, 'begin'));
      const written = await within(state, write).catch(async (error: unknown) => {
        state.phase = 'over';
        await send(client, 'rollback').catch(ignore);
        await awaitAnswers(state);
        throw error;
      });
      // After a failed write the database answers this by rolling back.
      expectAnswer(state, send(client, 'commit'));
      state.phase = 'reading';
      const result = within(state, () => read(written));
      await Promise.allSettled([result, ...state.unanswered]);
      state.phase = 'over';
      await awaitAnswers(state);
      return { result };
    });
    for (const effect of effects) effect();
    return result;
  };

  return {
    run(query) {
      const transaction = storage.getStore();
      if (!transaction || transaction.phase === 'over') {
        return withClient(pool, (client) => send(client, query));
      }
      transaction.sentCount++;
      return send(transaction.client, query);
    },
    transaction: (work) => writeThenRead(work, (result) => Promise.resolve(result)),
    writeThenRead,
    async sendAhead(write) {
      const transaction = writing();
      const sentBefore = transaction?.sentCount;
      const answer = write();
      // A write that has not left yet could fail without the database knowing of it.
      if (transaction && transaction.sentCount !== sentBefore) expectAnswer(transaction, answer);
      else await answer;
      return { answer };
    },
    afterCommit(effect) {
      const transaction = writing();
      if (transaction) transaction.effects.push(effect);
      else effect();
    },
  };
}
