import { randomUUID } from 'node:crypto';
import { authRoutes, customerRoutes, roles, routeUrl } from '@after-sales/contract';
import { calendarDateAt, can } from '@after-sales/rules';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dataTables } from './backup/format';
import { createCompany, openLiveStream, pdfText, startCompany } from './testing';
import { INTERNAL_MARK, routesOffTour, tour } from './testing/tour';

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
// What only the tour's own customer, engineer and office may learn.
const PRIVATE = /Harbour Precision|TOUR-|WO-\d{8}/;

let company, server, fingerprintQuery;
const calls = [];

beforeAll(async () => {
  company = await startCompany();
  ({ server } = company);
  // Signing in and asking for codes or passkeys leaves its own traces.
  const tables = (await dataTables(server.ctx.db)).filter(
    ({ name }) => !/^(sessions|sign_in|passkey)/.test(name)
  );
  const hashes = tables.map(({ name }) => `(select sum(hashtext(t::text)) from ${name} t)`);
  fingerprintQuery = sql.raw(`select concat_ws(',', ${hashes.join(', ')}) as fingerprint`);
});
afterAll(() => server.close());

const fingerprint = async () => (await server.ctx.db.execute(fingerprintQuery))[0].fingerprint;
const clientOf = (caller) => (caller === 'anonymous' ? server.anonymous : company[caller]);
const nameOf = ({ method, path }) => `${method} ${path}`;

async function wordsIn({ headers, bytes, text }) {
  return headers.get('content-type') === 'application/pdf' ? pdfText(bytes) : text;
}

test('every route refuses those who are not signed in, and each role that lacks its permission', async () => {
  for (const route of server.routes.filter(({ access }) => access !== 'public')) {
    const input = { params: new Proxy({}, { get: () => randomUUID() }) };
    for (const client of [server.anonymous, server.clientFor('made-up-token')]) {
      expect((await client.send(route, input)).status, nameOf(route)).toBe(401);
    }
    for (const role of roles.filter((role) => !can(role, route.access))) {
      expect((await company[role].send(route, input)).status, `${nameOf(route)} as ${role}`).toBe(
        403
      );
    }
  }
  await expect(openLiveStream(server.url, 'made-up-token')).rejects.toThrow('401');
});

test(
  'no route or stream shows or changes anything for another engineer, customer or organisation',
  { timeout: 400_000 },
  async () => {
    const rival = await company.admin.call(customerRoutes.create, {
      body: { name: 'Rival Works' },
    });
    const strangers = await createCompany(server);
    await strangers.admin.call(customerRoutes.update, {
      params: strangers.plant,
      body: { name: 'Elsewhere' },
    });
    const outsiders = {
      'another engineer': await company.addUser('engineer', 'Other Engineer'),
      'another customer': await company.addUser('customer', 'Other Customer', rival.id),
      "another organisation's administrator": strangers.admin,
      "another organisation's engineer": strangers.engineer,
    };
    const streams = await Promise.all(
      Object.values(outsiders).map(({ token }) => openLiveStream(server.url, token))
    );
    const knownIds = new Set([company.orgId]);
    const faults = [];

    async function tryAsOutsider(who, client, route, input) {
      const sent = routeUrl(route, input) + JSON.stringify(input?.body ?? '');
      const namesOurs = sent.match(UUIDS) !== null;
      if (!can(client.session.user.role, route.access) || (route.method !== 'GET' && !namesOurs))
        return;
      const before = await fingerprint();
      const reply = await client.send(route, input);
      const words = await wordsIn(reply);
      const isStranger = client.session.user.orgId !== company.orgId;
      const leakedId =
        isStranger && words.match(UUIDS)?.find((id) => knownIds.has(id) && !sent.includes(id));
      const servedFile = route.produces === 'file' && namesOurs && reply.status === 200;
      const changed = (await fingerprint()) !== before;
      if (reply.status >= 500 || PRIVATE.test(words) || leakedId || servedFile || changed) {
        faults.push(`${nameOf(route)} as ${who}: ${reply.status} ${words.slice(0, 200)}`);
      }
    }

    await tour(
      async (caller, route, input) => {
        if (route.access !== 'public') {
          for (const [who, client] of Object.entries(outsiders))
            await tryAsOutsider(who, client, route, input);
        }
        if (route.method === 'GET' && route.path !== '/openapi.json') {
          const words = await wordsIn(await company.customer.send(route, input));
          if (new RegExp(`${INTERNAL_MARK}|121\\.543|companyBears`).test(words))
            faults.push(`${nameOf(route)} shows its customer internals`);
        }
        const reply = await clientOf(caller).send(route, input);
        expect(reply.status, `${nameOf(route)}: ${reply.text.slice(0, 300)}`).toBeLessThan(400);
        for (const id of JSON.stringify(reply.body ?? '').match(UUIDS) ?? []) knownIds.add(id);
        calls.push({ caller, route, input });
        return reply.body;
      },
      {
        engineerId: company.engineer.id,
        customerId: company.plant.id,
        today: calendarDateAt(new Date(), 'Asia/Shanghai'),
      }
    );

    expect(faults).toEqual([]);
    expect(
      streams.flatMap(({ messages }) => messages).filter(({ type }) => type === 'notice')
    ).toEqual([]);
    const visited = new Set([...calls.map(({ route }) => route), ...routesOffTour].map(nameOf));
    expect(server.routes.map(nameOf).filter((name) => !visited.has(name))).toEqual([]);
  }
);

