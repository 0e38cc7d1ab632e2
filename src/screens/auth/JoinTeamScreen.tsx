import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeScreen } from '../../components/auth/CodeScreen';
import { AccountEmailField, NewPasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/common';
import { Text, TextButton } from '../../components/ui';
import { useAuthenticate } from '../../hooks/useAuthenticate';
import { useCodeStep } from '../../hooks/useCodeStep';
import { signUpMember, verifyMemberSignUp } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Join a team';

export default function JoinTeamScreen({ navigation }: ScreenProps<'JoinTeam'>): ReactNode {
  const authenticate = useAuthenticate();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submit, codeProps } = useCodeStep(form, {
    sendCode: (body) => signUpMember({ body }),
    verifyCode: (values, code) =>
      authenticate((deviceName) => verifyMemberSignUp({ body: { ...values, code, deviceName } })),
  });

  if (codeProps) return <CodeScreen title={TITLE} email={form.getValues('email')} {...codeProps} />;
  return (
    <FormScreen title={TITLE} form={form} submit={{ label: 'Continue', onPress: submit }}>
      <Text color="textSubtle">
        Sign up with the address your invitation went to. It will be waiting for you inside.
      </Text>
      <AccountEmailField control={form.control} name="email" />
      <NewPasswordField control={form.control} name="password" onSubmit={submit} />
      <TextButton
        label="Already have an account? Sign in"
        onPress={() => navigation.navigate('SignIn')}
      />
    </FormScreen>
  );
}
