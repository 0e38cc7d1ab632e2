import { API_URL, captureScreen, expect, getText, openApp, test } from '../support';
import { addPaymentLink, expectHeading } from '../support/checkout';
import { API_URL_WITHOUT_RAIL, startServerWithoutRail } from '../support/serverWithoutRail';
import { addMoney, addSettlementAccount } from '../support/settlements';

const SCREENS = {
  'quick-charge': '/quick-charges/new',
  'tap-to-pay': '/tap-to-pay',
  'top-up': '/top-up',
  'add-money': '/add-money',
  'settlement-account': '/settlement-accounts/new',
  transfer: '/transfer',
  withdraw: '/withdraw',
  'request-terminals': '/request-terminals',
};

let stopServer: (() => void) | undefined;
test.afterEach(() => stopServer?.());

test('app and checkout without a payment provider', async ({ page, account }) => {
  await addSettlementAccount(account);
  await addMoney(account, 5_000_000);
  const link = await addPaymentLink(account);
  // Started after the set-up, because its worker would send the sign-up code to its own inbox.
  stopServer = await startServerWithoutRail();
  await page.route(`${API_URL}/v1/**`, (route) =>
    route.continue({ url: route.request().url().replace(API_URL, API_URL_WITHOUT_RAIL) }),
  );

  const screens = { ...SCREENS, 'payment-link': `/payment-links/${link.id}` };
  for (const [name, path] of Object.entries(screens)) {
    await openApp(page, account, path);
    await expect(getText(page, /no payment provider is connected/i)).toBeVisible();
    await captureScreen(page, `no-rail-${name}`);
  }

  await page.goto(link.url.replace(API_URL, API_URL_WITHOUT_RAIL));
  await expectHeading(page, 'Online payment isn’t available yet');
  await captureScreen(page, 'no-rail-checkout');
});
