import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { QueryScreen } from '../../components/common';
import { Banner, IconTile, ListCard, ListRow, Section } from '../../components/ui';
import {
  useBusiness,
  useBusinessMutation,
  useBusinessQuery,
  useConfirm,
  useFormSubmit,
  useMoneyFormatter,
  useOpenRoute,
  useOpenSubject,
  useRefreshQueries,
  useToast,
} from '../../hooks';
import {
  deleteBusiness,
  getBusinessDeletionBlockers,
  type BusinessDeletionBlockers,
} from '../../services/api';
import { DeletionConsequences, type Consequence } from './DeletionConsequences';
import { DeletionFormScreen } from './DeletionFormScreen';

const TITLE = 'Delete this business';

const CONSEQUENCES: Consequence[] = [
  { icon: 'link-off', text: 'Its invoices, payment links and handle stop working for good.' },
  { icon: 'event-busy', text: 'Scheduled transfers end.' },
  {
    icon: 'group-off',
    text: 'Everyone on the team loses access. Export any reports you need first.',
  },
  {
    icon: 'gavel',
    text: 'We keep its financial records, as the law requires. Your own account stays.',
  },
];

function BalanceBlockers({ balances }: Pick<BusinessDeletionBlockers, 'balances'>): ReactNode {
  const formatMoney = useMoneyFormatter();
  const openRoute = useOpenRoute();
  const rows = balances
    .flatMap(({ currency, availableMinor, pendingMinor }) => [
      {
        currency,
        amountMinor: availableMinor,
        title: 'Available',
        subtitle: 'Withdraw or transfer it',
        icon: 'account-balance-wallet' as const,
      },
      {
        currency,
        amountMinor: pendingMinor,
        title: 'Waiting to settle',
        subtitle: 'Let it settle to your bank account',
        icon: 'schedule' as const,
      },
    ])
    .filter(({ amountMinor }) => amountMinor > 0);
  if (rows.length === 0) return null;
  return (
    <Section title="Money in the business">
      <ListCard>
        {rows.map(({ currency, amountMinor, title, subtitle, icon }) => (
          <ListRow
            key={currency + title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
            value={formatMoney(amountMinor, currency)}
            onPress={() => openRoute('Balances')}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function TransactionBlockers({
  transactions,
}: Pick<BusinessDeletionBlockers, 'transactions'>): ReactNode {
  const formatMoney = useMoneyFormatter();
  const openSubject = useOpenSubject();
  if (transactions.length === 0) return null;
  return (
    <Section title="Not finished yet">
      <ListCard>
        {transactions.map(
          ({ id, status, amountMinor, currency, counterpartyName, description }) => (
            <ListRow
              key={id}
              title={counterpartyName}
              subtitle={description}
              leading={<IconTile icon="hourglass-top" tone="warning" />}
              value={formatMoney(amountMinor, currency)}
              status={{
                label: status === 'pending_approval' ? 'To approve' : 'In progress',
                tone: 'warning',
              }}
              onPress={() => openSubject({ type: 'transaction', id })}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}

function DeletionForm(): ReactNode {
  const { name } = useBusiness();
  const confirm = useConfirm();
  const showToast = useToast();
  const refreshQueries = useRefreshQueries();
  const form = useForm({ defaultValues: { password: '' } });
  const deletion = useBusinessMutation((businessId, body: { password: string }) =>
    deleteBusiness({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(values);
    showToast(`${name} was deleted`);
    // The refreshed account no longer lists the business, which closes its screens.
    await refreshQueries();
  });

  return (
    <DeletionFormScreen
      title={TITLE}
      warning={`${name} has no money left, so it can be deleted.`}
      consequences={CONSEQUENCES}
      form={form}
      submit={{ label: 'Delete business', onPress: submit }}
    />
  );
}

export default function DeleteBusinessScreen(): ReactNode {
  const query = useBusinessQuery(
    ['deletionBlockers'],
    (businessId) => getBusinessDeletionBlockers({ path: { businessId } }),
    { gcTime: 0 },
  );
  if (query.data?.isBlocked === false) return <DeletionForm />;
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ balances, transactions }) => (
        <>
          <Banner
            icon="lock"
            title="It can’t be deleted yet"
            message="Every balance must be zero, with no payment or transfer under way."
          />
          <BalanceBlockers balances={balances} />
          <TransactionBlockers transactions={transactions} />
          <DeletionConsequences consequences={CONSEQUENCES} />
        </>
      )}
    </QueryScreen>
  );
}
