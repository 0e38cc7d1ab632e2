import { and, eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { businesses } from '../../src/businesses/businesses.tables.js';
import type { DbTransaction } from '../../src/database/database.js';
import { ledgerEntries } from '../../src/ledger/ledger.tables.js';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { PaymentsService } from '../../src/payments/payments.service.js';
import { settlementItems } from '../../src/settlements/settlements.tables.js';
import { schedules } from '../../src/transfers/schedules/schedules.tables.js';
import { transfers } from '../../src/transfers/transfers.tables.js';
import { addMember, createOwner, PASSWORD, type TestMember } from '../support/accounts.js';
import { readSubjects } from '../support/auth.js';
import { createLink } from '../support/checkout.js';
import { createSentInvoice } from '../support/invoices.js';
import { fundWallet, getBalances, receivePayment, startPayment } from '../support/money.js';
import { runOperatorCommand } from '../support/operator.js';
import {
  addSettlementAccount,
  concludeOperation,
  getOperationId,
  listLedgerViolations,
  listSettlements,
  runNextSettlement,
} from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';
import {
  addRecipient,
  confirmQuote,
  createFundedOwner,
  createQuote,
  createSchedule,
  getRailOperation,
  sendTransfer,
} from '../support/transfers.js';

const EMPTY_BALANCES = { available: 0, pending: 0, reserved: 0 };
/** A local bank transfer of 100,000 has a fee of 1,000. */
const TRANSFER_TOTAL_MINOR = 101_000;

const server = await startTestServer();

function deleteBusiness(member: TestMember, password = PASSWORD) {
  return member.api.post('/deletion', { password });
}

async function getBlockers(owner: TestMember) {
  return (await owner.api.get('/deletion-blockers').expect(200)).body;
}

async function listSuspenseAmounts({ business }: TestMember) {
  const entries = await server.db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.businessId, business.id), eq(ledgerEntries.account, 'suspense')));
  return entries.map(({ amountMinor }) => amountMinor);
}

/** Runs `work`, starts `request`, and commits once the request is waiting for a lock. */
async function commitDuringRequest<Result>(
  work: (tx: DbTransaction) => Promise<unknown>,
  request: () => Promise<Result>,
) {
  const { response } = await server.database.runInTransaction(async (tx) => {
    await work(tx);
    const pendingResponse = Promise.resolve(request());
    const waitingSessions = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await server.db.execute(waitingSessions)).rowCount, { timeout: 20_000 })
      .toBe(1);
    return { response: pendingResponse };
  });
  return response;
}

describe('deleting a business', () => {
  it('needs the owner’s password', async () => {
    const { body } = await deleteBusiness(await createOwner(server), 'wrong').expect(422);

    expect(body.code).toBe('password_incorrect');
  });

  it('ends every member’s access and keeps their accounts', async () => {
    const owner = await createOwner(server);
    const viewer = await addMember(server, owner, 'viewer');

    await deleteBusiness(owner).expect(204);

    await viewer.api.get('/customers').expect(404);
    expect((await viewer.rootApi.get('/v1/me').expect(200)).body.businesses).toEqual([]);
  });

  it('emails every member', async () => {
    const owner = await createOwner(server);
    const viewer = await addMember(server, owner, 'viewer');

    await deleteBusiness(owner).expect(204);

    expect(await readSubjects(server, viewer.email)).toEqual(['Okafor Textiles has been deleted']);
  });

  it('lets its last owner request their own deletion', async () => {
    const owner = await createOwner(server);

    await deleteBusiness(owner).expect(204);

    await owner.rootApi.post('/v1/me/deletion-code', { password: PASSWORD }).expect(204);
  });

  it('cancels its schedules', async () => {
    const owner = await createOwner(server);
    const { id } = await createSchedule(owner, 100_000);

    await deleteBusiness(owner).expect(204);

    expect(await server.db.select().from(schedules).where(eq(schedules.id, id))).toMatchObject([
      { status: 'cancelled', nextRunAt: null },
    ]);
  });

  it('retires its handle', async () => {
    const owner = await createOwner(server, { businessName: 'Lagoon Hotel' });
    await deleteBusiness(owner).expect(204);

    const namesake = await createOwner(server, { businessName: 'Lagoon Hotel' });

    expect(namesake.business.handle).not.toBe('lagoon-hotel');
    await namesake.api
      .post('/recipients/lookup', { type: 'business', handle: 'lagoon-hotel' })
      .expect(422);
  });

  it('retires its pay URLs and links', async () => {
    const owner = await createOwner(server);
    const urls = [(await createSentInvoice(owner)).payUrl, (await createLink(owner)).url];
    const listPageTexts = () =>
      Promise.all(urls.map(async (url) => (await server.api.get(new URL(url).pathname)).text));
    expect(await listPageTexts()).toEqual(urls.map(() => expect.stringContaining('<form')));

    await deleteBusiness(owner).expect(204);

    expect(await listPageTexts()).toEqual(urls.map(() => expect.not.stringContaining('<form')));
  });
});

