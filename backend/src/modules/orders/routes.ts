import { orderRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { candidatesFor } from './candidates';
import { createOrder, updateOrder } from './create';
import { countOpenOrders, listOrders } from './list';
import { sendOrderNotices } from './notices';
import { getOrder, readOrder } from './read';
import { takeStep } from './steps';

export const ordersModule: Module = (router, ctx) => {
  router.handle(orderRoutes.list, ({ actor, query }) => listOrders(ctx, actor, query));
  router.handle(orderRoutes.counts, ({ actor, query }) => countOpenOrders(ctx, actor, query));
  router.handle(orderRoutes.get, ({ actor, params }) => getOrder(ctx, actor, params.id));
  router.handle(orderRoutes.create, ({ actor, body }) =>
    ctx.writeThenRead(
      () => createOrder(ctx, actor, body),
      ({ id }) => readOrder(ctx, actor, id)
    )
  );
  router.handle(orderRoutes.update, ({ actor, params, body }) =>
    ctx.writeThenRead(
      () => updateOrder(ctx, actor, params.id, body),
      () => readOrder(ctx, actor, params.id)
    )
  );
  router.handle(orderRoutes.addEvent, ({ actor, params, body }) =>
    ctx.writeThenRead(
      () => takeStep(ctx, actor, params.id, body),
      () => readOrder(ctx, actor, params.id)
    )
  );
  router.handle(orderRoutes.candidates, async ({ actor, params, query }) => ({
    items: await candidatesFor(ctx, actor, params.id, query.date),
  }));

  sendOrderNotices(ctx);
};
