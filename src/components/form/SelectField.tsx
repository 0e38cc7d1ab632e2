import { useMemo, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useReference } from '../../hooks/useReference';
import { SegmentedControl, SwitchRow, type Option } from '../ui';
import { createCurrencyOption } from './currencyOption';
import { Field, type FormFieldProps } from './Field';
import { Select, type SelectOptions } from './Select';
import { useFormField } from './useFormField';

interface SelectFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values, string>, SelectOptions {
  options: readonly Option<string>[];
  /** Called after the user picks an option, for example to reset a dependent field. */
  onSelect?: (value: string) => void;
}

/** The form value is '' while nothing is selected. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  onSelect,
  ...selectProps
}: SelectFieldProps<Values>): ReactNode {
  const { value, error, onChange } = useFormField<Values, string>({
    control,
    name,
    required,
    validate,
  });
  return (
    <Select
      {...selectProps}
      value={value}
      error={error}
      onChange={(selectedValue) => {
        onChange(selectedValue);
        onSelect?.(selectedValue);
      }}
    />
  );
}

interface ReferenceFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'options'
> {
  /** Limits the options to these ISO codes. */
  codes?: readonly string[];
}

export function CurrencyField<Values extends FieldValues>({
  codes,
  ...fieldProps
}: ReferenceFieldProps<Values>): ReactNode {
  const { currencies } = useReference();
  const selectedCode: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const options = useMemo(
    () => currencies.filter(({ code }) => codes?.includes(code) ?? true).map(createCurrencyOption),
    [currencies, codes],
  );
  return (
    <SelectField
      icon="payments"
      options={options}
      valueText={selectedCode || undefined}
      {...fieldProps}
    />
  );
}

export function CountryField<Values extends FieldValues>({
  codes,
  ...fieldProps
}: ReferenceFieldProps<Values>): ReactNode {
  const { countries } = useReference();
  const options = useMemo(
    () =>
      countries
        .filter(({ code }) => codes?.includes(code) ?? true)
        .map(({ code, name }) => ({ value: code, label: name })),
    [countries, codes],
  );
  return <SelectField icon="public" options={options} {...fieldProps} />;
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: Pick<SelectFieldProps<Values>, 'control' | 'name' | 'label' | 'hint' | 'options'>): ReactNode {
  const { value, error, onChange } = useFormField<Values, string>({ control, name });
  return (
    <Field label={label} hint={hint} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
}: Pick<
  FormFieldProps<Values, boolean>,
  'control' | 'name' | 'label' | 'hint' | 'disabled'
>): ReactNode {
  const { value, error, onChange } = useFormField<Values, boolean>({ control, name });
  return (
    <SwitchRow
      label={label}
      description={error ?? hint}
      value={value}
      onChange={onChange}
      disabled={disabled}
    />
  );
}
