import type { ReactNode } from 'react';
import { OUTSIDE_METHOD_LABELS } from '../../components/invoices/invoiceLabels';
import { IconTile, ListCard, ListRow, Section } from '../../components/ui';
import {
  useConfirm,
  useDates,
  useIsOnline,
  useMoneyFormatter,
  useOpenSubject,
  usePermissions,
  useToast,
} from '../../hooks';
import { useInvoiceMutation } from '../../hooks/useInvoices';
import {
  removeOutsidePayment,
  type Invoice,
  type OutsidePayment,
  type Transaction,
} from '../../services/api';
import { isUnpaid } from '../../utils/invoices';

function OnlinePaymentRow({ payment }: { payment: Transaction }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { formatDayAndTime } = useDates();
  const openSubject = useOpenSubject();
  const { id, amountMinor, refundedMinor, currency } = payment;
  const refundNote = refundedMinor > 0 ? `\n${formatMoney(refundedMinor, currency)} refunded` : '';
  return (
    <ListRow
      title="Paid online"
      subtitle={formatDayAndTime(payment.occurredAt) + refundNote}
      subtitleLineCount={3}
      leading={<IconTile icon="south-west" />}
      value={formatMoney(amountMinor, currency)}
      valueColor="brand"
      status={payment.requiresRefund ? { label: 'Refund or keep', tone: 'warning' } : undefined}
      onPress={() => openSubject({ type: 'transaction', id })}
    />
  );
}

interface OutsidePaymentRowProps {
  invoice: Invoice;
  payment: OutsidePayment;
}

function OutsidePaymentRow({ invoice, payment }: OutsidePaymentRowProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { formatDayAndTime } = useDates();
  const confirm = useConfirm();
  const showToast = useToast();
  const canManage = usePermissions().hasPermission('invoice.manage');
  const canRemove = useIsOnline() && canManage && isUnpaid(invoice);
  const removal = useInvoiceMutation(invoice.id, (path) =>
    removeOutsidePayment({ path: { ...path, paymentId: payment.id } }),
  );
  const amount = formatMoney(payment.amountMinor, invoice.currency);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this payment?',
      message: `If you recorded it by mistake, remove it and ${amount} is due again.`,
      confirmLabel: 'Remove payment',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(undefined, () => showToast('Payment removed'));
  }

  return (
    <ListRow
      title={OUTSIDE_METHOD_LABELS[payment.method]}
      subtitle={[formatDayAndTime(payment.createdAt), payment.note].filter(Boolean).join('\n')}
      subtitleLineCount={6}
      leading={<IconTile icon="edit-note" tone="neutral" />}
      value={amount}
      caption={canRemove ? 'Tap to remove' : 'Recorded'}
      onPress={canRemove ? confirmRemoval : undefined}
    />
  );
}

export function InvoicePayments({ invoice }: { invoice: Invoice }): ReactNode {
  const { payments, outsidePayments } = invoice;
  if (payments.length + outsidePayments.length === 0) return null;
  return (
    <Section title="Payments">
      <ListCard>
        {payments.map((payment) => (
          <OnlinePaymentRow key={payment.id} payment={payment} />
        ))}
        {outsidePayments.map((payment) => (
          <OutsidePaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </ListCard>
    </Section>
  );
}
