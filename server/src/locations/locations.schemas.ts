import { z } from 'zod';
import { createLineSchema, currencySchema } from '../common/schemas.js';

export const locationInputSchema = z.object({
  name: createLineSchema(60, 'Enter a name for this location.'),
  city: createLineSchema(60, 'Enter the town or city.'),
});
export type LocationInput = z.output<typeof locationInputSchema>;

export const locationSchema = z
  .object({ id: z.uuid(), name: z.string(), city: z.string() })
  .meta({ id: 'Location' });
export type Location = z.input<typeof locationSchema>;

export const locationListSchema = z.object({ items: z.array(locationSchema) });
export type LocationList = z.input<typeof locationListSchema>;

export const totalsQuerySchema = z.object({
  period: z
    .enum(['today', 'last_7_days', 'last_30_days', 'all_time'])
    .meta({ id: 'LocationPeriod' })
    .default('all_time'),
});
export type TotalsQuery = z.output<typeof totalsQuerySchema>;

const currencyTotalSchema = z
  .object({
    currency: currencySchema,
    paymentCount: z.int(),
    /** Before fees and refunds. */
    collectedMinor: z.int(),
    refundedMinor: z.int(),
  })
  .meta({ id: 'LocationTotal' });
export type CurrencyTotal = z.input<typeof currencyTotalSchema>;

const locationSummarySchema = z
  .object({
    ...locationSchema.shape,
    /** Rejected terminals are not counted. */
    terminalCount: z.int(),
    /** The base currency, then each other currency that was collected in the period. */
    totals: z.array(currencyTotalSchema),
  })
  .meta({ id: 'LocationSummary' });

export const locationOverviewSchema = z
  .object({ items: z.array(locationSummarySchema), totals: z.array(currencyTotalSchema) })
  .meta({ id: 'LocationOverview' });
export type LocationOverview = z.input<typeof locationOverviewSchema>;
