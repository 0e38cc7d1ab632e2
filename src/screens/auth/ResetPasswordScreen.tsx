import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { AccountEmailField, NewPasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/common';
import { Text } from '../../components/ui';
import { useToast } from '../../hooks';
import { useAuthenticate } from '../../hooks/useAuthenticate';
import { useCodeStep } from '../../hooks/useCodeStep';
import { resetPassword, sendPasswordResetCode } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Reset your password';

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const authenticate = useAuthenticate();
  const showToast = useToast();
  const form = useForm({ defaultValues: { email: route.params.email, password: '' } });
  const { submit, codeProps } = useCodeStep(form, {
    sendCode: (body) => sendPasswordResetCode({ body }),
    async verifyCode(values, code) {
      await authenticate((deviceName) => resetPassword({ body: { ...values, code, deviceName } }));
      showToast('Password changed');
    },
  });

  if (codeProps) return <CodeScreen title={TITLE} email={form.getValues('email')} {...codeProps} />;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submit={{ label: 'Email me a code', onPress: submit }}
      confirmsDiscard={false}
    >
      <Text color="textSubtle">
        Choose a new password and confirm it with a code. Your other devices will be signed out.
      </Text>
      <AccountEmailField control={form.control} name="email" />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmit={submit}
      />
    </FormScreen>
  );
}
