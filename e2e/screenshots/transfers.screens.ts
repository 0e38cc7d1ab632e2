import type { Page } from '@playwright/test';
import {
  captureScreen,
  chooseOption,
  createAccount,
  expect,
  failRequests,
  getButton,
  getField,
  getText,
  goOffline,
  holdRequests,
  openApp,
  slideToConfirm,
  test,
} from '../support';
import { addMoney, addSettlementAccount } from '../support/settlements';
import { addTeamMember } from '../support/team';
import {
  addSchedule,
  addTransfer,
  advanceToHour,
  alignBrowserClock,
  BANK_ACCOUNTS,
  enterAmount,
  requireApprovalFrom,
} from '../support/transfers';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé and Daughters International Textiles Ltd';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test.beforeEach(({ page }) => alignBrowserClock(page));

test('transfer form', async ({ page, account }) => {
  await addMoney(account, 128_556_050);
  await addTransfer(account, BANK_ACCOUNTS.kanoDyeWorks, 49_000);
  await addTransfer(account, BANK_ACCOUNTS.accraCotton, 49_505);
  await openApp(page, account, '/transfer');
  await captureWithText(page, 'Accra Cotton Ltd', 'transfer-recipient');

  await getText(page, 'Accra Cotton Ltd').click();
  const releaseQuote = await holdRequests(page, /quotes$/);
  await enterAmount(page, '250000');
  await captureWithText(page, 'Getting the price…', 'transfer-quote-loading');
  await releaseQuote();
  await getField(page, 'Note').fill('January cotton order');
  await captureWithText(page, 'GH₵2,000.00', 'transfer-quote');
  await slideToConfirm(page);
  await captureWithText(page, 'Enter your PIN', 'transfer-pin');

  await page.reload();
  await enterAmount(page, '999999999.99');
  await captureWithText(page, 'Not enough in your balance', 'transfer-short');
  const restoreQuotes = await failRequests(page, /quotes$/);
  await enterAmount(page, '1000');
  await captureWithText(page, 'We couldn’t get the price', 'transfer-quote-error');
  await restoreQuotes();
  await getButton(page, 'Try again').click();
  await page.getByRole('radio', { name: 'Repeat' }).click();
  await getText(page, 'Next runs, at 09:00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-repeat');
  await page.getByRole('radio', { name: 'Now' }).click();
  await goOffline(page);
  await captureScreen(page, 'transfer-offline');
});

test('recipients', async ({ page, account }) => {
  await openApp(page, account, '/recipients');
  await captureWithText(page, 'No recipients yet', 'recipients-empty');
  await getButton(page, 'Add a recipient').first().click();
  await page.getByRole('radio', { name: 'Tillwell user' }).click();
  await getField(page, 'Handle').fill('nobody');
  await getButton(page, 'Save recipient').click();
  await captureWithText(page, 'No business has the handle @nobody.', 'recipient-unknown-handle');
  await page.getByRole('radio', { name: 'Bank account' }).click();
  await chooseOption(page, 'Bank', 'Niger Bank');
  await getField(page, 'Account number').fill(BANK_ACCOUNTS.kanoDyeWorks.accountNumber);
  await captureWithText(page, 'Kano Dye Works', 'recipient-bank');

  await addSchedule(account, BANK_ACCOUNTS.accraCotton, 100_000, { daysAhead: 2 });
  await addSchedule(account, await createAccount({ businessName: LONG_NAME }), 100_000, {
    daysAhead: 2,
  });
  await getButton(page, 'Save recipient').click();
  await captureWithText(page, 'Accra Cotton Ltd', 'recipients');
  await getButton(page, 'Options for Kano Dye Works').click();
  await captureWithText(page, 'Remove from saved', 'recipient-options');
});

test('transfer results', async ({ page, account }) => {
  await addMoney(account, 128_456_050);
  const results = [
    [BANK_ACCOUNTS.accraCotton, 'Sent', 'transfer-sent'],
    [BANK_ACCOUNTS.slow, 'Processing', 'transfer-processing'],
    [BANK_ACCOUNTS.closed, 'Failed', 'transfer-failed'],
  ] as const;
  for (const [payee, status, name] of results) {
    const { id } = await addTransfer(account, payee, 25_000_000, 'January cotton order');
    await openApp(page, account, `/transfers/${id}`);
    await captureWithText(page, status, name);
  }
});

