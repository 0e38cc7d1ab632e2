import { z } from 'zod';
import { currencySchema } from '../common/schemas.js';
import { FEE_PRODUCTS } from '../pricing/fee-table.js';

const currencyDetailsSchema = z
  .object({ code: currencySchema, name: z.string(), symbol: z.string(), decimalPlaces: z.int() })
  .meta({ id: 'Currency' });

const countryDetailsSchema = z
  .object({ code: z.string(), name: z.string(), currency: currencySchema })
  .meta({ id: 'Country' });

export const referenceSchema = z
  .object({
    currencies: z.array(currencyDetailsSchema),
    countries: z.array(countryDetailsSchema),
    approvedCountries: z.object({
      payouts: z.array(z.string()).readonly(),
      terminals: z.array(z.string()).readonly(),
      airtime: z.array(z.string()).readonly(),
    }),
    /** The origin of pay URLs. */
    publicUrl: z.string(),
    isRailAvailable: z.boolean(),
  })
  .meta({ id: 'Reference' });
export type Reference = z.input<typeof referenceSchema>;

const publishedFeeSchema = z
  .object({
    currency: currencySchema,
    product: z.enum(FEE_PRODUCTS),
    tiers: z.array(z.object({ upToMinor: z.int(), feeMinor: z.int() })).optional(),
    basisPoints: z.int().optional(),
    flatMinor: z.int().optional(),
    capMinor: z.int().optional(),
    descriptionLines: z.array(z.string()),
  })
  .meta({ id: 'PublishedFee' });

export const feeListSchema = z.object({ items: z.array(publishedFeeSchema) });
export type FeeList = z.input<typeof feeListSchema>;
