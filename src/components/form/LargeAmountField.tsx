import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles, fonts, spacing } from '../../theme';
import type { MoneyParts } from '../../utils/money';
import { Stack, Text, useFittedFontSize } from '../ui';
import { FieldError } from './Field';
import { useAmountField, type AmountFieldProps } from './useAmountField';

const FRACTION_SCALE = 0.56;
const CARET_SCALE = 0.78;
/** Leaves room for the symbol, the group separators and the caret. */
const EXTRA_CHARACTER_COUNT = 6;

interface AmountTextProps {
  parts: MoneyParts;
  typedText: string;
  fontSize: number;
  hasCaret: boolean;
}

/** Draws the caret after the last typed character: before, inside or after the fraction. */
function AmountText({ parts, typedText, fontSize, hasCaret }: AmountTextProps): ReactNode {
  const styles = useStyles();
  const typedFractionLength = hasCaret ? (/[.,]\d{0,2}$/.exec(typedText)?.[0].length ?? 0) : 0;
  const heroProps = { variant: 'hero', allowFontScaling: false } as const;
  const fractionStyle = { fontSize: fontSize * FRACTION_SCALE, letterSpacing: 0 };
  return (
    <Text
      {...heroProps}
      align="center"
      color={typedText ? 'text' : 'textSubtle'}
      numberOfLines={1}
      style={{ fontSize }}
    >
      {parts.symbol + parts.integer}
      <Text {...heroProps} style={fractionStyle}>
        {parts.fraction.slice(0, typedFractionLength)}
      </Text>
      {hasCaret && <View style={[styles.caret, { height: fontSize * CARET_SCALE }]} />}
      <Text {...heroProps} color="textSubtle" style={fractionStyle}>
        {parts.fraction.slice(typedFractionLength)}
      </Text>
    </Text>
  );
}

/**
 * The centred amount of a screen whose main input is the amount. The input keeps the text as typed
 * or pasted, because rewriting it moves the native caret and makes a decimal comma ambiguous. The
 * formatted amount is drawn in its place, unless the text is invalid or the caret is inside it.
 */
export function LargeAmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values>,
): ReactNode {
  const { label, hint, disabled, autoFocus } = props;
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [caretIndex, setCaretIndex] = useState(Infinity);
  const { error, formattedAmount, amountParts, inputProps } = useAmountField(props);
  const typedText = inputProps.value;
  const { fontSize, onLayout } = useFittedFontSize(
    'hero',
    typedText.length + EXTRA_CHARACTER_COUNT,
  );
  const isCaretInside = isFocused && caretIndex < typedText.length;
  const isFormatted = amountParts !== undefined && !isCaretInside;
  return (
    <Stack gap="xxs" onLayout={onLayout} style={styles.field}>
      <Text variant="label" align="center">
        {label}
        {isCaretInside && formattedAmount && (
          <Text variant="label" style={styles.parsedAmount}>{` · ${formattedAmount}`}</Text>
        )}
      </Text>
      <View>
        {isFormatted && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.amount]}>
            <AmountText
              parts={amountParts}
              typedText={typedText}
              fontSize={fontSize}
              hasCaret={isFocused}
            />
          </View>
        )}
        <TextInput
          {...inputProps}
          placeholder={undefined}
          aria-label={label}
          accessibilityHint={error ?? formattedAmount}
          editable={!disabled}
          autoFocus={autoFocus}
          allowFontScaling={false}
          onChangeText={(text) => {
            // The selection event may arrive a frame later.
            if (!isCaretInside) setCaretIndex(Infinity);
            inputProps.onChangeText(text);
          }}
          onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.start)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            inputProps.onBlur();
          }}
          style={[styles.input, { fontSize }, isFormatted && styles.hiddenInput]}
        />
      </View>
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
  amount: { justifyContent: 'center' },
  caret: { width: 2, marginLeft: 3, marginRight: 1, backgroundColor: colors.brand },
  input: {
    minHeight: 56,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.extraBold,
    letterSpacing: -1,
    color: colors.text,
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  hiddenInput: { opacity: 0.02, color: colors.transparent },
}));
