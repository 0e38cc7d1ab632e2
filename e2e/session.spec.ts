import { signOut } from '../src/services/api/generated';
import {
  disconnectServer,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  PASSWORD,
  test,
  waitForPersistedText,
} from './support';

test('signs in with a password and stays signed in after a restart', async ({ page, account }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, account.businessName)).toBeVisible();

  await page.reload();

  await expect(getText(page, account.businessName)).toBeVisible();
});

test('returns to Welcome with the reason when the session was revoked', async ({
  page,
  account,
}) => {
  await signOut({ headers: account.headers });

  await openApp(page, account);

  await expect(getText(page, /Your session has ended/)).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('starts from the cache without the server, and recovers by itself', async ({
  page,
  account,
}) => {
  await openApp(page, account);
  await waitForPersistedText(page, account.businessName);
  await waitForPersistedText(page, 'Nigeria');
  const reconnect = await disconnectServer(page);

  await page.reload();
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await expect(getText(page, account.businessName)).toBeVisible();

  await reconnect();
  await expect(getText(page, 'You’re offline')).toBeHidden();
});

test('opens a deep link above Home', async ({ page, account }) => {
  await openApp(page, account, '/menu');
  await expect(getText(page, 'Owner')).toBeVisible();

  await getButton(page, 'Home').click();

  await expect(getText(page, account.businessName)).toBeVisible();
});
