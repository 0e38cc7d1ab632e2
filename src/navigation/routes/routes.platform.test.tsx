// Opens every registered screen, so that a screen added later is covered without a new test.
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
import { PERMISSIONS } from '../../../server/src/common/permissions';
import type { RouteDefinition } from '../RouteTable';
import { routes } from '.';

const NO_ANSWER_YET = () => new Promise<never>(() => undefined);
const SERVER_ERROR = createProblem(500, 'internal_error', 'The server failed.');

/** Required parameters that are not a part of the route's `path`. */
const EXTRA_PARAMS: Record<string, object> = {
  ChangeRole: { userId: 'user-2' },
  FilteredInvoices: { filters: {} },
  GrantOwnership: { userId: 'user-2' },
  ResetPassword: { email: '' },
  ScheduleEditor: { scheduleId: 'schedule-1' },
  Statement: { currency: 'NGN' },
  TapPayment: { paymentId: 'payment-1' },
};

function createParams(name: string, path = '') {
  const names = [...path.matchAll(/:(\w+)(?=\/|$)/g)].map((match) => match[1]);
  const params = {
    ...Object.fromEntries(names.map((key) => [key, 'record-1'])),
    ...EXTRA_PARAMS[name],
  };
  return Object.keys(params).length > 0 ? params : undefined;
}

function createAccount(access: RouteDefinition<object>['access']) {
  if (access === 'signedOut') return null;
  return createMe(
    access === 'noBusiness' ? [] : [createBusiness({ permissions: [...PERMISSIONS] })],
  );
}

/** A native view throws on a string child that is not inside a `Text`. The test renderer does not. */
function listTextOutsideTextElements() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && !['Text', 'TextInput'].includes(type))
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
}

describe.each(Object.entries(routes) as [string, RouteDefinition<object>][])(
  '%s',
  (name, { load, access, path }) => {
    /** Every request except those for the account and the reference data gets `reply`. */
    async function openScreen(reply: Parameters<ApiStub['on']>[1]) {
      const api = createApiStub();
      api.on('(GET|POST) /v1/(?!me$|reference$).+', reply);
      const { default: Component } = await load();
      await renderScreen(Component, {
        api,
        me: createAccount(access),
        params: createParams(name, path),
      });
      await advanceTime(1_000);
    }

    test('renders while its data is loading', async () => {
      await openScreen(NO_ANSWER_YET);

      expect(listTextOutsideTextElements()).toEqual([]);
    });

    test('stops loading after a server error', async () => {
      await openScreen(SERVER_ERROR);

      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
      expect(listTextOutsideTextElements()).toEqual([]);
    });

    test('says that it is offline and stops loading', async () => {
      await openScreen(NO_RESPONSE);
      await setOnline(false);

      expect(screen.getByText('You’re offline')).toBeOnTheScreen();
      expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
      expect(listTextOutsideTextElements()).toEqual([]);
    });
  },
);
