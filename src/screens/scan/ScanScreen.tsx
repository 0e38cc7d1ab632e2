import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { Button, Stack } from '../../components/ui';
import { useDeviceServices, useToast } from '../../hooks';
import { FixedColorScheme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

function ScanContent(): ReactNode {
  const { links } = useDeviceServices();
  const showToast = useToast();
  const { status, requestPermission } = useCameraAccess();
  const openSettings = (): Promise<void> =>
    links.openAppSettings().catch(() => showToast('Open Settings and find Tillwell.', 'error'));

  switch (status) {
    case 'granted':
      return <Viewfinder />;
    case 'undetermined':
      return (
        <EmptyState
          icon="photo-camera"
          title="Allow the camera to scan"
          message="Tillwell uses it only to read QR codes."
          action={{ label: 'Allow camera', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="no-photography"
          tone="warning"
          title="Camera access is off"
          message="Allow the camera for Tillwell in your phone’s settings, then come back here."
          action={{ label: 'Open settings', icon: 'settings', onPress: openSettings }}
        />
      );
    case 'noCamera':
      return (
        <EmptyState
          icon="no-photography"
          tone="neutral"
          title="No camera found"
          message="You can still type a business’s handle in Transfer, or a serial number in Terminals."
        />
      );
    case undefined:
      return <Stack flex={1} />;
  }
}

export default function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  return (
    <FixedColorScheme value="dark">
      <Screen
        title="Scan"
        backIcon="close"
        offlineMessage="Paying and activating need a connection"
      >
        <ScanContent />
        <Button
          variant="neutral"
          icon="qr-code-2"
          label="My code"
          onPress={() => navigation.navigate('MyCode')}
        />
      </Screen>
    </FixedColorScheme>
  );
}
