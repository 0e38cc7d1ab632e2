import { z } from 'zod';
import { CURRENCY_CODES } from '../../common/currencies.js';
import { frequencySchema } from '../../common/recurrence.schemas.js';
import {
  amountSchema,
  createLineSchema,
  currencySchema,
  pinSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { subjectSchema } from '../../common/subject.js';
import { createPageSchema } from '../../database/pagination.js';
import { termsSchema } from '../terms.js';
import { APPROVAL_STATUSES } from './approvals.tables.js';

export const approvalSchema = termsSchema
  .extend({
    id: z.uuid(),
    subject: subjectSchema,
    status: z.enum(APPROVAL_STATUSES),
    frequency: frequencySchema.nullable(),
    requestedByName: z.string(),
    requestedAt: timestampSchema,
    expiresAt: timestampSchema,
    reviewedByName: z.string().nullable(),
    rejectionReason: z.string().nullable(),
    closedAt: timestampSchema.nullable(),
    /** Whether the caller can approve or reject it now. */
    canReview: z.boolean(),
  })
  .meta({ id: 'Approval' });
export type Approval = z.input<typeof approvalSchema>;

export const approvalPageSchema = createPageSchema(approvalSchema);

export const rejectionSchema = z.object({
  reason: createLineSchema(200, 'Say why you’re rejecting it.'),
});
export type Rejection = z.output<typeof rejectionSchema>;

const thresholdsSchema = z
  .array(z.object({ currency: currencySchema, amountMinor: amountSchema }))
  .max(CURRENCY_CODES.length)
  .refine(
    (thresholds) => new Set(thresholds.map(({ currency }) => currency)).size === thresholds.length,
    'Each currency can have one limit.',
  );

export const approvalPolicyInputSchema = z.object({
  isRequiredForSchedules: z.boolean(),
  thresholds: thresholdsSchema,
  pin: pinSchema,
});
export type ApprovalPolicyInput = z.output<typeof approvalPolicyInputSchema>;

export const approvalPolicySchema = approvalPolicyInputSchema
  .omit({ pin: true })
  .extend({
    /** False while the business has fewer than two approvers. */
    isInEffect: z.boolean(),
  })
  .meta({ id: 'ApprovalPolicy' });
export type ApprovalPolicy = z.input<typeof approvalPolicySchema>;
