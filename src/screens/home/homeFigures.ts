import type { FormatMoney } from '../../hooks/useReference';
import type { Balance, CurrencyCode, Home } from '../../services/api';
import { getSettlingAmount } from '../../utils/balances';
import { formatRelativeDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export interface Figure {
  label: string;
  amountMinor: number;
  caption?: string;
}

export interface HomeFigures {
  balance?: Figure;
  collected: Figure;
  collectedInStore: Figure;
}

interface FigureContext {
  today: string;
  formatMoney: FormatMoney;
  formatDay: (instant: string) => string;
}

/** `Tomorrow` becomes `tomorrow`, and `Thu 14 Jan` becomes `on Thu 14 Jan`. */
function toAdverb(day: string): string {
  return /\d/.test(day) ? `on ${day}` : day.toLowerCase();
}

function describePending(balance: Balance, nextRunAt: string, context: FigureContext): string {
  const { heldMinor, currency, isBlocked } = balance;
  const settlingMinor = getSettlingAmount(balance);
  if (settlingMinor <= 0) {
    return heldMinor > 0
      ? `${context.formatMoney(heldMinor, currency)} is on hold`
      : 'Nothing waiting to settle';
  }
  const amount = context.formatMoney(settlingMinor, currency);
  return isBlocked
    ? `${amount} is waiting for a bank account`
    : `${amount} settles ${toAdverb(context.formatDay(nextRunAt))}`;
}

export function listCurrencies({ balances, collections = [] }: Home): CurrencyCode[] {
  return [...new Set([...(balances?.items ?? []), ...collections].map((item) => item.currency))];
}

export function getHomeFigures(
  home: Home,
  currency: CurrencyCode,
  context: FigureContext,
): HomeFigures {
  const balance = home.balances?.items.find((item) => item.currency === currency);
  const collections = home.collections?.find((item) => item.currency === currency);
  // A response from the cache can be from an earlier day.
  const date = home.collections?.[0]?.days.slice(-1)[0]?.date ?? context.today;
  const day = date < context.today ? toAdverb(formatRelativeDate(date, context.today)) : 'today';
  const describeCount = (count = 0): string =>
    count > 0 ? formatCount(count, 'payment') : `No payments ${day}`;
  return {
    balance: home.balances && {
      label: 'Available balance',
      amountMinor: balance?.availableMinor ?? 0,
      caption: balance && describePending(balance, home.balances.nextRunAt, context),
    },
    collected: {
      label: `Collected ${day}`,
      amountMinor: collections?.todayMinor ?? 0,
      caption: describeCount(collections?.todayCount),
    },
    collectedInStore: {
      label: `Collected in store ${day}`,
      amountMinor: collections?.inStoreTodayMinor ?? 0,
      caption: describeCount(collections?.inStoreTodayCount),
    },
  };
}
