import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createStoredValue, type StoredValue } from '../services/storage';
import type { AppThunk } from './types';

interface AppLockState {
  /** The signed-in user's choice of biometric unlock on this device. Null until they have chosen. */
  isEnabled: boolean | null;
  isLocked: boolean;
}

const initialState: AppLockState = { isEnabled: null, isLocked: false };

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    preferenceChanged: (_state, { payload }: PayloadAction<boolean | null>): AppLockState => ({
      isEnabled: payload,
      isLocked: false,
    }),
    lockRequested(state) {
      state.isLocked = state.isEnabled === true;
    },
    appUnlocked(state) {
      state.isLocked = false;
    },
  },
});

const { preferenceChanged } = appLockSlice.actions;
export const { lockRequested, appUnlocked } = appLockSlice.actions;

function getStoredPreference(userId: string): StoredValue<boolean> {
  return createStoredValue(`biometric-unlock:${userId}`);
}

export function loadUnlockPreference(userId: string): AppThunk {
  return async (dispatch) => {
    dispatch(preferenceChanged(await getStoredPreference(userId).read()));
  };
}

export function saveUnlockPreference(userId: string, isEnabled: boolean): AppThunk {
  return async (dispatch) => {
    await getStoredPreference(userId).write(isEnabled);
    dispatch(preferenceChanged(isEnabled));
  };
}
