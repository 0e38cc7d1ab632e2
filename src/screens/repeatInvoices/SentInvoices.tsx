import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { getInvoiceBadge } from '../../components/invoices/invoiceLabels';
import { RunList } from '../../components/recurrence/RunList';
import { IconTile, ListRow } from '../../components/ui';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import { useRepeatInvoiceRuns } from '../../hooks/useRepeatInvoices';
import type { RepeatInvoice } from '../../services/api';
import { formatRelativeDate } from '../../utils/dates';

export function SentInvoices({ series }: { series: RepeatInvoice }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { today } = useDates();
  const query = useRepeatInvoiceRuns(series);
  useRefetchOnFocus(query, true);
  return (
    <RunList
      title="Invoices"
      query={query}
      emptyMessage="None has been sent yet."
      moreLabel="Show earlier invoices"
      renderRow={({ id, occurrenceDate, invoice }) => {
        const title = formatRelativeDate(occurrenceDate, today);
        return invoice ? (
          <ListRow
            key={id}
            title={title}
            subtitle={invoice.number}
            leading={<IconTile icon="receipt-long" tone={getInvoiceBadge(invoice).tone} />}
            value={formatMoney(invoice.totalMinor, invoice.currency)}
            status={getInvoiceBadge(invoice)}
            onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
          />
        ) : (
          <ListRow
            key={id}
            title={title}
            subtitle="Tillwell was unavailable"
            leading={<IconTile icon="skip-next" tone="neutral" />}
            status={{ label: 'Skipped', tone: 'neutral' }}
          />
        );
      }}
    />
  );
}
