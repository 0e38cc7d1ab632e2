import type { Page } from '@playwright/test';
import { addBusiness } from '../src/services/api/generated';
import {
  chooseOption,
  createAccount,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  PASSWORD,
  postDevRoute,
  test,
  type Account,
} from './support';
import { addCustomer } from './support/invoices';
import { inviteByEmail } from './support/team';

const ACCRA_KIOSK = {
  businessName: 'Accra Kiosk',
  country: 'GH',
  currency: 'GHS',
  timeZone: 'Africa/Accra',
} as const;

function getSwitcher(page: Page) {
  return page.getByRole('dialog', { name: 'Your businesses' });
}

async function signIn(page: Page, { email }: Account) {
  await page.goto('/sign-in');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Sign in').click();
}

async function openCustomers(page: Page) {
  await getButton(page, 'Menu').click();
  await getButton(page, 'Customers').click();
}

test('offers the switcher at sign-in to a user in several businesses', async ({
  page,
  account,
}) => {
  await addBusiness({ headers: account.headers, body: ACCRA_KIOSK });
  await signIn(page, account);
  await getSwitcher(page).getByRole('radio', { name: 'Accra Kiosk' }).click();

  await expect(getButton(page, 'Accra Kiosk')).toBeVisible();
  await expect(getSwitcher(page)).toBeHidden();
});

test('shows an invitation at sign-in and opens the business on acceptance', async ({
  page,
  account,
}) => {
  await inviteByEmail(
    await createAccount({ businessName: 'Lagoon Hotel' }),
    account.email,
    'Finance',
  );
  await signIn(page, account);
  await getButton(getSwitcher(page), 'Accept').click();

  await expect(getButton(page, 'Lagoon Hotel')).toBeVisible();
  await expect(getSwitcher(page)).toBeHidden();
});

test('declines an invitation in the switcher', async ({ page, account }) => {
  await inviteByEmail(
    await createAccount({ businessName: 'Lagoon Hotel' }),
    account.email,
    'Finance',
  );
  await openApp(page, account);
  await getButton(page, 'Okafor Textiles 1 invitation').click();
  await getButton(getSwitcher(page), 'Decline').click();
  await getButton(
    page.getByRole('dialog', { name: 'Decline this invitation?' }),
    'Decline',
  ).click();

  await expect(getText(page, 'Invitation declined')).toBeVisible();
  await expect(getText(page, 'Lagoon Hotel')).toBeHidden();
});

test('shows nothing of one business after adding another', async ({ page, account }) => {
  await addCustomer(account);
  await openApp(page, account, '/customers');
  await expect(getText(page, 'Bello Interiors')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Okafor Textiles').click();
  await getButton(page, 'Add a business').click();
  await getField(page, 'Business name').fill('Accra Kiosk');
  await chooseOption(page, 'Country', 'Ghana');
  await getButton(page, 'Create business').click();
  await expect(getButton(page, 'Accra Kiosk')).toBeVisible();

  await openCustomers(page);
  await expect(getText(page, 'No customers yet')).toBeVisible();
  await expect(page.getByText('Bello Interiors')).toHaveCount(0);
});

test('completes the business details and submits them', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByRole('button', { name: 'Complete profile 1 of 4 steps done' }).click();
  await page.getByRole('button', { name: 'Business details' }).click();
  await chooseOption(page, 'Time zone', 'Nairobi');
  await chooseOption(page, 'Business type', 'Sole trader');
  await getField(page, 'Legal name').fill('Amara Okafor');
  await getField(page, 'Street address').fill('12 Market Road');
  await getField(page, 'Town or city').fill('Lagos');
  await getButton(page, 'Save').click();
  await expect(getText(page, '2 of 4 done')).toBeVisible();

  await page.getByRole('button', { name: 'Verification' }).click();
  await getButton(page, 'Submit for review').click();
  await expect(getText(page, 'We’re checking your details')).toBeVisible();
});

test('shows the reason for a rejection and submits again', async ({ page, account }) => {
  const reason = 'The registration number is not on the register.';
  await postDevRoute(`businesses/${account.businessId}/reject`, { reason });
  await openApp(page, account);
  await page.getByRole('button', { name: 'We couldn’t verify your business' }).click();
  await expect(getText(page, reason)).toBeVisible();

  await getButton(page, 'Submit again').click();
  await expect(getText(page, 'We’re checking your details')).toBeVisible();
});

test('asks before a change of legal details ends the verification', async ({ page, account }) => {
  await postDevRoute(`businesses/${account.businessId}/verify`);
  await openApp(page, account, '/verification');
  await getButton(page, 'Edit').click();
  await getField(page, 'Legal name').fill('Okafor Holdings Ltd');
  await getButton(page, 'Save').click();
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Submit for review')).toBeVisible();
});

test('shows a taken handle at its field', async ({ page, account }) => {
  const { handle } = await createAccount();
  await openApp(page, account, '/business');
  await getField(page, 'Handle').fill(handle);
  await getButton(page, 'Save').click();

  await expect(getText(page, 'That handle is taken. Try another.')).toBeVisible();
});
