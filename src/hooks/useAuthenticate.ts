import type { ApiCall, SessionToken } from '../services/api';
import { useDeviceServices } from './useDeviceServices';
import { useSession } from './useSession';

/** Calls an authentication route with this device's name, and starts the session that it returns. */
type Authenticate = (request: (deviceName: string) => ApiCall<SessionToken>) => Promise<void>;

export function useAuthenticate(): Authenticate {
  const { startSession } = useSession();
  const { platform } = useDeviceServices();
  return async (request) => {
    const { data } = await request(platform.deviceName);
    await startSession(data.token);
  };
}
