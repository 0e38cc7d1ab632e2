import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/common';
import {
  IconTile,
  ListCard,
  ListRow,
  RadioList,
  Section,
  Sheet,
  type Option,
} from '../../components/ui';
import { useAppNavigation, usePermissions, useReference, useToast } from '../../hooks';
import type { Balance, SettlementAccount, SettlementDestination } from '../../services/api';
import { getAccountLabel, useAccountChanges } from './useAccountChanges';

const DESTINATIONS: Record<SettlementDestination, Option<SettlementDestination>> = {
  bank_account: {
    value: 'bank_account',
    label: 'Send to my bank',
    description: 'Paid to your default account daily',
  },
  wallet: {
    value: 'wallet',
    label: 'Keep in my balance',
    description: 'Ready to send the next morning',
  },
};

interface AccountRowProps {
  account: SettlementAccount;
  /** The default can be deleted only if no other account would have to replace it. */
  isDeletable: boolean;
  canManage: boolean;
}

function AccountRow({ account, isDeletable, canManage }: AccountRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { setDefaultAccount, deleteAccount } = useAccountChanges();
  const showToast = useToast();
  return (
    <>
      <ListRow
        title={account.bankName}
        subtitle={`${account.maskedAccountNumber} · ${account.accountName}`}
        leading={<IconTile icon="account-balance" tone={account.isDefault ? 'brand' : 'neutral'} />}
        status={account.isDefault ? { label: 'Default', tone: 'brand' } : undefined}
        onPress={canManage ? () => setIsOpen(true) : undefined}
      />
      <ActionSheet
        title={getAccountLabel(account)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          !account.isDefault && {
            label: 'Make default',
            description: `Settle ${account.currency} to this account`,
            icon: 'check-circle',
            onPress: () => setDefaultAccount(account),
          },
          {
            label: 'Delete account',
            icon: 'delete',
            tone: 'danger',
            onPress: () =>
              isDeletable
                ? deleteAccount(account)
                : showToast(`Make another ${account.currency} account the default first.`, 'error'),
          },
        ]}
      />
    </>
  );
}

function DestinationRow({
  balance,
  canManage,
}: {
  balance: Balance;
  canManage: boolean;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { setDestination } = useAccountChanges();
  const { label, description } = DESTINATIONS[balance.destination];

  function chooseDestination(destination: SettlementDestination): void {
    setIsOpen(false);
    if (destination !== balance.destination) void setDestination(balance.currency, destination);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={description}
        leading={
          <IconTile
            icon={balance.destination === 'wallet' ? 'account-balance-wallet' : 'north-east'}
            tone="info"
          />
        }
        onPress={canManage ? () => setIsOpen(true) : undefined}
      />
      <Sheet
        title={`Where ${balance.currency} sales go`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RadioList
          label="Where sales go"
          options={Object.values(DESTINATIONS)}
          value={balance.destination}
          onChange={chooseDestination}
        />
      </Sheet>
    </>
  );
}

/** One currency's destination setting and bank accounts. */
export function CurrencyAccounts({
  balance,
  accounts,
}: {
  balance: Balance;
  accounts: SettlementAccount[];
}): ReactNode {
  const { currency, destination } = balance;
  const navigation = useAppNavigation();
  const canManage = usePermissions().hasPermission('settlement.manage');
  const isAccountNeeded = destination === 'bank_account';
  return (
    <Section title={useReference().getCurrency(currency).name}>
      <ListCard>
        <DestinationRow balance={balance} canManage={canManage} />
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            isDeletable={!account.isDefault || accounts.length === 1}
            canManage={canManage}
          />
        ))}
        {accounts.length === 0 && (
          <ListRow
            title={canManage ? `Add your ${currency} account` : `No ${currency} account yet`}
            subtitle={
              isAccountNeeded ? 'Sales stay pending until there is one' : 'You need one to withdraw'
            }
            leading={<IconTile icon="add" tone={isAccountNeeded ? 'warning' : 'neutral'} />}
            onPress={
              canManage
                ? () => navigation.navigate('AddSettlementAccount', { currency })
                : undefined
            }
          />
        )}
      </ListCard>
    </Section>
  );
}
