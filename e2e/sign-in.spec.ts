import { getMe } from '../src/services/api/generated';
import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  PASSWORD,
  setDeviceSettings,
  test,
  waitForPersistedText,
} from './support';
import { answerDialog, enterEmailedCode, signInWithPassword } from './support/accounts';

test('signs in with an emailed code', async ({ page, account }) => {
  await page.goto('/sign-in');
  await page.getByRole('radio', { name: 'Emailed code' }).click();
  await getField(page, 'Email').fill(account.email);
  await getButton(page, 'Email me a code').click();

  await enterEmailedCode(page, account.email, /Sign in to Tillwell/);

  await expect(getText(page, account.businessName)).toBeVisible();
});

test('resets a forgotten password, which signs out the other device', async ({ page, account }) => {
  await page.goto('/');
  await signInWithPassword(page, account.email, 'forgotten');
  await expect(getText(page, 'That email and password don’t match.')).toBeVisible();

  await getButton(page, 'Forgot password?').click();
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Email me a code').click();
  await enterEmailedCode(page, account.email, /Reset your password/);

  await expect(getText(page, account.businessName)).toBeVisible();
  await expect(getMe({ headers: account.headers })).rejects.toThrow('session_expired');
});

test('signing out leaves no token or business data on the phone', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await waitForPersistedText(page, account.businessName);

  await getButton(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');

  await expect(getButton(page, 'Create a business account')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${account.token}|${account.businessName}|${account.email}`));
});

test('offers biometric unlock after sign-in, and falls back to the password on a restart', async ({
  page,
  account,
}) => {
  await setDeviceSettings(page, { os: 'ios', hasBiometrics: true });
  await page.goto('/');
  await signInWithPassword(page, account.email);
  await getButton(page, 'Turn on').click();
  await expect(getButton(page, 'Menu')).toBeVisible();

  await setDeviceSettings(page, { os: 'ios', hasBiometrics: true, biometricResult: 'failed' });
  await page.reload();
  await expect(getText(page, 'Tillwell is locked')).toBeVisible();
  await expect(getButton(page, 'Menu')).toBeHidden();

  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Unlock').click();
  await expect(getButton(page, 'Menu')).toBeVisible();
});
