import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  enterPin,
  NO_RESPONSE,
  renderScreen,
  setOnline,
} from '../../../dev/jest';
import { REFERENCE } from '../../../dev/jest/fixtures';
import TransferScreen from './TransferScreen';

const BALANCES_ROUTE = 'GET /v1/businesses/*/balances';
const QUOTES_ROUTE = 'POST /v1/businesses/*/quotes';
const TRANSFERS_ROUTE = 'POST /v1/businesses/*/transfers';
const DESTINATION = {
  type: 'bank',
  name: 'Accra Cotton Ltd',
  description: 'Volta Bank',
  accountNumber: '1234567730',
};

/** Renders a ₦1,000.00 transfer. The stub numbers its quotes and reads `price` for each. */
async function renderTransfer({ availableMinor = 5_000_000, requiresApproval = false } = {}) {
  const api = createApiStub();
  const price = { receivedMinor: 66 };
  api.on('GET /v1/businesses/*/recipients/*', {
    body: { id: 'recipient-1', destination: DESTINATION },
  });
  api.on(BALANCES_ROUTE, { body: { items: [{ currency: 'NGN', availableMinor }] } });
  api.on(TRANSFERS_ROUTE, { body: { id: 'transfer-1' } });
  const createQuoteResponse = () => ({
    body: {
      ...price,
      id: `quote-${api.getRequests(QUOTES_ROUTE).length}`,
      destination: DESTINATION,
      currency: 'NGN',
      amountMinor: 100_000,
      feeMinor: 1_000,
      totalMinor: 101_000,
      fxRate: '0.00066',
      receivedCurrency: 'USD',
      lifetimeSeconds: 60,
      requiresApproval: { transfer: requiresApproval, schedule: requiresApproval },
    },
  });
  api.on(QUOTES_ROUTE, createQuoteResponse);
  const { user } = await renderScreen(TransferScreen, {
    api,
    me: createMe([createBusiness({ permissions: ['deposit.create'] })]),
    params: { recipientId: 'recipient-1', amountMinor: 100_000 },
  });
  await screen.findByText('$0.66');
  return { api, user, price, createQuoteResponse };
}

function slideToConfirm() {
  fireEvent(screen.getByTestId('SwipeButton'), 'swipeSuccess');
}

it('counts down the lock of the rate', async () => {
  await renderTransfer();

  await advanceTime(13_000);

  expect(screen.getByText(/^Rate locked for 0:4[78]$/)).toBeOnTheScreen();
});

it('announces the new rate of a refreshed quote', async () => {
  const { price } = await renderTransfer();
  price.receivedMinor = 60;

  await advanceTime(61_000);

  expect(await screen.findByText('$0.60')).toBeOnTheScreen();
  expect(screen.getByText(/^New rate/)).toBeOnTheScreen();
});

it('withdraws the quote as soon as the amount changes', async () => {
  await renderTransfer();

  fireEvent.changeText(screen.getByLabelText('You send'), '2000');

  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

it('sends the quote on screen and opens the result', async () => {
  const { api, user } = await renderTransfer();

  slideToConfirm();
  await enterPin(user, '2580');

  expect(
    await screen.findByText('Route TransferDetail {"transferId":"transfer-1"}'),
  ).toBeOnTheScreen();
  expect(api.getRequests(TRANSFERS_ROUTE)).toMatchObject([{ body: { quoteId: 'quote-1' } }]);
});

it('sends a new quote with the same terms if the first expires during PIN entry', async () => {
  const { api, user } = await renderTransfer();
  slideToConfirm();
  await advanceTime(58_000);

  await enterPin(user, '2580');

  await screen.findByText(/^Route TransferDetail/);
  expect(api.getRequests(TRANSFERS_ROUTE)).toMatchObject([{ body: { quoteId: 'quote-2' } }]);
});

it('sends nothing if the terms change during PIN entry', async () => {
  const { api, user, price } = await renderTransfer();
  slideToConfirm();
  price.receivedMinor = 60;
  await advanceTime(61_000);

  await enterPin(user, '2580');

  expect(await screen.findByText(/^The price changed/)).toBeOnTheScreen();
  expect(api.getRequests(TRANSFERS_ROUTE)).toEqual([]);
});

it('sends nothing after a reconnection if the quote could not be renewed', async () => {
  const { api, user, createQuoteResponse } = await renderTransfer();
  slideToConfirm();
  await advanceTime(58_000);
  api.on(QUOTES_ROUTE, NO_RESPONSE);
  await enterPin(user, '2580');
  api.on(QUOTES_ROUTE, createQuoteResponse);

  await setOnline(true);
  await advanceTime(5_000);

  expect(api.getRequests(TRANSFERS_ROUTE)).toEqual([]);
  expect(screen.getByText(/^Nothing was sent/)).toBeOnTheScreen();
});

it('stops refreshing after a failed quote request', async () => {
  const { api } = await renderTransfer();
  api.on(QUOTES_ROUTE, createProblem(429, 'rate_limited', 'Too many tries.'));

  await advanceTime(61_000);
  await screen.findByText('Too many tries.');
  await advanceTime(61_000);

  expect(api.getRequests(QUOTES_ROUTE)).toHaveLength(2);
});

it('offers to add the missing amount, fee included', async () => {
  const { user } = await renderTransfer({ availableMinor: 100_000 });

  await user.press(screen.getByRole('button', { name: 'Add money' }));

  expect(
    screen.getByText('Route AddMoney {"currency":"NGN","amountMinor":1000}'),
  ).toBeOnTheScreen();
});

it('enables the slider when the missing money arrives', async () => {
  const { api } = await renderTransfer({ availableMinor: 100_000 });
  api.on(BALANCES_ROUTE, { body: { items: [{ currency: 'NGN', availableMinor: 101_000 }] } });

  await advanceTime(5_000);

  expect(await screen.findByText('Slide to send ₦1,010.00')).toBeOnTheScreen();
});

it('allows a request for approval above the balance', async () => {
  await renderTransfer({ availableMinor: 0, requiresApproval: true });

  expect(screen.getByText('Slide to ask for approval')).toBeOnTheScreen();
});

it('offers only Tillwell users while the server has no payment provider', async () => {
  const api = createApiStub();
  api.on('GET /v1/reference', { body: { ...REFERENCE, isRailAvailable: false } });

  await renderScreen(TransferScreen, { api });

  expect(screen.getByText('Bank transfers aren’t available yet')).toBeOnTheScreen();
  expect(screen.queryByText('New bank account')).toBeNull();
});
