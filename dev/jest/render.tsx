import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppState, Text, View, type AppStateStatus } from 'react-native';
import { App, AppProviders } from '../../App';
import { routes } from '../../src/navigation/routes';
import { SessionNavigation } from '../../src/navigation/SessionNavigation';
import type { GetMeResponse } from '../../src/services/api';
import { setServerReachable } from '../../src/services/api/connectivity';
import { createFakeServices, type FakeServices } from '../fakes';
import type { FakeSettings } from '../fakes/controls';
import { API_URL, createApiStub, type ApiStub } from './apiStub';
import { createMe, REFERENCE } from './fixtures';

export const SESSION_TOKEN = 'session-token';

interface RenderOptions {
  /** The stub with the test's routes. It needs none for `/v1/me` or `/v1/reference`. */
  api?: ApiStub;
  /** The signed-in account. Null starts signed out. */
  me?: GetMeResponse | null;
  device?: Partial<FakeSettings>;
  /** Replaces fakes, for a test that covers a native adapter too. */
  services?: Partial<FakeServices['services']>;
}

interface RenderResult extends FakeServices {
  api: ApiStub;
  user: ReturnType<typeof userEvent.setup>;
}

async function prepareDevice({
  api = createApiStub(),
  me = createMe(),
  device,
  services,
}: RenderOptions): Promise<RenderResult> {
  const fakes = createFakeServices(device);
  Object.assign(fakes.services, services);
  api.onUnhandled('GET /v1/reference', { body: REFERENCE });
  api.onUnhandled('GET /v1/me', { body: me ?? createMe() });
  if (me) {
    await fakes.services.secureStorage.setSessionToken(SESSION_TOKEN);
    await AsyncStorage.setItem(
      'session',
      JSON.stringify({ userId: me.user.id, selectedBusinessId: me.businesses[0]?.id ?? null }),
    );
  }
  return { ...fakes, api, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTimeAsync }) };
}

/** Renders the whole app. Storage is kept within a test, so a second call is a restart. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderResult> {
  const result = await prepareDevice(options);
  render(<App services={result.services} apiUrl={API_URL} />);
  return result;
}

const Stack = createNativeStackNavigator();

function RouteStub({ route }: { route: { name: string; params?: object } }) {
  return <Text>{`Route ${route.name} ${JSON.stringify(route.params ?? {})}`}</Text>;
}

/**
 * Renders `Component` as the only screen of a stack, inside the app's providers. Every other route
 * is a stub with the text `Route <name> <params as JSON>`.
 */
export async function renderScreen<Props>(
  Component: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
): Promise<RenderResult> {
  const result = await prepareDevice(options);
  function Navigator() {
    return (
      <View testID="navigator">
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="ScreenUnderTest"
            component={Component as ComponentType}
            initialParams={params}
          />
          {Object.keys(routes).map((name) => (
            <Stack.Screen key={name} name={name} component={RouteStub} />
          ))}
        </Stack.Navigator>
      </View>
    );
  }
  render(
    <AppProviders services={result.services} apiUrl={API_URL}>
      <SessionNavigation Navigator={Navigator} />
    </AppProviders>,
  );
  await screen.findByTestId('navigator', { includeHiddenElements: true });
  return result;
}

/** The app stays offline until a request succeeds, so leave `GET /health` without a stub. */
export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => setServerReachable(isOnline));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.forEach(([event, listener]) => event === 'change' && listener(status)),
  );
}

/** Tests run on fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function enterPin(user: RenderResult['user'], pin: string): Promise<void> {
  for (const digit of pin) await user.press(await screen.findByRole('button', { name: digit }));
}
