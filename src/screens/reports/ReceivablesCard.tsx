import type { ReactNode } from 'react';
import { Card, Money, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks';
import type { AgedReceivables, CurrencyCode } from '../../services/api';
import type { ColorName } from '../../theme';
import { formatCount } from '../../utils/text';
import { ShareRow } from './ShareRow';

const AGES: Record<AgedReceivables['age'], { label: string; color: ColorName }> = {
  not_due: { label: 'Not due yet', color: 'brand' },
  '1_to_30_days': { label: '1–30 days late', color: 'warning' },
  '31_to_60_days': { label: '31–60 days late', color: 'warning' },
  '61_to_90_days': { label: '61–90 days late', color: 'danger' },
  over_90_days: { label: 'Over 90 days late', color: 'danger' },
};

interface ReceivablesCardProps {
  receivables: AgedReceivables[];
  currency: CurrencyCode;
}

export function ReceivablesCard({ receivables, currency }: ReceivablesCardProps): ReactNode {
  const navigation = useAppNavigation();
  const totalMinor = receivables.reduce((sum, { amountMinor }) => sum + amountMinor, 0);
  const invoiceCount = receivables.reduce((sum, { count }) => sum + count, 0);

  function openInvoices({ age, dueFrom, dueTo }: AgedReceivables): void {
    navigation.push('FilteredInvoices', {
      title: AGES[age].label,
      filters: { status: 'unpaid', currency, dueFrom, dueTo },
    });
  }

  return (
    <Card title="Owed to you today">
      <Stack gap="none">
        <Money variant="figure" amountMinor={totalMinor} currency={currency} />
        <Text variant="secondary">
          {invoiceCount > 0
            ? formatCount(invoiceCount, 'unpaid invoice')
            : `No unpaid invoices in ${currency}`}
        </Text>
      </Stack>
      {invoiceCount > 0 && (
        <Stack gap="xxs">
          {receivables
            .filter((entry) => entry.count > 0)
            .map((entry) => (
              <ShareRow
                key={entry.age}
                {...AGES[entry.age]}
                amountMinor={entry.amountMinor}
                totalMinor={totalMinor}
                currency={currency}
                onPress={() => openInvoices(entry)}
              />
            ))}
        </Stack>
      )}
    </Card>
  );
}
