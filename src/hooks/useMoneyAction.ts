import { useState } from 'react';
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
   * Asks for the PIN, sends the request once and resolves to its response. Rejects only if no money
   * moved. Resolves to null if the caller has nothing to do: the user closed the PIN sheet, or the
   * response was lost and the app has opened the request's subject (see `SUBJECT_ROUTES`) itself.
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
    }).finally(() => setPendingCount((count) => count - 1));
  }

  return { run, isPending: pendingCount > 0, blockedReason };
}
