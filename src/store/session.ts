import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getMe, signOut } from '../services/api';
import { removePersistedCache } from '../services/query/persistence';
import { ALL_USERS_KEY, getMeKey } from '../services/query/queryKeys';
import { createStoredValue } from '../services/storage';
import { loadUnlockPreference, lockRequested } from './appLock';
import type { AppThunk } from './types';

interface Credentials {
  userId: string;
  token: string;
}

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  credentials: Credentials | null;
  /** Null until the user chooses a business. The first one is active until then. */
  selectedBusinessId: string | null;
  /** The server's message, if it ended the last session. */
  endReason: string | null;
}

const initialState: SessionState = {
  status: 'restoring',
  credentials: null,
  selectedBusinessId: null,
  endReason: null,
};

const storedSession = createStoredValue<{ userId: string; selectedBusinessId: string | null }>(
  'session',
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      { payload }: PayloadAction<Pick<SessionState, 'credentials' | 'selectedBusinessId'>>,
    ): SessionState => ({ ...initialState, ...payload, status: 'signedIn' }),
    sessionEnded: (_state, { payload }: PayloadAction<string | null>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      endReason: payload,
    }),
    businessSelected(state, { payload }: PayloadAction<string>) {
      state.selectedBusinessId = payload;
    },
  },
});

const { sessionStarted, sessionEnded, businessSelected } = sessionSlice.actions;

function createBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Needs no network. Both records must exist, because the iOS keychain outlives an uninstall. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      const [token, stored] = await Promise.all([
        services.secureStorage.getSessionToken(),
        storedSession.read(),
      ]);
      if (!token || !stored) {
        dispatch(sessionEnded(null));
        return;
      }
      const { userId, selectedBusinessId } = stored;
      await dispatch(loadUnlockPreference(userId));
      dispatch(lockRequested());
      dispatch(sessionStarted({ credentials: { userId, token }, selectedBusinessId }));
    } catch (error) {
      services.crashReporter.recordError(error as Error);
      dispatch(sessionEnded(null));
    }
  };
}

/** Signs in with the `token` that an authentication route returned. */
export function startSession(token: string): AppThunk {
  return async (dispatch, _getState, { services, queryClient }) => {
    const { data: me } = await getMe({ headers: createBearerHeaders(token) });
    const userId = me.user.id;
    await services.secureStorage.setSessionToken(token);
    await storedSession.write({ userId, selectedBusinessId: null });
    await dispatch(loadUnlockPreference(userId));
    // The previous user's data is still here if their session was lost without a sign-out.
    queryClient.removeQueries({ queryKey: ALL_USERS_KEY });
    queryClient.setQueryData(getMeKey(userId), me);
    dispatch(sessionStarted({ credentials: { userId, token }, selectedBusinessId: null }));
  };
}

/** Removes the session, its secrets and its cached data from the device. */
export function endSession(reason: string | null = null): AppThunk {
  return async (dispatch, getState, { services, queryClient }) => {
    const { credentials } = getState().session;
    if (!credentials) return;
    dispatch(sessionEnded(reason));
    await Promise.all([
      services.secureStorage.clearSessionToken(),
      services.secureStorage.clearPin(credentials.userId),
      services.files.clearDownloads(),
      storedSession.remove(),
    ]).finally(() => {
      queryClient.removeQueries({ queryKey: ALL_USERS_KEY });
      return removePersistedCache();
    });
  };
}

/** Signs out. The device forgets the token even if the server cannot be reached to revoke it. */
export function revokeSession(): AppThunk {
  return async (dispatch, getState) => {
    const { credentials } = getState().session;
    if (!credentials) return;
    signOut({ headers: createBearerHeaders(credentials.token) }).catch(() => undefined);
    await dispatch(endSession());
  };
}

export function selectBusiness(businessId: string): AppThunk {
  return async (dispatch, getState) => {
    const { credentials } = getState().session;
    if (!credentials) return;
    dispatch(businessSelected(businessId));
    await storedSession.write({ userId: credentials.userId, selectedBusinessId: businessId });
  };
}
