import type { Page } from '@playwright/test';
import { listCustomers, listInvoices } from '../src/services/api/generated';
import {
  disconnectServer,
  dropResponses,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  test,
  waitForPersistedText,
  type Account,
} from './support';
import { addItem, chooseCustomer } from './support/invoices';

const CUSTOMER_PATH = /customers\/[\w-]+$/;

async function queueCustomer(page: Page, name: string, phone = '') {
  await getButton(page, 'New customer').click();
  await getField(page, 'Name').fill(name);
  await getField(page, 'Phone').fill(phone);
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('button', { name })).toContainText('Will sync');
}

async function listCustomerNames({ headers, path }: Account) {
  return (await listCustomers({ headers, path })).data.items.map(({ name }) => name);
}

test('a customer and their invoice written offline sync once', async ({ page, account }) => {
  const { headers, path } = account;
  await openApp(page, account, '/customers');
  await waitForPersistedText(page, '"customers"');
  const reconnect = await disconnectServer(page);
  await queueCustomer(page, 'Kano Dye Works', '0911 000 012');
  await queueCustomer(page, 'Zainab Events');
  await page.goto('/invoices');
  await getButton(page, 'New invoice').click();
  await chooseCustomer(page, 'Zainab Events');
  await addItem(page, 'Table linen', '3', '15,000');
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Will sync')).toBeVisible();

  await page.reload();
  await expect(getText(page, 'Will sync')).toBeVisible();

  const { items: customers } = (await listCustomers({ headers, path })).data;
  expect(customers).toEqual([]);
  let isFirstResponse = true;
  await page.route(CUSTOMER_PATH, async (route) => {
    if (!isFirstResponse || route.request().postDataJSON().name !== 'Zainab Events')
      return route.fallback();
    isFirstResponse = false;
    await route.fetch();
    await route.abort();
  });
  await reconnect();
  await expect(getText(page, 'No number yet')).toBeVisible();

  expect(isFirstResponse).toBe(false);
  expect(await listCustomerNames(account)).toEqual(['Zainab Events']);
  expect((await listInvoices({ headers, path })).data.items).toMatchObject([
    { customerName: 'Zainab Events', status: 'draft', totalMinor: 4_500_000 },
  ]);
  await page.goto('/customers');
  await expect(page.getByRole('button', { name: 'Kano Dye Works' })).toContainText(
    'That isn’t a valid phone number for Nigeria.',
  );
});

test('a rejected customer syncs once it is corrected', async ({ page, account }) => {
  await openApp(page, account, '/customers');
  await expect(getText(page, 'No customers yet')).toBeVisible();
  const reconnect = await disconnectServer(page);
  await queueCustomer(page, 'Kano Dye Works', '0911 000 012');
  await reconnect();
  await getText(page, 'Not synced').click();

  await getField(page, 'Phone').fill('0911 000 0123');
  await getButton(page, 'Save customer').click();

  await expect(page.getByRole('button', { name: 'Kano Dye Works' })).toContainText(
    '+2349110000123',
  );
});

test('an edit after a lost response reaches the server', async ({ page, account }) => {
  await openApp(page, account, '/customers');
  const restoreResponses = await dropResponses(page, CUSTOMER_PATH);
  await queueCustomer(page, 'Zainab Event');
  await page.getByRole('button', { name: 'Zainab Event' }).click();
  await getField(page, 'Name').fill('Zainab Events Ltd');
  const goOnline = await goOffline(page);
  await getButton(page, 'Save customer').click();
  await expect(page.getByRole('button', { name: 'Zainab Events Ltd' })).toContainText('Will sync');
  expect(await listCustomerNames(account)).toEqual(['Zainab Event']);

  await restoreResponses();
  await goOnline();

  await expect.poll(() => listCustomerNames(account)).toEqual(['Zainab Events Ltd']);
});
