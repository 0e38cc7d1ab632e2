import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles, fonts, spacing, useTheme } from '../../theme';
import { FittedText, Row, Stack, Text, useFittedFontSize } from '../ui';
import { FieldError } from './Field';
import { Input } from './TextField';
import { useAmountField, type AmountFieldProps } from './useAmountField';

const MAX_AMOUNT_TEXT_LENGTH = 30;

function joinHints(...hints: (string | undefined)[]): string | undefined {
  return hints.filter(Boolean).join(' · ') || undefined;
}

export function AmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values> & { onSubmit?: () => void },
): ReactNode {
  const { label, hint, disabled, autoFocus, onSubmit } = props;
  const { symbol, error, formattedAmount, inputProps } = useAmountField(props);
  return (
    <Input
      {...inputProps}
      label={label}
      hint={joinHints(formattedAmount, hint)}
      error={error}
      disabled={disabled}
      autoFocus={autoFocus}
      onSubmit={onSubmit}
      maxLength={MAX_AMOUNT_TEXT_LENGTH}
      leading={
        <Text variant="button" color="textSubtle" aria-hidden>
          {symbol}
        </Text>
      }
    />
  );
}

/**
 * The centred amount of a screen whose main input is the amount. While it has focus it shows the
 * typed text, with the parsed amount beside the label; otherwise it shows the parsed amount.
 */
export function LargeAmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values>,
): ReactNode {
  const { label, hint, disabled, autoFocus } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { symbol, error, formattedAmount, amountParts, inputProps } = useAmountField(props);
  const typedText = inputProps.value || inputProps.placeholder;
  const { fontSize, onLayout } = useFittedFontSize('hero', symbol.length + typedText.length + 2);
  const textStyle = [styles.text, { fontSize }];
  const isFormatted = !isFocused && amountParts !== undefined;
  return (
    <Stack gap="xxs" onLayout={onLayout} style={styles.field}>
      <Text variant="label" align="center">
        {label}
        {isFocused && formattedAmount && (
          <Text variant="label" style={styles.parsedAmount}>{` · ${formattedAmount}`}</Text>
        )}
      </Text>
      <Row gap="xxs" justify="center">
        <Text
          variant="hero"
          aria-hidden
          allowFontScaling={false}
          style={[textStyle, isFormatted && styles.invisible]}
        >
          {symbol}
        </Text>
        <View>
          {/* Gives the input the width of its text. */}
          <Text
            variant="hero"
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[textStyle, styles.sizer, styles.invisible]}
          >
            {typedText}
          </Text>
          <TextInput
            {...inputProps}
            aria-label={label}
            accessibilityHint={error ?? formattedAmount}
            editable={!disabled}
            autoFocus={autoFocus}
            allowFontScaling={false}
            maxLength={MAX_AMOUNT_TEXT_LENGTH}
            placeholderTextColor={colors.inactive}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              inputProps.onBlur();
            }}
            style={[textStyle, styles.input, isFormatted && styles.coveredInput]}
          />
        </View>
        {isFormatted && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
            <FittedText
              variant="hero"
              align="center"
              text={amountParts.symbol + amountParts.integer}
              suffix={amountParts.fraction}
            />
          </View>
        )}
      </Row>
      <FieldError message={error} align="center" />
      {hint && (
        <Text variant="secondary" align="center">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  field: { paddingVertical: spacing.sm },
  parsedAmount: { textTransform: 'none' },
  text: { fontFamily: fonts.extraBold, letterSpacing: -1, color: colors.text },
  sizer: { minWidth: 44, paddingRight: spacing.sm },
  invisible: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
  // iOS does not deliver touches to a view with an opacity of 0.
  coveredInput: { color: colors.transparent },
  cover: { justifyContent: 'center', pointerEvents: 'none' },
}));
