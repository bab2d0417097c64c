import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { searchTextOf } from '../../core/database/filters';
import { mediaFiles } from '../media/tables';
import { owned } from '../organisation/tables';

export const documents = pgTable(
  'documents',
  {
    ...owned(),
    title: text().notNull(),
    tags: text().array().notNull().default([]),
    fileKey: uuid()
      .notNull()
      .references(() => mediaFiles.id),
    mime: text().notNull(),
    size: integer().notNull(),
    uploadedBy: uuid().notNull(),
    at: instant().notNull(),
    search: text().generatedAlwaysAs(searchTextOf('title', 'joined_tags(tags)')),
  },
  (table) => [index('documents_by_age').on(table.orgId, table.at, table.id)]
);
