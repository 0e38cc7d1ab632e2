import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { MissingAccountBanner } from '../../components/settlements/MissingAccountBanner';
import { SettlementAccountsLink } from '../../components/settlements/SettlementAccountsLink';
import { usePermissions } from '../../hooks';
import { useBalances } from '../../hooks/useBalances';
import { BalanceCard } from './BalanceCard';
import { HeldPayments } from './HeldPayments';

export default function BalancesScreen(): ReactNode {
  const query = useBalances();
  const { hasPermission } = usePermissions();
  return (
    <QueryScreen title="Balances" query={query}>
      {({ items, nextRunAt }) => (
        <>
          <MissingAccountBanner balances={items} />
          {items.map((balance) => (
            <BalanceCard key={balance.currency} balance={balance} nextRunAt={nextRunAt} />
          ))}
          {items.some((balance) => balance.heldMinor > 0) && <HeldPayments />}
          {hasPermission('settlement.view') && <SettlementAccountsLink />}
        </>
      )}
    </QueryScreen>
  );
}
