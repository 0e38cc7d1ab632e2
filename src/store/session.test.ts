import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { getMeKey } from '../services/query/queryKeys';
import { connectApiClient, createStore } from '.';
import { createFakeServices } from '../../dev/fakes';
import { API_URL, createApiStub, createProblem, NO_RESPONSE } from '../../dev/jest/apiStub';
import { createMe } from '../../dev/jest/fixtures';
import { getMe } from '../services/api';
import { restoreSession, revokeSession, startSession } from './session';

const EXPIRED = createProblem(401, 'session_expired', 'Your session has ended.');

async function signIn() {
  const api = createApiStub();
  api.on('GET /v1/me', { body: createMe() });
  const dependencies = { services: createFakeServices().services, queryClient: new QueryClient() };
  const store = createStore(dependencies);
  connectApiClient(store, API_URL);
  await store.dispatch(startSession('token-1'));
  return { api, store, ...dependencies };
}

test('sends the token as a bearer header', async () => {
  const { api } = await signIn();
  await getMe();

  expect(api.getRequests('GET /v1/me').at(-1)?.headers.Authorization).toBe('Bearer token-1');
});

test('restores the session on the next start', async () => {
  const { services, queryClient } = await signIn();
  const store = createStore({ services, queryClient });
  await store.dispatch(restoreSession());

  expect(store.getState().session.credentials).toEqual({ userId: 'user-1', token: 'token-1' });
});

test("ends the session with the server's message on a 401", async () => {
  const { api, store } = await signIn();
  api.on('GET /v1/me', EXPIRED);
  await expect(getMe()).rejects.toThrow();

  expect(store.getState().session).toMatchObject({
    status: 'signedOut',
    endReason: 'Your session has ended.',
  });
});

test("ignores a 401 to an earlier session's token", async () => {
  const { api, store } = await signIn();
  api.on('GET /v1/me', EXPIRED);
  await expect(getMe({ headers: { Authorization: 'Bearer token-0' } })).rejects.toThrow();

  expect(store.getState().session.status).toBe('signedIn');
});

test('sign-out clears the keychain and the cache, even without the server', async () => {
  const { api, store, services, queryClient } = await signIn();
  await services.secureStorage.setPin('user-1', '2580');
  await AsyncStorage.setItem('query-cache', '{}');
  api.on('DELETE /v1/auth/session', NO_RESPONSE);
  await store.dispatch(revokeSession());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("sign-in drops another user's cached data", async () => {
  const { store, queryClient } = await signIn();
  queryClient.setQueryData(getMeKey('user-2'), createMe());

  await store.dispatch(startSession('token-2'));

  expect(queryClient.getQueryData(getMeKey('user-2'))).toBeUndefined();
});
