import { eq } from 'drizzle-orm';
import type { CurrencyCode } from '../../src/common/currencies.js';
import { LedgerService } from '../../src/ledger/ledger.service.js';
import { PaymentsService, type NewAttempt } from '../../src/payments/payments.service.js';
import { transactions } from '../../src/transactions/transactions.tables.js';
import type { TestMember } from './accounts.js';
import type { TestServer } from './test-server.js';

type AttemptOverrides = Partial<NewAttempt['transaction']>;

/** Starts a pending Tap to Pay payment, or what `overrides` describe, and returns its id. */
export async function startPayment(
  server: TestServer,
  { business }: TestMember,
  amountMinor: number,
  overrides: AttemptOverrides = {},
) {
  const payments = server.app.get(PaymentsService);
  const transaction: NewAttempt['transaction'] = {
    type: 'payment',
    source: 'tap',
    method: 'card',
    amountMinor,
    currency: business.baseCurrency,
    counterpartyName: 'Hannah Weber',
    description: 'Test payment',
    ...overrides,
  };
  const { id, currency } = await server.database.runInTransaction((tx) =>
    payments.createAttempt(tx, business, { transaction }),
  );
  await server.rail.inPerson.startCardRead({ reference: id, amountMinor, currency });
  return id;
}

/** Completes a payment through the rail's webhook, which credits `pending`. Returns its feed row. */
export async function receivePayment(
  server: TestServer,
  member: TestMember,
  amountMinor: number,
  overrides: AttemptOverrides = {},
) {
  const paymentId = await startPayment(server, member, amountMinor, overrides);
  await server.rail.charges.completeCharge(paymentId);
  return getTransaction(server, paymentId);
}

/** Completes a deposit, which credits `available`. */
export function fundWallet(
  server: TestServer,
  member: TestMember,
  amountMinor: number,
  currency?: CurrencyCode,
) {
  return receivePayment(server, member, amountMinor, {
    type: 'deposit',
    source: null,
    method: 'bank_transfer',
    currency: currency ?? member.business.baseCurrency,
  });
}

export async function getTransaction(server: TestServer, transactionId: string) {
  const [transaction] = await server.db
    .select()
    .from(transactions)
    .where(eq(transactions.id, transactionId));
  return transaction!;
}

export async function getBalances(
  server: TestServer,
  { business }: TestMember,
  currency = business.baseCurrency,
) {
  const wallets = await server.app.get(LedgerService).listWallets(server.db, business.id);
  const wallet = wallets.find((candidate) => candidate.currency === currency);
  return {
    available: wallet?.availableMinor ?? 0,
    pending: wallet?.pendingMinor ?? 0,
    reserved: wallet?.reservedMinor ?? 0,
  };
}
