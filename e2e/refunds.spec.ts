import {
  dropResponses,
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  slideToConfirm,
  test,
} from './support';
import {
  addSettlementAccount,
  completeNewestDeposit,
  receiveInvoicePayment,
  receiveLatePayment,
  runNextSettlement,
} from './support/settlements';

test('a payment is refunded in part', async ({ page, account }) => {
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await openApp(page, account, `/transactions/${paymentId}`);

  await getButton(page, 'Refund').click();
  await getField(page, 'Amount to refund').fill('40,000');
  await expect(getText(page, '₦39,400.00')).toBeVisible();
  await slideToConfirm(page);
  await enterPin(page);

  await expect(getText(page, 'to Bello Interiors')).toBeVisible();
  await getButton(page, 'Back').filter({ visible: true }).click();
  await expect(getText(page, 'Part refunded').first()).toBeVisible();
});

test('a refund that the balances cannot cover goes through after Add money', async ({
  page,
  account,
}) => {
  await addSettlementAccount(account);
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await runNextSettlement();
  await openApp(page, account, `/transactions/${paymentId}/refund`);
  await expect(getText(page, 'Your balance is ₦98,500.00 short')).toBeVisible();

  await getButton(page, 'Add money').click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Copy account number')).toBeVisible();
  await completeNewestDeposit(account);
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Slide to refund ₦100,000.00')).toBeVisible();
  await slideToConfirm(page);
  await enterPin(page);

  await expect(getText(page, 'to Bello Interiors')).toBeVisible();
});

test('a refund whose response is lost is shown, not repeated', async ({ page, account }) => {
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await openApp(page, account, `/transactions/${paymentId}/refund`);
  await getField(page, 'Amount to refund').fill('40000');
  await dropResponses(page, /refunds$/);

  await slideToConfirm(page);
  await enterPin(page);

  await expect(getText(page, 'to Bello Interiors')).toBeVisible();
  await openApp(page, account, '/balances');
  await expect(getText(page, '₦59,100.00')).toBeVisible();
});

test('a late payment is held until it is kept', async ({ page, account }) => {
  await addSettlementAccount(account);
  await receiveLatePayment(account, { amountMinor: 10_000_000 });
  await openApp(page, account, '/balances');

  await getButton(page, /Bello Interiors.*On hold/).click();
  await getButton(page, 'Keep').click();
  await getButton(page, 'Keep it').click();

  await expect(getText(page, 'Refund or keep this payment')).toHaveCount(0);
  await expect(getText(page, /Settles to/)).toBeVisible();
});
