import { cancelInvoice } from '../../src/services/api/generated';
import {
  captureScreen,
  disconnectServer,
  expect,
  failRequests,
  getButton,
  getField,
  getText,
  goOffline,
  holdRequests,
  openApp,
  test,
  type Account,
} from '../support';
import {
  addCustomer,
  addDraftInvoice,
  addItem,
  addOutsidePayment,
  addSentInvoice,
  chooseCustomer,
  getDateFromToday,
} from '../support/invoices';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé & Daughters International Trading Company';
const CONTENT = {
  items: [
    { description: 'Adire curtain fabric', quantity: 12, unitPriceMinor: 1_250_000 },
    { description: 'Hemming and delivery', quantity: 1, unitPriceMinor: 2_000_000 },
  ],
  tax: { type: 'rate', basisPoints: 750 } as const,
  note: 'Thank you for your order',
};

async function addInvoiceBook(account: Account) {
  const forCustomer = async (name: string) => ({
    customerId: (await addCustomer(account, { name, phone: '0911 000 0123' })).id,
  });
  const large = await addSentInvoice(account, {
    ...(await forCustomer(LONG_NAME)),
    items: [{ description: LONG_NAME, quantity: 1, unitPriceMinor: 99_999_999_999 }],
  });
  const cancelled = await addSentInvoice(account, await forCustomer('Kano Dye Works'));
  await cancelInvoice({
    headers: account.headers,
    path: { ...account.path, invoiceId: cancelled.id },
  });
  const draft = await addDraftInvoice(account, {
    ...(await forCustomer('Mwangi & Co')),
    ...CONTENT,
  });
  const overdue = await addSentInvoice(account, {
    ...(await forCustomer('Tunde Studio')),
    dueDate: getDateFromToday(-6),
  });
  const bello = await forCustomer('Bello Interiors');
  const paid = await addSentInvoice(account, { ...bello, ...CONTENT });
  await addOutsidePayment(account, paid);
  const partPaid = await addSentInvoice(account, {
    ...bello,
    ...CONTENT,
    allowsPartPayments: true,
  });
  await addOutsidePayment(account, partPaid, 5_000_000);
  await addSentInvoice(account, {
    ...(await forCustomer('Lagoon Hotel')),
    currency: 'USD',
    items: [{ description: 'Pattern design', quantity: 1, unitPriceMinor: 120_000 }],
  });
  return { large, cancelled, draft, overdue, paid, partPaid };
}

for (const [name, emptyTitle] of [
  ['invoices', 'No invoices yet'],
  ['customers', 'No customers yet'],
] as const) {
  test(`${name} list states`, async ({ page, account }) => {
    const releaseRequests = await holdRequests(page, new RegExp(`${name}$`));
    await openApp(page, account, `/${name}`);
    await expect(page.getByRole('searchbox')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await releaseRequests();
    await expect(getText(page, emptyTitle)).toBeVisible();
    await captureScreen(page, `${name}-empty`);

    await addInvoiceBook(account);
    const restoreRequests = await failRequests(page, new RegExp(`${name}$`));
    await openApp(page, account, `/${name}`);
    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await restoreRequests();
    await getButton(page, 'Try again').click();
    await expect(getText(page, 'Lagoon Hotel')).toBeVisible();
    await captureScreen(page, name);

    await page.getByRole('searchbox').fill('nobody');
    await expect(getText(page, 'Nothing matches')).toBeVisible();
    await captureScreen(page, `${name}-no-results`);
  });
}

test('invoice filters', async ({ page, account }) => {
  await openApp(page, account, '/invoices');
  await getButton(page, 'Filters').click();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await captureScreen(page, 'invoices-filters');
});

test('invoice and customer details', async ({ page, account }) => {
  const book = await addInvoiceBook(account);
  for (const [name, invoice] of Object.entries(book)) {
    await openApp(page, account, `/invoices/${invoice.id}`);
    await expect(getText(page, 'History')).toBeVisible();
    await captureScreen(page, `invoice-${name.replace('partPaid', 'part-paid')}`);
  }
  await getText(page, 'History').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-history');

  for (const [button, name] of [
    ['Record payment', 'payment'],
    ['Remind', 'reminder'],
    ['More actions', 'actions'],
  ] as const) {
    await getButton(page, button).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `invoice-${name}-sheet`);
    await getButton(page, 'Dismiss').click({ position: { x: 10, y: 4 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  const goOnline = await goOffline(page);
  await captureScreen(page, 'invoice-offline');
  await goOnline();

  await openApp(page, account, `/customers/${book.paid.customerId}`);
  await expect(getText(page, 'Outstanding')).toBeVisible();
  await captureScreen(page, 'customer');
});

test('invoice editor', async ({ page, account }) => {
  await addInvoiceBook(account);
  await openApp(page, account, '/invoices/new');
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Add at least one item.')).toBeVisible();
  await captureScreen(page, 'invoice-editor-errors');

  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await expect(getText(page, 'Lagoon Hotel')).toBeVisible();
  await captureScreen(page, 'invoice-editor-customers');
  await page.getByRole('button', { name: 'New customer' }).click();
  await captureScreen(page, 'invoice-editor-new-customer');
  await getButton(page.getByRole('dialog'), 'Back').click();
  await page.getByRole('button', { name: 'Bello Interiors' }).click();

  await getButton(page, 'Add item').click();
  await expect(getText(page, 'Hemming and delivery')).toBeVisible();
  await captureScreen(page, 'invoice-editor-item');
  await getText(page, 'Hemming and delivery').click();
  await getButton(page, 'Add to invoice').click();
  await addItem(page, 'Adire curtain fabric', '12', '12500');
  await page.getByRole('radio', { name: 'Rate' }).click();
  await getField(page, 'Tax rate').fill('7.5');
  await getField(page, 'Note').fill(CONTENT.note);
  await getText(page, 'Customer').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoice-editor');

  await getButton(page, 'Send invoice').click();
  await expect(getButton(page, 'Send email')).toBeVisible();
  await captureScreen(page, 'invoice-send-sheet');
});

test('queued drafts', async ({ page, account }) => {
  await addInvoiceBook(account);
  await openApp(page, account, '/invoices');
  await expect(getText(page, 'Lagoon Hotel')).toBeVisible();
  const reconnect = await disconnectServer(page);
  await getButton(page, 'New invoice').click();
  await chooseCustomer(page, 'Tunde Studio');
  await addItem(page, 'Table linen', '3', '15000');
  await captureScreen(page, 'invoice-editor-offline');
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Will sync')).toBeVisible();
  await captureScreen(page, 'invoices-offline');

  await page.goto('/customers');
  await getButton(page, 'New customer').click();
  await getField(page, 'Name').fill('Zainab Events');
  await getField(page, 'Phone').fill('0911 000 012');
  await captureScreen(page, 'customer-editor-offline');
  await getButton(page, 'Save customer').click();
  await reconnect();
  await expect(getText(page, 'Not synced')).toBeVisible();
  await captureScreen(page, 'customers-rejected');
  await getText(page, 'Not synced').click();
  await expect(getText(page, 'This customer couldn’t sync')).toBeVisible();
  await captureScreen(page, 'customer-editor-rejected');
});
