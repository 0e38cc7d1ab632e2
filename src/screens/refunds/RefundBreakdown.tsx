import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { InsufficientFundsBanner } from '../../components/balances/InsufficientFundsBanner';
import { NoDataState } from '../../components/common';
import { Card, DetailRow, Divider, Skeleton, Text } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { RefundPreview } from '../../services/api';

/** Shows where the refund's money comes from, as the server has worked it out. */
export function RefundBreakdown({ query }: { query: UseQueryResult<RefundPreview> }): ReactNode {
  const formatMoney = useMoneyFormatter();
  if (!query.data) return <NoDataState query={query} skeleton={<Skeleton height={132} />} />;

  const {
    payment,
    amountMinor,
    returnedFeeMinor,
    fromPendingMinor,
    fromAvailableMinor,
    missingMinor,
  } = query.data;
  const format = (valueMinor: number): string => formatMoney(valueMinor, payment.currency);
  return (
    <>
      {missingMinor > 0 && (
        <InsufficientFundsBanner currency={payment.currency} missingMinor={missingMinor} />
      )}
      <Card>
        {fromPendingMinor > 0 && (
          <DetailRow label="From pending balance" value={format(fromPendingMinor)} />
        )}
        {fromAvailableMinor > 0 && (
          <DetailRow label="From available balance" value={format(fromAvailableMinor)} />
        )}
        <DetailRow label="Fee returned" value={format(returnedFeeMinor)} />
        <Divider isDashed />
        <DetailRow
          label="They receive"
          value={format(amountMinor)}
          valueColor="brand"
          isEmphasized
        />
      </Card>
      <Text variant="secondary" align="center">
        It goes back the way it was paid, and can’t be undone.
      </Text>
    </>
  );
}
