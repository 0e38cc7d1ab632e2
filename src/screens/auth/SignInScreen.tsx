import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { AccountEmailField, CurrentPasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/common';
import { SegmentedField } from '../../components/form';
import { Row, Text, TextButton } from '../../components/ui';
import { useFormSubmit } from '../../hooks';
import { useAuthenticate } from '../../hooks/useAuthenticate';
import { useCodeStep } from '../../hooks/useCodeStep';
import { sendSignInCode, signIn, verifySignInCode } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Sign in';
const METHOD_OPTIONS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'Emailed code' },
];

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const authenticate = useAuthenticate();
  const form = useForm({ defaultValues: { method: 'password', email: '', password: '' } });
  const { control } = form;
  const usesPassword = useWatch({ control, name: 'method' }) === 'password';
  const submitPassword = useFormSubmit(form, ({ email, password }) =>
    authenticate((deviceName) => signIn({ body: { email, password, deviceName } })),
  );
  const { submit: requestCode, codeProps } = useCodeStep(form, {
    sendCode: ({ email }) => sendSignInCode({ body: { email } }),
    verifyCode: ({ email }, code) =>
      authenticate((deviceName) => verifySignInCode({ body: { email, code, deviceName } })),
  });

  if (codeProps) return <CodeScreen title={TITLE} email={form.getValues('email')} {...codeProps} />;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submit={
        usesPassword
          ? { label: 'Sign in', onPress: submitPassword }
          : { label: 'Email me a code', onPress: requestCode }
      }
      confirmsDiscard={false}
    >
      <Text color="textSubtle">Welcome back. Your business is where you left it.</Text>
      <SegmentedField
        control={control}
        name="method"
        label="Sign in with"
        options={METHOD_OPTIONS}
      />
      <AccountEmailField
        control={control}
        name="email"
        onSubmit={usesPassword ? undefined : requestCode}
      />
      {usesPassword && (
        <>
          <CurrentPasswordField control={control} name="password" onSubmit={submitPassword} />
          <Row justify="flex-end">
            <TextButton
              label="Forgot password?"
              onPress={() =>
                navigation.navigate('ResetPassword', { email: form.getValues('email') })
              }
            />
          </Row>
        </>
      )}
    </FormScreen>
  );
}
