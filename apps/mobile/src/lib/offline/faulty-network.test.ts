import { mediaRoutes, orderRoutes } from '@after-sales/contract';
import { startCompany, testPhoto } from '@after-sales/backend/testing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Device } from '@/testing/device';

const RUNS = Number(process.env.QUEUE_RUNS ?? 20);

let company, machine, photo;
beforeAll(async () => {
  company = await startCompany();
  machine = await company.addMachine();
  photo = await testPhoto('teal', 16, 16);
});
afterAll(() => company.server.close());

const tap = fc.record({
  does: fc.constant('tap'),
  order: fc.nat(1),
  choice: fc.nat(9),
  photos: fc.constantFrom(0, 0, 0, 1, 2),
});
const mishap = fc.record({
  does: fc.constantFrom('restart', 'expire', 'signIn', 'loseSignal', 'findSignal', 'wait', 'wait'),
});
const day = fc.array(fc.oneof({ arbitrary: tap, weight: 3 }, { arbitrary: mishap, weight: 2 }), {
  minLength: 6,
  maxLength: 20,
  size: 'max',
});
const faults = fc.array(
  fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostReply', 'badGateway', 'crash'),
  { maxLength: 25, size: 'max' }
);

/** A step that the order, as the engineer sees it, allows. */
function nextStep({ status, checkedInAt }, choice, photoKeys) {
  if (status === 'dispatched') return { kind: 'accepted' };
  if (status === 'completed') return { kind: 'note', text: 'Called back', photoKeys };
  if (!checkedInAt) return { kind: 'check_in', lat: 31.2, lng: 121.5 };
  if (choice < 2) return { kind: 'check_out' };
  if (choice < 4) return { kind: 'completed', resolution: 'Fixed', photoKeys };
  return { kind: 'progress', text: `Entry ${choice}`, photoKeys };
}

test('no step is lost, doubled or reordered, whatever happens', { timeout: 0 }, async () => {
  const property = fc.asyncProperty(day, faults, async (commands, networkFaults) => {
    const engineer = await company.addUser('engineer', 'Engineer');
    const orderIds = [];
    for (let count = 0; count < 2; count++) {
      const { id } = await company.addOrder('new', { equipmentId: machine.id });
      await company.step(company.dispatcher, id, { kind: 'dispatched', assigneeId: engineer.id });
      orderIds.push(id);
    }
    const device = new Device(company.server.url, engineer.session);
    try {
      await (await device.openTab()).cache.refreshOrders();
      device.faults = [...networkFaults];

      const taken = [];
      for (const { does, order, choice, photos } of commands) {
        if (does === 'restart' || device.crashed) await device.restart();
        if (does === 'expire') device.token = 'no-longer-valid';
        if (does === 'signIn') device.token = engineer.token;
        if (does === 'loseSignal' || does === 'findSignal') device.offline = does === 'loseSignal';
        if (does === 'wait') {
          await Promise.all([
            device.app.sender.send(),
            device.app.cache.refreshOrders().catch(() => {}),
          ]);
        }
        if (does !== 'tap') continue;

        const orderId = orderIds[order];
        try {
          const photoKeys = [];
          for (let count = 0; count < photos; count++) photoKeys.push(await device.keep(photo));
          const step = nextStep(device.order(orderId), choice, photoKeys);
          const id = await device.tap(orderId, step);
          taken.push({ id, orderId, kind: step.kind, photoKeys: step.photoKeys ?? [] });
          expect(device.order(orderId).events.filter((event) => event.id === id)).toHaveLength(1);
        } catch (error) {
          // A tap that the crash interrupted was never shown as saved.
          if (error.message !== 'The app was killed') throw error;
        }
      }

      Object.assign(device, { faults: [], offline: false, token: engineer.token });
      await (await device.restart()).sender.send();
      expect(device.queue).toEqual({ waiting: [], stopped: [] });

      const receivedAt = new Map();
      for (const id of orderIds) {
        const onServer = await engineer.call(orderRoutes.get, { params: { id } });
        const arrived = onServer.events.filter((event) => event.userId === engineer.id);
        expect(arrived).toMatchObject(
          taken.filter((step) => step.orderId === id).map(({ orderId, ...event }) => event)
        );
        expect(device.order(id).status).toBe(onServer.status);
        for (const event of arrived) receivedAt.set(event.id, event.receivedAt);
      }
      const arrivals = taken.map((step) => receivedAt.get(step.id));
      expect(arrivals).toEqual(arrivals.toSorted());
      for (const key of taken.flatMap((step) => step.photoKeys)) {
        const file = await company.dispatcher.send(mediaRoutes.download, { params: { key } });
        expect(file.status).toBe(200);
      }
    } finally {
      device.kill();
    }
  });
  await fc.assert(property, { seed: 3, numRuns: RUNS, endOnFailure: true });
});
