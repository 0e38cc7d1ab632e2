import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import type { Scenario } from '../../dev/fake-rail/operations.js';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { LOGGER, type Logger } from '../../src/common/logger.js';
import { addMember, createOwner, PIN, type TestMember } from '../support/accounts.js';
import { fundWallet, getBalances, getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';
import {
  addRecipient,
  confirmQuote,
  createFundedOwner,
  createQuote,
  getRailOperation,
  getTransfer,
  GHANAIAN_ACCOUNT,
  listNotificationTitles,
  NIGERIAN_ACCOUNT,
  sendTransfer,
} from '../support/transfers.js';

const server = await startTestServer();

async function getAvailable(member: TestMember) {
  return (await getBalances(server, member)).available;
}

function createQuotes(member: TestMember, recipientId: string, amountMinor: number, count: number) {
  return Promise.all(
    Array.from({ length: count }, () => createQuote(member, recipientId, amountMinor)),
  );
}

describe('a transfer to a business', () => {
  it('is free and updates both wallets', async () => {
    const [sender, receiver] = [await createFundedOwner(server), await createOwner(server)];

    const transfer = await sendTransfer(sender, 100_000, receiver);

    expect(transfer).toMatchObject({ status: 'success', feeMinor: 0 });
    expect([await getAvailable(sender), await getAvailable(receiver)]).toEqual([
      4_900_000, 100_000,
    ]);
  });

  it('opens a wallet for a receiver who has none in the currency', async () => {
    const receiver = await createOwner(server, { country: 'GH', currency: 'GHS' });

    await sendTransfer(await createFundedOwner(server), 100_000, receiver);

    expect((await getBalances(server, receiver, 'NGN')).available).toBe(100_000);
  });

  it('notifies the receiver', async () => {
    const receiver = await createOwner(server);

    await sendTransfer(await createFundedOwner(server), 100_000, receiver);

    expect(await listNotificationTitles(server, receiver)).toEqual(['You received ₦1,000.00']);
  });

  it('is refused if it waits for a transaction that deletes the receiver', async () => {
    const [sender, receiver] = [await createFundedOwner(server), await createOwner(server)];
    const quote = await createQuote(sender, await addRecipient(sender, receiver), 100_000);

    const { pendingResponse } = await server.database.runInTransaction(async (tx) => {
      await tx
        .update(businesses)
        .set({ deletedAt: server.clock.now() })
        .where(eq(businesses.id, receiver.business.id));
      const pendingResponse = Promise.resolve(confirmQuote(sender, quote));
      const blockedSessions = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await vi.waitUntil(async () => (await server.db.execute(blockedSessions)).rowCount, {
        timeout: 10_000,
      });
      return { pendingResponse };
    });

    expect((await pendingResponse).body.code).toBe('destination_unavailable');
    expect(await getAvailable(sender)).toBe(5_000_000);
  });
});

describe('refusals', () => {
  it('refuses a Sales member', async () => {
    const sales = await addMember(server, await createFundedOwner(server), 'sales');

    await confirmQuote(sales, { id: randomUUID() }).expect(403);
  });

  it('refuses a wrong PIN and moves nothing', async () => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);

    await owner.api.post('/transfers', { quoteId: quote.id, pin: '0001' }).expect(422);

    expect(await getAvailable(owner)).toBe(5_000_000);
  });

  it('refuses an amount whose fee exceeds the balance', async () => {
    const owner = await createFundedOwner(server, 100_000);

    const { body } = await confirmQuote(
      owner,
      await createQuote(owner, await addRecipient(owner), 100_000),
    ).expect(422);

    expect(body).toMatchObject({ code: 'insufficient_funds', meta: { missingMinor: 1_000 } });
  });

  it('answers 404 for another business’s transfer', async () => {
    const transfer = await sendTransfer(await createFundedOwner(server), 100_000);

    await (await createOwner(server)).api.get(`/transfers/${transfer.id}`).expect(404);
  });
});

