import { expect, type Locator, type Page } from '@playwright/test';
import type { FakeSettings } from '../../dev/fakes/controls';
import { PIN, type Account } from './api';

/** Starts the app signed in, at a route's deep link `path`. It replaces any earlier session. */
export async function openApp(page: Page, account: Account, path = '/'): Promise<void> {
  // Any document of the preview's origin can write its storage; this one does not start the app.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(({ token, userId, businessId }) => {
    localStorage.clear();
    localStorage.setItem('fake-keychain:session-token', token);
    localStorage.setItem('session', JSON.stringify({ userId, selectedBusinessId: businessId }));
  }, account);
  await page.goto(path);
}

/** Configures the fake device for every later page load. */
export async function setDeviceSettings(
  page: Page,
  settings: Partial<FakeSettings>,
): Promise<void> {
  await page.addInitScript((initialSettings) => {
    globalThis.fakeDeviceSettings = initialSettings;
  }, settings);
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Ignores the screens below the top of the stack, which stay in the document. */
export function getText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Picks `option` in the `Select` named `label`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}, ` }).click();
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await expect(picker.getByRole('radio').first()).toBeVisible();
  if (await picker.getByRole('searchbox').isVisible())
    await picker.getByRole('searchbox').fill(option);
  await picker.getByRole('radio', { name: option }).first().click();
}

/** Uses the slider's accessibility action: react-native-web reports a screen reader as on. */
export async function slideToConfirm(page: Page): Promise<void> {
  await page.getByTestId('SwipeButton').filter({ visible: true }).click();
}

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  const sheet = page.getByRole('dialog', { name: 'Enter your PIN' });
  for (const digit of pin) await getButton(sheet, digit).click();
}

/** Waits until the persisted query cache, which is written once a second, contains `text`. */
export async function waitForPersistedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) => localStorage.getItem('query-cache')?.includes(expectedText),
    text,
  );
}
