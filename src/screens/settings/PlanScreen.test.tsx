import { screen } from '@testing-library/react-native';
import { createBusiness, createMe, renderScreen } from '../../../dev/jest';
import { DeviceServicesContext, useDeviceServices } from '../../hooks/useDeviceServices';
import PlanScreen from './PlanScreen';
import SettingsScreen from './SettingsScreen';

const me = createMe([createBusiness({ permissions: ['business.manage'] })]);

function SettingsWithoutBilling() {
  return (
    <DeviceServicesContext value={{ ...useDeviceServices(), billing: undefined }}>
      <SettingsScreen />
    </DeviceServicesContext>
  );
}

async function purchaseGrowth(billingResult: 'success' | 'cancelled' | 'failed') {
  const { user, controls } = await renderScreen(PlanScreen, { me });
  const button = await screen.findByRole('button', { name: 'Switch to Growth' });
  controls.updateSettings({ billingResult });
  await user.press(button);
}

describe('the Plan row', () => {
  it('shows when the entry point passes a Billing', async () => {
    await renderScreen(SettingsScreen, { me });

    expect(screen.getByText('Plan')).toBeOnTheScreen();
  });

  it('is hidden without a Billing', async () => {
    await renderScreen(SettingsWithoutBilling, { me });

    expect(screen.queryByText('Plan')).toBeNull();
  });
});

describe('a purchase', () => {
  it('makes the plan current', async () => {
    await purchaseGrowth('success');

    expect(await screen.findByRole('button', { name: 'Switch to Starter' })).toBeOnTheScreen();
  });

  it('announces nothing when it is cancelled', async () => {
    await purchaseGrowth('cancelled');

    await screen.findByRole('button', { name: 'Switch to Growth', busy: false });
    expect(screen.queryByText(/You’re on/)).toBeNull();
  });

  it('shows a failure', async () => {
    await purchaseGrowth('failed');

    expect(await screen.findByText(/The store didn’t answer/)).toBeOnTheScreen();
  });
});
