import type { ReactNode } from 'react';
import { RecentTransactionRows } from '../../components/transactions/RecentTransactionRows';
import type { Customer } from '../../services/api';

export function CustomerPayments({ customer }: { customer: Customer }): ReactNode {
  return (
    <RecentTransactionRows
      title="Payments"
      listTitle={customer.name}
      filters={{ customerId: customer.id }}
      emptyMessage="No online payments from this customer yet."
    />
  );
}
