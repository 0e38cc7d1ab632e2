import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from './useFormSubmit';

interface CodeRequests<Values> {
  sendCode: (values: Values) => Promise<unknown>;
  verifyCode: (values: Values, code: string) => Promise<unknown>;
}

interface CodeStep {
  /** Validates the form and requests the code. */
  submit: () => Promise<void>;
  /** The handlers of `CodeScreen` once the code is sent, and null while the form is shown. */
  codeProps: {
    onSubmit: (code: string) => Promise<unknown>;
    onResend: () => Promise<unknown>;
    onBack: () => void;
  } | null;
}

/** Runs a form whose submission is confirmed by an emailed code. */
export function useCodeStep<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { sendCode, verifyCode }: CodeRequests<Values>,
): CodeStep {
  const [submittedValues, setSubmittedValues] = useState<Values | null>(null);
  const submit = useFormSubmit(form, async (values) => {
    await sendCode(values);
    setSubmittedValues(values);
  });
  return {
    submit,
    codeProps: submittedValues && {
      onSubmit: (code) => verifyCode(submittedValues, code),
      onResend: () => sendCode(submittedValues),
      onBack: () => setSubmittedValues(null),
    },
  };
}
