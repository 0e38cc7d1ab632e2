import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useReference } from '../../hooks';
import { CountryField, CurrencyField, TextField } from '../form';

export interface NewBusinessValues {
  businessName: string;
  country: string;
  currency: string;
}

/** Choosing a country selects its currency, which the user can then change. */
export function NewBusinessFields<Values extends NewBusinessValues>(props: {
  form: UseFormReturn<Values>;
}): ReactNode {
  // react-hook-form cannot resolve field names against a generic `Values`.
  const { control, setValue } = props.form as unknown as UseFormReturn<NewBusinessValues>;
  const { countries } = useReference();

  function suggestCurrency(countryCode: string): void {
    const country = countries.find(({ code }) => code === countryCode);
    if (country) setValue('currency', country.currency, { shouldValidate: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="businessName"
        label="Business name"
        icon="storefront"
        autoCapitalize="words"
        required="Enter your business name."
      />
      <CountryField
        control={control}
        name="country"
        label="Country"
        required="Choose a country."
        onSelect={suggestCurrency}
      />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        hint="You can get paid in other currencies too."
        required="Choose a currency."
      />
    </>
  );
}
