import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { searchTextOf } from '../../core/database/filters';
import { owned } from '../organisation/tables';

export const faultEntries = pgTable(
  'fault_entries',
  {
    ...owned(),
    model: text(),
    symptom: text().notNull(),
    cause: text().notNull(),
    fix: text().notNull(),
    tags: text().array().notNull().default([]),
    draft: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    search: text().generatedAlwaysAs(
      searchTextOf('model', 'symptom', 'cause', 'fix', 'joined_tags(tags)')
    ),
  },
  (table) => [
    index('fault_entries_by_age').on(table.orgId, table.createdAt, table.id),
    index('fault_entries_search').using('gin', table.search.op('gin_trgm_ops')),
  ]
);
