import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { IconTile, ListCard, SwitchRow, Text } from '../../components/ui';
import { useAccount, useConfirm, usePinPrompt, useToast } from '../../hooks';
import { LOCK_TIMEOUT_MINUTES } from '../../hooks/useBackgroundLock';
import { useBiometricUnlock, type Sensor } from '../../hooks/useBiometricUnlock';
import { useStoredPin } from '../../hooks/useStoredPin';
import { getErrorMessage, verifyPin } from '../../services/api';

function StoredPinSwitch({ sensor }: { sensor: Sensor }): ReactNode {
  const { isStored, storePin, clearPin } = useStoredPin();
  const confirm = useConfirm();
  const promptPin = usePinPrompt();
  const showToast = useToast();

  async function enableStoredPin(): Promise<void> {
    const hasConsented = await confirm({
      title: 'Save your PIN on this phone?',
      message:
        'Anyone whose face or fingerprint unlocks this phone will be able to send money as you.',
      confirmLabel: 'Save PIN',
    });
    if (!hasConsented) return;
    const verifiedPin = await promptPin({
      summary: `To confirm payments with ${sensor.name}`,
      submit: (pin) => verifyPin({ body: { pin } }).then(() => pin),
    });
    if (verifiedPin !== null && !(await storePin(verifiedPin))) {
      showToast('Your PIN wasn’t saved on this phone. Try again.', 'error');
    }
  }

  function changeStoredPin(isEnabled: boolean): void {
    (isEnabled ? enableStoredPin() : clearPin()).catch((error) =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <SwitchRow
      label={`Confirm payments with ${sensor.name}`}
      description="Instead of typing your PIN. It stays in this phone’s secure storage."
      leading={<IconTile icon="dialpad" tone="purple" size={36} />}
      value={isStored}
      onChange={changeStoredPin}
    />
  );
}

export default function BiometricsScreen(): ReactNode {
  const { business } = useAccount();
  const { sensor, isEnabled, setEnabled } = useBiometricUnlock();
  return (
    <Screen title="Biometrics">
      {sensor === null && (
        <EmptyState
          icon="fingerprint"
          tone="info"
          title="Not set up on this phone"
          message="Add a fingerprint or your face in your phone’s settings, then come back here."
          action={
            isEnabled
              ? { label: 'Stop locking Tillwell', onPress: () => setEnabled(false) }
              : undefined
          }
        />
      )}
      {sensor && (
        <>
          <ListCard>
            <SwitchRow
              label={`Unlock with ${sensor.name}`}
              description={`When Tillwell starts, and after ${LOCK_TIMEOUT_MINUTES} minutes away from it.`}
              leading={<IconTile icon={sensor.icon} size={36} />}
              value={isEnabled === true}
              onChange={setEnabled}
            />
            {business && <StoredPinSwitch sensor={sensor} />}
          </ListCard>
          <Text variant="secondary">
            These apply to this phone only. Your password and PIN always work too.
          </Text>
        </>
      )}
    </Screen>
  );
}
