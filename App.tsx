import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from './src/components/common/ConfirmProvider';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastProvider } from './src/components/common/ToastProvider';
import { DeviceServicesContext } from './src/hooks/useDeviceServices';
import { RootStack } from './src/navigation/RootStack';
import { SessionNavigation } from './src/navigation/SessionNavigation';
import { monitorConnectivity } from './src/services/api/connectivity';
import type { DeviceServices } from './src/services/device/types';
import { createPersistOptions } from './src/services/query/persistence';
import { createQueryClient } from './src/services/query/queryClient';
import { connectApiClient, createStore } from './src/store';
import { restoreSession } from './src/store/session';

interface AppProps {
  services: DeviceServices;
  /** The server's origin, without `/v1`. */
  apiUrl: string;
}

export function AppProviders({
  services,
  apiUrl,
  children,
}: AppProps & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [store] = useState(() => createStore({ services, queryClient }));
  const [persistOptions] = useState(() =>
    createPersistOptions(() => store.getState().session.status === 'signedOut'),
  );

  // No query runs before these effects, because the persisted cache is restored asynchronously.
  useEffect(() => connectApiClient(store, apiUrl), [store, apiUrl]);
  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);
  useEffect(() => void store.dispatch(restoreSession()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                <ToastProvider>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </ToastProvider>
              </PersistQueryClientProvider>
            </StoreProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(props: AppProps): ReactNode {
  return (
    <AppProviders {...props}>
      <ErrorBoundary>
        <SessionNavigation Navigator={RootStack} />
      </ErrorBoundary>
    </AppProviders>
  );
}
