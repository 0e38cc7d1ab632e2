import type { Page } from '@playwright/test';
import {
  createQuote,
  createSchedule,
  createTransfer,
  getBalances,
  lookUpRecipient,
  updateApprovalPolicy,
  type CreateScheduleData,
  type Schedule,
  type Transfer,
} from '../../src/services/api/generated';
import { addDays, toLocalDateTime } from '../../src/utils/dates';
import { createMoneyHeaders, PIN, postDevRoute, type Account } from './api';
import { getButton, getField } from './app';

/** The fake rail derives the holder's name from the last digit, and the outcome from the last four. */
export const BANK_ACCOUNTS = {
  accraCotton: { country: 'GH', bankCode: 'GH001', accountNumber: '1234567730' },
  kanoDyeWorks: { country: 'NG', bankCode: 'NG001', accountNumber: '0123456782' },
  swiftCouriers: { country: 'NG', bankCode: 'NG002', accountNumber: '0123456783' },
  marinaProperties: { country: 'NG', bankCode: 'NG004', accountNumber: '0123456785' },
  closed: { country: 'NG', bankCode: 'NG001', accountNumber: '0123450102' },
  slow: { country: 'NG', bankCode: 'NG001', accountNumber: '0123450105' },
};

type Payee = Account | typeof BANK_ACCOUNTS.closed;

type ScheduleOptions = Partial<CreateScheduleData['body']> & { daysAhead?: number };

export async function getServerTime(): Promise<string> {
  return (await postDevRoute<{ now: string }>('clock/advance', { minutes: 0 })).now;
}

/** Other tests advance the server's clock, and the app derives "today" from the browser's. */
export async function alignBrowserClock(page: Page): Promise<void> {
  await page.clock.setSystemTime(await getServerTime());
}

/** Moves the server's clock to the next `hour`:00 in Africa/Lagos, and runs the due work. */
export async function advanceToHour(hour: number): Promise<void> {
  const [currentHour = 0, currentMinute = 0] = toLocalDateTime(
    await getServerTime(),
    'Africa/Lagos',
  )
    .time.split(':')
    .map(Number);
  const minutes = ((hour - currentHour) * 60 - currentMinute + 1440) % 1440 || 1440;
  await postDevRoute('clock/advance', { minutes });
  await postDevRoute('jobs/run');
}

async function createQuoteId(
  { headers, path }: Account,
  payee: Payee,
  amountMinor: number,
): Promise<string> {
  const body =
    'handle' in payee
      ? ({ type: 'business', handle: payee.handle } as const)
      : ({ type: 'bank', ...payee } as const);
  const recipientId = (await lookUpRecipient({ headers, path, body })).data.id;
  return (await createQuote({ headers, path, body: { recipientId, amountMinor, currency: 'NGN' } }))
    .data.id;
}

export async function addTransfer(
  account: Account,
  payee: Payee,
  amountMinor: number,
  note?: string,
): Promise<Transfer> {
  const body = { quoteId: await createQuoteId(account, payee, amountMinor), note, pin: PIN };
  return (await createTransfer({ headers: createMoneyHeaders(account), path: account.path, body }))
    .data;
}

/** Monthly at 09:00 from tomorrow, unless `options` say otherwise. */
export async function addSchedule(
  account: Account,
  payee: Payee,
  amountMinor: number,
  { daysAhead = 1, ...overrides }: ScheduleOptions = {},
): Promise<Schedule> {
  const startDate = addDays(toLocalDateTime(await getServerTime(), 'Africa/Lagos').date, daysAhead);
  const quoteId = await createQuoteId(account, payee, amountMinor);
  const body = {
    quoteId,
    pin: PIN,
    frequency: 'monthly' as const,
    startDate,
    localTime: '09:00',
    ...overrides,
  };
  return (await createSchedule({ headers: createMoneyHeaders(account), path: account.path, body }))
    .data;
}

export async function requireApprovalFrom(
  { headers, path }: Account,
  amountMinor: number,
): Promise<void> {
  const thresholds = [{ currency: 'NGN' as const, amountMinor }];
  await updateApprovalPolicy({
    headers,
    path,
    body: { isRequiredForSchedules: false, thresholds, pin: PIN },
  });
}

export async function getAvailableMinor({ headers, path }: Account): Promise<number> {
  return (await getBalances({ headers, path })).data.items[0]!.availableMinor;
}

export async function enterAmount(page: Page, text: string, label = 'You send'): Promise<void> {
  await getField(page, label).fill(text);
  await getField(page, label).blur();
}

/** Sets the Date field to today and the Time field to `time`. */
export async function chooseTimeToday(page: Page, time: string): Promise<void> {
  const [year, month, day] = toLocalDateTime(await getServerTime(), 'Africa/Lagos')
    .date.split('-')
    .map(Number);
  await page.getByRole('button', { name: 'Date, ' }).click();
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month! - 1}-${day}`).click();
  await page.getByRole('button', { name: 'Time, ' }).click();
  await page.getByLabel('toggle keyboard').click();
  for (const [index, digits] of time.split(':').entries()) {
    await page.locator('[aria-modal=true] input').nth(index).fill(digits);
  }
  await getButton(page, 'Done').click();
}
