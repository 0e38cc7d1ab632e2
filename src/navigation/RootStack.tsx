import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { NoPermissionState, Screen } from '../components/common';
import { ErrorBoundary } from '../components/common/ErrorBoundary';
import { isBottomBarRoute } from '../constants/entries';
import { useAppNavigation, usePermissions } from '../hooks';
import { createLazyScreen } from './createLazyScreen';
import type { RouteAccess, RouteDefinition } from './RouteTable';
import { routes } from './routes';

export interface RootStackProps {
  sessionAccess: Exclude<RouteAccess, 'signedIn'>;
}

const INITIAL_ROUTE_NAMES = { signedOut: 'Welcome', noBusiness: 'NoBusiness', member: 'Home' };

const Stack = createNativeStackNavigator();

// RouteTable has checked each screen's props against its route's parameters.
const definitions = Object.entries(routes) as [string, RouteDefinition<object>][];

function createRouteComponent({ load, permission }: RouteDefinition<object>): ComponentType {
  const LazyScreen = createLazyScreen(load);
  return function RouteComponent(props): ReactNode {
    const { hasPermission } = usePermissions();
    const navigation = useAppNavigation();
    if (!hasPermission(permission)) {
      return (
        <Screen title="No access">
          <NoPermissionState />
        </Screen>
      );
    }
    return (
      <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        <LazyScreen {...props} />
      </ErrorBoundary>
    );
  };
}

const screens = definitions.map(([name, definition]) => ({
  name,
  access: definition.access ?? 'member',
  component: createRouteComponent(definition),
}));

const pathsByRouteName = Object.fromEntries(
  definitions.flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]])),
);

/** A link opens above the session's first screen, so that it always has a way back. */
export function createLinking(
  sessionAccess: RootStackProps['sessionAccess'],
): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['tillwell://'],
    config: { initialRouteName: INITIAL_ROUTE_NAMES[sessionAccess], screens: pathsByRouteName },
  };
}

export function RootStack({ sessionAccess }: RootStackProps): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={INITIAL_ROUTE_NAMES[sessionAccess]}
      // From iOS 26, a rightward drag anywhere goes back by default, also one on a slider.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
    >
      {screens
        .filter(({ access }) =>
          access === 'signedIn' ? sessionAccess !== 'signedOut' : access === sessionAccess,
        )
        .map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={({ route }) => ({ animation: isBottomBarRoute(route) ? 'none' : 'default' })}
          />
        ))}
    </Stack.Navigator>
  );
}
