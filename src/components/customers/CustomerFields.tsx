import type { ReactNode } from 'react';
import { CountryField, EmailField, PhoneField, TextField } from '../form';
import type { CustomerForm } from './useCustomerForm';

/** Autofill is off, because it would offer the user's own details. */
export function CustomerFields({ form: { control }, submit }: CustomerForm): ReactNode {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        icon="person"
        placeholder="Person or company"
        required="Enter the customer’s name."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <EmailField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        hint="Invoices and reminders go here."
        autoComplete="off"
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        autoComplete="off"
        onSubmit={submit}
      />
      <CountryField control={control} name="country" label="Country" required="Choose a country." />
    </>
  );
}
