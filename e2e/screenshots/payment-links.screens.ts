import {
  captureScreen,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  postDevRoute,
  test,
} from '../support';
import {
  addPaymentLink,
  addQuickCharge,
  expectHeading,
  openPayerPage,
  payByCard,
  submitCheckout,
} from '../support/checkout';

test('no payment links', async ({ page, account }) => {
  await openApp(page, account, '/payment-links');
  await expect(getText(page, 'No payment links yet')).toBeVisible();
  await captureScreen(page, 'payment-links-empty');
});

test('payment links', async ({ page, account }) => {
  await addPaymentLink(account, { title: 'Studio donations', amountMinor: null, currency: 'USD' });
  const usedUpLink = await addPaymentLink(account, {
    title: 'The whole collection of hand-dyed adire cloth from last season',
    amountMinor: 99_999_999_999,
    currency: 'NGN',
    maxUses: 1,
  });
  const link = await addPaymentLink(account, { maxUses: 12 });
  await payByCard(await openPayerPage(page, usedUpLink.url), { 'Your name': 'Lagoon Hotel' });
  await payByCard(await openPayerPage(page, link.url), { 'Your name': 'Hannah Weber' });

  await openApp(page, account, `/payment-links/${usedUpLink.id}`);
  await expect(getText(page, 'Lagoon Hotel')).toBeVisible();
  await captureScreen(page, 'payment-link-used-up');

  await openApp(page, account, '/payment-links');
  await expect(getText(page, 'Studio donations')).toBeVisible();
  await captureScreen(page, 'payment-links');

  await getText(page, 'Adire workshop').click();
  await expect(getText(page, 'Hannah Weber')).toBeVisible();
  await captureScreen(page, 'payment-link');
  const goOnline = await goOffline(page);
  await captureScreen(page, 'payment-link-offline');
  await goOnline();

  await getButton(page, 'Edit link').click();
  await expect(getField(page, 'Payment limit')).toBeVisible();
  await captureScreen(page, 'payment-link-editor');

  await openApp(page, account, '/payment-links/new');
  await getButton(page, 'Create link').click();
  await expect(getText(page, 'Enter an amount.')).toBeVisible();
  await captureScreen(page, 'payment-link-editor-errors');
});

test('quick charge', async ({ page, account }) => {
  await openApp(page, account, '/quick-charges/new');
  await getField(page, 'Amount').fill('12500');
  await captureScreen(page, 'quick-charge');

  const charge = await addQuickCharge(account);
  await openApp(page, account, `/quick-charges/${charge.id}`);
  await expect(getText(page, 'Waiting for payment')).toBeVisible();
  await captureScreen(page, 'quick-charge-waiting');

  const payerPage = await openPayerPage(page, charge.url);
  await submitCheckout(payerPage);
  await getButton(payerPage, 'Decline payment').click();
  await expect(getText(page, 'Their payment failed')).toBeVisible();
  await captureScreen(page, 'quick-charge-failed');

  await payerPage.goto(charge.url);
  await payByCard(payerPage);
  await expectHeading(page, 'Paid');
  await captureScreen(page, 'quick-charge-paid');
});

test('cancelled and expired quick charges', async ({ page, account }) => {
  await openApp(page, account, `/quick-charges/${(await addQuickCharge(account)).id}`);
  await getButton(page, /^Cancel/).click();
  await getButton(page.getByRole('dialog'), 'Cancel charge').click();
  await expect(getText(page, 'Charge cancelled')).toBeVisible();
  await captureScreen(page, 'quick-charge-cancelled');

  const charge = await addQuickCharge(account);
  await postDevRoute('clock/advance', { minutes: 61 });
  await openApp(page, account, `/quick-charges/${charge.id}`);
  await expect(getText(page, 'This code has expired')).toBeVisible();
  await captureScreen(page, 'quick-charge-expired');

  await page.goto(charge.url);
  await expectHeading(page, 'This code has expired');
  await captureScreen(page, 'checkout-expired');
});

test('invoice reminders', async ({ page, account }) => {
  await openApp(page, account, '/settings/invoice-reminders');
  await page.getByRole('switch', { name: 'Before the due date' }).click();
  await captureScreen(page, 'invoice-reminders');
});
