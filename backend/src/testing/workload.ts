import { randomUUID } from 'node:crypto';
import {
  authRoutes,
  customerRoutes,
  equipmentRoutes,
  mediaRoutes,
  orderRoutes,
  userRoutes,
} from '@after-sales/contract';
import { formWith, testPhoto, type Client } from './client';
import { setUpOrganisation, type ServerProcess } from './process';

/** Who and what a mixed write load works with. It outlives any one server process. */
export interface Workload {
  adminToken: string;
  engineerToken: string;
  engineerId: string;
  equipmentId: string;
  /** What the server confirmed. */
  acknowledged: { events: Map<string, string[]>; files: string[] };
}

export async function prepareWorkload(server: ServerProcess): Promise<Workload> {
  const adminToken = await setUpOrganisation(server.clientFor());
  const admin = server.clientFor(adminToken);
  const { id: customerId } = await admin.call(customerRoutes.create, {
    body: { name: '沈阳精密' },
  });
  const machine = await admin.call(equipmentRoutes.create, {
    body: { customerId, model: 'VMC-850', serialNo: 'SN-1' },
  });
  const email = 'engineer@example.com';
  const engineer = await admin.call(userRoutes.create, {
    body: { name: 'Eli', email, role: 'engineer' },
  });
  const { code } = await admin.call(authRoutes.issueCode, { params: engineer });
  const { token } = await server.clientFor().call(authRoutes.verifyCode, { body: { email, code } });
  return {
    adminToken,
    engineerToken: token,
    engineerId: engineer.id,
    equipmentId: machine.id,
    acknowledged: { events: new Map(), files: [] },
  };
}

/** Takes one order from creation to completion with a photo. It throws when a call fails. */
export async function workOneOrder(server: ServerProcess, load: Workload): Promise<string> {
  const [admin, engineer] = [
    server.clientFor(load.adminToken),
    server.clientFor(load.engineerToken),
  ];
  const { id } = await admin.call(orderRoutes.create, {
    body: {
      type: 'maintenance',
      equipmentId: load.equipmentId,
      description: '更换主轴轴承 ≤ 5 µm',
    },
  });
  const events: string[] = [];
  load.acknowledged.events.set(id, events);
  async function step(as: Client, event: object): Promise<void> {
    const body = { id: randomUUID(), ...event };
    const { status, text } = await as.send(orderRoutes.addEvent, { params: { id }, body });
    if (status !== 200) throw new Error(text);
    events.push(body.id);
  }
  await step(admin, { kind: 'dispatched', assigneeId: load.engineerId });
  await step(engineer, { kind: 'accepted' });
  await step(engineer, { kind: 'check_in', lat: 31.2, lng: 121.5 });
  const key = randomUUID();
  const photo = formWith(await testPhoto('teal', 64, 48));
  const upload = await engineer.send(mediaRoutes.upload, { query: { id: key }, body: photo });
  if (upload.status !== 200) throw new Error(upload.text);
  load.acknowledged.files.push(key);
  await step(engineer, { kind: 'progress', photoKeys: [key] });
  await step(engineer, { kind: 'completed', resolution: 'Serviced' });
  return id;
}

/** Keeps four clients working, through failures too, until the returned function is called. */
export function startWorkload(server: ServerProcess, load: Workload): () => Promise<void> {
  let running = true;
  const clients = Array.from({ length: 4 }, async () => {
    while (running) {
      await workOneOrder(server, load).catch(
        () => new Promise((resolve) => setTimeout(resolve, 50))
      );
    }
  });
  return async () => {
    running = false;
    await Promise.all(clients);
  };
}

const statusAfter: Record<string, string> = {
  created: 'new',
  check_in: 'on_site',
  progress: 'in_progress',
};

/** Every acknowledged write that is gone, and every order that is half-written. */
export async function findLosses(server: ServerProcess, load: Workload): Promise<string[]> {
  const admin = server.clientFor(load.adminToken);
  const losses: string[] = [];
  for (const [id, acknowledged] of load.acknowledged.events) {
    const order = await admin.call(orderRoutes.get, { params: { id } });
    const stored = order.events.map((event) => event.id);
    losses.push(
      ...acknowledged.filter((event) => !stored.includes(event)).map((event) => `event ${event}`)
    );
    const last = order.events.at(-1)?.kind ?? '';
    const record = await admin.send({ method: 'GET', path: `/records/${id}` });
    if (order.status !== (statusAfter[last] ?? last)) losses.push(`status of ${id}`);
    if ((record.status === 200) !== (order.status === 'completed')) losses.push(`record of ${id}`);
  }
  for (const key of load.acknowledged.files) {
    const file = await server
      .clientFor(load.engineerToken)
      .send(mediaRoutes.download, { params: { key } });
    if (file.status !== 200) losses.push(`file ${key}`);
  }
  return losses;
}
