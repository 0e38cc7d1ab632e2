import type { UseQueryResult } from '@tanstack/react-query';
import {
  getTeam,
  listAuditEvents,
  listRoles,
  type ListAuditEventsData,
  type ListAuditEventsResponse,
  type RoleList,
  type Team,
} from '../services/api';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

export function useTeam(): UseQueryResult<Team> {
  return useBusinessQuery(['team'], (businessId) => getTeam({ path: { businessId } }));
}

export function useRoles(): UseQueryResult<RoleList> {
  return useBusinessQuery(['roles'], (businessId) => listRoles({ path: { businessId } }));
}

type AuditFilters = Pick<NonNullable<ListAuditEventsData['query']>, 'category' | 'actorId'>;

export function useAuditEvents(filters: AuditFilters): ListQuery<ListAuditEventsResponse> {
  return useBusinessList(['auditEvents', filters], (businessId, cursor) =>
    listAuditEvents({ path: { businessId }, query: { ...filters, cursor } }),
  );
}
