import { backupRoutes } from '@after-sales/contract';
import type { Module } from '../../core/http/router';
import { backupFolder, backUpIfDue, createBackupRunner, listBackups } from './service';

export const backupsModule: Module = (router, ctx) => {
  const runner = createBackupRunner(ctx);
  const state = async () => ({
    running: runner.isRunning(),
    items: await listBackups(ctx),
    nextCursor: null,
    folder: backupFolder(ctx),
  });

  router.handle(backupRoutes.list, state);
  router.handle(backupRoutes.start, () => {
    void runner.run();
    return state();
  });

  // Not at start-up, when people are waiting for the server.
  const startedAt = ctx.now().getTime();
  ctx.jobs.schedule('backup', '*/10 * * * *', async () => {
    if (ctx.now().getTime() - startedAt > 15 * 60_000) await backUpIfDue(ctx, runner);
  });
};
