import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks';
import { IconTile, ListCard, ListRow } from '../ui';

export function SettlementAccountsLink(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      <ListRow
        title="Settlement accounts"
        subtitle="Where your sales are paid"
        leading={<IconTile icon="account-balance" tone="info" />}
        onPress={() => navigation.navigate('SettlementAccounts')}
      />
    </ListCard>
  );
}
