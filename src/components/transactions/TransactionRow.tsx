import type { ReactNode } from 'react';
import {
  PAYMENT_SOURCES,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
} from '../../constants/transactions';
import { useAppNavigation, useDates, useMoneyFormatter } from '../../hooks';
import type { Transaction } from '../../services/api';
import { getDirection, getSign, getStatusAppearance } from '../../utils/transactions';
import { IconTile, ListRow } from '../ui';

interface TransactionRowProps {
  transaction: Transaction;
  /** In a list that is grouped by day, every row shows its time. Otherwise only today's rows do. */
  isGroupedByDay?: boolean;
}

function getRowText(transaction: Transaction): { title: string; subtitle: string } {
  const { type, counterpartyName, description } = transaction;
  if (type !== 'settlement') return { title: counterpartyName, subtitle: description };
  const isKept = getDirection(transaction) === 'internal';
  return { title: description, subtitle: isKept ? 'Kept in your balance' : counterpartyName };
}

/** A feed row that opens its detail screen. */
export function TransactionRow({ transaction, isGroupedByDay }: TransactionRowProps): ReactNode {
  const { id, type, source, amountMinor, currency, occurredAt } = transaction;
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { formatDay, formatTime } = useDates();
  const { icon, tone } =
    type === 'payment' && source ? PAYMENT_SOURCES[source] : TRANSACTION_TYPES[type];
  const status = getStatusAppearance(transaction);
  const sign = getSign(transaction);
  const day = isGroupedByDay ? undefined : formatDay(occurredAt);
  return (
    <ListRow
      {...getRowText(transaction)}
      subtitleLineCount={1}
      leading={<IconTile icon={icon} tone={status.tone === 'danger' ? 'danger' : tone} />}
      value={formatMoney(amountMinor * (sign || 1), currency, { isSigned: sign > 0 })}
      valueColor={sign > 0 ? 'brand' : 'text'}
      status={status === TRANSACTION_STATUSES.success ? undefined : status}
      caption={day && day !== 'Today' ? day : formatTime(occurredAt)}
      onPress={() => navigation.push('TransactionDetail', { transactionId: id })}
    />
  );
}
