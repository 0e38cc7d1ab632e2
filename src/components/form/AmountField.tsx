import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { createStyles, fonts, spacing, useTheme } from '../../theme';
import { Row, Stack, Text, useFittedFontSize } from '../ui';
import { FieldError } from './Field';
import { Input } from './TextField';
import { useAmountField, type AmountFieldProps } from './useAmountField';

const MAX_AMOUNT_TEXT_LENGTH = 30;

function joinHints(...hints: (string | undefined)[]): string {
  return hints.filter(Boolean).join(' · ');
}

export function AmountField<Values extends FieldValues>(props: AmountFieldProps<Values> & { onSubmit?: () => void }): ReactNode {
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

/** The centred amount of a screen whose main input is the amount. */
export function LargeAmountField<Values extends FieldValues>(props: AmountFieldProps<Values>): ReactNode {
  const { label, hint, disabled, autoFocus } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { symbol, error, formattedAmount, inputProps } = useAmountField(props);
  const visibleText = inputProps.value || inputProps.placeholder;
  const { fontSize, onLayout } = useFittedFontSize('hero', symbol.length + visibleText.length + 2);
  const textStyle = [styles.text, { fontSize }];
  return (
    <Stack gap="xxs" onLayout={onLayout} style={styles.field}>
      <Text variant="label" align="center">
        {label}
      </Text>
      <Row gap="xxs" justify="center">
        <Text variant="hero" aria-hidden allowFontScaling={false} style={textStyle}>
          {symbol}
        </Text>
        <View>
          {/* Invisible copy of the text, which gives the input the width of its content. */}
          <Text variant="hero" aria-hidden allowFontScaling={false} numberOfLines={1} style={[textStyle, styles.sizer]}>
            {visibleText}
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
            style={[textStyle, styles.input]}
          />
        </View>
      </Row>
      {error ? (
        <FieldError message={error} align="center" />
      ) : (
        formattedAmount && (
          <Text variant="strong" color="textSubtle" align="center">
            {formattedAmount}
          </Text>
        )
      )}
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
  text: { fontFamily: fonts.extraBold, letterSpacing: -1, color: colors.text },
  sizer: { minWidth: 44, paddingRight: spacing.sm, opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
}));
