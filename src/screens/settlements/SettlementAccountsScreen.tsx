import type { ReactNode } from 'react';
import { NoDataState, QueryScreen } from '../../components/common';
import { Button, ListSkeleton } from '../../components/ui';
import { usePermissions } from '../../hooks';
import { useBalances } from '../../hooks/useBalances';
import { useSettlementAccounts } from '../../hooks/useSettlementAccounts';
import type { ScreenProps } from '../../types/routes';
import { CurrencyAccounts } from './CurrencyAccounts';

export default function SettlementAccountsScreen({
  navigation,
}: ScreenProps<'SettlementAccounts'>): ReactNode {
  const accountsQuery = useSettlementAccounts();
  const balancesQuery = useBalances();
  const canManage = usePermissions().hasPermission('settlement.manage');
  return (
    <QueryScreen
      title="Settlement accounts"
      query={accountsQuery}
      skeleton={<ListSkeleton />}
      renderFooter={() =>
        canManage && (
          <Button
            label="Add a bank account"
            icon="add"
            onPress={() => navigation.navigate('AddSettlementAccount')}
          />
        )
      }
    >
      {({ items: accounts }) =>
        // Adding an account opens its currency's wallet, so the balances cover every account.
        balancesQuery.data?.items.map((balance) => (
          <CurrencyAccounts
            key={balance.currency}
            balance={balance}
            accounts={accounts.filter(({ currency }) => currency === balance.currency)}
          />
        )) ?? <NoDataState query={balancesQuery} skeleton={<ListSkeleton />} />
      }
    </QueryScreen>
  );
}
