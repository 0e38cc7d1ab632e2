import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getReference, type Currency, type GetReferenceResponse } from '../services/api';
import { formatMoney } from '../utils/money';

const REFERENCE_STALE_TIME_MS = 60 * 60 * 1000;

export const referenceQueryOptions = queryOptions({
  queryKey: ['reference'],
  queryFn: async () => (await getReference()).data,
  staleTime: REFERENCE_STALE_TIME_MS,
});

interface Reference extends Pick<
  GetReferenceResponse,
  'currencies' | 'countries' | 'isRailAvailable' | 'publicUrl'
> {
  getCurrency: (code: string) => Currency;
  getCountryName: (code: string) => string;
}

/** Currencies and countries. Signed-in screens always have them; before that they can be empty. */
export function useReference(): Reference {
  const { data } = useQuery(referenceQueryOptions);
  return useMemo(() => {
    const { currencies = [], countries = [], isRailAvailable = true, publicUrl = '' } = data ?? {};
    return {
      currencies,
      countries,
      isRailAvailable,
      publicUrl,
      getCurrency(code) {
        const currency = currencies.find((candidate) => candidate.code === code);
        if (!currency) throw new Error(`Currency code "${code}" is not in the reference data`);
        return currency;
      },
      getCountryName: (code) => countries.find((country) => country.code === code)?.name ?? code,
    };
  }, [data]);
}

/** With `isSigned`, a positive amount gets a plus sign. A negative one always has a minus sign. */
export type FormatMoney = (
  amountMinor: number,
  currencyCode: string,
  options?: { isSigned?: boolean },
) => string;

export function useMoneyFormatter(): FormatMoney {
  const { getCurrency } = useReference();
  return (amountMinor, currencyCode, { isSigned = false } = {}) =>
    (isSigned && amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, getCurrency(currencyCode));
}
