import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const jobRuns = pgTable(
  'job_runs',
  { name: text().notNull(), period: text().notNull(), at: instant().notNull() },
  (table) => [primaryKey({ columns: [table.name, table.period] })]
);
