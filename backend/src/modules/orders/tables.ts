import {
  openStatuses,
  type EventKind,
  type FaultType,
  type LocationFlag,
  type OrderStatus,
  type OrderSummary,
  type OrderType,
  type Outcome,
  type Rating,
  type Urgency,
} from '@after-sales/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant, words } from '../../core/database/columns';
import { customers } from '../customers/tables';
import { equipment } from '../equipment/tables';
import { owned } from '../organisation/tables';
import { users } from '../users/tables';

/** Spelled out, because the planner only uses a partial index for constants. */
export const OPEN_STATUSES = sql.raw(`('${openStatuses.join("', '")}')`);
export const UNSETTLED_STATUSES = sql.raw(`('completed', 'rated')`);

/** Orders with no due date sort last. */
export const DUE_DATE_ORDER = sql`coalesce(due_date, 'infinity')`;

export const workOrders = pgTable(
  'work_orders',
  {
    ...owned(),
    number: text().notNull(),
    type: text().$type<OrderType>().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    source: text().$type<OrderSummary['source']>().notNull(),
    urgency: text().$type<Urgency>().notNull(),
    faultType: text().$type<FaultType>(),
    description: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    equipmentId: uuid().references(() => equipment.id),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    assigneeId: uuid().references(() => users.id),
    alertId: uuid(),
    followUpOfId: uuid().references((): AnyPgColumn => workOrders.id),
    dueDate: date(),
    plannedDate: date(),
    outcome: text().$type<Outcome>(),
    resolution: text(),
    faultEntryId: uuid(),
    signatureKey: uuid(),
    signerName: text(),
    noSignatureReason: text(),
    trackingToken: text().notNull().unique('work_orders_tracking_token'),
    createdBy: uuid(),
    createdAt: instant().notNull(),
    dispatchedAt: instant(),
    declinedAt: instant(),
    checkedInAt: instant(),
    completedAt: instant(),
    ratedAt: instant(),
    /** No later step can have happened before this. */
    lastStepAt: instant().notNull(),
    version: integer().notNull().default(1),
    search: words().notNull(),
  },
  (table) => [
    uniqueIndex('work_orders_number').on(table.orgId, sql`${table.number} text_pattern_ops`),
    index('work_orders_by_age').on(table.orgId, table.createdAt, table.id),
    index('work_orders_by_due_date').on(table.orgId, DUE_DATE_ORDER, table.id),
    index('work_orders_current_by_due_date')
      .on(table.orgId, DUE_DATE_ORDER, table.id)
      .where(sql`${table.status} in ${OPEN_STATUSES} or ${table.status} in ${UNSETTLED_STATUSES}`),
    index('work_orders_by_status').on(table.orgId, table.status, table.createdAt, table.id),
    index('work_orders_by_machine').on(table.equipmentId, table.createdAt, table.id),
    index('work_orders_by_customer').on(table.customerId, table.createdAt, table.id),
    index('work_orders_by_assignee').on(table.assigneeId, table.createdAt, table.id),
    index('work_orders_open')
      .on(table.orgId, table.createdAt, table.id)
      .where(sql`${table.status} in ${OPEN_STATUSES}`),
    index('work_orders_unsettled')
      .on(table.orgId, table.completedAt, table.id)
      .where(sql`${table.status} in ${UNSETTLED_STATUSES}`),
    index('work_orders_by_planned_date')
      .on(table.orgId, table.plannedDate)
      .where(sql`${table.plannedDate} is not null`),
    index('work_orders_follow_ups')
      .on(table.followUpOfId)
      .where(sql`${table.followUpOfId} is not null`),
    index('work_orders_search').using('gin', table.search).with({ gin_pending_list_limit: 256 }),
  ]
);

export type OrderRow = Omit<typeof workOrders.$inferSelect, 'search'>;

export const orderEvents = pgTable(
  'order_events',
  {
    id: uuid().primaryKey(),
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    kind: text().$type<EventKind>().notNull(),
    userId: uuid().references(() => users.id),
    text: text(),
    photoKeys: text().array().notNull().default([]),
    internal: boolean().notNull().default(false),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationFlag: text().$type<LocationFlag>(),
    remote: boolean().notNull().default(false),
    assigneeId: uuid().references(() => users.id),
    plannedDate: date(),
    contactName: text(),
    contactPhone: text(),
    at: instant().notNull(),
    deviceAt: instant(),
    receivedAt: instant().notNull(),
    clockSuspect: boolean().notNull().default(false),
    /** With `sequence`, the order of the timeline; a slow device clock cannot upset it. */
    effectiveAt: instant().notNull(),
    sequence: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  },
  (table) => [
    index('order_events_by_order').on(table.workOrderId),
    // Deleting an account looks for it in these.
    index('order_events_by_user').on(table.userId),
    index('order_events_by_assignee')
      .on(table.assigneeId)
      .where(sql`${table.assigneeId} is not null`),
  ]
);

export type EventRow = Omit<typeof orderEvents.$inferSelect, 'sequence'>;

export const ratings = pgTable('ratings', {
  id: uuid().primaryKey(),
  workOrderId: uuid()
    .notNull()
    .unique('ratings_once')
    .references(() => workOrders.id),
  timeliness: smallint().notNull(),
  quality: smallint().notNull(),
  attitude: smallint().notNull(),
  comment: text(),
  via: text().$type<Rating['via']>().notNull(),
  at: instant().notNull(),
});

/** The last number given out in each series, such as `WO-20270106`. */
export const counters = pgTable(
  'counters',
  { orgId: uuid().notNull(), series: text().notNull(), last: integer().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.series] })]
);
