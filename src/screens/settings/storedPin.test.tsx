import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createApiStub, createProblem, enterPin, renderScreen } from '../../../dev/jest';
import type { ScreenProps } from '../../types/routes';
import BiometricsScreen from './BiometricsScreen';
import PinScreen from './PinScreen';

const USER_ID = 'user-1';
const SWITCH_NAME = 'Confirm payments with biometrics';

type Rendered = Awaited<ReturnType<typeof renderScreen>>;

async function renderWithSensor<Props>(Component: Parameters<typeof renderScreen<Props>>[0]) {
  await AsyncStorage.setItem(`biometric-unlock:${USER_ID}`, 'false');
  const api = createApiStub();
  api.on('POST /v1/me/pin/*', { status: 204 });
  return renderScreen(Component, { api, device: { hasBiometrics: true } });
}

function readStoredPin({ services }: Rendered) {
  return services.secureStorage.getPin(USER_ID, 'Test');
}

describe('saving the PIN behind biometrics', () => {
  async function answerConsent({ user }: Rendered, label: string) {
    await user.press(await screen.findByRole('switch', { name: SWITCH_NAME }));
    await user.press(await screen.findByRole('button', { name: label }));
  }

  it('stores a PIN that the server accepted', async () => {
    const app = await renderWithSensor(BiometricsScreen);

    await answerConsent(app, 'Save PIN');
    await enterPin(app.user, '2580');

    expect(
      await screen.findByRole('switch', { name: SWITCH_NAME, checked: true }),
    ).toBeOnTheScreen();
    expect(await readStoredPin(app)).toBe('2580');
  });

  it('asks for no PIN without consent', async () => {
    await answerConsent(await renderWithSensor(BiometricsScreen), 'Cancel');

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  it('does not store a wrong PIN', async () => {
    const app = await renderWithSensor(BiometricsScreen);
    app.api.on(
      'POST /v1/me/pin/verify',
      createProblem(422, 'pin_incorrect', 'That PIN was wrong.'),
    );

    await answerConsent(app, 'Save PIN');
    await enterPin(app.user, '0000');

    await screen.findByText('That PIN was wrong.');
    expect(await readStoredPin(app)).toBeNull();
  });
});

describe('changing the PIN', () => {
  // The screen under test is the stack's first, so it has nowhere to go back to.
  function PinForm(props: ScreenProps<'Pin'>) {
    return <PinScreen {...props} navigation={{ ...props.navigation, goBack: jest.fn() }} />;
  }

  async function changePin({ user }: Rendered) {
    await user.type(screen.getByLabelText('Current PIN'), '2580');
    await user.type(screen.getByLabelText('New PIN'), '7391');
    await user.type(screen.getByLabelText('Repeat PIN'), '7391');
    await user.press(screen.getByRole('button', { name: 'Change PIN' }));
    await screen.findByText('PIN changed');
  }

  it('updates the stored PIN', async () => {
    const app = await renderWithSensor(PinForm);
    await app.services.secureStorage.setPin(USER_ID, '2580');

    await changePin(app);

    expect(await readStoredPin(app)).toBe('7391');
  });

  it('removes the stored PIN if the keychain refuses the new one', async () => {
    const app = await renderWithSensor(PinForm);
    await app.services.secureStorage.setPin(USER_ID, '2580');
    jest.spyOn(app.services.secureStorage, 'setPin').mockRejectedValue(new Error('Cancelled'));

    await changePin(app);

    expect(await readStoredPin(app)).toBeNull();
  });

  it('stores nothing if no PIN was stored', async () => {
    const app = await renderWithSensor(PinForm);

    await changePin(app);

    expect(await readStoredPin(app)).toBeNull();
  });
});
