import type { ReactNode } from 'react';
import type { CustomerListItem } from '../../hooks/useCustomers';
import { describeDraft, getDraftStatus } from '../common/QueuedDraftBanner';
import { Avatar, ListRow } from '../ui';

interface CustomerRowProps {
  customer: CustomerListItem;
  onPress: () => void;
}

export function CustomerRow({ customer, onPress }: CustomerRowProps): ReactNode {
  const { name, email, phone, draft } = customer;
  return (
    <ListRow
      title={name}
      subtitle={draft ? describeDraft(draft) : (email ?? phone ?? 'No contact details')}
      subtitleLineCount={draft ? 5 : 1}
      leading={<Avatar name={name} tone={draft && 'neutral'} />}
      status={draft && getDraftStatus(draft)}
      onPress={onPress}
    />
  );
}
