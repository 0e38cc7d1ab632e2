import { updateProfile } from '../../src/services/api/generated';
import {
  API_URL,
  captureScreen,
  createAccount,
  expect,
  getButton,
  getText,
  goOffline,
  openApp,
  postDevRoute,
  test,
  type Account,
} from '../support';
import { fillReport } from '../support/reportSample';
import {
  addMoney,
  addRefund,
  addSettlementAccount,
  receiveInvoicePayment,
  receiveLatePayment,
  runNextSettlement,
} from '../support/settlements';
import { addTeamMember } from '../support/team';
import { addTransfer, alignBrowserClock, BANK_ACCOUNTS } from '../support/transfers';

const LONG_NAME = 'Adébáyọ̀ Ọláyínká Ṣóbọ̀wálé Interiors and Furnishings Limited';

test.beforeEach(({ page }) => alignBrowserClock(page));

async function addActivity(account: Account): Promise<void> {
  await updateProfile({ headers: account.headers, body: { displayName: 'Amara Okafor' } });
  await postDevRoute(`businesses/${account.businessId}/verify`);
  await addSettlementAccount(account);
  await addMoney(account, 137_956_050);
  await addTransfer(account, BANK_ACCOUNTS.closed, 9_500_000);
  await addTransfer(account, BANK_ACCOUNTS.slow, 9_500_000);
  await receiveInvoicePayment(account, { amountMinor: 1_250_000, payerName: 'Hannah Weber' });
  await receiveInvoicePayment(account, { amountMinor: 18_275_000 });
}

test('home', async ({ page, account }) => {
  await openApp(page, account);
  await expect(getText(page, 'No payments yet')).toBeVisible();
  await captureScreen(page, 'home-first-run');

  await addActivity(account);
  await openApp(page, account);
  await expect(getText(page, 'Bello Interiors')).toBeVisible();
  await captureScreen(page, 'home');

  const reconnect = await goOffline(page);
  await captureScreen(page, 'home-offline');
  await reconnect();

  await openApp(page, await addTeamMember(account, 'Sales', 'Chidi Eze'));
  await expect(getText(page, 'Last 7 days')).toBeVisible();
  await captureScreen(page, 'home-sales');

  await receiveInvoicePayment(account, { amountMinor: 24_000, currency: 'EUR' });
  await openApp(page, account);
  await getButton(page, 'Currency, NGN').click();
  await expect(page.getByRole('radio', { name: 'Euro' })).toBeVisible();
  await captureScreen(page, 'home-currencies');
});

test('home of an agent with long values', async ({ page }) => {
  const account = await createAccount({ businessName: LONG_NAME });
  await postDevRoute(`businesses/${account.businessId}/agent`);
  await receiveInvoicePayment(account, { amountMinor: 99_999_999_999, payerName: LONG_NAME });
  await openApp(page, account);
  await expect(getText(page, 'Collected in store today')).toBeVisible();
  await captureScreen(page, 'home-agent');

  await openApp(page, account, '/transactions');
  await expect(getText(page, '+₦999,999,999.99')).toBeVisible();
  await captureScreen(page, 'transactions-long');

  await getText(page, '+₦999,999,999.99').click();
  await expect(getText(page, 'Waiting for a bank account')).toBeVisible();
  await captureScreen(page, 'transaction-long');
});

test('transactions', async ({ page, account }) => {
  await openApp(page, account, '/transactions');
  await expect(getText(page, 'No transactions yet')).toBeVisible();
  await captureScreen(page, 'transactions-empty');

  await addActivity(account);
  await openApp(page, account, '/transactions');
  await expect(getText(page, 'Bello Interiors')).toBeVisible();
  await captureScreen(page, 'transactions');

  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: 'NGN' }).click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureScreen(page, 'transactions-filters');

  await getButton(page, 'Apply').click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'transactions-no-results');

  await getButton(page, 'Show all').click();
  const reconnect = await goOffline(page);
  await captureScreen(page, 'transactions-offline');
  await reconnect();
});

test('transaction detail', async ({ page, account }) => {
  await addActivity(account);
  for (const [rowText, name] of [
    ['Bello Interiors', 'transaction-payment'],
    ['Processing', 'transaction-transfer'],
    ['Failed', 'transaction-failed'],
  ] as const) {
    await openApp(page, account, '/transactions');
    await getText(page, rowText).click();
    await expect(getText(page, 'Reference')).toBeVisible();
    await captureScreen(page, name);
  }

  await openApp(
    page,
    account,
    `/transactions/${await receiveLatePayment(account, { amountMinor: 4_500_000 })}`,
  );
  await expect(getButton(page, 'Keep')).toBeVisible();
  await captureScreen(page, 'transaction-held');

  const paymentId = await receiveInvoicePayment(account, { amountMinor: 6_000_000 });
  await addRefund(account, paymentId, 1_500_000);
  await runNextSettlement();
  await alignBrowserClock(page);
  await openApp(page, account, `/transactions/${paymentId}`);
  await getButton(page, 'See the settlement').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transaction-settled');
});

test('reports', async ({ page, account }) => {
  await openApp(page, account, '/reports');
  await expect(getText(page, /^Nothing was collected/)).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await page.route(`${API_URL}/**/report?*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: fillReport(await response.json()) });
  });
  await openApp(page, account, '/reports');
  await expect(getText(page, '+18%')).toBeVisible();
  await captureScreen(page, 'reports');

  await page.getByRole('radio', { name: 'Customer' }).click();
  await getText(page, 'Over 90 days late').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-breakdown');

  await getButton(page, 'See each day').click();
  await expect(getText(page, /^Compared with/)).toBeVisible();
  await captureScreen(page, 'reports-figures');

  await openApp(page, await addTeamMember(account, 'Sales'), '/reports');
  await expect(getText(page, 'Your role can’t open this')).toBeVisible();
  await captureScreen(page, 'reports-no-permission');
});
