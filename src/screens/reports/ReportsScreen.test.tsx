import { fireEvent, screen } from '@testing-library/react-native';
import { createApiStub, renderScreen, setOnline } from '../../../dev/jest';
import { createReport } from '../../../dev/jest/feedFixtures';
import type { Report } from '../../services/api';
import ReportsScreen from './ReportsScreen';
import { getChangeStatus } from './reportText';

async function renderReport(overrides: Partial<Report> = {}) {
  const api = createApiStub();
  api.on('GET /v1/businesses/*/report', { body: createReport(overrides) });
  const result = await renderScreen(ReportsScreen, { api });
  await screen.findByText('Collected · NGN');
  return result;
}

it.each([
  [118, 100, '+18%'],
  [50, 100, '−50%'],
  [1001, 1000, 'No change'],
  [100, 0, undefined],
])('describes %i after %i as %s', (amountMinor, previousAmountMinor, label) => {
  expect(getChangeStatus(amountMinor, previousAmountMinor)?.label).toBe(label);
});

it('lets a screen reader step through the bars', async () => {
  await renderReport();
  const chart = screen.getByRole('slider', { name: 'Collected by day' });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: '10 Jan: ₦100.00. Previous period: ₦50.00' });
});

it('opens a customer’s payments of the period', async () => {
  const { user } = await renderReport();
  await user.press(screen.getByRole('radio', { name: 'Customer' }));
  await user.press(screen.getByRole('button', { name: /Bello Interiors/ }));
  expect(
    await screen.findByText(
      /^Route Transactions .*"customerId":"customer-1","from":"2027-01-10","to":"2027-01-11","currency":"NGN"/,
    ),
  ).toBeOnTheScreen();
});

it('says that an export needs a connection', async () => {
  const { user } = await renderReport();
  await setOnline(false);
  await user.press(screen.getByRole('button', { name: 'Export as CSV' }));
  expect(await screen.findByText('Exports need a connection.')).toBeOnTheScreen();
});
