import { z } from 'zod';
import { amountSchema, currencySchema } from '../common/schemas.js';
import { transactionSchema } from '../transactions/transactions.schemas.js';

export const DEPOSIT_METHODS = ['bank_transfer', 'mobile_money'] as const;
export type DepositMethod = (typeof DEPOSIT_METHODS)[number];

const depositMethodSchema = z
  .enum(DEPOSIT_METHODS, 'Choose how to pay.')
  .meta({ id: 'DepositMethod' });

export const depositMethodQuerySchema = z.object({ currency: currencySchema });
export type DepositMethodQuery = z.output<typeof depositMethodQuerySchema>;

export const depositMethodListSchema = z.object({ items: z.array(depositMethodSchema) });
export type DepositMethodList = z.input<typeof depositMethodListSchema>;

export const newDepositSchema = z.object({
  amountMinor: amountSchema,
  currency: currencySchema,
  method: depositMethodSchema,
});
export type NewDeposit = z.output<typeof newDepositSchema>;

const depositActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('redirect'), url: z.string() }),
  z.object({
    type: z.literal('instructions'),
    message: z.string(),
    details: z.array(z.object({ label: z.string(), value: z.string() })),
    link: z.object({ label: z.string(), url: z.string() }).optional(),
  }),
]);

export const depositSchema = transactionSchema
  .extend({
    /** How to pay. Null once the deposit is no longer `pending`. */
    action: depositActionSchema.nullable(),
  })
  .meta({ id: 'Deposit' });
export type Deposit = z.input<typeof depositSchema>;
