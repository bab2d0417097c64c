import { z } from 'zod';
import { route } from './route';

const backupListSchema = z.object({
  items: z.array(z.object({ name: z.string(), size: z.int(), at: z.string() })),
  nextCursor: z.null(),
  /** Where they lie on the server. */
  folder: z.string(),
  running: z.boolean(),
});

export const backupRoutes = {
  list: route({
    method: 'GET',
    path: '/backups',
    access: 'backup.manage',
    summary: 'The backups kept on the server, newest first',
    reply: backupListSchema,
  }),
  start: route({
    method: 'POST',
    path: '/backups',
    access: 'backup.manage',
    summary: 'Start a backup now; administrators get a notice if it fails',
    reply: backupListSchema,
  }),
};
