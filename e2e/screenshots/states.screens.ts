import { randomUUID } from 'node:crypto';
import {
  captureSmallScreen,
  expect,
  failRequests,
  getText,
  goOffline,
  holdRequests,
  openApp,
  test,
} from '../support';

// No request reaches the server, so a detail screen needs no record.
const ID = randomUUID();
const BUSINESS_REQUESTS = /^\/v1\/businesses\//;

/** Every list and detail screen of a business that has a deep link. */
const SCREENS = {
  home: '/',
  transactions: '/transactions',
  transaction: `/transactions/${ID}`,
  invoices: '/invoices',
  invoice: `/invoices/${ID}`,
  'repeat-invoices': '/repeat-invoices',
  'repeat-invoice': `/repeat-invoices/${ID}`,
  customers: '/customers',
  customer: `/customers/${ID}`,
  'payment-links': '/payment-links',
  'payment-link': `/payment-links/${ID}`,
  'quick-charge': `/quick-charges/${ID}`,
  balances: '/balances',
  statement: '/balances/NGN/statement',
  deposit: `/deposits/${ID}`,
  settlements: '/settlements',
  settlement: `/settlements/${ID}`,
  'settlement-accounts': '/settlement-accounts',
  transfer: `/transfers/${ID}`,
  recipients: '/recipients',
  schedules: '/schedules',
  schedule: `/schedules/${ID}`,
  approvals: '/approvals',
  'top-ups': '/top-ups',
  'top-up': `/top-ups/${ID}`,
  locations: '/locations',
  location: `/locations/${ID}`,
  terminals: '/terminals',
  terminal: `/terminals/${ID}`,
  reports: '/reports',
  team: '/team',
  'team-member': `/team/members/${ID}`,
  roles: '/roles',
  role: `/roles/${ID}`,
  activity: '/activity',
  notifications: '/notifications',
  verification: '/verification',
};

const FAILURES = [
  { state: 'error', status: 500, title: 'We couldn’t load this' },
  { state: 'no-permission', status: 403, title: 'Your role can’t open this' },
] as const;

test('loading and offline states', async ({ page, account }) => {
  await holdRequests(page, BUSINESS_REQUESTS);
  for (const [name, path] of Object.entries(SCREENS)) {
    await openApp(page, account, path);
    // The app shows a progress bar while it starts too, but no button.
    await expect(page.getByRole('button').first()).toBeVisible();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureSmallScreen(page, `states/loading-${name}`);

    const goOnline = await goOffline(page);
    await expect.soft(getText(page, 'Not saved on this phone'), name).toBeVisible();
    await captureSmallScreen(page, `states/offline-${name}`);
    await goOnline();
  }
});

for (const { state, status, title } of FAILURES) {
  test(`${state} states`, async ({ page, account }) => {
    await failRequests(page, BUSINESS_REQUESTS, status);
    for (const [name, path] of Object.entries(SCREENS)) {
      await openApp(page, account, path);
      await expect.soft(getText(page, title), name).toBeVisible();
      await captureSmallScreen(page, `states/${state}-${name}`);
    }
  });
}
