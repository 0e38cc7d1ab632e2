import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';

export const customers = pgTable(
  'customers',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    email: text(),
    /** E.164. */
    phone: text(),
    country: text().notNull(),
    /** Starts with the name, so it also gives the alphabetical order. */
    searchText: text().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index('customers_name_index').on(table.businessId, table.searchText, table.id),
    // An import finds duplicates through the next three indexes.
    index('customers_email_index').on(table.businessId, table.email),
    index('customers_phone_index').on(table.businessId, table.phone),
    index('customers_lower_name_index').on(table.businessId, sql`lower(${table.name})`),
    index('customers_search_index').using(
      'gin',
      table.businessId,
      table.searchText.op('gin_trgm_ops'),
    ),
  ],
);

export type CustomerRow = typeof customers.$inferSelect;
