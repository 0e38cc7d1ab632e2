import { expect, getButton, getField, getText, openApp, test, waitForEmail } from './support';
import { addCustomer, addItem, addSentInvoice, chooseCustomer } from './support/invoices';
import { addRepeatInvoice, advanceDays } from './support/repeatInvoices';
import { alignBrowserClock } from './support/transfers';

test.beforeEach(({ page }) => alignBrowserClock(page));

test('sets up a weekly invoice, which is emailed on its date', async ({ page, account }) => {
  const customer = await addCustomer(account);
  await openApp(page, account, '/repeat-invoices');
  await getButton(page, 'Set one up').click();
  await chooseCustomer(page, customer.name);
  await addItem(page, 'Linen service', '2', '4500');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await getButton(page, 'Start repeating').click();
  await expect(getText(page, 'None has been sent yet.')).toBeVisible();

  await advanceDays(2);
  await page.reload();

  await expect(page.getByRole('button', { name: /₦9,000.00 INV-0001/ })).toBeVisible();
  await waitForEmail(customer.email!, /INV-0001/);
});

test('repeats an existing invoice', async ({ page, account }) => {
  const invoice = await addSentInvoice(account);
  await openApp(page, account, `/invoices/${invoice.id}`);
  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /^Repeat/ }).click();

  await getButton(page, 'Start repeating').click();

  await expect(getText(page, 'to Bello Interiors')).toBeVisible();
  await expect(page.getByText(/^Monthly on the .*, 09:00$/)).toBeVisible();
});

test('shows an edit after saving', async ({ page, account }) => {
  const series = await addRepeatInvoice(account);
  await openApp(page, account, `/repeat-invoices/${series.id}`);
  await getButton(page, 'Edit').click();

  await getField(page, 'Days to pay').fill('30');
  await getButton(page, 'Save changes').click();

  await expect(getText(page, '30 days after it’s sent')).toBeVisible();
});

test('pauses and resumes', async ({ page, account }) => {
  const series = await addRepeatInvoice(account);
  await openApp(page, account, `/repeat-invoices/${series.id}`);

  await getButton(page, 'Pause').click();
  await expect(getText(page, 'Next invoices')).toBeHidden();
  await getButton(page, 'Resume').click();

  await expect(getText(page, 'Next invoices')).toBeVisible();
});

test('ends after a confirmation', async ({ page, account }) => {
  const series = await addRepeatInvoice(account);
  await openApp(page, account, `/repeat-invoices/${series.id}`);

  await getButton(page, 'End repeat invoice').click();
  await getButton(page, 'End it').click();

  await expect(getText(page, 'Ended')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
});
