import { faultEntryRoutes as routes } from '@after-sales/contract';
import { deleteOwned, updateOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { createFaultEntry, getFaultEntry, listFaultEntries } from './service';
import { faultEntries } from './tables';

export const faultEntriesModule: Module = (router, ctx) => {
  router.handle(routes.list, ({ actor, query }) => listFaultEntries(ctx, actor, query));
  router.handle(routes.get, ({ actor, params }) => getFaultEntry(ctx, actor, params.id));
  router.handle(routes.create, ({ actor, body }) => createFaultEntry(ctx, actor, body));
  router.handle(routes.update, async ({ actor, params, body }) => {
    await updateOwned(ctx, faultEntries, actor, params.id, body);
    return getFaultEntry(ctx, actor, params.id);
  });
  router.handle(routes.remove, ({ actor, params }) =>
    deleteOwned(ctx, faultEntries, actor, params.id)
  );
};
