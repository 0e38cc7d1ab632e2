import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { advanceTime, createApiStub, createProblem, renderScreen } from '../../dev/jest';
import { Button, Text } from '../components/ui';
import { readStoredDrafts, writeStoredDraft } from '../services/drafts';
import { useQueuedDrafts } from './useDraftQueue';
import { useSession } from './useSession';

const SAVE_CUSTOMER = 'PUT /v1/businesses/*/customers/*';

function QueueScreen() {
  const { confirmSignOut, clearDeletedAccount } = useSession();
  const ids = useQueuedDrafts('customer').map(({ id }) => id);
  return (
    <>
      <Text>{`Queued: ${ids.join()}`}</Text>
      <Button label="Leave" onPress={confirmSignOut} />
      <Button label="Delete account" onPress={() => clearDeletedAccount('user-1')} />
    </>
  );
}

/** Starts with one draft in each of `businessIds`, and a server that fails every upload. */
async function renderQueue(...businessIds: string[]) {
  for (const businessId of businessIds) {
    await writeStoredDraft({
      kind: 'customer',
      id: `customer-of-${businessId}`,
      isNew: true,
      body: { name: 'Zainab Events', country: 'NG' },
      userId: 'user-1',
      businessId,
      queuedAt: 0,
      rejection: null,
    });
  }
  const api = createApiStub();
  api.on(SAVE_CUSTOMER, createProblem(500, 'internal_error', 'Something went wrong.'));
  const result = await renderScreen(QueueScreen, { api });
  await screen.findByText(/^Queued: customer/);
  return result;
}

test('lists only the drafts of the active business', async () => {
  await renderQueue('business-1', 'business-2');

  expect(screen.getByText('Queued: customer-of-business-1')).toBeOnTheScreen();
});

test('retries an upload that failed on the server', async () => {
  const { api } = await renderQueue('business-1');
  await waitFor(() => expect(api.getRequests(SAVE_CUSTOMER)).toHaveLength(1));
  api.on(SAVE_CUSTOMER, { body: {} });

  await advanceTime(30_000);

  expect(await readStoredDrafts('user-1')).toEqual([]);
});

test('sign-out warns about the unsynced drafts of every business', async () => {
  const { user } = await renderQueue('business-1', 'business-2');

  await user.press(screen.getByRole('button', { name: 'Leave' }));

  expect(await screen.findByText(/^2 drafts have not synced/)).toBeOnTheScreen();
});

test('a confirmed sign-out removes the drafts from the device', async () => {
  const { user } = await renderQueue('business-1');

  await user.press(screen.getByRole('button', { name: 'Leave' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(async () => expect(await readStoredDrafts('user-1')).toEqual([]));
});

test("deleting the account removes all of the user's values from the device", async () => {
  await AsyncStorage.setItem('money-request:user-1:business-2', '{}');
  const { user } = await renderQueue('business-1');

  await user.press(screen.getByRole('button', { name: 'Delete account' }));
  await advanceTime(2_000);

  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('user-1');
});

test('removes a refused draft of a business that the user has left', async () => {
  const { api } = await renderQueue('business-1', 'business-2');
  api.on(SAVE_CUSTOMER, createProblem(404, 'not_found', 'We couldn’t find that.'));

  await advanceTime(30_000);

  await waitFor(async () =>
    expect(await readStoredDrafts('user-1')).toMatchObject([{ businessId: 'business-1' }]),
  );
});
