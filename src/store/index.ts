import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { configureApiClient } from '../services/api/httpClient';
import { appLockSlice } from './appLock';
import { draftQueueSlice } from './draftQueue';
import { endSession, sessionSlice } from './session';
import type { ThunkDependencies } from './types';

const rootReducer = combineSlices(draftQueueSlice, appLockSlice, sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function createStore(dependencies: ThunkDependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
    devTools: false,
  });
}

/** Gives the API client the session's token, and ends the session when the server rejects it. */
export function connectApiClient(store: AppStore, apiUrl: string): void {
  configureApiClient({
    apiUrl,
    getToken: () => store.getState().session.credentials?.token,
    onUnauthorized: (message) => store.dispatch(endSession(message)),
  });
}
