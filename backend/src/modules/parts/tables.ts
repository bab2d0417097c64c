import type { PartRequestStatus, StockReason } from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, money } from '../../core/database/columns';
import { searchTextOf } from '../../core/database/filters';
import { workOrders } from '../orders/tables';
import { owned } from '../organisation/tables';
import { users } from '../users/tables';

export const partCategories = pgTable(
  'part_categories',
  {
    ...owned(),
    name: text().notNull(),
    parentId: uuid().references((): AnyPgColumn => partCategories.id),
  },
  (table) => [
    uniqueIndex('part_categories_name_taken').on(
      sql`coalesce(${table.parentId}, ${table.orgId})`,
      sql`lower(${table.name})`
    ),
    index('part_categories_by_parent').on(table.parentId),
  ]
);

export const parts = pgTable(
  'parts',
  {
    ...owned(),
    categoryId: uuid().references(() => partCategories.id),
    code: text().notNull(),
    name: text().notNull(),
    unit: text().notNull().default('pcs'),
    unitPrice: money().notNull(),
    stock: integer().notNull().default(0),
    minStock: integer().notNull().default(0),
    active: boolean().notNull().default(true),
    low: boolean()
      .notNull()
      .generatedAlwaysAs(sql`active and stock <= min_stock`),
    search: text().generatedAlwaysAs(searchTextOf('code', 'name')),
  },
  (table) => [
    uniqueIndex('parts_code_taken').on(table.orgId, sql`lower(${table.code})`),
    index('parts_by_code').on(table.orgId, table.code, table.id),
    index('parts_by_category').on(table.categoryId),
    index('parts_search').using('gin', table.search.op('gin_trgm_ops')),
    check('parts_stock_not_negative', sql`${table.stock} >= 0`),
  ]
);

export const partRequests = pgTable(
  'part_requests',
  {
    ...owned(),
    partId: uuid()
      .notNull()
      .references(() => parts.id),
    workOrderId: uuid().references(() => workOrders.id),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    quantity: integer().notNull(),
    returnedQuantity: integer().notNull().default(0),
    unitPrice: money(),
    note: text(),
    status: text().$type<PartRequestStatus>().notNull(),
    decidedBy: uuid().references(() => users.id),
    rejectionReason: text(),
    at: instant().notNull(),
    issuedAt: instant(),
  },
  (table) => [
    index('part_requests_by_age').on(table.orgId, table.at, table.id),
    index('part_requests_by_status').on(table.orgId, table.status, table.at, table.id),
    index('part_requests_by_requester').on(table.requesterId, table.at, table.id),
    index('part_requests_by_part').on(table.partId, table.at, table.id),
    index('part_requests_by_order').on(table.workOrderId),
    check('part_requests_return_limit', sql`${table.returnedQuantity} <= ${table.quantity}`),
  ]
);

export type PartRequestRow = typeof partRequests.$inferSelect;

/** Append-only: a trigger refuses updates and deletes. */
export const stockMoves = pgTable(
  'stock_moves',
  {
    ...owned(),
    partId: uuid()
      .notNull()
      .references(() => parts.id),
    delta: integer().notNull(),
    stockAfter: integer().notNull(),
    /** The part's price at the time; for a return, the price at issue. */
    unitPrice: money().notNull(),
    reason: text().$type<StockReason>().notNull(),
    note: text(),
    refId: uuid().references(() => partRequests.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    at: instant().notNull(),
    /** Taken under the part's lock, so it orders the ledger where times tie. */
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  },
  (table) => [
    index('stock_moves_by_part').on(table.partId, table.sequence, table.id),
    index('stock_moves_in_order').on(table.orgId, table.sequence, table.id),
    index('stock_moves_by_time').on(table.orgId, table.at),
  ]
);
