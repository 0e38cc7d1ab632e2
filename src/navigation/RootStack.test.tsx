import { screen } from '@testing-library/react-native';
import { createBusiness, createMe, renderApp } from '../../dev/jest';
import { Text } from '../components/ui';

function mockLoadScreen(text: string) {
  return Promise.resolve({ default: () => <Text>{text}</Text> });
}

jest.mock('./routes', () => ({
  routes: {
    Welcome: { load: () => mockLoadScreen('Signed out'), access: 'signedOut' },
    NoBusiness: { load: () => mockLoadScreen('No business'), access: 'noBusiness' },
    Home: { load: () => mockLoadScreen('Balances'), permission: 'balance.view' },
  },
}));

test('starts on Welcome while signed out', async () => {
  await renderApp({ me: null });

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('starts on the no-business screen for a user without a membership', async () => {
  await renderApp({ me: createMe([]) });

  expect(await screen.findByText('No business')).toBeOnTheScreen();
});

test("shows a route's screen to a member with its permission", async () => {
  await renderApp({ me: createMe([createBusiness({ permissions: ['balance.view'] })]) });

  expect(await screen.findByText('Balances')).toBeOnTheScreen();
});

test('shows the no-permission state to a member without it', async () => {
  await renderApp({ me: createMe([createBusiness({ permissions: ['invoice.view'] })]) });

  expect(await screen.findByText('Your role can’t open this')).toBeOnTheScreen();
});
