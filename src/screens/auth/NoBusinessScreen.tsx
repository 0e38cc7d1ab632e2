import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { useRefreshQueries, useSession } from '../../hooks';

export default function NoBusinessScreen(): ReactNode {
  const { confirmSignOut } = useSession();
  return (
    <Screen title="Your businesses" onRefresh={useRefreshQueries()}>
      <EmptyState
        icon="storefront"
        title="You’re not in a business"
        message="Ask an owner or admin to invite you."
        action={{ label: 'Sign out', onPress: confirmSignOut }}
      />
    </Screen>
  );
}