const BAD_VALUES = [
  null,
  true,
  -1,
  1e308,
  '9'.repeat(30),
  '2027-02-30',
  'a\u0000b',
  '\ud800',
  `<img src=x>'";%`,
  'x'.repeat(5000),
  [[]],
  { a: 1 },
  '00000000-0000-4000-8000-000000000000',
];

function* badInputsFor(route, input = {}) {
  const fieldsOf = (schema, sent) =>
    new Set([...Object.keys(schema?.shape ?? {}), ...Object.keys(sent ?? {})]);
  const inAddress = BAD_VALUES.filter((value) => typeof value === 'string' && value.isWellFormed());
  for (const name of route.path.match(/(?<=:)\w+/g) ?? []) {
    for (const value of inAddress) yield { ...input, params: { ...input.params, [name]: value } };
  }
  for (const name of route.query ? fieldsOf(route.query, input.query) : []) {
    for (const value of inAddress) yield { ...input, query: { ...input.query, [name]: value } };
  }
  if (route.method === 'GET') return;
  for (const body of ['text', [], {}]) yield { ...input, body };
  for (const name of input.body instanceof FormData ? [] : fieldsOf(route.body, input.body)) {
    for (const value of BAD_VALUES) yield { ...input, body: { ...input.body, [name]: value } };
  }
}

test('bad input never gives a 500 or a partial write', { timeout: 400_000 }, async () => {
  const distinct = new Map(
    calls.map((call) => [nameOf(call.route) + (call.input?.body?.kind ?? ''), call])
  );
  distinct.set('setup', { caller: 'anonymous', route: authRoutes.setup, input: { body: {} } });
  const faults = [];
  for (const { caller, route, input } of distinct.values()) {
    for (const bad of badInputsFor(route, input)) {
      // What its schema refuses never reaches a handler.
      const mayWrite = route.method !== 'GET' && route.body?.safeParse(bad.body).success !== false;
      const before = mayWrite && (await fingerprint());
      const { status, text } = await clientOf(caller).send(route, bad);
      const isPartial = mayWrite && status >= 400 && (await fingerprint()) !== before;
      if (status >= 500 || isPartial)
        faults.push(
          `${nameOf(route)} ${JSON.stringify(bad).slice(0, 200)}: ${status} ${text.slice(0, 80)}`
        );
    }
  }
  expect(faults).toEqual([]);
});

test('replies carry a strict content policy, and an oversized body is refused', async () => {
  const { headers } = await server.anonymous.send(authRoutes.status);
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect([headers.get('x-content-type-options'), headers.get('referrer-policy')]).toEqual([
    'nosniff',
    'no-referrer',
  ]);
  expect(
    (await company.admin.send(customerRoutes.create, { body: { name: 'x'.repeat(1_100_000) } }))
      .status
  ).toBe(413);
});
