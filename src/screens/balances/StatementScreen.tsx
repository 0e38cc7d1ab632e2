import { useState, type ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { ExportButton } from '../../components/exports/ExportButton';
import { DateRangeInput } from '../../components/form';
import {
  IconTile,
  ListRow,
  Pills,
  Row,
  SegmentedControl,
  TotalTile,
  type Option,
} from '../../components/ui';
import { TRANSACTION_TYPES } from '../../constants/transactions';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import { useStatement, type StatementFilters } from '../../hooks/useBalances';
import type { CurrencyCode, StatementEntry } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const ACCOUNT_OPTIONS: Option<StatementFilters['account']>[] = [
  { value: 'available', label: 'Available' },
  { value: 'pending', label: 'Pending' },
];

const DIRECTION_OPTIONS: Option<StatementFilters['direction']>[] = [
  { value: undefined, label: 'All' },
  { value: 'in', label: 'Money in' },
  { value: 'out', label: 'Money out' },
];

function getEntryTitles({ type, counterpartyName, description }: StatementEntry): [string, string] {
  const { label } = TRANSACTION_TYPES[type];
  if (type === 'settlement') return [label, counterpartyName];
  return type === 'deposit' ? [label, description] : [counterpartyName, label];
}

function StatementRow({
  entry,
  currency,
}: {
  entry: StatementEntry;
  currency: CurrencyCode;
}): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { icon, tone } = TRANSACTION_TYPES[entry.type];
  const [title, subtitle] = getEntryTitles(entry);
  return (
    <ListRow
      title={title}
      subtitle={entry.isReturn ? 'Returned' : subtitle}
      leading={<IconTile icon={entry.isReturn ? 'undo' : icon} tone={tone} />}
      value={formatMoney(entry.amountMinor, currency, { isSigned: true })}
      valueColor={entry.amountMinor > 0 ? 'brand' : 'text'}
      caption={`Bal. ${formatMoney(entry.balanceAfterMinor, currency)}`}
      onPress={() => navigation.push('TransactionDetail', { transactionId: entry.transactionId })}
    />
  );
}

export default function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { currency } = route.params;
  const [filters, setFilters] = useState<StatementFilters>({ currency, account: 'available' });
  const { account, direction, from, to } = filters;
  const query = useStatement(filters);
  const formatMoney = useMoneyFormatter();
  const { formatDay, today } = useDates();
  const statement = query.isPlaceholderData ? undefined : query.data?.firstPage;
  const formatBalance = (balanceMinor: number | undefined): string =>
    balanceMinor === undefined ? '–' : formatMoney(balanceMinor, currency);
  const updateFilters = (changes: Partial<StatementFilters>): void =>
    setFilters({ ...filters, ...changes });

  return (
    <ListScreen
      title={`${currency} statement`}
      actions={
        <ExportButton
          path="statement"
          query={{ currency, account, from, to }}
          fileStem={`statement-${currency}`}
        />
      }
      query={query}
      items={query.data?.items}
      renderRow={(entry) => <StatementRow entry={entry} currency={currency} />}
      getSectionTitle={(entry) => formatDay(entry.createdAt)}
      isFiltered={Boolean(direction ?? from)}
      onClearFilters={() => setFilters({ currency, account })}
      empty={{
        icon: 'receipt-long',
        title: 'Nothing here yet',
        message:
          account === 'available'
            ? 'Money that you add, keep or send shows here. Your sales are under Pending until they settle.'
            : 'Take a payment and it shows here until it settles.',
      }}
    >
      <SegmentedControl
        label="Balance"
        options={ACCOUNT_OPTIONS}
        value={account}
        onChange={(value) => updateFilters({ account: value })}
      />
      <DateRangeInput
        label="Period"
        value={from && to ? { from, to } : null}
        today={today}
        onChange={(range) => updateFilters({ from: range?.from, to: range?.to })}
      />
      <Row align="stretch">
        <TotalTile label="Opening balance" value={formatBalance(statement?.openingBalanceMinor)} />
        <TotalTile
          label="Closing balance"
          tone="brand"
          value={formatBalance(statement?.closingBalanceMinor)}
        />
      </Row>
      <Pills
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={(value) => updateFilters({ direction: value })}
      />
    </ListScreen>
  );
}
