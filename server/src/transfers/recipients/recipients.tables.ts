import { isNotNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../../businesses/businesses.tables.js';
import { column } from '../../database/columns.js';
import type { Destination } from '../destination.js';

export const RECIPIENT_TYPES = ['bank', 'business'] as const;

/** A destination whose name has been looked up. */
export const recipients = pgTable(
  'recipients',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    type: text({ enum: RECIPIENT_TYPES }).notNull(),
    /** Identifies the bank account or the receiving business. */
    destinationKey: text().notNull(),
    destination: jsonb().$type<Destination>().notNull(),
    isSaved: boolean().notNull().default(false),
    searchText: text().notNull(),
    /** When it was last paid or saved. Null while it is only looked up, and after removal. */
    listedAt: column.instant(),
  },
  (table) => {
    const isListed = isNotNull(table.listedAt);
    const listOrder = [table.listedAt, table.id] as const;
    return [
      unique().on(table.businessId, table.destinationKey),
      index('recipients_list_index')
        .on(table.businessId, ...listOrder)
        .where(isListed),
      index('recipients_type_index')
        .on(table.businessId, table.type, ...listOrder)
        .where(isListed),
      index('recipients_saved_index')
        .on(table.businessId, table.isSaved, ...listOrder)
        .where(isListed),
      index('recipients_search_index').using(
        'gin',
        table.businessId,
        table.searchText.op('gin_trgm_ops'),
      ),
    ];
  },
);

export type RecipientRow = typeof recipients.$inferSelect;
