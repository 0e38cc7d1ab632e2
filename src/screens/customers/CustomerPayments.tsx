import type { ReactNode } from 'react';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useAppNavigation } from '../../hooks';
import { useTransactions } from '../../hooks/useTransactions';
import type { Customer } from '../../services/api';
import { RecentRows } from '../../components/common/RecentRows';

export function CustomerPayments({ customer }: { customer: Customer }): ReactNode {
  const navigation = useAppNavigation();
  const filters = { customerId: customer.id };
  const query = useTransactions(filters);
  useRefetchOnFocus(query, true);
  return (
    <RecentRows
      title="Payments"
      query={query}
      emptyMessage="No online payments from this customer yet."
      onShowAll={() => navigation.push('Transactions', { title: customer.name, filters })}
      items={query.data?.items ?? []}
      renderRow={(transaction) => <TransactionRow key={transaction.id} transaction={transaction} />}
    />
  );
}
