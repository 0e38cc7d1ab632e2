import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NoDataState } from '../../components/common';
import { Pills, Skeleton, TotalTile, Row, type Option } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { LocationOverview, LocationPeriod, LocationTotal } from '../../services/api';
import { formatCount } from '../../utils/text';

export const DEFAULT_PERIOD: LocationPeriod = 'last_30_days';

const PERIOD_OPTIONS: Option<LocationPeriod>[] = [
  { value: 'today', label: 'Today' },
  { value: 'last_7_days', label: '7 days' },
  { value: 'last_30_days', label: '30 days' },
  { value: 'all_time', label: 'All time' },
];

export function formatPaymentCount(totals: LocationTotal[]): string {
  const paymentCount = totals.reduce((sum, total) => sum + total.paymentCount, 0);
  return formatCount(paymentCount, 'payment');
}

interface PeriodTotalsProps {
  query: UseQueryResult<LocationOverview>;
  totals: LocationTotal[];
  period: LocationPeriod;
  onPeriodChange: (period: LocationPeriod) => void;
}

export function PeriodTotals({
  query,
  totals,
  period,
  onPeriodChange,
}: PeriodTotalsProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const refunds = totals.filter((total) => total.refundedMinor > 0);
  return (
    <>
      <Pills label="Period" options={PERIOD_OPTIONS} value={period} onChange={onPeriodChange} />
      {query.isPlaceholderData ? (
        <NoDataState query={query} skeleton={<Skeleton height={88} />} />
      ) : (
        <Row align="stretch">
          <TotalTile
            label="Collected"
            value={totals.map((total) => formatMoney(total.collectedMinor, total.currency))}
            caption={formatPaymentCount(totals)}
          />
          {refunds.length > 0 && (
            <TotalTile
              label="Refunded"
              value={refunds.map((total) => formatMoney(total.refundedMinor, total.currency))}
            />
          )}
        </Row>
      )}
    </>
  );
}
