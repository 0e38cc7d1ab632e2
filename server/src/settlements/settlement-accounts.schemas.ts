import { z } from 'zod';
import { bankAccountInputSchema } from '../banks/banks.schemas.js';
import { currencySchema, pinSchema } from '../common/schemas.js';
import { settlementDestinationSchema } from './settlement-status.schemas.js';

/** The first account of a currency becomes its default whatever `isDefault` says. */
export const newSettlementAccountSchema = bankAccountInputSchema.extend({
  isDefault: z.boolean().default(false),
  pin: pinSchema,
});
export type NewSettlementAccount = z.output<typeof newSettlementAccountSchema>;

export const destinationChangeSchema = z.object({
  currency: currencySchema,
  destination: settlementDestinationSchema,
  pin: pinSchema,
});
export type DestinationChange = z.output<typeof destinationChangeSchema>;

export const settlementAccountSchema = z
  .object({
    id: z.uuid(),
    country: z.string(),
    currency: currencySchema,
    bankName: z.string(),
    accountName: z.string(),
    /** For example `•••• 4821`. */
    maskedAccountNumber: z.string(),
    isDefault: z.boolean(),
  })
  .meta({ id: 'SettlementAccount' });
export type SettlementAccount = z.input<typeof settlementAccountSchema>;

export const settlementAccountListSchema = z.object({ items: z.array(settlementAccountSchema) });
export type SettlementAccountList = z.input<typeof settlementAccountListSchema>;
