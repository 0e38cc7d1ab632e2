import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { EmailField, PasswordField } from '../form';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  hint?: string;
  onSubmit?: () => void;
}

export function AccountEmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  return <EmailField label="Email" required="Enter your email." {...props} />;
}

export function CurrentPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  return <PasswordField label="Password" required="Enter your password." {...props} />;
}

export function NewPasswordField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>,
): ReactNode {
  return (
    <PasswordField
      label="Password"
      autoComplete="new-password"
      hint="At least 8 characters."
      required="Choose a password."
      {...props}
    />
  );
}
