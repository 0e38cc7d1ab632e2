import { screen } from '@testing-library/react-native';
import {
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  renderApp,
  setOnline,
} from '../../../dev/jest';
import { createHome, createTransaction } from '../../../dev/jest/feedFixtures';
import type { TapPayment } from '../../services/api';

const PAYMENT_PATH = '/v1/businesses/*/tap-payments/*';

function createReply(overrides: Partial<TapPayment> = {}) {
  const payment = { ...createTransaction(), state: 'waiting', secondsLeft: 60, locationName: null };
  return { body: { ...payment, ...overrides } };
}

async function startCardRead() {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/home', { body: createHome() });
  api.on('GET /v1/businesses/*/locations', { body: { items: [] } });
  api.on('POST /v1/businesses/*/tap-payments', createReply());
  api.on(`GET ${PAYMENT_PATH}`, createReply());
  const me = createMe([createBusiness({ permissions: ['tap.accept'] })]);
  const { user } = await renderApp({ api, me });
  await user.press(await screen.findByRole('button', { name: 'Tap to Pay' }));
  await user.type(await screen.findByLabelText('Amount'), '12500');
  await user.press(screen.getByRole('button', { name: 'Charge ₦12,500.00' }));
  await screen.findByText(/^Hold the card/);
  return { api, user };
}

it('shows a decline’s reason code and its meaning', async () => {
  const { api } = await startCardRead();

  const failure = { failureCode: '54', failureReason: 'The card has expired.' };
  api.on(`GET ${PAYMENT_PATH}`, createReply({ state: 'declined', ...failure }));

  expect(await screen.findByText('The card has expired.')).toBeOnTheScreen();
  expect(screen.getByText('54')).toBeOnTheScreen();
});

it.each(['Cancel', 'Close'])('shows a card charged just before %s as approved', async (name) => {
  const { api, user } = await startCardRead();
  api.on(`POST ${PAYMENT_PATH}/cancel`, () => {
    api.on(`GET ${PAYMENT_PATH}`, createReply({ state: 'approved' }));
    return createReply({ state: 'approved' });
  });

  await user.press(screen.getByRole('button', { name }));

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

it('warns that the card may be charged if the cancellation is not confirmed', async () => {
  const { api, user } = await startCardRead();
  api.on(`POST ${PAYMENT_PATH}/cancel`, createProblem(502, 'rail_error', 'No answer.'));

  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText(/^The card may have been charged/)).toBeOnTheScreen();
});

it('stops asking for the card when the connection drops', async () => {
  await startCardRead();

  await setOnline(false);

  expect(screen.getByText('Don’t charge the card again yet')).toBeOnTheScreen();
});
