import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch, type Control, type Path } from 'react-hook-form';
import {
  listBanks,
  lookUpBankAccount,
  type ListBanksResponse,
  type VerifiedBankAccount,
} from '../services/api';
import { findAccountNumberError, normalizeAccountNumber } from '../utils/accountNumber';
import { useDebouncedValue } from './useDebouncedValue';
import { referenceQueryOptions } from './useReference';
import { useBusinessQuery } from './useScopedQuery';

const LOOKUP_DELAY_MS = 600;

/** The form values that `BankAccountFields` edits. */
export interface BankAccountValues {
  country: string;
  bankCode: string;
  accountNumber: string;
}

export interface BankAccountLookup {
  /** Defined only while it describes the values that the form holds now. */
  account: VerifiedBankAccount | undefined;
  isChecking: boolean;
  error: Error | null;
  retry: () => void;
}

/** The countries whose banks can be paid. */
export function usePayoutCountries(): readonly string[] | undefined {
  return useQuery(referenceQueryOptions).data?.approvedCountries.payouts;
}

export function useBanks(country: string): UseQueryResult<ListBanksResponse> {
  return useBusinessQuery(
    ['banks', country],
    (businessId) => listBanks({ path: { businessId }, query: { country } }),
    { enabled: country !== '' },
  );
}

/** Looks up the holder's name once the form has a complete account and typing has paused. */
export function useBankAccountLookup<Values extends BankAccountValues>(
  control: Control<Values>,
): BankAccountLookup {
  const names = ['country', 'bankCode', 'accountNumber'] as Path<Values>[];
  const [country = '', bankCode = '', typedNumber = '']: readonly string[] = useWatch({
    control,
    name: names,
  });
  const accountNumber = normalizeAccountNumber(typedNumber);
  const hasTypingPaused = useDebouncedValue(accountNumber, LOOKUP_DELAY_MS) === accountNumber;
  const isComplete = bankCode !== '' && !findAccountNumberError(country, accountNumber);
  const body = { country, bankCode, accountNumber };
  const query = useBusinessQuery(
    ['bankAccountLookup', body],
    (businessId) => lookUpBankAccount({ path: { businessId }, body }),
    // Lookups are rate-limited, and the result is a stranger's data: no refetch, no cache.
    { enabled: isComplete && hasTypingPaused, staleTime: 'static', gcTime: 0 },
  );
  return {
    account: query.data,
    isChecking: isComplete && query.isPending && !query.isPaused,
    error: query.error,
    retry: () => void query.refetch(),
  };
}
