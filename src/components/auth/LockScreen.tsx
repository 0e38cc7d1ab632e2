import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Keyboard } from 'react-native';
import { useAccount, useDeviceServices, useFormSubmit, useSession } from '../../hooks';
import { useBiometricUnlock } from '../../hooks/useBiometricUnlock';
import { verifyPassword } from '../../services/api';
import { useAppDispatch } from '../../store';
import { appUnlocked } from '../../store/appLock';
import { maskEmail } from '../../utils/text';
import { OverlayScreen } from '../common/OverlayScreen';
import { FormError } from '../form';
import { Button, Logo, TextButton } from '../ui';
import { CurrentPasswordField } from './CredentialFields';

function PasswordForm(): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { password: '' } });
  const submit = useFormSubmit(form, async (body) => {
    await verifyPassword({ body });
    dispatch(appUnlocked());
  });
  return (
    <>
      <CurrentPasswordField control={form.control} name="password" onSubmit={submit} />
      <FormError control={form.control} />
      <Button label="Unlock" isLoading={form.formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function LockScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { user } = useAccount();
  const { biometrics } = useDeviceServices();
  const { confirmSignOut } = useSession();
  const { sensor } = useBiometricUnlock();
  const [isPasswordShown, setIsPasswordShown] = useState(false);

  const promptBiometrics = useCallback(() => {
    void biometrics.showPrompt('Unlock Tillwell').then((result) => {
      if (result === 'success') dispatch(appUnlocked());
      if (result === 'failed') setIsPasswordShown(true);
    });
  }, [biometrics, dispatch]);

  useEffect(() => {
    Keyboard.dismiss();
    promptBiometrics();
  }, [promptBiometrics]);

  // Android's back button would otherwise act on the screens under the lock.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <OverlayScreen
      illustration={<Logo size={72} />}
      title="Tillwell is locked"
      message={`Signed in as ${maskEmail(user.email)}`}
    >
      {isPasswordShown && <PasswordForm />}
      {sensor && (
        <Button
          variant={isPasswordShown ? 'neutral' : 'primary'}
          icon={sensor.icon}
          label={`Unlock with ${sensor.name}`}
          onPress={promptBiometrics}
        />
      )}
      {!isPasswordShown && (
        <Button
          variant="neutral"
          label="Use your password"
          onPress={() => setIsPasswordShown(true)}
        />
      )}
      <TextButton label="Sign out" onPress={confirmSignOut} />
    </OverlayScreen>
  );
}
