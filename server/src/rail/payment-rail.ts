import type { IncomingHttpHeaders } from 'node:http';
import type { CurrencyCode } from '../common/currencies.js';

// The boundary to an acquirer. Every `reference` is a UUID chosen by Tillwell, and an adapter must
// treat a repeated request with the same reference as the same operation. A thrown error means
// "outcome unknown"; only a returned `failed` status is conclusive.

export const PAYMENT_METHODS = ['card', 'bank_transfer', 'mobile_money', 'ussd'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Money {
  amountMinor: number;
  currency: CurrencyCode;
}

/** ISO 8583 "customer cancellation": the charge was ended, not declined. */
export const CANCELLATION_CODE = '17';

export interface RailFailure {
  /** The provider's code. For a card it is the ISO 8583 response code. */
  code: string;
  /** Shown to the user. */
  reason: string;
}

/** Incoming money. A success states what arrived, which may differ from the request. */
export type ChargeResult =
  | { status: 'pending' }
  | ({ status: 'succeeded'; providerRef: string; payerName?: string } & Money)
  | { status: 'failed'; failure: RailFailure; payerName?: string };

/** Outgoing money. Only a payout can be `reversed`. */
export type OperationResult =
  | { status: 'pending' }
  | { status: 'succeeded'; providerRef: string }
  | { status: 'failed' | 'reversed'; failure: RailFailure };

/** The provider has no record of the reference. */
export interface NotFound {
  status: 'not_found';
}

export interface ChargeRequest extends Money {
  reference: string;
  method: PaymentMethod;
  merchantName: string;
  payerEmail: string | null;
  /** Where the provider's page sends the payer afterwards. */
  returnUrl: string;
}

export type ChargeAction =
  | { type: 'redirect'; url: string }
  | {
      type: 'instructions';
      message: string;
      details: { label: string; value: string }[];
      /** A page of the provider's that goes with the instructions. */
      link?: { label: string; url: string };
    };

export interface ChargesRail {
  /** Origins of `redirect` URLs, which the checkout's content security policy must allow. */
  readonly redirectOrigins: readonly string[];
  listMethods(currency: CurrencyCode): PaymentMethod[];
  createCharge(request: ChargeRequest): Promise<ChargeAction>;
  /** Also answers for in-person payments. */
  getStatus(reference: string): Promise<ChargeResult | NotFound>;
}

export interface InPersonRail {
  /** Starts a contactless read. The result arrives by webhook or `charges.getStatus`. */
  startCardRead(request: { reference: string } & Money): Promise<void>;
  /** Returns the final result: `CANCELLATION_CODE`, or that of a card that was read first. */
  cancelCardRead(reference: string): Promise<ChargeResult>;
}

export interface OperationRail<Request> {
  submit(reference: string, request: Request): Promise<OperationResult>;
  getStatus(reference: string): Promise<OperationResult | NotFound>;
}

export interface BankAccount {
  country: string;
  bankCode: string;
  accountNumber: string;
}

export interface PayoutRequest extends Money {
  account: BankAccount;
  accountName: string;
  narration: string;
}

export interface RefundRequest extends Money {
  chargeProviderRef: string;
}

export interface AirtimeRequest extends Money {
  phone: string;
  networkCode: string;
  /** Null for airtime. */
  bundleCode: string | null;
}

export interface Bank {
  code: string;
  name: string;
}

export interface AccountsRail {
  listBanks(country: string): Promise<Bank[]>;
  /** Returns null if the bank has no such account. */
  findAccountName(account: BankAccount): Promise<string | null>;
}

export interface FxRail {
  /** Returns the units of `to` that one unit of `from` buys, as a decimal string. */
  getRate(from: CurrencyCode, to: CurrencyCode): Promise<string>;
}

export interface TerminalPaymentEvent extends Money {
  type: 'terminal_payment';
  /** Unique for each sale, and identical in duplicate deliveries. */
  providerRef: string;
  terminalSerial: string;
  /** Card brand and last digits, for example `Visa •••• 4821`. */
  cardLabel: string;
  /** Null if the sale was approved. */
  failure: RailFailure | null;
}

export type RailEvent =
  | { type: 'charge'; reference: string; result: ChargeResult }
  | { type: 'operation'; reference: string; result: OperationResult }
  | TerminalPaymentEvent;

export interface WebhooksRail {
  /** Returns null if the signature does not match `rawBody`. */
  verifyEvent(rawBody: Buffer, headers: IncomingHttpHeaders): RailEvent | null;
}

export interface PaymentRail {
  charges: ChargesRail;
  inPerson: InPersonRail;
  refunds: OperationRail<RefundRequest>;
  payouts: OperationRail<PayoutRequest>;
  airtime: OperationRail<AirtimeRequest>;
  accounts: AccountsRail;
  fx: FxRail;
  webhooks: WebhooksRail;
}
