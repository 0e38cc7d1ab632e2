import type { UseQueryResult } from '@tanstack/react-query';
import {
  cancelSchedule,
  createSchedule,
  getSchedule,
  getScheduleForecast,
  listScheduleRuns,
  listSchedules,
  pauseSchedule,
  previewScheduleRuns,
  resumeSchedule,
  updateSchedule,
  type CreateScheduleData,
  type GetScheduleForecastResponse,
  type ListScheduleRunsResponse,
  type ListSchedulesResponse,
  type PreviewScheduleRunsData,
  type PreviewScheduleRunsResponse,
  type Schedule,
} from '../services/api';
import { usePermissions } from './useAccount';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useMoneyAction, type MoneyAction } from './useMoneyAction';
import type { SendWithQuote } from './useQuote';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

const RUN_PAGE_SIZE = 10;

const SCHEDULE_COMMANDS = { pause: pauseSchedule, resume: resumeSchedule, cancel: cancelSchedule };

type ScheduleInput = Omit<CreateScheduleData['body'], 'quoteId' | 'pin'>;

export function useSchedules(
  view: 'upcoming' | 'paused' | 'ended',
): ListQuery<ListSchedulesResponse> {
  return useBusinessList(['schedules', view], (businessId, cursor) =>
    listSchedules({ path: { businessId }, query: { view, cursor } }),
  );
}

export function useSchedule(scheduleId: string): UseQueryResult<Schedule> {
  return useBusinessQuery(['schedule', scheduleId], (businessId) =>
    getSchedule({ path: { businessId, scheduleId } }),
  );
}

/** A new run changes the schedule's `statusChangedAt`, which reloads the list. */
export function useScheduleRuns({
  id: scheduleId,
  statusChangedAt,
}: Schedule): ListQuery<ListScheduleRunsResponse> {
  return useBusinessList(['scheduleRuns', scheduleId, statusChangedAt], (businessId, cursor) =>
    listScheduleRuns({ path: { businessId, scheduleId }, query: { cursor, limit: RUN_PAGE_SIZE } }),
  );
}

export function useForecast(): UseQueryResult<GetScheduleForecastResponse> {
  return useBusinessQuery(
    ['forecast'],
    (businessId) => getScheduleForecast({ path: { businessId } }),
    {
      enabled: usePermissions().hasPermission('balance.view'),
    },
  );
}

/** The next run dates, or a 422 error that says what is wrong with the timing. */
export function useSchedulePreview(
  body: PreviewScheduleRunsData['body'],
  isEnabled: boolean,
): UseQueryResult<PreviewScheduleRunsResponse> {
  return useBusinessQuery(
    ['schedulePreview', body],
    (businessId) => previewScheduleRuns({ path: { businessId }, body }),
    { enabled: isEnabled, gcTime: 0 },
  );
}

/** Creates a schedule, or replaces the one with `scheduleId`. */
export function useSaveSchedule(
  sendWithQuote: SendWithQuote,
  scheduleId?: string,
): MoneyAction<ScheduleInput, Schedule> {
  return useMoneyAction(({ businessId, pin, headers }, input) =>
    sendWithQuote((quoteId) => {
      const body = { ...input, quoteId, pin };
      return scheduleId
        ? updateSchedule({ path: { businessId, scheduleId }, headers, body })
        : createSchedule({ path: { businessId }, headers, body });
    }),
  );
}

export function useScheduleCommand(
  scheduleId: string,
): ApiMutation<keyof typeof SCHEDULE_COMMANDS, Schedule> {
  return useBusinessMutation((businessId, command) =>
    SCHEDULE_COMMANDS[command]({ path: { businessId, scheduleId } }),
  );
}
