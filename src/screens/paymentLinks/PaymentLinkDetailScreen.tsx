import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { QrCodeCard, QueryScreen } from '../../components/common';
import { RailUnavailableBanner } from '../../components/common/RailUnavailableBanner';
import { RecentTransactionRows } from '../../components/transactions/RecentTransactionRows';
import { Button, IconButton, Money, Stack, StatusBadge, Text } from '../../components/ui';
import { usePermissions } from '../../hooks';
import { usePaymentLink } from '../../hooks/usePaymentLinks';
import type { PaymentLink } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { getLinkStatus, hasReachedUsageLimit } from './linkStatus';
import { LinkUsageCard } from './LinkUsageCard';
import { useShareUrl } from './useShareUrl';

function LinkHeading({ link }: { link: PaymentLink }): ReactNode {
  const { title, amountMinor, currency, locationName } = link;
  const details = [amountMinor === null && `Any amount in ${currency}`, locationName].filter(
    Boolean,
  );
  return (
    <Stack gap="xxs">
      <Text variant="section" align="center">
        {title}
      </Text>
      {amountMinor !== null && (
        <Money amountMinor={amountMinor} currency={currency} align="center" />
      )}
      {details.length > 0 && (
        <Text variant="secondary" align="center">
          {details.join(' · ')}
        </Text>
      )}
      {!link.isActive && (
        <Stack align="center">
          <StatusBadge {...getLinkStatus(link)} />
        </Stack>
      )}
    </Stack>
  );
}

export default function PaymentLinkDetailScreen({
  route,
  navigation,
}: ScreenProps<'PaymentLinkDetail'>): ReactNode {
  const { linkId } = route.params;
  const query = usePaymentLink(linkId, { isPolling: useIsFocused() });
  const { hasPermission } = usePermissions();
  const canManage = hasPermission('payment_link.manage');
  const shareUrl = useShareUrl();
  const openEditor = (): void => navigation.navigate('PaymentLinkEditor', { linkId });

  function renderFooter(link: PaymentLink): ReactNode {
    if (canManage && hasReachedUsageLimit(link))
      return <Button variant="secondary" label="Raise the limit" onPress={openEditor} />;
    return (
      <Button
        label="Share link"
        icon="ios-share"
        disabled={!link.isActive}
        onPress={() => shareUrl({ ...link, purpose: link.title })}
      />
    );
  }

  return (
    <QueryScreen
      title="Payment link"
      query={query}
      renderActions={() =>
        canManage && <IconButton icon="edit" label="Edit link" onPress={openEditor} />
      }
      renderFooter={renderFooter}
    >
      {(link) => (
        <>
          <RailUnavailableBanner />
          <QrCodeCard label="Link" value={link.url}>
            <LinkHeading link={link} />
          </QrCodeCard>
          <LinkUsageCard link={link} />
          {hasPermission('payment.view') && (
            <RecentTransactionRows
              // Each new use is a new payment, which the remount fetches at once.
              key={link.uses}
              title="Payments"
              listTitle={link.title}
              filters={{ sourceId: linkId, status: ['success', 'refunded'] }}
              emptyMessage="Payments through this link appear here as they arrive."
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
