import { getEmailPreferences, getMe, signIn, verifyPin } from '../src/services/api/generated';
import {
  chooseOption,
  createAccount,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  PASSWORD,
  PIN,
  postDevRoute,
  setDeviceSettings,
  test,
  waitForEmail,
} from './support';
import { addDevice, answerDialog, enterEmailedCode, fillNewPin } from './support/accounts';
import { addTeamMember } from './support/team';

const NEW_PIN = '7391';

test('shows a saved name in Settings', async ({ page, account }) => {
  await openApp(page, account, '/menu');
  await getButton(page, 'Settings').click();
  await getText(page, 'Add your name').click();

  await getField(page, 'Your name').fill('Amara Okafor');
  await getField(page, 'Phone (optional)').fill('0803 000 0123');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Amara Okafor/)).toBeVisible();
});

test('changes the password', async ({ page, account }) => {
  const password = 'a brand new password';
  await openApp(page, account, '/settings/password');

  await getField(page, 'Current password').fill(PASSWORD);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Change password').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  expect((await signIn({ body: { email: account.email, password } })).status).toBe(200);
});

test('sets the first PIN with the password', async ({ page }) => {
  const account = await createAccount({ hasPin: false });
  await openApp(page, account, '/settings/pin');

  await getField(page, 'Your password').fill(PASSWORD);
  await fillNewPin(page, NEW_PIN);
  await getButton(page, 'Save PIN').click();

  await expect(getText(page, 'PIN saved')).toBeVisible();
  expect((await verifyPin({ headers: account.headers, body: { pin: NEW_PIN } })).status).toBe(204);
});

test('changes the PIN after a wrong current PIN', async ({ page, account }) => {
  await openApp(page, account, '/settings/pin');
  await getField(page, 'Current PIN').fill('0000');
  await fillNewPin(page, NEW_PIN);
  await getButton(page, 'Change PIN').click();
  await expect(getText(page, 'That PIN was wrong. 4 tries left.')).toBeVisible();

  await getField(page, 'Current PIN').fill(PIN);
  await getButton(page, 'Change PIN').click();

  await expect(getText(page, 'PIN changed')).toBeVisible();
});

test('resets a forgotten PIN and returns to Settings', async ({ page, account }) => {
  await openApp(page, account, '/settings');
  await getButton(page, 'PIN').click();
  await getField(page, 'Current PIN').fill('11');
  await getButton(page, 'Forgot PIN?').click();
  await getField(page, 'Your password').fill(PASSWORD);
  await fillNewPin(page, NEW_PIN);
  await getButton(page, 'Email me a code').click();

  await enterEmailedCode(page, account.email, /Reset your PIN/);

  await expect(getButton(page, 'Signed-in devices')).toBeVisible();
  expect((await verifyPin({ headers: account.headers, body: { pin: NEW_PIN } })).status).toBe(204);
});

test('signs out another device', async ({ page, account }) => {
  const headers = await addDevice(account, 'Tecno Spark 20');
  await openApp(page, account, '/settings/devices');

  await getButton(page, 'Sign out Tecno Spark 20').click();
  await answerDialog(page, 'Sign out');

  await expect(getText(page, 'You’re not signed in anywhere else.')).toBeVisible();
  await expect(getMe({ headers })).rejects.toThrow('session_expired');
});

test('shows the published fees of another currency', async ({ page, account }) => {
  await openApp(page, account, '/settings/fees');
  await expect(getText(page, '1.5%, at most ₦5,000.00')).toBeVisible();

  await chooseOption(page, 'Currency', 'ZAR');

  await expect(getText(page, /^2\.5% \+ R.?1\.00$/)).toBeVisible();
});

test('mutes one kind of email', async ({ page, account }) => {
  await openApp(page, account, '/settings/emails');

  await page.getByRole('switch', { name: 'Payments' }).click();

  await expect(page.getByRole('switch', { name: 'Payments' })).not.toBeChecked();
  const { data } = await getEmailPreferences({ headers: account.headers });
  expect(data.mutedCategories).toEqual(['payments']);
});

test('opens a notification’s subject and clears the bell', async ({ page, account }) => {
  await postDevRoute(`businesses/${account.businessId}/verify`);
  await openApp(page, account);

  await getButton(page, 'Notifications, 1').click();
  await getButton(page, /^Unread: /).click();

  await expect(page.getByRole('heading', { name: 'Verification' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a last owner deletes the business, then their account', async ({ page, account }) => {
  await openApp(page, account, '/settings/delete-account');
  await getButton(page, 'Delete business').click();
  await getField(page, 'Your password').fill(PASSWORD);
  await getButton(page, 'Delete business').click();
  await answerDialog(page, 'Delete');
  await expect(getText(page, 'You’re not in a business')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete your account').click();
  await getField(page, 'Your password').fill(PASSWORD);
  await getButton(page, 'Email me a code to delete').click();
  await enterEmailedCode(page, account.email, /delete your account/);

  await expect(getButton(page, 'Create a business account')).toBeVisible();
  await postDevRoute('jobs/run');
  await waitForEmail(account.email, /Your Tillwell account has been deleted/);
});

test('hides the business’s settings from a Sales member', async ({ page, account }) => {
  await openApp(page, await addTeamMember(account, 'Sales'), '/settings');

  await expect(getButton(page, 'Delete your account')).toBeVisible();
  await expect(getButton(page, /Delete this business|Plan/)).toBeHidden();
});

test('the PIN sheet leads to the PIN reset', async ({ page, account }) => {
  await setDeviceSettings(page, { hasBiometrics: true });
  await openApp(page, account, '/settings/biometrics');
  await getButton(page, 'Not now').click();
  await page.getByRole('switch', { name: /Confirm payments/ }).click();
  await answerDialog(page, 'Save PIN');

  await getButton(page, 'Forgot PIN?').click();

  await expect(page.getByRole('heading', { name: 'Reset your PIN' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a screen that crashes is reported and offers a way back', async ({ page, account }) => {
  await page.route('**/v1/fees', (route) => route.fulfill({ json: { items: null } }));
  await openApp(page, account, '/settings');
  await getButton(page, 'Fees').click();

  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'Signed-in devices')).toBeVisible();
  expect(await page.evaluate(() => fakeDevice.getEvents())).toContainEqual(
    expect.objectContaining({ type: 'recordedError', businessId: account.businessId }),
  );
});
