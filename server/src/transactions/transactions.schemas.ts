import { z } from 'zod';
import { currencySchema, timestampSchema } from '../common/schemas.js';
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
