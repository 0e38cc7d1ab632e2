import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createApiStub,
  createProblem,
  renderScreen,
  setOnline,
} from '../../../dev/jest';
import { useBusinessQuery } from '../../hooks';
import { getCustomer } from '../../services/api';
import { Text } from '../ui';
import { QueryGate } from './QueryGate';
import { QueryScreen } from './QueryScreen';

const GET_CUSTOMER = 'GET /v1/businesses/*/customers/*';

/** Loads a record, then refetches it with `reply` as the answer. */
async function refetchRecord(
  Scaffold: typeof QueryGate,
  reply: Parameters<ReturnType<typeof createApiStub>['on']>[1],
) {
  const api = createApiStub();
  api.on(GET_CUSTOMER, { body: { name: 'Bello' } });
  function CustomerScreen() {
    const query = useBusinessQuery(['customer'], (businessId) =>
      getCustomer({ path: { businessId, customerId: 'customer-1' } }),
    );
    return <Scaffold query={query}>{({ name }) => <Text>{name}</Text>}</Scaffold>;
  }
  await renderScreen(CustomerScreen, { api });
  await screen.findByText('Bello');
  api.on(GET_CUSTOMER, reply);
  await setOnline(false);
  await setOnline(true);
  await advanceTime(1_000);
}

test('keeps the record and warns when a refetch fails', async () => {
  await refetchRecord(QueryScreen, createProblem(500, 'internal_error', 'Something failed.'));

  expect(screen.getByText('This may be out of date')).toBeOnTheScreen();
  expect(screen.getByText('Bello')).toBeOnTheScreen();
});

test('hides a cached record that the server now refuses', async () => {
  await refetchRecord(
    QueryScreen,
    createProblem(403, 'forbidden', 'Your role can’t see customers.'),
  );

  expect(screen.getByText('Your role can’t see customers.')).toBeOnTheScreen();
  expect(screen.queryByText('Bello')).toBeNull();
});

test('QueryGate keeps its form mounted during a later refetch', async () => {
  await refetchRecord(QueryGate, () => new Promise(() => {}));

  expect(screen.getByText('Bello')).toBeOnTheScreen();
});
