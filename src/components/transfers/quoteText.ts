import type { LiveQuote } from '../../hooks/useQuote';
import type { FormatMoney } from '../../hooks/useReference';
import type { Quote } from '../../services/api';

/** What the PIN confirms, for example `₦252,500.00 to Accra Cotton Ltd, fee included`. */
export function summarizeQuote(quote: Quote, formatMoney: FormatMoney): string {
  const summary = `${formatMoney(quote.totalMinor, quote.currency)} to ${quote.destination.name}`;
  return quote.feeMinor > 0 ? `${summary}, fee included` : summary;
}

/** Why the slider is disabled for lack of a quote, or null if there is one. */
export function getMissingQuoteReason({ quote, error, isLoading }: LiveQuote): string | null {
  if (quote) return null;
  if (error) return 'No price yet';
  return isLoading ? 'Getting the price…' : 'Enter an amount';
}
