import { userRoutes } from '@after-sales/contract';
import { updateOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { createUser, deleteUser, getUser, listUsers, updateUser } from './service';
import { users } from './tables';

export const usersModule: Module = (router, ctx) => {
  router.handle(userRoutes.list, ({ actor, query }) => listUsers(ctx, actor, query));
  router.handle(userRoutes.get, ({ actor, params }) => getUser(ctx, actor, params.id));
  router.handle(userRoutes.create, ({ actor, body }) => createUser(ctx, actor, body));
  router.handle(userRoutes.update, ({ actor, params, body }) =>
    updateUser(ctx, actor, params.id, body)
  );
  router.handle(userRoutes.remove, ({ actor, params }) => deleteUser(ctx, actor, params.id));
  router.handle(userRoutes.updateProfile, async ({ actor, body }) => {
    await updateOwned(ctx, users, actor, actor.id, body);
    return getUser(ctx, actor, actor.id);
  });
};
