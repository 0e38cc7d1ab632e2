import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { repeatInvoices } from '../../src/repeat-invoices/repeat-invoices.tables.js';
import { addMember, createOwner, PASSWORD, type TestMember } from '../support/accounts.js';
import { buildInvoiceInput, createCustomer, getInvoice } from '../support/invoices.js';
import { changeRole, getRoleId, listAuditEvents } from '../support/team.js';
import { startTestServer } from '../support/test-server.js';
import { listNotificationTitles } from '../support/transfers.js';

const server = await startTestServer();

const WEEKLY = { frequency: 'weekly', startDate: '2027-01-12', localTime: '09:00' };

async function saveSeries(
  member: TestMember,
  { recurrence = {}, ...overrides }: { recurrence?: object; [field: string]: unknown } = {},
  id: string = randomUUID(),
) {
  const content = await buildInvoiceInput(member, overrides);
  return member.api.put(`/repeat-invoices/${id}`, {
    paymentTermDays: 14,
    ...content,
    recurrence: { ...WEEKLY, ...recurrence },
  });
}

async function createSeries(overrides = {}) {
  const owner = await createOwner(server);
  const { body: series } = await saveSeries(owner, overrides);
  return { owner, series, path: `/repeat-invoices/${series.id}` };
}

/** Runs the worker at 09:00 in Africa/Lagos on each date. */
async function runOnDates(...dates: string[]) {
  for (const date of dates) {
    server.clock.setTime(`${date}T08:00:00Z`);
    await server.runDueWork();
  }
}

async function getSeries(member: TestMember, path: string) {
  return (await member.api.get(path).expect(200)).body;
}

async function listRuns(member: TestMember, path: string) {
  return (await member.api.get(`${path}/runs`).expect(200)).body.items;
}

describe('creation', () => {
  it('lists the next runs, on the last day of shorter months', async () => {
    const { series } = await createSeries({
      recurrence: { frequency: 'monthly', startDate: '2027-01-31' },
    });

    expect(series.nextRuns).toMatchObject([
      { date: '2027-01-31' },
      { date: '2027-02-28' },
      { date: '2027-03-31' },
    ]);
  });

  it.each([
    [{ recurrence: { frequency: 'daily' } }, 'recurrence.frequency'],
    [{ recurrence: { startDate: '2027-01-10' } }, 'startDate'],
    [{ recurrence: { endDate: '2027-01-11' } }, 'recurrence.endDate'],
    [{ paymentTermDays: 366 }, 'paymentTermDays'],
    [{ customerId: randomUUID() }, 'customerId'],
  ])('refuses %j at %s', async (overrides, field) => {
    expect((await saveSeries(await createOwner(server), overrides)).body.errors).toMatchObject([
      { field },
    ]);
  });

  it('refuses a customer without an email address', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner, { email: null });

    expect((await saveSeries(owner, { customerId: customer.id })).body.detail).toContain(
      'Add an email address',
    );
  });

  it('makes one series when repeated', async () => {
    const [owner, id] = [await createOwner(server), randomUUID()];

    await Promise.all([saveSeries(owner, {}, id), saveSeries(owner, {}, id)]);

    expect((await owner.api.get('/repeat-invoices')).body.items).toHaveLength(1);
  });

  it('answers 404 for the id of another business’s series', async () => {
    const { series } = await createSeries();

    expect((await saveSeries(await createOwner(server), {}, series.id)).status).toBe(404);
  });
});

describe('runs', () => {
  it('sends nothing before the local time', async () => {
    const { owner, path } = await createSeries({ recurrence: { localTime: '09:01' } });

    await runOnDates('2027-01-12');

    expect(await listRuns(owner, path)).toEqual([]);
  });

  it('issues an invoice that is due the chosen number of days later', async () => {
    const { owner, path } = await createSeries({
      paymentTermDays: 10,
      tax: { type: 'rate', basisPoints: 750 },
    });

    await runOnDates('2027-01-12');

    const [run] = await listRuns(owner, path);
    expect(await getInvoice(owner, run.invoice.id)).toMatchObject({
      number: 'INV-0001',
      status: 'sent',
      totalMinor: 10_750,
      dueDate: '2027-01-22',
    });
  });

  it('makes and emails one invoice with three workers and a later pass', async () => {
    const { owner, series } = await createSeries();
    server.clock.setTime('2027-01-12T08:00:00Z');

    await Promise.all([server.runDueWork(), server.runDueWork(), server.runDueWork()]);
    await server.runDueWork();

    expect((await owner.api.get('/invoices')).body.items).toHaveLength(1);
    expect(await server.readMail(series.customerEmail)).toHaveLength(1);
  });

  it('sends the newest missed occurrence and records the older ones as skipped', async () => {
    const { owner, path } = await createSeries();

    await runOnDates('2027-01-28');

    expect(await listRuns(owner, path)).toMatchObject([
      { occurrenceDate: '2027-01-26', invoice: { number: 'INV-0001' } },
      { occurrenceDate: '2027-01-19', invoice: null },
      { occurrenceDate: '2027-01-12', invoice: null },
    ]);
  });

  it('ends after the run on its end date', async () => {
    const { owner, path } = await createSeries({ recurrence: { endDate: '2027-01-19' } });

    await runOnDates('2027-01-12', '2027-01-19', '2027-01-26');

    expect((await getSeries(owner, path)).status).toBe('ended');
    expect(await listRuns(owner, path)).toHaveLength(2);
  });

  it('pauses when the customer’s email address has been removed', async () => {
    const { owner, series, path } = await createSeries();
    await owner.api
      .put(`/customers/${series.customerId}`, { name: 'Bello', country: 'NG' })
      .expect(200);

    await runOnDates('2027-01-12');

    expect(await getSeries(owner, path)).toMatchObject({
      status: 'paused',
      pauseReason: 'email_missing',
    });
  });
});

