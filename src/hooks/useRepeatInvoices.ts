import type { UseQueryResult } from '@tanstack/react-query';
import {
  endRepeatInvoice,
  getRepeatInvoice,
  listRepeatInvoiceRuns,
  listRepeatInvoices,
  pauseRepeatInvoice,
  resumeRepeatInvoice,
  saveRepeatInvoice,
  type ListRepeatInvoiceRunsResponse,
  type ListRepeatInvoicesResponse,
  type RepeatInvoice,
  type SaveRepeatInvoiceData,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

const RUN_PAGE_SIZE = 10;

const SERIES_COMMANDS = {
  pause: pauseRepeatInvoice,
  resume: resumeRepeatInvoice,
  end: endRepeatInvoice,
};

export function useRepeatInvoices(
  status: RepeatInvoice['status'],
): ListQuery<ListRepeatInvoicesResponse> {
  return useBusinessList(['repeatInvoices', status], (businessId, cursor) =>
    listRepeatInvoices({ path: { businessId }, query: { status, cursor } }),
  );
}

export function useRepeatInvoice(seriesId: string): UseQueryResult<RepeatInvoice> {
  return useBusinessQuery(['repeatInvoice', seriesId], (businessId) =>
    getRepeatInvoice({ path: { businessId, seriesId } }),
  );
}

/** A new run changes the series' `lastRunDate`, which reloads the list. */
export function useRepeatInvoiceRuns({
  id: seriesId,
  lastRunDate,
}: RepeatInvoice): ListQuery<ListRepeatInvoiceRunsResponse> {
  return useBusinessList(['repeatInvoiceRuns', seriesId, lastRunDate], (businessId, cursor) =>
    listRepeatInvoiceRuns({
      path: { businessId, seriesId },
      query: { cursor, limit: RUN_PAGE_SIZE },
    }),
  );
}

export function useSaveRepeatInvoice(
  seriesId: string,
): ApiMutation<SaveRepeatInvoiceData['body'], RepeatInvoice> {
  return useBusinessMutation((businessId, body) =>
    saveRepeatInvoice({ path: { businessId, seriesId }, body }),
  );
}

export function useRepeatInvoiceCommand(
  seriesId: string,
): ApiMutation<keyof typeof SERIES_COMMANDS, RepeatInvoice> {
  return useBusinessMutation((businessId, command) =>
    SERIES_COMMANDS[command]({ path: { businessId, seriesId } }),
  );
}
