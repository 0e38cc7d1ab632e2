import { describe, expect, it } from 'vitest';
import { createEmail, createOwner } from '../support/accounts.js';
import { updateDetails } from '../support/businesses.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const ALL_STAGES = { daysBefore: 3, remindsOnDueDate: true, daysAfter: 7 };

/** Sends an invoice that is due on 25 January, in Africa/Lagos. */
async function setUpInvoice(settings: object | null = ALL_STAGES, invoiceOverrides = {}) {
  const owner = await createOwner(server);
  const { id: customerId, email } = await createCustomer(owner);
  const invoice = await createSentInvoice(owner, { customerId, ...invoiceOverrides });
  if (settings) {
    await owner.api.put('/reminder-settings', settings).expect(200);
  }
  return { owner, invoice, email };
}

async function runAt(lagosTime: string) {
  server.clock.setTime(`${lagosTime}+01:00`);
  await server.runDueWork();
}

async function countReminders(email: string) {
  const messages = await server.readMail(email);
  return messages.filter(({ subject }) => subject.startsWith('Reminder')).length;
}

describe('automatic reminders', () => {
  it('are off until chosen', async () => {
    const { owner, email } = await setUpInvoice(null);
    await owner.api
      .get('/reminder-settings')
      .expect(200, { daysBefore: null, remindsOnDueDate: false, daysAfter: null });

    await runAt('2027-01-25T09:00');

    expect(await countReminders(email)).toBe(0);
  });

  it('go out once before, on and after the due date', async () => {
    const { email } = await setUpInvoice();
    const reminderDays: number[] = [];

    for (let day = 20; day <= 36; day++) {
      server.clock.setTime(new Date(Date.UTC(2027, 0, day, 8)));
      await server.runDueWork();
      if ((await countReminders(email)) > reminderDays.length) {
        reminderDays.push(day);
      }
    }

    expect(reminderDays).toEqual([22, 25, 32]);
    expect(await countReminders(email)).toBe(3);
  });

  it('wait for 09:00 in the time zone of the business', async () => {
    const { email } = await setUpInvoice({ ...ALL_STAGES, daysBefore: null });
    await runAt('2027-01-24T09:00');

    await runAt('2027-01-25T08:59');
    expect(await countReminders(email)).toBe(0);

    await runAt('2027-01-25T09:00');
    expect(await countReminders(email)).toBe(1);
  });

  it('go out once when three workers run together', async () => {
    const { email } = await setUpInvoice();

    await Promise.all([1, 2, 3].map(() => runAt('2027-01-25T09:00')));

    expect(await countReminders(email)).toBe(1);
  });

  it('go out late after a day of downtime', async () => {
    const { email } = await setUpInvoice();

    await runAt('2027-01-23T09:00');

    expect(await countReminders(email)).toBe(1);
  });

  it('stop after payment', async () => {
    const { owner, invoice, email } = await setUpInvoice();
    await recordOutsidePayment(owner, invoice.id, 10_000).expect(200);

    await runAt('2027-01-25T09:00');

    expect(await countReminders(email)).toBe(0);
  });

  it('stop after cancellation', async () => {
    const { owner, invoice, email } = await setUpInvoice();
    await owner.api.post(`/invoices/${invoice.id}/cancel`).expect(200);

    await runAt('2027-01-25T09:00');

    expect(await countReminders(email)).toBe(0);
  });

  it('skip an invoice that was sent that day', async () => {
    server.clock.setTime('2027-01-11T07:00+01:00');
    const { email } = await setUpInvoice(ALL_STAGES, { dueDate: '2027-01-11' });

    await runAt('2027-01-11T09:00');

    expect(await countReminders(email)).toBe(0);
  });

  it('go to the address that the invoice was last sent to', async () => {
    const { owner, invoice } = await setUpInvoice();
    const email = createEmail();
    await owner.api.post(`/invoices/${invoice.id}/send`, { channel: 'email', email }).expect(200);

    await runAt('2027-01-25T09:00');

    expect(await countReminders(email)).toBe(1);
  });

  it('go to the customer’s corrected address if the invoice was never emailed', async () => {
    const owner = await createOwner(server);
    const customer = await createCustomer(owner);
    const { id } = await createInvoice(owner, { customerId: customer.id });
    await owner.api.post(`/invoices/${id}/send`, { channel: 'link' }).expect(200);
    await owner.api.put('/reminder-settings', ALL_STAGES).expect(200);
    const email = createEmail();
    await owner.api.put(`/customers/${customer.id}`, { ...customer, email }).expect(200);

    await runAt('2027-01-25T09:00');

    expect(await countReminders(email)).toBe(1);
  });

  it('go out at 09:00 in a new time zone', async () => {
    const { owner, email } = await setUpInvoice(ALL_STAGES, { dueDate: '2027-01-12' });
    await updateDetails(owner, { timeZone: 'Africa/Nairobi' }).expect(200);

    await runAt('2027-01-12T07:00');

    expect(await countReminders(email)).toBe(1);
  });

  it('reject more than 30 days', async () => {
    const owner = await createOwner(server);

    await owner.api.put('/reminder-settings', { ...ALL_STAGES, daysAfter: 31 }).expect(422);
  });
});
