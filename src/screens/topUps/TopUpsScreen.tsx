import type { ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { IconTile, ListRow } from '../../components/ui';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import { useTopUps } from '../../hooks/useTopUps';
import type { TopUpBatch } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { summarizeBatch } from './batchSummary';

function BatchRow({ batch }: { batch: TopUpBatch }): ReactNode {
  const { id, items, currency, totalMinor, refundedMinor } = batch;
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { outcome, status } = summarizeBatch(batch);
  const [onlyItem] = items.length === 1 ? items : [];
  const networkNames = [...new Set(items.map((item) => item.networkName))].join(', ');
  return (
    <ListRow
      title={onlyItem?.nationalPhone ?? formatCount(items.length, 'number')}
      subtitle={onlyItem ? `${networkNames} · ${onlyItem.productName}` : networkNames}
      subtitleLineCount={1}
      leading={<IconTile icon="signal-cellular-alt" tone="warning" />}
      value={formatMoney(outcome === 'failed' ? totalMinor : totalMinor - refundedMinor, currency)}
      status={status}
      onPress={() => navigation.push('TopUpDetail', { batchId: id })}
    />
  );
}

export default function TopUpsScreen({ navigation }: ScreenProps<'TopUps'>): ReactNode {
  const query = useTopUps();
  const { formatDay } = useDates();
  const action = { label: 'Send airtime or data', onPress: () => navigation.push('TopUp') };
  return (
    <ListScreen
      title="Airtime & data"
      query={query}
      items={query.data?.items}
      getSectionTitle={(batch) => formatDay(batch.createdAt)}
      renderRow={(batch) => <BatchRow batch={batch} />}
      addAction={query.data?.items.length ? action : undefined}
      empty={{
        icon: 'signal-cellular-alt',
        tone: 'warning',
        title: 'Nothing sent yet',
        message: 'Top up your own phone, or your team’s, from your balance.',
        action,
      }}
    />
  );
}
