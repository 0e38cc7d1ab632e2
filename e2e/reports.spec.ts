import { expect, getText, openApp, test } from './support';
import { openPayerPage, payByCard } from './support/checkout';
import { exportCsvLines } from './support/feed';
import { addSentInvoice } from './support/invoices';
import { receiveInvoicePayment } from './support/settlements';

test('finds an invoice’s two part payments in the report and the export', async ({
  page,
  account,
}) => {
  const invoice = await addSentInvoice(account, { allowsPartPayments: true });
  for (const amount of ['100,000', '50,000']) {
    await payByCard(await openPayerPage(page, invoice.payUrl!), { 'Amount in NGN': amount });
  }

  await openApp(page, account, '/invoices');
  expect((await exportCsvLines(page)).slice(1)).toEqual([
    expect.stringMatching(/^INV-0001,Paid,.*,150000\.00,150000\.00,0\.00$/),
  ]);

  await openApp(page, account, '/reports');
  await expect(getText(page, /^2 payments/)).toBeVisible();
  await page.getByRole('radio', { name: 'Customer' }).click();
  await expect(page.getByRole('button', { name: 'Bello Interiors' })).toContainText('₦150,000.00');
  expect((await exportCsvLines(page)).slice(1)).toEqual([
    expect.stringMatching(/INV-0001.*,NGN,50000\.00,/),
    expect.stringMatching(/INV-0001.*,NGN,100000\.00,/),
  ]);
});

test('shows the value of the bar that is touched', async ({ page, account }) => {
  await receiveInvoicePayment(account, { amountMinor: 1_000_000 });
  await openApp(page, account, '/reports');
  const chart = page.getByRole('slider', { name: 'Collected by day' });
  await expect(chart).toHaveAttribute('aria-valuetext', /: ₦10,000\.00\./);

  await chart.click({ position: { x: 2, y: 50 } });

  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await expect(chart).toHaveAttribute('aria-valuetext', /: ₦0\.00\./);
});

test('leads from receivables of one age to their invoices', async ({ page, account }) => {
  await addSentInvoice(account, { dueDate: '2099-01-01' });
  await openApp(page, account, '/reports');

  await page.getByRole('button', { name: 'Not due yet' }).click();

  await expect(getText(page, /INV-0001/)).toBeVisible();
});
