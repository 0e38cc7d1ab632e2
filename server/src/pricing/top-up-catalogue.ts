import type { CurrencyCode } from '../common/currencies.js';

interface DataBundle {
  code: string;
  name: string;
  priceMinor: number;
}

export interface MobileNetwork {
  code: string;
  name: string;
  /** Starts of national numbers, without the leading 0. Numbers are ported, so these only suggest. */
  prefixes: string[];
  bundles: DataBundle[];
}

export interface TopUpCountry {
  code: string;
  currency: CurrencyCode;
  callingCode: string;
  examplePhone: string;
  minAirtimeMinor: number;
  maxAirtimeMinor: number;
  networks: MobileNetwork[];
}

const BUNDLE_NAMES = {
  '500mb-7d': '500 MB, 7 days',
  '1gb-30d': '1 GB, 30 days',
  '3gb-30d': '3 GB, 30 days',
  '10gb-30d': '10 GB, 30 days',
};

/** @param prefixesByName The lower-cased name is the network's code. */
function createNetworks(
  prefixesByName: Record<string, string>,
  pricesMinor: Record<keyof typeof BUNDLE_NAMES, number>,
): MobileNetwork[] {
  const bundles = Object.entries(pricesMinor).map(([code, priceMinor]) => ({
    code,
    name: BUNDLE_NAMES[code as keyof typeof BUNDLE_NAMES],
    priceMinor,
  }));
  return Object.entries(prefixesByName).map(([name, prefixes]) => ({
    code: name.toLowerCase(),
    name,
    prefixes: prefixes.split(' '),
    bundles,
  }));
}

export const TOP_UP_CATALOGUE: TopUpCountry[] = [
  {
    code: 'NG',
    currency: 'NGN',
    callingCode: '234',
    examplePhone: '0803 123 4567',
    minAirtimeMinor: 50_00,
    maxAirtimeMinor: 50_000_00,
    networks: createNetworks(
      {
        MTN: '703 704 706 707 803 806 810 813 814 816 903 906 913 916',
        Airtel: '701 708 802 808 812 901 902 904 907 911 912',
        Glo: '705 805 807 811 815 905 915',
        '9mobile': '809 817 818 908 909',
      },
      { '500mb-7d': 500_00, '1gb-30d': 1_000_00, '3gb-30d': 2_500_00, '10gb-30d': 6_000_00 },
    ),
  },
  {
    code: 'GH',
    currency: 'GHS',
    callingCode: '233',
    examplePhone: '024 123 4567',
    minAirtimeMinor: 1_00,
    maxAirtimeMinor: 500_00,
    networks: createNetworks(
      { MTN: '24 25 53 54 55 59', Telecel: '20 50', AT: '26 27 56 57' },
      { '500mb-7d': 5_00, '1gb-30d': 12_00, '3gb-30d': 30_00, '10gb-30d': 85_00 },
    ),
  },
  {
    code: 'KE',
    currency: 'KES',
    callingCode: '254',
    examplePhone: '0712 123 456',
    minAirtimeMinor: 10_00,
    maxAirtimeMinor: 10_000_00,
    networks: createNetworks(
      { Safaricom: '11 70 71 72 74 79', Airtel: '10 73 75 78', Telkom: '77' },
      { '500mb-7d': 100_00, '1gb-30d': 250_00, '3gb-30d': 500_00, '10gb-30d': 1_000_00 },
    ),
  },
  {
    code: 'UG',
    currency: 'UGX',
    callingCode: '256',
    examplePhone: '0772 123 456',
    minAirtimeMinor: 500,
    maxAirtimeMinor: 200_000,
    networks: createNetworks(
      { MTN: '76 77 78', Airtel: '70 74 75' },
      { '500mb-7d': 3_000, '1gb-30d': 7_500, '3gb-30d': 15_000, '10gb-30d': 40_000 },
    ),
  },
];
