import type { NoticeTopic } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { users } from '../users/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: text().$type<NoticeTopic>().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    workOrderId: uuid(),
    partId: uuid(),
    readAt: instant(),
    at: instant().notNull(),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.at, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
  ]
);
