import { createRole, updateProfile } from '../../src/services/api/generated';
import {
  captureScreen,
  chooseOption,
  createEmail,
  expect,
  getButton,
  getText,
  goOffline,
  holdRequests,
  openApp,
  test,
  type Account,
} from '../support';
import { addTeamMember, inviteByEmail } from '../support/team';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé-Adébáyọ̀ Oluwaseun Chukwuemeka Abdulrahman';

async function populateTeam(owner: Account) {
  const { headers, path } = owner;
  await updateProfile({ headers, body: { displayName: 'Amara Okafor' } });
  await createRole({ headers, path, body: { name: 'Cashier', permissions: ['tap.accept'] } });
  await addTeamMember(owner, 'Cashier', LONG_NAME);
  await inviteByEmail(owner, createEmail(), 'Viewer');
  return addTeamMember(owner, 'Finance', 'Tunde Bello');
}

test('team', async ({ page, account }) => {
  await populateTeam(account);
  await openApp(page, account, '/team');
  await expect(getText(page, 'Tunde Bello')).toBeVisible();
  await captureScreen(page, 'team');

  await page.getByRole('button', { name: 'Expires' }).click();
  await expect(getText(page, 'Resend invitation')).toBeVisible();
  await captureScreen(page, 'team-invitation-actions');
});

test('team states', async ({ page, account }) => {
  const release = await holdRequests(page, /team$/);
  await openApp(page, account, '/team');
  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
  await captureScreen(page, 'team-loading');
  await release();
  await expect(getText(page, 'It’s just you so far')).toBeVisible();
  await captureScreen(page, 'team-empty');
  await goOffline(page);
  await captureScreen(page, 'team-offline');
});

test('a Sales member', async ({ page, account }) => {
  await openApp(page, await addTeamMember(account, 'Sales'), '/team');
  await expect(getText(page, 'Your role can’t open this')).toBeVisible();
  await captureScreen(page, 'team-no-permission');

  await page.goto('/membership');
  await expect(getText(page, 'Sales can')).toBeVisible();
  await captureScreen(page, 'team-membership');
});

test('invitation form', async ({ page, account }) => {
  await openApp(page, account, '/team/invite');
  await getButton(page, 'Send invitation').click();
  await expect(getText(page, 'Choose a role.')).toBeVisible();
  await captureScreen(page, 'team-invite-invalid');

  await chooseOption(page, 'Role', 'Sales');
  await page.getByRole('textbox').fill('tunde@okafor.example');
  await captureScreen(page, 'team-invite');
});

test('member', async ({ page, account }) => {
  const member = await addTeamMember(account, 'Finance', LONG_NAME);
  await openApp(page, account, `/team/members/${member.userId}`);
  await expect(getButton(page, 'Change role')).toBeVisible();
  await captureScreen(page, 'team-member');

  await getButton(page, 'Change role').click();
  await expect(getText(page, 'Finance can')).toBeVisible();
  await captureScreen(page, 'team-change-role');

  await getButton(page, 'Back').click();
  await getButton(page, 'Make owner').click();
  await expect(getButton(page, 'Add as owner')).toBeVisible();
  await captureScreen(page, 'team-ownership');
});

test('the only owner', async ({ page, account }) => {
  await openApp(page, account, `/team/members/${account.userId}`);
  await expect(getText(page, /You’re the only owner/)).toBeVisible();
  await captureScreen(page, 'team-only-owner');
});

test('roles', async ({ page, account }) => {
  await populateTeam(account);
  await openApp(page, account, '/roles');
  await expect(getText(page, 'Built in')).toBeVisible();
  await captureScreen(page, 'roles');

  await page.getByRole('button', { name: 'Cashier' }).click();
  await expect(getText(page, 'Cashier can')).toBeVisible();
  await captureScreen(page, 'roles-detail');

  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save role')).toBeVisible();
  await captureScreen(page, 'roles-editor');
});

test('activity log', async ({ page, account }) => {
  await populateTeam(account);
  await openApp(page, account, '/activity');
  await expect(getText(page, 'Joined the team as Finance')).toBeVisible();
  await captureScreen(page, 'activity');

  await page.getByRole('radio', { name: 'Money' }).click();
  await expect(getText(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page, 'activity-no-results');
});

test('empty activity log', async ({ page, account }) => {
  await openApp(page, account, '/activity');
  await expect(getText(page, 'No activity yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');
});
