import { documentRoutes as routes } from '@after-sales/contract';
import { updateOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { createDocument, deleteDocument, getDocument, listDocuments } from './service';
import { documents } from './tables';

export const documentsModule: Module = (router, ctx) => {
  router.handle(routes.list, ({ actor, query }) => listDocuments(ctx, actor, query));
  router.handle(routes.get, ({ actor, params }) => getDocument(ctx, actor, params.id));
  router.handle(routes.create, ({ actor, body }) => createDocument(ctx, actor, body));
  router.handle(routes.update, async ({ actor, params, body }) => {
    await updateOwned(ctx, documents, actor, params.id, body);
    return getDocument(ctx, actor, params.id);
  });
  router.handle(routes.remove, ({ actor, params }) => deleteDocument(ctx, actor, params.id));
};
