import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  servicePhone: text(),
  address: text(),
  warrantyMonths: integer().notNull().default(12),
  createdAt: instant().notNull(),
});

/** The first columns of every table whose rows belong to an organisation. */
export const owned = () => ({
  id: uuid().primaryKey(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
});
