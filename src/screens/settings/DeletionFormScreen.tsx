import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { CurrentPasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/common';
import { Banner, Button, type Action } from '../../components/ui';
import { DeletionConsequences, type Consequence } from './DeletionConsequences';

interface DeletionFormScreenProps {
  title: string;
  warning: string;
  consequences: Consequence[];
  form: UseFormReturn<{ password: string }>;
  submit: Action;
}

export function DeletionFormScreen({
  title,
  warning,
  consequences,
  form,
  submit,
}: DeletionFormScreenProps): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <FormScreen
      title={title}
      form={form}
      confirmsDiscard={false}
      footer={<Button variant="danger" isLoading={isSubmitting} {...submit} />}
    >
      <Banner tone="danger" icon="warning" title="This can’t be undone" message={warning} />
      <DeletionConsequences consequences={consequences} />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label="Your password"
        onSubmit={submit.onPress}
      />
    </FormScreen>
  );
}
