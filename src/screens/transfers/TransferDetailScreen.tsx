import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { ApprovalReview } from '../../components/transfers/ApprovalReview';
import {
  Button,
  ButtonRow,
  Card,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  Timeline,
} from '../../components/ui';
import { useConfirm, useDates, useIsOnline, usePermissions, useShareReceipt } from '../../hooks';
import { useCancelTransfer, useTransfer } from '../../hooks/useTransfers';
import type { Transfer } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { TransferReceipt } from './TransferReceipt';
import { buildTimeline } from './transferTimeline';

export default function TransferDetailScreen({
  navigation,
  route,
}: ScreenProps<'TransferDetail'>): ReactNode {
  const { transferId } = route.params;
  const { formatDayAndTime } = useDates();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const canSend = usePermissions().hasPermission('transfer.create');
  const { ref: receiptRef, share, isPending: isSharing } = useShareReceipt();
  const query = useTransfer(transferId);
  const cancelTransfer = useCancelTransfer(transferId);

  if (query.data?.approval?.canReview) {
    const { approval, note } = query.data;
    return (
      <ApprovalReview approval={approval}>
        {note && <DetailRow label="Note" value={note} />}
      </ApprovalReview>
    );
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel this request?',
      message: 'Nothing will be sent.',
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelTransfer.mutate();
  }

  function startTransferAgain({ recipientId, amountMinor, currency }: Transfer): void {
    if (recipientId) navigation.push('Transfer', { recipientId, amountMinor, currency });
    else navigation.push('Withdraw', { currency });
  }

  function renderAction(transfer: Transfer): ReactNode {
    if (transfer.status === 'success' || transfer.status === 'processing')
      return (
        <Button
          variant="secondary"
          icon="ios-share"
          label="Share receipt"
          isLoading={isSharing}
          onPress={() => share()}
        />
      );
    if (!canSend) return null;
    return transfer.status === 'pending_approval' ? (
      <Button
        variant="dangerSecondary"
        label="Cancel request"
        disabled={!isOnline}
        isLoading={cancelTransfer.isPending}
        onPress={confirmCancellation}
      />
    ) : (
      <Button variant="secondary" label="Try again" onPress={() => startTransferAgain(transfer)} />
    );
  }

  return (
    <QueryScreen
      title={query.data?.destination.type === 'settlement_account' ? 'Withdrawal' : 'Transfer'}
      query={query}
      renderFooter={(transfer) => (
        <ButtonRow>
          {renderAction(transfer)}
          <Button label="Done" onPress={() => navigation.goBack()} />
        </ButtonRow>
      )}
    >
      {(transfer) => {
        const { scheduleId, status } = transfer;
        return (
          <>
            <TransferReceipt ref={receiptRef} transfer={transfer} />
            <Card title="Progress">
              <Timeline steps={buildTimeline(transfer, formatDayAndTime)} />
            </Card>
            {canSend && scheduleId && (
              <ListCard>
                <ListRow
                  title="See the schedule"
                  leading={<IconTile icon="event" tone="info" />}
                  onPress={() =>
                    navigation.navigate('ScheduleDetail', { scheduleId }, { pop: true })
                  }
                />
              </ListCard>
            )}
            {canSend && !scheduleId && status === 'success' && (
              <ListCard>
                <ListRow
                  title="Send again"
                  leading={<IconTile icon="send" tone="info" />}
                  onPress={() => startTransferAgain(transfer)}
                />
              </ListCard>
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
