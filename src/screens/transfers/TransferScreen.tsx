import type { ReactNode } from 'react';
import { TransferForm } from '../../components/transfers/TransferForm';
import { DEFAULT_RECURRENCE } from '../../components/transfers/transferValues';
import { useBusiness, useDates } from '../../hooks';
import { useRecipient } from '../../hooks/useRecipients';
import type { ScreenProps } from '../../types/routes';
import { addDays } from '../../utils/dates';
import { RecipientPicker } from './RecipientPicker';

export default function TransferScreen({
  navigation,
  route: { params = {} },
}: ScreenProps<'Transfer'>): ReactNode {
  const { baseCurrency } = useBusiness();
  const { today } = useDates();
  const recipientQuery = useRecipient(params);
  return (
    <TransferForm
      title="Transfer"
      recipientId={recipientQuery.data?.id}
      defaultValues={{
        ...DEFAULT_RECURRENCE,
        amountMinor: params.amountMinor ?? 0,
        currency: params.currency ?? baseCurrency,
        timing: params.timing ?? 'now',
        startDate: addDays(today, 1),
        note: '',
      }}
    >
      <RecipientPicker
        query={recipientQuery}
        onClear={() => navigation.setParams({ recipientId: undefined, handle: undefined })}
      />
    </TransferForm>
  );
}
