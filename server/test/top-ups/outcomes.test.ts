import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { verifyLedger } from '../../src/operator/verify-ledger.js';
import { topUpItems } from '../../src/top-ups/top-ups.tables.js';
import { createOwner } from '../support/accounts.js';
import { getBalances, getTransaction } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';
import {
  createFundedOwner,
  createItem,
  OPENING_BALANCE_MINOR,
  PHONES,
  sendBatch,
} from '../support/top-ups.js';

const server = await startTestServer();

async function startBatch(items: object[]) {
  const owner = await createFundedOwner(server);
  const { body: batch } = await sendBatch(owner, items).expect(200);
  const getSpentAmount = async () =>
    OPENING_BALANCE_MINOR - (await getBalances(server, owner)).available;
  return { owner, batch, getSpentAmount };
}

async function listOperationIds(batchId: string) {
  const items = await server.db
    .select()
    .from(topUpItems)
    .where(eq(topUpItems.batchId, batchId))
    .orderBy(topUpItems.itemIndex);
  return items.map((item) => item.operationId);
}

describe('a batch of five with one failure', () => {
  const items = [
    createItem(),
    createItem(PHONES.success, 250_000, { kind: 'data', bundleCode: '3gb-30d' }),
    createItem(PHONES.failure, 150_000),
    createItem(),
    createItem(),
  ];

  it('reports each item’s outcome', async () => {
    const { batch } = await startBatch(items);

    expect(batch.items).toMatchObject([
      { status: 'success', nationalPhone: '0803 555 0141' },
      { status: 'success', productName: '3 GB, 30 days' },
      { status: 'failed', failureReason: 'Number not active' },
      { status: 'success' },
      { status: 'success' },
    ]);
  });

  it('refunds only the failed item', async () => {
    const { batch, getSpentAmount } = await startBatch(items);

    expect(batch.refundedMinor).toBe(150_000);
    expect(await getSpentAmount()).toBe(850_000);
  });

  it('shows the amount spent in its feed row', async () => {
    const { batch } = await startBatch(items);

    expect(await getTransaction(server, batch.id)).toMatchObject({
      status: 'success',
      amountMinor: 850_000,
      failureReason: null,
    });
  });

  it('notifies its creator once', async () => {
    const { owner } = await startBatch(items);

    expect(await server.readMail(owner.email)).toMatchObject([
      { subject: '1 of 5 top-ups failed' },
    ]);
  });
});

describe('other outcomes', () => {
  it('fails the feed row if every item fails', async () => {
    const { batch } = await startBatch([createItem(PHONES.failure), createItem(PHONES.failure)]);

    expect(await getTransaction(server, batch.id)).toMatchObject({
      status: 'failed',
      amountMinor: 400_000,
    });
  });

  it('stays processing, without a refund, while an item is inconclusive', async () => {
    const { batch, getSpentAmount } = await startBatch([
      createItem(),
      createItem(PHONES.timeoutThenFailure),
    ]);

    expect((await getTransaction(server, batch.id)).status).toBe('processing');
    expect(await getSpentAmount()).toBe(400_000);
  });

  it.each([
    ['timeoutThenSuccess', 400_000],
    ['timeoutThenFailure', 200_000],
  ] as const)('concludes %s by polling and spends %i', async (scenario, expectedMinor) => {
    const { batch, getSpentAmount } = await startBatch([
      createItem(),
      createItem(PHONES[scenario]),
    ]);

    server.clock.advanceTime({ minutes: 1 });
    await server.runDueWork();

    expect(await getSpentAmount()).toBe(expectedMinor);
    expect(await getTransaction(server, batch.id)).toMatchObject({
      status: 'success',
      amountMinor: expectedMinor,
    });
  });

  it('applies concurrent, duplicated webhooks once each', async () => {
    const { batch, getSpentAmount } = await startBatch(Array(5).fill(createItem(PHONES.pending)));
    const operationIds = await listOperationIds(batch.id);

    await Promise.all(
      [...operationIds.entries(), ...operationIds.entries()].map(([index, id]) =>
        server.rail.airtime.concludeOperation(id, index < 2 ? 'failed' : 'succeeded'),
      ),
    );

    expect(await getSpentAmount()).toBe(600_000);
    expect((await getTransaction(server, batch.id)).amountMinor).toBe(600_000);
  });

  it('refunds an item that is reversed after success', async () => {
    const { batch, getSpentAmount } = await startBatch([createItem(), createItem()]);
    const [operationId] = await listOperationIds(batch.id);

    await server.rail.airtime.concludeOperation(operationId!, 'reversed');

    expect(await getSpentAmount()).toBe(200_000);
    expect((await getTransaction(server, batch.id)).amountMinor).toBe(200_000);
  });
});

describe('repeated requests', () => {
  it('charges once for concurrent requests with one key', async () => {
    const owner = await createFundedOwner(server);
    const key = randomUUID();

    await Promise.all([1, 2, 3].map(() => sendBatch(owner, [createItem()], {}, key).expect(200)));

    expect((await getBalances(server, owner)).available).toBe(OPENING_BALANCE_MINOR - 200_000);
  });

  it('sends only the concurrent batches that the balance covers', async () => {
    const owner = await createFundedOwner(server);
    const item = createItem(PHONES.success, OPENING_BALANCE_MINOR / 4);

    const responses = await Promise.all([1, 2, 3, 4].map(() => sendBatch(owner, [item, item])));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(2);
    expect((await verifyLedger(server.db)).flatMap((check) => check.violations)).toEqual([]);
  });

  it('allows one retry of a batch', async () => {
    const { owner, batch } = await startBatch([createItem(PHONES.failure)]);
    const retry = { retriedBatchId: batch.id };
    await sendBatch(owner, [createItem()], retry).expect(200);

    const { body } = await sendBatch(owner, [createItem()], retry).expect(409);

    expect(body.code).toBe('top_up_already_retried');
  });
});

describe('the history', () => {
  it('pages newest first', async () => {
    const { owner, batch: olderBatch } = await startBatch([createItem()]);
    const { body: newerBatch } = await sendBatch(owner, [createItem()]);

    const { body: firstPage } = await owner.api.get('/top-ups', { limit: 1 });
    const { body: secondPage } = await owner.api.get('/top-ups', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual([newerBatch, olderBatch]);
  });

  it('answers 404 to another business', async () => {
    const { batch } = await startBatch([createItem()]);
    const otherOwner = await createOwner(server);

    expect((await otherOwner.api.get(`/top-ups/${batch.id}`)).status).toBe(404);
  });
});
