import { notificationRoutes } from '@after-sales/contract';
import { expect, onTestFinished, test } from 'vitest';
import { startCompany } from '../../testing';

test('the inbox is searched and filtered like any list', async () => {
  const company = await startCompany();
  onTestFinished(() => company.server.close());
  const turret = await company.addOrder('dispatched', { description: 'Turret jams 刀塔卡住' });
  const spindle = await company.addOrder('dispatched');
  const ordersFound = async (query) => {
    const { items } = await company.engineer.call(notificationRoutes.list, { query });
    return items.map(({ workOrderId }) => workOrderId);
  };

  expect(await ordersFound({})).toEqual([spindle.id, turret.id]);
  expect(await ordersFound({ q: 'TURRET 刀塔' })).toEqual([turret.id]);
  expect(await ordersFound({ q: spindle.number })).toEqual([spindle.id]);
  expect(await ordersFound({ workOrderId: turret.id })).toEqual([turret.id]);
  expect(await ordersFound({ partId: crypto.randomUUID() })).toEqual([]);
});
