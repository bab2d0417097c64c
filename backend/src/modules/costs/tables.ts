import { index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, money } from '../../core/database/columns';
import { workOrders } from '../orders/tables';
import { owned } from '../organisation/tables';
import { users } from '../users/tables';

export const costLines = pgTable(
  'cost_lines',
  {
    ...owned(),
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    category: text().$type<'travel' | 'labour' | 'parts'>().notNull(),
    quantity: numeric().notNull(),
    unitPrice: money().notNull(),
    amount: money().notNull(),
    note: text(),
    payer: text().$type<'customer' | 'warranty' | 'contract' | 'goodwill'>().notNull(),
    status: text().$type<'pending' | 'approved' | 'rejected'>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [index('cost_lines_by_order').on(table.workOrderId)]
);
