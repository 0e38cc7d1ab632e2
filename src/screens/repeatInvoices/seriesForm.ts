import {
  DEFAULT_PAYMENT_TERM_DAYS,
  TAX_FIELD_ALIASES,
  toContentBody,
  toContentValues,
  type InvoiceContentValues,
} from '../../components/invoices/invoiceForm';
import type { RecurrenceValues } from '../../components/recurrence/RecurrenceFields';
import type {
  CurrencyCode,
  Invoice,
  RepeatInvoice,
  SaveRepeatInvoiceData,
} from '../../services/api';
import { addDays, addMonths, countDaysBetween, toLocalDateTime } from '../../utils/dates';
import { INVOICE_LIMITS } from '../../utils/invoices';

export interface SeriesFormValues extends InvoiceContentValues, RecurrenceValues {
  frequency: RepeatInvoice['frequency'];
  paymentTermDays: number;
}

export const SERIES_FIELD_ALIASES = {
  ...TAX_FIELD_ALIASES,
  'recurrence.startDate': 'startDate',
  'recurrence.localTime': 'localTime',
  'recurrence.endDate': 'endDate',
} as const;

const DEFAULT_TIMING = { frequency: 'monthly', localTime: '09:00', endDate: '' } as const;

export function getBlankValues(currency: CurrencyCode, today: string): SeriesFormValues {
  return {
    ...toContentValues({ customerId: '', customerName: '', items: [], currency }),
    ...DEFAULT_TIMING,
    startDate: addDays(today, 1),
    paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
  };
}

/** Starts at the next monthly anniversary of `invoice`, which has already billed its own month. */
export function getRepeatValues(
  invoice: Invoice,
  today: string,
  timeZone: string,
): SeriesFormValues {
  const issueDate = invoice.issuedAt ? toLocalDateTime(invoice.issuedAt, timeZone).date : today;
  const termDays = countDaysBetween(issueDate, invoice.dueDate);
  let monthCount = 1;
  while (addMonths(issueDate, monthCount) <= today) monthCount += 1;
  return {
    ...toContentValues({ ...invoice, customerContact: invoice.customerEmail }),
    ...DEFAULT_TIMING,
    startDate: addMonths(issueDate, monthCount),
    paymentTermDays:
      termDays >= 0 && termDays <= INVOICE_LIMITS.paymentTermDays
        ? termDays
        : DEFAULT_PAYMENT_TERM_DAYS,
  };
}

export function getSeriesValues(series: RepeatInvoice): SeriesFormValues {
  const { frequency, startDate, localTime, endDate, paymentTermDays } = series;
  return {
    ...toContentValues({ ...series, customerContact: series.customerEmail }),
    frequency,
    startDate,
    localTime,
    endDate: endDate ?? '',
    paymentTermDays,
  };
}

export function toSeriesBody(values: SeriesFormValues): SaveRepeatInvoiceData['body'] {
  const { frequency, startDate, localTime, endDate, paymentTermDays } = values;
  return {
    ...toContentBody(values),
    paymentTermDays,
    recurrence: { frequency, startDate, localTime, endDate: endDate || null },
  };
}
