import type { ReactNode } from 'react';
import { ReferenceRow } from '../../components/common';
import { Card, DetailRow } from '../../components/ui';
import { SUBJECT_ROUTES } from '../../constants/subjects';
import { PAYMENT_METHOD_LABELS } from '../../constants/transactions';
import { useBusiness, useDates, useOpenSubject, usePermissions } from '../../hooks';
import type { Permission, Subject, TransactionDetail } from '../../services/api';
import { getDirection } from '../../utils/transactions';

/** The record that `sourceId` refers to, by a payment's source or by the transaction's type. */
const SOURCE_RECORDS: Record<string, { type: Subject['type']; permission?: Permission }> = {
  invoice: { type: 'invoice', permission: 'invoice.view' },
  link: { type: 'payment_link', permission: 'payment.view' },
  pos: { type: 'terminal', permission: 'location.view' },
  refund: { type: 'transaction' },
  settlement: { type: 'settlement', permission: 'settlement.view' },
  withdrawal: { type: 'transfer' },
  transfer_out: { type: 'transfer' },
  top_up: { type: 'top_up_batch', permission: 'top_up.create' },
};

interface FactsProps {
  transaction: TransactionDetail;
}

function SourceRow({ transaction }: FactsProps): ReactNode {
  const { type, source, sourceId, description } = transaction;
  const openSubject = useOpenSubject();
  const { hasPermission } = usePermissions();
  const record = SOURCE_RECORDS[type === 'payment' && source ? source : type];
  const canOpen =
    sourceId && record && SUBJECT_ROUTES[record.type] && hasPermission(record.permission);
  return (
    <DetailRow
      label={type === 'payment' ? 'For' : 'Details'}
      value={description}
      onPress={canOpen ? () => openSubject({ type: record.type, id: sourceId }) : undefined}
    />
  );
}

/** The part of the detail that a shared receipt shows. */
export function TransactionFacts({ transaction }: FactsProps): ReactNode {
  const { type, method, payerEmail, locationName, reference, failureCode } = transaction;
  const { formatDateAndTime } = useDates();
  const business = useBusiness();
  return (
    <Card>
      <DetailRow label={getDirection(transaction) === 'in' ? 'To' : 'From'} value={business.name} />
      {type !== 'deposit' && <SourceRow transaction={transaction} />}
      {payerEmail && <DetailRow label="Payer" value={payerEmail} />}
      {method && <DetailRow label="Method" value={PAYMENT_METHOD_LABELS[method]} />}
      {locationName && <DetailRow label="Location" value={locationName} />}
      <DetailRow label="Date" value={formatDateAndTime(transaction.occurredAt)} />
      {type === 'payment' && failureCode && <DetailRow label="Reason code" value={failureCode} />}
      <ReferenceRow reference={reference} />
    </Card>
  );
}
