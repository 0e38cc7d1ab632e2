import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  createCustomer,
  createInvoice,
  recordOutsidePayment,
  sendInvoice,
  type CreateCustomerData,
  type CreateInvoiceData,
  type Customer,
  type Invoice,
} from '../../src/services/api/generated';
import { addDays } from '../../src/utils/dates';
import type { Account } from './api';
import { getButton, getField } from './app';

type InvoiceOverrides = Partial<CreateInvoiceData['body']>;

export function getDateFromToday(dayCount: number): string {
  return addDays(new Date().toISOString().slice(0, 10), dayCount);
}

export async function addCustomer(
  { headers, path }: Account,
  overrides: Partial<CreateCustomerData['body']> = {},
): Promise<Customer> {
  const email = `accounts.${randomUUID().slice(0, 6)}@bello.example`;
  const body = { name: 'Bello Interiors', email, country: 'NG', ...overrides };
  return (await createCustomer({ headers, path, body })).data;
}

/** Creates a draft of ₦150,000.00, for a new customer unless `overrides` name one. */
export async function addDraftInvoice(
  account: Account,
  overrides: InvoiceOverrides = {},
): Promise<Invoice> {
  const body: CreateInvoiceData['body'] = {
    customerId: overrides.customerId ?? (await addCustomer(account)).id,
    currency: 'NGN',
    items: [{ description: 'Adire curtain fabric', quantity: 12, unitPriceMinor: 1_250_000 }],
    dueDate: getDateFromToday(14),
    ...overrides,
  };
  return (await createInvoice({ headers: account.headers, path: account.path, body })).data;
}

export async function addSentInvoice(
  account: Account,
  overrides: InvoiceOverrides = {},
): Promise<Invoice> {
  const path = { ...account.path, invoiceId: (await addDraftInvoice(account, overrides)).id };
  return (await sendInvoice({ headers: account.headers, path, body: { channel: 'email' } })).data;
}

export async function addOutsidePayment(
  account: Account,
  invoice: Invoice,
  amountMinor = invoice.totalMinor,
): Promise<void> {
  await recordOutsidePayment({
    headers: account.headers,
    path: { ...account.path, invoiceId: invoice.id },
    body: { id: randomUUID(), amountMinor, method: 'cash' },
  });
}

/** Picks an existing customer in the invoice editor. */
export async function chooseCustomer(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Adds a line in the invoice editor. */
export async function addItem(
  page: Page,
  description: string,
  quantity: string,
  unitPrice: string,
): Promise<void> {
  await getButton(page, 'Add item').click();
  const sheet = page.getByRole('dialog', { name: 'New item' });
  await getField(sheet, 'Description').fill(description);
  await getField(sheet, 'Quantity').fill(quantity);
  await getField(sheet, 'Unit price').fill(unitPrice);
  await getButton(sheet, 'Add to invoice').click();
  await sheet.waitFor({ state: 'hidden' });
}
