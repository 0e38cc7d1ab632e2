import { desc, eq } from 'drizzle-orm';
import { notifications } from '../../src/notifications/notifications.tables.js';
import { railOperations } from '../../src/rail-operations/rail-operations.tables.js';
import { transfers } from '../../src/transfers/transfers.tables.js';
import { createOwner, PIN, type TestMember } from './accounts.js';
import { fundWallet } from './money.js';
import type { TestServer } from './test-server.js';

/** Kano Dye Works. */
export const NIGERIAN_ACCOUNT = { country: 'NG', bankCode: 'NG001', accountNumber: '0123456782' };
/** Accra Cotton Ltd. */
export const GHANAIAN_ACCOUNT = { country: 'GH', bankCode: 'GH001', accountNumber: '1234567730' };

/** Monthly at 09:00 in Lagos, from the day after `START_TIME`. */
export const MONTHLY = { frequency: 'monthly', startDate: '2027-01-12', localTime: '09:00' };

export async function createFundedOwner(server: TestServer, amountMinor = 5_000_000) {
  const owner = await createOwner(server);
  await fundWallet(server, owner, amountMinor);
  return owner;
}

/** Returns the recipient id of a bank account, or of another member's business. */
export async function addRecipient(
  member: TestMember,
  target: TestMember | typeof NIGERIAN_ACCOUNT = NIGERIAN_ACCOUNT,
): Promise<string> {
  const lookup =
    'business' in target
      ? { type: 'business', handle: target.business.handle }
      : { type: 'bank', ...target };
  return (await member.api.post('/recipients/lookup', lookup).expect(200)).body.id;
}

export async function createQuote(member: TestMember, recipientId: string, amountMinor: number) {
  return (
    await member.api.post('/quotes', { recipientId, amountMinor, currency: 'NGN' }).expect(200)
  ).body;
}

export function confirmQuote(member: TestMember, quote: { id: string }, idempotencyKey?: string) {
  return member.api.post('/transfers', { quoteId: quote.id, pin: PIN }, idempotencyKey);
}

export async function sendTransfer(
  member: TestMember,
  amountMinor: number,
  target?: Parameters<typeof addRecipient>[1],
) {
  const quote = await createQuote(member, await addRecipient(member, target), amountMinor);
  return (await confirmQuote(member, quote).expect(200)).body;
}

export async function requestSchedule(
  member: TestMember,
  amountMinor: number,
  overrides = {},
  target?: Parameters<typeof addRecipient>[1],
) {
  const quote = await createQuote(member, await addRecipient(member, target), amountMinor);
  return member.api.post('/schedules', { quoteId: quote.id, pin: PIN, ...MONTHLY, ...overrides });
}

export async function createSchedule(...parameters: Parameters<typeof requestSchedule>) {
  const { status, body } = await requestSchedule(...parameters);
  if (status !== 200) {
    throw new Error(`POST /schedules answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export async function editSchedule(
  member: TestMember,
  schedule,
  amountMinor: number,
  overrides = {},
) {
  const { id, recipientId, frequency, startDate, localTime } = schedule;
  const quote = await createQuote(member, recipientId, amountMinor);
  return member.api
    .put(`/schedules/${id}`, {
      quoteId: quote.id,
      pin: PIN,
      frequency,
      startDate,
      localTime,
      ...overrides,
    })
    .set('Idempotency-Key', quote.id);
}

export async function getTransfer(member: TestMember, { id }: { id: string }) {
  return (await member.api.get(`/transfers/${id}`).expect(200)).body;
}

export async function getSchedule(member: TestMember, { id }: { id: string }) {
  return (await member.api.get(`/schedules/${id}`).expect(200)).body;
}

/** Newest first. */
export async function listRuns(member: TestMember, { id }: { id: string }) {
  return (await member.api.get(`/schedules/${id}/runs`).expect(200)).body.items;
}

export async function runDueWorkAt(server: TestServer, time: string) {
  server.clock.setTime(time);
  await server.runDueWork();
}

export async function getRailOperation(server: TestServer, transfer: { id: string }) {
  const [row] = await server.db
    .select({ operation: railOperations })
    .from(railOperations)
    .innerJoin(transfers, eq(transfers.transactionId, railOperations.transactionId))
    .where(eq(transfers.id, transfer.id));
  return row!.operation;
}

/** Newest first. */
export async function listNotificationTitles(server: TestServer, { userId }: TestMember) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, userId))
    .orderBy(desc(notifications.id));
  return rows.map(({ title }) => title);
}
