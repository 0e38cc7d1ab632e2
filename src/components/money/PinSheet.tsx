import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  useAccount,
  useApiMutation,
  useDeviceServices,
  useFormSubmit,
  useIsOnline,
  useOpenRoute,
} from '../../hooks';
import { usePinLock } from '../../hooks/usePinLock';
import { useStoredPin } from '../../hooks/useStoredPin';
import { hasErrorCode, setPin } from '../../services/api';
import { formatCountdown } from '../../utils/dates';
import { FormError } from '../form/FormError';
import { Button, Sheet, Text, TextButton } from '../ui';
import { EMPTY_PIN_VALUES, NewPinFields, type NewPinValues } from './NewPinFields';
import { PinPad } from './PinPad';

export interface PinPrompt {
  summary: string;
  submit: (pin: string) => Promise<void>;
  /** Receives an error of `submit` that is not about the PIN. */
  onError: (error: unknown) => void;
  onCancel: () => void;
}

function FirstPinForm({ onSaved }: { onSaved: (pin: string) => void }): ReactNode {
  const form = useForm({ defaultValues: EMPTY_PIN_VALUES });
  const savePin = useApiMutation(({ password, pin }: NewPinValues) =>
    setPin({ body: { password, pin } }),
  );
  const submit = useFormSubmit(form, async (values) => {
    await savePin.mutateAsync(values);
    onSaved(values.pin);
  });
  return (
    <>
      <NewPinFields control={form.control} />
      <FormError control={form.control} />
      <Button label="Save PIN and confirm" isLoading={savePin.isPending} onPress={submit} />
    </>
  );
}

export function PinSheet({ isOpen, prompt }: { isOpen: boolean; prompt: PinPrompt }): ReactNode {
  const { user } = useAccount();
  const { secureStorage } = useDeviceServices();
  const [hasPin, setHasPin] = useState(user.hasPin);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingSeconds, startLock } = usePinLock(isOpen);
  const isOnline = useIsOnline();
  const storedPin = useStoredPin();
  const openRoute = useOpenRoute();

  async function submitPin(pin: string, isStoredPin = false): Promise<void> {
    setHasPin(true);
    setErrorMessage(undefined);
    setIsPending(true);
    try {
      await prompt.submit(pin);
    } catch (error) {
      setIsPending(false);
      if (hasErrorCode(error, 'pin_incorrect')) {
        setErrorMessage(error.message);
        // The PIN was changed on another device. The stored copy would use up the remaining tries.
        if (isStoredPin) await storedPin.clearPin();
      } else if (hasErrorCode(error, 'pin_locked')) startLock(Number(error.meta.remainingSeconds));
      else if (hasErrorCode(error, 'pin_not_set')) setHasPin(false);
      else prompt.onError(error);
    }
  }

  async function submitStoredPin(): Promise<void> {
    setIsPending(true);
    const pin = await secureStorage.getPin(user.id, prompt.summary);
    if (pin === null) setIsPending(false);
    else await submitPin(pin, true);
  }

  function openPinReset(): void {
    prompt.onCancel();
    openRoute('ResetPin');
  }

  function getDisabledReason(): string | undefined {
    if (remainingSeconds > 0)
      return `Too many wrong tries. Try again in ${formatCountdown(remainingSeconds)}.`;
    return isOnline ? undefined : 'You’re offline. Reconnect to continue.';
  }

  const disabledReason = getDisabledReason();
  return (
    <Sheet
      title={hasPin ? 'Enter your PIN' : 'Choose a PIN'}
      titleAlign="center"
      isOpen={isOpen}
      isDismissible={!isPending}
      onClose={prompt.onCancel}
    >
      <Text variant="secondary" align="center">
        {prompt.summary}
      </Text>
      {hasPin ? (
        <PinPad
          onComplete={submitPin}
          onBiometricPress={storedPin.isStored ? submitStoredPin : undefined}
          error={disabledReason ?? errorMessage}
          isPending={isPending}
          disabled={disabledReason !== undefined}
        />
      ) : (
        <FirstPinForm onSaved={submitPin} />
      )}
      {hasPin && <TextButton label="Forgot PIN?" disabled={isPending} onPress={openPinReset} />}
    </Sheet>
  );
}
