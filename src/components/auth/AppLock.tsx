import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackgroundLock } from '../../hooks/useBackgroundLock';
import { useBiometricUnlock } from '../../hooks/useBiometricUnlock';
import { useIsLocked } from '../../hooks/useIsLocked';
import { OverlayScreen } from '../common/OverlayScreen';
import { Button, IconTile, Logo } from '../ui';
import { LockScreen } from './LockScreen';

/** Returns what covers the app, or null: the lock, a blank for the app switcher, or the offer. */
function useOverlay(): ReactNode {
  const { sensor, isEnabled, setEnabled } = useBiometricUnlock();
  const { isInBackground } = useBackgroundLock();
  const isLocked = useIsLocked();

  if (isLocked) return <LockScreen />;
  if (isEnabled && isInBackground) return <OverlayScreen illustration={<Logo size={72} />} />;
  if (isEnabled !== null || !sensor) return null;
  return (
    <OverlayScreen
      illustration={<IconTile icon={sensor.icon} size={112} isRound />}
      title={`Unlock with ${sensor.name}?`}
      message="Tillwell will lock when you leave it, so only you can see your balances. You can change this in Settings."
    >
      <Button label="Turn on" onPress={() => setEnabled(true)} />
      <Button variant="neutral" label="Not now" onPress={() => setEnabled(false)} />
    </OverlayScreen>
  );
}

/** Covers a signed-in user's screens. They stay mounted, so a half-filled form survives the lock. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const overlay = useOverlay();
  const isCovered = overlay !== null;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
