import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';

export const locations = pgTable(
  'locations',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    city: text().notNull(),
    createdAt: column.instant().notNull(),
    /** A deleted location keeps its row, so that past payments keep their location. */
    deletedAt: column.instant(),
  },
  (table) => [index().on(table.businessId)],
);

export type LocationRow = typeof locations.$inferSelect;
