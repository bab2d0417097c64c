import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** The embedded engine has no background processes, so their work is scheduled here. */
export function scheduleUpkeep({ db, jobs, embedded }: Context): void {
  if (!embedded) return;
  jobs.schedule('database upkeep', '*/5 * * * *', async () => {
    // A table that has grown by a fifth since its last pass gets another.
    const stale = await db.execute<{ name: string }>(sql`
      select relname as name from pg_class
      where relkind = 'r' and relnamespace = 'public'::regnamespace
        and pg_relation_size(oid) / 8192 > relpages * 1.2 + 4`);
    for (const { name } of stale) await db.execute(sql`vacuum (analyze) ${sql.identifier(name)}`);
    await db.execute(sql`checkpoint`);
  });
}
