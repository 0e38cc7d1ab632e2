import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  advanceTime,
  createApiStub,
  createMe,
  createProblem,
  enterPin,
  NO_RESPONSE,
  renderScreen,
  setOnline,
} from '../../dev/jest';
import { Button, Text } from '../components/ui';
import { client } from '../services/api/generated/client.gen';
import { useMoneyAction } from './useMoneyAction';

const SEND = 'POST /v1/businesses/business-1/payouts';
const RESOLVE = 'POST /v1/businesses/business-1/idempotency-keys/*/resolve';
const STORAGE_KEY = 'money-request:user-1:business-1';
const COMPLETED = { body: { status: 'completed', subject: { type: 'transfer', id: 'payout-1' } } };
const VOIDED = { body: { status: 'voided' } };
const SUBJECT_SCREEN_TEXT = 'Route Menu {"id":"payout-1"}';

jest.mock('../constants/subjects', () => ({
  SUBJECT_ROUTES: { transfer: (id: string) => ({ name: 'Menu', params: { id } }) },
}));

function PayoutScreen() {
  const [result, setResult] = useState('');
  const payout = useMoneyAction(({ businessId, pin, headers }) =>
    client.post<{ 200: { id: string } }, unknown, true>({
      url: `/v1/businesses/${businessId}/payouts`,
      headers,
      body: { pin },
    }),
  );
  const send = () =>
    payout.run(undefined, '₦1,000.00 to Tunde').then(
      (data) => setResult(data ? `Sent ${data.id}` : 'Nothing to show'),
      (error: Error) => setResult(error.message),
    );
  return (
    <>
      <Button label="Send" onPress={send} />
      <Text>{result}</Text>
    </>
  );
}

async function sendPayout(api: ReturnType<typeof createApiStub>) {
  const rendered = await renderScreen(PayoutScreen, { api });
  await rendered.user.press(screen.getByRole('button', { name: 'Send' }));
  await enterPin(rendered.user, '1234');
  return rendered;
}

function createApi(sendHandler: Parameters<ReturnType<typeof createApiStub>['on']>[1]) {
  const api = createApiStub();
  api.on('GET /health', {});
  api.on(SEND, sendHandler);
  return api;
}

test('sends the PIN and resolves to the response', async () => {
  const { api } = await sendPayout(createApi({ body: { id: 'payout-1' } }));

  expect(await screen.findByText('Sent payout-1')).toBeOnTheScreen();
  expect(api.getRequests(SEND)).toMatchObject([{ body: { pin: '1234' } }]);
});

test('stores the idempotency key before it sends', async () => {
  let storedRequest: string | null = null;
  const { api } = await sendPayout(
    createApi(async () => {
      storedRequest = await AsyncStorage.getItem(STORAGE_KEY);
      return { body: { id: 'payout-1' } };
    }),
  );
  await screen.findByText('Sent payout-1');

  expect(storedRequest).toContain(api.getRequests(SEND)[0]?.headers['Idempotency-Key']);
});

