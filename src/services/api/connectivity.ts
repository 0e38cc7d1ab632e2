// The app is online while the device has a network and the server answers. React Query's
// onlineManager holds the result: it pauses queries while offline and refetches on reconnection.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 3_000;

let hasNetwork = true;
let isServerReachable = true;

function publishOnlineState(): void {
  onlineManager.setOnline(hasNetwork && isServerReachable);
}

export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  publishOnlineState();
}

/** Requests `/health` if the server is marked unreachable. */
async function probeServer(apiUrl: string): Promise<void> {
  if (isServerReachable || !hasNetwork || !focusManager.isFocused()) return;
  await axios.get(`${apiUrl}/health`, { timeout: PROBE_INTERVAL_MS * 3 }).then(
    () => setServerReachable(true),
    () => undefined,
  );
}

/** Tracks the network, the server and the app's foreground state. Returns the cleanup function. */
export function monitorConnectivity(apiUrl: string): () => void {
  // By default, NetInfo polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  setServerReachable(true);

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    publishOnlineState();
    void probeServer(apiUrl);
  });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const probeTimer = setInterval(() => probeServer(apiUrl), PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
