import { getTransfer } from '../src/services/api/generated';
import {
  enterPin,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  slideToConfirm,
  test,
} from './support';
import { addMoney } from './support/settlements';
import { addTeamMember } from './support/team';
import {
  addSchedule,
  addTransfer,
  advanceToHour,
  alignBrowserClock,
  BANK_ACCOUNTS,
  chooseTimeToday,
  enterAmount,
  getAvailableMinor,
  requireApprovalFrom,
} from './support/transfers';

const { kanoDyeWorks } = BANK_ACCOUNTS;

test('rejects a time 2 minutes ahead', { tag: '@acceptance-07' }, async ({ page, account }) => {
  const { recipientId } = await addSchedule(account, kanoDyeWorks, 100_000, { daysAhead: 9 });
  await advanceToHour(10);
  await alignBrowserClock(page);
  await openApp(page, account, `/transfer?recipientId=${recipientId}`);
  await enterAmount(page, '1000');

  await page.getByRole('radio', { name: 'Later' }).click();
  await chooseTimeToday(page, '10:02');

  await expect(getText(page, 'Choose a time at least 5 minutes from now.')).toBeVisible();
  await expect(getButton(page, 'Check the date and time')).toBeDisabled();
});

test(
  'fails a monthly run that lacks funds and keeps the next one',
  { tag: '@acceptance-08' },
  async ({ page, account }) => {
    await advanceToHour(10);
    await addSchedule(account, kanoDyeWorks, 100_000);

    await advanceToHour(9);

    await alignBrowserClock(page);
    await openApp(page, account, '/notifications');
    await getText(page, 'Scheduled transfer failed').click();
    await expect(getText(page, 'Your balance was ₦1,010.00 short.')).toBeVisible();
    await getText(page, 'See the schedule').click();
    await expect(getText(page, 'Failed')).toBeVisible();
    await expect(getText(page, 'Scheduled')).toBeVisible();
    await expect(getText(page, 'Next runs')).toBeVisible();
  },
);

test('creates a weekly schedule', async ({ page, account }) => {
  await addMoney(account, 5_000_000);
  await addTransfer(account, kanoDyeWorks, 100_000);
  await alignBrowserClock(page);
  await openApp(page, account, '/schedules');

  await getButton(page, 'Schedule a transfer').first().click();
  await getText(page, 'Kano Dye Works').click();
  await enterAmount(page, '2000');
  await page.getByRole('radio', { name: 'Repeat' }).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expect(getText(page, 'Next runs, at 09:00')).toBeVisible();
  await slideToConfirm(page);
  await enterPin(page);
  await expect(getText(page, 'It hasn’t run yet.')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, /^Weekly · next/)).toBeVisible();
});

test('edits, pauses, resumes and cancels a schedule', async ({ page, account }) => {
  const { id } = await addSchedule(account, kanoDyeWorks, 100_000, { daysAhead: 2 });
  await openApp(page, account, `/schedules/${id}`);

  await getButton(page, 'Edit').click();
  await enterAmount(page, '3000');
  await expect(getText(page, 'Slide to schedule ₦3,010.00')).toBeVisible();
  await slideToConfirm(page);
  await enterPin(page);
  await expect(getText(page, 'Total each run').locator('..')).toContainText('₦3,010.00');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').click();
  await expect(getText(page, 'Scheduled')).toBeVisible();
  await getButton(page, 'Cancel schedule').click();
  await getButton(
    page.getByRole('alertdialog').or(page.getByRole('dialog')),
    'Cancel schedule',
  ).click();

  await expect(getText(page, 'Cancelled')).toBeVisible();
});

test('offers to add the money that the coming runs lack', async ({ page, account }) => {
  await addSchedule(account, kanoDyeWorks, 100_000, { daysAhead: 5, note: 'Warehouse rent' });
  await openApp(page, account, '/schedules');

  await getText(page, 'You may be ₦1,010.00 short').click();
  await getButton(page, 'Add money').click();

  await expect(getField(page, 'Amount to add')).toHaveValue('1010.00');
});

test.describe('approvals', () => {
  test('holds a transfer under a new policy until Finance approves it', async ({
    page,
    account,
  }) => {
    const finance = await addTeamMember(account, 'Finance');
    await addMoney(account, 5_000_000);
    await openApp(page, account, '/approval-policy');
    await getButton(page, 'Add a limit').click();
    await getField(page, 'Needs approval from').fill('1000');
    await getButton(page, 'Save policy').click();
    await enterPin(page);
    await expect(getText(page, 'Approval policy saved')).toBeVisible();
    await addTransfer(account, kanoDyeWorks, 100_000);

    await openApp(page, finance, '/schedules');
    await page.getByRole('radio', { name: 'Needs approval · 1' }).click();
    await getText(page, 'Kano Dye Works').click();
    await slideToConfirm(page);
    await enterPin(page);

    await expect(getText(page, 'Sent')).toBeVisible();
    expect(await getAvailableMinor(account)).toBe(4_899_000);
  });

  test('rejects a request with a reason', async ({ page, account }) => {
    const finance = await addTeamMember(account, 'Finance', 'Chidi Eze');
    await requireApprovalFrom(account, 100_000);
    const { id: transferId } = await addTransfer(account, kanoDyeWorks, 100_000);
    await openApp(page, finance, `/transfers/${transferId}`);

    await getButton(page, 'Reject').click();
    await getField(page, 'Reason').fill('Already paid');
    await getButton(page, 'Reject request').click();

    await expect(getText(page, 'Rejected by Chidi Eze')).toBeVisible();
    const { data } = await getTransfer({
      headers: account.headers,
      path: { ...account.path, transferId },
    });
    expect(data.approval?.rejectionReason).toBe('Already paid');
  });
});
