// A backup is a tar file, the same from either engine. In order it holds:
//   manifest.json              format and schema version
//   tables/NAME/N.json.gz      a JSON array of the table's rows
//   media/KEY                  a stored file
//   end.json                   what was written, which shows that the backup is whole
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../core/database/database';

export const FORMAT_VERSION = 1;

export const manifestSchema = z.object({
  product: z.literal('machine-after-sales'),
  formatVersion: z.int(),
  schemaVersion: z.int(),
  createdAt: z.string(),
});

export const summarySchema = z.object({
  rows: z.record(z.string(), z.int()),
  files: z.int(),
  /** Files that were not on disk: deleted while the backup ran, or lost before it. */
  missingFiles: z.array(z.string()),
});
export type Summary = z.infer<typeof summarySchema>;

const HOUSEKEEPING = ['migrations', 'rate_limits', 'job_runs', 'setup_codes'];

/** Every table that holds users' data, with the columns that are not computed. */
export function dataTables(db: Db): Promise<{ name: string; columns: string }[]> {
  return db.execute(sql`
    select relname::text as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname not in ${HOUSEKEEPING}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
}
