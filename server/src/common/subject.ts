import { z } from 'zod';

const SUBJECT_TYPES = [
  'transaction',
  'invoice',
  'repeat_invoice',
  'payment_link',
  'settlement',
  'settlement_account',
  'transfer',
  'schedule',
  'top_up_batch',
  'terminal',
  'tap_payment',
  'invitation',
  'team',
  'verification',
] as const;

/** The record that a notification, audit event or idempotency key refers to. */
export const subjectSchema = z
  .object({ type: z.enum(SUBJECT_TYPES), id: z.uuid() })
  .meta({ id: 'Subject' });
export type Subject = z.output<typeof subjectSchema>;
