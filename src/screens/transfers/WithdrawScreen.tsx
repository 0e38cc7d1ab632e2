import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { InsufficientFundsBanner } from '../../components/balances/InsufficientFundsBanner';
import { ActionSheet, EmptyState, FormScreen, QueryScreen } from '../../components/common';
import { RailUnavailableBanner } from '../../components/common/RailUnavailableBanner';
import { LargeAmountField } from '../../components/form';
import { ApprovalNotice } from '../../components/transfers/ApprovalNotice';
import { AvailableBalance } from '../../components/transfers/AvailableBalance';
import { QuoteCard } from '../../components/transfers/QuoteCard';
import { getMissingQuoteReason, summarizeQuote } from '../../components/transfers/quoteText';
import { Button, CounterpartyCard, SlideToConfirm, Stack } from '../../components/ui';
import {
  useAppNavigation,
  useBusiness,
  useFormSubmit,
  useMoneyFormatter,
  usePermissions,
  useReference,
} from '../../hooks';
import { useAvailableBalance, useMissingAmount } from '../../hooks/useBalances';
import { useTransferQuote } from '../../hooks/useQuote';
import { useSettlementAccounts } from '../../hooks/useSettlementAccounts';
import { useCreateTransfer } from '../../hooks/useTransfers';
import type { SettlementAccount } from '../../services/api';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Withdraw';
const OFFLINE_MESSAGE = 'Withdrawals need a connection';

function describeAccount({ bankName, maskedAccountNumber, currency }: SettlementAccount): string {
  return `${bankName} ${maskedAccountNumber} · ${currency}`;
}

interface WithdrawFormProps {
  accounts: SettlementAccount[];
  initialAccount: SettlementAccount;
}

function WithdrawForm({ accounts, initialAccount }: WithdrawFormProps): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { isRailAvailable } = useReference();
  const [account, setAccount] = useState(initialAccount);
  const [isChoosingAccount, setIsChoosingAccount] = useState(false);
  const { currency } = account;
  const form = useForm({ defaultValues: { amountMinor: 0 } });
  const amountMinor = useWatch({ control: form.control, name: 'amountMinor' });
  const { availableMinor = 0 } = useAvailableBalance(currency);
  const liveQuote = useTransferQuote({ settlementAccountId: account.id, amountMinor, currency });
  const { quote } = liveQuote;
  const withdraw = useCreateTransfer(liveQuote.sendWithQuote);
  const needsApproval = quote?.requiresApproval.transfer;
  const missingMinor = useMissingAmount(needsApproval ? undefined : quote);

  const submit = useFormSubmit(form, async () => {
    const transfer = quote && (await withdraw.run({}, summarizeQuote(quote, formatMoney)));
    if (transfer) navigation.replace('TransferDetail', { transferId: transfer.id });
  });

  function getDisabledReason(): string | null {
    if (!isRailAvailable) return 'Not available yet';
    if (missingMinor > 0) return 'Not enough in your balance';
    return withdraw.blockedReason ?? getMissingQuoteReason(liveQuote);
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      offlineMessage={OFFLINE_MESSAGE}
      footer={
        <SlideToConfirm
          label={
            needsApproval
              ? 'Slide to ask for approval'
              : `Slide to withdraw ${formatMoney(amountMinor, currency)}`
          }
          offlineLabel="Reconnect to withdraw"
          disabledReason={getDisabledReason()}
          isLoading={withdraw.isPending}
          onConfirm={submit}
        />
      }
    >
      <RailUnavailableBanner />
      <CounterpartyCard
        title="To your account"
        name={account.accountName}
        description={describeAccount(account)}
        isVerified
        onChange={accounts.length > 1 ? () => setIsChoosingAccount(true) : undefined}
      />
      <LargeAmountField
        control={form.control}
        name="amountMinor"
        label="You withdraw"
        currency={currency}
        required="Enter the amount to withdraw."
      />
      <AvailableBalance currency={currency} />
      {availableMinor > 0 && (
        <Stack align="center">
          <Button
            variant="secondary"
            size="small"
            label="Withdraw all"
            onPress={() => form.setValue('amountMinor', availableMinor, { shouldDirty: true })}
          />
        </Stack>
      )}
      {missingMinor > 0 && (
        <InsufficientFundsBanner currency={currency} missingMinor={missingMinor} />
      )}
      <QuoteCard liveQuote={liveQuote} />
      {needsApproval && <ApprovalNotice />}
      <ActionSheet
        title="Withdraw to"
        isOpen={isChoosingAccount}
        onClose={() => setIsChoosingAccount(false)}
        actions={accounts.map((option) => ({
          label: describeAccount(option),
          description: option.accountName,
          icon: option.id === account.id ? 'check' : 'account-balance',
          onPress: () => setAccount(option),
        }))}
      />
    </FormScreen>
  );
}

export default function WithdrawScreen({ navigation, route }: ScreenProps<'Withdraw'>): ReactNode {
  const { baseCurrency } = useBusiness();
  const currency = route.params?.currency ?? baseCurrency;
  const canAddAccount = usePermissions().hasPermission('settlement.manage');
  const query = useSettlementAccounts();
  const accounts = query.data?.items ?? [];
  const candidates = accounts.filter((account) => account.currency === currency);
  const initialAccount = candidates.find((account) => account.isDefault) ?? candidates[0];

  if (initialAccount) return <WithdrawForm accounts={accounts} initialAccount={initialAccount} />;
  return (
    <QueryScreen title={TITLE} offlineMessage={OFFLINE_MESSAGE} query={query}>
      {() => (
        <EmptyState
          icon="account-balance"
          title={`No ${currency} bank account yet`}
          message={`${canAddAccount ? 'Add' : 'Ask an owner or admin to add'} the account to withdraw to. Withdrawals are free.`}
          action={
            canAddAccount
              ? {
                  label: 'Add a bank account',
                  onPress: () => navigation.navigate('AddSettlementAccount', { currency }),
                }
              : undefined
          }
        />
      )}
    </QueryScreen>
  );
}
