import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useReference } from '../../hooks';
import {
  useBanks,
  usePayoutCountries,
  type BankAccountLookup,
  type BankAccountValues,
} from '../../hooks/useBanks';
import { getErrorMessage, hasErrorCode } from '../../services/api';
import { findAccountNumberError, normalizeAccountNumber } from '../../utils/accountNumber';
import { RailUnavailableBanner } from '../common/RailUnavailableBanner';
import { CountryField, FieldError, SelectField, TextField } from '../form';
import { Banner, CounterpartyCard, Row, Spinner, Text } from '../ui';

function RetryBanner({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: Error;
  onRetry: () => void;
}): ReactNode {
  if (hasErrorCode(error, 'rail_unavailable')) return <RailUnavailableBanner />;
  return (
    <Banner
      icon="error-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function LookupResult({ account, isChecking, error, retry }: BankAccountLookup): ReactNode {
  if (account)
    return (
      <CounterpartyCard
        title="Account holder"
        name={account.accountName}
        description={`${account.bankName} · ${account.currency}`}
        isVerified
      />
    );
  if (isChecking)
    return (
      <Row gap="sm" role="status">
        <Spinner />
        <Text variant="secondary">Checking the name on this account…</Text>
      </Row>
    );
  return (
    error && <RetryBanner title="We couldn’t check this account" error={error} onRetry={retry} />
  );
}

interface BankAccountFieldsProps<Values extends BankAccountValues> {
  form: UseFormReturn<Values>;
  /** From `useBankAccountLookup(form.control)`. Submit only once it has an `account`. */
  lookup: BankAccountLookup;
}

/** Country, bank and account number, followed by the holder's name as the bank reports it. */
export function BankAccountFields<Values extends BankAccountValues>({
  form,
  lookup,
}: BankAccountFieldsProps<Values>): ReactNode {
  // react-hook-form's types are invariant, so a wider form is not assignable to this one.
  const { control, setValue, clearErrors } = form as unknown as UseFormReturn<BankAccountValues>;
  const country = useWatch({ control, name: 'country' });
  const payoutCountries = usePayoutCountries();
  const banks = useBanks(country);
  const currency = useReference().countries.find(({ code }) => code === country)?.currency;
  const notFoundMessage = hasErrorCode(lookup.error, 'bank_account_not_found')
    ? lookup.error.message
    : undefined;

  return (
    <>
      <CountryField
        control={control}
        name="country"
        label="Country"
        codes={payoutCountries}
        required="Choose a country."
        onSelect={(selectedCountry) => selectedCountry !== country && setValue('bankCode', '')}
      />
      <SelectField
        control={control}
        name="bankCode"
        label="Bank"
        icon="account-balance"
        options={banks.data?.items.map(({ code, name }) => ({ value: code, label: name })) ?? []}
        placeholder={banks.isLoading ? 'Loading banks…' : 'Choose a bank'}
        disabled={!banks.data}
        required="Choose a bank."
        onSelect={() => clearErrors('accountNumber')}
      />
      {banks.error && !banks.data && (
        <RetryBanner
          title="We couldn’t load the banks"
          error={banks.error}
          onRetry={() => banks.refetch()}
        />
      )}
      <TextField
        control={control}
        name="accountNumber"
        label={currency === 'EUR' ? 'IBAN' : 'Account number'}
        icon="tag"
        inputMode={currency === 'EUR' ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={50}
        required="Enter the account number."
        validate={(text) => findAccountNumberError(country, normalizeAccountNumber(text))}
      />
      {notFoundMessage ? <FieldError message={notFoundMessage} /> : <LookupResult {...lookup} />}
    </>
  );
}
