import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CurrentPasswordField, NewPasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/common';
import { Text } from '../../components/ui';
import { useApiMutation, useFormSubmit, useToast } from '../../hooks';
import { changePassword, type ChangePasswordData } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const showToast = useToast();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const save = useApiMutation((body: ChangePasswordData['body']) => changePassword({ body }));
  const submit = useFormSubmit(form, async (values) => {
    await save.mutateAsync(values);
    showToast('Password changed');
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Change password"
      form={form}
      submit={{ label: 'Change password', onPress: submit }}
    >
      <Text color="textSubtle">
        You’ll stay signed in here. Your other devices will be signed out.
      </Text>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Forgotten it? Sign out, then choose Forgot password."
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        onSubmit={submit}
      />
    </FormScreen>
  );
}
