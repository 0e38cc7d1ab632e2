import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks';
import { useTransactions } from '../../hooks/useTransactions';
import type { TransactionFilters } from '../../types/routes/transactions';
import { useRefetchOnFocus } from '../common/queryStatus';
import { RecentRows } from '../common/RecentRows';
import { TransactionRow } from './TransactionRow';

interface RecentTransactionRowsProps {
  title: string;
  filters: TransactionFilters;
  /** The title of the screen that "See all" opens. */
  listTitle: string;
  emptyMessage: string;
}

export function RecentTransactionRows({
  filters,
  listTitle,
  ...sectionProps
}: RecentTransactionRowsProps): ReactNode {
  const navigation = useAppNavigation();
  const query = useTransactions(filters);
  useRefetchOnFocus(query, true);
  return (
    <RecentRows
      {...sectionProps}
      query={query}
      items={query.data?.items ?? []}
      onShowAll={() => navigation.push('Transactions', { title: listTitle, filters })}
      renderRow={(transaction) => <TransactionRow key={transaction.id} transaction={transaction} />}
    />
  );
}
