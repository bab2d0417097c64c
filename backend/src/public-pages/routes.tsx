/** @jsxImportSource preact */
import { readFile } from 'node:fs/promises';
import {
  publicPageRoutes as routes,
  ratingInputSchema,
  recordRoutes,
  reportInputSchema,
} from '@after-sales/contract';
import { calendarDateAt } from '@after-sales/rules';
import type { FastifyReply } from 'fastify';
import { v5 as idFromName } from 'uuid';
import { Refusal } from '../core/errors';
import { describeError } from '../core/http/error-reply';
import { parseInput, type Module } from '../core/http/router';
import { sendFile } from '../core/http/send-file';
import { randomToken } from '../core/tokens';
import { getFile, sendMedia } from '../modules/media/service';
import { getRecord, recordDocument, sendRecordPdf } from '../modules/records/service';
import {
  findReportedMachine,
  findTracked,
  rateByLink,
  readReportForm,
  submitReport,
  type ReportForm,
} from '../modules/reports/service';
import { builtFile } from '../paths';
import { DeadEndPage, readerOf, sendPage, type Reader } from './layout';
import { RecordPage } from './record-page';
import { ReportPage } from './report-page';
import { entriesOf, TrackingPage } from './tracking-page';

/** Answers with a page instead of JSON when the token is unknown or the server fails. */
export async function orDeadEnd(
  reply: FastifyReply,
  reader: Reader,
  answer: () => Promise<FastifyReply>
): Promise<FastifyReply> {
  try {
    return await answer();
  } catch (thrown) {
    const { t } = reader;
    const { status, code, message } = describeError(thrown, t, reply.request);
    const title = code === 'not_found' ? t('page.unknownLink') : message;
    const hint = t(code === 'not_found' ? 'page.unknownLinkHint' : 'page.unknownMachineHint');
    return sendPage(reply, <DeadEndPage reader={reader} title={title} hint={hint} />, status);
  }
}

/** The same form sent twice is one report; after Back and an edit it is a new one. */
function reportIdOf({ fields, photos }: ReportForm): string | undefined {
  return fields.nonce && idFromName(JSON.stringify([fields, photos.length]), idFromName.URL);
}

export const publicPagesModule: Module = (router, ctx) => {
  const reportPageOf = async (reader: Reader, qrToken: string) => {
    const machine = await findReportedMachine(ctx, qrToken);
    return { reader, machine, today: calendarDateAt(ctx.now(), machine.organisation.timeZone) };
  };

  router.handle(routes.report, (call) => {
    const reader = readerOf(call);
    return orDeadEnd(call.reply, reader, async () => {
      const page = await reportPageOf(reader, call.params.qrToken);
      return sendPage(call.reply, <ReportPage {...page} values={{ nonce: randomToken() }} />);
    });
  });

  router.handle(routes.reportForm, (call) => {
    const { request, reply } = call;
    const reader = readerOf(call);
    const isFromScript = request.headers.accept === 'application/json';
    return orDeadEnd(reply, reader, async () => {
      const page = await reportPageOf(reader, call.params.qrToken);
      const form = await readReportForm(ctx, request, page.machine.id);
      try {
        if (form.refusal) throw form.refusal;
        const input = parseInput(reportInputSchema, { ...form.fields, id: reportIdOf(form) });
        const { trackingUrl } = await submitReport(ctx, page.machine, input, form.photos);
        // A path, so that the phone stays on the address by which it reached the server.
        const next = new URL(trackingUrl).pathname + reader.query;
        return isFromScript ? reply.send({ next }) : reply.redirect(next, 303);
      } catch (thrown) {
        const { status, ...error } = describeError(thrown, reader.t, request);
        if (isFromScript) return reply.code(status).send({ error });
        return sendPage(reply, <ReportPage {...page} values={form.fields} error={error} />, status);
      }
    });
  });

  router.handle(routes.reportScript, async ({ reply }) =>
    sendFile(reply, {
      content: await readFile(builtFile('report-form.js')),
      mime: 'text/javascript',
    })
  );

  router.handle(routes.tracking, (call) => {
    const { token } = call.params;
    const reader = readerOf(call);
    return orDeadEnd(call.reply, reader, async () => {
      const tracked = await findTracked(ctx, token);
      return sendPage(call.reply, <TrackingPage reader={reader} token={token} tracked={tracked} />);
    });
  });

  router.handle(routes.ratingForm, (call) => {
    const { request, reply } = call;
    const { token } = call.params;
    const reader = readerOf(call);
    return orDeadEnd(reply, reader, async () => {
      const tracked = await findTracked(ctx, token);
      try {
        await rateByLink(ctx, tracked, parseInput(ratingInputSchema, request.body ?? {}));
        return reply.redirect(`/t/${token}${reader.query}`, 303);
      } catch (thrown) {
        const { status, ...error } = describeError(thrown, reader.t, request);
        const typed = Object.entries(request.body ?? {}).filter(
          ([, value]) => typeof value === 'string'
        );
        const attempt = { values: Object.fromEntries(typed) as Record<string, string>, error };
        return sendPage(reply, <TrackingPage {...{ reader, token, tracked, attempt }} />, status);
      }
    });
  });

  /** A repeat report's link opens no record. */
  const recordBehind = async (token: string) => {
    const { holder, order, organisation, repeat } = await findTracked(ctx, token);
    if (repeat) throw new Refusal('not_found');
    return { organisation, record: await getRecord(ctx, holder, order.id) };
  };

  router.handle(recordRoutes.linkPage, (call) => {
    const { token } = call.params;
    const reader = readerOf(call);
    return orDeadEnd(call.reply, reader, async () => {
      const { organisation, record } = await recordBehind(token);
      const document = recordDocument(record, reader.language);
      return sendPage(call.reply, <RecordPage {...{ reader, token, organisation, document }} />);
    });
  });

  router.handle(recordRoutes.linkPdf, (call) => {
    const reader = readerOf(call);
    return orDeadEnd(call.reply, reader, async () => {
      const { record } = await recordBehind(call.params.token);
      return sendRecordPdf(ctx, call.reply, record, reader.language);
    });
  });

  router.handle(routes.trackingPhoto, async ({ params, query, reply, t }) => {
    const tracked = await findTracked(ctx, params.token);
    const shown = entriesOf(tracked, t).flatMap(({ photoKeys }) => photoKeys);
    if (!tracked.repeat && tracked.order.signatureKey) shown.push(tracked.order.signatureKey);
    if (!shown.includes(params.key)) throw new Refusal('not_found');
    return sendMedia(ctx, reply, await getFile(ctx, tracked.holder, params.key), query.thumbnail);
  });
};
