import type { ReactNode } from 'react';
import { NoDataState, useRefetchOnFocus } from '../../components/common';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { ListCard, ListSkeleton, Section } from '../../components/ui';
import { useHeldPayments } from '../../hooks/useBalances';

export function HeldPayments(): ReactNode {
  const query = useHeldPayments();
  useRefetchOnFocus(query, true);
  return (
    <Section title="Refund or keep">
      {query.data ? (
        <ListCard>
          {query.data.items.map((payment) => (
            <TransactionRow key={payment.id} transaction={payment} />
          ))}
        </ListCard>
      ) : (
        <NoDataState query={query} skeleton={<ListSkeleton rowCount={1} />} />
      )}
    </Section>
  );
}
