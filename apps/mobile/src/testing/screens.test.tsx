import { randomUUID } from 'node:crypto';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { setServerUrl, signOut, startSession } from '@/stores/session.store';

configure({ asyncUtilTimeout: 60_000 });

const { url, token, customerId } = JSON.parse(process.env.TEST_COMPANY);

async function call(path, body) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await fetch(url + path, {
    method: body ? 'POST' : 'GET',
    headers,
    body: JSON.stringify(body),
  });
  return reply.json();
}

async function addUser(role, name) {
  const user = await call('/users', { role, name, email: `${randomUUID()}@example.com` });
  return { ...user, code: (await call(`/users/${user.id}/sign-in-code`, {})).code };
}

async function signInAs({ email, code }) {
  await setServerUrl(url);
  await startSession(await call('/auth/verify', { email, code }));
}

async function addOrder() {
  const machine = await call('/equipment', {
    customerId,
    model: 'VMC-850',
    serialNo: randomUUID(),
  });
  return call('/work-orders', {
    type: 'repair',
    equipmentId: machine.id,
    description: 'Spindle howls',
  });
}

// Not `renderRouter`, which freezes time; the server here is real.
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
const openApp = (path) => render(<ExpoRoot context={getMockContext('./app')} location={path} />);

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, typed) =>
  fireEvent.changeText(await screen.findByLabelText(label), typed);

afterEach(signOut);

test("a new install asks for the server's address, then signs in with a code", async () => {
  const engineer = await addUser('engineer', 'Nia Newcomer');
  openApp('/');
  await type("Server's address", `${url}/m/a-machine-label`);
  await press('Continue');
  await press('I already have a code');
  await type('E-mail', engineer.email);
  await type('One-time code', '123');
  await press('Sign in');
  await screen.findByText('That code is wrong or has expired.');
  await type('One-time code', engineer.code);
  await press('Sign in');
  expect(await screen.findByText('Nia Newcomer')).toBeOnTheScreen();
});

test('a dispatcher must give a reason to cancel', async () => {
  const order = await addOrder();
  await signInAs(await addUser('dispatcher', 'Dee'));
  openApp(`/orders/${order.id}`);
  await press('Cancel order');
  await screen.findByLabelText('Reason');
  const confirm = () =>
    fireEvent.press(screen.getAllByRole('button', { name: 'Cancel order' }).at(-1));
  confirm();
  await screen.findByText('This is required.');
  await type('Reason', 'Reported twice');
  confirm();
  await waitFor(async () =>
    expect((await call(`/work-orders/${order.id}`)).status).toBe('cancelled')
  );
});

test('an engineer accepts, and checks in with the position denied', async () => {
  const [order, engineer] = [await addOrder(), await addUser('engineer', 'Eve')];
  await call(`/work-orders/${order.id}/events`, { kind: 'dispatched', assigneeId: engineer.id });
  await signInAs(engineer);
  openApp(`/orders/${order.id}`);
  await press('Accept');
  await press('Check in');
  await waitFor(async () => {
    const { status, events } = await call(`/work-orders/${order.id}`);
    expect([status, events.at(-1).locationFlag]).toEqual(['on_site', 'denied']);
  });
});
