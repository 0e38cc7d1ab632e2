import type { ReactNode } from 'react';
import { ProfileBanner } from '../../components/business/ProfileBanner';
import { NoDataState, Screen } from '../../components/common';
import { RefetchErrorBanner, useRefetchOnFocus } from '../../components/common/queryStatus';
import { MissingAccountBanner } from '../../components/settlements/MissingAccountBanner';
import { ListSkeleton, Skeleton } from '../../components/ui';
import { useIsOnline, useRefreshQueries } from '../../hooks';
import { useHome } from '../../hooks/useHome';
import { ApprovalsBanner } from './ApprovalsBanner';
import { BalanceCard } from './BalanceCard';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';
import { RecentTransactions } from './RecentTransactions';

const BALANCE_CARD_HEIGHT = 180;

/** The header and the quick actions need no data, so they work in every state. */
export default function HomeScreen(): ReactNode {
  const query = useHome();
  useRefetchOnFocus(query, true);
  // A pull also reloads the user's role and invitations.
  const refreshQueries = useRefreshQueries();
  const home = query.data;
  const isLoading = useIsOnline() && !home && !query.error;
  // Money that cannot settle outranks the rest of the profile, so its banner stands alone.
  const isSettlementBlocked = home?.balances?.items.some((balance) => balance.isBlocked);
  return (
    <Screen
      header={<HomeHeader unreadCount={home?.unreadNotificationCount} />}
      updatedAt={query.dataUpdatedAt}
      onRefresh={refreshQueries}
    >
      <RefetchErrorBanner query={query} />
      {home && !isSettlementBlocked && <ProfileBanner checklist={home.profileChecklist} />}
      {home?.balances && <MissingAccountBanner balances={home.balances.items} />}
      <ApprovalsBanner requestCount={home?.approvalRequestCount ?? 0} />
      {isLoading && <Skeleton height={BALANCE_CARD_HEIGHT} />}
      {home && <BalanceCard home={home} />}
      <QuickActions />
      {home?.recentTransactions && <RecentTransactions transactions={home.recentTransactions} />}
      {!home && <NoDataState query={query} skeleton={<ListSkeleton rowCount={3} />} />}
    </Screen>
  );
}
