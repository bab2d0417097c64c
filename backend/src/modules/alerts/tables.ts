import type { AlertKind, AlertState } from '@after-sales/contract';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { equipment } from '../equipment/tables';
import { organisations } from '../organisation/tables';

/** A kind with no row has the default lead. */
export const alertRules = pgTable(
  'alert_rules',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    kind: text().$type<AlertKind>().notNull(),
    leadDays: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.kind] })]
);

// A first run writes a row or more per machine, so references and indexes are kept few.
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    orgId: uuid().notNull(),
    equipmentId: uuid()
      .notNull()
      .references(() => equipment.id, { onDelete: 'cascade' }),
    kind: text().$type<AlertKind>().notNull(),
    dueDate: date().notNull(),
    state: text().$type<AlertState>().notNull(),
    workOrderId: uuid(),
    openedOn: date().notNull(),
  },
  (table) => [
    uniqueIndex('alerts_once').on(table.equipmentId, table.kind, table.dueDate),
    index('alerts_by_due_date').on(table.orgId, table.state, table.dueDate, table.id),
  ]
);
