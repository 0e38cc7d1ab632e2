import type { ReactNode } from 'react';
import { ListScreen, QueryScreen } from '../../components/common';
import { ExportButton } from '../../components/exports/ExportButton';
import { IconTile, ListRow } from '../../components/ui';
import { TRANSACTION_TYPES } from '../../constants/transactions';
import { useMoneyFormatter } from '../../hooks';
import { useSettlement, useSettlementItems } from '../../hooks/useSettlements';
import type { SettlementItem } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { describeItem } from './describeItem';
import { SettlementSummary } from './SettlementSummary';

export default function SettlementDetailScreen({
  navigation,
  route,
}: ScreenProps<'SettlementDetail'>): ReactNode {
  const { settlementId } = route.params;
  const settlementQuery = useSettlement(settlementId);
  const itemsQuery = useSettlementItems(settlementId);
  const formatMoney = useMoneyFormatter();
  const settlement = settlementQuery.data;

  if (!settlement)
    return (
      <QueryScreen title="Settlement" query={settlementQuery}>
        {() => null}
      </QueryScreen>
    );

  const { currency } = settlement;

  function renderRow(item: SettlementItem): ReactNode {
    const { icon, tone } = TRANSACTION_TYPES[item.type === 'payment' ? 'payment' : 'refund'];
    return (
      <ListRow
        title={item.counterpartyName}
        subtitle={describeItem(item, (amountMinor) => formatMoney(amountMinor, currency))}
        leading={<IconTile icon={icon} tone={tone} />}
        value={formatMoney(item.netMinor, currency, { isSigned: true })}
        valueColor={item.netMinor > 0 ? 'brand' : 'text'}
        onPress={() => navigation.push('TransactionDetail', { transactionId: item.transactionId })}
      />
    );
  }

  return (
    <ListScreen
      title="Settlement"
      actions={
        <ExportButton
          path={`settlements/${settlementId}`}
          fileStem={`settlement-${settlement.reference}`}
        />
      }
      query={itemsQuery}
      onRefresh={settlementQuery.refetch}
      items={itemsQuery.data?.items}
      renderRow={renderRow}
      getSectionTitle={() => 'In this settlement'}
      empty={{ icon: 'receipt-long', title: 'No items', message: 'Pull down to load them again.' }}
    >
      <SettlementSummary settlement={settlement} />
    </ListScreen>
  );
}