describe('a creator who lost the permission', () => {
  async function createOrphanedSeries() {
    const owner = await createOwner(server);
    const sales = await addMember(server, owner, 'sales');
    const { body: series } = await saveSeries(sales);
    await changeRole(owner, sales, getRoleId('viewer'));
    await runOnDates('2027-01-12');
    return { owner, path: `/repeat-invoices/${series.id}` };
  }

  it('pauses the series and notifies the owner', async () => {
    const { owner, path } = await createOrphanedSeries();

    expect(await getSeries(owner, path)).toMatchObject({
      pauseReason: 'permission_lost',
      lastRunDate: null,
    });
    expect(await listNotificationTitles(server, owner)).toContain('Repeat invoice paused');
  });

  it('is replaced by the member who resumes it', async () => {
    const { owner, path } = await createOrphanedSeries();

    await owner.api.post(`${path}/resume`).expect(200);
    await runOnDates('2027-01-19');

    expect(await listRuns(owner, path)).toMatchObject([{ occurrenceDate: '2027-01-19' }]);
  });
});

describe('changes', () => {
  it('resumes at the next future occurrence', async () => {
    const { owner, path } = await createSeries();
    await owner.api.post(`${path}/pause`).expect(200);
    await runOnDates('2027-01-20');

    const { body } = await owner.api.post(`${path}/resume`).expect(200);

    expect(body).toMatchObject({ nextRunDate: '2027-01-26', lastRunDate: null });
  });

  it('applies an edit to later invoices only', async () => {
    const { owner, series, path } = await createSeries();
    await runOnDates('2027-01-12');

    await saveSeries(
      owner,
      { items: [{ description: 'Rent', quantity: 1, unitPriceMinor: 700 }] },
      series.id,
    );
    await runOnDates('2027-01-19');

    expect(await listRuns(owner, path)).toMatchObject([
      { invoice: { totalMinor: 700 } },
      { invoice: { totalMinor: 10_000 } },
    ]);
  });

  it('keeps a due occurrence through an edit of the content', async () => {
    const { owner, series } = await createSeries();
    server.clock.setTime('2027-01-12T08:00:30Z');

    expect((await saveSeries(owner, { note: 'Thanks' }, series.id)).body.nextRunDate).toBe(
      '2027-01-12',
    );
  });

  it('does not repeat today’s invoice when its time moves later', async () => {
    const { owner, series } = await createSeries();
    await runOnDates('2027-01-12');

    const { body } = await saveSeries(owner, { recurrence: { localTime: '17:00' } }, series.id);

    expect(body.nextRunDate).toBe('2027-01-19');
  });

  it('keeps a paused series paused through an edit', async () => {
    const { owner, series, path } = await createSeries();
    await owner.api.post(`${path}/pause`).expect(200);

    expect(
      (await saveSeries(owner, { recurrence: { localTime: '17:00' } }, series.id)).body.status,
    ).toBe('paused');
  });

  it('refuses to resume an ended series', async () => {
    const { owner, path } = await createSeries();
    await owner.api.post(`${path}/end`).expect(200);

    await owner.api.post(`${path}/resume`).expect(409);
  });

  it('records each change in the audit log', async () => {
    const { owner, series, path } = await createSeries();
    await saveSeries(owner, {}, series.id);
    for (const command of ['pause', 'resume', 'end']) {
      await owner.api.post(`${path}/${command}`).expect(200);
    }

    expect((await listAuditEvents(owner)).slice(0, 5)).toMatchObject(
      ['Ended', 'Resumed', 'Paused', 'Edited', 'Created'].map((verb) => ({
        summary: `${verb} the weekly invoice of ₦100.00`,
      })),
    );
  });

  it('keeps the local time when the time zone changes', async () => {
    const { owner, path } = await createSeries();
    const { name, handle } = owner.business;
    await owner.api.put('/details', { name, handle, timeZone: 'Africa/Nairobi' }).expect(200);

    server.clock.setTime('2027-01-12T06:00:00Z');
    await server.runDueWork();

    expect(await listRuns(owner, path)).toHaveLength(1);
  });

  it('ends when its business is deleted', async () => {
    const { owner, series } = await createSeries();

    await owner.api.post('/deletion', { password: PASSWORD }).expect(204);

    const rows = await server.db
      .select()
      .from(repeatInvoices)
      .where(eq(repeatInvoices.id, series.id));
    expect(rows).toMatchObject([{ status: 'ended' }]);
  });
});

it('refuses a 501st repeat invoice that has not ended', async () => {
  const { owner, series, path } = await createSeries();
  await owner.api.post(`${path}/pause`).expect(200);
  const [row] = await server.db
    .select()
    .from(repeatInvoices)
    .where(eq(repeatInvoices.id, series.id));
  await server.db
    .insert(repeatInvoices)
    .values(Array.from({ length: 499 }, () => ({ ...row!, id: randomUUID() })));

  expect((await saveSeries(owner)).body.code).toBe('too_many_repeat_invoices');
});
