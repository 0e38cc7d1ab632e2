import type { ReactNode } from 'react';
import { QueryScreen, Receipt } from '../../components/common';
import { Button, ButtonRow, Card, Timeline } from '../../components/ui';
import { TRANSACTION_TYPES } from '../../constants/transactions';
import { useDates, useShareReceipt } from '../../hooks';
import { useTransaction } from '../../hooks/useTransactions';
import type { TransactionDetail } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { getDirection, getStatusAppearance, isCompleted } from '../../utils/transactions';
import { createTimeline } from './timeline';
import { TransactionFacts } from './TransactionFacts';

export default function TransactionDetailScreen({
  route,
}: ScreenProps<'TransactionDetail'>): ReactNode {
  const query = useTransaction(route.params.transactionId);
  const receipt = useShareReceipt(`receipt-${query.data?.reference}.png`);
  const dates = useDates();

  function renderFooter(transaction: TransactionDetail): ReactNode {
    return (
      isCompleted(transaction) && (
        <ButtonRow>
          <Button
            label="Share receipt"
            icon="ios-share"
            isLoading={receipt.isPending}
            onPress={receipt.share}
          />
        </ButtonRow>
      )
    );
  }

  function renderContent(transaction: TransactionDetail): ReactNode {
    const status = getStatusAppearance(transaction);
    const preposition = getDirection(transaction) === 'in' ? 'from' : 'to';
    return (
      <>
        <Receipt
          ref={receipt.ref}
          icon={status.icon}
          tone={status.tone}
          amount={{ amountMinor: transaction.amountMinor, currency: transaction.currency }}
          subtitle={`${preposition} ${transaction.counterpartyName}`}
          status={status}
        >
          <TransactionFacts transaction={transaction} />
        </Receipt>
        <Card title="Where this money is">
          <Timeline steps={createTimeline(transaction, dates)} />
        </Card>
      </>
    );
  }

  return (
    <QueryScreen
      title={query.data ? TRANSACTION_TYPES[query.data.type].label : 'Transaction'}
      query={query}
      renderFooter={renderFooter}
    >
      {renderContent}
    </QueryScreen>
  );
}
