import { useQuery } from '@tanstack/react-query';
import type { BiometricSensorKind } from '../services/device/types';
import { useAppDispatch, useAppSelector } from '../store';
import { saveUnlockPreference } from '../store/appLock';
import type { IconName } from '../types/icons';
import { useAccount } from './useAccount';
import { useDeviceServices } from './useDeviceServices';
import { useToast } from './useToast';

export interface Sensor {
  /** Completes a sentence such as `Unlock with Face ID`. */
  name: string;
  icon: IconName;
}

const SENSORS: Record<BiometricSensorKind, Sensor> = {
  faceId: { name: 'Face ID', icon: 'face' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  biometrics: { name: 'biometrics', icon: 'fingerprint' },
};

interface BiometricUnlock {
  /** Undefined while loading, and null if the device has nothing enrolled. */
  sensor: Sensor | null | undefined;
  /** Null until the user has chosen. */
  isEnabled: boolean | null;
  /** Enabling takes a passed prompt, which proves that the user will be able to unlock. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useBiometricUnlock(): BiometricUnlock {
  const dispatch = useAppDispatch();
  const userId = useAccount().user.id;
  const { biometrics } = useDeviceServices();
  const showToast = useToast();
  const { data: sensorKind } = useQuery({
    queryKey: ['biometricSensorKind'],
    queryFn: () => biometrics.getSensorKind(),
    networkMode: 'always',
    gcTime: 0,
  });

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const result = isEnabled ? await biometrics.showPrompt('Confirm it’s you') : 'success';
    if (result === 'success') await dispatch(saveUnlockPreference(userId, isEnabled));
    if (result === 'failed') showToast('Your phone couldn’t confirm it’s you. Try again.', 'error');
  }

  return {
    sensor: sensorKind && SENSORS[sensorKind],
    isEnabled: useAppSelector((state) => state.appLock.isEnabled),
    setEnabled,
  };
}
