import { useState, type ReactNode } from 'react';
import { EmptyState, QueryScreen } from '../../components/common';
import { IconTile, ListCard, ListRow, ListSkeleton } from '../../components/ui';
import { useMoneyFormatter, usePermissions } from '../../hooks';
import { useLocationTotals } from '../../hooks/useLocations';
import type { LocationSummary } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';
import { DEFAULT_PERIOD, formatPaymentCount, PeriodTotals } from './PeriodTotals';

interface LocationRowProps {
  location: LocationSummary;
  showsTotals: boolean;
  onPress: () => void;
}

function LocationRow({ location, showsTotals, onPress }: LocationRowProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { name, city, terminalCount, totals } = location;
  const [firstTotal = totals[0], ...otherTotals] = totals.filter((total) => total.paymentCount > 0);
  const totalProps = firstTotal && {
    value: formatMoney(firstTotal.collectedMinor, firstTotal.currency),
    caption:
      otherTotals.length > 0
        ? `+ ${formatCount(otherTotals.length, 'currency', 'currencies')}`
        : formatPaymentCount(totals),
  };
  return (
    <ListRow
      title={name}
      subtitle={terminalCount > 0 ? `${city} · ${formatCount(terminalCount, 'terminal')}` : city}
      leading={<IconTile icon="storefront" tone="warning" />}
      onPress={onPress}
      {...(showsTotals && totalProps)}
    />
  );
}

export default function LocationsScreen({ navigation }: ScreenProps<'Locations'>): ReactNode {
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  const query = useLocationTotals(period);
  const addAction = usePermissions().hasPermission('location.manage')
    ? { label: 'Add a location', onPress: () => navigation.navigate('LocationEditor') }
    : undefined;
  return (
    <QueryScreen
      title="Locations"
      query={query}
      skeleton={<ListSkeleton />}
      addAction={query.data?.items.length ? addAction : undefined}
    >
      {({ items, totals }) =>
        items.length === 0 ? (
          <EmptyState
            icon="storefront"
            title="No locations yet"
            message={`${addAction ? 'Add' : 'Ask an owner or admin to add'} each shop, stall or kiosk to see what it collects.`}
            action={addAction}
          />
        ) : (
          <>
            <PeriodTotals
              query={query}
              totals={totals}
              period={period}
              onPeriodChange={setPeriod}
            />
            <ListCard>
              {items.map((location) => (
                <LocationRow
                  key={location.id}
                  location={location}
                  showsTotals={!query.isPlaceholderData}
                  onPress={() =>
                    navigation.navigate('LocationDetail', { locationId: location.id, period })
                  }
                />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryScreen>
  );
}
