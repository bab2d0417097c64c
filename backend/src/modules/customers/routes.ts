import { customerRoutes } from '@after-sales/contract';
import { deleteOwned, updateOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { createCustomer, getCustomer, listCustomers } from './service';
import { customers } from './tables';

export const customersModule: Module = (router, ctx) => {
  router.handle(customerRoutes.list, ({ actor, query }) => listCustomers(ctx, actor, query));
  router.handle(customerRoutes.get, ({ actor, params }) => getCustomer(ctx, actor, params.id));
  router.handle(customerRoutes.create, ({ actor, body }) => createCustomer(ctx, actor, body));
  router.handle(customerRoutes.update, async ({ actor, params, body }) => {
    await updateOwned(ctx, customers, actor, params.id, body);
    return getCustomer(ctx, actor, params.id);
  });
  router.handle(customerRoutes.remove, ({ actor, params }) =>
    deleteOwned(ctx, customers, actor, params.id)
  );
};
