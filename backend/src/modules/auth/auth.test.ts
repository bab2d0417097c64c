import { authRoutes, userRoutes } from '@after-sales/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { setUpOrganisation, startServer } from '../../testing';
import { sessions, signInCodes } from './tables';

let server, admin;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.close());

const askForCode = (email) => server.anonymous.send(authRoutes.requestCode, { body: { email } });
const verify = (email, code) =>
  server.anonymous.send(authRoutes.verifyCode, { body: { email, code } });
const printedCode = () => server.printed.at(-1).split(': ')[1];
const addEngineer = (email) =>
  admin.call(userRoutes.create, { body: { name: 'Eli', email, role: 'engineer' } });
const issueCode = async (user) => (await admin.call(authRoutes.issueCode, { params: user })).code;

test('setup needs the code from the console and works once', async () => {
  const body = {
    setupCode: 'a guess',
    organisation: { name: 'Other', timeZone: 'UTC', currency: 'EUR' },
    admin: { name: 'Eve', email: 'eve@example.com' },
  };
  expect((await server.anonymous.send(authRoutes.setup, { body })).status).toBe(403);
  admin = server.clientFor(await setUpOrganisation(server.anonymous));
  expect((await admin.call(authRoutes.account)).user.role).toBe('admin');
  await expect(setUpOrganisation(server.anonymous)).rejects.toThrow('already_set_up');
});

test("without SMTP an administrator's code is printed, works once and expires", async () => {
  const known = await askForCode(' Admin@Example.com ');
  expect(server.printed).toEqual([
    expect.stringMatching(/^Sign-in code for admin@example.com: \d{8}$/),
  ]);
  expect((await askForCode('nobody@example.com')).text).toBe(known.text);

  const code = printedCode();
  expect(JSON.stringify(await server.ctx.db.select().from(signInCodes))).not.toContain(code);
  const { body } = await verify('admin@example.com', code.replace(/\d{4}/, '$& '));
  expect(JSON.stringify(await server.ctx.db.select().from(sessions))).not.toContain(body.token);
  const again = await verify('admin@example.com', code);
  expect(again.error.fields).toHaveProperty('code');
  expect((await verify('nobody@example.com', code)).text).toBe(again.text);

  await askForCode('admin@example.com');
  server.clock.advance(0.26);
  expect((await verify('admin@example.com', printedCode())).status).toBe(400);
});

test("asking for a code leaves an administrator's standing, and signing out ends the sign-in", async () => {
  const user = await addEngineer('eli@example.com');
  const code = await issueCode(user);
  await askForCode(user.email);
  const client = server.clientFor((await verify(user.email, code)).body.token);
  await client.call(authRoutes.signOut);
  expect((await client.send(authRoutes.account)).status).toBe(401);
});

test('guesses sent together are all counted, and a new issued code lifts the lock', async () => {
  const user = await addEngineer('guessed@example.com');
  const code = await issueCode(user);
  const guesses = await Promise.all(Array.from({ length: 12 }, () => verify(user.email, 'wrong')));
  expect(guesses.filter(({ status }) => status === 400)).toHaveLength(5);
  expect((await verify(user.email, code)).status).toBe(429);
  expect((await verify(user.email, await issueCode(user))).status).toBe(200);
});

test('a sign-in lasts while it is used, and ends after 60 idle days', async () => {
  for (const [days, status] of [
    [50, 200],
    [50, 200],
    [61, 401],
  ]) {
    server.clock.advance(days * 24);
    expect((await admin.send(authRoutes.account)).status).toBe(status);
  }
});
