import { parsePhoneNumberFromString, parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { getCountryName } from '../common/countries.js';
import { formatAmount } from '../common/currencies.js';
import { parsePhoneNumber } from '../common/phone-number.js';
import { Problem, type FieldError } from '../common/problem.js';
import { sumAmounts } from '../portable/money-math.js';
import { TOP_UP_CATALOGUE, type TopUpCountry } from '../pricing/top-up-catalogue.js';
import type { BatchInput, BatchPlan, ItemInput, PlannedItem } from './top-ups.schemas.js';

/** @param phone A valid number in E.164 form. */
export function formatNationalPhone(phone: string): string {
  return parsePhoneNumberWithError(phone).formatNational();
}

/** Returns `text` in E.164 form if it is a mobile number of `country`. */
function parseMobileNumber(text: string, country: TopUpCountry): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(parsePhoneNumber(text, country.code) ?? '');
  const isLocalMobile = phoneNumber?.country === country.code && phoneNumber.getType() === 'MOBILE';
  return isLocalMobile ? phoneNumber.number : undefined;
}

function findAirtimeError(amountMinor: number, country: TopUpCountry): string | undefined {
  const { minAirtimeMinor, maxAirtimeMinor, currency } = country;
  return amountMinor < minAirtimeMinor || amountMinor > maxAirtimeMinor
    ? `Enter between ${formatAmount(minAirtimeMinor, currency)} and ${formatAmount(maxAirtimeMinor, currency)}.`
    : undefined;
}

/** Returns the item, or the errors of its fields. */
function planItem(input: ItemInput, country: TopUpCountry): PlannedItem | FieldError[] {
  const { kind, amountMinor } = input;
  const errors: FieldError[] = [];
  const phone = parseMobileNumber(input.phone, country);
  if (!phone) {
    const message = `That isn’t a valid mobile number for ${getCountryName(country.code)}.`;
    errors.push({ field: 'phone', message });
  }
  const network = country.networks.find(({ code }) => code === input.networkCode);
  if (!network) {
    errors.push({ field: 'networkCode', message: 'Choose a network.' });
  }
  const bundle =
    kind === 'data' ? network?.bundles.find(({ code }) => code === input.bundleCode) : undefined;
  if (kind === 'airtime') {
    const message = findAirtimeError(amountMinor, country);
    errors.push(...(message ? [{ field: 'amountMinor', message }] : []));
  } else if (!bundle) {
    errors.push({ field: 'bundleCode', message: 'Choose a data bundle.' });
  } else if (bundle.priceMinor !== amountMinor) {
    const message = `This bundle now costs ${formatAmount(bundle.priceMinor, country.currency)}.`;
    errors.push({ field: 'bundleCode', message });
  }
  if (!phone || !network || errors.length > 0) {
    return errors;
  }
  return {
    phone,
    nationalPhone: formatNationalPhone(phone),
    networkCode: network.code,
    networkName: network.name,
    kind,
    bundleCode: bundle?.code ?? null,
    productName: bundle?.name ?? 'Airtime',
    amountMinor,
  };
}

/** Checks `input` against the catalogue. Throws a 422 problem with an error for each invalid field. */
export function planBatch(input: BatchInput): BatchPlan {
  const country = TOP_UP_CATALOGUE.find(({ code }) => code === input.country);
  if (!country) {
    throw Problem.invalidField('country', 'Airtime and data aren’t available in that country.');
  }
  const items: PlannedItem[] = [];
  const errors: FieldError[] = [];
  for (const [index, itemInput] of input.items.entries()) {
    const result = planItem(itemInput, country);
    if (Array.isArray(result)) {
      errors.push(...result.map((error) => ({ ...error, field: `items.${index}.${error.field}` })));
    } else {
      items.push(result);
    }
  }
  if (errors.length > 0) {
    throw Problem.invalidFields(errors);
  }
  const totalMinor = sumAmounts(items.map((item) => item.amountMinor));
  return { currency: country.currency, totalMinor, items };
}