test('withdraw', async ({ page, account }) => {
  await addMoney(account, 128_456_050);
  await openApp(page, account, '/withdraw');
  await captureWithText(page, 'No NGN bank account yet', 'withdraw-no-account');

  await addSettlementAccount(account);
  await page.reload();
  await getButton(page, 'Withdraw all').click();
  await captureWithText(page, 'You receive', 'withdraw');
});

test('schedule list states', async ({ page, account }) => {
  const releaseList = await holdRequests(page, /schedules$/);
  await openApp(page, account, '/schedules');
  await captureWithText(page, 'Upcoming', 'schedules-loading');
  await releaseList();
  await captureWithText(page, 'Nothing scheduled', 'schedules-empty');
  await failRequests(page, /schedules$/);
  await page.getByRole('radio', { name: 'Paused' }).click();
  await captureWithText(page, 'We couldn’t load this', 'schedules-error');
  await openApp(page, await addTeamMember(account, 'Sales'), '/approvals');
  await captureWithText(page, 'Your role can’t open this', 'schedules-no-permission');
});

test('schedules and approvals', async ({ page, account }) => {
  const finance = await addTeamMember(account, 'Finance', 'Chidi Eze');
  await addMoney(account, 128_456_050);
  await addSchedule(account, BANK_ACCOUNTS.kanoDyeWorks, 20_000_000, {
    frequency: 'once',
    daysAhead: 3,
  });
  await addSchedule(account, await createAccount({ businessName: LONG_NAME }), 5_000_000, {
    frequency: 'weekly',
    daysAhead: 4,
  });
  await addSchedule(account, BANK_ACCOUNTS.marinaProperties, 105_000_000, {
    daysAhead: 20,
    note: 'Warehouse rent',
  });
  await requireApprovalFrom(account, 7_500_000);
  await addSchedule(finance, BANK_ACCOUNTS.swiftCouriers, 7_500_000, { daysAhead: 22 });
  const transfer = await addTransfer(
    finance,
    BANK_ACCOUNTS.accraCotton,
    25_000_000,
    'January cotton order',
  );

  await openApp(page, account, '/schedules');
  await captureWithText(page, /^You may be/, 'schedules');
  await getText(page, /^You may be/).click();
  await captureWithText(page, 'Your balance may run short', 'schedules-shortfall');
  await page.reload();
  await getText(page, 'Warehouse rent').click();
  await captureWithText(page, 'It hasn’t run yet.', 'schedule');
  await getButton(page, 'Edit').click();
  await captureWithText(page, /^Slide to ask/, 'schedule-editor');

  await openApp(page, account, '/approvals');
  await captureWithText(page, 'Swift Couriers', 'approvals');
  await getText(page, 'Swift Couriers').click();
  await captureWithText(page, 'Slide to approve', 'approval-schedule');
  await openApp(page, finance, `/transfers/${transfer.id}`);
  await captureWithText(page, 'Waiting for an approver', 'transfer-waiting');
  await openApp(page, account, `/transfers/${transfer.id}`);
  await captureWithText(page, 'Slide to approve and send', 'approval-transfer');
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('We paid this one last week');
  await captureScreen(page, 'approval-reject');
  await getButton(page, 'Reject request').click();
  await captureWithText(page, 'Rejected', 'transfer-rejected');
  await openApp(page, account, '/approval-policy');
  await captureWithText(page, 'Large amounts', 'approval-policy');
});

test('schedule paused by failed runs', async ({ page, account }) => {
  await advanceToHour(10);
  const { id } = await addSchedule(account, BANK_ACCOUNTS.accraCotton, 5_000_000, {
    frequency: 'daily',
  });
  for (let runCount = 0; runCount < 3; runCount++) await advanceToHour(9);
  await alignBrowserClock(page);
  await openApp(page, account, `/schedules/${id}`);
  await captureWithText(page, 'Failed', 'schedule-paused');
});
