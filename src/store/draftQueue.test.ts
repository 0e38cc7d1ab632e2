import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { connectApiClient, createStore } from '.';
import { createFakeServices } from '../../dev/fakes';
import { API_URL, createApiStub, createProblem, NO_RESPONSE } from '../../dev/jest/apiStub';
import { createMe } from '../../dev/jest/fixtures';
import { setServerReachable } from '../services/api/connectivity';
import type { Draft } from '../services/drafts';
import {
  MAX_QUEUE_LENGTH,
  restoreDrafts,
  saveDraft,
  selectUserDrafts,
  syncDrafts,
} from './draftQueue';
import { startSession } from './session';

const ANY_DRAFT = 'PUT /v1/businesses/*/*/*';
const INVALID_PHONE = createProblem(422, 'validation_failed', 'Check the details.', {
  errors: [{ field: 'phone', message: 'That isn’t a valid phone number.' }],
});

function createCustomerDraft(id: string, name = 'Zainab Events', isNew = true): Draft {
  return { kind: 'customer', id, isNew, body: { name, country: 'NG' } };
}

function createInvoiceDraft(id: string, customerId: string): Draft {
  const items = [{ description: 'Linen', quantity: 1, unitPriceMinor: 100 }];
  const body = { customerId, currency: 'NGN' as const, items, dueDate: '2027-01-25' };
  return { kind: 'invoice', id, isNew: true, customerName: 'Zainab Events', body };
}

/** Storage is kept within a test, so a second call is a restart. */
async function startApp(userId = 'user-1') {
  const api = createApiStub();
  api.on('GET /v1/me', { body: createMe(undefined, { id: userId }) });
  api.on(ANY_DRAFT, { body: {} });
  const store = createStore({
    services: createFakeServices().services,
    queryClient: new QueryClient(),
  });
  connectApiClient(store, API_URL);
  await store.dispatch(startSession('token'));
  await store.dispatch(restoreDrafts(userId));
  const save = (draft: Draft, businessId = 'business-1') =>
    store.dispatch(saveDraft({ userId, businessId }, draft));
  return {
    api,
    save,
    async saveOffline(...drafts: Draft[]) {
      setServerReachable(false);
      for (const draft of drafts) await save(draft);
    },
    sync() {
      setServerReachable(true);
      return store.dispatch(syncDrafts());
    },
    getQueue: () => selectUserDrafts(store.getState()),
    getUploadedIds: () => api.getRequests(ANY_DRAFT).map(({ route }) => route.split('/').at(-1)),
  };
}

describe('saving', () => {
  test('uploads at once while online', async () => {
    const app = await startApp();

    expect(await app.save(createCustomerDraft('customer'))).toBe('uploaded');
    expect(app.getQueue()).toEqual([]);
  });

  test.each([
    ['no response', NO_RESPONSE],
    ['a server error', createProblem(500, 'internal_error', 'Something went wrong.')],
  ] as const)('queues the draft after %s', async (_name, reply) => {
    const app = await startApp();
    app.api.on(ANY_DRAFT, reply);

    expect(await app.save(createCustomerDraft('customer'))).toBe('queued');
  });

  test('leaves a refused draft to its form', async () => {
    const app = await startApp();
    app.api.on(ANY_DRAFT, INVALID_PHONE);

    await expect(app.save(createCustomerDraft('customer'))).rejects.toThrow('Check the details.');
    expect(app.getQueue()).toEqual([]);
  });

  test('keeps an edit made while the earlier content is uploading', async () => {
    const app = await startApp();
    await app.saveOffline(createCustomerDraft('customer', 'First'));
    let edit: Promise<unknown> | undefined;
    app.api.on(ANY_DRAFT, () => {
      if (edit) return NO_RESPONSE;
      edit = app.save(createCustomerDraft('customer', 'Second'));
      return { body: {} };
    });

    await app.sync();
    await edit;

    expect(app.getQueue()).toMatchObject([{ body: { name: 'Second' } }]);
  });
});

