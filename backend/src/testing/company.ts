import {
  customerRoutes,
  equipmentRoutes,
  mediaRoutes,
  orderRoutes,
  userRoutes,
  type Customer,
  type Equipment,
  type Order,
  type OrderStatus,
  type Role,
  type RouteInput,
  type Session,
} from '@after-sales/contract';
import { startSession } from '../modules/auth/service';
import { createOrganisation } from '../modules/organisation/service';
import { createUser } from '../modules/users/service';
import { formWith, testPhoto, type Client, type Reply } from './client';
import { startServer, type TestServer } from './server';

type Member = Client & { id: string; session: Session };
type MachineInput = RouteInput<typeof equipmentRoutes.create>['body'];
type OrderInput = RouteInput<typeof orderRoutes.create>['body'];

/** An organisation in Shanghai with a signed-in user of each role and one customer. */
export interface Company extends Record<Role, Member> {
  server: TestServer;
  orgId: string;
  /** The customer that the `customer` user belongs to. */
  plant: Customer;
  addUser(role: Role, name: string, customerId?: string): Promise<Member>;
  addMachine(fields?: Partial<MachineInput>): Promise<Equipment>;
  /** An order, on a new machine unless one is given, taken through real steps to a status. */
  addOrder(status?: OrderStatus, fields?: Partial<OrderInput>): Promise<Order>;
  /** Sends one step; the reply's body is the order. */
  step(as: Client, orderId: string, event: object): Promise<Reply>;
  uploadPhoto(as: Client): Promise<string>;
}

let serial = 0;

/** A second call makes another organisation on the same server, to prove that they stay apart. */
export async function createCompany(server: TestServer): Promise<Company> {
  const { ctx } = server;
  const { id: orgId } = await createOrganisation(ctx, {
    name: 'Northern Machine Tools',
    timeZone: 'Asia/Shanghai',
    currency: 'CNY',
    servicePhone: '+864008001234',
  });
  const signIn = async (user: { id: string; orgId: string }): Promise<Member> => {
    const session = await startSession(ctx, user);
    return { ...server.clientFor(session.token), id: user.id, session };
  };
  const details = (role: Role, name: string) => ({
    role,
    name,
    email: `${role}${++serial}@example.com`,
  });
  const founder = { orgId, role: 'admin', language: 'en' } as const;
  const admin = await signIn(await createUser(ctx, founder, details('admin', 'Ada Admin')));
  const addUser: Company['addUser'] = async (role, name, customerId) =>
    signIn(await admin.call(userRoutes.create, { body: { ...details(role, name), customerId } }));

  const plant = await admin.call(customerRoutes.create, {
    body: { name: 'Harbour Precision', contactName: 'Lin Wei', contactPhone: '13800001111' },
  });
  const dispatcher = await addUser('dispatcher', 'Dana Dispatcher');
  const engineer = await addUser('engineer', 'Eli Engineer');
  const storekeeper = await addUser('storekeeper', 'Sam Storekeeper');
  const customer = await addUser('customer', 'Casey Customer', plant.id);

  const addMachine: Company['addMachine'] = (fields) =>
    admin.call(equipmentRoutes.create, {
      body: {
        customerId: plant.id,
        model: 'VMC-850',
        serialNo: `SN-${1000 + ++serial}`,
        ...fields,
      },
    });
  const step: Company['step'] = (as, id, body) =>
    as.send(orderRoutes.addEvent, { params: { id }, body });

  const lifecycle = [
    [dispatcher, { kind: 'dispatched', assigneeId: engineer.id }],
    [engineer, { kind: 'accepted' }],
    [engineer, { kind: 'check_in', lat: 31.2, lng: 121.5 }],
    [engineer, { kind: 'progress', text: 'Opened the spindle housing' }],
    [engineer, { kind: 'completed', resolution: 'Replaced the front bearing' }],
    [customer, { kind: 'rated', timeliness: 5, quality: 4, attitude: 5 }],
    [dispatcher, { kind: 'settled' }],
  ] as const;
  const cancellation = [[dispatcher, { kind: 'cancelled', text: 'Reported by mistake' }]] as const;

  return {
    ...{ server, orgId, plant, admin, dispatcher, engineer, storekeeper, customer },
    ...{ addUser, addMachine, step },
    async addOrder(status = 'new', fields = {}) {
      const equipmentId = 'equipmentId' in fields ? fields.equipmentId : (await addMachine()).id;
      let order = await dispatcher.call(orderRoutes.create, {
        body: { type: 'repair', description: 'Spindle is noisy at speed', equipmentId, ...fields },
      });
      for (const [as, body] of status === 'cancelled' ? cancellation : lifecycle) {
        if (order.status === status) break;
        order = await as.call(orderRoutes.addEvent, { params: { id: order.id }, body });
      }
      return order;
    },
    async uploadPhoto(as) {
      const { body } = await as.send(mediaRoutes.upload, { body: formWith(await testPhoto()) });
      return (body as { fileKey: string }).fileKey;
    },
  };
}

export async function startCompany(env?: Record<string, string>): Promise<Company> {
  return createCompany(await startServer(env));
}
