import type { Page } from '@playwright/test';
import { getMe, listCustomers } from '../src/services/api/generated';
import {
  chooseOption,
  createEmail,
  expect,
  getButton,
  getField,
  getText,
  openApp,
  PASSWORD,
  readEmailedCode,
  test,
  waitForEmail,
} from './support';
import { addTeamMember, inviteByEmail } from './support/team';

function getRow(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

async function joinTeam(page: Page, email: string) {
  await page.goto('/join');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox').fill(await readEmailedCode(email));
}

test('an invited Sales member accepts, sees only their actions and loses access on removal', async ({
  page,
  browser,
  account,
}) => {
  const email = createEmail();
  await openApp(page, account, '/team');
  await getButton(page, 'Send an invitation').click();
  await getField(page, 'Email').fill(email.toUpperCase());
  await chooseOption(page, 'Role', 'Sales');
  await getButton(page, 'Send invitation').click();
  await expect(getRow(page, email)).toContainText('Sales');
  await waitForEmail(email, /Join Okafor Textiles/);

  const memberPage = await browser.newPage();
  await joinTeam(memberPage, email);
  await getButton(memberPage, 'Accept').click();
  await expect(getButton(memberPage, 'Request payment')).toBeVisible();
  await expect(getButton(memberPage, 'Transfer')).toBeHidden();
  await expect(getText(memberPage, 'Available balance')).toBeHidden();
  await getButton(memberPage, 'Menu').click();
  await expect(getButton(memberPage, 'Customers')).toBeVisible();
  await expect(getButton(memberPage, 'Team')).toBeHidden();

  await page.reload();
  await getRow(page, email).click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'It’s just you so far')).toBeVisible();

  await getButton(memberPage, 'Customers').click();
  await expect(getText(memberPage, 'You’re no longer part of Okafor Textiles')).toBeVisible();
  await expect(getText(memberPage, 'You’re not in a business')).toBeVisible();
  await memberPage.close();
});

test('keeps the form when the address is already on the team', async ({ page, account }) => {
  await openApp(page, account, '/team/invite');
  await getField(page, 'Email').fill(account.email);
  await chooseOption(page, 'Role', 'Viewer');
  await getButton(page, 'Send invitation').click();

  await expect(getText(page, 'This person is already on your team.')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(account.email);
});

test('resends an invitation', async ({ page, account }) => {
  const { email } = await inviteByEmail(account, createEmail(), 'Finance');
  await openApp(page, account, '/team');
  await getRow(page, email).click();
  await getRow(page, 'Resend invitation').click();

  await expect(getText(page, 'Invitation sent again')).toBeVisible();
});

test('cancels an invitation', async ({ page, account }) => {
  const { email } = await inviteByEmail(account, createEmail(), 'Finance');
  await openApp(page, account, '/team');
  await getRow(page, email).click();
  await getButton(page, 'Cancel invitation').click();
  await getButton(
    page.getByRole('dialog', { name: 'Cancel this invitation?' }),
    'Cancel invitation',
  ).click();

  await expect(getText(page, 'It’s just you so far')).toBeVisible();
});

test('changes a role and finds the change in the activity log', async ({ page, account }) => {
  await addTeamMember(account, 'Sales', 'Tunde Bello');
  await openApp(page, account, '/team');
  await getRow(page, 'Tunde Bello').click();
  await getButton(page, 'Change role').click();
  await chooseOption(page, 'Role', 'Finance');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Role Finance')).toBeVisible();

  await page.goto('/activity');
  await expect(getText(page, 'Changed a role from Sales to Finance')).toBeVisible();
});

test('transfers ownership with the password', async ({ page, account }) => {
  const member = await addTeamMember(account, 'Admin', 'Tunde Bello');
  await openApp(page, account, `/team/members/${member.userId}`);
  await getButton(page, 'Make owner').click();
  await page.getByRole('radio', { name: 'Transfer ownership' }).click();
  await getField(page, 'Your password').fill(PASSWORD);
  await getButton(page, 'Transfer ownership').click();

  await expect(getButton(page, 'Role Owner')).toBeVisible();
  expect((await getMe({ headers: account.headers })).data.businesses[0]?.roleName).toBe('Admin');
});

test('a member leaves the business', async ({ page, account }) => {
  const member = await addTeamMember(account, 'Viewer');
  await openApp(page, member, '/membership');
  await getButton(page, 'Leave this business').click();
  await getButton(page, 'Leave').click();

  await expect(getText(page, 'You’re not in a business')).toBeVisible();
  await expect(listCustomers(member)).rejects.toMatchObject({ status: 404 });
});

test('creates, edits and deletes a custom role', async ({ page, account }) => {
  await openApp(page, account, '/roles');
  await getButton(page, 'New role').click();
  await getField(page, 'Role name').fill('Cashier');
  await page.getByRole('switch', { name: 'Take Tap to Pay payments' }).click();
  await getButton(page, 'Save role').click();
  await getRow(page, 'Cashier').click();
  await expect(getText(page, 'Custom role with 3 permissions.').last()).toBeVisible();

  await getButton(page, 'Edit').click();
  await page.getByRole('switch', { name: 'See invoices' }).click();
  await getButton(page, 'Save role').click();
  await expect(getText(page, 'Custom role with 5 permissions.').last()).toBeVisible();

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete role').click();
  await expect(getText(page, 'Make your own role')).toBeVisible();
});

test('searches a large team by role', async ({ page, account }) => {
  const { email } = await inviteByEmail(account, createEmail(), 'Finance');
  await Promise.all(
    Array.from({ length: 6 }, () => inviteByEmail(account, createEmail(), 'Sales')),
  );
  await openApp(page, account, '/team');
  await page.getByRole('searchbox').fill('finance');

  await expect(getRow(page, '@okafor.example')).toContainText([email]);
  await expect(getRow(page, '@okafor.example')).toHaveCount(1);
});
