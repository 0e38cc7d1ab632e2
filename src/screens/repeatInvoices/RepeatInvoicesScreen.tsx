import { useState, type ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { Avatar, ListRow, Pills } from '../../components/ui';
import { useDates, useMoneyFormatter, usePermissions } from '../../hooks';
import { useRepeatInvoices } from '../../hooks/useRepeatInvoices';
import type { RepeatInvoice } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { summarizeTiming } from '../../utils/recurrence';
import { SERIES_STATUSES } from './seriesText';

const STATUS_OPTIONS = (['active', 'paused', 'ended'] as const).map((value) => ({
  value,
  label: SERIES_STATUSES[value].label,
}));

const EMPTY_STATES = {
  active: {
    title: 'No repeat invoices',
    message: 'Set up an invoice once, and we’ll email it every week or month.',
  },
  paused: {
    title: 'Nothing is paused',
    message: 'Open a repeat invoice to pause it. It waits here until you resume it.',
  },
  ended: { title: 'Nothing has ended', message: 'Repeat invoices that have ended are kept here.' },
};

export default function RepeatInvoicesScreen({
  navigation,
}: ScreenProps<'RepeatInvoices'>): ReactNode {
  const [status, setStatus] = useState<RepeatInvoice['status']>('active');
  const formatMoney = useMoneyFormatter();
  const { today } = useDates();
  const query = useRepeatInvoices(status);
  const addAction = usePermissions().hasPermission('invoice.manage')
    ? { label: 'New repeat invoice', onPress: () => navigation.navigate('RepeatInvoiceEditor') }
    : undefined;
  return (
    <ListScreen
      title="Repeat invoices"
      query={query}
      items={query.data?.items}
      addAction={addAction}
      empty={{
        ...EMPTY_STATES[status],
        icon: SERIES_STATUSES[status].icon,
        action:
          addAction && status === 'active' ? { ...addAction, label: 'Set one up' } : undefined,
      }}
      renderRow={(series) => (
        <ListRow
          title={series.customerName}
          subtitle={summarizeTiming(series, today)}
          leading={<Avatar name={series.customerName} />}
          value={formatMoney(series.totalMinor, series.currency)}
          status={SERIES_STATUSES[series.status]}
          onPress={() => navigation.navigate('RepeatInvoiceDetail', { seriesId: series.id })}
        />
      )}
    >
      <Pills label="Show" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
