import { z } from 'zod';
import { occurrenceSchema, recurrenceSchema } from '../common/recurrence.schemas.js';
import { currencySchema } from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { INVOICE_STATUSES } from '../invoices/invoice-state.js';
import {
  invoiceContentSchema,
  invoiceTaxSchema,
  itemSchema,
} from '../invoices/invoices.schemas.js';
import { INVOICE_LIMITS } from '../portable/invoice-limits.js';
import {
  SERIES_FREQUENCIES,
  SERIES_PAUSE_REASONS,
  SERIES_STATUSES,
} from './repeat-invoices.tables.js';

const frequencySchema = z.enum(SERIES_FREQUENCIES, 'Choose weekly or monthly.');
const statusSchema = z.enum(SERIES_STATUSES);

export const seriesInputSchema = invoiceContentSchema.safeExtend({
  paymentTermDays: z.int().min(0).max(INVOICE_LIMITS.paymentTermDays),
  recurrence: recurrenceSchema.safeExtend({ frequency: frequencySchema }),
});
export type SeriesInput = z.output<typeof seriesInputSchema>;

export const seriesQuerySchema = pageQuerySchema.extend({ status: statusSchema.default('active') });
export type SeriesQuery = z.output<typeof seriesQuerySchema>;

const seriesSummarySchema = z
  .object({
    id: z.uuid(),
    status: statusSchema,
    pauseReason: z.enum(SERIES_PAUSE_REASONS).nullable(),
    customerId: z.uuid(),
    customerName: z.string(),
    currency: currencySchema,
    totalMinor: z.int(),
    frequency: frequencySchema,
    startDate: z.iso.date(),
    localTime: z.string(),
    endDate: z.iso.date().nullable(),
    nextRunDate: z.iso.date().nullable(),
    lastRunDate: z.iso.date().nullable(),
  })
  .meta({ id: 'RepeatInvoiceSummary' });

export const seriesPageSchema = createPageSchema(seriesSummarySchema);
export type SeriesPage = z.input<typeof seriesPageSchema>;

export const seriesSchema = seriesSummarySchema
  .extend({
    customerEmail: z.string().nullable(),
    items: z.array(itemSchema),
    tax: invoiceTaxSchema,
    subtotalMinor: z.int(),
    taxMinor: z.int(),
    note: z.string().nullable(),
    allowsPartPayments: z.boolean(),
    paymentTermDays: z.int(),
    /** Empty unless the status is `active`. */
    nextRuns: z.array(occurrenceSchema),
  })
  .meta({ id: 'RepeatInvoice' });
export type Series = z.input<typeof seriesSchema>;

const runSchema = z.object({
  id: z.uuid(),
  occurrenceDate: z.iso.date(),
  /** Null if the occurrence was skipped after downtime. */
  invoice: z
    .object({
      id: z.uuid(),
      number: z.string().nullable(),
      status: z.enum(INVOICE_STATUSES),
      currency: currencySchema,
      totalMinor: z.int(),
      amountPaidMinor: z.int(),
    })
    .nullable(),
});

export const runPageSchema = createPageSchema(runSchema);
export type RunPage = z.input<typeof runPageSchema>;
