import { useEffect, type ReactNode } from 'react';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { RecentRows } from '../../components/common/RecentRows';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useAppNavigation } from '../../hooks';
import { useTransactions } from '../../hooks/useTransactions';
import type { PaymentLink } from '../../services/api';
import type { TransactionFilters } from '../../types/routes/transactions';

export function LinkPayments({ link }: { link: PaymentLink }): ReactNode {
  const navigation = useAppNavigation();
  const filters: TransactionFilters = { sourceId: link.id, status: ['success', 'refunded'] };
  const query = useTransactions(filters);
  const { refetch } = query;
  useRefetchOnFocus(query, true);

  // The link is polled, and each new use is a new payment.
  useEffect(() => {
    void refetch();
  }, [link.uses, refetch]);

  return (
    <RecentRows
      title="Payments"
      query={query}
      items={query.data?.items ?? []}
      emptyMessage="Payments through this link appear here as they arrive."
      onShowAll={() => navigation.push('Transactions', { title: link.title, filters })}
      renderRow={(transaction) => <TransactionRow key={transaction.id} transaction={transaction} />}
    />
  );
}
