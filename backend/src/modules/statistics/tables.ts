import {
  bigint,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

// Only the triggers in migrations/0005_statistics.sql write these tables. Everything in them
// follows from the orders, and `recount_statistics` can work it out again.

/** The orders, machines or organisation that a running transaction must recount as it commits. */
export const statisticChanges = pgTable(
  'statistic_changes',
  { transactionId: bigint({ mode: 'number' }).notNull(), subjectId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.transactionId, table.subjectId] })]
);

/** What each closed order adds to the totals, kept so that a recount can take it out again. */
export const statisticShares = pgTable(
  'statistic_shares',
  {
    workOrderId: uuid().notNull(),
    orgId: uuid().notNull(),
    /** Days since 1 January 1900, in the organisation's time zone. */
    day: integer().notNull(),
    measures: text().array().notNull(),
    keys: text().array().notNull(),
    amounts: numeric().array().notNull(),
  },
  (table) => [index('statistic_shares_by_order').on(table.workOrderId)]
);

/** Sums over blocks of 1, 8, 64 and 512 days: block `n` of a span starts on day `n * span`. */
export const statisticTotals = pgTable(
  'statistic_totals',
  {
    orgId: uuid().notNull(),
    span: smallint().notNull(),
    block: integer().notNull(),
    measure: text().notNull(),
    key: text().notNull(),
    count: integer().notNull(),
    amount: numeric().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.span, table.block, table.measure, table.key] }),
  ]
);
