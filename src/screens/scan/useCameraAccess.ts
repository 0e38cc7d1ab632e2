import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../../hooks';
import type { CameraPermission } from '../../services/device/types';

interface CameraAccess {
  /** Undefined while it is being read. */
  status: CameraPermission | 'noCamera' | undefined;
  requestPermission: () => Promise<void>;
}

/** Asks for the permission once, and reads it again when the app returns to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDeviceServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraAccess'],
    queryFn: async () => ((await camera.hasBackCamera()) ? camera.getPermission() : 'noCamera'),
    networkMode: 'always',
    gcTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await camera.requestPermission();
    await refetch();
  }

  // A first refusal on Android leaves the status undetermined, which does not run this again.
  const requestOnOpen = useEffectEvent(requestPermission);
  useEffect(() => {
    if (data === 'undetermined') void requestOnOpen();
  }, [data]);

  return { status: isError ? 'noCamera' : data, requestPermission };
}
