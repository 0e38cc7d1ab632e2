import type { CurrencyCode } from '../../src/common/currencies.js';
import type {
  ChargeAction,
  ChargeRequest,
  ChargeResult,
  ChargesRail,
  InPersonRail,
  Money,
  NotFound,
  PaymentMethod,
  RailFailure,
} from '../../src/rail/payment-rail.js';
import type { RailRecords } from './records.js';
import type { FakeWebhooks } from './webhooks.js';

/** ISO 8583 response codes. */
export const DECLINES = {
  '05': { code: '05', reason: 'The card’s bank declined the payment.' },
  '51': { code: '51', reason: 'There isn’t enough money in the account.' },
  '54': { code: '54', reason: 'The card has expired.' },
} satisfies Record<string, RailFailure>;

const CANCELLED: RailFailure = { code: '17', reason: 'The payment was cancelled.' };

const MOBILE_MONEY_CURRENCIES = new Set([
  'NGN',
  'GHS',
  'KES',
  'UGX',
  'TZS',
  'RWF',
  'XOF',
  'XAF',
  'EGP',
]);

export interface ChargeCompletion extends Partial<Money> {
  /** Declines the charge with this failure. */
  failure?: RailFailure;
  payerName?: string;
  /** 0 loses the webhook and 2 duplicates it. */
  webhookCount?: number;
}

export class FakeCharges implements ChargesRail, InPersonRail {
  readonly redirectOrigins = [];

  constructor(
    private readonly records: RailRecords,
    private readonly webhooks: FakeWebhooks,
  ) {}

  listMethods(currency: CurrencyCode): PaymentMethod[] {
    const methods: PaymentMethod[] = ['card', 'bank_transfer'];
    if (MOBILE_MONEY_CURRENCIES.has(currency)) {
      methods.push('mobile_money');
    }
    return currency === 'NGN' ? [...methods, 'ussd'] : methods;
  }

  async createCharge(request: ChargeRequest): Promise<ChargeAction> {
    const { reference, method, returnUrl } = request;
    await this.records.insertRecord({
      reference,
      kind: 'charge',
      request,
      result: { status: 'pending' },
    });
    const url = new URL(`/dev/rail/charges/${reference}`, returnUrl).href;
    const link = { label: 'Pay in the test checkout', url };
    const digits = reference.replace(/\D/g, '').slice(-10).padStart(10, '9');
    if (method === 'bank_transfer') {
      const details = [
        { label: 'Bank', value: 'Niger Bank' },
        { label: 'Account number', value: digits },
        { label: 'Account name', value: `Tillwell / ${request.merchantName}` },
      ];
      return {
        type: 'instructions',
        message: 'Transfer the exact amount to this account.',
        details,
        link,
      };
    }
    if (method === 'ussd') {
      const details = [{ label: 'Code', value: `*000*${digits.slice(-6)}#` }];
      return {
        type: 'instructions',
        message: 'Dial this code on the phone linked to your bank.',
        details,
        link,
      };
    }
    return { type: 'redirect', url };
  }

  async getStatus(reference: string): Promise<ChargeResult | NotFound> {
    return (
      (await this.records.findRecord<ChargeResult>(reference))?.result ?? { status: 'not_found' }
    );
  }

  async startCardRead(request: { reference: string } & Money): Promise<void> {
    const { reference } = request;
    await this.records.insertRecord({
      reference,
      kind: 'card_read',
      request,
      result: { status: 'pending' },
    });
  }

  async cancelCardRead(reference: string): Promise<ChargeResult> {
    const cancellation: ChargeResult = { status: 'failed', failure: CANCELLED };
    // Recording an unknown reference stops a delayed `startCardRead` from opening the read.
    await this.records.insertRecord({
      reference,
      kind: 'card_read',
      request: {},
      result: cancellation,
    });
    await this.records.updateResult(reference, 'pending', cancellation);
    return (await this.records.findRecord<ChargeResult>(reference))?.result ?? cancellation;
  }

  /** Acts as the payer. A charge concludes once; a repeat redelivers its first result. */
  async completeCharge(reference: string, completion: ChargeCompletion = {}): Promise<void> {
    const record = await this.records.findRecord<ChargeResult>(reference);
    if (!record) {
      throw new Error(`The fake rail has no charge with reference ${reference}`);
    }
    const { failure, payerName, webhookCount = 1 } = completion;
    const { amountMinor = record.request.amountMinor, currency = record.request.currency } =
      completion;
    const outcome: ChargeResult = failure
      ? { status: 'failed', failure, payerName }
      : { status: 'succeeded', providerRef: `ch_${reference}`, amountMinor, currency, payerName };
    await this.records.updateResult(reference, 'pending', outcome);
    const result = (await this.records.findRecord<ChargeResult>(reference))?.result ?? outcome;
    for (let index = 0; index < webhookCount; index++) {
      await this.webhooks.deliverEvent({ type: 'charge', reference, result });
    }
  }
}
