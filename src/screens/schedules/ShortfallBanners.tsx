import { useState, type ReactNode } from 'react';
import { useRefetchOnFocus } from '../../components/common/queryStatus';
import { Banner, Button, Card, DetailRow, Sheet, Text } from '../../components/ui';
import { useAppNavigation, useMoneyFormatter, usePermissions } from '../../hooks';
import { useForecast } from '../../hooks/useSchedules';
import type { Shortfall } from '../../services/api';
import { formatDayAndMonth } from '../../utils/dates';

function ShortfallBanner({
  shortfall,
  dayCount,
}: {
  shortfall: Shortfall;
  dayCount: number;
}): ReactNode {
  const { currency, title, date, missingMinor, totalMissingMinor } = shortfall;
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const canDeposit = usePermissions().hasPermission('deposit.create');
  const [isOpen, setIsOpen] = useState(false);

  function addMoney(): void {
    setIsOpen(false);
    navigation.navigate('AddMoney', { currency, amountMinor: totalMissingMinor });
  }

  return (
    <>
      <Banner
        icon="trending-down"
        title={`You may be ${formatMoney(missingMinor, currency)} short`}
        message={`for “${title}” on ${formatDayAndMonth(date)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Your balance may run short" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Card>
          <DetailRow
            label={`Needed by ${formatDayAndMonth(date)}`}
            value={formatMoney(missingMinor, currency)}
          />
          <DetailRow
            label={`Needed within ${dayCount} days`}
            value={formatMoney(totalMissingMinor, currency)}
          />
        </Card>
        <Text color="textSubtle">
          This counts your available balance and every scheduled run, fees included. To pay from
          your sales, choose “Keep in my balance” in Settlement accounts.
        </Text>
        {canDeposit && <Button label="Add money" onPress={addMoney} />}
      </Sheet>
    </>
  );
}

/** One banner for each currency that runs short. `scheduleId` limits them to that schedule's. */
export function ShortfallBanners({ scheduleId }: { scheduleId?: string }): ReactNode {
  const query = useForecast();
  useRefetchOnFocus(query, query.isEnabled);
  const forecast = query.data;
  return forecast?.shortfalls
    .filter((shortfall) => !scheduleId || shortfall.scheduleId === scheduleId)
    .map((shortfall) => (
      <ShortfallBanner
        key={shortfall.currency}
        shortfall={shortfall}
        dayCount={forecast.dayCount}
      />
    ));
}
