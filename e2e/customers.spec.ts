import { expect, getButton, getField, getText, openApp, test } from './support';
import { addCustomer, addSentInvoice } from './support/invoices';

test('adds a customer after correcting a phone number', async ({ page, account }) => {
  await openApp(page, account, '/customers');
  await getButton(page, 'Add a customer').click();
  await getField(page, 'Name').fill('Lagoon Hotel');
  await getField(page, 'Phone').fill('0911 000 012');
  await getButton(page, 'Save customer').click();
  await expect(getText(page, 'That isn’t a valid phone number for Nigeria.')).toBeVisible();

  await getField(page, 'Phone').fill('0911 000 0123');
  await getButton(page, 'Save customer').click();

  await expect(getText(page, 'No invoices for this customer yet.')).toBeVisible();
  await expect(getText(page, '+2349110000123')).toBeVisible();
});

test('shows an edit in the list', async ({ page, account }) => {
  await addCustomer(account);
  await openApp(page, account, '/customers');
  await page.getByRole('button', { name: 'Bello Interiors' }).click();
  await getButton(page, 'Edit customer').click();
  await getField(page, 'Name').fill('Bello & Sons');
  await getButton(page, 'Save customer').click();
  await expect(getButton(page, 'Edit customer')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: 'Bello & Sons' })).toBeVisible();
});

test('finds a name without its diacritics', async ({ page, account }) => {
  await addCustomer(account);
  await addCustomer(account, { name: 'Ọláyínká Ṣóbọ̀wálé' });
  await openApp(page, account, '/customers');
  await page.getByRole('searchbox').fill('olayinka');

  await expect(page.getByRole('button', { name: /@bello/ })).toHaveText([/Ọláyínká/]);
});

test('opens an invoice from its customer', async ({ page, account }) => {
  const { customerId } = await addSentInvoice(account);
  await openApp(page, account, `/customers/${customerId}`);
  await page.getByRole('button', { name: 'INV-0001' }).click();

  await expect(getText(page, 'Invoice INV-0001')).toBeVisible();
});
