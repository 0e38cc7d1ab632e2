import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  NO_RESPONSE,
  renderScreen,
  setOnline,
  type ApiStub,
} from '../../../dev/jest';
import { useBusinessList, useSession } from '../../hooks';
import { listCustomers } from '../../services/api';
import { Button, ListRow } from '../ui';
import { ListScreen } from './ListScreen';

const LIST = 'GET /v1/businesses/business-1/customers';
const SECOND_BUSINESS = createBusiness({ id: 'business-2', name: 'Lagoon Hotel' });

function CustomerList() {
  const { switchBusiness } = useSession();
  const query = useBusinessList(['customers'], (businessId, cursor) =>
    listCustomers({ path: { businessId }, query: { cursor } }),
  );
  return (
    <ListScreen
      query={query}
      items={query.data?.items}
      renderRow={({ name }) => <ListRow title={name} />}
      empty={{ icon: 'people', title: 'No customers yet', message: 'Add one.' }}
    >
      <Button label="Switch" onPress={() => switchBusiness(SECOND_BUSINESS.id)} />
    </ListScreen>
  );
}

function createPage(names: string[], nextCursor: string | null = null) {
  return { body: { items: names.map((name) => ({ id: name, name })), nextCursor } };
}

function renderList(reply: Parameters<ApiStub['on']>[1]) {
  const api = createApiStub();
  api.on(LIST, reply);
  return renderScreen(CustomerList, { api, me: createMe([createBusiness(), SECOND_BUSINESS]) });
}

test('shows the empty state', async () => {
  await renderList(createPage([]));

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('loads the next page with its cursor', async () => {
  const { user } = await renderList(({ query }) =>
    query.cursor === 'next' ? createPage(['Tunde']) : createPage(['Bello'], 'next'),
  );
  await user.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Tunde')).toBeOnTheScreen();
});

test('loads again from the error state', async () => {
  const { api, user } = await renderList(createProblem(500, 'internal_error', 'Something failed.'));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.on(LIST, createPage(['Bello']));
  await user.press(retryButton);

  expect(await screen.findByText('Bello')).toBeOnTheScreen();
});

test('loads by itself when an unreachable server returns', async () => {
  const { api } = await renderList(NO_RESPONSE);
  await screen.findByText('Not saved on this phone');
  api.on(LIST, createPage(['Bello']));
  api.on('GET /health', {});

  expect(await screen.findByText('Bello')).toBeOnTheScreen();
});

test('shows the cached rows and their age while offline', async () => {
  await renderList(createPage(['Bello']));
  await screen.findByText('Bello');
  await setOnline(false);

  expect(screen.getByText(/Last updated today at \d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText('Bello')).toBeOnTheScreen();
});

test('shows the persisted rows after a restart without the server', async () => {
  await renderList(createPage(['Bello']));
  await screen.findByText('Bello');
  await advanceTime(5_000);
  screen.unmount();

  const api = createApiStub();
  api.on('GET /v1/*', NO_RESPONSE);
  api.on(LIST, NO_RESPONSE);
  await renderScreen(CustomerList, { api });

  expect(await screen.findByText('Bello')).toBeOnTheScreen();
});

test('restarts the stack on Home after a switch of business', async () => {
  const { user } = await renderList(createPage(['Bello']));
  await screen.findByText('Bello');
  await user.press(screen.getByRole('button', { name: 'Switch' }));
  await screen.findByText('Route Home {}');

  expect(screen.queryByText('Bello', { includeHiddenElements: true })).toBeNull();
});

test("does not show one business's cached rows in another", async () => {
  await renderList(createPage(['Bello']));
  await screen.findByText('Bello');
  await advanceTime(5_000);
  screen.unmount();

  const api = createApiStub();
  api.on('GET /v1/businesses/business-2/customers', NO_RESPONSE);
  await renderScreen(CustomerList, { api, me: createMe([SECOND_BUSINESS, createBusiness()]) });

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
});

test('leaves a business and evicts its data when the membership is removed', async () => {
  const { api, user } = await renderList(createPage(['Bello'], 'next'));
  const showMoreButton = await screen.findByRole('button', { name: 'Show more' });
  api.on(LIST, createProblem(404, 'not_found', 'Not found.'));
  api.on('GET /v1/me', { body: createMe([SECOND_BUSINESS]) });
  await user.press(showMoreButton);
  await screen.findByText('Route Home {}');
  await advanceTime(5_000);

  expect(await AsyncStorage.getItem('query-cache')).not.toContain('Bello');
});
