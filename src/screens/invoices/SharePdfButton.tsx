import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Spinner } from '../../components/ui';
import { useIsOnline, useShareDownload } from '../../hooks';
import type { Invoice } from '../../services/api';
import { sizes } from '../../theme';

export function SharePdfButton({ invoice }: { invoice: Invoice }): ReactNode {
  const isOnline = useIsOnline();
  const { share, isPending } = useShareDownload();
  if (isPending) {
    return (
      <View style={styles.spinner}>
        <Spinner />
      </View>
    );
  }
  return (
    <IconButton
      icon="picture-as-pdf"
      label="Share PDF"
      disabled={!isOnline}
      onPress={() =>
        share({
          path: `invoices/${invoice.id}/pdf`,
          fileName: `${invoice.number ?? 'draft-invoice'}.pdf`,
          mimeType: 'application/pdf',
        })
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget, alignItems: 'center' } });
