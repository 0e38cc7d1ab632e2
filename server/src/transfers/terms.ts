import { jsonb, text } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { formatAmount, type CurrencyCode } from '../common/currencies.js';
import { currencySchema } from '../common/schemas.js';
import { column } from '../database/columns.js';
import { destinationSchema, presentDestination, type Destination } from './destination.js';
import { describeRate } from './quotes/conversion.js';

/** What a schedule fixes at confirmation. */
export interface Terms {
  destination: Destination;
  amountMinor: number;
  feeMinor: number;
  currency: CurrencyCode;
}

/** What a quote or a transfer fixes. */
export interface PricedTerms extends Terms {
  /** Null without a conversion. */
  fxRate: string | null;
  receivedMinor: number;
  receivedCurrency: CurrencyCode;
}

export const termsColumns = {
  destination: jsonb().$type<Destination>().notNull(),
  amountMinor: column.amount().notNull(),
  feeMinor: column.amount().notNull(),
  currency: column.currency().notNull(),
};

export const pricedTermsColumns = {
  ...termsColumns,
  fxRate: text(),
  receivedMinor: column.amount().notNull(),
  receivedCurrency: column.currency().notNull(),
};

export function pickTerms({ destination, amountMinor, feeMinor, currency }: Terms): Terms {
  return { destination, amountMinor, feeMinor, currency };
}

export function pickPricedTerms(terms: PricedTerms): PricedTerms {
  const { fxRate, receivedMinor, receivedCurrency } = terms;
  return { ...pickTerms(terms), fxRate, receivedMinor, receivedCurrency };
}

/** Returns for example `₦2,000.00 to Kano Dye Works`, for notifications and the audit log. */
export function describeTerms({ amountMinor, currency, destination }: Terms): string {
  return `${formatAmount(amountMinor, currency)} to ${destination.name}`;
}

export const termsSchema = z.object({
  destination: destinationSchema,
  amountMinor: z.int(),
  feeMinor: z.int(),
  totalMinor: z.int(),
  currency: currencySchema,
});

export const pricedTermsSchema = termsSchema.extend({
  fxRate: z.string().nullable(),
  rateDescription: z.string().nullable(),
  receivedMinor: z.int(),
  receivedCurrency: currencySchema,
});

export function presentTerms(terms: Terms): z.input<typeof termsSchema> {
  return {
    ...pickTerms(terms),
    destination: presentDestination(terms.destination),
    totalMinor: terms.amountMinor + terms.feeMinor,
  };
}

export function presentPricedTerms(terms: PricedTerms): z.input<typeof pricedTermsSchema> {
  const { fxRate, currency, receivedCurrency } = terms;
  return {
    ...pickPricedTerms(terms),
    ...presentTerms(terms),
    rateDescription: fxRate && describeRate(fxRate, currency, receivedCurrency),
  };
}
