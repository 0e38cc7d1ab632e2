import { useState, type ReactNode } from 'react';
import { ListScreen, useRefetchOnFocus } from '../../components/common';
import { MissingAccountBanner } from '../../components/settlements/MissingAccountBanner';
import { SettlementAccountsLink } from '../../components/settlements/SettlementAccountsLink';
import { IconTile, ListRow, Pills, Skeleton } from '../../components/ui';
import { useDates, useMoneyFormatter } from '../../hooks';
import { useBalances } from '../../hooks/useBalances';
import { useSettlements } from '../../hooks/useSettlements';
import type { CurrencyCode, Settlement } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { NextSettlementCard } from './NextSettlementCard';
import { getSettlementAppearance } from './settlementStatus';

export default function SettlementsScreen({ navigation }: ScreenProps<'Settlements'>): ReactNode {
  const [currency, setCurrency] = useState<CurrencyCode>();
  const query = useSettlements(currency);
  const balancesQuery = useBalances();
  useRefetchOnFocus(balancesQuery, true);
  const formatMoney = useMoneyFormatter();
  const { formatDay } = useDates();
  const overview = balancesQuery.data;
  const currencyOptions = (overview?.items ?? []).map((balance) => ({
    value: balance.currency,
    label: balance.currency,
  }));

  function renderRow(settlement: Settlement): ReactNode {
    const status = getSettlementAppearance(settlement);
    const icon = settlement.destination === 'wallet' ? 'account-balance-wallet' : 'account-balance';
    return (
      <ListRow
        title={formatDay(settlement.createdAt)}
        subtitle={settlement.destinationName}
        leading={<IconTile icon={icon} tone={status.tone} />}
        value={formatMoney(settlement.payoutMinor, settlement.currency)}
        status={status}
        onPress={() => navigation.navigate('SettlementDetail', { settlementId: settlement.id })}
      />
    );
  }

  return (
    <ListScreen
      title="Settlements"
      query={query}
      onRefresh={balancesQuery.refetch}
      items={query.data?.items}
      renderRow={renderRow}
      getSectionTitle={() => 'History'}
      isFiltered={currency !== undefined}
      onClearFilters={() => setCurrency(undefined)}
      empty={{
        icon: 'account-balance',
        title: 'No settlements yet',
        message: 'Take a payment, and we’ll pay it out the next morning, less fees.',
      }}
    >
      {overview && (
        <>
          <MissingAccountBanner balances={overview.items} />
          <NextSettlementCard {...overview} />
        </>
      )}
      {balancesQuery.isLoading && <Skeleton height={120} />}
      <SettlementAccountsLink />
      {currencyOptions.length > 1 && (
        <Pills<CurrencyCode | undefined>
          label="Currency"
          options={[{ value: undefined, label: 'All' }, ...currencyOptions]}
          value={currency}
          onChange={setCurrency}
        />
      )}
    </ListScreen>
  );
}
