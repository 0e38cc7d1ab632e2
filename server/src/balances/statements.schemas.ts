import { z } from 'zod';
import { currencySchema, localDateSchema, timestampSchema } from '../common/schemas.js';
import { createPageSchema } from '../database/pagination.js';
import { sequencePageQuerySchema } from '../database/sequence-pagination.js';
import { transactionTypeSchema } from '../transactions/transactions.schemas.js';

/** `from` and `to` are inclusive dates in the business's time zone. */
export const statementPeriodSchema = z
  .object({
    currency: currencySchema,
    account: z.enum(['available', 'pending']).default('available'),
    from: localDateSchema.optional(),
    to: localDateSchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The end date can’t be before the start date.',
  });
export type StatementPeriod = z.output<typeof statementPeriodSchema>;

export const statementQuerySchema = statementPeriodSchema.safeExtend({
  ...sequencePageQuerySchema.shape,
  direction: z.enum(['in', 'out']).optional(),
  order: z.enum(['newest_first', 'oldest_first']).default('newest_first'),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;

const statementEntrySchema = z
  .object({
    id: z.string(),
    transactionId: z.uuid(),
    type: transactionTypeSchema,
    counterpartyName: z.string(),
    description: z.string(),
    reference: z.string(),
    /** The entry gives back the money of a failed or reversed operation. */
    isReturn: z.boolean(),
    /** Signed, and net of any fee. */
    amountMinor: z.int(),
    balanceAfterMinor: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'StatementEntry' });
export type StatementEntry = z.input<typeof statementEntrySchema>;

/** The two balances are those at the ends of the period, whatever `direction` hides. */
export const statementSchema = createPageSchema(statementEntrySchema)
  .extend({ openingBalanceMinor: z.int(), closingBalanceMinor: z.int() })
  .meta({ id: 'Statement' });
export type Statement = z.input<typeof statementSchema>;
