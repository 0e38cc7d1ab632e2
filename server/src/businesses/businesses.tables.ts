import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { column } from '../database/columns.js';

export const KYC_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const businesses = pgTable('businesses', {
  id: column.id(),
  name: text().notNull(),
  /** Stays reserved after deletion, so that money cannot reach a later namesake. */
  handle: text().notNull().unique(),
  country: text().notNull(),
  baseCurrency: column.currency().notNull(),
  timeZone: text().notNull(),
  isAgent: boolean().notNull().default(false),
  kycStatus: text({ enum: KYC_STATUSES }).notNull().default('pending'),
  createdAt: column.instant().notNull(),
  deletedAt: column.instant(),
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
