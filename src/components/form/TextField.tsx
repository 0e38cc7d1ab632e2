import { useState, type ReactNode, type Ref } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useTheme } from '../../theme';
import { Icon, IconButton, Row } from '../ui';
import { Field, useFieldStyles, type FieldProps, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

interface InputOptions extends TextInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Called by the return key. Without it, the key moves to the next field. */
  onSubmit?: () => void;
}

/** A controlled text field. Forms use `TextField`. */
export function Input({
  label,
  icon,
  hint,
  error,
  disabled,
  leading,
  trailing,
  onSubmit,
  onBlur,
  ...inputProps
}: FieldProps & InputOptions & { ref?: Ref<TextInput> }): ReactNode {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: TextInputProps = onSubmit
    ? { returnKeyType: 'done', onSubmitEditing: () => onSubmit() }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        gap="sm"
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          disabled && styles.disabled,
        ]}
        aria-disabled={disabled}
      >
        {icon && (
          <View style={inputProps.multiline && styles.multilineIcon}>
            <Icon name={icon} size={20} color="textSubtle" />
          </View>
        )}
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          placeholderTextColor={colors.textSubtle}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...(!inputProps.multiline && returnKeyProps)}
          {...inputProps}
        />
        {trailing}
      </Row>
    </Field>
  );
}

type TextFieldProps<Values extends FieldValues> = FormFieldProps<Values, string> & InputOptions;

export function TextField<Values extends FieldValues>({
  control,
  name,
  required,
  validate,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { value, error, onChange, onBlur, registerInput } = useFormField<Values, string>({
    control,
    name,
    required,
    validate,
  });
  return (
    <Input
      ref={registerInput}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}

/** The server validates the address, so its message is the only one for a malformed email. */
export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField icon="phone" inputMode="tel" autoComplete="tel" {...props} />;
}

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon="lock"
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'visibility-off' : 'visibility'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="textSubtle"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
