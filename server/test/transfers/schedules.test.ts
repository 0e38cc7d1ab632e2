import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { memberships } from '../../src/access/access.tables.js';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { addMember, createOwner } from '../support/accounts.js';
import { fundWallet, getBalances } from '../support/money.js';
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
  MONTHLY,
  requestSchedule,
  runDueWorkAt,
} from '../support/transfers.js';

const server = await startTestServer();

const DAILY = { frequency: 'daily' };
const FIRST_RUN_TIME = '2027-01-12T08:00:00Z';

async function runDays(...days: number[]) {
  for (const day of days) {
    await runDueWorkAt(server, `2027-01-${day}T08:00:00Z`);
  }
}

describe('timing', () => {
  it.each([
    [
      '2 minutes ahead',
      { frequency: 'once', startDate: '2027-01-11', localTime: '10:02' },
      'localTime',
      'Choose a time at least 5 minutes from now.',
    ],
    [
      'a series that starts earlier today',
      { startDate: '2027-01-11' },
      'localTime',
      'Choose a time at least 5 minutes from now.',
    ],
    [
      'a past date',
      { startDate: '2027-01-10' },
      'startDate',
      'That date has passed. Choose today or later.',
    ],
    [
      'an end before the start',
      { endDate: '2027-01-11' },
      'endDate',
      'The end date can’t be before the start date.',
    ],
  ])('rejects %s', async (_name, timing, field, message) => {
    const { body } = await requestSchedule(await createOwner(server), 100_000, timing);

    expect(body.errors).toEqual([{ field, message }]);
  });

  it('accepts exactly 5 minutes ahead', async () => {
    const timing = { frequency: 'once', startDate: '2027-01-11', localTime: '10:05' };

    expect((await createSchedule(await createOwner(server), 100_000, timing)).nextRunAt).toBe(
      '2027-01-11T09:05:00.000Z',
    );
  });

  it('previews the next run dates', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.api
      .post('/schedules/preview', { ...MONTHLY, startDate: '2027-01-31' })
      .expect(200);

    expect(body.nextRuns.map(({ date }) => date)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });
});

describe('runs', () => {
  it('does not run early', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000);

    await runDueWorkAt(server, '2027-01-12T07:59:59Z');

    expect(await listRuns(owner, schedule)).toEqual([]);
  });

  it('runs once with three workers and a later pass', async () => {
    const owner = await createFundedOwner(server, 5_000_000);
    const schedule = await createSchedule(owner, 700_000, {}, await createOwner(server));
    server.clock.setTime(FIRST_RUN_TIME);

    await Promise.all([server.runDueWork(), server.runDueWork(), server.runDueWork()]);
    await server.runDueWork();

    expect(await listRuns(owner, schedule)).toHaveLength(1);
    expect((await getBalances(server, owner)).available).toBe(4_300_000);
  });

  it('completes after the run on its end date', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000, { ...DAILY, endDate: '2027-01-13' });

    await runDays(12, 13, 14);

    expect((await getSchedule(owner, schedule)).status).toBe('completed');
    expect((await getBalances(server, owner)).available).toBe(5_000_000 - 2 * 101_000);
  });

  it('runs the newest missed occurrence and records the older ones as skipped', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000, DAILY);

    await runDays(14);

    expect(
      (await listRuns(owner, schedule)).map((run) => [run.occurrenceDate, run.status]),
    ).toEqual([
      ['2027-01-14', 'success'],
      ['2027-01-13', 'skipped'],
      ['2027-01-12', 'skipped'],
    ]);
  });

  it('converts at the rate of the run time, with the confirmed fee', async ({ onTestFinished }) => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 1_000_000, {}, GHANAIAN_ACCOUNT);
    server.rail.fx.unitsPerDollar.GHS = '15';
    onTestFinished(() => void (server.rail.fx.unitsPerDollar.GHS = '12'));

    await runDays(12);

    const [run] = await listRuns(owner, schedule);
    expect(await getTransfer(owner, run)).toMatchObject({
      receivedMinor: 10_000,
      feeMinor: 10_000,
    });
  });

  it('stays due while the rate is unavailable', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 1_000_000, {}, GHANAIAN_ACCOUNT);
    const getRate = vi.spyOn(server.rail.fx, 'getRate').mockRejectedValue(new Error('timeout'));
    await runDays(12);
    getRate.mockRestore();

    await server.runDueWork();

    expect(await listRuns(owner, schedule)).toMatchObject([{ status: 'success' }]);
  });
});

