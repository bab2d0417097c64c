import { randomUUID } from 'node:crypto';
import { authRoutes, customerRoutes, equipmentRoutes, userRoutes } from '@after-sales/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCompany, startCompany, type Company } from '../../testing';

let company: Company;
beforeAll(async () => void (company = await startCompany()));
afterAll(() => company.server.close());

const byId = ({ id }: { id: string }) => ({ params: { id } });
const addCustomer = (name: string) => company.admin.call(customerRoutes.create, { body: { name } });

describe('deleting', () => {
  test('a customer with a machine can be deactivated, and deleted once the machine is gone', async () => {
    const { dispatcher } = company;
    const customer = await addCustomer('Delta Gears');
    const machine = await company.addMachine({ customerId: customer.id });

    const refused = await dispatcher.send(customerRoutes.remove, byId(customer));
    expect([refused.status, refused.error?.code]).toEqual([409, 'in_use']);
    await dispatcher.call(customerRoutes.update, { ...byId(customer), body: { active: false } });
    const inactive = await dispatcher.call(customerRoutes.list, { query: { active: false } });
    expect(inactive.items.map(({ name }) => name)).toEqual(['Delta Gears']);

    await dispatcher.call(equipmentRoutes.remove, byId(machine));
    await dispatcher.call(customerRoutes.remove, byId(customer));
    expect((await dispatcher.send(customerRoutes.get, byId(customer))).status).toBe(404);
  });

  test('a machine or an engineer with orders is kept', async () => {
    const { admin, engineer } = company;
    const machine = await company.addMachine();
    await company.addOrder('dispatched', { equipmentId: machine.id });
    expect((await admin.send(equipmentRoutes.remove, byId(machine))).error?.code).toBe('in_use');
    expect((await admin.send(userRoutes.remove, byId(engineer))).error?.code).toBe('in_use');
  });

  test('someone who has only signed in can be deleted, which ends their sign-in', async () => {
    const leaver = await company.addUser('storekeeper', 'Lee Leaver');
    await company.admin.call(userRoutes.remove, byId(leaver));
    expect((await leaver.send(authRoutes.account)).status).toBe(401);
  });
});

describe('accounts', () => {
  test('the last administrator cannot be deleted, deactivated or given another role', async () => {
    const { admin } = company;
    const replies = [
      await admin.send(userRoutes.remove, byId(admin)),
      await admin.send(userRoutes.update, { ...byId(admin), body: { active: false } }),
      await admin.send(userRoutes.update, { ...byId(admin), body: { role: 'engineer' } }),
    ];
    expect(replies.map(({ error }) => error?.code)).toEqual(Array(3).fill('last_administrator'));
  });

  test('of two administrators who deactivate each other at once, one remains', async () => {
    const other = await createCompany(company.server);
    const second = await other.addUser('admin', 'Bea Admin');
    const replies = await Promise.all([
      other.admin.send(userRoutes.update, { ...byId(second), body: { active: false } }),
      second.send(userRoutes.update, { ...byId(other.admin), body: { active: false } }),
    ]);
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  test("a dispatcher edits customers' accounts and no others", async () => {
    const { dispatcher, engineer, plant } = company;
    const person = { name: 'Kim', email: 'kim@example.com' };
    const account = await dispatcher.call(userRoutes.create, {
      body: { ...person, role: 'customer', customerId: plant.id },
    });
    expect(account.customerName).toBe(plant.name);
    const replies = [
      await dispatcher.send(userRoutes.create, { body: { ...person, role: 'engineer' } }),
      await dispatcher.send(userRoutes.update, { ...byId(account), body: { role: 'admin' } }),
      await dispatcher.send(userRoutes.update, { ...byId(engineer), body: { name: 'Renamed' } }),
      await dispatcher.send(userRoutes.remove, byId(engineer)),
      await dispatcher.send(authRoutes.issueCode, byId(account)),
    ];
    expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(403));
  });

  test("a customer's account needs its customer, and an address is used once", async () => {
    const create = (body: object) => company.admin.send(userRoutes.create, { body });
    const orphan = await create({ name: 'Jo', email: 'jo@example.com', role: 'customer' });
    expect(orphan.error?.fields).toHaveProperty('customerId');
    const email = company.engineer.session.user.email.toUpperCase();
    expect((await create({ name: 'Jo', email, role: 'engineer' })).error?.fields).toEqual({
      email: 'This is already in use.',
    });
  });
});

describe('machines', () => {
  test('the same client id again returns the first record and changes nothing', async () => {
    const id = randomUUID();
    const first = await company.addMachine({ id, serialNo: 'ONCE-1' });
    expect(await company.addMachine({ id, serialNo: 'ONCE-1' })).toEqual(first);
    expect(await company.addMachine({ id, serialNo: 'ONCE-2', model: 'Other' })).toEqual(first);
  });

  test('a serial number is unique in its organisation, in any case', async () => {
    await company.addMachine({ serialNo: 'TC-200-A' });
    const refused = await company.admin.send(equipmentRoutes.create, {
      body: { customerId: company.plant.id, model: 'TC-200', serialNo: 'tc-200-a' },
    });
    expect([refused.status, refused.error?.fields]).toEqual([
      409,
      { serialNo: 'This is already in use.' },
    ]);
    const other = await createCompany(company.server);
    expect((await other.addMachine({ serialNo: 'TC-200-A' })).serialNo).toBe('TC-200-A');
  });

  test('an edit never changes the QR token; replacing it does', async () => {
    const { admin } = company;
    const machine = await company.addMachine();
    const { id: customerId } = await addCustomer('New Owner');
    const edited = await admin.send(equipmentRoutes.update, {
      ...byId(machine),
      body: { serialNo: 'MOVED-1', customerId, qrToken: 'a'.repeat(22) },
    });
    expect(edited.body).toMatchObject({ serialNo: 'MOVED-1', qrToken: machine.qrToken });

    const { qrToken, reportUrl } = await admin.call(equipmentRoutes.replaceQrToken, byId(machine));
    expect(qrToken).toMatch(/^[\w-]{22}$/);
    expect(reportUrl).toBe(`${admin.session.publicUrl}/m/${qrToken}`);
    const old = await admin.call(equipmentRoutes.list, { query: { qrToken: machine.qrToken } });
    expect(old.items).toEqual([]);
  });

  test('a customer reads their own machines and cannot edit them', async () => {
    const { customer } = company;
    const own = await company.addMachine();
    const foreign = await company.addMachine({ customerId: (await addCustomer('Rival')).id });
    expect((await customer.send(equipmentRoutes.get, byId(own))).status).toBe(200);
    expect((await customer.send(equipmentRoutes.get, byId(foreign))).status).toBe(404);
    expect((await customer.send(equipmentRoutes.replaceQrToken, byId(own))).status).toBe(403);
  });
});
