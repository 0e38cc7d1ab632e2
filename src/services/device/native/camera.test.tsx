import { render, screen } from '@testing-library/react-native';
import { useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'CameraView',
  useCameraDevice: jest.fn(),
  VisionCamera: { cameraPermissionStatus: 'restricted', requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('reports a restricted permission as denied without requesting it', async () => {
  expect(await camera.requestPermission()).toBe('denied');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

it('renders nothing until the back camera is found', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  render(<camera.QrScanner isActive onScan={jest.fn()} onError={jest.fn()} />);
  expect(screen.toJSON()).toBeNull();
});

it('reports only the first barcode that has a value', () => {
  const onScan = jest.fn();
  render(<camera.QrScanner isActive onScan={onScan} onError={jest.fn()} />);
  const { onBarcodeScanned } = (useBarcodeScannerOutput as jest.Mock).mock.lastCall[0];
  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'first' }, { rawValue: 'second' }]);
  expect(onScan.mock.calls).toEqual([['first']]);
});
