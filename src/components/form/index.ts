export { AmountField } from './AmountField';
export { LargeAmountField } from './LargeAmountField';
export { CodeEntry } from './CodeEntry';
export { createCurrencyOption } from './currencyOption';
export { DateField, DateRangeModal, TimeField } from './DateField';
export { DateRangeInput } from './DateRangeInput';
export { Field, FieldError, PickerField } from './Field';
export { FormError } from './FormError';
export { Select } from './Select';
export {
  CountryField,
  CurrencyField,
  SegmentedField,
  SelectField,
  SwitchField,
} from './SelectField';
export { SheetDiscardGuard } from './SheetDiscardGuard';
export { StepperField } from './StepperField';
export { EmailField, Input, PasswordField, PhoneField, TextField } from './TextField';
export { useFormField } from './useFormField';
