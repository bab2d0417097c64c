import { mediaRoutes } from '@after-sales/contract';
import { can } from '@after-sales/rules';
import type { Actor, Context } from '../../core/context';
import { Refusal } from '../../core/errors';
import type { Module } from '../../core/http/router';
import { readUpload } from '../../core/http/upload';
import { maySeeOrder } from '../orders/service';
import { sweepUnusedFiles } from './sweep';
import { cleanUpload, getFile, sendMedia, storeFile, type MediaFile } from './service';

const rightToRead = {
  customer: 'order.read',
  staff: 'order.seeInternal',
  costs: 'cost.read',
  library: 'knowledge.read',
} as const;

async function mayRead(ctx: Context, actor: Actor, file: MediaFile): Promise<boolean> {
  if (file.uploadedBy === actor.id) return true;
  if (file.audience === 'uploader' || !can(actor.role, rightToRead[file.audience])) return false;
  return file.workOrderId ? maySeeOrder(ctx, actor, file.workOrderId) : file.audience === 'library';
}

export const mediaModule: Module = (router, ctx) => {
  router.handle(mediaRoutes.upload, async ({ actor, query, request }) => {
    const { bytes } = await readUpload(request);
    const { id, mime, size } = await storeFile(ctx, actor, await cleanUpload(ctx, bytes), query.id);
    return { fileKey: id, mime, size };
  });
  router.handle(mediaRoutes.download, async ({ actor, params, query, reply }) => {
    const file = await getFile(ctx, actor, params.key);
    if (!(await mayRead(ctx, actor, file))) throw new Refusal('not_found');
    return sendMedia(ctx, reply, file, query.thumbnail);
  });

  ctx.jobs.schedule('sweep uploads', '41 3 * * *', () => sweepUnusedFiles(ctx));
};
