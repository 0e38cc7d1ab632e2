import type { ReactNode } from 'react';
import { Receipt, ReferenceRow } from '../../components/common';
import { Banner, Card, DetailRow, Divider } from '../../components/ui';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import type { Settlement } from '../../services/api';
import { formatCount } from '../../utils/text';
import { getSettlementAppearance } from './settlementStatus';

export function SettlementSummary({ settlement }: { settlement: Settlement }): ReactNode {
  const { currency, reference, paymentCount, refundCount, reversalsMinor, payoutMinor } =
    settlement;
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { formatDateAndTime } = useDates();
  const status = getSettlementAppearance(settlement);
  const format = (amountMinor: number): string => formatMoney(amountMinor, currency);
  return (
    <Receipt
      icon={status.icon}
      tone={status.tone}
      amount={{ amountMinor: payoutMinor, currency }}
      subtitle={`to ${settlement.destinationName}`}
      status={status}
    >
      {settlement.failureReason && (
        <Banner
          icon="error-outline"
          tone="danger"
          title={settlement.failureReason}
          message="This money went back to your pending balance, for the next settlement."
          action={{
            label: 'Check your accounts',
            onPress: () => navigation.navigate('SettlementAccounts'),
          }}
        />
      )}
      <Card>
        <DetailRow label="Date" value={formatDateAndTime(settlement.createdAt)} />
        <ReferenceRow reference={reference} />
        <Divider isDashed />
        <DetailRow
          label={formatCount(paymentCount, 'payment')}
          value={format(settlement.paymentsMinor)}
        />
        <DetailRow label="Fees" value={format(-settlement.feesMinor)} />
        {refundCount > 0 && (
          <DetailRow
            label={formatCount(refundCount, 'refund')}
            value={format(-settlement.refundsMinor)}
          />
        )}
        {reversalsMinor > 0 && (
          <DetailRow label="Failed refunds returned" value={format(reversalsMinor)} />
        )}
        <DetailRow label="Payout" value={format(payoutMinor)} isEmphasized />
      </Card>
    </Receipt>
  );
}
