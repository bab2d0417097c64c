import { mkdir, readdir, readFile, rm, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language, ServiceRecord } from '@after-sales/contract';
import { subDays } from 'date-fns/subDays';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../core/context';
import { writeDurably } from '../../core/disk';
import { sendFile } from '../../core/http/send-file';
import { renderPdf } from '../../core/pdf';
import { sha256 } from '../../core/tokens';
import { recordDocument } from './document';

const UNUSED_DAYS = 30;

const cacheOf = (ctx: Context): string => join(ctx.settings.DATA_DIR, 'cache', 'records');

/** A version is rendered once and kept while it is in use. Its file's time is its last use. */
async function recordPdf(
  ctx: Context,
  record: ServiceRecord,
  language: Language
): Promise<Uint8Array> {
  const { id, copy, contentHash, annexes } = record;
  const version = sha256([contentHash, ...annexes.map((annex) => annex.id)].join()).slice(0, 16);
  const name = `${id}-${copy}-${language}-${version}.pdf`;
  const path = join(cacheOf(ctx), id.slice(-2), name);
  const kept = await utimes(path, ctx.now(), ctx.now())
    .then(() => readFile(path))
    .catch(() => null);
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

export async function pruneKeptPdfs(ctx: Context): Promise<void> {
  const folder = cacheOf(ctx);
  const usedSince = subDays(ctx.now(), UNUSED_DAYS);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const name of await readdir(folder, { recursive: true })) {
    const path = join(folder, name);
    // Another process may have pruned it since the folder was read.
    const entry = await stat(path).catch(() => null);
    if (entry?.isFile() && entry.mtime < usedSince) await rm(path, { force: true });
  }
}
