import { z } from 'zod';
import { timestampSchema } from '../common/schemas.js';
import { paymentSettlementSchema } from '../settlements/settlement-status.schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const transactionDetailSchema = transactionSchema
  .extend({
    /** The change to the business's money, fee included. Negative for outgoing money. */
    netMinor: z.int(),
    customerId: z.uuid().nullable(),
    payerEmail: z.string().nullable(),
    locationName: z.string().nullable(),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
    /** Only for a payment that has arrived. The account needs `transaction.view`. */
    settlement: paymentSettlementSchema.nullable(),
    /** The latest 100 refunds of a payment, newest first. Empty without `transaction.view`. */
    refunds: z.array(transactionSchema),
  })
  .meta({ id: 'TransactionDetail' });
export type TransactionDetail = z.input<typeof transactionDetailSchema>;
