import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';
import { payments } from '../payments/payments.tables.js';

/** Card reads that may still be open at the rail. A row is deleted once its read has ended. */
export const openCardReads = pgTable(
  'open_card_reads',
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id),
    businessId: uuid().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
