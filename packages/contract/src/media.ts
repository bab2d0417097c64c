import { z } from 'zod';
import { flag, id } from './fields';
import { route } from './route';

export const PHOTO_MAX_PIXELS = 1600;
export const PHOTO_MAX_BYTES = 500_000;
export const UPLOAD_MAX_BYTES = 50 * 1024 * 1024;

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    access: 'media.upload',
    summary: 'Upload the multipart `file`: an image or a PDF. A client `id` becomes its key',
    query: z.object({ id: id.optional() }),
    multipart: true,
    reply: z.object({ fileKey: id, mime: z.string(), size: z.int() }),
  }),
  download: route({
    method: 'GET',
    path: '/media/:key',
    access: 'account.use',
    summary: 'A stored file, for those who may see what it belongs to',
    query: z.object({ thumbnail: flag.optional() }),
    produces: 'file',
  }),
};
