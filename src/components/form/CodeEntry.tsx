import { useRef, useState, type ReactNode } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../services/api/ApiError';
import { createStyles, radii, spacing, typography, useTheme } from '../../theme';
import { formatCountdown } from '../../utils/dates';
import { maskEmail } from '../../utils/text';
import { Spinner, Stack, Text, TextButton } from '../ui';
import { FieldError } from './Field';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 60_000;

interface CodeEntryProps {
  email: string;
  /** Called on the sixth digit. A rejection's message is shown and the boxes are cleared. */
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
}

export function CodeEntry({ email, onSubmit, onResend }: CodeEntryProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const [error, setError] = useState<string>();
  const [isPending, setIsPending] = useState(false);
  const [resendAt, setResendAt] = useState(() => Date.now() + RESEND_DELAY_MS);
  const secondsUntilResend = useCountdown(resendAt);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isPending) return;
    setError(undefined);
    setIsPending(true);
    try {
      await request();
    } catch (requestError) {
      setError(getErrorMessage(requestError));
      inputRef.current?.clear();
      inputRef.current?.focus();
    } finally {
      setIsPending(false);
    }
  }

  async function resendCode(): Promise<void> {
    await onResend();
    inputRef.current?.clear();
    setResendAt(Date.now() + RESEND_DELAY_MS);
  }

  return (
    <Stack gap="lg">
      <Text color="textSubtle" align="center">
        Enter the 6-digit code sent to <Text variant="strong">{maskEmail(email)}</Text>
      </Text>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        focusColor={colors.brand}
        onFilled={(code) => runRequest(() => onSubmit(code))}
        textInputProps={{ accessibilityLabel: 'Code' }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: error ? { ...styles.box, ...styles.invalidBox } : styles.box,
          pinCodeTextStyle: styles.digit,
        }}
      />
      <FieldError message={error} align="center" />
      {isPending ? (
        <Spinner />
      ) : (
        <TextButton
          label={
            secondsUntilResend > 0
              ? `Send a new code in ${formatCountdown(secondsUntilResend)}`
              : 'Send a new code'
          }
          disabled={secondsUntilResend > 0}
          onPress={() => runRequest(resendCode)}
        />
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    height: 56,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  invalidBox: { borderColor: colors.danger },
  digit: { ...typography.title, color: colors.text },
}));
