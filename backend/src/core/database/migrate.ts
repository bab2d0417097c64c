import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsDir } from '../../paths';
import { StartupError } from '../config';
import type { Database } from './database';

/** Brings the schema up to date in one transaction, which other processes wait for. */
export async function migrate({ db, transaction }: Database): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDir });
  await transaction(async () => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await db.execute(sql`create table if not exists migrations (version integer primary key)`);
    const [row] = await db.execute<{ applied: number }>(
      sql`select count(*) as applied from migrations`
    );
    const applied = row?.applied ?? 0;
    if (applied > migrations.length) {
      throw new StartupError('This database was written by a newer release. Upgrade the program.');
    }
    for (const [index, migration] of migrations.entries()) {
      if (index < applied) continue;
      for (const statement of migration.sql) await db.execute(sql.raw(statement));
      await db.execute(sql`insert into migrations values (${index + 1})`);
    }
  });
}
