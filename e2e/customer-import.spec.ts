import { dropResponses, expect, getButton, getText, openApp, test } from './support';
import { chooseFile, CUSTOMER_FILE } from './support/customerImport';

test('imports a spreadsheet and lists its new customers', async ({ page, account }) => {
  await openApp(page, account, '/customers');
  await getButton(page, 'Import from CSV').click();
  await chooseFile(page, CUSTOMER_FILE);

  await getButton(page, 'Add 2 customers').click();
  await getButton(page, 'See customers').click();

  await expect(page.getByRole('button', { name: /Mensah, Efua/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Ọláyínká/ })).toBeVisible();
});

test('gives the row and the reason of each omitted row', async ({ page, account }) => {
  await openApp(page, account, '/customers/import');
  await chooseFile(page, CUSTOMER_FILE);

  await page.getByRole('radio', { name: 'Duplicates · 1' }).click();
  await expect(getText(page, 'Same email as row 4.')).toBeVisible();
  await page.getByRole('radio', { name: 'Problems · 1' }).click();
  await expect(getText(page, 'Row 7 · Tunde Studio')).toBeVisible();
  await expect(page.getByText(/shortened the phone number/)).toBeVisible();
});

test('shows the first result when a lost confirmation is repeated', async ({ page, account }) => {
  await openApp(page, account, '/customers/import');
  await chooseFile(page, CUSTOMER_FILE);
  const restoreResponses = await dropResponses(page, /customer-imports$/);
  const failure = page.waitForEvent('requestfailed');
  await getButton(page, 'Add 2 customers').click();
  await failure;
  await restoreResponses();

  await getButton(page, 'Add 2 customers').click();

  await expect(getText(page, '2 customers added')).toBeVisible();
});

test('says how to save a file that is in another encoding', async ({ page, account }) => {
  await openApp(page, account, '/customers/import');

  await chooseFile(page, Buffer.from('Name\nAdèle', 'latin1'));

  await expect(page.getByText(/choose Save As, then “CSV UTF-8”/)).toBeVisible();
});

test('refuses a file over 5 MB', async ({ page, account }) => {
  await openApp(page, account, '/customers/import');

  await chooseFile(page, Buffer.alloc(5 * 1024 * 1024 + 1));

  await expect(page.getByText(/larger than 5 MB/)).toBeVisible();
});
