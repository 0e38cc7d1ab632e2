import { z } from 'zod';
import {
  currencySchema,
  localDateSchema,
  searchSchema,
  timestampSchema,
} from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { PAYMENT_METHODS } from '../rail/payment-rail.js';
import { PAYMENT_SOURCES, TRANSACTION_STATUSES, TRANSACTION_TYPES } from './transactions.tables.js';

export const transactionTypeSchema = z.enum(TRANSACTION_TYPES).meta({ id: 'TransactionType' });
export const transactionStatusSchema = z
  .enum(TRANSACTION_STATUSES)
  .meta({ id: 'TransactionStatus' });
export const paymentSourceSchema = z.enum(PAYMENT_SOURCES).meta({ id: 'PaymentSource' });
export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });

/** A feed row. A `TransactionRow` is valid input. */
export const transactionSchema = z
  .object({
    id: z.uuid(),
    type: transactionTypeSchema,
    status: transactionStatusSchema,
    amountMinor: z.int(),
    feeMinor: z.int(),
    currency: currencySchema,
    reference: z.string(),
    counterpartyName: z.string(),
    description: z.string(),
    source: paymentSourceSchema.nullable(),
    method: paymentMethodSchema.nullable(),
    sourceId: z.uuid().nullable(),
    locationId: z.uuid().nullable(),
    requiresRefund: z.boolean(),
    refundedMinor: z.int(),
    failureCode: z.string().nullable(),
    failureReason: z.string().nullable(),
    occurredAt: timestampSchema,
  })
  .meta({ id: 'Transaction' });
export type Transaction = z.input<typeof transactionSchema>;

export const transactionPageSchema = createPageSchema(transactionSchema);

/** A query parameter that can be repeated, as in `type=settlement&type=withdrawal`. */
function allowRepeated<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<z.ZodUnion<readonly [Schema, z.ZodArray<Schema>]>> {
  return z.union([schema, z.array(schema).min(1).max(10)]).optional();
}

/** `from` and `to` are inclusive dates in the business's time zone. */
export const transactionFiltersSchema = z.object({
  type: allowRepeated(transactionTypeSchema),
  status: allowRepeated(transactionStatusSchema),
  currency: currencySchema.optional(),
  locationId: z.uuid().toLowerCase().optional(),
  customerId: z.uuid().optional(),
  sourceId: z.uuid().optional(),
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  search: searchSchema,
});
export type TransactionFilters = z.output<typeof transactionFiltersSchema>;

export const transactionQuerySchema = transactionFiltersSchema.extend(pageQuerySchema.shape);
export type TransactionQuery = z.output<typeof transactionQuerySchema>;

export const transactionFilterOptionsSchema = z
  .object({
    currencies: z.array(currencySchema),
    locations: z.array(z.object({ id: z.uuid(), name: z.string() })),
  })
  .meta({ id: 'TransactionFilterOptions' });
export type TransactionFilterOptions = z.input<typeof transactionFilterOptionsSchema>;
