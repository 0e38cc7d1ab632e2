import type { ReactNode } from 'react';
import { Button } from '../../components/ui';
import { useAppNavigation, usePermissions } from '../../hooks';
import type { CurrencyCode, PaymentSettlement } from '../../services/api';

interface SettlementLinkProps {
  settlement: PaymentSettlement;
  currency: CurrencyCode;
}

/** Opens the settlement that has the payment, or the form for the account that it waits for. */
export function SettlementLink({
  settlement: { settlementId, state },
  currency,
}: SettlementLinkProps): ReactNode {
  const navigation = useAppNavigation();
  const { hasPermission } = usePermissions();
  if (settlementId && hasPermission('settlement.view')) {
    return (
      <Button
        variant="secondary"
        size="small"
        label="See the settlement"
        onPress={() => navigation.push('SettlementDetail', { settlementId })}
      />
    );
  }
  if (state === 'account_missing' && hasPermission('settlement.manage')) {
    return (
      <Button
        variant="secondary"
        size="small"
        label="Add a bank account"
        onPress={() => navigation.navigate('AddSettlementAccount', { currency })}
      />
    );
  }
  return null;
}