describe('retries', () => {
  it('answers concurrent replays with one transfer', async () => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);
    const key = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => confirmQuote(owner, quote, key).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await getAvailable(owner)).toBe(4_899_000);
  });

  it('leaves the key and the quote of a refused request usable', async () => {
    const owner = await createOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);
    const key = randomUUID();
    await confirmQuote(owner, quote, key).expect(422);
    await fundWallet(server, owner, 101_000);

    await confirmQuote(owner, quote, key).expect(200);
  });

  it('refuses a delayed request whose key was voided', async () => {
    const owner = await createFundedOwner(server);
    const quote = await createQuote(owner, await addRecipient(owner), 100_000);
    const key = randomUUID();
    await owner.api.post(`/idempotency-keys/${key}/resolve`).expect(200);

    await confirmQuote(owner, quote, key).expect(409);

    expect(await getAvailable(owner)).toBe(5_000_000);
  });
});

describe('concurrency', () => {
  it('sends ten of fifty transfers from a balance that covers ten', async () => {
    const owner = await createFundedOwner(server, 10 * 101_000);
    const quotes = await createQuotes(owner, await addRecipient(owner), 100_000, 50);

    const responses = await Promise.all(quotes.map((quote) => confirmQuote(owner, quote)));

    expect(responses.filter(({ body }) => body.status === 'success')).toHaveLength(10);
    expect(responses.filter(({ body }) => body.code === 'insufficient_funds')).toHaveLength(40);
    expect(await getBalances(server, owner)).toEqual({ available: 0, pending: 0, reserved: 0 });
  });

  it('does not deadlock when two businesses pay each other', async () => {
    const [first, second] = [await createFundedOwner(server), await createFundedOwner(server)];
    const firstQuotes = await createQuotes(first, await addRecipient(first, second), 1_000, 20);
    const secondQuotes = await createQuotes(second, await addRecipient(second, first), 3_000, 20);
    // `runInTransaction` logs a warning when it repeats a deadlocked transaction.
    const logWarning = vi.spyOn(server.app.get<Logger>(LOGGER), 'warn');

    await Promise.all(
      firstQuotes.flatMap((quote, index) => [
        confirmQuote(first, quote).expect(200),
        confirmQuote(second, secondQuotes[index]).expect(200),
      ]),
    );

    expect(logWarning).not.toHaveBeenCalled();
    expect([await getAvailable(first), await getAvailable(second)]).toEqual([5_040_000, 4_960_000]);
  });
});

describe('rail outcomes', () => {
  const SENT = { available: 4_899_000, pending: 0, reserved: 0 };
  const RESERVED = { ...SENT, reserved: 101_000 };
  const RETURNED = { ...SENT, available: 5_000_000 };

  async function sendWithScenario(scenario: Scenario) {
    const owner = await createFundedOwner(server);
    server.rail.payouts.queuedScenarios.push(scenario);
    const transfer = await sendTransfer(owner, 100_000);
    const getState = async () => [
      (await getTransfer(owner, transfer)).status,
      await getBalances(server, owner),
    ];
    return { owner, transfer, getState, reference: (await getRailOperation(server, transfer)).id };
  }

  async function pollRail() {
    server.clock.advanceTime({ minutes: 5 });
    await server.runDueWork();
  }

  it('debits the amount and the fee on success', async () => {
    const { getState } = await sendWithScenario('success');

    expect(await getState()).toEqual(['success', SENT]);
  });

  it('returns the amount and the fee on failure, with the reason', async () => {
    const { transfer, getState } = await sendWithScenario('failure');

    expect(transfer.failureReason).toBe('The receiving account is closed.');
    expect(await getState()).toEqual(['failed', RETURNED]);
  });

  it.each([
    ['timeout_then_success', 'success', SENT],
    ['timeout_before_arrival', 'success', SENT],
    ['timeout_then_failure', 'failed', RETURNED],
  ] as const)(
    'keeps the funds reserved in %s until a poll concludes',
    async (scenario, expectedStatus, expectedBalances) => {
      const { getState } = await sendWithScenario(scenario);
      expect(await getState()).toEqual(['processing', RESERVED]);

      await pollRail();

      expect(await getState()).toEqual([expectedStatus, expectedBalances]);
    },
  );

  it('notifies the sender of a delayed success', async () => {
    const { owner } = await sendWithScenario('timeout_then_success');

    await pollRail();

    expect(await listNotificationTitles(server, owner)).toContain('Transfer sent');
  });

  it('returns the amount and the fee on a reversal', async () => {
    const { reference, getState } = await sendWithScenario('success');

    await server.rail.payouts.concludeOperation(reference, 'reversed');

    expect(await getState()).toEqual(['reversed', RETURNED]);
  });

  it('applies a duplicate webhook once', async () => {
    const { owner, reference, getState } = await sendWithScenario('pending');
    await server.rail.payouts.concludeOperation(reference, 'failed');

    await server.rail.payouts.deliverWebhook(reference);

    expect(await getState()).toEqual(['failed', RETURNED]);
    expect(
      (await listNotificationTitles(server, owner)).filter((title) => title === 'Transfer failed'),
    ).toHaveLength(1);
  });

  it('gives the rail the converted amount', async () => {
    const transfer = await sendTransfer(
      await createFundedOwner(server),
      1_000_000,
      GHANAIAN_ACCOUNT,
    );

    expect((await getRailOperation(server, transfer)).call.request).toMatchObject({
      amountMinor: 8_000,
      currency: 'GHS',
    });
  });
});

