import type { UseFormReturn } from 'react-hook-form';
import type { Currency, CurrencyCode, InvoiceItem, InvoiceTax } from '../../services/api';
import type { InvoiceDraft } from '../../services/drafts';
import { formatTaxRate, parseTaxRate } from '../../utils/invoices';
import { formatDecimal, parseAmount } from '../../utils/money';

export interface InvoiceFormValues {
  customerId: string;
  customerName: string;
  /** The email address or phone number under the customer's name. */
  customerContact: string;
  items: InvoiceItem[];
  currency: CurrencyCode;
  dueDate: string;
  taxType: InvoiceTax['type'];
  taxAmountMinor: number;
  /** The typed percentage. */
  taxRate: string;
  note: string;
  allowsPartPayments: boolean;
}

export interface InvoiceFormProps {
  form: UseFormReturn<InvoiceFormValues>;
}

type InvoiceBody = InvoiceDraft['body'];

export const TAX_FIELD_ALIASES = {
  'tax.amountMinor': 'taxAmountMinor',
  'tax.basisPoints': 'taxRate',
} as const;

export function toFormValues(
  source: InvoiceBody & { customerName: string; customerContact?: string | null },
): InvoiceFormValues {
  const { customerId, customerName, items, currency, dueDate, tax = { type: 'none' } } = source;
  return {
    customerId,
    customerName,
    customerContact: source.customerContact ?? '',
    items,
    currency,
    dueDate,
    taxType: tax.type,
    taxAmountMinor: tax.type === 'amount' ? tax.amountMinor : 0,
    taxRate: tax.type === 'rate' ? formatTaxRate(tax.basisPoints) : '',
    note: source.note ?? '',
    allowsPartPayments: source.allowsPartPayments ?? false,
  };
}

/** An incomplete rate counts as zero, so that the totals can follow the typing. */
export function toInvoiceTax({
  taxType,
  taxAmountMinor,
  taxRate,
}: Pick<InvoiceFormValues, 'taxType' | 'taxAmountMinor' | 'taxRate'>): InvoiceTax {
  switch (taxType) {
    case 'none':
      return { type: 'none' };
    case 'amount':
      return { type: 'amount', amountMinor: taxAmountMinor };
    case 'rate':
      return { type: 'rate', basisPoints: parseTaxRate(taxRate) ?? 0 };
  }
}

export function toInvoiceBody(values: InvoiceFormValues): InvoiceBody {
  const { customerId, items, currency, dueDate, note, allowsPartPayments } = values;
  return {
    customerId,
    items,
    currency,
    dueDate,
    note,
    allowsPartPayments,
    tax: toInvoiceTax(values),
  };
}

/**
 * Keeps each price's written figure in another currency: 4,175.00 becomes 4,175, not 417,500.
 * Returns the user's message if `toCurrency` cannot express a price.
 */
export function changeItemCurrency(
  items: readonly InvoiceItem[],
  fromCurrency: Currency,
  toCurrency: Currency,
): { items: InvoiceItem[] } | { message: string } {
  const changedItems: InvoiceItem[] = [];
  for (const item of items) {
    const price = parseAmount(
      formatDecimal(item.unitPriceMinor, fromCurrency.decimalPlaces),
      toCurrency,
    );
    if (!price.isValid)
      return { message: `${price.message} Change the price of “${item.description}” first.` };
    changedItems.push({ ...item, unitPriceMinor: price.amountMinor });
  }
  return { items: changedItems };
}
