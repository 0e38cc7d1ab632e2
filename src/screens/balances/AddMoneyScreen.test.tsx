import { screen } from '@testing-library/react-native';
import { createApiStub, createProblem, renderScreen, setOnline } from '../../../dev/jest';
import AddMoneyScreen from './AddMoneyScreen';

const METHODS = 'GET /v1/businesses/*/deposit-methods';
const DEPOSITS = 'POST /v1/businesses/*/deposits';

function renderAddMoney(methodsResponse: object) {
  const api = createApiStub();
  api.on(METHODS, methodsResponse);
  api.on(DEPOSITS, { body: { id: 'deposit-1' } });
  return renderScreen(AddMoneyScreen, { api, params: { currency: 'UGX', amountMinor: 5000 } });
}

it('starts the deposit that it was opened for, by a method that the currency has', async () => {
  const { api, user } = await renderAddMoney({ body: { items: ['mobile_money'] } });
  await screen.findByRole('radio', { name: /Mobile money/ });

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Route Deposit {"depositId":"deposit-1"}')).toBeOnTheScreen();
  expect(api.getRequests(DEPOSITS)[0]?.body).toEqual({
    amountMinor: 5000,
    currency: 'UGX',
    method: 'mobile_money',
  });
});

it('says so when no payment provider is connected', async () => {
  await renderAddMoney(createProblem(503, 'rail_unavailable', 'No payment provider is connected.'));

  expect(
    await screen.findByText('No payment provider is connected.', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('cannot continue offline', async () => {
  await renderAddMoney({ body: { items: ['bank_transfer'] } });
  await screen.findByRole('radio', { name: /Bank transfer/ });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Reconnect to continue' })).toBeDisabled();
});
