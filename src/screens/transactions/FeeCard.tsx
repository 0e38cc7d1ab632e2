import type { ReactNode } from 'react';
import { Card, DetailRow } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { TransactionDetail } from '../../services/api';
import { getDirection, getSign } from '../../utils/transactions';

/** The business's own figures, which a shared receipt leaves out. */
export function FeeCard({ transaction }: { transaction: TransactionDetail }): ReactNode {
  const { type, feeMinor, netMinor, refundedMinor, currency } = transaction;
  const formatMoney = useMoneyFormatter();
  if (getSign(transaction) === 0 || type === 'settlement') return null;

  const isIncoming = getDirection(transaction) === 'in';
  const feeText = formatMoney(isIncoming ? -feeMinor : Math.abs(feeMinor), currency);
  return (
    <Card>
      <DetailRow
        label={feeMinor < 0 ? 'Fee returned' : 'Fee'}
        value={feeMinor === 0 ? 'Free' : feeText}
      />
      <DetailRow
        label={isIncoming ? 'You receive' : 'From your balance'}
        value={formatMoney(Math.abs(netMinor), currency)}
      />
      {refundedMinor > 0 && (
        <DetailRow label="Refunded" value={formatMoney(-refundedMinor, currency)} />
      )}
    </Card>
  );
}
