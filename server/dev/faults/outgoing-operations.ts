import { addLocalDays, getLocalDate } from '../../src/common/local-date.js';
import { TIME_ZONE } from '../seed/accounts.js';
import { TEST_PIN as pin } from '../seed/test-logins.js';
import type { OperationContext } from './operation-context.js';
import { createRefusal, type Outcome } from './outcome.js';

/** Refunds go to this many of a merchant's newest payments, so some compete or exceed the payment. */
const REFUNDABLE_PAYMENT_COUNT = 8;

/** Requests a quote, and confirms it at `path`. */
async function confirmQuote(
  { client, amountMinor }: OperationContext,
  recipientId: string,
  path: string,
  fields: object = {},
): Promise<Outcome> {
  const terms = { recipientId, amountMinor, currency: 'NGN' };
  const { id: quoteId, code = '' } = await client.postUntilAnswered('/quotes', terms);
  return quoteId ? client.moveMoney(path, { quoteId, pin, ...fields }) : createRefusal(code);
}

export function transferToBank(context: OperationContext): Promise<Outcome> {
  return confirmQuote(context, context.merchant.bankRecipientId, '/transfers');
}

export function transferToBusiness(context: OperationContext): Promise<Outcome> {
  const recipientId = context.random.pickValue(context.merchant.businessRecipientIds);
  return confirmQuote(context, recipientId, '/transfers');
}

/** Schedules one to three daily runs from tomorrow. */
export function scheduleTransfer(context: OperationContext): Promise<Outcome> {
  const { cluster, merchant, random } = context;
  const startDate = addLocalDays(getLocalDate(cluster.getTime(), TIME_ZONE), 1);
  const series = { frequency: 'daily', endDate: addLocalDays(startDate, random.pickInteger(1, 2)) };
  const recipientId = random.pickBoolean(50)
    ? merchant.bankRecipientId
    : random.pickValue(merchant.businessRecipientIds);
  return confirmQuote(context, recipientId, '/schedules', {
    startDate,
    localTime: random.pickValue(['06:00', '09:00', '13:30', '21:00']),
    ...(random.pickBoolean(50) ? series : { frequency: 'once' }),
  });
}

export async function refundPayment(context: OperationContext): Promise<Outcome> {
  const { client, receivedPaymentIds, random, amountMinor } = context;
  if (receivedPaymentIds.length === 0) {
    return createRefusal('no_payment_yet');
  }
  const paymentId = random.pickValue(receivedPaymentIds.slice(-REFUNDABLE_PAYMENT_COUNT));
  return client.moveMoney('/refunds', { paymentId, amountMinor, pin });
}

/** Splits the amount into a batch of two numbers, whose outcomes are independent. */
export function buyAirtime({ client, amountMinor }: OperationContext): Promise<Outcome> {
  const firstAmountMinor = 10_000;
  const items = [
    { phone: '0803 555 0141', networkCode: 'mtn', amountMinor: firstAmountMinor },
    { phone: '0802 555 0177', networkCode: 'airtel', amountMinor: amountMinor - firstAmountMinor },
  ].map((item) => ({ ...item, kind: 'airtime' }));
  return client.moveMoney('/top-ups', { country: 'NG', items, pin });
}
