import { useConfirm, usePinPrompt, useToast } from '../../hooks';
import {
  useDeleteSettlementAccount,
  useSetDefaultSettlementAccount,
  useSetSettlementDestination,
} from '../../hooks/useSettlementAccounts';
import {
  getErrorMessage,
  type CurrencyCode,
  type SettlementAccount,
  type SettlementDestination,
} from '../../services/api';

export function getAccountLabel(account: SettlementAccount): string {
  return `${account.bankName} ${account.maskedAccountNumber}`;
}

interface AccountChanges {
  setDestination: (currency: CurrencyCode, destination: SettlementDestination) => Promise<void>;
  setDefaultAccount: (account: SettlementAccount) => Promise<void>;
  deleteAccount: (account: SettlementAccount) => Promise<void>;
}

/** Each change asks for the PIN and reports its outcome in a toast. */
export function useAccountChanges(): AccountChanges {
  const promptPin = usePinPrompt();
  const confirm = useConfirm();
  const showToast = useToast();
  const destinationChange = useSetSettlementDestination();
  const defaultChange = useSetDefaultSettlementAccount();
  const deletion = useDeleteSettlementAccount();

  async function submitWithPin(
    summary: string,
    successMessage: string,
    submit: (pin: string) => Promise<unknown>,
  ): Promise<void> {
    try {
      if ((await promptPin({ summary, submit })) !== null) showToast(successMessage);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return {
    setDestination: (currency, destination) =>
      submitWithPin(
        destination === 'wallet'
          ? `Keep ${currency} sales in your balance`
          : `Send ${currency} sales to your bank`,
        'Settlement setting saved',
        (pin) => destinationChange.mutateAsync({ currency, destination, pin }),
      ),

    setDefaultAccount: (account) =>
      submitWithPin(
        `Settle ${account.currency} to ${getAccountLabel(account)}`,
        'Default account changed',
        (pin) => defaultChange.mutateAsync({ accountId: account.id, pin }),
      ),

    async deleteAccount(account) {
      const consequence = account.isDefault
        ? `You’ll have no bank account for ${account.currency}. `
        : '';
      const isConfirmed = await confirm({
        title: `Delete ${getAccountLabel(account)}?`,
        message: `${consequence}Money already on its way to it will still arrive.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed)
        await submitWithPin(`Delete ${getAccountLabel(account)}`, 'Account deleted', (pin) =>
          deletion.mutateAsync({ accountId: account.id, pin }),
        );
    },
  };
}
