import { useRef } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../services/api';
import { useDeviceServices } from './useDeviceServices';

/** Maps a request field to the form field that shows its error, where their names differ. */
type FieldAliases<Values extends FieldValues> = Partial<Record<string, Path<Values>>>;

function isFieldValue(value: unknown): boolean {
  return value === null || (value !== undefined && typeof value !== 'object');
}

function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldAliases: FieldAliases<Values>,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const formMessages = fieldErrors.length === 0 ? [getErrorMessage(error)] : [];
  fieldErrors.forEach(({ field, message }, index) => {
    const name = fieldAliases[field] ?? (field as Path<Values>);
    if (isFieldValue(get(form.getValues(), name)))
      form.setError(name, { message }, { shouldFocus: index === 0 });
    else formMessages.push(message);
  });
  if (formMessages.length > 0) form.setError('root', { message: formMessages.join('\n') });
}

/**
 * Returns a handler that validates `form` and calls `onValid`, once at a time. If `onValid` rejects,
 * the server's field errors appear at their fields, and any other message in `FormError`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => unknown,
  fieldAliases: FieldAliases<Values> = {},
): () => Promise<void> {
  const { crashReporter } = useDeviceServices();
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Values): Promise<void> {
    try {
      await onValid(values);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.recordError(error as Error);
      showSubmitError(form, error, fieldAliases);
    }
  }

  return async () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // A server error on a value without a mounted field would otherwise block every later submit.
    form.clearErrors();
    await form
      .handleSubmit(submitValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  };
}