describe('syncing', () => {
  test('uploads a customer before their invoice, also if it was edited later', async () => {
    const app = await startApp();
    await app.saveOffline(
      createCustomerDraft('customer'),
      createInvoiceDraft('invoice', 'customer'),
    );
    jest.advanceTimersByTime(1000);
    await app.saveOffline(createCustomerDraft('customer', 'Edited'));

    await app.sync();

    expect(app.getUploadedIds()).toEqual(['customer', 'invoice']);
  });

  test('uploads each draft once when started twice', async () => {
    const app = await startApp();
    await app.saveOffline(createCustomerDraft('customer'));

    await Promise.all([app.sync(), app.sync()]);

    expect(app.getUploadedIds()).toEqual(['customer']);
  });

  test('keeps a rejected draft with its error and uploads the others', async () => {
    const app = await startApp();
    app.api.on('PUT /v1/businesses/*/customers/invalid', INVALID_PHONE);
    await app.saveOffline(
      createCustomerDraft('invalid'),
      createCustomerDraft('valid'),
      createInvoiceDraft('invoice', 'valid'),
    );

    await app.sync();
    await app.sync();

    expect(app.getUploadedIds()).toEqual(['invalid', 'valid', 'invoice']);
    expect(app.getQueue()).toMatchObject([
      { id: 'invalid', rejection: { fieldErrors: [{ field: 'phone' }] } },
    ]);
  });

  test.each([
    ['holds back', 'a new customer', true, ['customer']],
    ['uploads', 'an edit of its customer', false, ['customer', 'invoice']],
  ])('%s an invoice when %s is rejected', async (_verb, _name, isNew, expectedIds) => {
    const app = await startApp();
    app.api.on('PUT /v1/businesses/*/customers/*', INVALID_PHONE);
    await app.saveOffline(
      createCustomerDraft('customer', 'Zainab', isNew),
      createInvoiceDraft('invoice', 'customer'),
    );

    await app.sync();

    expect(app.getUploadedIds()).toEqual(expectedIds);
  });

  test('uploads a draft to the business that it was written in', async () => {
    const app = await startApp();
    setServerReachable(false);
    await app.save(createCustomerDraft('customer'), 'business-2');

    await app.sync();

    expect(app.api.getRequests('PUT /v1/businesses/business-2/customers/*')).toHaveLength(1);
  });
});

describe('storage', () => {
  test('restores the queue after a restart', async () => {
    await (await startApp()).saveOffline(createCustomerDraft('customer'));

    expect((await startApp()).getQueue()).toMatchObject([{ id: 'customer' }]);
  });

  test('does not restore an uploaded draft', async () => {
    const app = await startApp();
    await app.saveOffline(createCustomerDraft('customer'));
    await app.sync();

    expect((await startApp()).getQueue()).toEqual([]);
  });

  test('keeps a draft that meets an expired session for the next sign-in', async () => {
    const app = await startApp();
    app.api.on(ANY_DRAFT, createProblem(401, 'session_expired', 'Your session has ended.'));
    await app.save(createCustomerDraft('customer'));

    expect((await startApp()).getQueue()).toMatchObject([{ id: 'customer', rejection: null }]);
  });

  test('hides the queue from another user', async () => {
    await (await startApp()).saveOffline(createCustomerDraft('customer'));

    expect((await startApp('user-2')).getQueue()).toEqual([]);
  });

  test('ignores drafts of another storage version', async () => {
    await AsyncStorage.setItem(
      'draft-queue:v0:user-1:business-1:old',
      '{"id":"old","userId":"user-1"}',
    );

    expect((await startApp()).getQueue()).toEqual([]);
  });
});

describe('a full queue', () => {
  async function fillQueue() {
    const app = await startApp();
    await app.saveOffline(
      ...Array.from({ length: MAX_QUEUE_LENGTH }, (_, index) =>
        createCustomerDraft(`customer-${index}`),
      ),
    );
    return app;
  }

  test('refuses a new draft', async () => {
    const app = await fillQueue();

    await expect(app.save(createCustomerDraft('extra'))).rejects.toThrow(
      'already holds 200 drafts',
    );
  });

  test('accepts an edit of a queued draft', async () => {
    const app = await fillQueue();

    expect(await app.save(createCustomerDraft('customer-0', 'New name'))).toBe('queued');
  });
});
