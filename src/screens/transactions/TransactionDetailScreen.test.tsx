import { screen } from '@testing-library/react-native';
import { createApiStub, createBusiness, createMe, renderScreen } from '../../../dev/jest';
import { createTransaction } from '../../../dev/jest/feedFixtures';
import type { Permission, TransactionDetail } from '../../services/api';
import TransactionDetailScreen from './TransactionDetailScreen';

async function renderDetail(overrides: Partial<TransactionDetail>, permissions: Permission[] = []) {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/transactions/*', { body: createTransaction(overrides) });
  const me = createMe([createBusiness({ permissions })]);
  const result = await renderScreen(TransactionDetailScreen, {
    api,
    me,
    params: { transactionId: 'transaction-1' },
  });
  await screen.findByText('TW-8K2M4-41QD9');
  return result;
}

it('copies the reference', async () => {
  const { user, controls } = await renderDetail({});
  await user.press(screen.getByRole('button', { name: /Reference/ }));
  expect(controls.getEvents()).toContainEqual({ type: 'copiedText', text: 'TW-8K2M4-41QD9' });
});

it('opens the invoice that was paid', async () => {
  const { user } = await renderDetail({}, ['invoice.view']);
  await user.press(screen.getByRole('button', { name: /INV-0042/ }));
  expect(
    await screen.findByText('Route InvoiceDetail {"invoiceId":"invoice-1"}'),
  ).toBeOnTheScreen();
});

it('offers a refund to a role that may make one', async () => {
  const { user } = await renderDetail({}, ['refund.create']);
  await user.press(screen.getByRole('button', { name: 'Refund' }));
  expect(
    await screen.findByText('Route Refund {"transactionId":"transaction-1"}'),
  ).toBeOnTheScreen();
});

it('offers no refund to other roles', async () => {
  await renderDetail({});
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

it('offers no receipt for a failed payment', async () => {
  await renderDetail({ status: 'failed' });
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});

it('asks to refund or keep an unexpected payment', async () => {
  await renderDetail({ requiresRefund: true }, ['refund.create']);
  expect(screen.getByRole('button', { name: 'Keep' })).toBeOnTheScreen();
});