test('rejects with a refusal and forgets its key', async () => {
  await sendPayout(createApi(createProblem(422, 'insufficient_funds', 'Your balance is too low.')));

  expect(await screen.findByText('Your balance is too low.')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test.each([
  ['a lost response', NO_RESPONSE],
  ['a server error', createProblem(500, 'internal_error', 'Something failed.')],
] as const)(
  'replaces the form with the result after %s, without sending again',
  async (_cause, reply) => {
    const api = createApi(reply);
    api.on(RESOLVE, COMPLETED);
    await sendPayout(api);

    expect(await screen.findByText(SUBJECT_SCREEN_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText('Send', { includeHiddenElements: true })).toBeNull();
    expect(api.getRequests(SEND)).toHaveLength(1);
  },
);

test('says that no money moved once the key is voided', async () => {
  const api = createApi(NO_RESPONSE);
  api.on(RESOLVE, VOIDED);
  await sendPayout(api);

  expect(await screen.findByText(/no money moved/)).toBeOnTheScreen();
});

test('keeps checking, and reports no failure, while the outcome is unknown', async () => {
  const api = createApi(NO_RESPONSE);
  api.on(RESOLVE, NO_RESPONSE);
  await sendPayout(api);
  await advanceTime(30_000);

  expect(screen.getByText('Checking…')).toBeOnTheScreen();
  expect(screen.queryByText(/no money moved|try again/i)).toBeNull();
});

test('resolves the same key after a restart and opens the result', async () => {
  const api = createApi(NO_RESPONSE);
  api.on(RESOLVE, NO_RESPONSE);
  await sendPayout(api);
  await screen.findByText('Checking…');
  screen.unmount();

  const restartedApi = createApiStub();
  restartedApi.on(RESOLVE, COMPLETED);
  await renderScreen(PayoutScreen, { api: restartedApi });

  expect(await screen.findByText(SUBJECT_SCREEN_TEXT)).toBeOnTheScreen();
  expect(restartedApi.getRequests(RESOLVE)[0]?.route).toContain(
    api.getRequests(SEND)[0]?.headers['Idempotency-Key'],
  );
});

test('refuses another request while one is unresolved', async () => {
  const api = createApi(createProblem(500, 'internal_error', 'Something failed.'));
  const { user } = await sendPayout(api);
  await user.press(await screen.findByRole('button', { name: 'Keep checking in the background' }));
  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Checking your last request…')).toBeOnTheScreen();
  expect(api.getRequests(SEND)).toHaveLength(1);
});

test('refuses to start while offline', async () => {
  const { user } = await renderScreen(PayoutScreen);
  await setOnline(false);
  await user.press(screen.getByRole('button', { name: 'Send' }));

  expect(await screen.findByText('Reconnect to continue')).toBeOnTheScreen();
});

describe('PIN sheet', () => {
  test('accepts another PIN after a wrong one', async () => {
    const { api, user } = await sendPayout(
      createApi(createProblem(422, 'pin_incorrect', 'That PIN was wrong. 4 tries left.')),
    );
    await screen.findByText('That PIN was wrong. 4 tries left.');
    api.on(SEND, { body: { id: 'payout-1' } });
    await enterPin(user, '4321');

    expect(await screen.findByText('Sent payout-1')).toBeOnTheScreen();
  });

  test('shows the time left of a lock and disables the keys', async () => {
    const meta = { remainingSeconds: 1790 };
    await sendPayout(createApi(createProblem(423, 'pin_locked', 'Locked.', { meta })));

    expect(await screen.findByText(/Try again in 29:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('shows an earlier lock before any attempt', async () => {
    const api = createApiStub();
    api.on('GET /v1/me/pin/lock', { body: { remainingSeconds: 590 } });
    const { user } = await renderScreen(PayoutScreen, { api });

    await user.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText(/Try again in 9:\d\d/)).toBeOnTheScreen();
  });

  test('disables the keys, with the reason, when the connection is lost', async () => {
    const { user } = await renderScreen(PayoutScreen);
    await user.press(screen.getByRole('button', { name: 'Send' }));

    await setOnline(false);

    expect(await screen.findByText('You’re offline. Reconnect to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  test('sets the PIN with the password on first use', async () => {
    const api = createApi({ body: { id: 'payout-1' } });
    api.on('PUT /v1/me/pin', { status: 204 });
    const { user } = await renderScreen(PayoutScreen, {
      api,
      me: createMe(undefined, { hasPin: false }),
    });
    await user.press(screen.getByRole('button', { name: 'Send' }));
    await user.paste(await screen.findByLabelText('Your password'), 'correct horse');
    await user.paste(screen.getByLabelText('New PIN'), '2580');
    await user.paste(screen.getByLabelText('Repeat PIN'), '2580');
    await user.press(screen.getByRole('button', { name: 'Save PIN and confirm' }));

    expect(await screen.findByText('Sent payout-1')).toBeOnTheScreen();
    expect(api.getRequests('PUT /v1/me/pin')).toMatchObject([
      { body: { password: 'correct horse', pin: '2580' } },
    ]);
  });

  test('sends the stored PIN after a biometric check', async () => {
    const api = createApi({ body: { id: 'payout-1' } });
    const { user, services } = await renderScreen(PayoutScreen, {
      api,
      device: { hasBiometrics: true },
    });
    await services.secureStorage.setPin('user-1', '2580');
    await user.press(await screen.findByRole('button', { name: 'Not now' }));
    await user.press(await screen.findByRole('button', { name: 'Send' }));
    await user.press(await screen.findByRole('button', { name: 'Use biometrics' }));
    await screen.findByText('Sent payout-1');

    expect(api.getRequests(SEND)).toMatchObject([{ body: { pin: '2580' } }]);
  });
});
