import { equipmentRoutes } from '@after-sales/contract';
import { deleteOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { randomToken } from '../../core/tokens';
import { createMachine, getMachine, listMachines, updateMachine } from './service';
import { equipment } from './tables';

export const equipmentModule: Module = (router, ctx) => {
  router.handle(equipmentRoutes.list, ({ actor, query }) => listMachines(ctx, actor, query));
  router.handle(equipmentRoutes.get, ({ actor, params }) => getMachine(ctx, actor, params.id));
  router.handle(equipmentRoutes.create, ({ actor, body }) => createMachine(ctx, actor, body));
  router.handle(equipmentRoutes.update, async ({ actor, params, body }) => {
    await updateMachine(ctx, actor, params.id, body);
    return getMachine(ctx, actor, params.id);
  });
  router.handle(equipmentRoutes.replaceQrToken, async ({ actor, params }) => {
    await updateMachine(ctx, actor, params.id, { qrToken: randomToken() });
    return getMachine(ctx, actor, params.id);
  });
  router.handle(equipmentRoutes.remove, ({ actor, params }) =>
    deleteOwned(ctx, equipment, actor, params.id)
  );
};
