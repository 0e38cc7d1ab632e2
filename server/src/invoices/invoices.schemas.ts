import { z } from 'zod';
import {
  allowBlank,
  amountSchema,
  createLineSchema,
  currencySchema,
  emailSchema,
  localDateSchema,
  searchSchema,
  timestampSchema,
} from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { INVOICE_LIMITS } from '../portable/invoice-limits.js';
import { calculateInvoiceTotals } from '../portable/money-math.js';
import { MAX_AMOUNT_MINOR } from '../portable/money-text.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';
import { INVOICE_STATUSES } from './invoice-state.js';
import { DELIVERY_CHANNELS, DELIVERY_KINDS, OUTSIDE_PAYMENT_METHODS } from './invoices.tables.js';

const itemInputSchema = z.object({
  description: createLineSchema(INVOICE_LIMITS.descriptionLength, 'Describe the item.'),
  quantity: z.int().min(1, 'The quantity must be at least 1.').max(INVOICE_LIMITS.quantity),
  unitPriceMinor: amountSchema,
});

const taxSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('none') }),
  z.object({ type: z.literal('amount'), amountMinor: amountSchema }),
  z.object({
    type: z.literal('rate'),
    basisPoints: z
      .int()
      .min(1, 'The rate must be more than zero.')
      .max(INVOICE_LIMITS.taxBasisPoints, 'The rate can be at most 100%.'),
  }),
]);

/** What an invoice bills, without its dates. */
export const invoiceContentSchema = z
  .object({
    customerId: z.uuid('Choose a customer.'),
    currency: currencySchema,
    items: z
      .array(itemInputSchema)
      .min(1, 'Add at least one item.')
      .max(
        INVOICE_LIMITS.itemCount,
        `An invoice can have at most ${INVOICE_LIMITS.itemCount} items.`,
      ),
    tax: taxSchema.default({ type: 'none' }),
    note: allowBlank(z.string().max(INVOICE_LIMITS.noteLength)),
    allowsPartPayments: z.boolean().default(false),
  })
  .refine(({ items, tax }) => calculateInvoiceTotals(items, tax).totalMinor <= MAX_AMOUNT_MINOR, {
    path: ['items'],
    message: 'The total is too large. Split it over several invoices.',
    when: ({ issues }) => issues.length === 0,
  });

export const invoiceInputSchema = invoiceContentSchema.safeExtend({ dueDate: localDateSchema });
export type InvoiceInput = z.output<typeof invoiceInputSchema>;

/** A client-generated `id` makes a repeated request return the first invoice. */
export const newInvoiceSchema = invoiceInputSchema.safeExtend({ id: z.uuid().optional() });
export type NewInvoice = z.output<typeof newInvoiceSchema>;

const deliveryChannelSchema = z.enum(DELIVERY_CHANNELS).meta({ id: 'DeliveryChannel' });

/** Without `email`, the `email` channel uses the invoice's `recipient`. */
export const deliveryInputSchema = z.object({
  channel: deliveryChannelSchema.default('email'),
  email: allowBlank(emailSchema),
});
export type DeliveryInput = z.output<typeof deliveryInputSchema>;

const outsideMethodSchema = z.enum(OUTSIDE_PAYMENT_METHODS).meta({ id: 'OutsidePaymentMethod' });

/** The client-generated `id` makes a repeated request record one payment. */
export const outsidePaymentInputSchema = z.object({
  id: z.uuid(),
  amountMinor: amountSchema,
  method: outsideMethodSchema,
  note: allowBlank(createLineSchema(200, 'Enter a note.')),
});
export type OutsidePaymentInput = z.output<typeof outsidePaymentInputSchema>;

