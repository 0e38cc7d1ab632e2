import type { ReactNode } from 'react';
import { QueryScreen, Receipt } from '../../components/common';
import { RefundOrKeepCard } from '../../components/refunds/RefundOrKeepCard';
import { Button, ButtonRow, Card, Timeline } from '../../components/ui';
import { TRANSACTION_TYPES } from '../../constants/transactions';
import { useDates, useMoneyFormatter, usePermissions, useShareReceipt } from '../../hooks';
import { useTransaction } from '../../hooks/useTransactions';
import type { TransactionDetail } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import {
  getDirection,
  getStatusAppearance,
  isCompleted,
  isInProgress,
} from '../../utils/transactions';
import { FeeCard } from './FeeCard';
import { SettlementLink } from './SettlementLink';
import { createTimeline } from './timeline';
import { TransactionFacts } from './TransactionFacts';

function describeCounterparty(transaction: TransactionDetail): string {
  if (transaction.type === 'deposit') return 'to your balance';
  return `${getDirection(transaction) === 'in' ? 'from' : 'to'} ${transaction.counterpartyName}`;
}

export default function TransactionDetailScreen({
  route,
  navigation,
}: ScreenProps<'TransactionDetail'>): ReactNode {
  const query = useTransaction(route.params.transactionId);
  const receipt = useShareReceipt(`receipt-${query.data?.reference}.png`);
  const dates = useDates();
  const formatMoney = useMoneyFormatter();
  const { hasPermission } = usePermissions();

  function renderFooter(transaction: TransactionDetail): ReactNode {
    const { id, type, status, requiresRefund } = transaction;
    if (type === 'deposit' && status === 'pending' && hasPermission('deposit.create'))
      return (
        <Button
          label="See how to pay"
          onPress={() => navigation.navigate('Deposit', { depositId: id })}
        />
      );
    const canRefund =
      type === 'payment' &&
      status === 'success' &&
      !requiresRefund &&
      hasPermission('refund.create');
    return (
      isCompleted(transaction) && (
        <ButtonRow>
          {canRefund && (
            <Button
              variant="secondary"
              label="Refund"
              onPress={() => navigation.navigate('Refund', { transactionId: id })}
            />
          )}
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
    return (
      <>
        {transaction.requiresRefund && <RefundOrKeepCard payment={transaction} />}
        <Receipt
          ref={receipt.ref}
          icon={status.icon}
          tone={status.tone}
          amount={{ amountMinor: transaction.amountMinor, currency: transaction.currency }}
          subtitle={describeCounterparty(transaction)}
          status={status}
        >
          <TransactionFacts transaction={transaction} />
        </Receipt>
        <FeeCard transaction={transaction} />
        <Card
          title={
            isCompleted(transaction) || isInProgress(transaction)
              ? 'Where this money is'
              : 'What happened'
          }
        >
          <Timeline steps={createTimeline(transaction, { ...dates, formatMoney })} />
          {transaction.settlement && (
            <SettlementLink settlement={transaction.settlement} currency={transaction.currency} />
          )}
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
