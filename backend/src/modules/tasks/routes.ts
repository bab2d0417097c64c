import { checklistRoutes, taskReportRoutes as routes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { listChecklists, publishChecklist, withdrawChecklist } from './checklists';
import { finishReportsOnCompletion } from './completion';
import { trainedOperatorsOf } from './facts';
import { reportKitOf, saveDraft } from './reports';

export const tasksModule: Module = (router, ctx) => {
  router.handle(checklistRoutes.list, ({ actor }) => listChecklists(ctx, actor));
  router.handle(checklistRoutes.publish, ({ actor, body }) => publishChecklist(ctx, actor, body));
  router.handle(checklistRoutes.withdraw, ({ actor, params }) =>
    withdrawChecklist(ctx, actor, params.id)
  );
  router.handle(routes.kit, ({ actor, params }) => reportKitOf(ctx, actor, params.id));
  router.handle(routes.saveDraft, ({ actor, params, body }) =>
    saveDraft(ctx, actor, params.id, body)
  );
  router.handle(routes.trainedOperators, async ({ actor, params }) => ({
    items: await trainedOperatorsOf(ctx, actor, params.id),
  }));
  finishReportsOnCompletion(ctx);
};
