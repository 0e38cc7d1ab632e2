import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAppNavigation, useConfirmDiscard } from '../../hooks';
import { FormError } from '../form/FormError';
import { Button } from '../ui';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps<Values extends FieldValues> extends ScreenProps {
  form: UseFormReturn<Values>;
  /** The footer's button, below `footer`. Omit it to supply the buttons in `footer`. */
  submit?: { label: string; onPress: () => void; disabled?: boolean };
  /** Set to false where leaving loses nothing of value, as on Sign in. */
  confirmsDiscard?: boolean;
}

/**
 * Asks before the user leaves an edited form. Navigating away inside `useFormSubmit` does not ask;
 * a form that stays open after saving calls `form.reset(values)`.
 */
export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  confirmsDiscard = true,
  footer,
  ...screenProps
}: FormScreenProps<Values>): ReactNode {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  usePreventRemove(confirmsDiscard && isFocused && isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return (
    <Screen
      background="card"
      {...screenProps}
      footer={
        <>
          <FormError control={form.control} />
          {footer}
          {submit && <Button {...submit} isLoading={isSubmitting} />}
        </>
      }
    />
  );
}
