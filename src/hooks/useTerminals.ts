import type { UseQueryResult } from '@tanstack/react-query';
import {
  activateTerminal,
  getTerminal,
  getTerminalEligibility,
  listTerminals,
  type ListTerminalsResponse,
  type Terminal,
  type TerminalEligibility,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useBusinessQuery } from './useScopedQuery';

/** Every terminal of the business, ordered by location. */
export function useTerminals(): UseQueryResult<ListTerminalsResponse> {
  return useBusinessQuery(['terminals'], (businessId) => listTerminals({ path: { businessId } }));
}

export function useTerminal(terminalId: string): UseQueryResult<Terminal> {
  return useBusinessQuery(['terminal', terminalId], (businessId) =>
    getTerminal({ path: { businessId, terminalId } }),
  );
}

export function useTerminalEligibility(): UseQueryResult<TerminalEligibility> {
  return useBusinessQuery(['terminalEligibility'], (businessId) =>
    getTerminalEligibility({ path: { businessId } }),
  );
}

export function useActivateTerminal(): ApiMutation<string, Terminal> {
  return useBusinessMutation((businessId, serial: string) =>
    activateTerminal({ path: { businessId }, body: { serial } }),
  );
}
