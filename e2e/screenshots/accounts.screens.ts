import { createDeposit, updateProfile } from '../../src/services/api/generated';
import {
  captureScreen,
  createAccount,
  createEmail,
  createMoneyHeaders,
  expect,
  failRequests,
  getButton,
  getField,
  getText,
  goOffline,
  holdRequests,
  openApp,
  PASSWORD,
  postDevRoute,
  setDeviceSettings,
  test,
  type Account,
} from '../support';
import { addDevice, answerDialog, fillSignUpForm } from '../support/accounts';
import { addTeamMember } from '../support/team';

async function startDeposit(account: Account, amountMinor: number) {
  const body = { amountMinor, currency: 'NGN', method: 'bank_transfer' } as const;
  return (await createDeposit({ headers: createMoneyHeaders(account), path: account.path, body }))
    .data;
}

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Join a team')).toBeVisible();
  await captureScreen(page, 'welcome');

  await getButton(page, 'Create a business account').click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Enter your email.')).toBeVisible();
  await captureScreen(page, 'sign-up-errors');

  await fillSignUpForm(page, createEmail());
  await captureScreen(page, 'sign-up');

  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await getField(page, 'Code').fill('000000');
  await expect(getText(page, /That code is wrong/)).toBeVisible();
  await captureScreen(page, 'sign-up-code');
});

test('sign-in', async ({ page }) => {
  await page.goto('/join');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'join-team');

  await getButton(page, /Sign in$/).click();
  await expect(getButton(page, 'Forgot password?')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await getButton(page, 'Forgot password?').click();
  await expect(getField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'reset-password');
});

test('settings', async ({ page, account }) => {
  const body = { displayName: 'Amara Okafor', phone: '+2348030000123' };
  await updateProfile({ headers: account.headers, body });
  await addDevice(account, 'Samsung Galaxy A15');
  const screens = [
    ['settings', '/settings', 'Security'],
    ['profile', '/settings/profile', 'Your name'],
    ['change-password', '/settings/password', 'New password'],
    ['devices', '/settings/devices', 'Samsung Galaxy A15'],
    ['email-preferences', '/settings/emails', 'Approvals'],
    ['fees', '/settings/fees', 'Adding money'],
    ['plan', '/settings/plan', 'Growth'],
    ['biometrics-unavailable', '/settings/biometrics', 'Not set up on this phone'],
    ['change-pin', '/settings/pin', 'Current PIN'],
  ] as const;
  for (const [name, path, text] of screens) {
    await openApp(page, account, path);
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, name);
  }

  await getButton(page, 'Forgot PIN?').click();
  await expect(getField(page, 'Your password')).toBeVisible();
  await captureScreen(page, 'reset-pin');
});

test('biometrics', async ({ page, account }) => {
  await setDeviceSettings(page, { os: 'ios', hasBiometrics: true });
  await openApp(page, account, '/settings/biometrics');
  await expect(getButton(page, 'Turn on')).toBeVisible();
  await captureScreen(page, 'biometrics-offer');

  await getButton(page, 'Turn on').click();
  await expect(page.getByRole('switch', { name: 'Unlock with Face ID' })).toBeChecked();
  await captureScreen(page, 'biometrics');

  await page.getByRole('switch', { name: /Confirm payments/ }).click();
  await answerDialog(page, 'Save PIN');
  await expect(getButton(page, 'Forgot PIN?')).toBeVisible();
  await captureScreen(page, 'biometrics-pin');

  await setDeviceSettings(page, { os: 'ios', hasBiometrics: true, biometricResult: 'cancelled' });
  await page.reload();
  await expect(getButton(page, 'Unlock with Face ID')).toBeVisible();
  await captureScreen(page, 'locked');

  await getButton(page, 'Use your password').click();
  await captureScreen(page, 'locked-password');
});

test('notifications', async ({ page, account }) => {
  const release = await holdRequests(page, /notifications$/);
  await openApp(page, account, '/notifications');
  await expect(getButton(page, 'Email notifications')).toBeVisible();
  await captureScreen(page, 'notifications-loading');

  await release();
  await expect(getText(page, 'Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  const restore = await failRequests(page, /notifications$/);
  await openApp(page, account, '/notifications');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'notifications-error');

  await restore();
  await addTeamMember(account, 'Sales');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Mark all as read').click();
  await expect(getButton(page, 'Mark all as read')).toBeHidden();
  await postDevRoute(`businesses/${account.businessId}/verify`);
  await page.reload();
  await expect(getButton(page, /^Unread: /).first()).toBeVisible();
  await captureScreen(page, 'notifications');

  await goOffline(page);
  await captureScreen(page, 'notifications-offline');
});

test('deletion', async ({ page }) => {
  const account = await createAccount({
    businessName: 'Ọláyínká Ṣóbọ̀wálé and Daughters Textile Wholesalers Limited',
  });
  await openApp(page, await addTeamMember(account, 'Sales'), '/settings/delete-account');
  await getField(page, 'Your password').fill(PASSWORD);
  await captureScreen(page, 'delete-account');

  await openApp(page, account, '/settings/delete-account');
  await expect(getButton(page, 'Delete business')).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');

  await getButton(page, 'Delete business').click();
  await expect(getField(page, 'Your password')).toBeVisible();
  await captureScreen(page, 'delete-business');

  await postDevRoute(`rail/charges/${(await startDeposit(account, 99_999_999_999)).id}`);
  await startDeposit(account, 5_000_000);
  await openApp(page, account, '/settings/delete-business');
  await expect(getText(page, 'Not finished yet')).toBeVisible();
  await captureScreen(page, 'delete-business-blocked');
});

test('crash', async ({ page, account }) => {
  await page.route('**/v1/fees', (route) => route.fulfill({ json: { items: null } }));
  await openApp(page, account, '/settings/fees');
  await expect(getButton(page, 'Go back')).toBeVisible();
  await captureScreen(page, 'crash');
});
