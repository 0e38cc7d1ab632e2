import type { MobileNetwork, PreviewTopUpData, TopUpBatch, TopUpCountry } from '../../services/api';

interface RecipientValues {
  phone: string;
  networkCode: string;
  /** '' for airtime. */
  bundleCode: string;
  /** The airtime amount. A bundle has its own price. */
  amountMinor: number;
}

export interface TopUpValues {
  country: string;
  items: RecipientValues[];
}

type ItemRequest = PreviewTopUpData['body']['items'][number];

export const EMPTY_RECIPIENT: RecipientValues = {
  phone: '',
  networkCode: '',
  bundleCode: '',
  amountMinor: 0,
};

export function listBundles(country: TopUpCountry, networkCode: string): MobileNetwork['bundles'] {
  return country.networks.find(({ code }) => code === networkCode)?.bundles ?? [];
}

/** Returns the network that first issued the prefix of `phone`. The number may have been ported. */
export function suggestNetworkCode(phone: string, country: TopUpCountry): string | undefined {
  const nationalDigits = phone
    .replace(/\D/g, '')
    .replace(new RegExp(`^(0*${country.callingCode})?0*`), '');
  return country.networks.find(({ prefixes }) =>
    prefixes.some((prefix) => nationalDigits.startsWith(prefix)),
  )?.code;
}

export function createItemRequest(values: RecipientValues, country: TopUpCountry): ItemRequest {
  const { phone, networkCode, bundleCode, amountMinor } = values;
  if (!bundleCode) return { phone, networkCode, kind: 'airtime', amountMinor };
  const bundle = listBundles(country, networkCode).find(({ code }) => code === bundleCode);
  return { phone, networkCode, kind: 'data', bundleCode, amountMinor: bundle?.priceMinor ?? 0 };
}

export function createValuesFromBatch(batch: TopUpBatch, mode: 'retry' | 'repeat'): TopUpValues {
  const items = batch.items.filter(({ status }) => mode === 'repeat' || status === 'failed');
  return {
    country: batch.country,
    items: items.map(({ nationalPhone, networkCode, bundleCode, amountMinor }) => ({
      phone: nationalPhone,
      networkCode,
      bundleCode: bundleCode ?? '',
      amountMinor: bundleCode ? 0 : amountMinor,
    })),
  };
}
