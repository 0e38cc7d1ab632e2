import { getReminderSettings, listTransactions } from '../src/services/api/generated';
import {
  createEmail,
  expect,
  getButton,
  getText,
  openApp,
  postDevRoute,
  test,
  waitForEmail,
} from './support';
import { expectHeading, openPayerPage, payByCard, submitCheckout } from './support/checkout';
import { addSentInvoice } from './support/invoices';

test(
  'a payer pays an invoice through the stand-in checkout',
  { tag: '@acceptance-04' },
  async ({ page, account }) => {
    const invoice = await addSentInvoice(account);
    await openApp(page, account, `/invoices/${invoice.id}`);
    await expect(getButton(page, 'Mark paid')).toBeVisible();

    await payByCard(await openPayerPage(page, invoice.payUrl!, { javaScriptEnabled: false }));

    await expect(getButton(page, 'Mark paid')).toBeHidden();
    await expect(getText(page, 'Paid').first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Paid online' })).toContainText('₦150,000.00');
    const { data } = await listTransactions({ headers: account.headers, path: account.path });
    expect(data.items).toMatchObject([
      { source: 'invoice', sourceId: invoice.id, status: 'success' },
    ]);
  },
);

test('a payer retries after a decline and receives a receipt', async ({ page, account }) => {
  const email = createEmail();
  await page.goto((await addSentInvoice(account)).payUrl!);
  await submitCheckout(page, { 'Email for your receipt': email });
  await getButton(page, 'Decline payment').click();
  await expectHeading(page, 'Payment failed');

  await page.getByRole('link', { name: 'Try again' }).click();
  await payByCard(page);

  await waitForEmail(email, /Your receipt from Okafor Textiles for ₦150,000\.00/);
});

test('a payer leaves a bank transfer to pay by USSD, without JavaScript', async ({
  page,
  account,
}) => {
  const { payUrl } = await addSentInvoice(account);
  const payerPage = await openPayerPage(page, payUrl!, { javaScriptEnabled: false });
  await payerPage.getByRole('radio', { name: 'Bank transfer' }).check();
  await submitCheckout(payerPage);

  await getButton(payerPage, 'Pay another way').click();
  await payerPage.getByRole('radio', { name: 'USSD' }).check();
  await submitCheckout(payerPage);
  await payerPage.getByRole('link', { name: 'Pay in the test checkout' }).click();
  await getButton(payerPage, 'Approve payment').click();

  await expectHeading(payerPage, 'Payment received');
});

test('the pending page shows the payment when it arrives', async ({ page, account }) => {
  await page.goto((await addSentInvoice(account)).payUrl!);
  await page.getByRole('radio', { name: 'Bank transfer' }).check();
  await submitCheckout(page);
  await expectHeading(page, 'Waiting for your payment');

  await postDevRoute(`rail/charges/${page.url().split('/').at(-1)}`);

  await expectHeading(page, 'Payment received');
});

test('a payer downloads the invoice as a PDF', async ({ page, account }) => {
  await page.goto((await addSentInvoice(account)).payUrl!);
  const download = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download the invoice as a PDF' }).click();

  expect((await download).suggestedFilename()).toBe('INV-0001.pdf');
});

test('the merchant shares the invoice as a PDF', async ({ page, account }) => {
  await openApp(page, account, `/invoices/${(await addSentInvoice(account)).id}`);

  await getButton(page, 'Share PDF').click();

  await expect
    .poll(() => page.evaluate(() => fakeDevice.getEvents().at(-1)))
    .toMatchObject({ type: 'sharedFile', text: expect.stringMatching(/^%PDF-/) });
});

test('the owner turns on automatic reminders', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await page.getByRole('button', { name: 'Invoice reminders' }).click();

  await page.getByRole('switch', { name: 'After the due date' }).click();
  await getButton(page, 'Increase Days after').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Reminders saved')).toBeVisible();
  const { data } = await getReminderSettings({ headers: account.headers, path: account.path });
  expect(data).toEqual({ daysBefore: null, remindsOnDueDate: false, daysAfter: 4 });
});
