import { useState, type ReactNode } from 'react';
import { NoDataState, Screen } from '../../components/common';
import {
  isAccessLost,
  RefetchErrorBanner,
  useRefetchOnFocus,
} from '../../components/common/queryStatus';
import { ExportButton } from '../../components/exports/ExportButton';
import { DateRangeModal } from '../../components/form';
import { Pills, Skeleton, Stack, type Option } from '../../components/ui';
import { useDates } from '../../hooks';
import { useReport, type ReportQuery } from '../../hooks/useReport';
import type { CurrencyCode, ReportPeriod } from '../../services/api';
import { BreakdownCard } from './BreakdownCard';
import { CollectionsCard } from './CollectionsCard';
import { ReceivablesCard } from './ReceivablesCard';
import type { Dimension } from './reportText';
import { TotalTiles } from './TotalTiles';

const PERIOD_OPTIONS: Option<ReportPeriod>[] = [
  { value: 'last_30_days', label: '30 days' },
  { value: 'last_7_days', label: '7 days' },
  { value: 'this_month', label: 'This month' },
  { value: 'last_month', label: 'Last month' },
  { value: 'this_year', label: 'This year' },
  { value: 'last_year', label: 'Last year' },
  { value: 'custom', label: 'Custom' },
];

function ReportSkeleton(): ReactNode {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <Skeleton height={320} />
      <Skeleton height={72} />
      <Skeleton height={200} />
    </Stack>
  );
}

export default function ReportsScreen(): ReactNode {
  const { today } = useDates();
  const [selection, setSelection] = useState<Omit<ReportQuery, 'currency'>>({
    period: 'last_30_days',
  });
  const [currency, setCurrency] = useState<CurrencyCode>();
  const [dimension, setDimension] = useState<Dimension>('source');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = useReport({ ...selection, currency });
  useRefetchOnFocus(query, true);
  const report = isAccessLost(query) ? undefined : query.data;

  return (
    <Screen
      title="Reports"
      actions={
        report && (
          <ExportButton
            path="transactions"
            query={{ ...report.range, currency: report.currency }}
            fileStem={`transactions-${report.currency}`}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <Pills
        label="Period"
        options={PERIOD_OPTIONS}
        value={selection.period}
        onChange={(period) =>
          period === 'custom' ? setIsCalendarOpen(true) : setSelection({ period })
        }
      />
      {isCalendarOpen && (
        <DateRangeModal
          value={selection.period === 'custom' ? report?.range : null}
          maxDate={today}
          onChange={(range) => setSelection({ period: 'custom', ...range })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      <RefetchErrorBanner query={query} />
      {report ? (
        <>
          <CollectionsCard
            key={`${report.range.from}/${report.range.to}`}
            report={report}
            onChangeCurrency={setCurrency}
          />
          <TotalTiles report={report} />
          {report.collected.count > 0 && (
            <BreakdownCard report={report} dimension={dimension} onChangeDimension={setDimension} />
          )}
          {report.receivables && (
            <ReceivablesCard receivables={report.receivables} currency={report.currency} />
          )}
        </>
      ) : (
        <NoDataState query={query} skeleton={<ReportSkeleton />} />
      )}
    </Screen>
  );
}
