import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useCopyText } from '../../hooks';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Card, Icon, Text, Touchable } from '../ui';

const QR_CODE_SIZE = 188;

interface CopyFieldProps {
  /** Names the value in "Copy link" and "Link copied". */
  label: string;
  value: string;
  /** Defaults to `value` without a URL scheme. */
  displayText?: string;
}

export function CopyField({
  label,
  value,
  displayText = value.replace(/^https?:\/\//, ''),
}: CopyFieldProps): ReactNode {
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Touchable
      aria-label={`Copy ${label.toLowerCase()}`}
      accessibilityHint={displayText}
      onPress={() => copyText(value, label)}
      style={styles.copyField}
    >
      <Text numberOfLines={1} ellipsizeMode="middle" style={styles.copyText}>
        {displayText}
      </Text>
      <Icon name="content-copy" size={20} color="brand" />
    </Touchable>
  );
}

interface QrCodeCardProps extends CopyFieldProps {
  /** The code's contents, where they differ from the copied `value`. */
  encodedValue?: string;
  children?: ReactNode;
}

/** `children` appear above the code. The code is dark on white in both themes, for scanners. */
export function QrCodeCard({ children, encodedValue, ...copyProps }: QrCodeCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {children}
      <View accessible role="img" aria-label="QR code" style={styles.quietZone}>
        <QRCode
          value={encodedValue ?? copyProps.value}
          size={QR_CODE_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <CopyField {...copyProps} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm },
  quietZone: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.qrBackground,
  },
  copyField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  copyText: { flex: 1 },
}));
