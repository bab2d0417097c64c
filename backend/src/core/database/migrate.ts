import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrationsDir } from '../../paths';
import { StartupError } from '../config';
import type { Database } from './database';
import { takeTurn } from './turns';

/** How many migrations the database has had. */
export async function schemaVersionOf({ db }: Database): Promise<number> {
  const [row] = await db.execute<{ applied: number }>(
    sql`select count(*) as applied from migrations`
  );
  return row?.applied ?? 0;
}

/** Brings the schema up to a version, by default the newest. Other processes wait for it. */
export async function migrate(database: Database, toVersion?: number): Promise<void> {
  const { db, transaction } = database;
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDir });
  await transaction(async () => {
    await takeTurn(database, 'migrations');
    await db.execute(sql`create table if not exists migrations (version integer primary key)`);
    const applied = await schemaVersionOf(database);
    if (Math.max(applied, toVersion ?? 0) > migrations.length) {
      throw new StartupError('This data was written by a newer release. Upgrade the program.');
    }
    for (const [index, migration] of migrations.slice(0, toVersion).entries()) {
      if (index < applied) continue;
      for (const statement of migration.sql) await db.execute(sql.raw(statement));
      await db.execute(sql`insert into migrations values (${index + 1})`);
    }
  });
}
