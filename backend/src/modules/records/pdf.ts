import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language, ServiceRecord } from '@after-sales/contract';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { writeDurably } from '../../core/disk';
import { sendFile } from '../../core/http/send-file';
import { renderPdf } from '../../core/pdf';
import { sha256 } from '../../core/tokens';
import { recordDocument } from './document';

/** A version is rendered once and kept, so that a reprint matches even after an upgrade. */
async function recordPdf(
  ctx: Context,
  record: ServiceRecord,
  language: Language
): Promise<Uint8Array> {
  const { id, copy, contentHash, annexes } = record;
  const version = sha256([contentHash, ...annexes.map((annex) => annex.id)].join()).slice(0, 16);
  const name = `${id}-${copy}-${language}-${version}.pdf`;
  const path = join(ctx.settings.DATA_DIR, 'cache', 'records', id.slice(-2), name);
  const kept = await readFile(path).catch(() => null);
  if (kept) return kept;

  const bytes = await renderPdf(ctx, recordDocument(record, language));
  await writeDurably(path, bytes).catch((err: unknown) =>
    ctx.log.error({ err }, 'a rendered record could not be kept')
  );
  return bytes;
}

export async function sendRecordPdf(
  ctx: Context,
  reply: FastifyReply,
  record: ServiceRecord,
  language: Language
): Promise<FastifyReply> {
  return sendFile(reply, {
    content: await recordPdf(ctx, record, language),
    mime: 'application/pdf',
    fileName: `${record.number}-${record.copy}.pdf`,
  });
}
