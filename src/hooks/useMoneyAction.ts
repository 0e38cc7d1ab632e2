import { useEffect, useRef, useState } from 'react';
import { ApiError, type ApiCall } from '../services/api';
import { useBusiness } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { MoneyRequestsContext } from './useMoneyRequests';
import { useRequiredContext } from './useRequiredContext';

interface MoneyRequestParts {
  businessId: string;
  /** Empty if the action has `requiresPin: false`. */
  pin: string;
  headers: { 'Idempotency-Key': string };
}

export interface MoneyAction<Input, Data> {
  /**
   * Asks for the PIN and sends the request once. Resolves to the response, even if that was lost and
   * had to be recovered, or to null if there is nothing to show, as when the user closes the PIN
   * sheet. Rejects only if no money moved.
   *
   * @param summary What the user confirms, for example `₦2,500.00 to Accra Cotton Ltd`.
   */
  run: (input: Input, summary: string) => Promise<Data | null>;
  isPending: boolean;
  /** Why the action cannot start now, for the confirm control. Null if it can. */
  blockedReason: string | null;
}

export function useMoneyAction<Data, Input = void>(
  request: (parts: MoneyRequestParts, input: Input) => ApiCall<Data>,
  { requiresPin = true } = {},
): MoneyAction<Input, Data> {
  const businessId = useBusiness().id;
  const isOnline = useIsOnline();
  const { execute, unresolvedRequest } = useRequiredContext(
    MoneyRequestsContext,
    'MoneyRequestsContext',
  );
  const [pendingCount, setPendingCount] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const checkingReason = unresolvedRequest && 'Checking your last request…';
  const blockedReason = checkingReason ?? (isOnline ? null : 'Reconnect to continue');

  async function run(input: Input, summary: string): Promise<Data | null> {
    if (blockedReason)
      throw new ApiError(null, { code: 'money_action_blocked', detail: blockedReason });
    setPendingCount((count) => count + 1);
    return execute({
      summary,
      requiresPin,
      send: async (key, pin) =>
        (await request({ businessId, pin, headers: { 'Idempotency-Key': key } }, input)).data,
      isCallerMounted: () => isMountedRef.current,
    }).finally(() => setPendingCount((count) => count - 1));
  }

  return { run, isPending: pendingCount > 0, blockedReason };
}
