import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { AppLock } from '../components/auth/AppLock';
import { StartupScreen } from '../components/common/StartupScreen';
import { MoneyProvider } from '../components/money/MoneyProvider';
import { SheetHost } from '../components/ui/SheetHost';
import { AccountContext } from '../hooks/useAccount';
import { useDraftSync } from '../hooks/useDraftQueue';
import { useStartup } from '../hooks/useStartup';
import { useTheme } from '../theme';
import { createLinking, type RootStackProps } from './RootStack';

const HOME_STATE = { routes: [{ name: 'Home' }] };

/** Remounts all navigation state when the user or the active business changes. */
export function SessionNavigation({
  Navigator,
}: {
  Navigator: ComponentType<RootStackProps>;
}): ReactNode {
  const { scheme, colors } = useTheme();
  const startup = useStartup();
  useDraftSync();
  // The link that launched the app applies to the first business only.
  const [hasOpenedBusiness, setHasOpenedBusiness] = useState(false);

  if (startup.status !== 'ready') {
    return <StartupScreen startup={startup} />;
  }
  const { account } = startup;
  const business = account?.business;
  const sessionAccess = business ? 'member' : account ? 'noBusiness' : 'signedOut';
  const navigation = (
    <NavigationContainer
      key={`${account?.user.id}:${business?.id}`}
      linking={createLinking(sessionAccess)}
      initialState={hasOpenedBusiness ? HOME_STATE : undefined}
      onReady={() => business && setHasOpenedBusiness(true)}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      }}
    >
      {business ? (
        <MoneyProvider>
          <Navigator sessionAccess={sessionAccess} />
        </MoneyProvider>
      ) : (
        <SheetHost>
          <Navigator sessionAccess={sessionAccess} />
        </SheetHost>
      )}
    </NavigationContainer>
  );
  return (
    <AccountContext value={account}>
      {account ? <AppLock>{navigation}</AppLock> : navigation}
    </AccountContext>
  );
}
