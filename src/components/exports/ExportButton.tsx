import type { ReactNode } from 'react';
import { useDates, useIsOnline, useShareDownload, useToast } from '../../hooks';
import { IconButton } from '../ui';

interface ExportButtonProps {
  /** Below `exports/`, for example `invoices` or `settlements/{id}` with the id filled in. */
  path: string;
  /** The filters of the list on screen. */
  query?: Record<string, unknown>;
  /** The file name before the date and the extension. Defaults to `path`. */
  fileStem?: string;
}

/** A title bar action that downloads a CSV file and opens the share sheet. */
export function ExportButton({ path, query, fileStem = path }: ExportButtonProps): ReactNode {
  const download = useShareDownload();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { today } = useDates();

  function shareExport(): void {
    if (isOnline) {
      download.share({
        path: `exports/${path}`,
        query,
        fileName: `${fileStem}-${today}.csv`,
        mimeType: 'text/csv',
      });
    } else {
      showToast('Exports need a connection.', 'error');
    }
  }

  return (
    <IconButton
      icon="ios-share"
      label="Export as CSV"
      isLoading={download.isPending}
      onPress={shareExport}
    />
  );
}
