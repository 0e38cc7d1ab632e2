import type { ReactNode } from 'react';
import { useAppNavigation, useBusiness, useDates, useMoneyFormatter } from '../../hooks';
import { useQueuedDrafts } from '../../hooks/useDraftQueue';
import type { InvoiceListItem } from '../../hooks/useInvoices';
import type { InvoiceSummary } from '../../services/api';
import type { InvoiceDraft, Queued } from '../../services/drafts';
import { isWaitingForCustomer } from '../../store/draftQueue';
import { toLocalDateTime } from '../../utils/dates';
import { describeDueDate, formatShortDate, isUnpaid } from '../../utils/invoices';
import { calculateInvoiceTotals } from '../../utils/money';
import { describeDraft, getDraftStatus } from '../common/QueuedDraftBanner';
import { Avatar, IconTile, ListRow } from '../ui';
import { getInvoiceBadge } from './invoiceLabels';

interface InvoiceRowProps<Item> {
  item: Item;
  /** Set to false in one customer's list, where the number is the title. */
  showsCustomer?: boolean;
}

function QueuedInvoiceRow({
  item: draft,
  showsCustomer,
}: InvoiceRowProps<Queued<InvoiceDraft>>): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const rejectedCustomers = useQueuedDrafts('customer').filter(({ rejection }) => rejection);
  const { items, tax = { type: 'none' }, currency } = draft.body;
  return (
    <ListRow
      title={showsCustomer ? draft.customerName : 'Draft'}
      subtitle={
        isWaitingForCustomer(draft, rejectedCustomers)
          ? 'Fix this customer in Customers first'
          : describeDraft(draft)
      }
      subtitleLineCount={3}
      leading={
        showsCustomer ? (
          <Avatar name={draft.customerName} tone="neutral" />
        ) : (
          <IconTile icon="receipt-long" tone="neutral" />
        )
      }
      value={formatMoney(calculateInvoiceTotals(items, tax).totalMinor, currency)}
      status={getDraftStatus(draft)}
      onPress={() => navigation.navigate('InvoiceEditor', { invoiceId: draft.id })}
    />
  );
}

function SavedInvoiceRow({
  item: invoice,
  showsCustomer,
}: InvoiceRowProps<InvoiceSummary>): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { timeZone } = useBusiness();
  const { today } = useDates();
  const { number, customerName, currency, closedAt } = invoice;
  const badge = getInvoiceBadge(invoice);

  function describeTiming(): string {
    if (!closedAt) return describeDueDate(invoice, today);
    const { date } = toLocalDateTime(closedAt, timeZone);
    return `${invoice.status} ${date === today ? 'today' : formatShortDate(date, today)}`;
  }

  const timing = describeTiming();
  const summary = showsCustomer
    ? number
      ? `${number} · ${timing}`
      : 'No number yet'
    : timing.charAt(0).toUpperCase() + timing.slice(1);
  const isPartlyPaid = isUnpaid(invoice) && invoice.amountPaidMinor > 0;
  return (
    <ListRow
      title={showsCustomer ? customerName : (number ?? 'Draft')}
      subtitle={
        isPartlyPaid ? `${summary}\n${formatMoney(invoice.balanceMinor, currency)} left` : summary
      }
      subtitleLineCount={4}
      leading={
        showsCustomer ? (
          <Avatar name={customerName} />
        ) : (
          <IconTile icon="receipt-long" tone={badge.tone} />
        )
      }
      value={formatMoney(invoice.totalMinor, currency)}
      status={badge}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}

export function InvoiceRow({
  item,
  showsCustomer = true,
}: InvoiceRowProps<InvoiceListItem>): ReactNode {
  return 'queuedAt' in item ? (
    <QueuedInvoiceRow item={item} showsCustomer={showsCustomer} />
  ) : (
    <SavedInvoiceRow item={item} showsCustomer={showsCustomer} />
  );
}
