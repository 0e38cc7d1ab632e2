import type { Page } from '@playwright/test';
import { getInvoice } from '../src/services/api/generated';
import {
  chooseOption,
  createEmail,
  dropResponses,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
  waitForEmail,
} from './support';
import {
  addCustomer,
  addDraftInvoice,
  addItem,
  addOutsidePayment,
  addSentInvoice,
  chooseCustomer,
  getDateFromToday,
} from './support/invoices';

async function chooseAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test(
  'an invoice of 2 × 50.00 with tax 10.00 is a draft of 110.00 until it is sent',
  { tag: '@acceptance-03' },
  async ({ page, account }) => {
    const email = createEmail();
    await openApp(page, account, '/invoices');
    await getButton(page, 'Create an invoice').click();
    await page.getByRole('button', { name: 'Choose a customer' }).click();
    await page.getByRole('button', { name: 'New customer' }).click();
    await getField(page, 'Name').fill('Bello Interiors');
    await getField(page, 'Email').fill(email);
    await getButton(page, 'Add customer').click();
    await addItem(page, 'Adire fabric', '2', '50.00');
    await page.getByRole('radio', { name: 'Amount' }).click();
    await getField(page, 'Tax amount').fill('10.00');
    await expect(getText(page, '₦110.00')).toBeVisible();

    await getButton(page, 'Save draft').click();
    await expect(getText(page, 'Invoice total')).toBeVisible();
    await expect(getText(page, 'Draft')).toBeVisible();
    await expect(getText(page, '₦110.00').last()).toBeVisible();

    await getButton(page, 'Send invoice').click();
    await getButton(page, 'Send email').click();
    await expect(getText(page, 'Sent')).toBeVisible();
    expect((await waitForEmail(email, /INV-0001/)).text).toContain('₦110.00');
  },
);

test('sends an invoice by SMS straight from the editor', async ({ page, account }) => {
  await addCustomer(account, { email: null, phone: '0911 000 0123' });
  await openApp(page, account, '/invoices/new');
  await chooseCustomer(page, 'Bello Interiors');
  await addItem(page, 'Consulting', '1', '1,003.00');
  await page.getByRole('radio', { name: 'Rate' }).click();
  await getField(page, 'Tax rate').fill('7,5');
  await getButton(page, 'Send invoice').click();
  await getButton(page, 'Open messages').click();

  await expect
    .poll(() => page.evaluate(() => fakeDevice.getEvents()))
    .toContainEqual({
      type: 'openedSmsComposer',
      recipient: '+2349110000123',
      body: expect.stringMatching(/₦1,078\.23 .*\/i\/[\w-]{22}$/),
    });
});

test('edits a draft into a currency without decimals', async ({ page, account }) => {
  const invoice = await addDraftInvoice(account);
  await openApp(page, account, `/invoices/${invoice.id}`);
  await getButton(page, 'Edit').click();
  await chooseOption(page, 'Currency', 'RWF');
  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Invoice total')).toBeVisible();
  await expect(getText(page, /^12 × RWF\s12,500$/)).toBeVisible();
});

test('deletes a draft', async ({ page, account }) => {
  await addDraftInvoice(account);
  await openApp(page, account, '/invoices');
  await page.getByRole('button', { name: 'Bello Interiors' }).click();
  await chooseAction(page, 'Delete draft');
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No invoices yet')).toBeVisible();
});

test('two recorded part payments make an invoice paid', async ({ page, account }) => {
  const invoice = await addSentInvoice(account, { allowsPartPayments: true });
  await openApp(page, account, `/invoices/${invoice.id}`);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount received').fill('50,000');
  await getButton(page, 'Save payment').click();
  await expect(getText(page, '₦50,000.00 of ₦150,000.00 paid')).toBeVisible();

  await getButton(page, 'Record payment').click();
  await getButton(page, 'Save payment').click();

  await expect(getText(page, 'Paid')).toBeVisible();
});

test('removes a payment that was recorded by mistake', async ({ page, account }) => {
  const invoice = await addSentInvoice(account, { allowsPartPayments: true });
  await addOutsidePayment(account, invoice, 5_000_000);
  await addOutsidePayment(account, invoice, 2_000_000);
  await openApp(page, account, `/invoices/${invoice.id}`);

  await getText(page, 'Tap to remove').first().click();
  await getButton(page, 'Remove payment').click();

  await expect(getText(page, '₦50,000.00 of ₦150,000.00 paid')).toBeVisible();
});

