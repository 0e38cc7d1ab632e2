import { randomUUID } from 'node:crypto';
import {
  cancelInvoice,
  createDeposit,
  createRefund,
  createSettlementAccount,
  listTransactions,
  type CreateSettlementAccountData,
  type CurrencyCode,
  type Invoice,
} from '../../src/services/api/generated';
import { createMoneyHeaders, PIN, postDevRoute, type Account } from './api';
import { addCustomer, addSentInvoice } from './invoices';

/** The fake rail selects a payout's outcome by the last four digits. */
export const ACCOUNT_NUMBERS = { working: '0123452291', closed: '0123450102', slow: '0123450105' };

interface Sale {
  amountMinor: number;
  payerName?: string;
  currency?: CurrencyCode;
}

export async function addSettlementAccount(
  { headers, path }: Account,
  overrides: Partial<CreateSettlementAccountData['body']> = {},
): Promise<void> {
  const body = {
    country: 'NG',
    bankCode: 'NG001',
    accountNumber: ACCOUNT_NUMBERS.working,
    pin: PIN,
  };
  await createSettlementAccount({ headers, path, body: { ...body, ...overrides } });
}

/** Sends an invoice and submits its checkout form as the payer. */
async function startInvoicePayment(
  account: Account,
  { amountMinor, payerName = 'Bello Interiors', currency = 'NGN' }: Sale,
): Promise<{ invoice: Invoice; paymentId: string }> {
  const invoice = await addSentInvoice(account, {
    customerId: (await addCustomer(account, { name: payerName })).id,
    currency,
    items: [{ description: 'Adire fabric', quantity: 1, unitPriceMinor: amountMinor }],
  });
  const response = await fetch(invoice.payUrl!, {
    method: 'POST',
    body: new URLSearchParams({ idempotencyKey: randomUUID(), method: 'card' }),
    redirect: 'manual',
  });
  return { invoice, paymentId: response.headers.get('location')!.split('/').at(-1)! };
}

/** Returns the id of a successful online payment, whose fee is 1.5%. */
export async function receiveInvoicePayment(account: Account, sale: Sale): Promise<string> {
  const { paymentId } = await startInvoicePayment(account, sale);
  await postDevRoute(`rail/charges/${paymentId}`);
  return paymentId;
}

/** Returns the id of a payment that arrived after its invoice was cancelled. */
export async function receiveLatePayment(account: Account, sale: Sale): Promise<string> {
  const { invoice, paymentId } = await startInvoicePayment(account, sale);
  await cancelInvoice({
    headers: account.headers,
    path: { ...account.path, invoiceId: invoice.id },
  });
  await postDevRoute(`rail/charges/${paymentId}`);
  return paymentId;
}

export async function addRefund(
  account: Account,
  paymentId: string,
  amountMinor: number,
): Promise<void> {
  const body = { paymentId, amountMinor, pin: PIN };
  await createRefund({ headers: createMoneyHeaders(account), path: account.path, body });
}

export async function addMoney(account: Account, amountMinor: number): Promise<void> {
  const body = { amountMinor, currency: 'NGN', method: 'bank_transfer' } as const;
  const { data } = await createDeposit({
    headers: createMoneyHeaders(account),
    path: account.path,
    body,
  });
  await postDevRoute(`rail/charges/${data.id}`);
}

/** Plays the bank for the business's newest deposit. */
export async function completeNewestDeposit({ headers, path }: Account): Promise<void> {
  const { data } = await listTransactions({ headers, path, query: { type: 'deposit' } });
  await postDevRoute(`rail/charges/${data.items[0]!.id}`);
}

/** Passes one 06:00 run. */
export async function runNextSettlement(): Promise<void> {
  await postDevRoute('clock/advance', { minutes: 24 * 60 });
  await postDevRoute('jobs/run');
}
