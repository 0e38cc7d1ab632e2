import { screen } from '@testing-library/react-native';
import { createApiStub, renderScreen, setOnline } from '../../../dev/jest';
import { REFERENCE } from '../../../dev/jest/fixtures';
import WithdrawScreen from './WithdrawScreen';

const ACCOUNT = {
  id: 'account-1',
  currency: 'NGN',
  accountName: 'Amara Okafor',
  bankName: 'Niger Bank',
  maskedAccountNumber: '•••• 4821',
  isDefault: true,
};

async function renderWithdrawal({ isRailAvailable = true } = {}) {
  const api = createApiStub();
  api.on('GET /v1/reference', { body: { ...REFERENCE, isRailAvailable } });
  api.on('GET /v1/businesses/*/settlement-accounts', { body: { items: [ACCOUNT] } });
  await renderScreen(WithdrawScreen, { api });
  await screen.findByText('Amara Okafor');
}

it('is disabled, with the reason, while the server has no payment provider', async () => {
  await renderWithdrawal({ isRailAvailable: false });

  expect(screen.getByText('Payments aren’t available yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Not available yet' })).toBeDisabled();
});

it('is disabled, with the reason, while offline', async () => {
  await renderWithdrawal();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Reconnect to withdraw' })).toBeDisabled();
});