describe('a deletion’s blockers', () => {
  it('include an available balance in any currency', async () => {
    const owner = await createOwner(server);
    await fundWallet(server, owner, 1, 'USD');

    await deleteBusiness(owner).expect(409);

    expect((await getBlockers(owner)).balances).toEqual([
      { currency: 'USD', availableMinor: 1, pendingMinor: 0 },
    ]);
  });

  it('include money that has not settled', async () => {
    const owner = await createOwner(server);
    await receivePayment(server, owner, 100_000);

    await deleteBusiness(owner).expect(409);

    expect((await getBlockers(owner)).balances).toMatchObject([{ pendingMinor: 99_500 }]);
  });

  it('include a payment in progress', async () => {
    const owner = await createOwner(server);
    const id = await startPayment(server, owner, 5000);

    await deleteBusiness(owner).expect(409);

    expect((await getBlockers(owner)).transactions).toMatchObject([{ id, status: 'pending' }]);
  });

  it('include a transfer of the whole balance that is still processing', async () => {
    const owner = await createFundedOwner(server, TRANSFER_TOTAL_MINOR);
    server.rail.payouts.queuedScenarios.push('pending');
    await sendTransfer(owner, 100_000);

    await deleteBusiness(owner).expect(409);

    expect((await getBlockers(owner)).transactions).toMatchObject([{ status: 'processing' }]);
  });
});

describe('money that races a deletion', () => {
  it('blocks it with a payment attempt that commits first', async () => {
    const owner = await createOwner(server);
    const transaction = {
      type: 'payment',
      source: 'tap',
      amountMinor: 5000,
      currency: 'NGN',
      counterpartyName: 'Hannah Weber',
      description: 'Tap to Pay',
    } as const;

    const { status } = await commitDuringRequest(
      (tx) => server.app.get(PaymentsService).createAttempt(tx, owner.business, { transaction }),
      () => deleteBusiness(owner),
    );

    expect(status).toBe(409);
  });

  it('goes to suspense if it is late and the deletion commits first', async () => {
    const owner = await createOwner(server);
    const paymentId = await startPayment(server, owner, 5000);
    await server.app.get(PaymentsService).abandonAttempt(paymentId, 'Abandoned');
    const isBusiness = eq(businesses.id, owner.business.id);

    await commitDuringRequest(
      async (tx) => {
        await tx.select().from(businesses).where(isBusiness).for('update');
        await tx.update(businesses).set({ deletedAt: server.clock.now() }).where(isBusiness);
      },
      () => server.rail.charges.completeCharge(paymentId),
    );

    expect(await listSuspenseAmounts(owner)).toEqual([5000]);
  });

  it('lets exactly one of an incoming transfer and the deletion succeed', async () => {
    const sender = await createFundedOwner(server);
    for (let round = 0; round < 10; round++) {
      const receiver = await createOwner(server);
      const quote = await createQuote(sender, await addRecipient(sender, receiver), 1000);

      const responses = await Promise.all([confirmQuote(sender, quote), deleteBusiness(receiver)]);

      expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
    }
  });

  it('goes to suspense if a bank returns it after the deletion', async () => {
    const owner = await createFundedOwner(server, TRANSFER_TOTAL_MINOR);
    const operation = await getRailOperation(server, await sendTransfer(owner, 100_000));
    await deleteBusiness(owner).expect(204);

    await server.rail.payouts.concludeOperation(operation.id, 'reversed');

    expect(await listSuspenseAmounts(owner)).toEqual([TRANSFER_TOTAL_MINOR]);
    expect(await getBalances(server, owner)).toEqual(EMPTY_BALANCES);
    expect((await verifyLedger(server.db)).flatMap(({ violations }) => violations)).toEqual([]);
  });
});

describe('a payout that is reversed after the deletion', () => {
  it('marks its transfer as reversed', async () => {
    const owner = await createFundedOwner(server, TRANSFER_TOTAL_MINOR);
    const transfer = await sendTransfer(owner, 100_000);
    const operation = await getRailOperation(server, transfer);
    await deleteBusiness(owner).expect(204);

    await server.rail.payouts.concludeOperation(operation.id, 'reversed');

    expect(
      await server.db.select().from(transfers).where(eq(transfers.id, transfer.id)),
    ).toMatchObject([
      { status: 'reversed', failureReason: 'The receiving bank returned the money.' },
    ]);
  });

  async function reverseSettlement() {
    const owner = await createOwner(server);
    await addSettlementAccount(owner);
    await receivePayment(server, owner, 100_000);
    await runNextSettlement(server);
    const [settlement] = await listSettlements(owner);
    await deleteBusiness(owner).expect(204);
    await concludeOperation(server, settlement, 'payouts', 'reversed');
    return settlement;
  }

  it('ends its settlement’s items without queueing them for another run', async () => {
    const { id } = await reverseSettlement();

    expect(
      await server.db.select().from(settlementItems).where(eq(settlementItems.settlementId, id)),
    ).toMatchObject([{ isLive: false }]);
    expect(await listLedgerViolations(server)).toEqual([]);
  });

  it('is listed for the operator with the provider’s reference', async () => {
    const operationId = await getOperationId(server, await reverseSettlement());

    expect((await runOperatorCommand(server, 'suspense')).stdout).toContain(`op_${operationId}`);
  });
});
