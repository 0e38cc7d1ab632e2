import {
  chooseOption,
  createEmail,
  expect,
  getButton,
  getField,
  getText,
  PASSWORD,
  test,
} from './support';
import { enterEmailedCode, fillSignUpForm } from './support/accounts';
import { inviteByEmail } from './support/team';

test(
  'signs up with five fields and a code, and lands on an empty Home',
  { tag: '@acceptance-01' },
  async ({ page }) => {
    const email = createEmail();
    await page.goto('/');
    await getButton(page, 'Create a business account').click();
    await fillSignUpForm(page, email);
    await getButton(page, 'Continue').click();

    await enterEmailedCode(page, email, /Confirm your email/);

    await expect(getText(page, 'Okafor Textiles')).toBeVisible();
    await expect(getText(page, 'Complete profile')).toBeVisible();
    await expect(getText(page, 'No payments yet')).toBeVisible();
  },
);

test('suggests the currency of the chosen country', async ({ page }) => {
  await page.goto('/sign-up');

  await chooseOption(page, 'Country', 'Kenya');

  await expect(getButton(page, /^Currency, KES/)).toBeVisible();
});

test('shows the server’s errors at their fields', async ({ page }) => {
  await page.goto('/sign-up');
  await fillSignUpForm(page, 'amara@okafor');
  await getField(page, 'Password').fill('short');

  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Enter an email address like name@example.com.')).toBeVisible();
  await expect(getText(page, 'Use at least 8 characters.')).toBeVisible();
});

test('keeps the details when the user goes back from the code to fix the email', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Create a business account').click();
  await fillSignUpForm(page, createEmail());
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Check your email')).toBeVisible();

  await getButton(page, 'Back').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Continue').click();
  await enterEmailedCode(page, email, /Confirm your email/);

  await expect(getText(page, 'Okafor Textiles')).toBeVisible();
});

test('an invitee signs up without a business and sees the invitation', async ({
  page,
  account,
}) => {
  const email = createEmail();
  await inviteByEmail(account, email.toUpperCase(), 'Sales');
  await page.goto('/');
  await getButton(page, 'Join a team').click();
  await getField(page, 'Email').fill(`${email} `);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Continue').click();

  await enterEmailedCode(page, email, /Confirm your email/);

  await expect(getText(page, account.businessName)).toBeVisible();
  await expect(getText(page, 'You’re invited')).toBeVisible();
});

test('an invitation’s link opens above Welcome', async ({ page }) => {
  await page.goto('/join');

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Create a business account')).toBeVisible();
});
