import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton, Row } from '../ui';
import type { FormFieldProps } from './Field';
import { Input } from './TextField';
import { useFormField } from './useFormField';

interface StepperFieldProps<Values extends FieldValues> extends Omit<
  FormFieldProps<Values, number>,
  'required'
> {
  min?: number;
  max: number;
}

/** A whole number that can be typed or stepped. The form value is 0 while the text is empty. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  validate,
  min = 1,
  max,
  ...fieldProps
}: StepperFieldProps<Values>): ReactNode {
  const { value, error, onChange, onBlur, registerInput } = useFormField<Values, number>({
    control,
    name,
    validate: (count, values) =>
      count < min || count > max
        ? `Enter a whole number from ${min} to ${max}.`
        : validate?.(count, values),
  });
  const { label, disabled } = fieldProps;
  return (
    <Input
      {...fieldProps}
      ref={registerInput}
      value={value === 0 ? '' : String(value)}
      placeholder="0"
      error={error}
      keyboardType="number-pad"
      selectTextOnFocus
      // Text with other characters is refused whole: dropping them would turn 1.5 into 15.
      onChangeText={(text) => /^\d{0,9}$/.test(text.trim()) && onChange(Number(text))}
      onBlur={onBlur}
      trailing={
        <Row gap="none">
          <IconButton
            icon="remove"
            label={`Decrease ${label}`}
            disabled={disabled || value <= min}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            icon="add"
            label={`Increase ${label}`}
            disabled={disabled || value >= max}
            onPress={() => onChange(value + 1)}
          />
        </Row>
      }
    />
  );
}
