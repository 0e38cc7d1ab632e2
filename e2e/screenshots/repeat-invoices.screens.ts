import { saveCustomer } from '../../src/services/api/generated';
import {
  captureScreen,
  failRequests,
  getButton,
  getText,
  goOffline,
  holdRequests,
  openApp,
  test,
} from '../support';
import { addCustomer } from '../support/invoices';
import { addRepeatInvoice, advanceDays } from '../support/repeatInvoices';
import { alignBrowserClock } from '../support/transfers';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé & Daughters International Trading Company';
const LIST_REQUEST = /v1.*repeat-invoices/;

test('repeat invoices without data', async ({ page, account }) => {
  const releaseRequests = await holdRequests(page, LIST_REQUEST);
  await openApp(page, account, '/repeat-invoices');
  await page.getByRole('radio', { name: 'Active' }).waitFor();
  await captureScreen(page, 'repeat-invoices-loading');
  await releaseRequests();
  await getButton(page, 'Set one up').waitFor();
  await captureScreen(page, 'repeat-invoices-empty');

  await failRequests(page, LIST_REQUEST);
  await page.getByRole('radio', { name: 'Ended' }).click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'repeat-invoices-error');

  await getButton(page, 'New repeat invoice').click();
  await getButton(page, 'Start repeating').click();
  await captureScreen(page, 'repeat-invoice-editor-errors');
});

test('repeat invoices', async ({ page, account }) => {
  const { headers, path } = account;
  await addRepeatInvoice(account, { tax: { type: 'rate', basisPoints: 750 }, note: 'Thank you' });
  await addRepeatInvoice(account, {
    customerId: (await addCustomer(account, { name: LONG_NAME })).id,
    items: [{ description: LONG_NAME, quantity: 1, unitPriceMinor: 99_999_999_999 }],
  });
  const { customerId } = await addRepeatInvoice(account);
  await saveCustomer({
    headers,
    path: { ...path, customerId },
    body: { name: 'Tunde Studio', country: 'NG' },
  });
  await advanceDays(9);
  await alignBrowserClock(page);
  await openApp(page, account, '/repeat-invoices');
  await getText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'repeat-invoices');

  await page.getByRole('button', { name: /Bello Interiors/ }).click();
  await getText(page, 'Skipped').waitFor();
  await captureScreen(page, 'repeat-invoice');
  await getButton(page, 'End repeat invoice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'repeat-invoice-history');

  await getButton(page, 'Edit').click();
  await getButton(page, 'Save changes').waitFor();
  await captureScreen(page, 'repeat-invoice-editor');
  await page.getByText(/We email each invoice/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'repeat-invoice-editor-summary');

  await page.goto('/repeat-invoices');
  await page.getByRole('radio', { name: 'Paused' }).click();
  await page.getByRole('button', { name: /Tunde Studio/ }).click();
  await getButton(page, 'Resume').waitFor();
  await goOffline(page);
  await captureScreen(page, 'repeat-invoice-paused-offline');
});
