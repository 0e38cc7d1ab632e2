import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { FieldError } from '../form/Field';
import { Icon, Row, Spinner, Stack, Text, Touchable } from '../ui';

export const PIN_LENGTH = 4;

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps {
  /** Called on the last digit, after which the entry is cleared. */
  onComplete: (pin: string) => void;
  onBiometricPress?: () => void;
  error?: string;
  isPending?: boolean;
  disabled?: boolean;
}

export function PinPad({
  onComplete,
  onBiometricPress,
  error,
  isPending = false,
  disabled = false,
}: PinPadProps): ReactNode {
  const styles = useStyles();
  const [digits, setDigits] = useState('');

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  function renderKey(label: string, onPress: () => void, icon?: ReactNode): ReactNode {
    return (
      <Touchable
        key={label}
        aria-label={label}
        disabled={disabled || isPending}
        onPress={onPress}
        style={[styles.key, disabled && styles.disabledKey]}
      >
        {icon ?? (
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      <Stack gap="sm" style={styles.status}>
        {isPending ? (
          <Spinner />
        ) : (
          <Row
            accessible
            role="img"
            aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
            aria-live="polite"
            gap="lg"
            justify="center"
          >
            {Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
            ))}
          </Row>
        )}
        <FieldError message={error} align="center" />
      </Stack>
      {DIGIT_ROWS.map((row) => (
        <Row key={row} gap="sm">
          {[...row].map((digit) => renderKey(digit, () => appendDigit(digit)))}
        </Row>
      ))}
      <Row gap="sm">
        {onBiometricPress ? (
          renderKey(
            'Use biometrics',
            onBiometricPress,
            <Icon name="fingerprint" size={28} color="brand" />,
          )
        ) : (
          <View style={styles.gap} />
        )}
        {renderKey('0', () => appendDigit('0'))}
        {renderKey('Delete', () => setDigits(digits.slice(0, -1)), <Icon name="backspace" />)}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  status: { minHeight: 48, paddingTop: spacing.xs },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.inactive,
  },
  filledDot: { borderColor: colors.brand, backgroundColor: colors.brand },
  key: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.field,
  },
  disabledKey: { opacity: 0.4 },
  gap: { flex: 1 },
}));
