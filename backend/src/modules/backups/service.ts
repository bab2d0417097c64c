import { execFile } from 'node:child_process';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { calendarDateAt } from '@after-sales/rules';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../core/context';
import { oncePer } from '../../core/jobs';
import { builtFile } from '../../paths';
import { sendNotice } from '../notifications/service';
import { listOrganisations } from '../organisation/service';

const KEPT_BACKUPS = 7;
const NIGHTLY_HOUR = 2;

export const backupFolder = (ctx: Context): string => join(ctx.settings.DATA_DIR, 'backups');

async function entriesIn(ctx: Context, pattern: RegExp) {
  const folder = backupFolder(ctx);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const names = (await readdir(folder))
    .filter((name) => pattern.test(name))
    .sort()
    .reverse();
  return Promise.all(
    names.map(async (name) => {
      const { size, mtime } = await stat(join(folder, name));
      return { name, size, at: mtime.toISOString() };
    })
  );
}

export const listBackups = (ctx: Context) => entriesIn(ctx, /^backup-\d{8}T\d{6}Z\.tar$/);

/** In a process of its own, so that it costs the server neither time nor memory. */
async function backUp(ctx: Context): Promise<void> {
  const folder = backupFolder(ctx);
  const remove = ({ name }: { name: string }) =>
    rm(join(folder, name), { recursive: true, force: true });
  const yesterday = subHours(ctx.now(), 24).toISOString();
  const interrupted = await entriesIn(ctx, /^backup-.*\.tar\.part-/);
  await Promise.all(interrupted.filter(({ at }) => at < yesterday).map(remove));

  const name = `backup-${ctx
    .now()
    .toISOString()
    .replace(/[-:]|\.\d+/g, '')}.tar`;
  const { DATA_DIR, DATABASE_URL } = ctx.settings;
  await promisify(execFile)(process.execPath, [builtFile('cli.js'), 'backup', join(folder, name)], {
    env: { ...process.env, DATA_DIR, DATABASE_URL },
  });
  await Promise.all((await listBackups(ctx)).slice(KEPT_BACKUPS).map(remove));
}

async function reportFailure(ctx: Context, err: unknown): Promise<void> {
  ctx.log.error({ err }, 'the backup failed');
  for (const { id: orgId } of await listOrganisations(ctx)) {
    await sendNotice(
      ctx,
      { orgId, roles: ['admin'] },
      {
        topic: 'alerts',
        evenIfMuted: true,
        words: (t) => ({ title: t('notice.backupFailed'), body: t('notice.backupFailedHint') }),
      }
    );
  }
}

interface BackupRunner {
  /** Joins the backup that is running, if one is. Never rejects. */
  run(): Promise<void>;
  isRunning(): boolean;
}

export function createBackupRunner(ctx: Context): BackupRunner {
  let running: Promise<void> | undefined;
  return {
    isRunning: () => running !== undefined,
    run: () =>
      (running ??= backUp(ctx)
        .catch((error: unknown) => reportFailure(ctx, error))
        .catch((err: unknown) => ctx.log.error({ err }, 'the failed backup was not reported'))
        .finally(() => (running = undefined))),
  };
}

/** Once per night of the organisation, or as soon as the server is on again after it. */
export async function backUpIfDue(ctx: Context, runner: BackupRunner): Promise<void> {
  const [organisation] = await listOrganisations(ctx);
  if (!organisation || ctx.demo) return;
  const night = calendarDateAt(subHours(ctx.now(), NIGHTLY_HOUR), organisation.timeZone);
  await oncePer(ctx, 'backup', night, () => runner.run());
}
