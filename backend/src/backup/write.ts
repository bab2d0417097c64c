import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { sql, type SQL } from 'drizzle-orm';
import { pack, type Pack } from 'tar-stream';
import { StartupError, type Settings } from '../core/config';
import { databaseSourceOf, openDatabase, type Database, type Db } from '../core/database/database';
import { schemaVersionOf } from '../core/database/migrate';
import { mediaPath, syncFolder } from '../core/disk';
import { dataTables, FORMAT_VERSION, type Summary } from './format';
import { copyRunningDatabase } from './live-copy';

async function* batchesOf(db: Db, query: SQL): AsyncGenerator<string[]> {
  await db.execute(sql`declare batches no scroll cursor for ${query}`);
  for (;;) {
    const rows = await db.execute<{ value: string }>(sql`fetch 1000 from batches`);
    if (rows.length === 0) break;
    yield rows.map(({ value }) => value);
  }
  await db.execute(sql`close batches`);
}

async function writeEntries(
  settings: Settings,
  database: Database,
  archive: Pack
): Promise<Summary> {
  const { db } = database;
  const add = (name: string, content: string | Buffer): Promise<void> =>
    new Promise((resolve, reject) => {
      archive.entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()));
    });

  await db.execute(sql`set transaction isolation level repeatable read, read only`);
  const manifest = {
    product: 'machine-after-sales',
    formatVersion: FORMAT_VERSION,
    schemaVersion: await schemaVersionOf(database),
    createdAt: new Date().toISOString(),
  };
  await add('manifest.json', JSON.stringify(manifest));

  const summary: Summary = { rows: {}, files: 0, missingFiles: [] };
  for (const { name, columns } of await dataTables(db)) {
    // The JSON is made and later read by the database, so no number passes through a float.
    const rows = sql`select to_json(stored)::text as value
      from (select ${sql.raw(columns)} from ${sql.identifier(name)}) stored`;
    let count = 0;
    let written = Promise.resolve();
    for await (const batch of batchesOf(db, rows)) {
      await written;
      // Compressed while the next batch is read. Higher levels take far longer and save little.
      const entry = `tables/${name}/${count}.json.gz`;
      written = promisify(gzip)(`[${batch.join(',\n')}]`, { level: 2 }).then((bytes) =>
        add(entry, bytes)
      );
      // If the next read fails first, nobody awaits it.
      written.catch(() => {});
      count += batch.length;
    }
    await written;
    summary.rows[name] = count;
  }
  for await (const keys of batchesOf(db, sql`select id as value from media_files`)) {
    for (const key of keys) {
      const bytes = await readFile(mediaPath({ settings }, key)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
          summary.missingFiles.push(key);
        }
      );
      if (!bytes) continue;
      await add(`media/${key}`, bytes);
      summary.files++;
    }
  }
  await add('end.json', JSON.stringify(summary));
  archive.finalize();
  return summary;
}

/** Backs up one moment of the database with its files. The server may keep running. */
export async function writeBackup(settings: Settings, file: string): Promise<Summary> {
  const source = databaseSourceOf(settings);
  if ('folder' in source && !existsSync(source.folder)) {
    throw new StartupError(`There is no database in ${settings.DATA_DIR}. Check DATA_DIR.`);
  }
  // Beside the target, so that the finished file can be renamed into place.
  const workFolder = await mkdtemp(`${file}.part-`);
  const [copy, draft] = [join(workFolder, 'database'), join(workFolder, 'backup')];
  let database: Database | undefined;
  try {
    if ('folder' in source) await copyRunningDatabase(source.folder, copy);
    const opened = (database = openDatabase('folder' in source ? { folder: copy } : source));
    const archive = pack();
    const [summary] = await Promise.all([
      opened.transaction(() => writeEntries(settings, opened, archive)),
      pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true })),
    ]);
    await rename(draft, file);
    await syncFolder(dirname(file));
    return summary;
  } finally {
    await database?.closeDatabase();
    await rm(workFolder, { recursive: true, force: true });
  }
}
