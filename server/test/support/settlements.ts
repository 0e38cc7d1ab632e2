import { and, eq } from 'drizzle-orm';
import type { Scenario } from '../../dev/fake-rail/operations.js';
import { notifications } from '../../src/notifications/notifications.tables.js';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { railOperations } from '../../src/rail-operations/rail-operations.tables.js';
import { PIN, type TestMember } from './accounts.js';
import { getTransaction, startPayment } from './money.js';
import type { TestServer } from './test-server.js';

/** The fake rail selects a payout's outcome by the last four digits. */
export const ACCOUNT_NUMBERS = { working: '0123452291', closed: '0123450102', slow: '0123450105' };

export function postSettlementAccount(member: TestMember, overrides = {}) {
  const account = { country: 'NG', bankCode: 'NG001', accountNumber: ACCOUNT_NUMBERS.working };
  return member.api.post('/settlement-accounts', { ...account, pin: PIN, ...overrides });
}

export async function addSettlementAccount(member: TestMember, overrides = {}) {
  return (await postSettlementAccount(member, overrides).expect(200)).body;
}

export function setDestination(member: TestMember, destination: string, currency = 'NGN') {
  return member.api.put('/settlement-destination', { currency, destination, pin: PIN }).expect(204);
}

/** Passes one 06:00 run. */
export async function runNextSettlement(server: TestServer) {
  server.clock.advanceTime({ days: 1 });
  await server.runDueWork();
}

/** Newest first. */
export async function listSettlements(member: TestMember, query = {}) {
  return (await member.api.get('/settlements', query).expect(200)).body.items;
}

export async function listSettlementItems(member: TestMember, settlementId: string) {
  const response = await member.api.get(`/settlements/${settlementId}/items`, { limit: 100 });
  return response.body.items;
}

/** Receives a different amount than was requested, which holds the payment. */
export async function receiveHeldPayment(
  server: TestServer,
  member: TestMember,
  amountMinor: number,
) {
  const paymentId = await startPayment(server, member, amountMinor + 1);
  await server.rail.charges.completeCharge(paymentId, { amountMinor });
  return getTransaction(server, paymentId);
}

export function postRefund(
  member: TestMember,
  payment: { id: string },
  amountMinor: number,
  key?: string,
) {
  return member.api.post('/refunds', { paymentId: payment.id, amountMinor, pin: PIN }, key);
}

/** Starts a refund that the fake rail answers according to `scenario`. */
export async function refundWithScenario(
  server: TestServer,
  member: TestMember,
  payment: { id: string },
  amountMinor: number,
  scenario: Scenario,
) {
  server.rail.refunds.queuedScenarios.push(scenario);
  return (await postRefund(member, payment, amountMinor).expect(200)).body;
}

/** Returns the rail's reference of a refund or a settlement. */
export async function getOperationId(server: TestServer, { id }: { id: string }) {
  const [operation] = await server.db
    .select()
    .from(railOperations)
    .where(eq(railOperations.transactionId, id));
  return operation!.id;
}

export async function concludeOperation(
  server: TestServer,
  transaction: { id: string },
  channel: 'payouts' | 'refunds',
  status: 'succeeded' | 'failed' | 'reversed',
) {
  await server.rail[channel].concludeOperation(await getOperationId(server, transaction), status);
}

export async function listNotificationTitles(server: TestServer, { business, userId }: TestMember) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(and(eq(notifications.businessId, business.id), eq(notifications.userId, userId)));
  return rows.map((row) => row.title);
}

export async function listLedgerViolations(server: TestServer) {
  return (await verifyLedger(server.db)).filter(({ violations }) => violations.length > 0);
}
