import type { ReactNode } from 'react';
import { useAppNavigation, useMoneyFormatter, usePermissions } from '../../hooks';
import type { Balance } from '../../services/api';
import { getSettlingAmount } from '../../utils/balances';
import { Banner } from '../ui';

/** Renders nothing unless a currency's money is waiting for a bank account. */
export function MissingAccountBanner({ balances }: { balances: readonly Balance[] }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const canManage = usePermissions().hasPermission('settlement.manage');
  const blockedBalances = balances.filter((balance) => balance.isBlocked);
  const [firstBalance] = blockedBalances;
  if (!firstBalance) return null;

  const { currency } = firstBalance;
  const currencies = blockedBalances.map((balance) => balance.currency).join(', ');
  const amounts = blockedBalances.map((balance) =>
    formatMoney(getSettlingAmount(balance), balance.currency),
  );
  return (
    <Banner
      icon="account-balance"
      title={`${canManage ? 'Add a' : 'No'} bank account for ${currencies}`}
      message={`${amounts.join(' and ')} can’t settle until ${canManage ? 'you add' : 'an owner or admin adds'} one.`}
      onPress={
        canManage ? () => navigation.navigate('AddSettlementAccount', { currency }) : undefined
      }
    />
  );
}
