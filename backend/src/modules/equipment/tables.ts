import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { rareCharactersOf, searchTextOf } from '../../core/database/filters';
import { customers } from '../customers/tables';
import { owned } from '../organisation/tables';

export const equipment = pgTable(
  'equipment',
  {
    ...owned(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    model: text().notNull(),
    serialNo: text().notNull(),
    location: text(),
    installDate: date(),
    warrantyEnd: date(),
    maintenanceIntervalDays: integer(),
    lastMaintenanceDate: date(),
    inspectionIntervalDays: integer(),
    lastInspectionDate: date(),
    qrToken: text().notNull().unique('equipment_qr_token'),
    active: boolean().notNull().default(true),
    search: text().generatedAlwaysAs(searchTextOf('serial_no', 'model')),
  },
  (table) => [
    uniqueIndex('equipment_serialNo_taken').on(table.orgId, sql`lower(${table.serialNo})`),
    index('equipment_by_serial').on(table.orgId, table.serialNo, table.id),
    index('equipment_by_customer').on(table.customerId),
    index('equipment_search').using('gin', table.search.op('gin_trgm_ops')),
    index('equipment_search_characters').using('gin', rareCharactersOf(table.search)),
  ]
);
