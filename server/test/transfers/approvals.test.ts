import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships, roles } from '../../src/access/access.tables.js';
import { addMember, createOwner, PIN, type TestMember } from '../support/accounts.js';
import { getBalances } from '../support/money.js';
import { startTestServer } from '../support/test-server.js';
import {
  createFundedOwner,
  createSchedule,
  editSchedule,
  getSchedule,
  getTransfer,
  GHANAIAN_ACCOUNT,
  listNotificationTitles,
  listRuns,
  NIGERIAN_ACCOUNT,
  runDueWorkAt,
  sendTransfer,
} from '../support/transfers.js';

const server = await startTestServer();

const THRESHOLD_MINOR = 1_000_000;
const POLICY = {
  isRequiredForSchedules: true,
  thresholds: [{ currency: 'NGN', amountMinor: THRESHOLD_MINOR }],
  pin: PIN,
};

/** Returns the two approvers of a funded business that has `POLICY`. */
async function createTeam() {
  const owner = await createFundedOwner(server);
  const finance = await addMember(server, owner, 'finance');
  await owner.api.put('/approval-policy', POLICY).expect(200);
  return { owner, finance };
}

function requestQuote(approver: TestMember, { approval }) {
  return approver.api.post(`/approvals/${approval.id}/quotes`);
}

async function approveSubject(approver: TestMember, subject, quoteId?: string) {
  const body = {
    quoteId: quoteId ?? (await requestQuote(approver, subject).expect(200)).body.id,
    pin: PIN,
  };
  return approver.api.post(`/approvals/${subject.approval.id}/approve`, body);
}

describe('the policy', () => {
  it.each([
    [THRESHOLD_MINOR - 1, 'success'],
    [THRESHOLD_MINOR, 'pending_approval'],
  ])('gives a transfer of %i the status %s', async (amountMinor, expectedStatus) => {
    const { owner } = await createTeam();

    expect((await sendTransfer(owner, amountMinor)).status).toBe(expectedStatus);
  });

  it('applies to a withdrawal', async () => {
    const { owner } = await createTeam();
    const { body: account } = await owner.api.post('/settlement-accounts', {
      ...NIGERIAN_ACCOUNT,
      pin: PIN,
    });
    const { body: quote } = await owner.api.post('/quotes', {
      settlementAccountId: account.id,
      amountMinor: THRESHOLD_MINOR,
      currency: 'NGN',
    });

    const { body } = await owner.api.post('/transfers', { quoteId: quote.id, pin: PIN });

    expect(body.status).toBe('pending_approval');
  });

  it('does not apply to a business with one approver', async () => {
    const owner = await createFundedOwner(server);
    await owner.api.put('/approval-policy', POLICY).expect(200);

    expect((await sendTransfer(owner, THRESHOLD_MINOR)).status).toBe('success');
  });

  it('is not needed to hold the transfer of a member who cannot approve', async () => {
    const owner = await createFundedOwner(server);
    const clerk = await addMember(server, owner, 'finance');
    const [role] = await server.db
      .insert(roles)
      .values({ businessId: owner.business.id, name: 'Clerk', permissions: ['transfer.create'] })
      .returning();
    await server.db
      .update(memberships)
      .set({ roleId: role!.id })
      .where(eq(memberships.userId, clerk.userId));

    expect((await sendTransfer(clerk, 100)).status).toBe('pending_approval');
  });

  it('needs the PIN to change', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .put('/approval-policy', { ...POLICY, pin: '0001' })
      .expect(422);

    expect(body.code).toBe('pin_incorrect');
  });

  it('is emailed to every approver when it changes', async () => {
    const { owner, finance } = await createTeam();

    for (const { email } of [owner, finance]) {
      expect((await server.readMail(email)).map(({ subject }) => subject)).toContain(
        'The approval policy changed',
      );
    }
  });
});

