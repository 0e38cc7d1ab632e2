import { z } from 'zod';
import {
  frequencySchema,
  occurrenceSchema,
  recurrenceSchema,
} from '../../common/recurrence.schemas.js';
import { currencySchema, timestampSchema } from '../../common/schemas.js';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.js';
import { approvalSchema } from '../approvals/approvals.schemas.js';
import { termsSchema } from '../terms.js';
import { newTransferSchema, transferStatusSchema } from '../transfers.schemas.js';
import { PAUSE_REASONS, SCHEDULE_STATUSES } from './schedules.tables.js';

export const scheduleInputSchema = recurrenceSchema.safeExtend(newTransferSchema.shape);
export type ScheduleInput = z.output<typeof scheduleInputSchema>;

/** `scheduleId` previews an edit of that schedule. */
export const previewRequestSchema = recurrenceSchema.safeExtend({
  scheduleId: z.uuid().optional(),
});
export type PreviewRequest = z.output<typeof previewRequestSchema>;

export const previewSchema = z.object({ nextRuns: z.array(occurrenceSchema) });
export type Preview = z.input<typeof previewSchema>;

export const scheduleQuerySchema = pageQuerySchema.extend({
  view: z.enum(['upcoming', 'paused', 'ended']).default('upcoming'),
});
export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;

const scheduleSummarySchema = termsSchema
  .extend({
    id: z.uuid(),
    status: z.enum(SCHEDULE_STATUSES).meta({ id: 'ScheduleStatus' }),
    pauseReason: z.enum(PAUSE_REASONS).nullable(),
    recipientId: z.uuid(),
    /** If it differs from `currency`, each run converts at the rate of its run time. */
    receivedCurrency: currencySchema,
    note: z.string().nullable(),
    frequency: frequencySchema,
    startDate: z.string(),
    localTime: z.string(),
    endDate: z.string().nullable(),
    nextRunDate: z.string().nullable(),
    nextRunAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    statusChangedAt: timestampSchema,
  })
  .meta({ id: 'ScheduleSummary' });
export type ScheduleSummary = z.input<typeof scheduleSummarySchema>;

export const schedulePageSchema = createPageSchema(scheduleSummarySchema);

export const scheduleSchema = scheduleSummarySchema
  .extend({
    nextRuns: z.array(occurrenceSchema),
    approval: approvalSchema.nullable(),
    createdByName: z.string(),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.input<typeof scheduleSchema>;

const runSchema = z
  .object({
    /** The id of the run's transfer. */
    id: z.uuid(),
    occurrenceDate: z.string().nullable(),
    status: transferStatusSchema,
    amountMinor: z.int(),
    currency: currencySchema,
    failureReason: z.string().nullable(),
  })
  .meta({ id: 'ScheduleRun' });
export type Run = z.input<typeof runSchema>;

export const runPageSchema = createPageSchema(runSchema);

const shortfallSchema = z
  .object({
    currency: currencySchema,
    /** The first run that the available balance does not cover. */
    scheduleId: z.uuid(),
    title: z.string(),
    date: z.string(),
    missingMinor: z.int(),
    /** The amount that covers every run of the forecast period. */
    totalMissingMinor: z.int(),
  })
  .meta({ id: 'Shortfall' });
export type Shortfall = z.input<typeof shortfallSchema>;

export const forecastSchema = z.object({ dayCount: z.int(), shortfalls: z.array(shortfallSchema) });
export type Forecast = z.input<typeof forecastSchema>;
