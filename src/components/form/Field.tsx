import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { createStyles, fonts, radii, sizes, spacing, typography } from '../../theme';
import type { IconName } from '../../types/icons';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';

export interface FieldProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** Props of a field bound to react-hook-form, whose value at `name` has the type `Value`. */
export interface FormFieldProps<Values extends FieldValues, Value> extends Omit<
  FieldProps,
  'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  /** The message for an empty value. Without it the field is optional. */
  required?: string;
  /** Returns an error message, or undefined for a valid value. Not called for an empty value. */
  validate?: (value: NonNullable<Value>, values: Values) => string | undefined;
}

export function FieldError({ message, align }: { message?: string; align?: 'center' }): ReactNode {
  return (
    message && (
      <Text variant="secondary" color="danger" role="alert" aria-live="polite" align={align}>
        {message}
      </Text>
    )
  );
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <Stack gap="xs" style={styles.field}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : hint && <Text variant="secondary">{hint}</Text>}
    </Stack>
  );
}

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  trailingIcon?: IconName;
  onPress: () => void;
  onClear?: () => void;
  /** The picker that `onPress` opens. */
  children?: ReactNode;
}

/** A field that opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  trailingIcon,
  onPress,
  onClear,
  children,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { label, icon, error, disabled } = fieldProps;
  return (
    <Field {...fieldProps}>
      <Row
        gap="none"
        style={[styles.box, Boolean(error) && styles.invalid, disabled && styles.disabled]}
      >
        <Touchable
          aria-label={`${label}, ${valueText ?? placeholder}`}
          disabled={disabled}
          onPress={onPress}
          style={styles.picker}
        >
          {icon && <Icon name={icon} size={20} color="textSubtle" />}
          <Text variant="input" color={valueText ? 'text' : 'textSubtle'} style={styles.pickerText}>
            {valueText ?? placeholder}
          </Text>
          {trailingIcon && <Icon name={trailingIcon} color="textSubtle" />}
        </Touchable>
        {onClear && valueText && (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            color="textSubtle"
            disabled={disabled}
            onPress={onClear}
          />
        )}
        {children}
      </Row>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  field: { marginTop: spacing.xs },
  label: { marginBottom: spacing.xxs },
  box: {
    minHeight: sizes.field,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.5 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: fonts.medium,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
  multilineIcon: { alignSelf: 'flex-start', marginTop: spacing.md },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  pickerText: { flex: 1 },
}));
