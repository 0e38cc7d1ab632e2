import type { ReactNode } from 'react';
import { EmptyState, ErrorState, Screen } from '../../components/common';
import { useAppNavigation, useDeviceServices, usePermissions, useToast } from '../../hooks';
import { useNfcState } from '../../hooks/useTapToPay';
import type { ScreenProps } from '../../types/routes';
import { TapAmountForm } from './TapAmountForm';

function UnsupportedState(): ReactNode {
  const navigation = useAppNavigation();
  const canCharge = usePermissions().hasPermission('payment_link.manage');
  const action = {
    label: 'Show a QR code instead',
    onPress: () => navigation.replace('QuickCharge'),
  };
  return (
    <EmptyState
      icon="mobile-off"
      tone="neutral"
      title="Not supported on this device"
      message="Tap to Pay needs an Android phone with NFC."
      action={canCharge ? action : undefined}
    />
  );
}

function NfcOffState(): ReactNode {
  const { nfc } = useDeviceServices();
  const showToast = useToast();
  const openSettings = (): Promise<void> =>
    nfc.openSettings().catch(() => showToast('Open Settings and search for NFC.', 'error'));
  return (
    <EmptyState
      icon="nfc"
      tone="warning"
      title="Turn on NFC"
      message="Your phone reads cards with NFC, which is off. Turn it on, then come back here."
      action={{ label: 'Open NFC settings', icon: 'settings', onPress: openSettings }}
    />
  );
}

export default function TapToPayScreen({ route }: ScreenProps<'TapToPay'>): ReactNode {
  const query = useNfcState();
  const nfcState = query.data;
  if (nfcState === 'on')
    return <TapAmountForm initialAmountMinor={route.params?.amountMinor ?? 0} />;
  return (
    <Screen title="Tap to Pay" background="card">
      {nfcState === 'unsupported' && <UnsupportedState />}
      {nfcState === 'off' && <NfcOffState />}
      {!nfcState && query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
    </Screen>
  );
}