describe('a withdrawal', () => {
  async function quoteWithdrawal(owner: TestMember, currency = 'NGN') {
    const { body: account } = await owner.api
      .post('/settlement-accounts', { ...NIGERIAN_ACCOUNT, pin: PIN })
      .expect(200);
    const { body: quote } = await owner.api.post('/quotes', {
      settlementAccountId: account.id,
      amountMinor: 5_000_000,
      currency,
    });
    return { account, quote };
  }

  it('sends the whole balance without a fee', async () => {
    const owner = await createFundedOwner(server);

    const { body } = await confirmQuote(owner, (await quoteWithdrawal(owner)).quote).expect(200);

    const { transactionId } = await getRailOperation(server, body);
    expect(await getTransaction(server, transactionId)).toMatchObject({
      type: 'withdrawal',
      status: 'success',
      feeMinor: 0,
    });
    expect(await getAvailable(owner)).toBe(0);
  });

  it('rejects a currency that the account does not hold', async () => {
    const { quote } = await quoteWithdrawal(await createOwner(server), 'USD');

    expect(quote.errors).toEqual([{ field: 'currency', message: 'That account only takes NGN.' }]);
  });

  it('is refused if the account was removed after the quote', async () => {
    const owner = await createFundedOwner(server);
    const { account, quote } = await quoteWithdrawal(owner);
    await owner.api.delete(`/settlement-accounts/${account.id}`, { pin: PIN });

    const { body } = await confirmQuote(owner, quote).expect(422);

    expect(body.code).toBe('destination_unavailable');
  });
});

describe('the recipient’s full account number', () => {
  it.each([
    ['finance', NIGERIAN_ACCOUNT.accountNumber],
    ['viewer', null],
  ] as const)('reads for the %s role as %s', async (role, expectedNumber) => {
    const owner = await createFundedOwner(server);
    const transfer = await sendTransfer(owner, 100_000);

    const { destination } = await getTransfer(await addMember(server, owner, role), transfer);

    expect(destination.accountNumber).toBe(expectedNumber);
  });

  it('is absent from the approval request that a Viewer reads', async () => {
    const owner = await createFundedOwner(server);
    await addMember(server, owner, 'finance');
    const thresholds = [{ currency: 'NGN', amountMinor: 1 }];
    await owner.api
      .put('/approval-policy', { isRequiredForSchedules: false, thresholds, pin: PIN })
      .expect(200);
    const transfer = await sendTransfer(owner, 100_000);

    const { approval } = await getTransfer(await addMember(server, owner, 'viewer'), transfer);

    expect(approval.destination.accountNumber).toBeNull();
  });
});
