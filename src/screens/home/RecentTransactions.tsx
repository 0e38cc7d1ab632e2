import type { ReactNode } from 'react';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { Card, IconTile, ListCard, Section, Stack, Text } from '../../components/ui';
import { useOpenRoute, usePermissions } from '../../hooks';
import type { Transaction } from '../../services/api';

function NoTransactionsCard(): ReactNode {
  const canRequestPayment = usePermissions().hasPermission('invoice.manage');
  return (
    <Card>
      <Stack align="center" gap="sm">
        <IconTile icon="south-west" tone="neutral" size={56} isRound />
        <Stack gap="xxs">
          <Text variant="rowTitle" align="center">
            No payments yet
          </Text>
          <Text variant="secondary" align="center">
            {canRequestPayment
              ? 'Send an invoice or share a link to get paid.'
              : 'They’ll show here as soon as they arrive.'}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}

export function RecentTransactions({ transactions }: { transactions: Transaction[] }): ReactNode {
  const openRoute = useOpenRoute();
  const isEmpty = transactions.length === 0;
  return (
    <Section
      title="Recent transactions"
      variant="heading"
      action={isEmpty ? undefined : { label: 'See all', onPress: () => openRoute('Transactions') }}
    >
      {isEmpty ? (
        <NoTransactionsCard />
      ) : (
        <ListCard>
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
