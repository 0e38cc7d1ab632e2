import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getUserKey } from '../services/query/queryKeys';
import { useAccount } from './useAccount';
import { useDeviceServices } from './useDeviceServices';

interface StoredPin {
  isStored: boolean;
  /** Requires the user's consent. Resolves to false if the keychain's prompt is not passed. */
  storePin: (pin: string) => Promise<boolean>;
  clearPin: () => Promise<void>;
  /** Replaces a stored PIN after a change. If that fails, the old one is still removed. */
  replacePin: (pin: string) => Promise<void>;
}

/** The copy of the user's PIN that this device's keychain holds behind biometrics. */
export function useStoredPin(): StoredPin {
  const userId = useAccount().user.id;
  const { secureStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  const queryKey = getUserKey(userId, ['hasStoredPin']);
  const { data: isStored = false } = useQuery({
    queryKey,
    queryFn: () => secureStorage.hasPin(userId),
    networkMode: 'always',
    gcTime: 0,
  });

  async function storePin(pin: string): Promise<boolean> {
    try {
      await secureStorage.setPin(userId, pin);
    } catch {
      return false;
    }
    queryClient.setQueryData(queryKey, true);
    return true;
  }

  async function clearPin(): Promise<void> {
    await secureStorage.clearPin(userId);
    queryClient.setQueryData(queryKey, false);
  }

  async function replacePin(pin: string): Promise<void> {
    if (!(await secureStorage.hasPin(userId))) return;
    await clearPin();
    await storePin(pin);
  }

  return { isStored, storePin, clearPin, replacePin };
}
