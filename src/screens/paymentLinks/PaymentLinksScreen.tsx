import { useState, type ReactNode } from 'react';
import { ListScreen } from '../../components/common';
import { IconTile, ListRow, Pills, SearchBar, type Option } from '../../components/ui';
import { useMoneyFormatter, usePermissions, useSearch } from '../../hooks';
import { usePaymentLinks, type PaymentLinkFilters } from '../../hooks/usePaymentLinks';
import type { ScreenProps } from '../../types/routes';
import { describeUses, getLinkStatus } from './linkStatus';

const STATUS_OPTIONS: Option<PaymentLinkFilters['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];

export default function PaymentLinksScreen({ navigation }: ScreenProps<'PaymentLinks'>): ReactNode {
  const formatMoney = useMoneyFormatter();
  const search = useSearch();
  const [status, setStatus] = useState<PaymentLinkFilters['status']>();
  const query = usePaymentLinks({ search: search.term, status });
  const addAction = usePermissions().hasPermission('payment_link.manage')
    ? { label: 'New payment link', onPress: () => navigation.navigate('PaymentLinkEditor') }
    : undefined;

  function clearFilters(): void {
    search.clear();
    setStatus(undefined);
  }

  return (
    <ListScreen
      title="Payment links"
      query={query}
      items={query.data?.items}
      isFiltered={Boolean(search.term || status)}
      onClearFilters={clearFilters}
      addAction={addAction}
      empty={{
        icon: 'link',
        title: 'No payment links yet',
        message: 'Share one link or QR code, and anyone can pay you from their browser.',
        action: addAction && { ...addAction, label: 'Create a link' },
      }}
      renderRow={(link) => (
        <ListRow
          title={link.title}
          subtitle={describeUses(link)}
          leading={
            <IconTile
              icon={link.isActive ? 'link' : 'link-off'}
              tone={link.isActive ? 'info' : 'neutral'}
            />
          }
          value={
            link.amountMinor === null ? 'Any amount' : formatMoney(link.amountMinor, link.currency)
          }
          status={getLinkStatus(link)}
          onPress={() => navigation.navigate('PaymentLinkDetail', { linkId: link.id })}
        />
      )}
    >
      <SearchBar {...search.inputProps} placeholder="Search by title" />
      <Pills label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
