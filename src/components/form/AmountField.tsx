import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../ui';
import { Input } from './TextField';
import { useAmountField, type AmountFieldProps } from './useAmountField';

function joinHints(...hints: (string | undefined)[]): string | undefined {
  return hints.filter(Boolean).join(' · ') || undefined;
}

export function AmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values> & { onSubmit?: () => void },
): ReactNode {
  const { label, hint, disabled, autoFocus, onSubmit } = props;
  const { symbol, error, formattedAmount, inputProps } = useAmountField(props);
  return (
    <Input
      {...inputProps}
      label={label}
      hint={joinHints(formattedAmount, hint)}
      error={error}
      disabled={disabled}
      autoFocus={autoFocus}
      onSubmit={onSubmit}
      leading={
        <Text variant="button" color="textSubtle" aria-hidden>
          {symbol}
        </Text>
      }
    />
  );
}
