import { alertRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { machinesChanged } from '../equipment/service';
import { orderCreated, stepTaken } from '../orders/service';
import { followMachineDates, raiseAlerts, raiseDailyAlerts } from './daily-job';
import { countAlerts, dismissAlert, dismissAlerts, listAlerts } from './list';
import { closeAlertsOfOrder, linkNewOrder } from './planned-orders';
import { listRules, saveRules } from './rules';

export const alertsModule: Module = (router, ctx) => {
  router.handle(alertRoutes.list, ({ actor, query }) => listAlerts(ctx, actor, query));
  router.handle(alertRoutes.counts, ({ actor, query }) => countAlerts(ctx, actor, query));
  router.handle(alertRoutes.run, async ({ actor }) => ({
    opened: await raiseAlerts(ctx, actor.orgId),
  }));
  router.handle(alertRoutes.dismiss, ({ actor, params }) => dismissAlert(ctx, actor, params.id));
  router.handle(alertRoutes.dismissMany, async ({ actor, body }) => ({
    dismissed: await dismissAlerts(ctx, actor, body),
  }));
  router.handle(alertRoutes.rules, ({ actor }) => listRules(ctx, actor.orgId));
  router.handle(alertRoutes.updateRules, ({ actor, body }) =>
    ctx.transaction(async () => {
      await saveRules(ctx, actor.orgId, body);
      await raiseAlerts(ctx, actor.orgId);
      return listRules(ctx, actor.orgId);
    })
  );

  machinesChanged.on(ctx, (changed) => followMachineDates(ctx, changed));
  orderCreated.on(ctx, ({ order }) => linkNewOrder(ctx, order));
  stepTaken.on(ctx, (taken) => closeAlertsOfOrder(ctx, taken));
  ctx.jobs.schedule('alerts', '*/15 * * * *', () => raiseDailyAlerts(ctx));
};
