import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { FormScreen } from '../../components/common';
import { EMPTY_PIN_VALUES, NewPinFields } from '../../components/money/NewPinFields';
import { Banner, Text } from '../../components/ui';
import { useAccount, useToast } from '../../hooks';
import { useCodeStep } from '../../hooks/useCodeStep';
import { useStoredPin } from '../../hooks/useStoredPin';
import { resetPin, sendPinResetCode } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Reset your PIN';

export default function ResetPinScreen({ navigation }: ScreenProps<'ResetPin'>): ReactNode {
  const { email } = useAccount().user;
  const { replacePin } = useStoredPin();
  const showToast = useToast();
  const form = useForm({ defaultValues: EMPTY_PIN_VALUES });
  const { submit, codeProps } = useCodeStep(form, {
    sendCode: ({ password }) => sendPinResetCode({ body: { password } }),
    async verifyCode({ password, pin }, code) {
      await resetPin({ body: { password, pin, code } });
      await replacePin(pin);
      showToast('PIN changed');
      // The reset completes a PIN change, so that form closes too.
      const isAbovePinForm = navigation.getState().routes.at(-2)?.name === 'Pin';
      navigation.pop(isAbovePinForm ? 2 : 1);
    },
  });

  if (codeProps) return <CodeScreen title={TITLE} email={email} {...codeProps} />;
  return (
    <FormScreen title={TITLE} form={form} submit={{ label: 'Email me a code', onPress: submit }}>
      <Text color="textSubtle">Choose a new PIN, then confirm it with a code from your email.</Text>
      <NewPinFields control={form.control} />
      <Banner
        tone="info"
        icon="lock-clock"
        message="If wrong tries have locked your PIN, the new one works once the 30 minutes are over."
      />
    </FormScreen>
  );
}
