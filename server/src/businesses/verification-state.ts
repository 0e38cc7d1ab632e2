import type { BusinessRow } from './businesses.tables.js';

/** The fields that an operator reviews. */
export const LEGAL_FIELDS = [
  'legalName',
  'businessType',
  'registrationNumber',
  'streetAddress',
  'city',
] as const;
type LegalField = (typeof LEGAL_FIELDS)[number];

export const VERIFICATION_STATES = ['not_submitted', 'in_review', 'verified', 'rejected'] as const;
export type VerificationState = (typeof VERIFICATION_STATES)[number];

export function getVerificationState(business: BusinessRow): VerificationState {
  if (business.kycStatus !== 'pending') {
    return business.kycStatus;
  }
  return business.kycSubmittedAt ? 'in_review' : 'not_submitted';
}

/** A sole trader need not be registered, so `registrationNumber` is optional for that type. */
export function listMissingFields(business: BusinessRow): LegalField[] {
  const isOptional = (field: LegalField): boolean =>
    field === 'registrationNumber' && business.businessType === 'sole_trader';
  return LEGAL_FIELDS.filter((field) => business[field] === null && !isOptional(field));
}
