import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../../core/database/columns';
import { rareCharactersOf, searchTextOf } from '../../core/database/filters';
import { owned } from '../organisation/tables';

export const customers = pgTable(
  'customers',
  {
    ...owned(),
    name: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    address: text(),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    search: text().generatedAlwaysAs(searchTextOf('name', 'contact_name', 'contact_phone')),
  },
  (table) => [
    index('customers_by_name').on(table.orgId, table.name, table.id),
    index('customers_search').using('gin', table.search.op('gin_trgm_ops')),
    index('customers_search_characters').using('gin', rareCharactersOf(table.search)),
  ]
);
