import { z } from 'zod';
import { amountSchema, currencySchema, pinSchema, timestampSchema } from '../common/schemas.js';
import { createPageSchema } from '../database/pagination.js';
import { TOP_UP_KINDS } from './top-ups.tables.js';

export const MAX_ITEM_COUNT = 5;

const networkSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    prefixes: z.array(z.string()),
    bundles: z.array(z.object({ code: z.string(), name: z.string(), priceMinor: z.int() })),
  })
  .meta({ id: 'MobileNetwork' });

const topUpCountrySchema = z
  .object({
    code: z.string(),
    currency: currencySchema,
    callingCode: z.string(),
    examplePhone: z.string(),
    minAirtimeMinor: z.int(),
    maxAirtimeMinor: z.int(),
    networks: z.array(networkSchema),
  })
  .meta({ id: 'TopUpCountry' });

export const catalogueSchema = z
  .object({ maxItemCount: z.int(), countries: z.array(topUpCountrySchema) })
  .meta({ id: 'TopUpCatalogue' });
export type Catalogue = z.input<typeof catalogueSchema>;

const itemInputSchema = z.object({
  phone: z.string('Enter a phone number.').max(40),
  networkCode: z.string('Choose a network.').max(40),
  kind: z.enum(TOP_UP_KINDS),
  bundleCode: z.string().max(40).nullish(),
  /** For a bundle, the price that the user saw. */
  amountMinor: amountSchema,
});
export type ItemInput = z.output<typeof itemInputSchema>;

export const batchInputSchema = z.object({
  country: z.string('Choose a country.').max(2),
  items: z
    .array(itemInputSchema)
    .min(1, 'Add at least one number.')
    .max(MAX_ITEM_COUNT, `You can top up at most ${MAX_ITEM_COUNT} numbers at once.`),
  /** The batch whose failed items this one sends again. A batch can be retried once. */
  retriedBatchId: z.uuid().optional(),
});
export type BatchInput = z.output<typeof batchInputSchema>;

export const newBatchSchema = batchInputSchema.extend({ pin: pinSchema });
export type NewBatch = z.output<typeof newBatchSchema>;

const itemSchema = z.object({
  phone: z.string(),
  nationalPhone: z.string(),
  networkCode: z.string(),
  networkName: z.string(),
  kind: z.enum(TOP_UP_KINDS),
  bundleCode: z.string().nullable(),
  productName: z.string(),
  amountMinor: z.int(),
});
export type PlannedItem = z.input<typeof itemSchema>;

export const batchPlanSchema = z
  .object({ currency: currencySchema, totalMinor: z.int(), items: z.array(itemSchema) })
  .meta({ id: 'TopUpPlan' });
export type BatchPlan = z.input<typeof batchPlanSchema>;

const batchItemSchema = itemSchema
  .extend({
    status: z.enum(['pending', 'success', 'failed']),
    failureReason: z.string().nullable(),
  })
  .meta({ id: 'TopUpItem' });
export type BatchItem = z.input<typeof batchItemSchema>;

export const batchSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    country: z.string(),
    currency: currencySchema,
    items: z.array(batchItemSchema),
    totalMinor: z.int(),
    /** The sum of the failed items, which is back in the available balance. */
    refundedMinor: z.int(),
    retryBatchId: z.uuid().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'TopUpBatch' });
export type Batch = z.input<typeof batchSchema>;

export const batchPageSchema = createPageSchema(batchSchema);
