import type { ReactNode } from 'react';
import { useBusiness, useMoneyFormatter } from '../../hooks';
import type { ReceivableTotals } from '../../services/api';
import { formatCount } from '../../utils/text';
import { Row, TotalTile } from '../ui';

interface ReceivableTilesProps {
  totals: readonly ReceivableTotals[];
  /** The currency of a zero total. Defaults to the business's. */
  currency?: string;
  onSelect: (status: 'unpaid' | 'overdue') => void;
}

/** Outstanding and overdue amounts, with one figure for each currency. */
export function ReceivableTiles({ totals, currency, onSelect }: ReceivableTilesProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { baseCurrency } = useBusiness();
  const sortedTotals = [...totals].sort(
    (first, second) =>
      Number(second.currency === baseCurrency) - Number(first.currency === baseCurrency),
  );

  function describeTotals(group: 'outstanding' | 'overdue'): { value: string[]; caption: string } {
    const rows = sortedTotals.filter((row) => row[`${group}Count`] > 0);
    const invoiceCount = rows.reduce((count, row) => count + row[`${group}Count`], 0);
    return {
      value:
        rows.length > 0
          ? rows.map((row) => formatMoney(row[`${group}Minor`], row.currency))
          : [formatMoney(0, currency ?? baseCurrency)],
      caption: invoiceCount > 0 ? formatCount(invoiceCount, 'invoice') : 'No invoices',
    };
  }

  return (
    <Row align="stretch" gap="sm">
      <TotalTile
        label="Outstanding"
        {...describeTotals('outstanding')}
        onPress={() => onSelect('unpaid')}
      />
      <TotalTile
        label="Overdue"
        {...describeTotals('overdue')}
        tone={totals.some(({ overdueCount }) => overdueCount > 0) ? 'danger' : undefined}
        onPress={() => onSelect('overdue')}
      />
    </Row>
  );
}