test('records a payment once when its response is lost', async ({ page, account }) => {
  const invoice = await addSentInvoice(account, { allowsPartPayments: true });
  await openApp(page, account, `/invoices/${invoice.id}`);
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount received').fill('50,000');
  const restoreResponses = await dropResponses(page, /payments$/);
  await getButton(page, 'Save payment').click();
  await expect(getText(page, /We can’t reach Tillwell/)).toBeVisible();
  await restoreResponses();

  await getButton(page, 'Save payment').click();

  await expect(getText(page, 'Payment recorded')).toBeVisible();
  const path = { ...account.path, invoiceId: invoice.id };
  const { data } = await getInvoice({ headers: account.headers, path });
  expect(data.amountPaidMinor).toBe(5_000_000);
});

test('an open invoice shows a payment without a refresh', async ({ page, account }) => {
  const invoice = await addSentInvoice(account);
  await openApp(page, account, `/invoices/${invoice.id}`);
  await expect(getText(page, 'Sent')).toBeVisible();

  await addOutsidePayment(account, invoice);

  await expect(getText(page, 'Paid')).toBeVisible();
});

test('reminds the customer by email', async ({ page, account }) => {
  const invoice = await addSentInvoice(account, { dueDate: getDateFromToday(-6) });
  await openApp(page, account, `/invoices/${invoice.id}`);
  await getButton(page, 'Remind').click();
  await getButton(page, 'Send email').click();

  expect((await waitForEmail(invoice.customerEmail!, /^Reminder/)).subject).toContain('was due');
});

test('cancels an invoice', async ({ page, account }) => {
  const invoice = await addSentInvoice(account);
  await openApp(page, account, `/invoices/${invoice.id}`);
  await chooseAction(page, 'Cancel invoice');
  await page
    .getByRole('dialog', { name: 'Cancel INV-0001?' })
    .getByRole('button', { name: 'Cancel invoice' })
    .click();

  await expect(getText(page, /^Cancelled on/)).toBeVisible();
});

test('duplicates an invoice as a new draft', async ({ page, account }) => {
  const invoice = await addSentInvoice(account);
  await openApp(page, account, `/invoices/${invoice.id}`);
  await chooseAction(page, 'Duplicate');
  await getButton(page, 'Save draft').click();

  await expect(getText(page, 'Draft')).toBeVisible();
  await expect(getText(page, '12 × ₦12,500.00')).toBeVisible();
});

test('fills a line from an earlier invoice', async ({ page, account }) => {
  await addSentInvoice(account);
  await openApp(page, account, '/invoices/new');
  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('curt');
  await page.getByRole('button', { name: 'Adire curtain fabric' }).click();
  await getButton(page, 'Add to invoice').click();

  await expect(getText(page, '1 × ₦12,500.00')).toBeVisible();
});

test('filters the list by status', async ({ page, account }) => {
  await addSentInvoice(account, { dueDate: getDateFromToday(-6) });
  await addDraftInvoice(account);
  await openApp(page, account, '/invoices');
  await expect(page.getByRole('button', { name: 'Bello Interiors' })).toHaveCount(2);

  await page.getByRole('radio', { name: 'Overdue' }).click();

  await expect(page.getByRole('button', { name: 'Bello Interiors' })).toHaveText([/INV-0001/]);
});

test('keeps a half-typed line when its sheet is dismissed', async ({ page, account }) => {
  await openApp(page, account, '/invoices/new');
  await addItem(page, 'Table linen', '3', '15,000');
  await getButton(page, 'Add item').click();
  await getField(page, 'Unit price').fill('249,50');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 4 } });
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, 'Add item').click();
  await getField(page, 'Description').fill('Napkins');
  await getButton(page, 'Add to invoice').click();

  await expect(getText(page, '1 × ₦249.50')).toBeVisible();
});

test('removes the second of two lines after opening the first', async ({ page, account }) => {
  await openApp(page, account, '/invoices/new');
  await addItem(page, 'Table linen', '3', '15,000');
  await addItem(page, 'Napkins', '2', '500');
  await getText(page, 'Table linen').click();
  await getButton(page, 'Save item').click();
  await getText(page, 'Napkins').click();
  await expect(getField(page, 'Unit price')).toHaveValue('500.00');

  await getButton(page, 'Remove').click();

  await expect(page.getByRole('button', { name: ' × ₦' })).toHaveText([/Table linen/]);
});
