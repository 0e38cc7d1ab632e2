import type { ReactNode } from 'react';
import { CopyField } from '../../components/common';
import { getInvoiceBadge } from '../../components/invoices/invoiceLabels';
import {
  Card,
  IconButton,
  Money,
  ProgressBar,
  Row,
  Stack,
  StatusBadge,
  Text,
} from '../../components/ui';
import { useDates, useMoneyFormatter } from '../../hooks';
import type { Invoice } from '../../services/api';
import { formatDate } from '../../utils/dates';
import { describeDueDate, isUnpaid } from '../../utils/invoices';
import { useSharePayUrl } from './useSharePayUrl';

export function InvoiceSummaryCard({ invoice }: { invoice: Invoice }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { today, formatDateAndTime } = useDates();
  const sharePayUrl = useSharePayUrl();
  const { currency, totalMinor, amountPaidMinor, balanceMinor, closedAt, payUrl, status } = invoice;
  const isOpen = isUnpaid(invoice);

  function describeTiming(): string {
    if (closedAt)
      return `${status === 'paid' ? 'Paid' : 'Cancelled'} on ${formatDateAndTime(closedAt)}`;
    const dueDate = `Due ${formatDate(invoice.dueDate)}`;
    return status === 'overdue' ? `${dueDate} · ${describeDueDate(invoice, today)}` : dueDate;
  }

  return (
    <Card>
      <Stack gap="xxs">
        <Row justify="space-between">
          <Text variant="secondary">{isOpen ? 'Amount due' : 'Invoice total'}</Text>
          <StatusBadge {...getInvoiceBadge(invoice)} />
        </Row>
        <Money
          amountMinor={isOpen ? balanceMinor : totalMinor}
          currency={currency}
          color={status === 'cancelled' ? 'textSubtle' : undefined}
        />
        <Text variant="secondary" color={status === 'overdue' ? 'danger' : undefined}>
          {describeTiming()}
        </Text>
      </Stack>
      {amountPaidMinor > 0 && balanceMinor > 0 && (
        <Stack gap="xs">
          <ProgressBar label="Amount paid" value={amountPaidMinor} max={totalMinor} />
          <Text variant="secondary">
            {`${formatMoney(amountPaidMinor, currency)} of ${formatMoney(totalMinor, currency)} paid`}
          </Text>
        </Stack>
      )}
      {isOpen && payUrl && (
        <Row gap="sm">
          <Stack flex={1}>
            <CopyField label="Invoice link" value={payUrl} />
          </Stack>
          <IconButton
            variant="filled"
            icon="ios-share"
            label="Share invoice link"
            onPress={() => sharePayUrl(invoice, 'link', 'invoice')}
          />
        </Row>
      )}
    </Card>
  );
}
