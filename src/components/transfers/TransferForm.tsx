import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAppNavigation, useFormSubmit, useMoneyFormatter, useToast } from '../../hooks';
import { useBalances, useMissingAmount } from '../../hooks/useBalances';
import { useTransferQuote } from '../../hooks/useQuote';
import { useSaveSchedule, useSchedulePreview } from '../../hooks/useSchedules';
import { useCreateTransfer } from '../../hooks/useTransfers';
import { hasErrorCode, type Quote, type Schedule } from '../../services/api';
import { describeRecurrence } from '../../utils/recurrence';
import { InsufficientFundsBanner } from '../balances/InsufficientFundsBanner';
import { FormScreen } from '../common';
import { CurrencyField, LargeAmountField, TextField } from '../form';
import { SlideToConfirm } from '../ui';
import { ApprovalNotice } from './ApprovalNotice';
import { AvailableBalance } from './AvailableBalance';
import { QuoteCard } from './QuoteCard';
import { getMissingQuoteReason, summarizeQuote } from './quoteText';
import { TimingFields } from './TimingFields';
import { toRecurrence, type TransferValues } from './transferValues';

interface TransferFormProps {
  title: string;
  recipientId: string | undefined;
  defaultValues: TransferValues;
  /** The schedule to edit. */
  schedule?: Schedule;
  /** Shows or picks the recipient, above the amount. */
  children: ReactNode;
}

/** Sends a transfer now, schedules one, or edits a schedule. */
export function TransferForm({
  title,
  recipientId,
  defaultValues,
  schedule,
  children,
}: TransferFormProps): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const showToast = useToast();
  const form = useForm({ defaultValues });
  const { control } = form;
  const values = { ...defaultValues, ...useWatch({ control }) };
  const { amountMinor, currency } = values;
  const isScheduled = values.timing !== 'now';
  const recurrence = toRecurrence(values);

  const walletCurrencies = useBalances().data?.items.map((balance) => balance.currency) ?? [];
  const liveQuote = useTransferQuote({ recipientId, amountMinor, currency });
  const { quote, sendWithQuote } = liveQuote;
  const preview = useSchedulePreview({ ...recurrence, scheduleId: schedule?.id }, isScheduled);
  const createTransfer = useCreateTransfer(sendWithQuote);
  const saveSchedule = useSaveSchedule(sendWithQuote, schedule?.id);
  const action = isScheduled ? saveSchedule : createTransfer;
  const needsApproval = Boolean(
    quote?.requiresApproval[isScheduled ? 'schedule' : 'transfer'] || (quote && schedule?.approval),
  );
  // A schedule or a request for approval takes no money yet.
  const missingMinor = useMissingAmount(isScheduled || needsApproval ? undefined : quote);

  async function sendNow(confirmedQuote: Quote, note: string): Promise<void> {
    const transfer = await createTransfer.run(
      { note },
      summarizeQuote(confirmedQuote, formatMoney),
    );
    if (transfer) navigation.replace('TransferDetail', { transferId: transfer.id });
  }

  async function sendLater(confirmedQuote: Quote, note: string): Promise<void> {
    const summary = `${summarizeQuote(confirmedQuote, formatMoney)} · ${describeRecurrence(recurrence)}`;
    const savedSchedule = await saveSchedule.run({ ...recurrence, note }, summary);
    if (!savedSchedule) return;
    showToast(savedSchedule.status === 'active' ? 'Transfer scheduled' : 'Sent for approval');
    if (schedule) navigation.goBack();
    else navigation.replace('ScheduleDetail', { scheduleId: savedSchedule.id });
  }

  const submit = useFormSubmit(
    form,
    ({ note }) => quote && (isScheduled ? sendLater : sendNow)(quote, note),
  );

  function getDisabledReason(): string | null {
    if (!recipientId) return 'Choose who to pay';
    if (isScheduled && hasErrorCode(preview.error, 'validation_failed'))
      return 'Check the date and time';
    if (missingMinor > 0) return 'Not enough in your balance';
    return action.blockedReason ?? getMissingQuoteReason(liveQuote);
  }

  const total = formatMoney(quote?.totalMinor ?? amountMinor, currency);
  return (
    <FormScreen
      title={title}
      form={form}
      offlineMessage="Transfers need a connection"
      footer={
        <SlideToConfirm
          label={
            needsApproval
              ? 'Slide to ask for approval'
              : `Slide to ${isScheduled ? 'schedule' : 'send'} ${total}`
          }
          disabledReason={getDisabledReason()}
          isLoading={action.isPending}
          onConfirm={submit}
        />
      }
    >
      {children}
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="You send"
        currency={currency}
        required="Enter the amount to send."
      />
      <AvailableBalance currency={currency} />
      {walletCurrencies.length > 1 && (
        <CurrencyField
          control={control}
          name="currency"
          label="Pay from"
          codes={walletCurrencies}
        />
      )}
      {missingMinor > 0 && (
        <InsufficientFundsBanner currency={currency} missingMinor={missingMinor} />
      )}
      <QuoteCard liveQuote={liveQuote} isScheduled={isScheduled} />
      {needsApproval && <ApprovalNotice />}
      <TimingFields control={control} preview={preview} allowsNow={!schedule} />
      <TextField
        control={control}
        name="note"
        label="Note"
        icon="notes"
        placeholder="Optional. They’ll see it too"
        maxLength={100}
      />
    </FormScreen>
  );
}
