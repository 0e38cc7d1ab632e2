import { addLocalDays, getLocalDate } from '../../src/common/local-date.js';
import { TIME_ZONE } from './accounts.js';
import type { HttpClient } from './http-client.js';
import type { Shop } from './shop.js';
import { TEST_PIN as pin } from './test-logins.js';

export interface Payout {
  recipientId: string;
  amountMinor: number;
  note: string;
}

async function createQuote(
  member: HttpClient,
  { recipientId, amountMinor }: Payout,
): Promise<string> {
  return (await member.post('/quotes', { recipientId, amountMinor, currency: 'NGN' })).id;
}

export async function addMoney(shop: Shop, amountMinor: number): Promise<void> {
  const { id } = await shop.finance.post('/deposits', {
    amountMinor,
    currency: 'NGN',
    method: 'bank_transfer',
  });
  await shop.server.rail.charges.completeCharge(id);
}

export async function sendTransfer({ finance }: Shop, payout: Payout): Promise<void> {
  await finance.post('/transfers', {
    quoteId: await createQuote(finance, payout),
    note: payout.note,
    pin,
  });
}

export async function scheduleTransfer(
  shop: Shop,
  payout: Payout & { frequency: 'once' | 'weekly' | 'monthly'; startsInDays: number },
): Promise<void> {
  await shop.admin.post('/schedules', {
    quoteId: await createQuote(shop.admin, payout),
    frequency: payout.frequency,
    startDate: addLocalDays(getLocalDate(shop.server.clock.now(), TIME_ZONE), payout.startsInDays),
    localTime: '09:00',
    note: payout.note,
    pin,
  });
}

/** The number that ends in 0102 fails, and its amount is refunded. */
export async function sendStaffAirtime({ finance }: Shop): Promise<void> {
  const items = [
    { phone: '0803 555 0141', networkCode: 'mtn', kind: 'airtime', amountMinor: 200_000 },
    { phone: '0802 555 0177', networkCode: 'airtel', kind: 'airtime', amountMinor: 250_000 },
    { phone: '0805 555 0102', networkCode: 'glo', kind: 'airtime', amountMinor: 150_000 },
  ];
  await finance.post('/top-ups', { country: 'NG', items, pin });
}

export async function refundPayment({ finance }: Shop, paymentId: string): Promise<void> {
  await finance.post('/refunds', { paymentId, amountMinor: 250_000, pin });
}

export async function requireScheduleApproval({ owner }: Shop): Promise<void> {
  await owner.put('/approval-policy', { isRequiredForSchedules: true, thresholds: [], pin });
}

export async function withdrawEuros({
  finance,
  euroAccountId: settlementAccountId,
}: Shop): Promise<void> {
  const quote = await finance.post('/quotes', {
    settlementAccountId,
    amountMinor: 150_000,
    currency: 'EUR',
  });
  await finance.post('/transfers', { quoteId: quote.id, pin });
}
