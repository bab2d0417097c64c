import { statisticsRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { readStatistics } from './report';

export const statisticsModule: Module = (router, ctx) => {
  router.handle(statisticsRoutes.get, ({ actor, query }) => readStatistics(ctx, actor, query));
};
