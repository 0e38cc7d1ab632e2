import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createTransfer } from '../src/services/api/generated';
import {
  chooseOption,
  createAccount,
  createMoneyHeaders,
  dropResponses,
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  goOffline,
  holdRequests,
  openApp,
  PIN,
  postDevRoute,
  slideToConfirm,
  test,
  type Account,
} from './support';
import { addMoney, addSettlementAccount } from './support/settlements';
import { addTeamMember } from './support/team';
import { addTransfer, BANK_ACCOUNTS, enterAmount, getAvailableMinor } from './support/transfers';

const BALANCE_MINOR = 5_000_000;

/** Opens a ₦1,000.00 transfer to a new business, and returns that business. */
async function prepareTransfer(page: Page, sender: Account) {
  const receiver = await createAccount({ businessName: 'Tunde Studio' });
  await addMoney(sender, BALANCE_MINOR);
  await openApp(page, sender, `/transfer/${receiver.handle}`);
  await enterAmount(page, '1000');
  return receiver;
}

async function confirmWithPin(page: Page) {
  await slideToConfirm(page);
  await enterPin(page);
}

test(
  'hides Transfer from a Sales member and refuses the API call',
  { tag: '@acceptance-02' },
  async ({ page, account }) => {
    const sales = await addTeamMember(account, 'Sales');

    await openApp(page, sales);

    await expect(getButton(page, 'Request payment')).toBeVisible();
    await expect(getButton(page, 'Transfer')).toBeHidden();
    await expect(
      createTransfer({
        headers: createMoneyHeaders(sales),
        path: sales.path,
        body: { quoteId: randomUUID(), pin: PIN },
      }),
    ).rejects.toMatchObject({
      response: { status: 403, data: { code: 'permission_denied' } },
    });
  },
);

test(
  'sends 1,000 to another user without a fee',
  { tag: '@acceptance-06' },
  async ({ page, account }) => {
    const receiver = await createAccount({ businessName: 'Tunde Studio' });
    await addMoney(account, BALANCE_MINOR);
    await openApp(page, account);

    await getButton(page, 'Transfer').click();
    await page.getByRole('radio', { name: 'Tillwell user' }).click();
    await getText(page, 'Find by handle').click();
    await getField(page, 'Handle').fill(`@${receiver.handle}`);
    await getButton(page, 'Continue').click();
    await expect(getText(page, 'Tunde Studio')).toBeVisible();
    await enterAmount(page, '1,000');
    await expect(getText(page, 'Fee').locator('..')).toHaveText('Fee₦0.00');
    await confirmWithPin(page);

    await expect(getText(page, 'Sent')).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(getText(page, '₦49,000.00')).toBeVisible();
    await openApp(page, receiver);
    await expect(getText(page, '₦1,000.00')).toBeVisible();
  },
);

test(
  'disables the slider offline and dates the cached balance',
  { tag: '@acceptance-12' },
  async ({ page, account }) => {
    await addMoney(account, BALANCE_MINOR);
    await openApp(page, account);
    await expect(getText(page, '₦50,000.00')).toBeVisible();
    await goOffline(page);

    await getButton(page, 'Transfer').click();

    await expect(getButton(page, 'Reconnect to send')).toBeDisabled();
    await expect(getText(page, 'Available ₦50,000.00')).toBeVisible();
    await expect(getText(page, /^Last updated .*\d\d:\d\d$/)).toBeVisible();
  },
);

test('sends a converted transfer to a new bank account and shares its receipt', async ({
  page,
  account,
}) => {
  await addMoney(account, BALANCE_MINOR);
  await openApp(page, account, '/transfer');
  await enterAmount(page, '25000');

  await getText(page, 'New bank account').click();
  await chooseOption(page, 'Country', 'Ghana');
  await chooseOption(page, 'Bank', 'Volta Bank');
  await getField(page, 'Account number').fill(BANK_ACCOUNTS.accraCotton.accountNumber);
  await expect(getText(page, 'Accra Cotton Ltd')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'GH₵200.00')).toBeVisible();
  await confirmWithPin(page);
  await getButton(page, 'Share receipt').click();

  expect(await getAvailableMinor(account)).toBe(BALANCE_MINOR - 2_525_000);
  await expect
    .poll(() => page.evaluate(() => fakeDevice.getEvents()))
    .toContainEqual(expect.objectContaining({ type: 'sharedFile' }));
});

test('pays a recent recipient from the Recipients screen', async ({ page, account }) => {
  await addMoney(account, BALANCE_MINOR);
  await addTransfer(account, BANK_ACCOUNTS.closed, 100_000);
  await openApp(page, account, '/recipients');

  await getText(page, 'Kano Dye Works').click();
  await enterAmount(page, '1000');
  await confirmWithPin(page);

  await expect(getText(page, 'The receiving account is closed.')).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(BALANCE_MINOR);
});

test('refuses an expired quote and sends with the refreshed one', async ({ page, account }) => {
  const receiver = await prepareTransfer(page, account);
  await slideToConfirm(page);
  await postDevRoute('clock/advance', { minutes: 2 });
  await enterPin(page);
  await expect(getText(page, /^That quote expired/)).toBeVisible();

  await confirmWithPin(page);

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await getAvailableMinor(receiver)).toBe(100_000);
});

test('withdraws the whole balance', async ({ page, account }) => {
  await addMoney(account, BALANCE_MINOR);
  await addSettlementAccount(account);
  await openApp(page, account, '/balances');

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw all').click();
  await confirmWithPin(page);

  await expect(getText(page, 'Sent')).toBeVisible();
  expect(await getAvailableMinor(account)).toBe(0);
});

test.describe('recovery', () => {
  test('shows the sent transfer after its response is lost', async ({ page, account }) => {
    const receiver = await prepareTransfer(page, account);
    await dropResponses(page, /transfers$/);
    const releaseResolution = await holdRequests(page, /resolve$/);

    await confirmWithPin(page);
    await expect(page.getByRole('dialog', { name: 'Checking…' })).toBeVisible();
    await releaseResolution();

    await expect(getText(page, 'Sent')).toBeVisible();
    expect(await getAvailableMinor(receiver)).toBe(100_000);
  });

  test('shows the sent transfer after a restart during the request', async ({ page, account }) => {
    const receiver = await prepareTransfer(page, account);
    await page.route(/\/transfers$/, (route) => void route.fetch());
    await confirmWithPin(page);
    await expect.poll(() => getAvailableMinor(receiver)).toBe(100_000);

    await page.reload();

    await expect(getText(page, 'Sent')).toBeVisible();
    expect(await getAvailableMinor(account)).toBe(BALANCE_MINOR - 100_000);
  });

  test('voids a request that had not arrived before a restart', async ({ page, account }) => {
    const receiver = await prepareTransfer(page, account);
    await holdRequests(page, /transfers$/);
    const heldRequest = page.waitForRequest(/\/transfers$/);
    await confirmWithPin(page);
    const request = await heldRequest;

    await page.reload();
    await expect(getText(page, /no money moved/)).toBeVisible();

    const headers = {
      ...account.headers,
      'Idempotency-Key': request.headers()['idempotency-key']!,
    };
    await expect(
      createTransfer({ headers, path: account.path, body: request.postDataJSON() }),
    ).rejects.toMatchObject({ response: { status: 409 } });
    expect(await getAvailableMinor(receiver)).toBe(0);
  });
});
