import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { CopyField, QueryScreen, Receipt, ReferenceRow } from '../../components/common';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  Row,
  Section,
  Spinner,
  Stack,
  Text,
} from '../../components/ui';
import {
  useConfirm,
  useDates,
  useDeviceServices,
  useIsOnline,
  useRefreshQueries,
  useToast,
} from '../../hooks';
import { useCancelDeposit, useDeposit } from '../../hooks/useDeposits';
import type { Deposit } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { getStatusAppearance } from '../../utils/transactions';

function PaymentInstructions({ action }: Pick<Deposit, 'action'>): ReactNode {
  return (
    <Card>
      <Stack>
        <Text>
          {action?.type === 'instructions'
            ? action.message
            : 'Finish paying with your provider, then come back here.'}
        </Text>
        {action?.type === 'instructions' &&
          action.details.map(({ label, value }) => (
            <Section key={label} title={label}>
              <CopyField label={label} value={value} />
            </Section>
          ))}
        <Row gap="sm" role="status">
          <Spinner />
          <Stack flex={1}>
            <Text variant="secondary">
              You can leave this screen. We’ll add the money when it arrives.
            </Text>
          </Stack>
        </Row>
      </Stack>
    </Card>
  );
}

function DepositResult({ deposit }: { deposit: Deposit }): ReactNode {
  const { formatDateAndTime } = useDates();
  return (
    <>
      {deposit.failureReason && (
        <Banner
          icon="info"
          title={deposit.failureReason}
          message="If you’ve already paid, we’ll still add the money."
        />
      )}
      <Card>
        <DetailRow label="Method" value={deposit.description} />
        <DetailRow label="Date" value={formatDateAndTime(deposit.occurredAt)} />
        <ReferenceRow reference={deposit.reference} />
      </Card>
    </>
  );
}

export default function DepositScreen({ navigation, route }: ScreenProps<'Deposit'>): ReactNode {
  const { depositId } = route.params;
  const query = useDeposit(depositId);
  const cancel = useCancelDeposit();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { links } = useDeviceServices();
  const refreshQueries = useEffectEvent(useRefreshQueries());
  const hasArrived = query.data?.status === 'success';

  // The money arrives without a request of this app, so no mutation refreshes the balances.
  useEffect(() => {
    if (hasArrived) void refreshQueries();
  }, [hasArrived]);

  async function confirmCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Cancel adding this money?',
      message: 'If you’ve already paid, we’ll still add it.',
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (isConfirmed) cancel.mutate(depositId);
  }

  function openProvider(url: string): void {
    links.openUrl(url).catch(() => showToast('We couldn’t open your browser.', 'error'));
  }

  function renderFooter({ status, action, currency, amountMinor }: Deposit): ReactNode {
    if (status === 'success') return <Button label="Done" onPress={navigation.goBack} />;
    if (status !== 'pending')
      return (
        <Button
          label="Try again"
          onPress={() => navigation.replace('AddMoney', { currency, amountMinor })}
        />
      );
    const link =
      action?.type === 'redirect' ? { label: 'Open payment page', url: action.url } : action?.link;
    return (
      link && (
        <Button label={link.label} icon="open-in-new" onPress={() => openProvider(link.url)} />
      )
    );
  }

  function renderContent(deposit: Deposit): ReactNode {
    const { amountMinor, currency, action } = deposit;
    const status = getStatusAppearance(deposit);
    const isPending = deposit.status === 'pending';
    return (
      <Receipt
        icon={status.icon}
        tone={status.tone}
        amount={{ amountMinor, currency }}
        subtitle={hasArrived ? 'added to your available balance' : undefined}
        status={isPending ? { label: 'Waiting for your money', tone: status.tone } : status}
      >
        {isPending ? <PaymentInstructions action={action} /> : <DepositResult deposit={deposit} />}
        {isPending && (
          <Button
            variant="neutral"
            size="small"
            label="Cancel"
            disabled={!isOnline}
            isLoading={cancel.isPending}
            onPress={confirmCancel}
          />
        )}
      </Receipt>
    );
  }

  return (
    <QueryScreen title="Add money" query={query} renderFooter={renderFooter}>
      {renderContent}
    </QueryScreen>
  );
}
