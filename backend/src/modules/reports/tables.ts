import type { FaultType, Urgency } from '@after-sales/contract';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { equipment } from '../equipment/tables';
import { workOrders } from '../orders/tables';
import { owned } from '../organisation/tables';

export const repairRequests = pgTable(
  'repair_requests',
  {
    ...owned(),
    equipmentId: uuid()
      .notNull()
      .references(() => equipment.id),
    workOrderId: uuid()
      .notNull()
      .references(() => workOrders.id),
    qrToken: text().notNull(),
    contactName: text().notNull(),
    contactPhone: text().notNull(),
    faultType: text().$type<FaultType>().notNull(),
    description: text().notNull(),
    urgency: text().$type<Urgency>().notNull(),
    photoKeys: text().array().notNull(),
    /** Only a repeat report has a link of its own, which shows less than the order's. */
    trackingToken: text().unique('repair_requests_tracking_token'),
    createdAt: instant().notNull(),
  },
  (table) => [index('repair_requests_by_machine').on(table.equipmentId, table.createdAt)]
);

export type RepairRequest = typeof repairRequests.$inferSelect;
