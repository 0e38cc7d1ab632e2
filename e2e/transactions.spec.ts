import { listTransactions } from '../src/services/api/generated';
import { API_URL, expect, getButton, getText, openApp, test } from './support';
import { exportCsvLines } from './support/feed';
import {
  addMoney,
  addSettlementAccount,
  receiveInvoicePayment,
  runNextSettlement,
} from './support/settlements';

test.describe('with payments in two currencies', () => {
  test.beforeEach(async ({ page, account }) => {
    await receiveInvoicePayment(account, { amountMinor: 18_275_000 });
    await receiveInvoicePayment(account, {
      amountMinor: 24_000,
      currency: 'EUR',
      payerName: 'Hannah Weber',
    });
    await addMoney(account, 5_000_000);
    await openApp(page, account, '/transactions');
    await expect(getText(page, 'Hannah Weber')).toBeVisible();
  });

  test('finds a payment by its amount', async ({ page }) => {
    await page.getByRole('searchbox').fill('182,750');
    await expect(getText(page, 'Hannah Weber')).toBeHidden();
    await expect(getText(page, 'Bello Interiors')).toBeVisible();
  });

  test('filters by type', async ({ page }) => {
    await page.getByRole('radio', { name: 'Money added' }).click();
    await expect(getText(page, 'Hannah Weber')).toBeHidden();
    await expect(getText(page, '+₦50,000.00')).toBeVisible();
  });

  test('exports the rows that the filters leave', async ({ page }) => {
    await getButton(page, 'Filters').click();
    await page.getByRole('radio', { name: 'EUR' }).click();
    await page.getByRole('radio', { name: 'Successful' }).click();
    await getButton(page, 'Apply').click();
    await expect(getText(page, 'Bello Interiors')).toBeHidden();

    const [, ...rows] = await exportCsvLines(page);

    expect(rows).toEqual([expect.stringMatching(/Hannah Weber.*,EUR,240\.00,/)]);
  });

  test('shares a payment’s receipt as an image', async ({ page }) => {
    await getText(page, 'Bello Interiors').click();
    await getButton(page, 'Share receipt').click();
    await expect
      .poll(() => page.evaluate(() => fakeDevice.getEvents()))
      .toContainEqual({
        type: 'sharedFile',
        file: expect.objectContaining({ mimeType: 'image/png' }),
      });
  });
});

test('mounts only the visible part of 10,000 rows', async ({ page, account }) => {
  await addMoney(account, 100);
  const [row] = (await listTransactions({ headers: account.headers, path: account.path })).data
    .items;
  const items = Array.from({ length: 10_000 }, (_, index) => ({
    ...row,
    id: `${index}`,
    counterpartyName: `Payer ${index}`,
  }));
  await page.route(`${API_URL}/**/transactions`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await openApp(page, account, '/transactions');
  await getText(page, 'Payer 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getText(page, 'Payer 9999')).toBeVisible({ timeout: 1000 });
  }).toPass();

  expect(await page.getByText(/^Payer \d+$/).count()).toBeLessThan(100);
});

test('leads from a payment to the settlement that paid it out', async ({ page, account }) => {
  await addSettlementAccount(account);
  const paymentId = await receiveInvoicePayment(account, { amountMinor: 1_000_000 });
  await runNextSettlement();
  await openApp(page, account, `/transactions/${paymentId}`);

  await expect(getText(page, 'Settled to Niger Bank •••• 2291')).toBeVisible();
  await getButton(page, 'See the settlement').click();

  expect((await exportCsvLines(page)).slice(1)).toEqual([
    expect.stringMatching(/,10000\.00,-150\.00,9850\.00$/),
  ]);
});
