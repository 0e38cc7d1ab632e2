import type { ReactElement } from 'react';
import {
  Camera as CameraView,
  useCameraDevice,
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { Camera, CameraPermission, QrScannerProps } from '../types';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

// A new array on each render would recreate the scanner output and restart the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** Replaces the library's `CodeScanner`, which throws while `useCameraDevice` has no result. */
function QrScanner({ isActive, onScan, onError, style }: QrScannerProps): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const value = barcodes.find(({ rawValue }) => rawValue)?.rawValue;
      if (value) onScan(value);
    },
    onError,
  });

  if (!device) return null;
  return (
    <CameraView
      style={style}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => PERMISSIONS[VisionCamera.cameraPermissionStatus],

  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined') {
      await VisionCamera.requestCameraPermission();
    }
    return PERMISSIONS[VisionCamera.cameraPermissionStatus];
  },

  async hasBackCamera() {
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return deviceFactory.getDefaultCamera('back') !== undefined;
  },

  QrScanner,
};
