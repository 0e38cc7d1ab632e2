import { z } from 'zod';
import {
  allowBlank,
  countrySchema,
  createLineSchema,
  currencySchema,
  timestampSchema,
  timeZoneSchema,
} from '../common/schemas.js';
import { BUSINESS_TYPES } from './businesses.tables.js';
import { LEGAL_FIELDS, VERIFICATION_STATES } from './verification-state.js';

const businessNameSchema = createLineSchema(100, 'Enter your business name.');

export const newBusinessSchema = z.object({
  businessName: businessNameSchema,
  country: countrySchema,
  currency: currencySchema,
  timeZone: timeZoneSchema,
});
export type NewBusiness = z.output<typeof newBusinessSchema>;

export const businessReferenceSchema = z
  .object({ businessId: z.uuid() })
  .meta({ id: 'BusinessReference' });
export type BusinessReference = z.input<typeof businessReferenceSchema>;

const handleSchema = z
  .string('Enter a handle.')
  .overwrite((text) => text.trim().replace(/^@/, '').toLowerCase())
  .min(3, 'Use at least 3 characters.')
  .max(30)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use letters and numbers, with hyphens between words.');

const businessTypeSchema = z
  .enum(BUSINESS_TYPES, 'Choose a business type.')
  .meta({ id: 'BusinessType' });

export const businessDetailsInputSchema = z.object({
  name: businessNameSchema,
  handle: handleSchema,
  timeZone: timeZoneSchema,
  legalName: allowBlank(createLineSchema(150, 'Enter the legal name.')),
  businessType: businessTypeSchema.nullable().default(null),
  registrationNumber: allowBlank(createLineSchema(40, 'Enter the registration number.')),
  streetAddress: allowBlank(createLineSchema(150, 'Enter the street address.')),
  city: allowBlank(createLineSchema(80, 'Enter the town or city.')),
});
export type BusinessDetailsInput = z.output<typeof businessDetailsInputSchema>;

const verificationSchema = z
  .object({
    state: z.enum(VERIFICATION_STATES),
    missingFields: z.array(z.enum(LEGAL_FIELDS).meta({ id: 'LegalField' })),
    submittedAt: timestampSchema.nullable(),
    rejectionReason: z.string().nullable(),
  })
  .meta({ id: 'Verification' });

export const businessDetailsSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    handle: z.string(),
    country: z.string(),
    baseCurrency: currencySchema,
    timeZone: z.string(),
    legalName: z.string().nullable(),
    businessType: businessTypeSchema.nullable(),
    registrationNumber: z.string().nullable(),
    streetAddress: z.string().nullable(),
    city: z.string().nullable(),
    verification: verificationSchema,
  })
  .meta({ id: 'BusinessDetails' });
export type BusinessDetails = z.input<typeof businessDetailsSchema>;

export const timeZoneListSchema = z.object({ timeZones: z.array(z.string()) });
export type TimeZoneList = z.input<typeof timeZoneListSchema>;

export const rejectionReasonSchema = createLineSchema(300, 'Give the reason for the rejection.');

const profileStepSchema = z
  .object({
    key: z.enum(['name', 'business_details', 'pin', 'settlement_account']),
    isDone: z.boolean(),
  })
  .meta({ id: 'ProfileStep' });
export type ProfileStep = z.input<typeof profileStepSchema>;

export const profileChecklistSchema = z
  .object({
    steps: z.array(profileStepSchema),
    /** Null without `business.manage`. */
    verificationState: z.enum(VERIFICATION_STATES).nullable(),
  })
  .meta({ id: 'ProfileChecklist' });
export type ProfileChecklist = z.input<typeof profileChecklistSchema>;
