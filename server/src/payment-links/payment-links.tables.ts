import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { column } from '../database/columns.js';
import { locations } from '../locations/locations.tables.js';

export const paymentLinks = pgTable(
  'payment_links',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    token: text().notNull().unique(),
    title: text().notNull(),
    /** Null if the payer chooses the amount. */
    amountMinor: column.amount(),
    currency: column.currency().notNull(),
    locationId: uuid().references(() => locations.id),
    maxUses: integer(),
    uses: integer().notNull().default(0),
    /** The sum of the payments counted in `uses`, before fees and refunds. */
    collectedMinor: column.amount().notNull().default(0),
    /** The merchant's switch. */
    isEnabled: boolean().notNull().default(true),
    isActive: boolean()
      .notNull()
      .generatedAlwaysAs(sql`is_enabled and (max_uses is null or uses < max_uses)`),
    searchText: text().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    check('payment_links_within_limit', sql`${table.uses} <= ${table.maxUses}`),
    index('payment_links_list_index').on(table.businessId, table.createdAt, table.id),
    index('payment_links_status_index').on(
      table.businessId,
      table.isActive,
      table.createdAt,
      table.id,
    ),
    index('payment_links_search_index').using(
      'gin',
      table.businessId,
      table.searchText.op('gin_trgm_ops'),
    ),
  ],
);

export type PaymentLinkRow = typeof paymentLinks.$inferSelect;

/** A single payment of a fixed amount, requested from a payer who is present. */
export const quickCharges = pgTable('quick_charges', {
  id: column.id(),
  businessId: uuid()
    .notNull()
    .references(() => businesses.id),
  token: text().notNull().unique(),
  amountMinor: column.amount().notNull(),
  currency: column.currency().notNull(),
  description: text(),
  locationId: uuid().references(() => locations.id),
  status: text({ enum: ['open', 'paid', 'cancelled'] })
    .notNull()
    .default('open'),
  /** The payment that made the status `paid`. */
  paymentId: uuid(),
  /** No attempt starts from this time on. One that started earlier can still pay the charge. */
  expiresAt: column.instant().notNull(),
  createdAt: column.instant().notNull(),
});
