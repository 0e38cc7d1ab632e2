import { z } from 'zod';
import { amountSchema, currencySchema } from '../common/schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const newTapPaymentSchema = z.object({
  amountMinor: amountSchema,
  currency: currencySchema,
  locationId: z.uuid('Choose a location.').nullable().default(null),
});
export type NewTapPayment = z.output<typeof newTapPaymentSchema>;

export const tapPaymentSchema = z
  .object({
    ...transactionSchema.shape,
    /** `waiting` with no `secondsLeft` means that the rail has not yet confirmed the timeout. */
    state: z.enum(['waiting', 'approved', 'declined', 'cancelled', 'timed_out']),
    secondsLeft: z.int(),
    locationName: z.string().nullable(),
  })
  .meta({ id: 'TapPayment' });
export type TapPayment = z.input<typeof tapPaymentSchema>;
