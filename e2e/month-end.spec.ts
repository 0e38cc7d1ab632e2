import { expect, getButton, getText, openApp, test } from './support';
import { exportCsvLines } from './support/feed';
import { receiveInvoicePayment } from './support/settlements';
import { addTeamMember } from './support/team';
import { alignBrowserClock } from './support/transfers';

test.beforeEach(async ({ page, account }) => {
  await receiveInvoicePayment(account, { amountMinor: 1_000_000 });
  await alignBrowserClock(page);
  await openApp(page, await addTeamMember(account, 'Finance'));
  await getButton(page, 'Menu').click();
});

test('a Finance member exports a calendar month from Reports', async ({ page }) => {
  await getButton(page, 'Reports').click();

  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(getText(page, /^0 payments/)).toBeVisible();
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(getText(page, /^1 payment · 1 /)).toBeVisible();

  expect((await exportCsvLines(page)).slice(1)).toEqual([expect.stringContaining(',10000.00,')]);
});

test('a Finance member limits the statement to a calendar month', async ({ page }) => {
  await getButton(page, 'Balances').click();
  await getButton(page, 'NGN statement').click();
  await page.getByRole('radio', { name: 'Pending' }).click();

  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await page.getByRole('radio', { name: 'This month' }).click();
  await expect(getText(page, '+₦9,850.00')).toBeVisible();
});
