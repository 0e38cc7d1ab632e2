import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  NO_RESPONSE,
  renderScreen,
  type ApiStub,
} from '../../../dev/jest';
import {
  createBalance,
  createCollections,
  createHome,
  createTransaction,
  PAYMENT_TIME,
} from '../../../dev/jest/feedFixtures';
import type { Balance, Home, MemberBusiness } from '../../services/api';
import HomeScreen from './HomeScreen';

const HOME_ROUTE = 'GET /v1/businesses/*/home';

beforeEach(() => jest.setSystemTime(new Date(PAYMENT_TIME)));

function renderHome(overrides: Partial<Home>, business: Partial<MemberBusiness> = {}) {
  const api = createApiStub();
  api.on(HOME_ROUTE, { body: createHome(overrides) });
  return renderScreen(HomeScreen, { api, me: createMe([createBusiness(business)]) });
}

function createBalances(...items: Partial<Balance>[]) {
  return { balances: { nextRunAt: '2027-01-12T05:00:00.000Z', items: items.map(createBalance) } };
}

it.each([
  [{}, 'Nothing waiting to settle'],
  [{ pendingMinor: 30_000, heldMinor: 10_000 }, '₦200.00 settles tomorrow'],
  [{ pendingMinor: 10_000, heldMinor: 10_000 }, '₦100.00 is on hold'],
  [{ pendingMinor: 10_000, isBlocked: true }, '₦100.00 is waiting for a bank account'],
])('describes the pending balance %j', async (balance, caption) => {
  await renderHome(createBalances(balance));
  expect(await screen.findByText(caption)).toBeOnTheScreen();
});

it('shows the balance of the chosen currency', async () => {
  const { user } = await renderHome(
    createBalances({}, { currency: 'USD', availableMinor: 24_000 }),
  );
  await user.press(await screen.findByRole('button', { name: 'Currency, NGN' }));
  await user.press(screen.getByRole('radio', { name: /US dollar/ }));
  expect(screen.getByText('$240.00')).toBeOnTheScreen();
});

it('leads with collections for a role without balances', async () => {
  await renderHome({ collections: [createCollections({ todayMinor: 50_000, todayCount: 2 })] });
  expect(await screen.findByText('2 payments')).toBeOnTheScreen();
  expect(screen.queryByText('Available balance')).toBeNull();
});

it('leads with in-store collections for an agent', async () => {
  const collections = [createCollections({ inStoreTodayMinor: 50_000, inStoreTodayCount: 3 })];
  await renderHome({ collections, ...createBalances({}) }, { isAgent: true });
  expect(await screen.findByText('Collected in store today')).toBeOnTheScreen();
  expect(screen.getByText('3 payments')).toBeOnTheScreen();
});

it('does not call an earlier day’s collections today’s', async () => {
  await renderHome({
    collections: [createCollections({ days: [{ date: '2027-01-10', amountMinor: 0 }] })],
  });
  expect(await screen.findByText('Collected yesterday')).toBeOnTheScreen();
});

it('shows a new payment without a refresh', async () => {
  const { api } = await renderHome({});
  await screen.findByText('Recent transactions');
  api.on(HOME_ROUTE, { body: createHome({ recentTransactions: [createTransaction()] }) });
  await advanceTime(5000);
  expect(await screen.findByText('Bello Interiors')).toBeOnTheScreen();
});

it('opens the requests that wait for approval', async () => {
  const { user } = await renderHome({ approvalRequestCount: 2 });
  await user.press(await screen.findByRole('button', { name: /2 requests to approve/ }));
  expect(await screen.findByText('Route Schedules {"view":"approvals"}')).toBeOnTheScreen();
});

it('makes one request to the business', async () => {
  const { api } = await renderHome({ unreadNotificationCount: 2 });
  await screen.findByRole('button', { name: 'Notifications, 2' });
  expect(api.getRequests('GET /v1/businesses/.+')).toHaveLength(1);
});

it('keeps the quick actions when the request fails', async () => {
  const api = createApiStub();
  api.on(HOME_ROUTE, createProblem(500, 'internal_error', 'Something went wrong.'));
  await renderScreen(HomeScreen, {
    api,
    me: createMe([createBusiness({ permissions: ['invoice.manage'] })]),
  });
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: 'Request payment' })).toBeOnTheScreen();
});

describe('after a restart', () => {
  async function restartHome(reply: Parameters<ApiStub['on']>[1]) {
    await renderHome(createBalances({ availableMinor: 125_000 }));
    await screen.findByText('₦1,250.00');
    await advanceTime(2_000);
    screen.unmount();
    const api = createApiStub();
    api.on('GET /v1/.+', reply);
    await renderScreen(HomeScreen, { api });
  }

  it('draws from the cache before any response', async () => {
    await restartHome(() => new Promise(() => undefined));

    expect(screen.getByText('₦1,250.00')).toBeOnTheScreen();
  });

  it('says when the balance was last updated if the server is unreachable', async () => {
    await restartHome(NO_RESPONSE);

    expect(await screen.findByText(/^Last updated today at/)).toBeOnTheScreen();
    expect(screen.getByText('₦1,250.00')).toBeOnTheScreen();
  });
});
