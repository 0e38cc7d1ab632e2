import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createApiStub,
  createBusiness,
  createMe,
  renderScreen,
} from '../../../dev/jest';
import RefundScreen from './RefundScreen';

const PREVIEW = 'GET /v1/businesses/*/payments/*/refund-preview';
const PAYMENT = {
  id: 'payment-1',
  amountMinor: 100_000,
  currency: 'NGN',
  counterpartyName: 'Bello Interiors',
  description: 'Invoice INV-0042',
};

async function renderRefund({ refundableMinor = 60_000, missingMinor = 0 } = {}) {
  const api = createApiStub();
  api.on(PREVIEW, ({ query }) => {
    const amountMinor = Number(query.amountMinor ?? refundableMinor);
    const split = { returnedFeeMinor: 0, fromPendingMinor: 0, fromAvailableMinor: amountMinor };
    return { body: { payment: PAYMENT, refundableMinor, amountMinor, missingMinor, ...split } };
  });
  const me = createMe([createBusiness({ permissions: ['refund.create', 'deposit.create'] })]);
  return renderScreen(RefundScreen, { api, me, params: { transactionId: PAYMENT.id } });
}

it('starts with what is left of the payment', async () => {
  await renderRefund();

  expect(await screen.findByText('Slide to refund ₦600.00')).toBeOnTheScreen();
});

it('previews a partial amount on the server', async () => {
  const { api, user } = await renderRefund();

  await user.paste(await screen.findByLabelText('Amount to refund'), '250');
  await advanceTime(500);

  expect(api.getRequests(PREVIEW).at(-1)?.query).toEqual({ amountMinor: '25000' });
});

it('names the limit when the amount exceeds it', async () => {
  const { user } = await renderRefund();

  await user.paste(await screen.findByLabelText('Amount to refund'), '600.01');

  expect(await screen.findByText('You can refund at most ₦600.00.')).toBeOnTheScreen();
});

it('offers to add exactly the missing amount', async () => {
  const { user } = await renderRefund({ missingMinor: 12_345 });

  await user.press(await screen.findByRole('button', { name: 'Add money' }));

  expect(
    await screen.findByText('Route AddMoney {"currency":"NGN","amountMinor":12345}'),
  ).toBeOnTheScreen();
});

it('says so when nothing is left to refund', async () => {
  await renderRefund({ refundableMinor: 0 });

  expect(await screen.findByText('Nothing left to refund')).toBeOnTheScreen();
});
