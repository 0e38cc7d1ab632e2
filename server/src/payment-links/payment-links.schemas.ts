import { z } from 'zod';
import {
  amountSchema,
  createLineSchema,
  currencySchema,
  searchSchema,
  timestampSchema,
} from '../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../database/pagination.js';

const MAX_USE_LIMIT = 1_000_000;

export const paymentLinkInputSchema = z.object({
  title: createLineSchema(100, 'Say what the link is for.'),
  /** Null lets the payer choose the amount. */
  amountMinor: amountSchema.nullable().default(null),
  maxUses: z
    .int('Enter a whole number.')
    .min(1, 'Allow at least 1 payment.')
    .max(MAX_USE_LIMIT, 'Allow at most 1,000,000 payments, or turn the limit off.')
    .nullable()
    .default(null),
  locationId: z.uuid().nullable().default(null),
});
export type PaymentLinkInput = z.output<typeof paymentLinkInputSchema>;

/** The currency is fixed at creation, because the link's total is kept in it. */
export const newPaymentLinkSchema = paymentLinkInputSchema.extend({ currency: currencySchema });
export type NewPaymentLink = z.output<typeof newPaymentLinkSchema>;

export const paymentLinkActivationSchema = z.object({ isActive: z.boolean() });
export type PaymentLinkActivation = z.output<typeof paymentLinkActivationSchema>;

export const paymentLinkQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: z.enum(['active', 'inactive']).optional(),
});
export type PaymentLinkQuery = z.output<typeof paymentLinkQuerySchema>;

export const paymentLinkSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    url: z.string(),
    amountMinor: z.int().nullable(),
    currency: currencySchema,
    locationId: z.uuid().nullable(),
    locationName: z.string().nullable(),
    maxUses: z.int().nullable(),
    uses: z.int(),
    collectedMinor: z.int(),
    isActive: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PaymentLink' });
export type PaymentLink = z.input<typeof paymentLinkSchema>;

export const paymentLinkPageSchema = createPageSchema(paymentLinkSchema);
