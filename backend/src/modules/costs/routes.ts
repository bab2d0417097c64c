import { costLineRoutes, rateCardRoutes, settlementRoutes } from '@after-sales/contract';
import { can } from '@after-sales/rules';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import type { Module, Router } from '../../core/http/router';
import { sendFile } from '../../core/http/send-file';
import { renderPdf, type PrintDocument } from '../../core/pdf';
import { stepTaken } from '../orders/service';
import { currencyChanging } from '../organisation/service';
import { approveLine, approveLines, rejectLine } from './decisions';
import { noteDocument, statementDocument } from './documents';
import { addLine, editLine, withdrawLine } from './lines';
import { addNote, getNote } from './notes';
import { countQueues, listQueue, settleOrders } from './queues';
import { getRateCard, updateRateCard } from './rate-card';
import { getLine, getOrderCosts, linesOf, listLines } from './read';
import { sendReport, summariseReport } from './reports';
import { freezeStatement, getStatement, listStatements } from './statements';
import { costLines, statements } from './tables';

function serveLines(router: Router, ctx: Context): void {
  router.handle(costLineRoutes.list, ({ actor, query }) => listLines(ctx, actor, query));
  router.handle(costLineRoutes.get, ({ actor, params }) => getLine(ctx, actor, params.id));
  router.handle(costLineRoutes.create, async ({ actor, body }) =>
    getLine(ctx, actor, await addLine(ctx, actor, body))
  );
  router.handle(costLineRoutes.update, async ({ actor, params, body }) => {
    await editLine(ctx, actor, params.id, body);
    return getLine(ctx, actor, params.id);
  });
  router.handle(costLineRoutes.withdraw, ({ actor, params }) =>
    withdrawLine(ctx, actor, params.id)
  );
  router.handle(costLineRoutes.approve, async ({ actor, params, body }) => {
    await approveLine(ctx, actor, params.id, body.revision);
    return getLine(ctx, actor, params.id);
  });
  router.handle(costLineRoutes.reject, async ({ actor, params, body }) => {
    await rejectLine(ctx, actor, params.id, body.reason);
    return getLine(ctx, actor, params.id);
  });
  router.handle(costLineRoutes.approveMany, ({ actor, body }) => approveLines(ctx, actor, body));
  router.handle(rateCardRoutes.get, ({ actor }) => getRateCard(ctx, actor));
  router.handle(rateCardRoutes.update, ({ actor, body }) => updateRateCard(ctx, actor, body));
}

function serveSettlement(router: Router, ctx: Context): void {
  const sendPdf = async (reply: FastifyReply, document: PrintDocument): Promise<FastifyReply> =>
    sendFile(reply, {
      content: await renderPdf(ctx, document),
      mime: 'application/pdf',
      fileName: `${document.reference}.pdf`,
    });

  router.handle(settlementRoutes.costs, ({ actor, params }) =>
    getOrderCosts(ctx, actor, params.id)
  );
  router.handle(settlementRoutes.counts, ({ actor }) => countQueues(ctx, actor));
  router.handle(settlementRoutes.queue, ({ actor, query }) => listQueue(ctx, actor, query));
  router.handle(settlementRoutes.settleMany, ({ actor, body }) =>
    settleOrders(ctx, actor, body.workOrderIds)
  );
  router.handle(settlementRoutes.statements, ({ actor, query }) =>
    listStatements(ctx, actor, query)
  );
  router.handle(
    settlementRoutes.statementPdf,
    async ({ actor, params, query, language, reply }) => {
      if (query.copy === 'internal' && !can(actor.role, 'cost.read'))
        throw new Refusal('forbidden');
      const statement = await getStatement(ctx, actor, params.id);
      const lines = await linesOf(ctx, params.id);
      return sendPdf(reply, statementDocument(statement, lines, query.copy, language));
    }
  );
  router.handle(settlementRoutes.addNote, ({ actor, body }) => addNote(ctx, actor, body));
  router.handle(settlementRoutes.notePdf, async ({ actor, params, language, reply }) => {
    const note = await getNote(ctx, actor, params.id);
    const statement = await getStatement(ctx, actor, note.workOrderId);
    return sendPdf(reply, noteDocument(statement, note, language));
  });
  router.handle(settlementRoutes.report, ({ actor, query, t }) =>
    summariseReport(ctx, actor, query, t)
  );
  router.handle(settlementRoutes.exportReport, ({ actor, query, t, reply }) =>
    sendReport(ctx, actor, query, t, reply)
  );
}

export const costsModule: Module = (router, ctx) => {
  serveLines(router, ctx);
  serveSettlement(router, ctx);

  stepTaken.on(ctx, async (taken) => {
    if (taken.step.kind === 'settled') await freezeStatement(ctx, taken);
  });
  currencyChanging.on(ctx, async ({ orgId }) => {
    for (const table of [costLines, statements]) {
      const used = await ctx.db
        .select({ id: table.id })
        .from(table)
        .where(eq(table.orgId, orgId))
        .limit(1);
      if (used.length > 0)
        throw new Refusal('currency_in_use', { currency: 'error.currency_in_use' });
    }
  });
};
