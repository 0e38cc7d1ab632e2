import { z } from 'zod';
import { currencySchema } from '../common/schemas.js';
import { normalizeAccountNumber } from '../portable/account-number.js';
import { PAYOUT_COUNTRIES } from '../pricing/approved-countries.js';

const payoutCountrySchema = z
  .string('Choose a country.')
  .refine((code) => PAYOUT_COUNTRIES.includes(code), 'We can’t pay banks in that country yet.');

export const bankQuerySchema = z.object({ country: payoutCountrySchema });
export type BankQuery = z.output<typeof bankQuerySchema>;

export const bankListSchema = z.object({
  items: z.array(z.object({ code: z.string(), name: z.string() }).meta({ id: 'Bank' })),
});
export type BankList = z.input<typeof bankListSchema>;

/** The request fields that identify an account. Its output is a `BankAccount`. */
export const bankAccountInputSchema = z.object({
  country: payoutCountrySchema,
  bankCode: z.string('Choose a bank.').min(1, 'Choose a bank.').max(40),
  accountNumber: z.string('Enter the account number.').max(100).overwrite(normalizeAccountNumber),
});
export type BankAccountInput = z.output<typeof bankAccountInputSchema>;

export const verifiedBankAccountSchema = z
  .object({
    country: z.string(),
    currency: currencySchema,
    bankCode: z.string(),
    bankName: z.string(),
    accountNumber: z.string(),
    accountName: z.string(),
  })
  .meta({ id: 'VerifiedBankAccount' });
export type VerifiedBankAccount = z.output<typeof verifiedBankAccountSchema>;
