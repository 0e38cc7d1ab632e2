import type { ReactNode } from 'react';
import { useMoneyFormatter } from '../../hooks';
import type { Quote } from '../../services/api';
import { DetailRow } from '../ui';

interface PriceRowsProps {
  terms: Pick<Quote, 'feeMinor' | 'totalMinor' | 'currency'> & { rateDescription?: string | null };
  totalLabel: string;
  rateLabel?: string;
}

export function PriceRows({ terms, totalLabel, rateLabel = 'Rate' }: PriceRowsProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { feeMinor, totalMinor, currency, rateDescription } = terms;
  return (
    <>
      <DetailRow label="Fee" value={formatMoney(feeMinor, currency)} />
      {rateDescription && <DetailRow label={rateLabel} value={rateDescription} />}
      <DetailRow label={totalLabel} value={formatMoney(totalMinor, currency)} />
    </>
  );
}
