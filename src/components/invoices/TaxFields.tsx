import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { INVOICE_LIMITS, parseTaxRate } from '../../utils/invoices';
import { AmountField, SegmentedField, TextField } from '../form';
import type { InvoiceFormProps } from './invoiceForm';

const TAX_TYPE_OPTIONS = [
  { value: 'none', label: 'No tax' },
  { value: 'rate', label: 'Rate' },
  { value: 'amount', label: 'Amount' },
];

function validateRate(text: string): string | undefined {
  const basisPoints = parseTaxRate(text);
  return basisPoints && basisPoints <= INVOICE_LIMITS.taxBasisPoints
    ? undefined
    : 'Enter a rate from 0.01 to 100, like 7.5.';
}

export function TaxFields({ form: { control } }: InvoiceFormProps): ReactNode {
  const [taxType, currency] = useWatch({ control, name: ['taxType', 'currency'] });
  return (
    <>
      <SegmentedField control={control} name="taxType" label="Tax" options={TAX_TYPE_OPTIONS} />
      {taxType === 'rate' && (
        <TextField
          control={control}
          name="taxRate"
          label="Tax rate"
          icon="percent"
          inputMode="decimal"
          placeholder="0"
          required="Enter a rate, or choose No tax."
          validate={validateRate}
        />
      )}
      {taxType === 'amount' && (
        <AmountField
          control={control}
          name="taxAmountMinor"
          label="Tax amount"
          currency={currency}
          required="Enter an amount, or choose No tax."
        />
      )}
    </>
  );
}
