import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from './Field';

interface FormFieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** Lets react-hook-form focus the input when it is the first invalid one. */
  registerInput: (input: unknown) => void;
}

type FormFieldRules<Values extends FieldValues, Value> = Pick<
  FormFieldProps<Values, Value>,
  'control' | 'name' | 'required' | 'validate'
>;

function isEmpty(value: unknown): boolean {
  return (
    value === null || value === undefined || (typeof value === 'string' && value.trim() === '')
  );
}

/** Binds a control to react-hook-form, with the kit's `required` and `validate` rules. */
export function useFormField<Values extends FieldValues, Value>({
  control,
  name,
  required,
  validate,
}: FormFieldRules<Values, Value>): FormFieldBinding<Value> {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value, values) => (isEmpty(value) ? required : validate?.(value, values)) },
  });
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: field.onChange,
    onBlur: field.onBlur,
    registerInput: field.ref,
  };
}
