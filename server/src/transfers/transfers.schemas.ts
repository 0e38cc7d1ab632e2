import { z } from 'zod';
import { allowBlank, createLineSchema, timestampSchema } from '../common/schemas.js';
import { approvalSchema } from './approvals/approvals.schemas.js';
import { quoteConfirmationSchema } from './quotes/quotes.schemas.js';
import { pricedTermsSchema } from './terms.js';
import { TRANSFER_STATUSES } from './transfers.tables.js';

export const newTransferSchema = quoteConfirmationSchema.extend({
  note: allowBlank(createLineSchema(100, 'Enter a note.')),
});
export type NewTransfer = z.output<typeof newTransferSchema>;

export const transferStatusSchema = z.enum(TRANSFER_STATUSES).meta({ id: 'TransferStatus' });

export const transferSchema = pricedTermsSchema
  .extend({
    id: z.uuid(),
    status: transferStatusSchema,
    /** Null for a skipped run. */
    reference: z.string().nullable(),
    recipientId: z.uuid().nullable(),
    note: z.string().nullable(),
    failureReason: z.string().nullable(),
    scheduleId: z.uuid().nullable(),
    approval: approvalSchema.nullable(),
    createdByName: z.string(),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
  })
  .meta({ id: 'Transfer' });
export type Transfer = z.input<typeof transferSchema>;
