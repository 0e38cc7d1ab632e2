import type { ReactNode } from 'react';
import { Avatar, Icon, ListRow } from '../../components/ui';
import type { Recipient } from '../../services/api';

export function RecipientRow({
  recipient,
  onPress,
}: {
  recipient: Recipient;
  onPress: () => void;
}): ReactNode {
  const { name, description } = recipient.destination;
  return (
    <ListRow
      title={name}
      subtitle={description}
      leading={<Avatar name={name} />}
      trailing={recipient.isSaved && <Icon name="star" color="warning" />}
      onPress={onPress}
    />
  );
}
