import type { UseFormReturn } from 'react-hook-form';
import type { Currency, CurrencyCode, InvoiceItem, InvoiceTax } from '../../services/api';
import type { InvoiceDraft } from '../../services/drafts';
import { formatTaxRate, parseTaxRate } from '../../utils/invoices';
import { formatDecimal, parseAmount } from '../../utils/money';

/** What an invoice bills, without its dates. */
export interface InvoiceContentValues {
  customerId: string;
  customerName: string;
  /** The email address or phone number under the customer's name. */
  customerContact: string;
  items: InvoiceItem[];
  currency: CurrencyCode;
  taxType: InvoiceTax['type'];
  taxAmountMinor: number;
  /** The typed percentage. */
  taxRate: string;
  note: string;
  allowsPartPayments: boolean;
}

export interface InvoiceFormValues extends InvoiceContentValues {
  dueDate: string;
}

export interface InvoiceFormProps {
  form: UseFormReturn<InvoiceFormValues>;
}

type InvoiceBody = InvoiceDraft['body'];
type ContentBody = Omit<InvoiceBody, 'dueDate'>;
type ContentSource = ContentBody & { customerName: string; customerContact?: string | null };

export const DEFAULT_PAYMENT_TERM_DAYS = 14;

export const TAX_FIELD_ALIASES = {
  'tax.amountMinor': 'taxAmountMinor',
  'tax.basisPoints': 'taxRate',
} as const;

export function toContentValues(source: ContentSource): InvoiceContentValues {
  const { customerId, customerName, items, currency, tax = { type: 'none' } } = source;
  return {
    customerId,
    customerName,
    customerContact: source.customerContact ?? '',
    items,
    currency,
    taxType: tax.type,
    taxAmountMinor: tax.type === 'amount' ? tax.amountMinor : 0,
    taxRate: tax.type === 'rate' ? formatTaxRate(tax.basisPoints) : '',
    note: source.note ?? '',
    allowsPartPayments: source.allowsPartPayments ?? false,
  };
}

export function toFormValues(source: ContentSource & { dueDate: string }): InvoiceFormValues {
  return { ...toContentValues(source), dueDate: source.dueDate };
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

export function toContentBody(values: InvoiceContentValues): ContentBody {
  const { customerId, items, currency, note, allowsPartPayments } = values;
  return {
    customerId,
    items,
    currency,
    note,
    allowsPartPayments,
    tax: toInvoiceTax(values),
  };
}

export function toInvoiceBody(values: InvoiceFormValues): InvoiceBody {
  return { ...toContentBody(values), dueDate: values.dueDate };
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
