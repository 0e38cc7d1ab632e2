import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';
import { Receipt, ReferenceRow } from '../../components/common';
import { ApprovalBanner } from '../../components/transfers/ApprovalBanner';
import { PriceRows } from '../../components/transfers/PriceRows';
import { Banner, Card, DetailRow, Divider } from '../../components/ui';
import { TRANSFER_STATUSES } from '../../constants/transfers';
import { useBusiness, useDates, useMoneyFormatter } from '../../hooks';
import type { Transfer } from '../../services/api';

function OutcomeBanner({ transfer }: { transfer: Transfer }): ReactNode {
  const { status, failureReason } = transfer;
  if (status === 'processing')
    return (
      <Banner
        icon="schedule"
        title="Waiting for the bank to confirm"
        message="Don’t send it again. We’ll tell you when it arrives, or put the money back."
      />
    );
  if (failureReason)
    return (
      <Banner
        icon="error-outline"
        tone={status === 'skipped' ? 'neutral' : 'danger'}
        title={failureReason}
        message={
          status === 'reversed'
            ? 'It’s back in your balance, with any fee.'
            : 'You weren’t charged, and there’s no fee.'
        }
      />
    );
  return <ApprovalBanner approval={transfer.approval} />;
}

export function TransferReceipt({
  transfer,
  ref,
}: {
  transfer: Transfer;
  ref: Ref<View>;
}): ReactNode {
  const { status, destination, reference, note } = transfer;
  const business = useBusiness();
  const formatMoney = useMoneyFormatter();
  const { formatDateAndTime } = useDates();
  const { icon, ...badge } = TRANSFER_STATUSES[status];
  const isCharged = status === 'success' || status === 'processing';
  return (
    <Receipt
      ref={ref}
      icon={icon}
      tone={badge.tone}
      amount={transfer}
      subtitle={`to ${destination.name}`}
      status={badge}
    >
      <OutcomeBanner transfer={transfer} />
      <Card>
        <DetailRow label="From" value={business.name} />
        <DetailRow label="To" value={destination.description} />
        {note && <DetailRow label="Note" value={note} />}
        <DetailRow
          label="Date"
          value={formatDateAndTime(
            status === 'success' ? transfer.statusChangedAt : transfer.createdAt,
          )}
        />
        {reference && <ReferenceRow reference={reference} />}
        {(isCharged || status === 'pending_approval') && (
          <>
            <Divider isDashed />
            <PriceRows
              terms={transfer}
              totalLabel={isCharged ? 'Total paid' : 'Total to pay'}
              rateLabel={isCharged ? 'Rate' : 'Rate when asked'}
            />
            {isCharged && transfer.fxRate && (
              <DetailRow
                label={status === 'success' ? 'They received' : 'They receive'}
                value={formatMoney(transfer.receivedMinor, transfer.receivedCurrency)}
                valueColor="brand"
                isEmphasized
              />
            )}
          </>
        )}
      </Card>
    </Receipt>
  );
}
