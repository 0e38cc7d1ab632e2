import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  CounterpartyCard,
  IconTile,
  ListCard,
  ListRow,
  SegmentedControl,
  Skeleton,
} from '../../components/ui';
import { useAppNavigation, useReference } from '../../hooks';
import { useRecipients, useStartTransfer } from '../../hooks/useRecipients';
import { getErrorMessage, type Recipient } from '../../services/api';
import type { RecipientType } from '../../types/routes/transfers';
import { RecipientRow } from './RecipientRow';
import { RECIPIENT_TYPE_OPTIONS } from './recipientTypes';

const RECENT_RECIPIENT_COUNT = 3;

const NEW_RECIPIENT_ROWS = {
  bank: { title: 'New bank account', subtitle: 'We check the name first' },
  business: { title: 'Find by handle', subtitle: 'Free and instant' },
};

function RecentRecipients({ type }: { type: RecipientType }): ReactNode {
  const navigation = useAppNavigation();
  const startTransfer = useStartTransfer();
  const { isRailAvailable } = useReference();
  const query = useRecipients({ type, limit: RECENT_RECIPIENT_COUNT });
  const recipients = query.isPlaceholderData ? [] : (query.data?.items ?? []);
  if (type === 'bank' && !isRailAvailable)
    return (
      <Banner
        icon="info"
        title="Bank transfers aren’t available yet"
        message="No payment provider is connected. You can still pay another Tillwell user."
      />
    );
  return (
    <ListCard>
      <ListRow
        {...NEW_RECIPIENT_ROWS[type]}
        leading={<IconTile icon="add" isRound />}
        onPress={() => navigation.navigate('AddRecipient', { transferType: type })}
      />
      {recipients.map((recipient) => (
        <RecipientRow
          key={recipient.id}
          recipient={recipient}
          onPress={() => startTransfer(recipient)}
        />
      ))}
      {query.hasNextPage && (
        <ListRow
          title="All recipients"
          titleColor="brand"
          onPress={() => navigation.navigate('Recipients')}
        />
      )}
    </ListCard>
  );
}

interface RecipientPickerProps {
  query: UseQueryResult<Recipient>;
  onClear: () => void;
}

export function RecipientPicker({ query, onClear }: RecipientPickerProps): ReactNode {
  const [chosenType, setChosenType] = useState<RecipientType>('bank');
  const destination = query.data?.destination;
  const type = destination ? (destination.type === 'business' ? 'business' : 'bank') : chosenType;

  function chooseType(nextType: RecipientType): void {
    setChosenType(nextType);
    onClear();
  }

  return (
    <>
      <SegmentedControl
        label="Send to"
        options={RECIPIENT_TYPE_OPTIONS}
        value={type}
        onChange={(nextType) => nextType !== type && chooseType(nextType)}
      />
      {destination && (
        <CounterpartyCard
          name={destination.name}
          description={destination.description}
          isVerified={type === 'bank'}
          onChange={() => chooseType(type)}
        />
      )}
      {!destination && query.error && (
        <Banner icon="error-outline" tone="danger" message={getErrorMessage(query.error)} />
      )}
      {!destination &&
        (query.isLoading ? <Skeleton height={70} /> : <RecentRecipients type={type} />)}
    </>
  );
}
