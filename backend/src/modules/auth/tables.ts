import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../users/tables';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: userId(),
    tokenHash: text().notNull().unique('sessions_token'),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)]
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    userId: userId(),
    codeHash: text().notNull(),
    byAdministrator: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_by_user').on(table.userId)]
);

/** Holds the random setup code until first run, so that every server process knows the same one. */
export const setupCodes = pgTable('setup_codes', {
  onlyRow: boolean().primaryKey().default(true),
  code: text().notNull(),
});
