import { useState, type ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { TerminalRow } from '../../components/terminals/TerminalRow';
import { RecentTransactionRows } from '../../components/transactions/RecentTransactionRows';
import { IconButton, IconTile, ListCard, Section } from '../../components/ui';
import { DetailHeader } from '../../components/ui/DetailHeader';
import { useAppNavigation, usePermissions, useRefreshQueries } from '../../hooks';
import { useLocationTotals } from '../../hooks/useLocations';
import { useTerminals } from '../../hooks/useTerminals';
import type { ScreenProps } from '../../types/routes';
import { LocationNotFound } from './LocationNotFound';
import { DEFAULT_PERIOD, PeriodTotals } from './PeriodTotals';

function LocationTerminals({ locationId }: { locationId: string }): ReactNode {
  const navigation = useAppNavigation();
  const canRequest = usePermissions().hasPermission('terminal.request');
  const terminals = (useTerminals().data?.items ?? []).filter(
    (terminal) => terminal.locationId === locationId && terminal.status !== 'rejected',
  );
  if (terminals.length === 0) return null;
  const action = {
    label: 'Request more',
    onPress: () => navigation.navigate('RequestTerminals', { locationId }),
  };
  return (
    <Section title="Terminals" variant="heading" action={canRequest ? action : undefined}>
      <ListCard>
        {terminals.map((terminal) => (
          <TerminalRow key={terminal.id} terminal={terminal} />
        ))}
      </ListCard>
    </Section>
  );
}

export default function LocationDetailScreen({
  route,
  navigation,
}: ScreenProps<'LocationDetail'>): ReactNode {
  const { locationId } = route.params;
  const [period, setPeriod] = useState(route.params.period ?? DEFAULT_PERIOD);
  const query = useLocationTotals(period);
  const refreshQueries = useRefreshQueries();
  const canManage = usePermissions().hasPermission('location.manage');
  const location = query.data?.items.find(({ id }) => id === locationId);
  const openEditor = (): void => navigation.navigate('LocationEditor', { locationId });
  return (
    <QueryScreen
      title="Location"
      query={query}
      onRefresh={refreshQueries}
      renderActions={() =>
        location &&
        canManage && <IconButton icon="edit" label="Edit location" onPress={openEditor} />
      }
    >
      {() =>
        location ? (
          <>
            <DetailHeader
              leading={<IconTile icon="storefront" tone="warning" size={60} isRound />}
              title={location.name}
              message={location.city}
            />
            <PeriodTotals
              query={query}
              totals={location.totals}
              period={period}
              onPeriodChange={setPeriod}
            />
            <LocationTerminals locationId={locationId} />
            <RecentTransactionRows
              title="Transactions"
              listTitle={location.name}
              filters={{ locationId }}
              emptyMessage="Payments by terminal, Tap to Pay, link or quick charge at this location appear here."
            />
          </>
        ) : (
          <LocationNotFound />
        )
      }
    </QueryScreen>
  );
}
