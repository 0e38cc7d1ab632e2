import { z } from 'zod';
import { amountSchema, currencySchema, pinSchema, timestampSchema } from '../../common/schemas.js';
import { pricedTermsSchema } from '../terms.js';

export const newQuoteSchema = z.object({
  /** Exactly one of the two ids. A settlement account makes the transfer a withdrawal. */
  recipientId: z.uuid().optional(),
  settlementAccountId: z.uuid().optional(),
  amountMinor: amountSchema,
  currency: currencySchema,
});
export type NewQuote = z.output<typeof newQuoteSchema>;

export const quoteConfirmationSchema = z.object({ quoteId: z.uuid(), pin: pinSchema });
export type QuoteConfirmation = z.output<typeof quoteConfirmationSchema>;

export const quoteSchema = pricedTermsSchema
  .extend({
    id: z.uuid(),
    expiresAt: timestampSchema,
    /** For a countdown that does not depend on the client's clock. */
    lifetimeSeconds: z.int(),
    requiresApproval: z.object({ transfer: z.boolean(), schedule: z.boolean() }),
  })
  .meta({ id: 'Quote' });
export type Quote = z.input<typeof quoteSchema>;
