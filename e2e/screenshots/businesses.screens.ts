import { addBusiness, removeMember } from '../../src/services/api/generated';
import {
  captureScreen,
  createAccount,
  expect,
  getButton,
  getText,
  openApp,
  postDevRoute,
  test,
} from '../support';
import { addTeamMember, inviteByEmail } from '../support/team';

const LONG_NAME = 'Ọláyínká Ṣóbọ̀wálé International Textiles and Trading Company';

test('switcher', async ({ page, account }) => {
  const body = {
    businessName: 'Accra Kiosk',
    country: 'GH',
    currency: 'GHS',
    timeZone: 'Africa/Accra',
  } as const;
  const { businessId } = (await addBusiness({ headers: account.headers, body })).data;
  await postDevRoute(`businesses/${businessId}/agent`);
  await inviteByEmail(await createAccount({ businessName: LONG_NAME }), account.email, 'Finance');
  await openApp(page, account);
  await expect(page.getByRole('img', { name: '1 invitation' })).toBeVisible();
  await captureScreen(page, 'business-home');

  await page.getByRole('button', { name: 'Okafor Textiles' }).click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'business-switcher');

  await getButton(page, 'Add a business').click();
  await expect(getButton(page, 'Create business')).toBeVisible();
  await captureScreen(page, 'business-add');
});

test('no business', async ({ page, account }) => {
  const member = await addTeamMember(account, 'Sales');
  await removeMember({
    headers: account.headers,
    path: { ...account.path, userId: member.userId },
  });
  await openApp(page, member);
  await expect(getText(page, 'You’re not in a business')).toBeVisible();
  await captureScreen(page, 'business-none');

  await inviteByEmail(account, member.email, 'Sales');
  await getButton(page, 'Check for invitations').click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'business-invited');
});

test('profile and details', async ({ page, account }) => {
  await openApp(page, account, '/complete-profile');
  await expect(getText(page, '1 of 4 done')).toBeVisible();
  await captureScreen(page, 'business-checklist');

  await page.getByRole('button', { name: 'Verification' }).click();
  await expect(getButton(page, 'Add missing details')).toBeVisible();
  await captureScreen(page, 'verification-missing');

  await getButton(page, 'Add missing details').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'business-details');
});

test('verification', async ({ page }) => {
  const account = await createAccount({ businessName: LONG_NAME });
  const reason = 'The registration number doesn’t match the legal name. Check your certificate.';
  await postDevRoute(`businesses/${account.businessId}/reject`, { reason });
  await openApp(page, account, '/verification');
  await expect(getText(page, reason)).toBeVisible();
  await captureScreen(page, 'verification-rejected');

  await getButton(page, 'Submit again').click();
  await expect(getText(page, 'In review')).toBeVisible();
  await captureScreen(page, 'verification-in-review');

  await postDevRoute(`businesses/${account.businessId}/verify`);
  await page.reload();
  await expect(getText(page, 'Your business is verified')).toBeVisible();
  await captureScreen(page, 'verification-verified');
});
