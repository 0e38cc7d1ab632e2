import { z } from 'zod';
import { bankAccountInputSchema } from '../../banks/banks.schemas.js';
import { searchSchema } from '../../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.js';
import { destinationSchema } from '../destination.js';
import { RECIPIENT_TYPES } from './recipients.tables.js';

const handleSchema = z
  .string('Enter their handle.')
  .overwrite((text) => text.trim().replace(/^@\s*/, '').toLowerCase())
  .min(1, 'Enter their handle.')
  .max(60);

export const recipientLookupSchema = z.discriminatedUnion('type', [
  bankAccountInputSchema.extend({ type: z.literal('bank') }),
  z.object({ type: z.literal('business'), handle: handleSchema }),
]);
export type RecipientLookup = z.output<typeof recipientLookupSchema>;

export const recipientChangesSchema = z.object({ isSaved: z.boolean() });
export type RecipientChanges = z.output<typeof recipientChangesSchema>;

export const recipientQuerySchema = pageQuerySchema.extend({
  type: z.enum(RECIPIENT_TYPES).optional(),
  view: z.enum(['recent', 'saved']).default('recent'),
  search: searchSchema,
});
export type RecipientQuery = z.output<typeof recipientQuerySchema>;

export const recipientSchema = z
  .object({ id: z.uuid(), destination: destinationSchema, isSaved: z.boolean() })
  .meta({ id: 'Recipient' });
export type Recipient = z.input<typeof recipientSchema>;

export const recipientPageSchema = createPageSchema(recipientSchema);
