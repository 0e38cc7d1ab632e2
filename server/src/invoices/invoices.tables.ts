import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businesses } from '../businesses/businesses.tables.js';
import { customers } from '../customers/customers.tables.js';
import { column } from '../database/columns.js';
import type { InvoiceLine, InvoiceTax } from '../portable/money-math.js';

export interface InvoiceItem extends InvoiceLine {
  description: string;
}

export const invoices = pgTable(
  'invoices',
  {
    id: column.id(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    /** `overdue` is never stored: `getInvoiceStatus` derives it from `dueDate`. */
    status: text({ enum: ['draft', 'sent', 'paid', 'cancelled'] }).notNull(),
    /** For example `INV-0042`. Null while the invoice is a draft, as are `payToken` and `issuedAt`. */
    number: text(),
    payToken: text(),
    // The customer's details follow the customer while the invoice is a draft, and are then fixed.
    customerName: text().notNull(),
    customerEmail: text(),
    customerPhone: text(),
    customerCountry: text().notNull(),
    items: jsonb().$type<InvoiceItem[]>().notNull(),
    tax: jsonb().$type<InvoiceTax>().notNull(),
    currency: column.currency().notNull(),
    subtotalMinor: column.amount().notNull(),
    taxMinor: column.amount().notNull(),
    totalMinor: column.amount().notNull(),
    /** Online and outside payments. A refund does not lower it. */
    amountPaidMinor: column.amount().notNull().default(0),
    allowsPartPayments: boolean().notNull(),
    dueDate: date().notNull(),
    note: text(),
    searchText: text().notNull(),
    createdBy: uuid().notNull(),
    createdAt: column.instant().notNull(),
    issuedAt: column.instant(),
    /** When the invoice became `paid` or `cancelled`. */
    closedAt: column.instant(),
  },
  (table) => {
    const listOrder = [table.createdAt, table.id] as const;
    return [
      index('invoices_list_index').on(table.businessId, ...listOrder),
      // The last two columns let `overdue` and a currency filter skip rows without reading them.
      index('invoices_status_index').on(
        table.businessId,
        table.status,
        ...listOrder,
        table.dueDate,
        table.currency,
      ),
      index('invoices_currency_index').on(table.businessId, table.currency, ...listOrder),
      index('invoices_customer_index').on(table.customerId, ...listOrder),
      index('invoices_customer_status_index').on(table.customerId, table.status, ...listOrder),
      index('invoices_due_date_index').on(table.businessId, table.dueDate, table.id),
      index('invoices_status_due_date_index').on(
        table.businessId,
        table.status,
        table.dueDate,
        table.id,
      ),
      index('invoices_search_index').using(
        'gin',
        table.businessId,
        table.searchText.op('gin_trgm_ops'),
      ),
      uniqueIndex('invoices_number_index').on(table.businessId, table.number),
      uniqueIndex('invoices_pay_token_index').on(table.payToken).where(isNotNull(table.payToken)),
      check(
        'invoices_amount_paid',
        sql`${table.amountPaidMinor} between 0 and ${table.totalMinor}`,
      ),
    ];
  },
);

export type InvoiceRow = typeof invoices.$inferSelect;

/** Sums of the invoices with the status `sent`, by due date. Only `updateReceivables` writes it. */
export const receivableTotals = pgTable(
  'receivable_totals',
  {
    businessId: uuid().notNull(),
    currency: column.currency().notNull(),
    dueDate: date().notNull(),
    invoiceCount: integer().notNull(),
    balanceMinor: column.amount().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.currency, table.dueDate] })],
);

/** Incremented in the transaction that issues an invoice, so a rollback leaves no gap. */
export const invoiceCounters = pgTable('invoice_counters', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  lastNumber: integer().notNull(),
});

export const DELIVERY_KINDS = ['invoice', 'reminder'] as const;
/** The server sends only `email`. For the others, the phone composes or shares the pay URL. */
export const DELIVERY_CHANNELS = ['email', 'sms', 'link'] as const;

/** Each time that an invoice or a reminder went to the customer. */
export const invoiceDeliveries = pgTable(
  'invoice_deliveries',
  {
    id: column.id(),
    businessId: uuid().notNull(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    kind: text({ enum: DELIVERY_KINDS }).notNull(),
    channel: text({ enum: DELIVERY_CHANNELS }).notNull(),
    /** The email address or phone number. */
    recipient: text(),
    /** Null for an automatic delivery. */
    createdBy: uuid(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.invoiceId, table.createdAt)],
);

export type InvoiceDeliveryRow = typeof invoiceDeliveries.$inferSelect;

export const OUTSIDE_PAYMENT_METHODS = ['cash', 'bank_transfer', 'mobile_money', 'other'] as const;

/** Payments that the customer made outside Tillwell. They move no money in the ledger. */
export const outsidePayments = pgTable(
  'outside_payments',
  {
    id: column.id(),
    businessId: uuid().notNull(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    amountMinor: column.amount().notNull(),
    method: text({ enum: OUTSIDE_PAYMENT_METHODS }).notNull(),
    note: text(),
    createdBy: uuid().notNull(),
    createdAt: column.instant().notNull(),
    /** A removed payment keeps its row, so that a delayed repeat cannot record it again. */
    removedAt: column.instant(),
  },
  (table) => [index().on(table.invoiceId, table.createdAt)],
);

/** One row for each distinct line that a business has invoiced, with its latest price. */
export const itemSuggestions = pgTable(
  'item_suggestions',
  {
    businessId: uuid().notNull(),
    currency: column.currency().notNull(),
    searchText: text().notNull(),
    description: text().notNull(),
    unitPriceMinor: column.amount().notNull(),
    lastUsedAt: column.instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.currency, table.searchText] }),
    index('item_suggestions_recent_index').on(table.businessId, table.currency, table.lastUsedAt),
    index('item_suggestions_search_index').using(
      'gin',
      table.businessId,
      table.searchText.op('gin_trgm_ops'),
    ),
  ],
);
