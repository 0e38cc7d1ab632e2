import type { ReactNode } from 'react';
import { OUTSIDE_METHOD_LABELS } from '../../components/invoices/invoiceLabels';
import { IconTile, ListCard, ListRow, Section } from '../../components/ui';
import { useDates, useMoneyFormatter, useOpenSubject } from '../../hooks';
import type { Invoice, Transaction } from '../../services/api';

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

export function InvoicePayments({ invoice }: { invoice: Invoice }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { formatDayAndTime } = useDates();
  const { payments, outsidePayments, currency } = invoice;
  if (payments.length + outsidePayments.length === 0) return null;
  return (
    <Section title="Payments">
      <ListCard>
        {payments.map((payment) => (
          <OnlinePaymentRow key={payment.id} payment={payment} />
        ))}
        {outsidePayments.map(({ id, method, note, amountMinor, createdAt }) => (
          <ListRow
            key={id}
            title={OUTSIDE_METHOD_LABELS[method]}
            subtitle={[formatDayAndTime(createdAt), note].filter(Boolean).join('\n')}
            subtitleLineCount={6}
            leading={<IconTile icon="edit-note" tone="neutral" />}
            value={formatMoney(amountMinor, currency)}
            caption="Recorded"
          />
        ))}
      </ListCard>
    </Section>
  );
}
