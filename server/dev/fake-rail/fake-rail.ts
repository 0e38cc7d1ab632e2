import { createId } from '../../src/common/random.js';
import type {
  AirtimeRequest,
  ChargeResult,
  PaymentRail,
  PayoutRequest,
  RefundRequest,
  TerminalPaymentEvent,
} from '../../src/rail/payment-rail.js';
import { FakeCharges } from './charges.js';
import { fakeAccounts, FakeFx } from './directory.js';
import { FakeOperations } from './operations.js';
import { RailRecords } from './records.js';
import { FakeWebhooks } from './webhooks.js';

export type TerminalSale = Pick<
  TerminalPaymentEvent,
  'terminalSerial' | 'amountMinor' | 'currency'
> &
  Partial<Pick<TerminalPaymentEvent, 'cardLabel' | 'failure' | 'providerRef'>>;

/** A provider that moves no money. It keeps its own books and answers through signed webhooks. */
export class FakeRail implements PaymentRail {
  readonly records: RailRecords;
  readonly accounts = fakeAccounts;
  readonly fx = new FakeFx();
  readonly charges: FakeCharges;
  readonly inPerson: FakeCharges;
  readonly payouts: FakeOperations<PayoutRequest>;
  readonly refunds: FakeOperations<RefundRequest>;
  readonly airtime: FakeOperations<AirtimeRequest>;

  constructor(
    databaseUrl: string,
    readonly webhooks = new FakeWebhooks(),
  ) {
    this.records = new RailRecords(databaseUrl);
    this.charges = new FakeCharges(this.records, this.webhooks);
    this.inPerson = this.charges;
    this.payouts = new FakeOperations<PayoutRequest>(this.records, this.webhooks, {
      kind: 'payout',
      failure: { code: 'account_closed', reason: 'The receiving account is closed.' },
      getDestination: (request) => request.account.accountNumber,
    });
    this.refunds = new FakeOperations<RefundRequest>(this.records, this.webhooks, {
      kind: 'refund',
      failure: { code: 'refund_rejected', reason: 'The payer’s bank rejected the refund.' },
      getDestination: () => '',
    });
    this.airtime = new FakeOperations<AirtimeRequest>(this.records, this.webhooks, {
      kind: 'airtime',
      failure: { code: 'number_inactive', reason: 'Number not active' },
      getDestination: (request) => request.phone,
    });
  }

  /** Acts as a terminal. Repeating a `providerRef` duplicates the webhook. */
  async takeTerminalPayment(sale: TerminalSale): Promise<TerminalPaymentEvent> {
    const {
      providerRef = `pos_${createId()}`,
      cardLabel = 'Verve •••• 0194',
      failure = null,
    } = sale;
    const event: TerminalPaymentEvent = {
      type: 'terminal_payment',
      ...sale,
      providerRef,
      cardLabel,
      failure,
    };
    const result: ChargeResult = failure
      ? { status: 'failed', failure }
      : {
          status: 'succeeded',
          providerRef,
          amountMinor: sale.amountMinor,
          currency: sale.currency,
        };
    await this.records.insertRecord({
      reference: providerRef,
      kind: 'terminal',
      request: event,
      result,
    });
    await this.webhooks.deliverEvent(event);
    return event;
  }
}
