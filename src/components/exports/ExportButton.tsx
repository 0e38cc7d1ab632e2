import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates, useIsOnline, useShareDownload, useToast } from '../../hooks';
import { sizes } from '../../theme';
import { IconButton, Spinner } from '../ui';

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

  return download.isPending ? (
    <View style={styles.spinner}>
      <Spinner />
    </View>
  ) : (
    <IconButton icon="ios-share" label="Export as CSV" onPress={shareExport} />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, alignItems: 'center' },
});
