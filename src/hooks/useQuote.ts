import { useIsFocused } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  ApiError,
  createApprovalQuote,
  createQuote,
  getErrorMessage,
  hasErrorCode,
  type ApiCall,
  type CreateQuoteData,
  type Quote,
} from '../services/api';
import { useBusiness } from './useAccount';
import { useCountdown } from './useCountdown';
import { useDebouncedValue } from './useDebouncedValue';
import { useBusinessQuery, useCacheWriter } from './useScopedQuery';

/** A quote with less time left could expire on its way to the server. */
const EXPIRY_MARGIN_MS = 3_000;

const QUOTE_CHANGED_MESSAGE = 'The price changed, so nothing was sent. Check it and try again.';

/** Runs `send` with the id of a valid quote whose terms are the ones that the user confirmed. */
export type SendWithQuote = <Data>(send: (quoteId: string) => Promise<Data>) => Promise<Data>;

export interface LiveQuote {
  /** Defined only while it describes the current input. */
  quote: Quote | undefined;
  remainingSeconds: number;
  /** True if the last refresh changed the terms. */
  hasChanged: boolean;
  isLoading: boolean;
  error: Error | null;
  refresh: () => void;
  /** Bound to the `quote` of the same render. */
  sendWithQuote: SendWithQuote;
}

function hasSameTerms(first: Quote, second: Quote): boolean {
  return first.totalMinor === second.totalMinor && first.receivedMinor === second.receivedMinor;
}

/** Keeps a quote valid by requesting a new one when it expires, while the screen has focus. */
function useLiveQuote(
  key: QueryKey,
  request: (businessId: string) => ApiCall<Quote>,
  isEnabled: boolean,
): LiveQuote {
  const isFocused = useIsFocused();
  const businessId = useBusiness().id;
  const writeCache = useCacheWriter();
  const query = useBusinessQuery(key, request, {
    enabled: isEnabled,
    staleTime: 'static',
    gcTime: 0,
  });
  const { data: quote, error, fetchStatus, refetch } = query;
  // Counted from the response, so the device's clock need not match the server's.
  const deadline = quote && query.dataUpdatedAt + quote.lifetimeSeconds * 1000;
  const remainingSeconds = useCountdown(deadline);

  const needsRefresh =
    Boolean(quote) && remainingSeconds === 0 && fetchStatus === 'idle' && !error && isFocused;
  useEffect(() => {
    if (needsRefresh) void refetch();
  }, [needsRefresh, refetch]);

  const [history, setHistory] = useState({ quote, hasChanged: false });
  if (history.quote !== quote) {
    setHistory({
      quote,
      hasChanged: Boolean(quote && history.quote && !hasSameTerms(quote, history.quote)),
    });
  }

  async function getValidQuoteId(): Promise<string> {
    if (quote && deadline && Date.now() < deadline - EXPIRY_MARGIN_MS) return quote.id;
    // `refetch` would wait for a lost connection, and the money would then leave unattended.
    const { data: newQuote } = await request(businessId).catch((quoteError) => {
      const detail = `Nothing was sent. ${getErrorMessage(quoteError)}`;
      throw new ApiError(409, { code: 'quote_unavailable', detail });
    });
    writeCache(key, newQuote);
    if (quote && hasSameTerms(quote, newQuote)) return newQuote.id;
    throw new ApiError(409, { code: 'quote_changed', detail: QUOTE_CHANGED_MESSAGE });
  }

  const sendWithQuote: SendWithQuote = async (send) => {
    try {
      return await send(await getValidQuoteId());
    } catch (sendError) {
      if (hasErrorCode(sendError, 'quote_expired')) void refetch();
      throw sendError;
    }
  };

  return {
    quote: error ? undefined : quote,
    remainingSeconds,
    hasChanged: history.hasChanged,
    isLoading: query.isLoading,
    error,
    refresh: () => void refetch(),
    sendWithQuote,
  };
}

/** Quotes once `body` has a destination and an amount, and typing has paused. */
export function useTransferQuote(body: CreateQuoteData['body']): LiveQuote {
  const isComplete = Boolean(body.recipientId ?? body.settlementAccountId) && body.amountMinor > 0;
  const hasTypingPaused = useDebouncedValue(body.amountMinor) === body.amountMinor;
  const liveQuote = useLiveQuote(
    ['quote', body],
    (businessId) => createQuote({ path: { businessId }, body }),
    isComplete && hasTypingPaused,
  );
  return { ...liveQuote, isLoading: liveQuote.isLoading || (isComplete && !hasTypingPaused) };
}

export function useApprovalQuote(approvalId: string): LiveQuote {
  return useLiveQuote(
    ['approvalQuote', approvalId],
    (businessId) => createApprovalQuote({ path: { businessId, approvalId } }),
    true,
  );
}
