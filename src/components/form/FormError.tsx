import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Banner } from '../ui';

/** Shows the failure of `useFormSubmit` that belongs to no field. `FormScreen` includes it. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  return message && <Banner tone="danger" icon="error" message={message} />;
}
