import { z } from 'zod';

/** Null turns the reminder off. */
const dayCountSchema = z
  .int('Enter a number of days.')
  .min(1, 'Choose at least 1 day.')
  .max(30, 'Choose at most 30 days.')
  .nullable();

export const reminderSettingsInputSchema = z.object({
  daysBefore: dayCountSchema,
  remindsOnDueDate: z.boolean(),
  daysAfter: dayCountSchema,
});

export const reminderSettingsSchema = reminderSettingsInputSchema.meta({ id: 'ReminderSettings' });
export type ReminderSettings = z.output<typeof reminderSettingsSchema>;
