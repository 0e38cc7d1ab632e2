import type { ReactNode } from 'react';
import { useReference } from '../../hooks/useReference';
import type { ColorName } from '../../theme';
import { formatMoneyParts } from '../../utils/money';
import { FittedText } from './FittedText';

interface MoneyProps {
  amountMinor: number;
  /** ISO 4217 code. */
  currency: string;
  variant?: 'hero' | 'display' | 'figure';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** A prominent amount. Rows and sentences take a string from `useMoneyFormatter` instead. */
export function Money({
  amountMinor,
  currency,
  variant = 'display',
  ...textProps
}: MoneyProps): ReactNode {
  const { getCurrency } = useReference();
  const { sign, symbol, integer, fraction } = formatMoneyParts(amountMinor, getCurrency(currency));
  const text = `${sign}${symbol}${integer}`;
  return variant === 'figure' ? (
    <FittedText text={text + fraction} variant={variant} {...textProps} />
  ) : (
    <FittedText text={text} suffix={fraction} variant={variant} {...textProps} />
  );
}
