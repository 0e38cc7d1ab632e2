import type { UseQueryResult } from '@tanstack/react-query';
import { getReport, type GetReportData, type Report } from '../services/api';
import { useBusinessQuery } from './useScopedQuery';

export type ReportQuery = NonNullable<GetReportData['query']>;

export function useReport(query: ReportQuery): UseQueryResult<Report> {
  return useBusinessQuery(['report', query], (businessId) =>
    getReport({ path: { businessId }, query }),
  );
}
