import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Camera, QrScannerProps } from '../../src/services/device/types';
import type { FakeControls } from './controls';

export function createFakeCamera({ getSettings, updateSettings, subscribe }: FakeControls): Camera {
  function QrScanner({ isActive, onScan, style }: QrScannerProps): ReactElement {
    const { scannedCode } = useSyncExternalStore(subscribe, getSettings);

    useEffect(() => {
      if (!isActive || scannedCode === null) return;
      updateSettings({ scannedCode: null });
      onScan(scannedCode);
    }, [isActive, onScan, scannedCode]);

    return <View style={style} testID="qr-scanner" />;
  }

  return {
    getPermission: async () => getSettings().cameraPermission,
    async requestPermission() {
      const { cameraPermission, cameraRequestResult } = getSettings();
      if (cameraPermission !== 'undetermined') return cameraPermission;
      updateSettings({ cameraPermission: cameraRequestResult });
      return cameraRequestResult;
    },
    hasBackCamera: async () => getSettings().hasBackCamera,
    QrScanner,
  };
}
