import type { BusinessDetails, Verification } from '../../services/api';
import { formatTimeZone, toFormValues, willResetVerification } from './businessDetailsForm';

function createDetails(state: Verification['state']): BusinessDetails {
  return {
    id: 'business-1',
    name: 'Okafor Textiles',
    handle: 'okafor-textiles',
    country: 'NG',
    baseCurrency: 'NGN',
    timeZone: 'Africa/Lagos',
    legalName: 'Amara Okafor',
    businessType: 'sole_trader',
    registrationNumber: null,
    streetAddress: '12 Market Road',
    city: 'Lagos',
    verification: { state, missingFields: [], submittedAt: null, rejectionReason: null },
  };
}

test.each([
  ['verified', { city: 'Abuja' }, true],
  ['in_review', { registrationNumber: 'BN 1' }, true],
  ['verified', { handle: 'okafor' }, false],
  ['verified', { city: 'Lagos ' }, false],
  ['rejected', { city: 'Abuja' }, false],
] as const)('in state %s, the change %j resets the verification: %s', (state, change, expected) => {
  const details = createDetails(state);

  expect(willResetVerification(details, { ...toFormValues(details), ...change })).toBe(expected);
});

test.each([
  ['Africa/Dar_es_Salaam', 'Dar es Salaam (Africa)'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires (America)'],
  ['UTC', 'UTC'],
])('formats the time zone %s as %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
