import { reportInputSchema, reportRoutes } from '@after-sales/contract';
import { parseInput, type Module } from '../../core/http/router';
import { readReportForm } from './form';
import { listRepairRequests } from './list';
import { findReportedMachine, submitReport } from './submit';
import { findTracked, rateByLink } from './tracking';

export const reportsModule: Module = (router, ctx) => {
  router.handle(reportRoutes.list, async ({ actor, params }) => ({
    items: await listRepairRequests(ctx, actor, params.id),
  }));
  router.handle(reportRoutes.submit, async ({ params, body, request }) => {
    const machine = await findReportedMachine(ctx, params.qrToken);
    if (body) return submitReport(ctx, machine, body);
    const { fields, photos, refusal } = await readReportForm(ctx, request, machine.id);
    if (refusal) throw refusal;
    return submitReport(ctx, machine, parseInput(reportInputSchema, fields), photos);
  });
  router.handle(reportRoutes.rate, async ({ params, body }) =>
    rateByLink(ctx, await findTracked(ctx, params.token), body)
  );
};
