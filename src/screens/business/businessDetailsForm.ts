import { LEGAL_FIELD_LABELS } from '../../constants/business';
import type { BusinessDetails, BusinessType, LegalField } from '../../services/api';

export type BusinessDetailsValues = Record<
  'name' | 'handle' | 'timeZone' | Exclude<LegalField, 'businessType'>,
  string
> & {
  businessType: BusinessType | '';
};

export const LEGAL_FIELDS = Object.keys(LEGAL_FIELD_LABELS) as LegalField[];

export function toFormValues(details: BusinessDetails): BusinessDetailsValues {
  return {
    name: details.name,
    handle: details.handle,
    timeZone: details.timeZone,
    legalName: details.legalName ?? '',
    businessType: details.businessType ?? '',
    registrationNumber: details.registrationNumber ?? '',
    streetAddress: details.streetAddress ?? '',
    city: details.city ?? '',
  };
}

export function hasPassedOrAwaitsReview({ verification }: BusinessDetails): boolean {
  return verification.state === 'verified' || verification.state === 'in_review';
}

/** True if saving `values` would end the approval or the review of `details`. */
export function willResetVerification(
  details: BusinessDetails,
  values: BusinessDetailsValues,
): boolean {
  return (
    hasPassedOrAwaitsReview(details) &&
    LEGAL_FIELDS.some((field) => values[field].trim() !== (details[field] ?? ''))
  );
}

/** `America/Argentina/Buenos_Aires` gives `Buenos Aires (America)`. */
export function formatTimeZone(timeZone: string): string {
  const [region = '', ...areas] = timeZone.replace(/_/g, ' ').split('/');
  return areas.length > 0 ? `${areas[areas.length - 1]} (${region})` : region;
}
