import type { ReactNode } from 'react';
import { QrCodeCard, Receipt } from '../../components/common';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { Banner, ListCard, Money, Stack, Text } from '../../components/ui';
import { usePermissions } from '../../hooks';
import type { QuickCharge, Transaction } from '../../services/api';

const RESULTS = {
  paid: { icon: 'check', tone: 'brand', title: 'Paid' },
  cancelled: { icon: 'block', tone: 'neutral', title: 'Charge cancelled' },
  expired: { icon: 'schedule', tone: 'warning', title: 'This code has expired' },
} as const;

function AttemptBanner({ payment }: { payment: Transaction | null }): ReactNode {
  if (payment?.status === 'pending') {
    return (
      <Banner
        tone="info"
        icon="hourglass-top"
        title="Your customer is paying"
        message="This screen changes as soon as the money arrives."
      />
    );
  }
  if (payment?.status === 'failed') {
    return (
      <Banner
        tone="danger"
        icon="error-outline"
        title="Their payment failed"
        message={`${payment.failureReason} They can try again with the same code.`}
      />
    );
  }
  if (payment?.requiresRefund) {
    return (
      <Banner
        icon="warning"
        title="A different amount arrived"
        message="This charge is still unpaid. Refund or keep that payment in Transactions."
      />
    );
  }
  return (
    <Banner
      tone="brand"
      icon="qr-code-scanner"
      title="Waiting for payment"
      message="Ask your customer to scan the code with their camera."
    />
  );
}

export function QuickChargeContent({ charge }: { charge: QuickCharge }): ReactNode {
  const { status, description, payment } = charge;
  const canViewPayments = usePermissions().hasPermission('payment.view');
  if (status !== 'open') {
    return (
      <Receipt {...RESULTS[status]} amount={charge} subtitle={description ?? undefined}>
        {payment && canViewPayments && (
          <ListCard>
            <TransactionRow transaction={payment} />
          </ListCard>
        )}
      </Receipt>
    );
  }
  return (
    <>
      <AttemptBanner payment={payment} />
      <QrCodeCard label="Link" value={charge.url}>
        <Stack gap="xxs">
          <Money amountMinor={charge.amountMinor} currency={charge.currency} align="center" />
          {description && (
            <Text variant="secondary" align="center">
              {description}
            </Text>
          )}
        </Stack>
      </QrCodeCard>
    </>
  );
}
