import { createReadStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { fileTypeFromBuffer } from 'file-type';
import type { Context } from '../../core/context';
import { ownedRow } from '../../core/database/owned-rows';
import { mediaPath, writeDurably } from '../../core/disk';
import { found, Refusal } from '../../core/errors';
import { sendFile } from '../../core/http/send-file';
import { newId, sha256 } from '../../core/tokens';
import type convertPhoto from './photo.worker';
import { mediaFiles, type FileAudience } from './tables';

export { mediaPath, writeDurably };

export type MediaFile = typeof mediaFiles.$inferSelect;

/** The id is null for a report from the QR page. */
interface Uploader {
  orgId: string;
  id: string | null;
}

export interface CleanFile {
  bytes: Uint8Array;
  mime: 'image/jpeg' | 'application/pdf';
}

async function toJpeg(ctx: Context, input: Parameters<typeof convertPhoto>[0]): Promise<Buffer> {
  const converted = await ctx.workers.run<typeof convertPhoto>('photo', input);
  if (typeof converted === 'string') throw new Refusal(converted);
  return converted;
}

const IMAGE_TYPES = /^image\/(jpeg|png|webp|gif|tiff|avif|hei[cf](-sequence)?)$/;

/** Tells the type from the content and re-encodes images. Slow: keep it out of transactions. */
export async function cleanUpload(ctx: Context, bytes: Uint8Array): Promise<CleanFile> {
  const mime = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (mime === 'application/pdf') return { bytes, mime };
  if (!IMAGE_TYPES.test(mime)) throw new Refusal('unsupported_file');
  return { bytes: await toJpeg(ctx, { bytes, mime }), mime: 'image/jpeg' };
}

/** Stores a file that only its uploader can read until `attachFiles`. A repeated key is a retry. */
export function storeFile(
  ctx: Context,
  uploader: Uploader,
  { bytes, mime }: CleanFile,
  key = newId()
): Promise<MediaFile> {
  const { orgId, id: uploadedBy } = uploader;
  const facts = { mime, size: bytes.length, sha256: sha256(bytes), at: ctx.now().toISOString() };
  // The row claims the key first, so a file that exists is never written over.
  return ctx.transaction(async () => {
    const [stored] = await ctx.db
      .insert(mediaFiles)
      .values({ id: key, orgId, uploadedBy, ...facts })
      .onConflictDoNothing()
      .returning();
    if (stored) {
      await writeDurably(mediaPath(ctx, key), bytes);
      return stored;
    }
    const earlier = and(ownedRow(mediaFiles, uploader, key), uploadedByThem(uploader));
    return found(await ctx.db.select().from(mediaFiles).where(earlier), 'id_taken');
  });
}

const uploadedByThem = ({ id }: Uploader) =>
  sql`${mediaFiles.uploadedBy} is not distinct from ${id}`;

interface Attachment {
  keys: readonly (string | null | undefined)[];
  audience: Exclude<FileAudience, 'uploader'>;
  workOrderId?: string;
  /** By default only images are taken. */
  allowPdf?: boolean;
}

/**
 * Puts the uploader's unused files to use. A file already on the same order may be named again,
 * and then only ever becomes visible to more people.
 */
export async function attachFiles(
  ctx: Context,
  uploader: Uploader,
  { keys, audience, workOrderId, allowPdf }: Attachment
): Promise<MediaFile[]> {
  const ids = [...new Set(keys.filter((key) => key != null))];
  if (ids.length === 0) return [];
  const isUnused = and(eq(mediaFiles.audience, 'uploader'), uploadedByThem(uploader));
  const files = await ctx.db
    .update(mediaFiles)
    .set({
      audience: sql`case ${mediaFiles.audience} when 'customer' then 'customer' else ${audience} end`,
      workOrderId,
    })
    .where(
      and(
        inArray(mediaFiles.id, ids),
        eq(mediaFiles.orgId, uploader.orgId),
        or(isUnused, workOrderId ? eq(mediaFiles.workOrderId, workOrderId) : undefined)
      )
    )
    .returning();
  if (files.length < ids.length) throw new Refusal('file_missing');
  if (!allowPdf && files.some(({ mime }) => mime !== 'image/jpeg')) {
    throw new Refusal('unsupported_file');
  }
  return files;
}

export async function getFile(
  ctx: Context,
  owner: { orgId: string },
  key: string
): Promise<MediaFile> {
  return found(
    await ctx.db
      .select()
      .from(mediaFiles)
      .where(ownedRow(mediaFiles, owner, key))
  );
}

/** The bytes go only once the row's removal has committed. */
export async function removeFile(
  ctx: Context,
  owner: { orgId: string },
  key: string
): Promise<void> {
  const removed = await ctx.db
    .delete(mediaFiles)
    .where(ownedRow(mediaFiles, owner, key))
    .returning();
  if (removed.length === 0) return;
  ctx.afterCommit(() => {
    rm(mediaPath(ctx, key), { force: true }).catch((err: unknown) =>
      ctx.log.error({ err }, 'a deleted file stayed on disk')
    );
  });
}

/** Sends a file that the caller has been found to be allowed to read. */
export async function sendMedia(
  ctx: Context,
  reply: FastifyReply,
  { id, mime }: MediaFile,
  thumbnail = false
): Promise<FastifyReply> {
  const path = mediaPath(ctx, id);
  const content =
    thumbnail && mime === 'image/jpeg'
      ? await toJpeg(ctx, { thumbnailOf: path })
      : createReadStream(path);
  // `Vary` keeps one user's cached copy from the next user of the browser.
  void reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
  return sendFile(reply, { content, mime });
}
