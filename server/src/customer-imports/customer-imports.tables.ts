import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';

/** The result of each confirmed import, which a repeated confirmation returns. */
export const customerImports = pgTable(
  'customer_imports',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    id: uuid().notNull(),
    /** SHA-256. The file itself is not stored. */
    contentHash: text().notNull(),
    addedCount: integer().notNull(),
    duplicateCount: integer().notNull(),
    rejectedCount: integer().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.id] })],
);
