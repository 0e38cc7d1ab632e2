import { z } from 'zod';
import { allowBlank, amountSchema, createLineSchema, currencySchema } from '../common/schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const newQuickChargeSchema = z.object({
  amountMinor: amountSchema,
  currency: currencySchema,
  description: allowBlank(createLineSchema(100, 'Say what the charge is for.')),
  locationId: z.uuid().nullable().default(null),
});
export type NewQuickCharge = z.output<typeof newQuickChargeSchema>;

export const quickChargeSchema = z
  .object({
    id: z.uuid(),
    url: z.string(),
    amountMinor: z.int(),
    currency: currencySchema,
    description: z.string().nullable(),
    status: z.enum(['open', 'paid', 'cancelled', 'expired']),
    /** The payment that paid the charge, or else the latest attempt. */
    payment: transactionSchema.nullable(),
  })
  .meta({ id: 'QuickCharge' });
export type QuickCharge = z.input<typeof quickChargeSchema>;
