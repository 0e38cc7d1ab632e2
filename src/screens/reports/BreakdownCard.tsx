import type { ReactNode } from 'react';
import { Card, SegmentedControl, Stack, type Option } from '../../components/ui';
import { useAppNavigation } from '../../hooks';
import type { Report } from '../../services/api';
import { listBreakdownEntries, type BreakdownEntry, type Dimension } from './reportText';
import { ShareRow } from './ShareRow';

const DIMENSION_OPTIONS: Option<Dimension>[] = [
  { value: 'source', label: 'Source' },
  { value: 'method', label: 'Method' },
  { value: 'location', label: 'Location' },
  { value: 'customer', label: 'Customer' },
];

interface BreakdownCardProps {
  report: Report;
  dimension: Dimension;
  onChangeDimension: (dimension: Dimension) => void;
}

export function BreakdownCard({
  report,
  dimension,
  onChangeDimension,
}: BreakdownCardProps): ReactNode {
  const { currency, range, collected } = report;
  const navigation = useAppNavigation();

  function openPayments({ label, filters }: BreakdownEntry): void {
    navigation.push('Transactions', {
      title: label,
      filters: { ...filters, ...range, currency, type: 'payment' },
    });
  }

  return (
    <Card>
      <SegmentedControl
        label="Break down by"
        options={DIMENSION_OPTIONS}
        value={dimension}
        onChange={onChangeDimension}
      />
      <Stack gap="xxs">
        {listBreakdownEntries(report, dimension).map((entry) => (
          <ShareRow
            key={entry.key}
            label={entry.label}
            amountMinor={entry.amountMinor}
            totalMinor={collected.amountMinor}
            currency={currency}
            onPress={entry.filters && (() => openPayments(entry))}
          />
        ))}
      </Stack>
    </Card>
  );
}
