import { listSettlements } from '../../src/services/api/generated';
import {
  API_URL,
  captureScreen,
  chooseOption,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  test,
  type Account,
} from '../support';
import {
  ACCOUNT_NUMBERS,
  addMoney,
  addRefund,
  addSettlementAccount,
  completeNewestDeposit,
  receiveInvoicePayment,
  receiveLatePayment,
  runNextSettlement,
} from '../support/settlements';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé & Daughters Interior Furnishing Company Ltd';

/** A failed and a paid settlement, pending and held naira, and euros without an account. */
async function addHistory(account: Account): Promise<void> {
  await addSettlementAccount(account, { bankCode: 'NG002', accountNumber: ACCOUNT_NUMBERS.closed });
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 18_275_000 });
  await runNextSettlement();
  await addSettlementAccount(account, { isDefault: true });
  await receiveInvoicePayment(account, { amountMinor: 31_000_000, payerName: LONG_NAME });
  await addRefund(account, paymentId, 2_000_000);
  await runNextSettlement();
  await addMoney(account, 128_456_050);
  await receiveInvoicePayment(account, { amountMinor: 8_800_000, payerName: 'Tunde Studio' });
  await receiveInvoicePayment(account, {
    amountMinor: 24_000,
    currency: 'EUR',
    payerName: 'Hannah Weber',
  });
  await receiveLatePayment(account, { amountMinor: 4_500_000, payerName: 'Zainab Events' });
}

test('balances and statement', async ({ page, account }) => {
  await openApp(page, account, '/balances/NGN/statement');
  await expect(getText(page, 'Nothing here yet')).toBeVisible();
  await captureScreen(page, 'statement-empty');

  await addHistory(account);
  await openApp(page, account, '/balances');
  await expect(getText(page, 'Zainab Events')).toBeVisible();
  await captureScreen(page, 'balances');

  await getButton(page, 'NGN statement').click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await expect(getText(page, 'Tunde Studio')).toBeVisible();
  await captureScreen(page, 'statement');

  await goOffline(page);
  await captureScreen(page, 'statement-offline');
});

test('settlements', async ({ page, account }) => {
  await openApp(page, account, '/settlements');
  await expect(getText(page, 'No settlements yet')).toBeVisible();
  await captureScreen(page, 'settlements-empty');

  await addHistory(account);
  await openApp(page, account, '/settlements');
  await expect(getText(page, 'Paid')).toBeVisible();
  await captureScreen(page, 'settlements');

  const { headers, path } = account;
  for (const { id, status } of (await listSettlements({ headers, path })).data.items) {
    await openApp(page, account, `/settlements/${id}`);
    await expect(getText(page, 'In this settlement')).toBeVisible();
    await captureScreen(page, `settlement-${status}`);
  }
});

test('settlement that is processing, then returned', async ({ page, account }) => {
  await addSettlementAccount(account, { accountNumber: ACCOUNT_NUMBERS.slow });
  await receiveInvoicePayment(account, { amountMinor: 99_999_999_999, payerName: LONG_NAME });
  await runNextSettlement();
  const { headers, path } = account;
  const { id } = (await listSettlements({ headers, path })).data.items[0]!;
  await openApp(page, account, `/settlements/${id}`);
  await expect(getText(page, 'Processing')).toBeVisible();
  await captureScreen(page, 'settlement-processing');

  await page.goto(`${API_URL}/dev`);
  const newestPayout = page.getByRole('row', { name: /payout, / }).first();
  await getButton(newestPayout, 'Succeed').click();
  await getButton(newestPayout, 'Reverse').click();
  await expect(newestPayout).toContainText('reversed');
  await openApp(page, account, `/settlements/${id}`);
  await expect(getText(page, 'Returned')).toBeVisible();
  await captureScreen(page, 'settlement-reversed');
});

test('settlement accounts', async ({ page, account }) => {
  await addHistory(account);
  await openApp(page, account, '/settlement-accounts');
  await expect(getText(page, 'Add your EUR account')).toBeVisible();
  await captureScreen(page, 'settlement-accounts');

  await getButton(page, /Send to my bank/)
    .first()
    .click();
  await expect(page.getByRole('radio', { name: /Keep in my balance/ })).toBeVisible();
  await captureScreen(page, 'settlement-destination');

  await openApp(page, account, '/settlement-accounts/new');
  await chooseOption(page, 'Bank', 'Niger Bank');
  await getField(page, 'Account number').fill('0123450000');
  await expect(getText(page, 'Niger Bank has no account with this number.')).toBeVisible();
  await captureScreen(page, 'settlement-account-unknown');

  await getField(page, 'Account number').fill('012 345 7731');
  await expect(getText(page, 'Make it the default')).toBeVisible();
  await captureScreen(page, 'settlement-account-new');
});

test('refunds', async ({ page, account }) => {
  await addSettlementAccount(account);
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 18_275_000 });
  await openApp(page, account, `/transactions/${paymentId}/refund`);
  await expect(getText(page, 'They receive')).toBeVisible();
  await captureScreen(page, 'refund');

  await runNextSettlement();
  await receiveInvoicePayment(account, { amountMinor: 2_000_000 });
  await getField(page, 'Amount to refund').fill('50000');
  await expect(getText(page, /short$/)).toBeVisible();
  await captureScreen(page, 'refund-short');

  const latePaymentId = await receiveLatePayment(account, {
    amountMinor: 99_999_999_999,
    payerName: LONG_NAME,
  });
  await openApp(page, account, `/transactions/${latePaymentId}`);
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureScreen(page, 'refund-or-keep');

  await getButton(page, 'Refund').click();
  await expect(getText(page, 'They receive')).toBeVisible();
  await goOffline(page);
  await captureScreen(page, 'refund-offline');
});

test('add money', async ({ page, account }) => {
  await openApp(page, account, '/add-money');
  await getField(page, 'Amount to add').fill('250000');
  await page.getByRole('radio', { name: /Bank transfer/ }).click();
  await captureScreen(page, 'add-money');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Copy account number')).toBeVisible();
  await captureScreen(page, 'deposit-waiting');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel it').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'deposit-cancelled');

  await getButton(page, 'Try again').click();
  await page.getByRole('radio', { name: /Mobile money/ }).click();
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Open payment page')).toBeVisible();
  await captureScreen(page, 'deposit-mobile-money');

  await completeNewestDeposit(account);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'deposit-received');
});
