import type { ReactNode } from 'react';
import { QueryScreen, Receipt, ReferenceRow } from '../../components/common';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  DetailRow,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
} from '../../components/ui';
import { useDates, useMoneyFormatter, usePermissions, useShareReceipt } from '../../hooks';
import { useTopUp } from '../../hooks/useTopUps';
import type { TopUpBatch, TopUpItem } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { ITEM_STATUSES, summarizeBatch } from './batchSummary';

function ItemRow({ item, currency }: { item: TopUpItem; currency: string }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { icon, ...status } = ITEM_STATUSES[item.status];
  return (
    <ListRow
      title={item.nationalPhone}
      subtitle={`${item.networkName} · ${item.failureReason ?? item.productName}`}
      subtitleLineCount={3}
      leading={<IconTile icon={icon} tone={status.tone} size={36} isRound />}
      value={formatMoney(item.amountMinor, currency)}
      status={status}
    />
  );
}

export default function TopUpDetailScreen({
  route,
  navigation,
}: ScreenProps<'TopUpDetail'>): ReactNode {
  const { batchId } = route.params;
  const query = useTopUp(batchId);
  const receipt = useShareReceipt(`receipt-${query.data?.reference}.png`);
  const formatMoney = useMoneyFormatter();
  const { formatDateAndTime } = useDates();
  const canSend = usePermissions().hasPermission('top_up.create');

  function renderFooter(batch: TopUpBatch): ReactNode {
    const { outcome } = summarizeBatch(batch);
    const mode = outcome === 'success' ? 'repeat' : 'retry';
    return (
      <ButtonRow>
        {canSend && outcome !== 'pending' && !batch.retryBatchId && (
          <Button
            variant="secondary"
            label={mode === 'retry' ? 'Retry failed' : 'Send again'}
            onPress={() => navigation.replace('TopUp', { batchId, mode })}
          />
        )}
        <Button label="Done" onPress={navigation.goBack} />
      </ButtonRow>
    );
  }

  function renderContent(batch: TopUpBatch): ReactNode {
    const { items, currency, totalMinor, refundedMinor, retryBatchId } = batch;
    const { outcome, title, status } = summarizeBatch(batch);
    const refundText = `${formatMoney(refundedMinor, currency)} is back in your balance`;
    return (
      <>
        <Receipt
          ref={receipt.ref}
          icon={status.icon}
          tone={status.tone}
          title={title}
          subtitle={refundedMinor > 0 ? refundText : undefined}
        >
          {outcome === 'pending' && (
            <Banner
              tone="info"
              icon="schedule"
              message="We’re waiting for the network, so don’t send it again. Anything that fails is refunded."
            />
          )}
          <ListCard>
            {items.map((item, index) => (
              <ItemRow key={index} item={item} currency={currency} />
            ))}
          </ListCard>
          <Card>
            <DetailRow
              label="Total paid"
              value={formatMoney(totalMinor - refundedMinor, currency)}
            />
            <DetailRow label="Date" value={formatDateAndTime(batch.createdAt)} />
            <ReferenceRow reference={batch.reference} />
          </Card>
        </Receipt>
        {retryBatchId && (
          <Banner
            tone="info"
            icon="replay"
            title="The failed numbers were retried"
            message="See how it went"
            onPress={() => navigation.push('TopUpDetail', { batchId: retryBatchId })}
          />
        )}
      </>
    );
  }

  return (
    <QueryScreen
      title="Airtime & data"
      query={query}
      renderActions={() => (
        <IconButton
          icon="ios-share"
          label="Share receipt"
          disabled={receipt.isPending}
          onPress={receipt.share}
        />
      )}
      renderFooter={renderFooter}
    >
      {renderContent}
    </QueryScreen>
  );
}
