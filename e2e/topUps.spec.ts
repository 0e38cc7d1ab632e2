import type { Page } from '@playwright/test';
import { getBalances } from '../src/services/api/generated';
import {
  chooseOption,
  dropResponses,
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  openApp,
  slideToConfirm,
  test,
  type Account,
} from './support';
import { getRecipient, sendAirtime } from './support/inStore';
import { addMoney } from './support/settlements';

async function getAvailableMinor({ headers, path }: Account) {
  return (await getBalances({ headers, path })).data.items[0]!.availableMinor;
}

async function fillRecipients(page: Page, recipients: [phone: string, amount: string][]) {
  for (const [index, [phone, amount]] of recipients.entries()) {
    if (index > 0) await getButton(page, 'Add another number').click();
    await getField(getRecipient(page, index + 1), 'Phone number').fill(phone);
    await getField(getRecipient(page, index + 1), 'Amount').fill(amount);
  }
}

test.beforeEach(({ account }) => addMoney(account, 2_000_000));

test(
  'allows five rows and refunds the one that fails',
  { tag: '@acceptance-09' },
  async ({ page, account }) => {
    await openApp(page, account);
    await getButton(page, 'Airtime & data').click();

    await fillRecipients(page, [
      ['0803 555 0141', '2000'],
      ['0802 555 0177', '2500'],
      ['0805 555 0102', '1500'],
      ['0806 555 0163', '2000'],
      ['0808 555 0119', '2000'],
    ]);
    await expect(getButton(page, 'Add another number')).toBeDisabled();
    await slideToConfirm(page);
    await enterPin(page);

    await expect(getText(page, '4 of 5 sent')).toBeVisible();
    await expect(getText(page, '₦1,500.00 is back in your balance')).toBeVisible();
    expect(await getAvailableMinor(account)).toBe(2_000_000 - 850_000);
  },
);

test('sends a data bundle at its price', async ({ page, account }) => {
  await openApp(page, account, '/top-up');

  await getField(page, 'Phone number').fill('+234 802 555 0177');
  await chooseOption(page, 'Product', '3 GB, 30 days');
  await slideToConfirm(page);
  await enterPin(page);

  await expect(getText(page, 'Airtel · 3 GB, 30 days')).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(1_750_000);
});

test('sends the remaining rows after one is removed', async ({ page, account }) => {
  await openApp(page, account, '/top-up');
  await fillRecipients(page, [
    ['0803 555 0141', '1000'],
    ['0802 555 0177', '2000'],
    ['0805 555 0163', '4000'],
  ]);

  await getButton(page, 'Remove Recipient 2').click();
  await slideToConfirm(page);
  await enterPin(page);

  await expect(getText(page, 'Glo · Airtime')).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(1_500_000);
});

test('retries only the failed row, with a corrected number', async ({ page, account }) => {
  const batchId = await sendAirtime(account, ['0803 555 0141', '0803 555 0102']);
  await openApp(page, account, `/top-ups/${batchId}`);

  await getButton(page, 'Retry failed').click();
  await expect(getField(page, 'Phone number')).toHaveValue('0803 555 0102');
  await getField(page, 'Phone number').fill('0803 555 0120');
  await slideToConfirm(page);
  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'Sent', exact: true })).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(1_600_000);
});

test('shows the outcome, and charges once, after a lost response', async ({ page, account }) => {
  await openApp(page, account, '/top-up');
  await fillRecipients(page, [['0803 555 0141', '2000']]);
  await dropResponses(page, /top-ups$/);

  await slideToConfirm(page);
  await enterPin(page);

  await expect(page.getByRole('heading', { name: 'Sent', exact: true })).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(1_800_000);
});

test('is disabled offline', async ({ page, account }) => {
  await openApp(page, account, '/top-up');
  await fillRecipients(page, [['0803 555 0141', '2000']]);

  await goOffline(page);

  await expect(getText(page, 'Reconnect to send')).toBeVisible();
});
