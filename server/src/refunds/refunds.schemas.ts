import { z } from 'zod';
import { amountSchema, pinSchema } from '../common/schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const newRefundSchema = z.object({
  paymentId: z.uuid(),
  amountMinor: amountSchema,
  pin: pinSchema,
});
export type NewRefund = z.output<typeof newRefundSchema>;

/** Without `amountMinor`, the preview is of everything that can still be refunded. */
export const refundPreviewQuerySchema = z.object({
  amountMinor: z.coerce.number().pipe(amountSchema).optional(),
});
export type RefundPreviewQuery = z.output<typeof refundPreviewQuerySchema>;

/** `amountMinor` = `returnedFeeMinor` + `fromPendingMinor` + `fromAvailableMinor`. */
export const refundPreviewSchema = z
  .object({
    payment: transactionSchema,
    /** The payment less its successful refunds and those in flight. */
    refundableMinor: z.int(),
    amountMinor: z.int(),
    returnedFeeMinor: z.int(),
    fromPendingMinor: z.int(),
    fromAvailableMinor: z.int(),
    /** The part of `fromAvailableMinor` that the available balance lacks. */
    missingMinor: z.int(),
  })
  .meta({ id: 'RefundPreview' });
export type RefundPreview = z.input<typeof refundPreviewSchema>;
