import { expect, type Page } from '@playwright/test';
import { signIn } from '../../src/services/api/generated';
import { PASSWORD, readEmailedCode, type Account } from './api';
import { chooseOption, getButton, getField, getText } from './app';

export async function fillSignUpForm(page: Page, email: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getField(page, 'Business name').fill('Okafor Textiles');
  await chooseOption(page, 'Country', 'Nigeria');
}

/** Types the code of the email whose text matches `purposePattern`. */
export async function enterEmailedCode(
  page: Page,
  email: string,
  purposePattern: RegExp,
): Promise<void> {
  await expect(getText(page, 'Check your email')).toBeVisible();
  await getField(page, 'Code').fill(await readEmailedCode(email, purposePattern));
}

/** Signs in from Welcome. */
export async function signInWithPassword(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts a session on another device and returns its headers. */
export async function addDevice(
  { email }: Account,
  deviceName: string,
): Promise<Account['headers']> {
  const { data } = await signIn({ body: { email, password: PASSWORD, deviceName } });
  return { Authorization: `Bearer ${data.token}` };
}

export async function fillNewPin(page: Page, pin: string): Promise<void> {
  await getField(page, 'New PIN').fill(pin);
  await getField(page, 'Repeat PIN').fill(pin);
}

export async function answerDialog(page: Page, label: string): Promise<void> {
  await getButton(page.getByRole('dialog'), label).click();
}
