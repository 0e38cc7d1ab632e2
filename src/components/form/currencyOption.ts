import type { Currency, CurrencyCode } from '../../services/api';
import type { Option } from '../ui';

export function createCurrencyOption({ code, name }: Currency): Option<CurrencyCode> {
  return { value: code, label: `${code} · ${name}` };
}
