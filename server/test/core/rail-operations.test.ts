import { expect, it, vi } from 'vitest';
import type { Scenario } from '../../dev/fake-rail/operations.js';
import { LOGGER, type Logger } from '../../src/common/logger.js';
import { RailOperationsService } from '../../src/rail-operations/rail-operations.service.js';
import type { OperationResult } from '../../src/rail/payment-rail.js';
import { TransactionsService } from '../../src/transactions/transactions.service.js';
import { createOwner } from '../support/accounts.js';
import { fundWallet, getBalances, getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Sends 600 plus a fee of 50 from a balance of 1,000, as a kind that has no outcome handler here. */
async function startPayout(scenario: Scenario) {
  const owner = await createOwner(server);
  await fundWallet(server, owner, 1000);
  server.rail.payouts.queuedScenarios.push(scenario);
  const railOperations = server.app.get(RailOperationsService);
  const money = { amountMinor: 600, currency: 'NGN' } as const;
  const account = { country: 'NG', bankCode: 'NG001', accountNumber: '0123452291' };
  const operation = await server.database.runInTransaction(async (tx) => {
    const transaction = await server.app
      .get(TransactionsService)
      .createTransaction(tx, owner.business, {
        ...money,
        type: 'transfer_out',
        status: 'processing',
        counterpartyName: 'Kano Dye Works',
        description: 'Transfer',
      });
    return railOperations.startOperation(tx, {
      kind: 'test_payout' as never,
      transaction,
      call: {
        channel: 'payouts',
        request: { ...money, account, accountName: 'Kano Dye Works', narration: '' },
      },
      fromAvailableMinor: 650,
      feeMinor: 50,
    });
  });
  return {
    deliverResult: (result: OperationResult) =>
      server.rail.webhooks.deliverEvent({ type: 'operation', reference: operation.id, result }),
    async getOutcome() {
      const { available, reserved } = await getBalances(server, owner);
      return {
        status: (await getTransaction(server, operation.transactionId)).status,
        available,
        reserved,
      };
    },
  };
}

async function pollOperations() {
  server.clock.advanceTime({ minutes: 1 });
  await server.runDueWork();
}

const SUCCESS: OperationResult = { status: 'succeeded', providerRef: 'op_1' };
const REVERSAL: OperationResult = {
  status: 'reversed',
  failure: { code: 'returned', reason: 'Returned.' },
};

it('keeps the funds reserved after a timeout', async () => {
  const payout = await startPayout('timeout_then_failure');

  expect(await payout.getOutcome()).toEqual({
    status: 'processing',
    available: 350,
    reserved: 650,
  });
});

it('releases the amount and fee when a poll finds a failure', async () => {
  const payout = await startPayout('timeout_then_failure');

  await pollOperations();

  expect(await payout.getOutcome()).toEqual({ status: 'failed', available: 1000, reserved: 0 });
});

it('submits again when the rail never received the call', async () => {
  const payout = await startPayout('timeout_before_arrival');

  await pollOperations();

  expect(await payout.getOutcome()).toEqual({ status: 'success', available: 350, reserved: 0 });
});

it('returns the money once for concurrent duplicates of a reversal', async () => {
  const payout = await startPayout('success');

  await Promise.all([REVERSAL, REVERSAL, REVERSAL].map(payout.deliverResult));

  expect(await payout.getOutcome()).toEqual({ status: 'reversed', available: 1000, reserved: 0 });
});

it('stays reversed when the success arrives after its reversal', async () => {
  const payout = await startPayout('pending');

  await payout.deliverResult(REVERSAL);
  await payout.deliverResult(SUCCESS);

  expect(await payout.getOutcome()).toEqual({ status: 'reversed', available: 1000, reserved: 0 });
});

it('logs an error if the rail reports success after its conclusive failure', async () => {
  const payout = await startPayout('failure');
  const logError = vi.spyOn(server.app.get<Logger>(LOGGER), 'error').mockReturnValueOnce();

  await payout.deliverResult({ status: 'succeeded', providerRef: 'op_late' });

  expect(logError).toHaveBeenCalledWith(
    expect.objectContaining({ currentStatus: 'failed', resultStatus: 'succeeded' }),
    'A rail result contradicts the conclusive status',
  );
});
