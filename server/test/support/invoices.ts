import { randomUUID } from 'node:crypto';
import { createEmail, type TestMember } from './accounts.js';

export async function createCustomer(member: TestMember, overrides = {}) {
  const input = { name: 'Bello Interiors', email: createEmail(), country: 'NG', ...overrides };
  return (await member.api.post('/customers', input).expect(200)).body;
}

/** Returns the body of an invoice of 2 × 50.00, for a new customer unless `overrides` name one. */
export async function buildInvoiceInput(
  member: TestMember,
  overrides: Record<string, unknown> = {},
) {
  return {
    customerId: overrides.customerId ?? (await createCustomer(member)).id,
    currency: member.business.baseCurrency,
    items: [{ description: 'Adire fabric', quantity: 2, unitPriceMinor: 5000 }],
    dueDate: '2027-01-25',
    ...overrides,
  };
}

export async function createInvoice(member: TestMember, overrides = {}) {
  const input = await buildInvoiceInput(member, overrides);
  return (await member.api.post('/invoices', input).expect(200)).body;
}

/** Creates an invoice and emails it to its customer. */
export async function createSentInvoice(member: TestMember, overrides = {}) {
  const { id } = await createInvoice(member, overrides);
  return (await member.api.post(`/invoices/${id}/send`, { channel: 'email' }).expect(200)).body;
}

export async function getInvoice(member: TestMember, invoiceId: string) {
  return (await member.api.get(`/invoices/${invoiceId}`).expect(200)).body;
}

export function recordOutsidePayment(
  member: TestMember,
  invoiceId: string,
  amountMinor: number,
  id: string = randomUUID(),
) {
  return member.api.post(`/invoices/${invoiceId}/payments`, { id, amountMinor, method: 'cash' });
}
