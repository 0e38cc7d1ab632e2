import Big from 'big.js';
import { getCountryName } from '../../src/common/countries.js';
import type { CurrencyCode } from '../../src/common/currencies.js';
import type { AccountsRail, Bank, BankAccount, FxRail } from '../../src/rail/payment-rail.js';

const BANK_NAMES: Record<string, string[]> = {
  NG: ['Niger Bank', 'Benue Trust', 'Harmattan Microfinance', 'Lagoon Merchant Bank'],
  GH: ['Volta Bank', 'Kente Savings', 'Gold Coast Trust'],
  KE: ['Rift Valley Bank', 'Acacia Trust', 'Tana Savings'],
};

/** Indexed by the account number's last digit. */
const ACCOUNT_NAMES = [
  'Accra Cotton Ltd',
  'Okafor Textiles',
  'Kano Dye Works',
  'Swift Couriers',
  'Ikeja Warehousing',
  'Marina Properties',
  'Sunrise Packaging',
  'Delta Power Services',
  'Coastline Freight',
  'Savanna Threads',
];

export const fakeAccounts: AccountsRail = {
  listBanks(country: string): Promise<Bank[]> {
    const countryName = getCountryName(country);
    const names = BANK_NAMES[country] ?? [
      `${countryName} Harbour Bank`,
      `${countryName} Meadow Trust`,
    ];
    return Promise.resolve(
      names.map((name, index) => ({ code: `${country}00${index + 1}`, name })),
    );
  },

  /** An account number that ends in 0000 does not exist. */
  findAccountName({ accountNumber }: BankAccount): Promise<string | null> {
    const name = ACCOUNT_NAMES[Number(accountNumber.at(-1))] ?? null;
    return Promise.resolve(accountNumber.endsWith('0000') ? null : name);
  },
};

export class FakeFx implements FxRail {
  /** Invented prices of one US dollar. */
  readonly unitsPerDollar: Record<CurrencyCode, string> = {
    NGN: '1500',
    GHS: '12',
    KES: '130',
    ZAR: '18',
    UGX: '3700',
    TZS: '2600',
    RWF: '1400',
    XOF: '600',
    XAF: '600',
    EGP: '50',
    USD: '1',
    EUR: '0.92',
    GBP: '0.8',
    CAD: '1.4',
    JPY: '150',
  };

  getRate(from: CurrencyCode, to: CurrencyCode): Promise<string> {
    return Promise.resolve(
      new Big(this.unitsPerDollar[to]).div(this.unitsPerDollar[from]).prec(10).toFixed(),
    );
  }
}
