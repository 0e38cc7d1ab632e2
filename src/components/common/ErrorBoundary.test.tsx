import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../../dev/jest';
import { ErrorBoundary } from './ErrorBoundary';

let isBroken = true;

function FragileContent() {
  if (isBroken) throw new Error('Render failed');
  return <Text>Recovered</Text>;
}

function GuardedScreen() {
  return (
    <ErrorBoundary>
      <FragileContent />
    </ErrorBoundary>
  );
}

beforeEach(() => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.mocked(console.error).mockRestore());

it('reports a render error with the business id', async () => {
  const { controls } = await renderScreen(GuardedScreen);

  expect(controls.getEvents()).toContainEqual({
    type: 'recordedError',
    message: 'Render failed',
    businessId: 'business-1',
  });
});

it('renders its children again on "Try again"', async () => {
  const { user } = await renderScreen(GuardedScreen);
  isBroken = false;

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
