import { z } from 'zod';
import { formatAccountLabel } from '../banks/account-label.js';
import { getCountryCurrency, getCountryName } from '../common/countries.js';
import type { CurrencyCode } from '../common/currencies.js';
import type { BankAccount } from '../rail/payment-rail.js';

interface BankDestination extends BankAccount {
  type: 'bank';
  /** The name that the bank returned. */
  name: string;
  bankName: string;
}

interface SettlementAccountDestination extends Omit<BankDestination, 'type'> {
  type: 'settlement_account';
  accountId: string;
  currency: CurrencyCode;
}

interface BusinessDestination {
  type: 'business';
  name: string;
  businessId: string;
  handle: string;
}

/** Where money goes. Each record stores a copy, so that it keeps what the user confirmed. */
export type Destination = BankDestination | SettlementAccountDestination | BusinessDestination;

export function getTransferKind({ type }: Destination): 'withdrawal' | 'transfer' {
  return type === 'settlement_account' ? 'withdrawal' : 'transfer';
}

export function getReceivedCurrency(
  destination: Destination,
  sentCurrency: CurrencyCode,
): CurrencyCode {
  switch (destination.type) {
    case 'bank':
      return getCountryCurrency(destination.country);
    case 'settlement_account':
      return destination.currency;
    case 'business':
      return sentCurrency;
  }
}

/** Returns `@handle`, or for example `Ghana · Volta Bank •••• 7730`. */
function describeDestination(destination: Destination): string {
  if (destination.type === 'business') {
    return `@${destination.handle}`;
  }
  return `${getCountryName(destination.country)} · ${formatAccountLabel(destination)}`;
}

export const destinationSchema = z
  .object({
    type: z.enum(['bank', 'business', 'settlement_account']),
    name: z.string(),
    description: z.string(),
    accountNumber: z.string().nullable(),
  })
  .meta({ id: 'Destination' });

export function presentDestination(destination: Destination): z.input<typeof destinationSchema> {
  return {
    type: destination.type,
    name: destination.name,
    description: describeDestination(destination),
    accountNumber: destination.type === 'business' ? null : destination.accountNumber,
  };
}
