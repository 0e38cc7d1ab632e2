import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { customers } from '../customers/customers.tables.js';
import { column } from '../database/columns.js';
import { invoices, type InvoiceItem } from '../invoices/invoices.tables.js';
import type { InvoiceTax } from '../portable/money-math.js';
import { users } from '../users/users.tables.js';

export const SERIES_FREQUENCIES = ['weekly', 'monthly'] as const;
export const SERIES_STATUSES = ['active', 'paused', 'ended'] as const;
export const SERIES_PAUSE_REASONS = ['manual', 'permission_lost', 'email_missing'] as const;

/** A series: the content and timing from which each occurrence makes an invoice. */
export const repeatInvoices = pgTable(
  'repeat_invoices',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    status: text({ enum: SERIES_STATUSES }).notNull(),
    pauseReason: text({ enum: SERIES_PAUSE_REASONS }),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    currency: column.currency().notNull(),
    items: jsonb().$type<InvoiceItem[]>().notNull(),
    tax: jsonb().$type<InvoiceTax>().notNull(),
    note: text(),
    allowsPartPayments: boolean().notNull(),
    /** Days from the date on which an invoice is issued to its due date. */
    paymentTermDays: integer().notNull(),
    frequency: text({ enum: SERIES_FREQUENCIES }).notNull(),
    startDate: date().notNull(),
    localTime: text().notNull(),
    endDate: date(),
    /** With `nextRunAt`, null unless the status is `active`. */
    nextRunDate: date(),
    nextRunAt: column.instant(),
    lastRunDate: date(),
    /** The user who last created, edited or resumed it. Each run needs their `invoice.manage`. */
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: column.instant().notNull(),
    updatedAt: column.instant().notNull(),
  },
  (table) => {
    const isActive = sql`${table.status} = 'active'`;
    return [
      index('repeat_invoices_status_index').on(
        table.businessId,
        table.status,
        table.updatedAt,
        table.id,
      ),
      index('repeat_invoices_upcoming_index')
        .on(table.businessId, table.nextRunAt, table.id)
        .where(isActive),
      index('repeat_invoices_due_index').on(table.nextRunAt, table.id).where(isActive),
    ];
  },
);

export type SeriesRow = typeof repeatInvoices.$inferSelect;

export const repeatInvoiceRuns = pgTable(
  'repeat_invoice_runs',
  {
    id: column.id(),
    businessId: uuid().notNull(),
    seriesId: uuid()
      .notNull()
      .references(() => repeatInvoices.id),
    occurrenceDate: date().notNull(),
    /** Null if the occurrence was skipped after downtime. */
    invoiceId: uuid().references(() => invoices.id),
  },
  (table) => [
    uniqueIndex('repeat_invoice_runs_occurrence_index').on(table.seriesId, table.occurrenceDate),
  ],
);
