import {
  partCategoryRoutes as categoryRoutes,
  partRequestRoutes as requestRoutes,
  partRoutes,
  stockRoutes,
} from '@after-sales/contract';
import { deleteOwned } from '../../core/database/owned-rows';
import type { Module } from '../../core/http/router';
import { stepTaken } from '../orders/service';
import { createPart, getPart, listParts, updatePart } from './catalogue';
import { createCategory, getCategory, listCategories, updateCategory } from './categories';
import { listRequests } from './request-reads';
import {
  approveRequest,
  issueRequest,
  rejectRequest,
  rejectRequestsOfClosedOrder,
  requestPart,
  returnParts,
} from './requests';
import { partStatistics } from './statistics';
import { listMoves, receiveOrAdjust } from './stock';
import { partCategories, parts } from './tables';

export const partsModule: Module = (router, ctx) => {
  router.handle(categoryRoutes.list, ({ actor, query }) => listCategories(ctx, actor, query));
  router.handle(categoryRoutes.get, ({ actor, params }) => getCategory(ctx, actor, params.id));
  router.handle(categoryRoutes.create, ({ actor, body }) => createCategory(ctx, actor, body));
  router.handle(categoryRoutes.update, ({ actor, params, body }) =>
    updateCategory(ctx, actor, params.id, body)
  );
  router.handle(categoryRoutes.remove, ({ actor, params }) =>
    deleteOwned(ctx, partCategories, actor, params.id)
  );

  router.handle(partRoutes.list, ({ actor, query }) => listParts(ctx, actor, query));
  router.handle(partRoutes.get, ({ actor, params }) => getPart(ctx, actor, params.id));
  router.handle(partRoutes.create, ({ actor, body }) => createPart(ctx, actor, body));
  router.handle(partRoutes.update, ({ actor, params, body }) =>
    updatePart(ctx, actor, params.id, body)
  );
  router.handle(partRoutes.remove, ({ actor, params }) =>
    deleteOwned(ctx, parts, actor, params.id)
  );

  router.handle(requestRoutes.list, ({ actor, query }) => listRequests(ctx, actor, query));
  router.handle(requestRoutes.create, ({ actor, body }) => requestPart(ctx, actor, body));
  router.handle(requestRoutes.approve, ({ actor, params }) =>
    approveRequest(ctx, actor, params.id)
  );
  router.handle(requestRoutes.reject, ({ actor, params, body }) =>
    rejectRequest(ctx, actor, params.id, body.reason)
  );
  router.handle(requestRoutes.issue, ({ actor, params }) => issueRequest(ctx, actor, params.id));
  router.handle(requestRoutes.return, ({ actor, params, body }) =>
    returnParts(ctx, actor, params.id, body)
  );

  router.handle(stockRoutes.moves, ({ actor, query }) => listMoves(ctx, actor, query));
  router.handle(stockRoutes.move, ({ actor, body }) => receiveOrAdjust(ctx, actor, body));
  router.handle(stockRoutes.stats, ({ actor, query }) => partStatistics(ctx, actor, query));

  stepTaken.on(ctx, (taken) => rejectRequestsOfClosedOrder(ctx, taken));
};
