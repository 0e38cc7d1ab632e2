import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useMoneyFormatter } from '../../hooks';
import type { InvoiceTax } from '../../services/api';
import { getTaxLabel } from '../../utils/invoices';
import { calculateInvoiceTotals, type InvoiceTotals } from '../../utils/money';
import { DetailRow } from '../ui';
import { toInvoiceTax, type InvoiceFormProps } from './invoiceForm';

interface InvoiceTotalRowsProps {
  invoice: InvoiceTotals & { tax: InvoiceTax; currency: string };
  /** Omits the subtotal and the tax. */
  isCompact?: boolean;
}

export function InvoiceTotalRows({ invoice, isCompact }: InvoiceTotalRowsProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { subtotalMinor, taxMinor, totalMinor, tax, currency } = invoice;
  return (
    <>
      {!isCompact && tax.type !== 'none' && (
        <>
          <DetailRow label="Subtotal" value={formatMoney(subtotalMinor, currency)} />
          <DetailRow label={getTaxLabel(tax)} value={formatMoney(taxMinor, currency)} />
        </>
      )}
      <DetailRow label="Total" value={formatMoney(totalMinor, currency)} isEmphasized />
    </>
  );
}

/** The totals of an editor's footer, which leave room for the form while the keyboard is open. */
export function FormTotalRows({ form }: InvoiceFormProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [items, currency, taxType, taxAmountMinor, taxRate] = useWatch({
    control: form.control,
    name: ['items', 'currency', 'taxType', 'taxAmountMinor', 'taxRate'],
  });
  const tax = toInvoiceTax({ taxType, taxAmountMinor, taxRate });
  return (
    <InvoiceTotalRows
      invoice={{ ...calculateInvoiceTotals(items, tax), tax, currency }}
      isCompact={isKeyboardVisible}
    />
  );
}
