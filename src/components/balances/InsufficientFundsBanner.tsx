import type { ReactNode } from 'react';
import { useAppNavigation, useMoneyFormatter, usePermissions } from '../../hooks';
import type { CurrencyCode } from '../../services/api';
import { Banner } from '../ui';

interface InsufficientFundsBannerProps {
  currency: CurrencyCode;
  missingMinor: number;
}

/** Offers "Add money" for the missing amount, and mentions the setting that avoids the shortfall. */
export function InsufficientFundsBanner({
  currency,
  missingMinor,
}: InsufficientFundsBannerProps): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const canDeposit = usePermissions().hasPermission('deposit.create');
  const action = {
    label: 'Add money',
    onPress: () => navigation.navigate('AddMoney', { currency, amountMinor: missingMinor }),
  };
  return (
    <Banner
      icon="account-balance-wallet"
      title={`Your balance is ${formatMoney(missingMinor, currency)} short`}
      message={`${canDeposit ? 'Add' : 'Ask an owner to add'} money now. To spend your sales instead, choose “Keep in my balance” in Settlement accounts.`}
      action={canDeposit ? action : undefined}
    />
  );
}
