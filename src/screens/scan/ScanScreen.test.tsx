import { act, screen } from '@testing-library/react-native';
import {
  createApiStub,
  createBusiness,
  createMe,
  createProblem,
  renderScreen,
  setAppState,
} from '../../../dev/jest';
import type { Permission } from '../../services/api';
import ScanScreen from './ScanScreen';

function scanCode(scannedCode: string, permissions: Permission[] = [], api = createApiStub()) {
  const me = createMe([createBusiness({ permissions })]);
  return renderScreen(ScanScreen, { api, me, device: { scannedCode } });
}

it('shows another site’s URL without opening it', async () => {
  const { controls } = await scanCode('https://example.com/l/k7Qm2xVd');

  expect(await screen.findByText('https://example.com/l/k7Qm2xVd')).toBeOnTheScreen();
  expect(controls.getEvents().map(({ type }) => type)).not.toContain('openedUrl');
});

it('scans again after a notice is dismissed', async () => {
  const { controls, user } = await scanCode('hello', ['transfer.create']);
  await user.press(await screen.findByRole('button', { name: 'Scan again' }));

  act(() => controls.updateSettings({ scannedCode: 'tillwell://transfer/tunde' }));

  expect(await screen.findByText('Route Transfer {"handle":"tunde"}')).toBeOnTheScreen();
});

it.each([
  ['tillwell://transfer/okafor-textiles', 'This is your own code'],
  ['tillwell://transfer/tunde', 'Your role can’t send money. Ask an owner or admin.'],
  ['tillwell://terminal/TW-1001', 'Your role can’t activate terminals. Ask an owner or admin.'],
])('explains why %s opens nothing', async (code, expectedText) => {
  await scanCode(code);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the server’s reason for refusing a terminal', async () => {
  const api = createApiStub();
  const problem = createProblem(422, 'serial_unknown', 'No such terminal.');
  api.on('POST /v1/businesses/*/terminals/activate', problem);

  await scanCode('tillwell://terminal/TW-1001', ['terminal.request'], api);

  expect(await screen.findByText('No such terminal.')).toBeOnTheScreen();
});

it('starts the camera after access is granted in the settings', async () => {
  const { controls } = await renderScreen(ScanScreen, {
    device: { cameraRequestResult: 'denied' },
  });
  await screen.findByText('Camera access is off');
  await setAppState('background');

  controls.updateSettings({ cameraPermission: 'granted' });
  await setAppState('active');

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

it('still offers My code without a camera', async () => {
  await renderScreen(ScanScreen, { device: { hasBackCamera: false } });

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'My code' })).toBeEnabled();
});
