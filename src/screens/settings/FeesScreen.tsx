import { useMemo, useState, type ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { createCurrencyOption, Select } from '../../components/form';
import {
  Card,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  ListSkeleton,
  Section,
} from '../../components/ui';
import { useBusiness, useReference, useUserQuery } from '../../hooks';
import { listFees, type PublishedFee } from '../../services/api';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/icons';

const PRODUCTS: Record<PublishedFee['product'], { label: string; icon: IconName; tone: Tone }> = {
  online_payment: { label: 'Invoices and payment links', icon: 'link', tone: 'brand' },
  in_person_payment: { label: 'Tap to Pay and terminals', icon: 'contactless', tone: 'purple' },
  local_transfer: { label: 'Local bank transfers', icon: 'account-balance', tone: 'info' },
  international_transfer: { label: 'International transfers', icon: 'public', tone: 'warning' },
};

const FREE_PRODUCT_LABELS = [
  'Transfers to Tillwell users',
  'Adding money',
  'Settlements and withdrawals',
  'Airtime and data',
];

export default function FeesScreen(): ReactNode {
  const { baseCurrency } = useBusiness();
  const { currencies } = useReference();
  const [currency, setCurrency] = useState(baseCurrency);
  const query = useUserQuery(['fees'], () => listFees());
  const options = useMemo(() => currencies.map(createCurrencyOption), [currencies]);

  return (
    <QueryScreen title="Fees" query={query} skeleton={<ListSkeleton />}>
      {({ items }) => (
        <>
          <Select
            label="Currency"
            icon="payments"
            options={options}
            value={currency}
            onChange={setCurrency}
          />
          <Section title="For each payment or transfer">
            <ListCard>
              {items
                .filter((fee) => fee.currency === currency)
                .map(({ product, descriptionLines }) => (
                  <ListRow
                    key={product}
                    title={PRODUCTS[product].label}
                    subtitle={descriptionLines.join('\n')}
                    subtitleLineCount={0}
                    leading={
                      <IconTile icon={PRODUCTS[product].icon} tone={PRODUCTS[product].tone} />
                    }
                  />
                ))}
            </ListCard>
          </Section>
          <Section title="No charge">
            <Card>
              {FREE_PRODUCT_LABELS.map((label) => (
                <DetailRow key={label} label={label} value="Free" valueColor="brand" />
              ))}
            </Card>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
