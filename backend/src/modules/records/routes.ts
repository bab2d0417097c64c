import { recordRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { sendFile } from '../../core/http/send-file';
import { renderPdf } from '../../core/pdf';
import { getMachine } from '../equipment/service';
import { stepTaken } from '../orders/service';
import { addAnnex } from './annexes';
import { freezeRecord } from './freeze';
import { verifyRecord } from './hash';
import { historyDocument, historyOf } from './history';
import { pruneKeptPdfs, sendRecordPdf } from './pdf';
import { copyFor, getRecord, listRecords } from './read';

export const recordsModule: Module = (router, ctx) => {
  stepTaken.on(ctx, async ({ actor, step, order }) => {
    if (step.kind === 'completed') await freezeRecord(ctx, actor, order.id);
    if (step.kind === 'rated') {
      const { timeliness, quality, attitude, comment: text } = step;
      const shared = { timeliness, quality, attitude, text };
      await addAnnex(ctx, actor, { workOrderId: order.id, kind: 'rating', shared });
    }
  });

  ctx.jobs.schedule('prune PDFs', '47 3 * * *', () => pruneKeptPdfs(ctx));

  router.handle(recordRoutes.list, ({ actor, query }) => listRecords(ctx, actor, query));
  router.handle(recordRoutes.get, ({ actor, params }) => getRecord(ctx, actor, params.workOrderId));
  router.handle(recordRoutes.pdf, async ({ actor, params, query, language, reply }) => {
    const record = await getRecord(ctx, actor, params.workOrderId, copyFor(actor, query.copy));
    return sendRecordPdf(ctx, reply, record, query.lang ?? language);
  });
  router.handle(recordRoutes.verify, async ({ actor, params }) =>
    verifyRecord(ctx, await getRecord(ctx, actor, params.workOrderId, 'internal'))
  );
  router.handle(recordRoutes.correct, async ({ actor, params: { workOrderId }, body }) => {
    const { id, internal, ...content } = body;
    await getRecord(ctx, actor, workOrderId);
    const part = internal ? { internal: content } : { shared: content };
    await addAnnex(ctx, actor, { id, workOrderId, kind: 'correction', ...part });
    return getRecord(ctx, actor, workOrderId);
  });
  router.handle(recordRoutes.history, async ({ actor, params }) => {
    const { id } = await getMachine(ctx, actor, params.id);
    return historyOf(ctx, actor, id);
  });
  router.handle(recordRoutes.historyPdf, async ({ actor, params, query, language, reply }) => {
    const document = await historyDocument(ctx, actor, params.id, query.lang ?? language);
    const fileName = `${document.title} ${document.reference}.pdf`;
    return sendFile(reply, {
      content: await renderPdf(ctx, document),
      mime: 'application/pdf',
      fileName,
    });
  });
};
