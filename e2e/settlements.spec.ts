import {
  chooseOption,
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
  waitForEmail,
} from './support';
import {
  ACCOUNT_NUMBERS,
  addRefund,
  addSettlementAccount,
  receiveInvoicePayment,
  runNextSettlement,
} from './support/settlements';

test('a settlement’s items add up to its payout', async ({ page, account }) => {
  await addSettlementAccount(account);
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await receiveInvoicePayment(account, { amountMinor: 2_000_000, payerName: 'Lagoon Hotel' });
  await addRefund(account, paymentId, 1_000_000);
  await runNextSettlement();

  await openApp(page, account, '/menu');
  await getButton(page, 'Settlements').click();
  await getButton(page, /₦108,350\.00.*Paid/).click();

  const expectedTexts = [
    '₦120,000.00',
    '−₦1,800.00',
    '₦108,350.00',
    '+₦98,500.00',
    '+₦19,700.00',
    '−₦9,850.00',
  ];
  for (const text of expectedTexts) await expect(getText(page, text).first()).toBeVisible();
});

test('adding the missing account releases the waiting money', async ({ page, account }) => {
  await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await runNextSettlement();
  await openApp(page, account, '/settlements');

  await getButton(page, /Add a bank account for NGN/).click();
  await chooseOption(page, 'Bank', 'Niger Bank');
  await getField(page, 'Account number').fill('012 345-2291');
  await expect(getText(page, 'Okafor Textiles')).toBeVisible();
  await getButton(page, 'Save account').click();
  await enterPin(page);

  await expect(getButton(page, /₦98,500\.00.*Niger Bank •••• 2291.*Paid/)).toBeVisible();
  await expect(getText(page, 'Add a bank account for NGN')).toHaveCount(0);
  await waitForEmail(account.email, /Your settlement details changed/);
});

test('a failed payout says why, and where its money is', async ({ page, account }) => {
  await addSettlementAccount(account, { accountNumber: ACCOUNT_NUMBERS.closed });
  await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await runNextSettlement();
  await openApp(page, account, '/settlements');

  await getButton(page, /Failed/).click();

  await expect(getText(page, 'The receiving account is closed.')).toBeVisible();
  await expect(getText(page, /went back to your pending balance/)).toBeVisible();
});

test('“Keep in my balance” makes settled sales available', async ({ page, account }) => {
  await receiveInvoicePayment(account, { amountMinor: 10_000_000 });
  await openApp(page, account, '/settlement-accounts');

  await getButton(page, /Send to my bank/).click();
  await page.getByRole('radio', { name: /Keep in my balance/ }).click();
  await enterPin(page);
  await expect(getText(page, 'Settlement setting saved')).toBeVisible();
  await runNextSettlement();

  await openApp(page, account, '/balances/NGN/statement');
  await expect(getButton(page, /Settlement.*\+₦98,500\.00/)).toBeVisible();
});

test('the default account can be replaced and then deleted', async ({ page, account }) => {
  await addSettlementAccount(account);
  await addSettlementAccount(account, { bankCode: 'NG002', accountNumber: '0123457730' });
  await openApp(page, account, '/settlement-accounts');

  await getButton(page, /Benue Trust/).click();
  await getButton(page, /Make default/).click();
  await enterPin(page);
  await expect(getButton(page, /Benue Trust.*Default/)).toBeVisible();
  await getButton(page, /Niger Bank/).click();
  await getButton(page, /Delete account/).click();
  await getButton(page, 'Delete').click();
  await enterPin(page);

  await expect(getText(page, 'Account deleted')).toBeVisible();
  await expect(getButton(page, /Niger Bank/)).toHaveCount(0);
});
