import { screen, waitFor } from '@testing-library/react-native';
import { createApiStub, createBusiness, createMe, renderScreen } from '../../../dev/jest';
import { createTransaction } from '../../../dev/jest/feedFixtures';
import type { Permission, TransactionDetail } from '../../services/api';
import TransactionsScreen from './TransactionsScreen';

const LIST_ROUTE = 'GET /v1/businesses/*/transactions';

function renderList(
  transactions: Partial<TransactionDetail>[],
  {
    permissions = ['transaction.view'],
    params,
  }: { permissions?: Permission[]; params?: object } = {},
) {
  const api = createApiStub();
  api.on(LIST_ROUTE, { body: { items: transactions.map(createTransaction), nextCursor: null } });
  api.on(`${LIST_ROUTE}/filter-options`, { body: { currencies: ['NGN', 'USD'], locations: [] } });
  return renderScreen(TransactionsScreen, {
    api,
    params,
    me: createMe([createBusiness({ permissions })]),
  });
}

it.each<[Partial<TransactionDetail>, string]>([
  [{ type: 'payment', status: 'success' }, '+₦100.00'],
  [{ type: 'payment', status: 'pending' }, '₦100.00'],
  [{ type: 'transfer_out', status: 'processing' }, '−₦100.00'],
  [{ type: 'transfer_out', status: 'failed' }, '₦100.00'],
  [{ type: 'settlement', method: 'bank_transfer' }, '−₦100.00'],
  [{ type: 'settlement', method: null }, '₦100.00'],
])('signs the amount of %j as %s', async (transaction, amount) => {
  await renderList([{ ...transaction, amountMinor: 10_000 }]);
  expect(await screen.findByText(amount)).toBeOnTheScreen();
});

it('requests a filter only after Apply', async () => {
  const { api, user } = await renderList([{}]);
  await user.press(screen.getByRole('button', { name: 'Filters' }));
  await user.press(await screen.findByRole('radio', { name: 'USD' }));
  expect(api.getRequests(LIST_ROUTE)).toHaveLength(1);
  await user.press(screen.getByRole('button', { name: 'Apply' }));
  await waitFor(() =>
    expect(api.getRequests(LIST_ROUTE).pop()?.query).toEqual({ currency: 'USD' }),
  );
});

it('keeps the customer when the filters are cleared', async () => {
  const { api, user } = await renderList([], {
    params: { filters: { customerId: 'customer-1', currency: 'USD' } },
  });
  await user.press(await screen.findByRole('button', { name: 'Show all' }));
  await waitFor(() =>
    expect(api.getRequests(LIST_ROUTE).pop()?.query).toEqual({ customerId: 'customer-1' }),
  );
});

it('offers no types to a role that sees only payments', async () => {
  await renderList([{}], { permissions: ['payment.view'] });
  await screen.findByText('Bello Interiors');
  expect(screen.queryByRole('radio', { name: 'Transfers' })).toBeNull();
});
