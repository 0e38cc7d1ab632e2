import type { CurrencyCode } from '../common/currencies.js';
import type { SummaryRow } from '../invoices/invoice-summary.js';
import type { OnlineSource } from '../payments/pay-url.js';

/** What a pay URL consists of. */
export interface PayAddress {
  source: OnlineSource;
  token: string;
}

/** Why a payable takes no payment. */
export type ClosedReason =
  | 'invoice_paid'
  | 'invoice_cancelled'
  | 'link_inactive'
  | 'charge_paid'
  | 'charge_cancelled'
  | 'charge_expired';

/** An invoice, payment link or quick charge, in the terms that the checkout needs. */
export interface Payable extends PayAddress {
  id: string;
  business: { id: string; name: string; timeZone: string; deletedAt: Date | null };
  closedReason: ClosedReason | null;
  currency: CurrencyCode;
  /** The amount due, or the total once nothing is due. Null if the payer chooses freely. */
  amountMinor: number | null;
  /** The payer types the amount, up to `amountMinor` if there is one. */
  isAmountEditable: boolean;
  /** How many attempts may hold a reservation at once. Null if there is no limit. */
  reservationLimit: number | null;
  /** The description of its payments, for example `Invoice INV-0042`. */
  description: string;
  /** Follows the description on the page, for example `due 25 Jan 2027`. */
  statusText?: string;
  /** An invoice's items, then its totals. */
  rowGroups?: SummaryRow[][];
  note?: string | null;
  customer?: { id: string; name: string; email: string | null };
  locationId?: string | null;
}
