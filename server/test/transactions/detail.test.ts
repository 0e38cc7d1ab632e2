import { expect, it } from 'vitest';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import { addFeedRow, insertLocation } from '../support/feed.js';
import { receivePayment } from '../support/money.js';
import { addSettlementAccount, postRefund, runNextSettlement } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function getDetail(member: TestMember, transactionId: string) {
  return (await member.api.get(`/transactions/${transactionId}`).expect(200)).body;
}

it('gives a payment’s net amount after its fee', async () => {
  const owner = await createOwner(server);
  const { id } = await addFeedRow(server, owner, { amountMinor: 10_000, feeMinor: 150 });
  expect((await getDetail(owner, id)).netMinor).toBe(9850);
});

it('adds the fee to what a transfer costs', async () => {
  const owner = await createOwner(server);
  const { id } = await addFeedRow(server, owner, {
    type: 'transfer_out',
    amountMinor: 10_000,
    feeMinor: 150,
  });
  expect((await getDetail(owner, id)).netMinor).toBe(-10_150);
});

it('names the location', async () => {
  const owner = await createOwner(server);
  const location = await insertLocation(server, owner, 'Lekki shop');
  const { id } = await addFeedRow(server, owner, { locationId: location.id });
  expect((await getDetail(owner, id)).locationName).toBe('Lekki shop');
});

it('says that a payment waits for a bank account', async () => {
  const owner = await createOwner(server);
  const { id } = await receivePayment(server, owner, 10_000);
  expect((await getDetail(owner, id)).settlement).toMatchObject({ state: 'account_missing' });
});

it('ends at the settlement that paid the payment out', async () => {
  const owner = await createOwner(server);
  await addSettlementAccount(owner);
  const { id } = await receivePayment(server, owner, 10_000);
  await runNextSettlement(server);
  const { body: settlements } = await owner.api.get('/settlements');
  expect((await getDetail(owner, id)).settlement).toMatchObject({
    state: 'settled',
    settlementId: settlements.items[0].id,
  });
});

it('lists a payment’s refunds', async () => {
  const owner = await createOwner(server);
  const { id } = await receivePayment(server, owner, 10_000);
  await postRefund(owner, { id }, 2500).expect(200);
  expect((await getDetail(owner, id)).refunds).toMatchObject([{ amountMinor: 2500 }]);
});

it('hides the settlement account from a sales member', async () => {
  const owner = await createOwner(server);
  await addSettlementAccount(owner);
  const { id } = await receivePayment(server, owner, 10_000);
  const { settlement } = await getDetail(await addMember(server, owner, 'sales'), id);
  expect(settlement).toMatchObject({ state: 'scheduled', accountLabel: null });
});

it('refuses a transfer to a sales member', async () => {
  const owner = await createOwner(server);
  const { id } = await addFeedRow(server, owner, { type: 'transfer_out' });
  const sales = await addMember(server, owner, 'sales');
  await sales.api.get(`/transactions/${id}`).expect(403);
});

it('answers 404 for another business’s transaction', async () => {
  const { id } = await addFeedRow(server, await createOwner(server));
  const otherOwner = await createOwner(server);
  await otherOwner.api.get(`/transactions/${id}`).expect(404);
});
