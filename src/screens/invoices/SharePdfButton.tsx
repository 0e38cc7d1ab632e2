import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui';
import { useIsOnline, useShareDownload } from '../../hooks';
import type { Invoice } from '../../services/api';

export function SharePdfButton({ invoice }: { invoice: Invoice }): ReactNode {
  const isOnline = useIsOnline();
  const { share, isPending } = useShareDownload();
  return (
    <IconButton
      icon="picture-as-pdf"
      label="Share PDF"
      isLoading={isPending}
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
