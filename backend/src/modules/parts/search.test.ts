import { partRequestRoutes, partRoutes, stockRoutes } from '@after-sales/contract';
import { expect, test } from 'vitest';
import { startCompany } from '../../testing';

test("requests and moves are found by their part's code or name", async () => {
  const { server, engineer, storekeeper } = await startCompany();
  for (const [code, name] of [
    ['BRG-7014', '主轴轴承'],
    ['BLT-HTD8', 'Timing belt'],
  ]) {
    const body = { code, name, unitPrice: '10', stock: 4 };
    const { id } = await storekeeper.call(partRoutes.create, { body });
    await engineer.call(partRequestRoutes.create, { body: { partId: id, quantity: 1 } });
  }

  for (const route of [partRequestRoutes.list, stockRoutes.moves]) {
    const found = async (q) => (await storekeeper.call(route, { query: { q } })).items.length;
    expect(await Promise.all(['b', 'brg-70', '轴承', 'BELT', 'pump'].map(found))).toEqual([
      2, 1, 1, 1, 0,
    ]);
  }
  await server.close();
});
