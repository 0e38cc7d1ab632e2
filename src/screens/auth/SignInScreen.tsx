import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { EmailField, PasswordField } from '../../components/form';
import { useDeviceServices, useFormSubmit, useSession } from '../../hooks';
import { signIn } from '../../services/api';

export default function SignInScreen(): ReactNode {
  const { startSession } = useSession();
  const { platform } = useDeviceServices();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submit = useFormSubmit(form, async (values) => {
    const { data } = await signIn({ body: { ...values, deviceName: platform.deviceName } });
    await startSession(data.token);
  });

  return (
    <FormScreen
      title="Sign in"
      form={form}
      submit={{ label: 'Sign in', onPress: submit }}
      confirmsDiscard={false}
    >
      <EmailField control={form.control} name="email" label="Email" required="Enter your email." />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        required="Enter your password."
        onSubmit={submit}
      />
    </FormScreen>
  );
}
