import { z } from 'zod';
import { currencySchema, localDateSchema } from '../common/schemas.js';
import { paymentMethodSchema, paymentSourceSchema } from '../transactions/transactions.schemas.js';

const reportPeriodSchema = z
  .enum([
    'last_7_days',
    'last_30_days',
    'this_month',
    'last_month',
    'this_year',
    'last_year',
    'custom',
  ])
  .meta({ id: 'ReportPeriod' });

/** Only the `custom` period takes `from` and `to`. `currency` defaults to the base currency. */
export const reportQuerySchema = z.object({
  period: reportPeriodSchema.optional(),
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  currency: currencySchema.optional(),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

const dateRangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });
const totalSchema = z.object({ amountMinor: z.int(), count: z.int() });
export type Total = z.input<typeof totalSchema>;

const bucketSchema = dateRangeSchema
  .extend({ amountMinor: z.int(), previousAmountMinor: z.int() })
  .meta({ id: 'ReportBucket' });

/** A null `id` stands for the payments that no other entry of the breakdown covers. */
const namedTotalSchema = totalSchema.extend({
  id: z.uuid().nullable(),
  name: z.string().nullable(),
});
export type NamedTotal = z.input<typeof namedTotalSchema>;

const receivablesSchema = totalSchema
  .extend({
    age: z.enum(['not_due', '1_to_30_days', '31_to_60_days', '61_to_90_days', 'over_90_days']),
    /** The due dates of this age, as the invoice list takes them. */
    dueFrom: z.iso.date().optional(),
    dueTo: z.iso.date().optional(),
  })
  .meta({ id: 'AgedReceivables' });
export type AgedReceivables = z.input<typeof receivablesSchema>;

/** Every amount is in `currency`. */
export const reportSchema = z
  .object({
    currency: currencySchema,
    /** The currencies in which the business has a wallet or an unpaid invoice. */
    currencies: z.array(currencySchema),
    range: dateRangeSchema,
    previousRange: dateRangeSchema,
    interval: z.enum(['day', 'month']),
    buckets: z.array(bucketSchema),
    collected: totalSchema,
    previousCollectedMinor: z.int(),
    refunded: totalSchema,
    /** Fees of every kind, less those returned with refunds. */
    feesMinor: z.int(),
    settledToBankMinor: z.int(),
    keptInBalanceMinor: z.int(),
    /** Each breakdown adds up to `collected`. */
    bySource: z.array(totalSchema.extend({ id: paymentSourceSchema.nullable() })),
    byMethod: z.array(totalSchema.extend({ id: paymentMethodSchema.nullable() })),
    byLocation: z.array(namedTotalSchema),
    byCustomer: z.array(namedTotalSchema),
    /** As of today, whatever the period. Absent without `invoice.view`. */
    receivables: z.array(receivablesSchema).optional(),
  })
  .meta({ id: 'Report' });
export type Report = z.input<typeof reportSchema>;
