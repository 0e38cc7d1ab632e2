import type { ReactNode } from 'react';
import { QueryScreen, Receipt } from '../../components/common';
import { InvoiceTotalRows } from '../../components/invoices/InvoiceTotalRows';
import { ItemRow } from '../../components/invoices/ItemRow';
import { Banner, Button, ButtonRow, Card, DetailRow, Divider, Text } from '../../components/ui';
import {
  useAppNavigation,
  useConfirm,
  useDates,
  useIsOnline,
  usePermissions,
  useToast,
} from '../../hooks';
import { useRepeatInvoice, useRepeatInvoiceCommand } from '../../hooks/useRepeatInvoices';
import type { RepeatInvoice } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatDate, formatRelativeDate } from '../../utils/dates';
import { describeRecurrence } from '../../utils/recurrence';
import { SentInvoices } from './SentInvoices';
import { describePaymentTerm, SERIES_STATUSES } from './seriesText';

const PAUSE_MESSAGES = {
  manual: 'Nothing is sent until it’s resumed. Missed dates aren’t made up.',
  permission_lost:
    'The person who set it up can no longer send invoices. Resume it to take it over.',
  email_missing: 'The customer had no email address. Add one, then resume it.',
};

function SeriesSummary({ series }: { series: RepeatInvoice }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useDates();
  const { customerId, currency, pauseReason, nextRuns, endDate, note } = series;
  const { icon, ...badge } = SERIES_STATUSES[series.status];
  return (
    <>
      <Receipt
        icon={icon}
        tone={badge.tone}
        amount={{ amountMinor: series.totalMinor, currency }}
        subtitle={`to ${series.customerName}`}
        status={badge}
      />
      {pauseReason && (
        <Banner
          icon="pause-circle"
          tone={pauseReason === 'manual' ? 'neutral' : 'warning'}
          message={PAUSE_MESSAGES[pauseReason]}
          onPress={
            pauseReason === 'email_missing'
              ? () => navigation.navigate('CustomerDetail', { customerId })
              : undefined
          }
        />
      )}
      <Card>
        <DetailRow label="Emailed to" value={series.customerEmail ?? 'No email address'} />
        <DetailRow label="Repeats" value={`${describeRecurrence(series)}, ${series.localTime}`} />
        {nextRuns.length > 0 && (
          <DetailRow
            label="Next invoices"
            value={nextRuns.map(({ date }) => formatRelativeDate(date, today)).join('\n')}
          />
        )}
        <DetailRow label="Each is due" value={describePaymentTerm(series.paymentTermDays)} />
        {series.status !== 'ended' && (
          <DetailRow label="Ends" value={endDate ? formatDate(endDate) : 'No end date'} />
        )}
      </Card>
      <Card title="Items">
        {series.items.map((item, index) => (
          <ItemRow key={index} item={item} currency={currency} />
        ))}
        <Divider isDashed />
        <InvoiceTotalRows invoice={series} />
        {series.allowsPartPayments && <DetailRow label="Part payments" value="Allowed" />}
      </Card>
      {note && (
        <Card title="Note">
          <Text>{note}</Text>
        </Card>
      )}
      <SentInvoices series={series} />
    </>
  );
}

export default function RepeatInvoiceDetailScreen({
  navigation,
  route,
}: ScreenProps<'RepeatInvoiceDetail'>): ReactNode {
  const { seriesId } = route.params;
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = !useIsOnline();
  const query = useRepeatInvoice(seriesId);
  const command = useRepeatInvoiceCommand(seriesId);
  const canChange =
    usePermissions().hasPermission('invoice.manage') && query.data?.status !== 'ended';
  const isActive = query.data?.status === 'active';

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'End this repeat invoice?',
      message:
        'No more will be sent, and you can’t undo this. Invoices already sent can still be paid.',
      confirmLabel: 'End it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) command.mutate('end', () => showToast('Repeat invoice ended'));
  }

  return (
    <QueryScreen
      title="Repeat invoice"
      query={query}
      renderFooter={() =>
        canChange && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={isActive ? 'pause' : 'play-arrow'}
              label={isActive ? 'Pause' : 'Resume'}
              isLoading={command.isPending}
              disabled={isOffline}
              onPress={() => command.mutate(isActive ? 'pause' : 'resume')}
            />
            <Button
              icon="edit"
              label="Edit"
              disabled={isOffline}
              onPress={() => navigation.navigate('RepeatInvoiceEditor', { seriesId })}
            />
          </ButtonRow>
        )
      }
    >
      {(series) => (
        <>
          <SeriesSummary series={series} />
          {canChange && (
            <Button
              variant="dangerSecondary"
              label="End repeat invoice"
              disabled={isOffline}
              onPress={confirmEnd}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
