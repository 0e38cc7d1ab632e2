import { z } from 'zod';
import { currencySchema, timestampSchema } from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';
import { transactionStatusSchema } from '../transactions/transactions.schemas.js';
import { settlementDestinationSchema } from './settlement-status.schemas.js';

export const settlementQuerySchema = pageQuerySchema.extend({
  currency: currencySchema.optional(),
});
export type SettlementQuery = z.output<typeof settlementQuerySchema>;

/** `payoutMinor` = `paymentsMinor` − `feesMinor` − `refundsMinor` + `reversalsMinor`. */
export const settlementSchema = z
  .object({
    id: z.uuid(),
    status: transactionStatusSchema,
    reference: z.string(),
    currency: currencySchema,
    destination: settlementDestinationSchema,
    /** For example `Niger Bank •••• 4821`. */
    destinationName: z.string(),
    paymentCount: z.int(),
    refundCount: z.int(),
    paymentsMinor: z.int(),
    feesMinor: z.int(),
    refundsMinor: z.int(),
    reversalsMinor: z.int(),
    payoutMinor: z.int(),
    failureReason: z.string().nullable(),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
  })
  .meta({ id: 'Settlement' });
export type Settlement = z.input<typeof settlementSchema>;

export const settlementPageSchema = createPageSchema(settlementSchema);

const settlementItemSchema = z
  .object({
    /** The line number, which is unique within the settlement. */
    id: z.string(),
    transactionId: z.uuid(),
    type: z.enum(['payment', 'refund', 'refund_reversal']),
    counterpartyName: z.string(),
    description: z.string(),
    reference: z.string(),
    /** The whole payment or refund, of which a refund may have drawn only part from `pending`. */
    amountMinor: z.int(),
    feeMinor: z.int(),
    /** The signed contribution to the payout. */
    netMinor: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SettlementItem' });
export type SettlementItem = z.input<typeof settlementItemSchema>;

export const settlementItemPageSchema = createPageSchema(settlementItemSchema);
