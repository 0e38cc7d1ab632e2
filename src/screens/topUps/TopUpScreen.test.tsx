import { screen } from '@testing-library/react-native';
import { createApiStub, renderScreen } from '../../../dev/jest';
import { createBalance } from '../../../dev/jest/feedFixtures';
import type { TopUpCountry } from '../../services/api';
import TopUpScreen from './TopUpScreen';
import { suggestNetworkCode } from './topUpValues';

const NIGERIA: TopUpCountry = {
  code: 'NG',
  currency: 'NGN',
  callingCode: '234',
  examplePhone: '0803 123 4567',
  minAirtimeMinor: 5000,
  maxAirtimeMinor: 5_000_000,
  networks: [
    { code: 'mtn', name: 'MTN', prefixes: ['803'], bundles: [] },
    { code: 'glo', name: 'Glo', prefixes: ['805'], bundles: [] },
  ],
};

async function renderForm() {
  const api = createApiStub();
  const balances = { items: [createBalance({ availableMinor: 100_000 })] };
  api.on('GET /v1/businesses/*/balances', { body: balances });
  api.on('GET /v1/businesses/*/top-up-catalogue', {
    body: { maxItemCount: 5, countries: [NIGERIA] },
  });
  const { user } = await renderScreen(TopUpScreen, { api });
  await screen.findByText('Recipient 1');
  return user;
}

it.each([
  ['0803 555', 'mtn'],
  ['+234 (0) 805 555 0141', 'glo'],
  ['00234803', 'mtn'],
  ['8055550141', 'glo'],
  ['080', undefined],
])('suggests for %s the network %s', (phone, expectedCode) => {
  expect(suggestNetworkCode(phone, NIGERIA)).toBe(expectedCode);
});

it('follows the prefix as the number is corrected', async () => {
  const user = await renderForm();
  await user.type(screen.getByLabelText('Phone number'), '0803');

  await user.clear(screen.getByLabelText('Phone number'));
  await user.type(screen.getByLabelText('Phone number'), '0805');

  expect(screen.getByRole('button', { name: 'Network, Glo' })).toBeOnTheScreen();
});

it('keeps a chosen network, because numbers are ported', async () => {
  const user = await renderForm();
  await user.press(screen.getByRole('button', { name: 'Network, Choose' }));
  // The dropdown's `style` hides only its own trigger, but the query applies it to the modal too.
  await user.press(await screen.findByText('Glo', { includeHiddenElements: true }));

  await user.type(screen.getByLabelText('Phone number'), '08035550141');

  expect(screen.getByRole('button', { name: 'Network, Glo' })).toBeOnTheScreen();
});

it('does not add a sixth row', async () => {
  const user = await renderForm();

  for (let pressCount = 0; pressCount < 5; pressCount++)
    await user.press(screen.getByRole('button', { name: 'Add another number' }));

  expect(screen.getAllByLabelText('Phone number')).toHaveLength(5);
});

it('states how far the total exceeds the balance', async () => {
  const user = await renderForm();

  await user.type(screen.getByLabelText('Amount'), '1500');

  expect(await screen.findByText('Your balance is ₦500.00 short')).toBeOnTheScreen();
});
