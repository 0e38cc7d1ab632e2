import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EmptyState } from '../../components/common';
import { Spinner, Text } from '../../components/ui';
import { useDeviceServices } from '../../hooks';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { ScanNoticeSheet } from './ScanNoticeSheet';
import { useScanHandler } from './useScanHandler';

const FRAME_SIZE = 208;
const FRAME_CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

/** Requires a back camera and its permission. */
export function Viewfinder(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { camera, crashReporter } = useDeviceServices();
  const { handleScan, isPaused, notice, resume } = useScanHandler();
  const [hasFailed, setHasFailed] = useState(false);
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  function handleError(error: Error): void {
    crashReporter.recordError(error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="error-outline"
        tone="danger"
        title="The camera stopped"
        message="Close any other app that is using it."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <>
      <View style={styles.preview}>
        <camera.QrScanner
          isActive={isScreenFocused && isAppActive && !isPaused}
          onScan={handleScan}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
        {isPaused && !notice ? (
          <Spinner size="large" />
        ) : (
          <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100" aria-hidden>
            <Path
              d={FRAME_CORNERS_PATH}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.4}
              strokeLinecap="round"
            />
          </Svg>
        )}
      </View>
      <Text color="textSubtle" align="center" style={styles.instruction}>
        Point at a business, payment or terminal code
      </Text>
      <ScanNoticeSheet notice={notice} onClose={resume} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    flex: 1,
    minHeight: FRAME_SIZE + spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.field,
  },
  instruction: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
