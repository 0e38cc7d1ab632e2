import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { SUBJECT_ROUTES } from '../constants/subjects';
import { ApiError, hasErrorCode, type Subject } from '../services/api';
import {
  createPendingRequestStore,
  resolveOutcome,
  sendOnce,
  type Attempt,
  type Outcome,
  type PendingRequest,
} from '../services/moneyRequest';
import { useAccount, useBusiness } from './useAccount';
import { useRefreshQueries } from './useApiMutation';
import { useOpenSubject } from './useAppNavigation';
import type { PromptPin } from './usePinPrompt';
import { useToast } from './useToast';

const VOIDED_MESSAGE = 'That request didn’t go through, and no money moved. You can try again.';

interface MoneyRequest<Data> {
  summary: string;
  requiresPin: boolean;
  send: (key: string, pin: string) => Promise<Data>;
}

interface MoneyRequests {
  execute: <Data>(request: MoneyRequest<Data>) => Promise<Data | null>;
  /** The request whose outcome is being checked. No other request starts meanwhile. */
  unresolvedRequest: PendingRequest | null;
}

export const MoneyRequestsContext = createContext<MoneyRequests | null>(null);

/** Runs the active business's money requests one at a time, and resumes an interrupted one. */
export function useMoneyRequests(promptPin: PromptPin): MoneyRequests {
  const userId = useAccount().user.id;
  const businessId = useBusiness().id;
  const refreshQueries = useRefreshQueries();
  const navigation = useContext(NavigationContainerRefContext);
  const openSubject = useOpenSubject();
  const showToast = useToast();
  const [unresolvedRequest, setUnresolvedRequest] = useState<PendingRequest | null>(null);
  const store = createPendingRequestStore(userId, businessId);
  const isBusyRef = useRef(true);
  const abortControllerRef = useRef(new AbortController());

  async function checkOutcome(request: PendingRequest): Promise<Outcome | null> {
    setUnresolvedRequest(request);
    const outcome = await resolveOutcome({
      store,
      businessId,
      key: request.key,
      signal: abortControllerRef.current.signal,
    });
    setUnresolvedRequest(null);
    void refreshQueries();
    return outcome;
  }

  function getCurrentRouteKey(): string | undefined {
    return navigation?.getCurrentRoute()?.key;
  }

  /** Takes the place of the screen that sent the request, so that it cannot be sent twice. */
  function replaceWithSubject({ type, id }: Subject): void {
    const target = SUBJECT_ROUTES[type]?.(id);
    navigation?.dispatch(
      target ? StackActions.replace(target.name, target.params) : StackActions.pop(),
    );
  }

  function announceOutcome(outcome: Outcome, showSubject = openSubject): void {
    if (outcome.status === 'voided') return showToast(VOIDED_MESSAGE, 'error');
    showToast('Your last request reached us.');
    showSubject(outcome.subject);
  }

  async function runRequest<Data>({
    summary,
    requiresPin,
    send,
  }: MoneyRequest<Data>): Promise<Data | null> {
    const originRouteKey = getCurrentRouteKey();
    const submit = (pin: string): Promise<Attempt<Data>> =>
      sendOnce(store, summary, (key) => send(key, pin));
    const attempt = requiresPin ? await promptPin({ summary, submit }) : await submit('');
    if (!attempt) return null;
    if (attempt.hasResponse) {
      void refreshQueries();
      return attempt.data;
    }

    const outcome = await checkOutcome(attempt.request);
    if (!outcome) return null;
    const isOnOriginScreen = getCurrentRouteKey() === originRouteKey;
    if (isOnOriginScreen && outcome.status === 'voided') {
      throw hasErrorCode(attempt.error, 'rail_unavailable')
        ? attempt.error
        : new ApiError(null, { code: 'request_voided', detail: VOIDED_MESSAGE });
    }
    announceOutcome(outcome, isOnOriginScreen ? replaceWithSubject : openSubject);
    return null;
  }

  async function execute<Data>(request: MoneyRequest<Data>): Promise<Data | null> {
    if (isBusyRef.current) return null;
    isBusyRef.current = true;
    return runRequest(request).finally(() => {
      isBusyRef.current = false;
    });
  }

  const resumeInterruptedRequest = useEffectEvent(async () => {
    const request = await store.read();
    const outcome = request && (await checkOutcome(request));
    isBusyRef.current = false;
    if (outcome) announceOutcome(outcome);
  });

  useEffect(() => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    void resumeInterruptedRequest();
    return () => abortController.abort();
  }, []);

  return { execute, unresolvedRequest };
}
