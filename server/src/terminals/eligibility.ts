import type { BusinessRow } from '../businesses/businesses.tables.js';
import { getVerificationState } from '../businesses/verification-state.js';
import { getCountryName } from '../common/countries.js';
import { Problem } from '../common/problem.js';
import { TERMINAL_COUNTRIES } from '../pricing/approved-countries.js';
import type { Ineligibility } from './terminals.schemas.js';

export const RAIL_UNAVAILABLE: Ineligibility = {
  code: 'rail_unavailable',
  title: 'Terminals aren’t available yet',
  message: 'No payment provider is connected to Tillwell.',
};

/** Returns why `business` cannot have terminals, or null if it can. */
export function findIneligibility(business: BusinessRow): Ineligibility | null {
  const countryName = getCountryName(business.country);
  if (!TERMINAL_COUNTRIES.includes(business.country)) {
    const approvedNames = new Intl.ListFormat('en-GB').format(
      TERMINAL_COUNTRIES.map(getCountryName),
    );
    return {
      code: 'country_not_approved',
      title: `Not available in ${countryName}`,
      message: `Terminals are available only to businesses in ${approvedNames}.`,
    };
  }
  switch (getVerificationState(business)) {
    case 'not_submitted':
      return {
        code: 'verification_not_submitted',
        title: 'Verify your business first',
        message: `Terminals are available in ${countryName} once your business details are approved.`,
      };
    case 'in_review':
      return {
        code: 'verification_in_review',
        title: 'Your details are in review',
        message: 'You can request terminals as soon as your business details are approved.',
      };
    case 'rejected':
      return {
        code: 'verification_rejected',
        title: 'Your details weren’t approved',
        message: 'Correct your business details and submit them again to request terminals.',
      };
    case 'verified':
      return null;
  }
}

export function assertEligible(business: BusinessRow): void {
  const ineligibility = findIneligibility(business);
  if (ineligibility) {
    throw Problem.conflict(ineligibility.code, `${ineligibility.title}. ${ineligibility.message}`);
  }
}
