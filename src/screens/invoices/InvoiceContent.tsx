import type { ReactNode } from 'react';
import { InvoiceTotalRows } from '../../components/invoices/InvoiceTotalRows';
import { ItemRow } from '../../components/invoices/ItemRow';
import { Avatar, Card, DetailRow, Divider, ListCard, ListRow, Text } from '../../components/ui';
import { useAppNavigation, useMoneyFormatter, usePermissions } from '../../hooks';
import type { Invoice } from '../../services/api';
import { isUnpaid } from '../../utils/invoices';

/** The customer, lines, totals and note, as the customer sees them. */
export function InvoiceContent({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { hasPermission } = usePermissions();
  const { customerId, customerName, currency, amountPaidMinor, refundedMinor } = invoice;
  return (
    <>
      <ListCard>
        <ListRow
          title={customerName}
          subtitle={invoice.customerEmail ?? invoice.customerPhone}
          subtitleLineCount={1}
          leading={<Avatar name={customerName} />}
          onPress={
            hasPermission('customer.view')
              ? () => navigation.navigate('CustomerDetail', { customerId })
              : undefined
          }
        />
      </ListCard>
      <Card title="Items">
        {invoice.items.map((item, index) => (
          <ItemRow key={index} item={item} currency={currency} />
        ))}
        <Divider isDashed />
        <InvoiceTotalRows invoice={invoice} />
        {amountPaidMinor > 0 && (
          <DetailRow
            label="Amount paid"
            value={formatMoney(amountPaidMinor, currency)}
            valueColor="brand"
          />
        )}
        {amountPaidMinor > 0 && isUnpaid(invoice) && (
          <DetailRow label="Amount due" value={formatMoney(invoice.balanceMinor, currency)} />
        )}
        {refundedMinor > 0 && (
          <DetailRow label="Refunded" value={formatMoney(refundedMinor, currency)} />
        )}
        {invoice.allowsPartPayments && !invoice.closedAt && (
          <DetailRow label="Part payments" value="Allowed" />
        )}
      </Card>
      {invoice.note && (
        <Card title="Note">
          <Text>{invoice.note}</Text>
        </Card>
      )}
    </>
  );
}
