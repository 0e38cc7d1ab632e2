import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../components/common';
import { Input, PhoneField, TextField } from '../../components/form';
import { useAccount, useApiMutation, useFormSubmit, useToast } from '../../hooks';
import { updateProfile, type UpdateProfileData } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { user, business } = useAccount();
  const showToast = useToast();
  const form = useForm({
    defaultValues: { displayName: user.displayName ?? '', phone: user.phone ?? '' },
  });
  const save = useApiMutation((body: UpdateProfileData['body']) => updateProfile({ body }));
  const submit = useFormSubmit(form, async (values) => {
    await save.mutateAsync({ ...values, phoneCountry: business?.country });
    showToast('Profile saved');
    navigation.goBack();
  });

  return (
    <FormScreen title="Your profile" form={form} submit={{ label: 'Save', onPress: submit }}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        icon="person"
        autoComplete="name"
        autoCapitalize="words"
        hint="Your team sees this name."
        required="Enter your name."
      />
      <PhoneField control={form.control} name="phone" label="Phone (optional)" onSubmit={submit} />
      <Input
        label="Email"
        icon="mail"
        value={user.email}
        hint="You sign in with this address."
        disabled
      />
    </FormScreen>
  );
}
