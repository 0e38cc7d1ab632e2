import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Startup } from '../../hooks/useStartup';
import { createStyles, spacing } from '../../theme';
import { Logo, Spinner, Stack } from '../ui';
import { NoDataState } from './States';

/** Shown until the account has loaded, on a start without a cached copy. */
export function StartupScreen({ startup }: { startup: Startup }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {startup.status === 'loading' && (
        <NoDataState
          query={{ error: startup.error, refetch: startup.retry }}
          skeleton={
            <Stack align="center" gap="xl">
              <Logo size={72} />
              <Spinner />
            </Stack>
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.canvas,
  },
}));