describe('a waiting transfer', () => {
  it('reserves nothing', async () => {
    const { owner } = await createTeam();

    await sendTransfer(owner, THRESHOLD_MINOR);

    expect(await getBalances(server, owner)).toEqual({
      available: 5_000_000,
      pending: 0,
      reserved: 0,
    });
  });

  it('reaches the other approver’s queue and inbox', async () => {
    const { owner, finance } = await createTeam();

    const { id } = await sendTransfer(owner, THRESHOLD_MINOR);

    expect((await finance.api.get('/approvals')).body.items).toMatchObject([
      { subject: { type: 'transfer', id }, canReview: true },
    ]);
    expect(await listNotificationTitles(server, finance)).toContain('Your approval is needed');
  });

  it('is sent at the approver’s fresh quote', async ({ onTestFinished }) => {
    const { owner, finance } = await createTeam();
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR, GHANAIAN_ACCOUNT);
    server.rail.fx.unitsPerDollar.GHS = '15';
    onTestFinished(() => void (server.rail.fx.unitsPerDollar.GHS = '12'));

    await approveSubject(finance, transfer);

    expect(await getTransfer(owner, transfer)).toMatchObject({
      status: 'success',
      receivedMinor: 10_000,
    });
  });

  it('cannot be approved by its creator', async () => {
    const { owner } = await createTeam();
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR);

    expect((await approveSubject(owner, transfer, transfer.id)).body.code).toBe('own_request');
  });

  it('cannot be approved with the quote of another request', async () => {
    const { owner, finance } = await createTeam();
    const { body: otherQuote } = await requestQuote(
      finance,
      await sendTransfer(owner, 2 * THRESHOLD_MINOR),
    );

    const { body } = await approveSubject(
      finance,
      await sendTransfer(owner, THRESHOLD_MINOR),
      otherQuote.id,
    );

    expect(body.code).toBe('quote_not_found');
  });

  it('is sent once if two members approve concurrently', async () => {
    const { owner, finance } = await createTeam();
    const approvers = [finance, await addMember(server, owner, 'admin')];
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR);
    const quotes = await Promise.all(approvers.map((approver) => requestQuote(approver, transfer)));

    await Promise.all(
      approvers.map((approver, index) =>
        approveSubject(approver, transfer, quotes[index]!.body.id),
      ),
    );

    expect((await getBalances(server, owner)).available).toBe(3_997_500);
  });

  it('keeps waiting if the balance is short at approval', async () => {
    const { owner, finance } = await createTeam();
    const transfer = await sendTransfer(owner, 9_000_000);

    expect((await approveSubject(finance, transfer)).body.code).toBe('insufficient_funds');
    expect((await getTransfer(owner, transfer)).approval.status).toBe('pending');
  });

  it('is rejected with a reason that its creator sees', async () => {
    const { owner, finance } = await createTeam();
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR);

    await finance.api
      .post(`/approvals/${transfer.approval.id}/reject`, { reason: 'Already paid' })
      .expect(200);

    expect(await getTransfer(owner, transfer)).toMatchObject({
      status: 'rejected',
      approval: { rejectionReason: 'Already paid' },
    });
    expect(await listNotificationTitles(server, owner)).toContain('Request rejected');
  });

  it('cannot be approved after cancellation', async () => {
    const { owner, finance } = await createTeam();
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR);
    const { body: quote } = await requestQuote(finance, transfer);
    await owner.api.post(`/transfers/${transfer.id}/cancel`).expect(200);

    expect((await approveSubject(finance, transfer, quote.id)).body.code).toBe('approval_closed');
  });

  it('expires after 7 days, and its creator is told', async () => {
    const { owner } = await createTeam();
    const transfer = await sendTransfer(owner, THRESHOLD_MINOR);

    await runDueWorkAt(server, '2027-01-18T09:00:00Z');

    expect((await getTransfer(owner, transfer)).status).toBe('expired');
    expect(await listNotificationTitles(server, owner)).toContain('Request expired');
  });
});

describe('a waiting schedule', () => {
  it('does not run', async () => {
    const { owner } = await createTeam();
    const schedule = await createSchedule(owner, 100_000);

    await runDueWorkAt(server, '2027-01-12T08:00:00Z');

    expect(await listRuns(owner, schedule)).toEqual([]);
  });

  it('runs without further approval once approved', async () => {
    const { owner, finance } = await createTeam();
    const schedule = await createSchedule(owner, THRESHOLD_MINOR);
    await approveSubject(finance, schedule);

    await runDueWorkAt(server, '2027-01-12T08:00:00Z');

    expect(await listRuns(owner, schedule)).toMatchObject([{ status: 'success' }]);
  });

  it('expires when its one run time passes', async () => {
    const { owner } = await createTeam();
    const schedule = await createSchedule(owner, 100_000, { frequency: 'once' });

    await runDueWorkAt(server, '2027-01-12T08:00:00Z');

    expect((await getSchedule(owner, schedule)).status).toBe('expired');
  });

  it('needs approval again after an edit', async () => {
    const { owner, finance } = await createTeam();
    const schedule = await createSchedule(owner, 100_000);
    await approveSubject(finance, schedule);

    expect((await editSchedule(owner, schedule, 200_000)).body.status).toBe('pending_approval');
  });

  it('cannot be approved on the terms from before an edit', async () => {
    const { owner, finance } = await createTeam();
    const schedule = await createSchedule(owner, 100_000);
    const { body: quote } = await requestQuote(finance, schedule);
    await editSchedule(owner, schedule, 900_000);

    expect((await approveSubject(finance, schedule, quote.id)).body.code).toBe('approval_closed');
  });

  it('cannot be approved by its creator or its last editor', async () => {
    const { owner, finance } = await createTeam();
    await addMember(server, owner, 'admin');

    const { body: schedule } = await editSchedule(
      finance,
      await createSchedule(owner, 100_000),
      200_000,
    );

    await requestQuote(owner, schedule).expect(403);
    await requestQuote(finance, schedule).expect(403);
  });

  it('refuses an edit that nobody could approve', async () => {
    const { owner, finance } = await createTeam();

    const { body } = await editSchedule(finance, await createSchedule(owner, 100_000), 200_000);

    expect(body.code).toBe('no_approver');
  });
});

it('reports a transfer on the day of its approval, when its money left', async () => {
  const { owner, finance } = await createTeam();
  const transfer = await sendTransfer(owner, THRESHOLD_MINOR);
  server.clock.advanceTime({ days: 3 });

  await approveSubject(finance, transfer);

  const approvalDay = { from: '2027-01-14', to: '2027-01-14' };
  expect((await owner.api.get('/report', approvalDay)).body.feesMinor).toBe(transfer.feeMinor);
  expect((await owner.api.get('/transactions', approvalDay)).body.items).toMatchObject([
    { sourceId: transfer.id },
  ]);
});
