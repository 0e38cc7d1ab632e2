import { disconnectServer, expect, getText, openApp, test, waitForPersistedText } from './support';
import { addMoney, receiveInvoicePayment } from './support/settlements';
import { addTeamMember } from './support/team';

test('shows a payment without a manual refresh', async ({ page, account }) => {
  await openApp(page, account);
  await expect(getText(page, 'No payments yet')).toBeVisible();

  await receiveInvoicePayment(account, { amountMinor: 18_275_000 });

  await expect(getText(page, '+₦182,750.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Collected today' })).toContainText('₦182,750.00');
});

test('draws from the cache when the server is unreachable at start', async ({ page, account }) => {
  await addMoney(account, 5_000_000);
  await openApp(page, account);
  await waitForPersistedText(page, '"availableMinor":5000000');

  await disconnectServer(page);
  await page.reload();

  await expect(getText(page, '₦50,000.00')).toBeVisible();
  await expect(getText(page, /^Last updated/)).toBeVisible();
});

test('shows a sales member the payments but no balance', async ({ page, account }) => {
  await addMoney(account, 5_000_000);
  await receiveInvoicePayment(account, { amountMinor: 1_000_000 });
  await openApp(page, await addTeamMember(account, 'Sales'));

  await expect(getText(page, '+₦10,000.00')).toBeVisible();
  await expect(page.getByText(/Available balance|50,000/)).toHaveCount(0);
});
