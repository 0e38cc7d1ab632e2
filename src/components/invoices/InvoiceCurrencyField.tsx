import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useReference, useToast } from '../../hooks';
import { CurrencyField } from '../form';
import { changeItemCurrency, type InvoiceFormProps } from './invoiceForm';

/** Changing the currency keeps each price's figure. It converts nothing. */
export function InvoiceCurrencyField({ form }: InvoiceFormProps): ReactNode {
  const { getCurrency } = useReference();
  const showToast = useToast();
  const previousCode = useWatch({ control: form.control, name: 'currency' });

  function changeCurrency(code: string): void {
    const result = changeItemCurrency(
      form.getValues('items'),
      getCurrency(previousCode),
      getCurrency(code),
    );
    if ('items' in result) {
      form.setValue('items', result.items);
    } else {
      form.setValue('currency', previousCode);
      showToast(result.message, 'error');
    }
  }

  return (
    <CurrencyField
      control={form.control}
      name="currency"
      label="Currency"
      onSelect={changeCurrency}
    />
  );
}
