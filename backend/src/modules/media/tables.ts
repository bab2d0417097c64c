import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { owned } from '../organisation/tables';

/**
 * Who may read a file besides its uploader:
 * - `uploader`: nobody, because nothing uses it yet;
 * - `customer`, `staff`: those who may see its order, with or without the customer;
 * - `costs`: those who may see its order's costs;
 * - `library`: all staff.
 */
export type FileAudience = 'uploader' | 'customer' | 'staff' | 'costs' | 'library';

/** A row's id is the file's key. */
export const mediaFiles = pgTable(
  'media_files',
  {
    ...owned(),
    mime: text().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    uploadedBy: uuid(),
    audience: text().$type<FileAudience>().notNull().default('uploader'),
    workOrderId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    index('media_files_unused')
      .on(table.at)
      .where(sql`${table.audience} = 'uploader'`),
  ]
);
