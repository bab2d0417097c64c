import type { Language, NoticeTopic, Role } from '@after-sales/contract';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { searchTextOf } from '../../core/database/filters';
import { customers } from '../customers/tables';
import { owned } from '../organisation/tables';

export const users = pgTable(
  'users',
  {
    ...owned(),
    name: text().notNull(),
    phone: text(),
    email: text().notNull().unique('users_email_taken'),
    role: text().$type<Role>().notNull(),
    customerId: uuid().references(() => customers.id),
    active: boolean().notNull().default(true),
    language: text().$type<Language>().notNull().default('en'),
    mutedTopics: text().array().$type<NoticeTopic[]>().notNull().default([]),
    emailNotices: boolean().notNull().default(true),
    search: text().generatedAlwaysAs(searchTextOf('name', 'email', 'phone')),
  },
  (table) => [
    index('users_by_role').on(table.orgId, table.role),
    index('users_by_customer').on(table.customerId),
  ]
);
