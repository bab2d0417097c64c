import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { id } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { extract } from 'tar-stream';
import { StartupError, type Settings } from '../core/config';
import { databaseSourceOf, openDatabase, type Database, type Db } from '../core/database/database';
import { migrate, schemaVersionOf } from '../core/database/migrate';
import { mediaPath, writeDurably } from '../core/disk';
import { sha256 } from '../core/tokens';
import { dataTables, FORMAT_VERSION, manifestSchema, summarySchema, type Summary } from './format';

const damaged = (cause?: unknown): StartupError =>
  new StartupError('This is not a whole backup of this product. Nothing was restored.', { cause });

async function* entriesOf(file: string): AsyncGenerator<{ name: string; bytes: Buffer }, void> {
  const archive = extract();
  pipeline(createReadStream(file), archive, () => {});
  try {
    for await (const entry of archive) {
      const [name, bytes] = [entry.header.name, await buffer(entry)];
      yield { name, bytes: name.endsWith('.gz') ? gunzipSync(bytes) : bytes };
    }
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isMissing ? new StartupError(`${file} does not exist.`) : damaged(error);
  }
}

/** Brings the target to the backup's own schema, so that an older backup is migrated as it loads. */
async function prepareTarget(database: Database, manifestJson: string): Promise<void> {
  const { db } = database;
  const manifest = manifestSchema.safeParse(JSON.parse(manifestJson)).data;
  if (!manifest) throw damaged();
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new StartupError('This backup was written by a newer release. Upgrade the program.');
  }
  await migrate(database, manifest.schemaVersion);
  for (const { name } of await dataTables(db)) {
    const rows = await db.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0)
      throw new StartupError('The target already holds data. Restore into an empty one.');
  }
  if ((await schemaVersionOf(database)) > manifest.schemaVersion) {
    throw new StartupError('Restore this older backup into a database that was never started.');
  }
}

/** Lifts references and triggers so that tables load in any order; the result puts them back. */
async function suspendGuards(db: Db): Promise<() => Promise<void>> {
  const guards = await db.execute<{ lift: string; restore: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as restore
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger where not tgisinternal`);
  for (const { lift } of guards) await db.execute(sql.raw(lift));
  return async () => {
    for (const { restore } of guards) await db.execute(sql.raw(restore));
  };
}

async function advanceSequences(db: Db): Promise<void> {
  const sequences = await db.execute<{ statement: string }>(sql`
    select format('select setval(%L, max(%I)) from %I',
      pg_get_serial_sequence(table_name, column_name), column_name, table_name) as statement
    from information_schema.columns
    where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval%')`);
  for (const { statement } of sequences) await db.execute(sql.raw(statement));
}

async function load(settings: Settings, database: Database, file: string): Promise<Summary> {
  const { db } = database;
  const entries = entriesOf(file);
  const { value: first } = await entries.next();
  if (first?.name !== 'manifest.json') throw damaged();
  await prepareTarget(database, first.bytes.toString());
  const tables = new Map((await dataTables(db)).map(({ name, columns }) => [name, columns]));
  const restoreGuards = await suspendGuards(db);

  let summary: Summary | undefined;
  let files = 0;
  for await (const { name, bytes } of entries) {
    const [kind, item = ''] = name.split('/');
    const columns = tables.get(item);
    if (kind === 'tables' && columns) {
      const [table, list] = [sql.identifier(item), sql.raw(columns)];
      await db.execute(sql`insert into ${table} (${list}) overriding system value
        select ${list} from json_populate_recordset(null::${table}, ${bytes.toString()})`);
    } else if (kind === 'media' && id.safeParse(item).success) {
      const known = sql`select 1 from media_files where id = ${item} and sha256 = ${sha256(bytes)}`;
      if ((await db.execute(known)).length === 0) throw damaged();
      await writeDurably(mediaPath({ settings }, item), bytes);
      files++;
    } else if (kind === 'end.json') summary = summarySchema.parse(JSON.parse(bytes.toString()));
    else throw damaged();
  }

  if (summary?.files !== files) throw damaged();
  for (const [name, count] of Object.entries(summary.rows)) {
    if ((await db.$count(sql`${sql.identifier(name)}`)) !== count) throw damaged();
  }
  await restoreGuards();
  await advanceSequences(db);
  await migrate(database);
  return summary;
}

/** Loads a backup into an empty database of either engine, all or nothing. */
export async function restoreBackup(settings: Settings, file: string): Promise<Summary> {
  const database = openDatabase(databaseSourceOf(settings));
  try {
    const summary = await database.transaction(() => load(settings, database, file));
    await database.db.execute(sql`vacuum (analyze)`);
    return summary;
  } finally {
    await database.closeDatabase();
  }
}
