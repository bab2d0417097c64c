import { systemRoutes } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import type { Module } from '../../core/http/router';
import { sweepRateLimits } from '../../core/rate-limit';

export const systemModule: Module = (router, ctx) => {
  router.handle(systemRoutes.health, async () => {
    await ctx.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  router.handle(systemRoutes.openApi, ({ request, reply }) => reply.send(request.server.swagger()));

  ctx.jobs.schedule('sweep rate limits', '17 * * * *', () => sweepRateLimits(ctx));
};
