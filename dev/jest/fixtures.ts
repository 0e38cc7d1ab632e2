import type { GetMeResponse, GetReferenceResponse, MemberBusiness } from '../../src/services/api';

export const REFERENCE = {
  currencies: [
    { code: 'NGN', name: 'Nigerian naira', symbol: '₦', decimalPlaces: 2 },
    { code: 'USD', name: 'US dollar', symbol: '$', decimalPlaces: 2 },
    { code: 'UGX', name: 'Ugandan shilling', symbol: 'USh', decimalPlaces: 0 },
  ],
  countries: [
    { code: 'NG', name: 'Nigeria', currency: 'NGN' },
    { code: 'UG', name: 'Uganda', currency: 'UGX' },
  ],
  approvedCountries: { payouts: ['NG', 'UG'], terminals: ['NG'], airtime: ['NG', 'UG'] },
  publicUrl: 'https://pay.tillwell.test',
} as GetReferenceResponse;

export function createBusiness(overrides: Partial<MemberBusiness> = {}): MemberBusiness {
  return {
    id: 'business-1',
    name: 'Okafor Textiles',
    handle: 'okafor-textiles',
    country: 'NG',
    baseCurrency: 'NGN',
    timeZone: 'Africa/Lagos',
    isAgent: false,
    kycStatus: 'pending',
    roleName: 'Owner',
    permissions: [],
    ...overrides,
  } as MemberBusiness;
}

export function createMe(
  businesses = [createBusiness()],
  userOverrides: Partial<GetMeResponse['user']> = {},
): GetMeResponse {
  const user = {
    id: 'user-1',
    email: 'amara@okafor.example',
    displayName: 'Amara Okafor',
    phone: null,
    hasPin: true,
  };
  return { user: { ...user, ...userOverrides }, businesses } as GetMeResponse;
}
