import { z } from 'zod';
import { FREQUENCIES } from './recurrence.js';
import { localDateSchema, timestampSchema } from './schemas.js';

export const frequencySchema = z.enum(FREQUENCIES, 'Choose how often.').meta({ id: 'Frequency' });

/** The request fields of a `Recurrence`. */
export const recurrenceSchema = z
  .object({
    frequency: frequencySchema,
    startDate: localDateSchema,
    localTime: z.iso.time({ precision: -1, error: 'Choose a time.' }),
    endDate: localDateSchema.nullable().default(null),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end date can’t be before the start date.',
  });

export const occurrenceSchema = z
  .object({ date: z.string(), runAt: timestampSchema })
  .meta({ id: 'Occurrence' });
