import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';

export const KYC_STATUSES = ['pending', 'verified', 'rejected'] as const;
export const BUSINESS_TYPES = ['sole_trader', 'partnership', 'company', 'non_profit'] as const;

export const businesses = pgTable(
  'businesses',
  {
    id: column.id(),
    name: text().notNull(),
    handle: text().notNull().unique(),
    country: text().notNull(),
    baseCurrency: column.currency().notNull(),
    timeZone: text().notNull(),
    isAgent: boolean().notNull().default(false),
    kycStatus: text({ enum: KYC_STATUSES }).notNull().default('pending'),
    /** Null until the legal details are submitted for review, and again after they change. */
    kycSubmittedAt: column.instant(),
    kycRejectionReason: text(),
    legalName: text(),
    businessType: text({ enum: BUSINESS_TYPES }),
    registrationNumber: text(),
    streetAddress: text(),
    city: text(),
    createdAt: column.instant().notNull(),
    deletedAt: column.instant(),
  },
  (table) => [index().on(table.kycStatus, table.id)],
);

/**
 * Every handle that a business has used. A claim outlives a change of handle and the business's
 * deletion, so that money sent to an old handle cannot reach another business.
 */
export const handleClaims = pgTable('handle_claims', {
  handle: text().primaryKey(),
  /** No foreign key, because a new business claims its handle before its row is inserted. */
  businessId: uuid().notNull(),
});

export type BusinessRow = typeof businesses.$inferSelect;

/** Selects a `BusinessContext`. */
export const businessContextColumns = {
  id: businesses.id,
  name: businesses.name,
  country: businesses.country,
  baseCurrency: businesses.baseCurrency,
  timeZone: businesses.timeZone,
};
