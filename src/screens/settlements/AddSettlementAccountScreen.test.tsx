import { screen } from '@testing-library/react-native';
import { advanceTime, createApiStub, createProblem, renderScreen } from '../../../dev/jest';
import AddSettlementAccountScreen from './AddSettlementAccountScreen';

const LOOKUP = 'POST /v1/businesses/*/bank-account-lookups';
const ACCOUNT = { accountName: 'Kano Dye Works', bankName: 'Niger Bank', currency: 'NGN' };

async function typeAccountNumber(
  accountNumber: string,
  lookupResponse: object = { body: ACCOUNT },
) {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/banks', {
    body: { items: [{ code: 'NG001', name: 'Niger Bank' }] },
  });
  api.on('GET /v1/businesses/*/settlement-accounts', { body: { items: [] } });
  api.on(LOOKUP, lookupResponse);
  const { user } = await renderScreen(AddSettlementAccountScreen, { api });
  await user.press(await screen.findByRole('button', { name: /^Bank, Choose/ }));
  // The testing library mistakes the style of the picker's hidden trigger for that of its options.
  await user.press(await screen.findByText('Niger Bank', { includeHiddenElements: true }));
  await user.type(screen.getByLabelText('Account number'), accountNumber);
  await advanceTime(1000);
  return { api, user };
}

it('looks the name up once, without the spaces and dashes', async () => {
  const { api } = await typeAccountNumber('012 345-2291');

  expect(await screen.findByText('Kano Dye Works')).toBeOnTheScreen();
  expect(api.getRequests(LOOKUP).map(({ body }) => body)).toEqual([
    { country: 'NG', bankCode: 'NG001', accountNumber: '0123452291' },
  ]);
});

it('explains a number with a missing digit instead of looking it up', async () => {
  const { api, user } = await typeAccountNumber('012345229');

  await user.press(screen.getByRole('button', { name: 'Save account' }));

  expect(await screen.findByText('Enter the account number’s 10 digits.')).toBeOnTheScreen();
  expect(api.getRequests(LOOKUP)).toEqual([]);
});

it('withdraws the name as soon as the number changes', async () => {
  const { user } = await typeAccountNumber('0123452291');
  await screen.findByText('Kano Dye Works');

  await user.type(screen.getByLabelText('Account number'), '{Backspace}');

  expect(screen.queryByText('Kano Dye Works')).toBeNull();
});

it('does not ask for the PIN for an unknown account', async () => {
  const message = 'Niger Bank has no account with this number.';
  const { user } = await typeAccountNumber(
    '0123450000',
    createProblem(422, 'bank_account_not_found', message),
  );
  await screen.findByText(message);

  await user.press(screen.getByRole('button', { name: 'Save account' }));

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

it('repeats a lookup that was refused', async () => {
  const { api, user } = await typeAccountNumber(
    '0123452291',
    createProblem(429, 'rate_limited', 'Too many tries.'),
  );
  api.on(LOOKUP, { body: ACCOUNT });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Kano Dye Works')).toBeOnTheScreen();
});
