import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NfcManager from 'react-native-nfc-manager';
import { advanceTime, createApiStub, renderScreen, setAppState } from '../../../dev/jest';
import { nfc } from '../../services/device/native/nfc';
import TapToPayScreen from './TapToPayScreen';

// Jest runs this file once for each platform, with the phone's own NFC adapter.
jest.mock('react-native-nfc-manager', () => ({
  isSupported: jest.fn(),
  isEnabled: jest.fn(),
  goToNfcSetting: jest.fn(async () => true),
}));

function renderWithNfc({ isSupported = true, isEnabled = true }) {
  jest.mocked(NfcManager.isSupported).mockResolvedValue(isSupported);
  jest.mocked(NfcManager.isEnabled).mockResolvedValue(isEnabled);
  const api = createApiStub();
  api.on('GET /v1/businesses/*/locations', { body: { items: [] } });
  return renderScreen(TapToPayScreen, { api, services: { nfc } });
}

it('is not supported without NFC hardware', async () => {
  await renderWithNfc({ isSupported: false });

  expect(await screen.findByText('Not supported on this device')).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  it('is not supported on iOS, even with NFC on @acceptance-10', async () => {
    await renderWithNfc({ isEnabled: true });

    expect(await screen.findByText('Not supported on this device')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  it('prompts to open the settings while NFC is off @acceptance-10', async () => {
    const { user } = await renderWithNfc({ isEnabled: false });

    await user.press(await screen.findByRole('button', { name: 'Open NFC settings' }));

    expect(NfcManager.goToNfcSetting).toHaveBeenCalledTimes(1);
  });

  it('checks NFC again on returning from the settings', async () => {
    await renderWithNfc({ isEnabled: false });
    await screen.findByText('Turn on NFC');
    await setAppState('background');
    jest.mocked(NfcManager.isEnabled).mockResolvedValue(true);

    await setAppState('active');
    await advanceTime(10);

    expect(screen.getByRole('button', { name: 'Charge' })).toBeOnTheScreen();
  });
}
