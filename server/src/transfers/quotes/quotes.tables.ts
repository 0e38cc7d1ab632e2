import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { column } from '../../database/columns.js';
import { pricedTermsColumns } from '../terms.js';

export const quotes = pgTable(
  'quotes',
  {
    id: column.id(),
    businessId: uuid().notNull(),
    /** Only this user can use the quote. */
    userId: uuid().notNull(),
    /** Null for a withdrawal or an approval. */
    recipientId: uuid(),
    /** The approval that the quote was made for. It is valid for nothing else. */
    approvalId: uuid(),
    ...pricedTermsColumns,
    expiresAt: column.instant().notNull(),
    usedAt: column.instant(),
  },
  (table) => [index().on(table.expiresAt)],
);

export type QuoteRow = typeof quotes.$inferSelect;
