import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { users } from '../users/tables';
import { removeFile } from './service';
import { mediaFiles } from './tables';

const UNUSED_DAYS = 30;

/** A step may wait in an engineer's queue for any time, so their uploads stay while they do. */
export async function sweepUnusedFiles(ctx: Context): Promise<void> {
  const abandoned = and(
    eq(mediaFiles.audience, 'uploader'),
    lt(mediaFiles.at, subDays(ctx.now(), UNUSED_DAYS).toISOString()),
    sql`not exists (select from ${users}
      where ${users.id} = ${mediaFiles.uploadedBy} and ${users.role} = 'engineer')`
  );
  await ctx.transaction(async () => {
    const files = await ctx.db.select().from(mediaFiles).where(abandoned).limit(1000).for('update');
    for (const file of files) await removeFile(ctx, file, file.id);
  });
}
