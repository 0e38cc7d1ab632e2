import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { DeviceServices } from '../services/device/types';
import type { RootState } from '.';

export interface ThunkDependencies {
  services: DeviceServices;
  queryClient: QueryClient;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