/** `unpaid` is `sent` or `overdue`. Both ends of the due-date range are inclusive. */
export const invoiceFilterSchema = z.object({
  status: z.enum([...INVOICE_STATUSES, 'unpaid']).optional(),
  customerId: z.uuid().optional(),
  currency: currencySchema.optional(),
  dueFrom: localDateSchema.optional(),
  dueTo: localDateSchema.optional(),
  search: searchSchema,
});
export type InvoiceFilter = z.output<typeof invoiceFilterSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend(invoiceFilterSchema.shape);
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

const invoiceSummarySchema = z
  .object({
    id: z.uuid(),
    number: z.string().nullable(),
    status: z.enum(INVOICE_STATUSES).meta({ id: 'InvoiceStatus' }),
    customerId: z.uuid(),
    customerName: z.string(),
    currency: currencySchema,
    totalMinor: z.int(),
    amountPaidMinor: z.int(),
    balanceMinor: z.int(),
    dueDate: z.iso.date(),
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'InvoiceSummary' });

const receivableTotalsSchema = z
  .object({
    currency: currencySchema,
    /** Includes the overdue invoices. */
    outstandingMinor: z.int(),
    outstandingCount: z.int(),
    overdueMinor: z.int(),
    overdueCount: z.int(),
  })
  .meta({ id: 'ReceivableTotals' });
export type ReceivableTotals = z.input<typeof receivableTotalsSchema>;

/** `totals` is on the first page only. It follows every filter except `status` and `search`. */
export const invoicePageSchema = createPageSchema(invoiceSummarySchema).extend({
  totals: z.array(receivableTotalsSchema),
});
export type InvoicePage = z.input<typeof invoicePageSchema>;

export const itemSchema = z
  .object({ description: z.string(), quantity: z.int(), unitPriceMinor: z.int() })
  .meta({ id: 'InvoiceItem' });

export const invoiceTaxSchema = taxSchema.meta({ id: 'InvoiceTax' });

const deliverySchema = z.object({
  id: z.uuid(),
  kind: z.enum(DELIVERY_KINDS),
  channel: deliveryChannelSchema,
  recipient: z.string().nullable(),
  createdAt: timestampSchema,
});

const outsidePaymentSchema = z
  .object({
    id: z.uuid(),
    amountMinor: z.int(),
    method: outsideMethodSchema,
    note: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OutsidePayment' });

const refundSchema = z.object({
  id: z.uuid(),
  amountMinor: z.int(),
  currency: currencySchema,
  occurredAt: timestampSchema,
});

/** Each list holds its latest 100 entries, newest first. */
export const invoiceSchema = invoiceSummarySchema
  .extend({
    customerEmail: z.string().nullable(),
    customerPhone: z.string().nullable(),
    /** Where the next email or text message goes unless the user changes it. */
    recipient: z.object({ email: z.string().nullable(), phone: z.string().nullable() }),
    items: z.array(itemSchema),
    tax: invoiceTaxSchema,
    subtotalMinor: z.int(),
    taxMinor: z.int(),
    refundedMinor: z.int(),
    allowsPartPayments: z.boolean(),
    note: z.string().nullable(),
    payUrl: z.string().nullable(),
    issuedAt: timestampSchema.nullable(),
    /** A payer has started an online payment that has not concluded or expired. */
    isPaymentInProgress: z.boolean(),
    deliveries: z.array(deliverySchema),
    outsidePayments: z.array(outsidePaymentSchema),
    /** Completed online payments. Empty without `payment.view`, as is `refunds`. */
    payments: z.array(transactionSchema),
    refunds: z.array(refundSchema),
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.input<typeof invoiceSchema>;

export const suggestionQuerySchema = z.object({ currency: currencySchema, search: searchSchema });
export type SuggestionQuery = z.output<typeof suggestionQuerySchema>;

export const suggestionListSchema = z.object({
  items: z.array(
    z.object({ description: z.string(), unitPriceMinor: z.int() }).meta({ id: 'ItemSuggestion' }),
  ),
});
export type SuggestionList = z.input<typeof suggestionListSchema>;