describe('failed runs', () => {
  it('fails a run that lacks funds, notifies the creator and keeps the series', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000);

    await runDays(12);

    expect(await listRuns(owner, schedule)).toMatchObject([
      { status: 'failed', failureReason: 'Your balance was ₦1,010.00 short.' },
    ]);
    expect(await listNotificationTitles(server, owner)).toEqual(['Scheduled transfer failed']);
    expect(await getSchedule(owner, schedule)).toMatchObject({
      status: 'active',
      nextRunDate: '2027-02-12',
    });
  });

  it('credits nothing to the receiving business of a failed run', async () => {
    const receiver = await createOwner(server);
    await createSchedule(await createOwner(server), 100_000, {}, receiver);

    await runDays(12);

    expect((await getBalances(server, receiver)).available).toBe(0);
    expect(await listNotificationTitles(server, receiver)).toEqual([]);
  });

  it('pauses after three failed runs in a row', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000, DAILY);

    await runDays(12, 13, 14, 15);

    expect(await getSchedule(owner, schedule)).toMatchObject({
      status: 'paused',
      pauseReason: 'repeated_failures',
    });
    expect(await listRuns(owner, schedule)).toHaveLength(3);
  });

  it('restarts the count after a successful run', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000, DAILY);
    await runDays(12, 13);
    await fundWallet(server, owner, 101_000);

    await runDays(14, 15, 16);

    expect((await getSchedule(owner, schedule)).status).toBe('active');
  });

  it('marks a one-time schedule as failed', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000, { frequency: 'once' });

    await runDays(12);

    expect((await getSchedule(owner, schedule)).status).toBe('failed');
  });

  it('fails a run to a deleted business', async () => {
    const [owner, receiver] = [
      await createFundedOwner(server),
      await createOwner(server, { businessName: 'Tunde Studio' }),
    ];
    const schedule = await createSchedule(owner, 100_000, {}, receiver);
    await server.db
      .update(businesses)
      .set({ deletedAt: server.clock.now() })
      .where(eq(businesses.id, receiver.business.id));

    await runDays(12);

    expect(await listRuns(owner, schedule)).toMatchObject([
      { failureReason: 'Tunde Studio has closed its Tillwell account.' },
    ]);
  });
});

describe('a creator who lost the permission', () => {
  async function createOrphanedSchedule() {
    const owner = await createFundedOwner(server);
    const finance = await addMember(server, owner, 'finance');
    const schedule = await createSchedule(finance, 100_000);
    await server.db
      .update(memberships)
      .set({ status: 'removed' })
      .where(eq(memberships.userId, finance.userId));
    await runDays(12);
    return { owner, schedule };
  }

  it('pauses the schedule and notifies the owner', async () => {
    const { owner, schedule } = await createOrphanedSchedule();

    expect(await getSchedule(owner, schedule)).toMatchObject({
      status: 'paused',
      pauseReason: 'permission_lost',
    });
    expect(await listNotificationTitles(server, owner)).toContain('Scheduled transfer paused');
    expect(await listRuns(owner, schedule)).toEqual([]);
  });

  it('prevents resuming', async () => {
    const { owner, schedule } = await createOrphanedSchedule();

    await owner.api.post(`/schedules/${schedule.id}/resume`).expect(409);
  });

  it('is replaced by an editor', async () => {
    const { owner, schedule } = await createOrphanedSchedule();

    const { body } = await editSchedule(owner, schedule, 100_000);

    expect(body).toMatchObject({ status: 'active', createdByName: owner.email });
  });
});

describe('changes', () => {
  it('resumes at the next future occurrence', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000, DAILY);
    await owner.api.post(`/schedules/${schedule.id}/pause`).expect(200);
    await runDays(12, 13);

    const { body } = await owner.api.post(`/schedules/${schedule.id}/resume`).expect(200);

    expect(body.nextRunDate).toBe('2027-01-14');
    expect(await listRuns(owner, schedule)).toEqual([]);
  });

  it('does not run after cancellation', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000);
    await owner.api.post(`/schedules/${schedule.id}/cancel`).expect(200);

    await runDays(12);

    expect(await listRuns(owner, schedule)).toEqual([]);
  });

  it('refuses to edit a cancelled schedule', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000);
    await owner.api.post(`/schedules/${schedule.id}/cancel`).expect(200);

    expect((await editSchedule(owner, schedule, 200_000)).status).toBe(409);
  });

  it('sends the edited amount', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000);
    await editSchedule(owner, schedule, 200_000);

    await runDays(12);

    expect(await listRuns(owner, schedule)).toMatchObject([{ amountMinor: 200_000 }]);
  });

  it('does not run twice on a date whose time is edited after the run', async () => {
    const owner = await createFundedOwner(server);
    const schedule = await createSchedule(owner, 100_000, DAILY);
    await runDays(12);

    const { body } = await editSchedule(owner, schedule, 100_000, { localTime: '15:00' });

    expect(body.nextRunAt).toBe('2027-01-13T14:00:00.000Z');
  });

  it('keeps the local time of the next run when the time zone changes', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000);
    const { name, handle } = owner.business;

    await owner.api.put('/details', { name, handle, timeZone: 'Africa/Nairobi' }).expect(200);

    expect((await getSchedule(owner, schedule)).nextRunAt).toBe('2027-01-12T06:00:00.000Z');
  });

  it('pages the upcoming view by run time', async () => {
    const owner = await createOwner(server);
    await createSchedule(owner, 100_000, { startDate: '2027-01-20' });
    await createSchedule(owner, 100_000, { startDate: '2027-01-15' });

    const { body: firstPage } = await owner.api.get('/schedules', { limit: 1 });
    const { body: secondPage } = await owner.api.get('/schedules', {
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...secondPage.items].map((item) => item.nextRunDate)).toEqual([
      '2027-01-15',
      '2027-01-20',
    ]);
  });
});
