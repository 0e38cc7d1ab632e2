import type { ReactNode } from 'react';
import { Card, Divider, Money, Stack, Text } from '../../components/ui';
import { useDates } from '../../hooks';
import type { BalanceOverview } from '../../services/api';
import { getDestinationName, getSettlingAmount } from '../../utils/balances';

export function NextSettlementCard({ items, nextRunAt }: BalanceOverview): ReactNode {
  const { formatDayAndTime } = useDates();
  const dueBalances = items.filter(
    (balance) => !balance.isBlocked && getSettlingAmount(balance) > 0,
  );
  return (
    <Card title={`Next settlement · ${formatDayAndTime(nextRunAt)}`}>
      {dueBalances.length === 0 && <Text color="textSubtle">Nothing is due to settle.</Text>}
      <Stack gap="sm">
        {dueBalances.map((balance, index) => (
          <Stack key={balance.currency} gap="xs">
            {index > 0 && <Divider />}
            <Stack gap="none">
              <Money
                amountMinor={getSettlingAmount(balance)}
                currency={balance.currency}
                variant={index === 0 ? 'display' : 'figure'}
              />
              <Text variant="secondary">to {getDestinationName(balance)}</Text>
            </Stack>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
