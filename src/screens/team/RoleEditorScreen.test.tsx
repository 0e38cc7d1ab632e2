import { screen } from '@testing-library/react-native';
import { createApiStub, createBusiness, createMe, renderScreen } from '../../../dev/jest';
import RoleEditorScreen from './RoleEditorScreen';

const ENTRY = { group: 'Group', requires: [], isAlwaysGranted: false, isOwnerOnly: false };
const CATALOGUE = [
  { ...ENTRY, permission: 'payment.view', label: 'See payments', isAlwaysGranted: true },
  { ...ENTRY, permission: 'tap.accept', label: 'Take payments' },
  { ...ENTRY, permission: 'transfer.create', label: 'Send transfers' },
  { ...ENTRY, permission: 'owner.manage', label: 'Add owners', isOwnerOnly: true },
];
const OWNER_ROLE = {
  id: 'role-1',
  name: 'Owner',
  permissions: CATALOGUE.map(({ permission }) => permission),
};

async function renderCopyOfOwner() {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/roles', { body: { roles: [OWNER_ROLE], catalogue: CATALOGUE } });
  api.on('POST /v1/businesses/*/roles', { body: {} });
  const me = createMe([
    createBusiness({ permissions: ['payment.view', 'tap.accept', 'role.manage'] }),
  ]);
  const result = await renderScreen(RoleEditorScreen, { api, me, params: { copyOfId: 'role-1' } });
  await screen.findByLabelText('Role name');
  return result;
}

test('disables a permission that the user lacks', async () => {
  await renderCopyOfOwner();

  expect(screen.getByRole('switch', { name: 'Send transfers' })).toBeDisabled();
});

test('does not offer an owner-only permission', async () => {
  await renderCopyOfOwner();

  expect(screen.queryByRole('switch', { name: 'Add owners' })).toBeNull();
});

test('copies only the permissions that the user may grant', async () => {
  const { api, user } = await renderCopyOfOwner();
  await user.type(screen.getByLabelText('Role name'), 'Cashier');
  await user.press(screen.getByRole('button', { name: 'Save role' }));
  await screen.findByText('Role created');

  expect(api.getRequests('POST /v1/businesses/*/roles')[0]?.body).toEqual({
    name: 'Cashier',
    permissions: ['payment.view', 'tap.accept'],
  });
});
