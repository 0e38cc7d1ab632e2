import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import type { Subject } from '../common/subject.js';
import { column } from '../database/columns.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    key: text().notNull(),
    requestHash: text(),
    /** The record that the request created. Null in a committed row means that the key is voided. */
    subject: jsonb().$type<Subject>(),
    createdAt: column.instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.key] })],
);
