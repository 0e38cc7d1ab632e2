import { cancelInvoice } from '../../src/services/api/generated';
import {
  API_URL,
  captureScreen,
  createAccount,
  createEmail,
  getButton,
  test,
  waitForEmail,
} from '../support';
import { addPaymentLink, expectHeading, payByCard, submitCheckout } from '../support/checkout';
import { addSentInvoice } from '../support/invoices';

const CURTAIN_ORDER = {
  items: [
    { description: 'Adire curtain fabric', quantity: 12, unitPriceMinor: 1_250_000 },
    { description: 'Hemming and delivery', quantity: 1, unitPriceMinor: 2_000_000 },
  ],
  tax: { type: 'rate', basisPoints: 750 } as const,
};

test('invoice checkout', async ({ page, account }) => {
  const payUrl = (await addSentInvoice(account, CURTAIN_ORDER)).payUrl!;
  const email = createEmail();
  await page.goto(payUrl);
  await captureScreen(page, 'checkout-invoice');

  await submitCheckout(page, { 'Email for your receipt': email });
  await captureScreen(page, 'checkout-stand-in');
  await getButton(page, 'Decline payment').click();
  await expectHeading(page, 'Payment failed');
  await captureScreen(page, 'checkout-failed');

  await page.getByRole('link', { name: 'Try again' }).click();
  await page.getByRole('radio', { name: 'Bank transfer' }).check();
  await submitCheckout(page);
  await expectHeading(page, 'Waiting for your payment');
  await captureScreen(page, 'checkout-pending');
  const pendingUrl = page.url();

  await page.context().clearCookies();
  await page.goto(payUrl);
  await captureScreen(page, 'checkout-reserved');

  await page.goto(pendingUrl);
  await page.getByRole('link', { name: 'Pay in the test checkout' }).click();
  await getButton(page, 'Approve payment').click();
  await expectHeading(page, 'Payment received');
  await captureScreen(page, 'checkout-paid');

  await page.goto(payUrl);
  await captureScreen(page, 'checkout-invoice-paid');

  await page.goto('about:blank');
  await page.setContent((await waitForEmail(email, /Your receipt/)).html);
  await captureScreen(page, 'email-receipt');
});

test('part payment and cancellation', async ({ page, account }) => {
  const invoice = await addSentInvoice(account, {
    allowsPartPayments: true,
    note: 'Thank you for your order',
  });
  await page.goto(invoice.payUrl!);
  await payByCard(page, { 'Amount in NGN': '50,000' });
  await captureScreen(page, 'checkout-part-paid');
  await page.getByRole('link', { name: 'Back to the invoice' }).click();
  await captureScreen(page, 'checkout-part-payment');

  await cancelInvoice({
    headers: account.headers,
    path: { ...account.path, invoiceId: invoice.id },
  });
  await page.reload();
  await captureScreen(page, 'checkout-cancelled');
});

test('link checkout', async ({ page }) => {
  const account = await createAccount({
    businessName: 'Ọláyínká Ṣóbọ̀wálé & Kwabena Ɔpɔku International Textiles Ltd',
  });
  const link = await addPaymentLink(account, {
    amountMinor: 99_999_999_999,
    currency: 'NGN',
    maxUses: 1,
  });
  await page.goto(link.url);
  await captureScreen(page, 'checkout-link');
  await payByCard(page, { 'Your name': 'Hannah Weber' });
  await page.goto(link.url);
  await captureScreen(page, 'checkout-link-unavailable');

  await page.goto((await addPaymentLink(account, { amountMinor: null })).url);
  await submitCheckout(page, { 'Amount in EUR': '1,2,3', 'Email for your receipt': 'hannah@' });
  await captureScreen(page, 'checkout-errors');

  await page.goto(`${API_URL}/l/unknown`);
  await captureScreen(page, 'checkout-unknown');
});
