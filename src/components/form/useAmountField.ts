import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useReference } from '../../hooks/useReference';
import {
  formatDecimal,
  formatMoney,
  formatMoneyParts,
  parseAmount,
  type MoneyParts,
} from '../../utils/money';
import type { FormFieldProps } from './Field';
import { useFormField } from './useFormField';

const MAX_TEXT_LENGTH = 30;

/** The form value is in minor units. It is 0 while the text is empty or invalid. */
export interface AmountFieldProps<Values extends FieldValues> extends FormFieldProps<
  Values,
  number
> {
  /** ISO 4217 code. When it changes, the typed text is parsed again. */
  currency: string;
  autoFocus?: boolean;
}

interface AmountFieldBinding {
  symbol: string;
  error: string | undefined;
  /** The formatted amount that the text was parsed as. */
  formattedAmount: string | undefined;
  /** Zero while the text is blank; undefined while it is invalid. */
  amountParts: MoneyParts | undefined;
  inputProps: {
    ref: (input: unknown) => void;
    value: string;
    placeholder: string;
    maxLength: number;
    inputMode: 'decimal' | 'numeric';
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

export function useAmountField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  currency: currencyCode,
}: AmountFieldProps<Values>): AmountFieldBinding {
  const currency = useReference().getCurrency(currencyCode);
  const [text, setText] = useState('');
  const parsed = parseAmount(text, currency);
  const typedMinor = parsed.isValid ? parsed.amountMinor : 0;
  const isBlank = text.trim() === '';

  const { value, error, onChange, onBlur, registerInput } = useFormField<Values, number>({
    control,
    name,
    validate: (amountMinor, values) => {
      if (isBlank) return required;
      if (!parsed.isValid) return parsed.message;
      if (required && amountMinor === 0) return 'Enter an amount above zero.';
      return validate?.(amountMinor, values);
    },
  });

  // A value that did not come from typing (a default, reset or setValue) replaces the text.
  const [lastValue, setLastValue] = useState(0);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== typedMinor) setText(value ? formatDecimal(value, currency.decimalPlaces) : '');
  }

  // Runs after the render, so that revalidation sees the current text.
  const commitAmount = useEffectEvent(() => onChange(typedMinor));
  useEffect(() => {
    commitAmount();
  }, [text, currencyCode]);

  return {
    symbol: currency.symbol,
    error: error ?? (isBlank || parsed.isValid || !/\d/.test(text) ? undefined : parsed.message),
    formattedAmount: parsed.isValid ? formatMoney(typedMinor, currency) : undefined,
    amountParts: parsed.isValid || isBlank ? formatMoneyParts(typedMinor, currency) : undefined,
    inputProps: {
      ref: registerInput,
      value: text,
      placeholder: formatDecimal(0, currency.decimalPlaces),
      maxLength: MAX_TEXT_LENGTH,
      inputMode: currency.decimalPlaces > 0 ? 'decimal' : 'numeric',
      onChangeText: setText,
      onBlur,
    },
  };
}
