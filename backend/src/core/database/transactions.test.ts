import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { counters } from '../../modules/orders/tables';
import { startServer } from '../../testing';
import { newId } from '../tokens';
import { placeholdersFor, prepared } from './prepared';

let server, ctx;
beforeAll(async () => {
  server = await startServer();
  ({ ctx } = server);
});
afterAll(() => server.close());

const orgId = newId();
const insert = prepared((db) =>
  db.insert(counters).values(placeholdersFor(['orgId', 'series', 'last']))
);
const store = (series) => ctx.sendAhead(() => insert(ctx.db, { orgId, series, last: 1 }));
const stored = (prefix) => ctx.db.$count(counters, sql`series like ${`${prefix}%`}`);

test('writes sent ahead are seen by what follows them, and by the read after the commit', async () => {
  const seen = await ctx.writeThenRead(
    async () => {
      await store('seen 1');
      const inside = await stored('seen');
      await store('seen 2');
      return inside;
    },
    async (inside) => [inside, await stored('seen')]
  );
  expect(seen).toEqual([1, 2]);
});

test.each([
  ['last before the commit', () => {}],
  ['followed by a write', () => store('failed 2')],
  ['followed by a read', () => stored('failed')],
])('a refused write, %s, undoes the others and is the error raised', async (_, next) => {
  const effects = [];
  const writing = ctx.writeThenRead(
    async () => {
      ctx.afterCommit(() => effects.push('told'));
      await store('failed 1');
      await store('failed 1');
      await next();
    },
    () => stored('failed')
  );
  await expect(writing).rejects.toMatchObject({ cause: { code: '23505' } });
  expect([await stored('failed'), effects]).toEqual([0, []]);
});

test('a write that fails before it is sent commits nothing either', async () => {
  const writing = ctx.transaction(async () => {
    await store('unsent 1');
    await ctx.sendAhead(() => insert(ctx.db, { orgId }));
  });
  await expect(writing).rejects.toThrow('series');
  expect(await stored('unsent')).toBe(0);
});

test('when only the read fails, the write stands and its effects run', async () => {
  const effects = [];
  const writing = ctx.writeThenRead(
    async () => {
      ctx.afterCommit(() => effects.push('told'));
      await store('kept');
    },
    () => ctx.db.execute(sql`select 1 / 0`)
  );
  await expect(writing).rejects.toMatchObject({ cause: { code: '22012' } });
  expect([await stored('kept'), effects]).toEqual([1, ['told']]);
});
