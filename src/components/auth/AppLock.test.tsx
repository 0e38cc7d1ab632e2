import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import {
  advanceTime,
  createApiStub,
  createProblem,
  renderScreen,
  setAppState,
} from '../../../dev/jest';
import { useConfirm } from '../../hooks';
import { DateRangeInput, Select } from '../form';
import { Button } from '../ui';

const MINUTE_MS = 60_000;

function PrivateScreen() {
  const confirm = useConfirm();
  return (
    <>
      <Text>Balance</Text>
      <Select
        label="Bank"
        options={[{ value: 'volta', label: 'Volta Bank' }]}
        value={null}
        onChange={jest.fn()}
      />
      <DateRangeInput label="Period" today="2027-01-11" value={null} onChange={jest.fn()} />
      <Button
        label="Remove"
        onPress={() => confirm({ title: 'Remove it?', confirmLabel: 'Yes' })}
      />
    </>
  );
}

function renderWithSensor(device = {}, api = createApiStub()) {
  return renderScreen(PrivateScreen, {
    api,
    device: { os: 'ios', hasBiometrics: true, ...device },
  });
}

async function renderWithUnlockEnabled(...parameters: Parameters<typeof renderWithSensor>) {
  await AsyncStorage.setItem('biometric-unlock:user-1', 'true');
  return renderWithSensor(...parameters);
}

/** Starts the app, unlocks it, and makes every later prompt end in a cancellation. */
async function renderUnlocked() {
  const result = await renderWithUnlockEnabled();
  await screen.findByText('Balance');
  result.controls.updateSettings({ biometricResult: 'cancelled' });
  return result;
}

async function leaveAppFor(durationMs: number) {
  await setAppState('background');
  await advanceTime(durationMs);
  await setAppState('active');
}

describe('the offer', () => {
  it('does not appear on a phone without biometrics', async () => {
    await renderWithSensor({ hasBiometrics: false });

    await advanceTime(1000);

    expect(screen.getByText('Balance')).toBeOnTheScreen();
  });

  it('is not repeated after "Not now"', async () => {
    const { user } = await renderWithSensor();
    await user.press(await screen.findByRole('button', { name: 'Not now' }));
    screen.unmount();

    await renderWithSensor({ biometricResult: 'cancelled' });
    await advanceTime(1000);

    expect(screen.getByText('Balance')).toBeOnTheScreen();
  });

  it('stays open if the prompt that enables unlocking is cancelled', async () => {
    const { user } = await renderWithSensor({ biometricResult: 'cancelled' });

    await user.press(await screen.findByRole('button', { name: 'Turn on' }));

    expect(screen.getByText('Unlock with Face ID?')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  it('hides the screens on a cold start', async () => {
    await renderWithUnlockEnabled({ biometricResult: 'cancelled' });

    expect(await screen.findByText('Tillwell is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Balance')).toBeNull();
  });

  it('asks for the password once the phone’s biometrics have been removed', async () => {
    const api = createApiStub();
    api.on('POST /v1/me/password/verify', { status: 204 });
    const { user } = await renderWithUnlockEnabled({ hasBiometrics: false }, api);

    await user.type(await screen.findByLabelText('Password'), 'secret');
    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(await screen.findByText('Balance')).toBeOnTheScreen();
  });

  it('stays after a wrong password', async () => {
    const api = createApiStub();
    api.on(
      'POST /v1/me/password/verify',
      createProblem(422, 'password_incorrect', 'That password is wrong.'),
    );
    const { user } = await renderWithUnlockEnabled({ biometricResult: 'failed' }, api);

    await user.type(await screen.findByLabelText('Password'), 'wrong');
    await user.press(screen.getByRole('button', { name: 'Unlock' }));

    expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
    expect(screen.queryByText('Balance')).toBeNull();
  });

  it('hides the screens from the app switcher', async () => {
    await renderUnlocked();

    await setAppState('background');

    expect(screen.queryByText('Balance')).toBeNull();
  });

  it('does not engage after one minute in the background', async () => {
    await renderUnlocked();

    await leaveAppFor(MINUTE_MS);

    expect(screen.getByText('Balance')).toBeOnTheScreen();
  });

  it('engages after two minutes in the background', async () => {
    await renderUnlocked();

    await leaveAppFor(2 * MINUTE_MS);

    expect(screen.getByText('Tillwell is locked')).toBeOnTheScreen();
  });

  it('engages if the clock was set back in the background', async () => {
    await renderUnlocked();
    await setAppState('background');

    jest.setSystemTime(Date.now() - MINUTE_MS);
    await setAppState('active');

    expect(screen.getByText('Tillwell is locked')).toBeOnTheScreen();
  });

  it('cancels an open confirmation dialog', async () => {
    const { user } = await renderUnlocked();
    await user.press(screen.getByRole('button', { name: 'Remove' }));

    await leaveAppFor(2 * MINUTE_MS);

    expect(screen.queryByText('Remove it?')).toBeNull();
  });
});

it.each([
  ['dropdown', 'Bank, Choose', 'Volta Bank'],
  ['calendar', 'Period, Any date', 'Done'],
])('hides an open %s while the app is locked', async (_name, fieldLabel, modalText) => {
  const { user } = await renderUnlocked();
  await user.press(screen.getByRole('button', { name: fieldLabel }));
  await screen.findByText(modalText, { includeHiddenElements: true });

  await leaveAppFor(3 * MINUTE_MS);

  expect(screen.queryByText(modalText, { includeHiddenElements: true })).toBeNull();
});
