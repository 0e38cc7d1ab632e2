import { describe, expect, it } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { startTestServer } from '../support/test-server.js';
import {
  createFundedOwner,
  createSchedule,
  listNotificationTitles,
  runDueWorkAt,
  sendTransfer,
} from '../support/transfers.js';

const server = await startTestServer();

async function listShortfalls(member: TestMember) {
  return (await member.api.get('/schedules/forecast').expect(200)).body.shortfalls;
}

async function listShortfallNotifications(member: TestMember) {
  return (await listNotificationTitles(server, member)).filter((title) => title.endsWith('short'));
}

describe('the forecast', () => {
  it('names the first run that the balance does not cover, fees included', async () => {
    const owner = await createFundedOwner(server, 700_000);
    await createSchedule(owner, 100_000, { frequency: 'weekly' });
    const rent = await createSchedule(owner, 500_000, {
      startDate: '2027-01-31',
      note: 'Warehouse rent',
    });

    expect(await listShortfalls(owner)).toEqual([
      {
        currency: 'NGN',
        scheduleId: rent.id,
        title: 'Warehouse rent',
        date: '2027-01-31',
        missingMinor: 104_000,
        totalMissingMinor: 306_000,
      },
    ]);
  });

  it('is empty if the balance covers the runs exactly', async () => {
    const owner = await createFundedOwner(server, 101_000);
    await createSchedule(owner, 100_000);

    expect(await listShortfalls(owner)).toEqual([]);
  });

  it('ignores runs after 30 days', async () => {
    const owner = await createOwner(server);
    await createSchedule(owner, 100_000, { startDate: '2027-02-11' });

    expect(await listShortfalls(owner)).toEqual([]);
  });

  it('ignores a paused schedule', async () => {
    const owner = await createOwner(server);
    const schedule = await createSchedule(owner, 100_000);
    await owner.api.post(`/schedules/${schedule.id}/pause`).expect(200);

    expect(await listShortfalls(owner)).toEqual([]);
  });
});

describe('the shortfall notification', () => {
  it('arrives once, a day before the run', async () => {
    const owner = await createOwner(server);
    await createSchedule(owner, 100_000, { startDate: '2027-01-20' });
    await runDueWorkAt(server, '2027-01-19T07:59:00Z');
    expect(await listShortfallNotifications(owner)).toEqual([]);

    await runDueWorkAt(server, '2027-01-19T08:00:00Z');
    await runDueWorkAt(server, '2027-01-19T12:00:00Z');

    expect(await listShortfallNotifications(owner)).toEqual(['You may be ₦1,010.00 short']);
  });

  it('arrives if the balance falls during the last day', async () => {
    const owner = await createFundedOwner(server, 101_000);
    await createSchedule(owner, 100_000, { startDate: '2027-01-20' });
    await runDueWorkAt(server, '2027-01-19T08:00:00Z');
    await sendTransfer(owner, 9_000);

    await runDueWorkAt(server, '2027-01-19T09:00:00Z');

    expect(await listShortfallNotifications(owner)).toEqual(['You may be ₦100.00 short']);
  });
});
