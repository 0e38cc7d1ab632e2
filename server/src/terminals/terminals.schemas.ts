import { z } from 'zod';
import { createLineSchema, timestampSchema } from '../common/schemas.js';
import { serialSchema } from './serial.js';
import { TERMINAL_STATUSES } from './terminals.tables.js';

export const MAX_REQUEST_QUANTITY = 10;

const locationIdSchema = z.uuid('Choose a location.');

export const newTerminalRequestSchema = z.object({
  /** A client-generated `id` makes a repeated request return the first one. */
  id: z.uuid().optional(),
  locationId: locationIdSchema,
  quantity: z.int().min(1).max(MAX_REQUEST_QUANTITY),
  deliveryAddress: createLineSchema(200, 'Enter the delivery address.'),
});
export type NewTerminalRequest = z.output<typeof newTerminalRequestSchema>;

export const activationSchema = z.object({ serial: serialSchema });
export type Activation = z.output<typeof activationSchema>;

export const relocationSchema = z.object({ locationId: locationIdSchema });
export type Relocation = z.output<typeof relocationSchema>;

export const terminalSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(TERMINAL_STATUSES),
    /** Null until activation, because entering it proves that the terminal was delivered. */
    serial: z.string().nullable(),
    serialSuffix: z.string().nullable(),
    locationId: z.uuid(),
    locationName: z.string(),
    deliveryAddress: z.string(),
    rejectionReason: z.string().nullable(),
    requestedAt: timestampSchema,
    approvedAt: timestampSchema.nullable(),
    rejectedAt: timestampSchema.nullable(),
    shippedAt: timestampSchema.nullable(),
    activatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Terminal' });
export type Terminal = z.input<typeof terminalSchema>;

export const terminalListSchema = z.object({ items: z.array(terminalSchema) });
export type TerminalList = z.input<typeof terminalListSchema>;

export const terminalRequestSchema = z.object({ id: z.uuid(), terminals: z.array(terminalSchema) });
export type TerminalRequest = z.input<typeof terminalRequestSchema>;

const ineligibilitySchema = z
  .object({
    code: z.enum([
      'country_not_approved',
      'verification_not_submitted',
      'verification_in_review',
      'verification_rejected',
      'rail_unavailable',
    ]),
    title: z.string(),
    message: z.string(),
  })
  .meta({ id: 'TerminalIneligibility' });
export type Ineligibility = z.input<typeof ineligibilitySchema>;

export const eligibilitySchema = z
  .object({ ineligibility: ineligibilitySchema.nullable(), maxQuantity: z.int() })
  .meta({ id: 'TerminalEligibility' });
export type Eligibility = z.input<typeof eligibilitySchema>;
