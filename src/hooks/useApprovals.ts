import type { UseQueryResult } from '@tanstack/react-query';
import {
  approveRequest,
  getApprovalPolicy,
  listPendingApprovals,
  rejectRequest,
  updateApprovalPolicy,
  type Approval,
  type ApprovalPolicy,
  type ListPendingApprovalsResponse,
  type UpdateApprovalPolicyData,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useMoneyAction, type MoneyAction } from './useMoneyAction';
import type { SendWithQuote } from './useQuote';
import { useBusinessList, useBusinessQuery, type ListQuery } from './useScopedQuery';

export function usePendingApprovals(): ListQuery<ListPendingApprovalsResponse> {
  return useBusinessList(['approvals'], (businessId, cursor) =>
    listPendingApprovals({ path: { businessId }, query: { cursor } }),
  );
}

export function useApproveRequest(
  approvalId: string,
  sendWithQuote: SendWithQuote,
): MoneyAction<void, Approval> {
  return useMoneyAction(({ businessId, pin, headers }) =>
    sendWithQuote((quoteId) =>
      approveRequest({ path: { businessId, approvalId }, headers, body: { quoteId, pin } }),
    ),
  );
}

export function useRejectRequest(approvalId: string): ApiMutation<{ reason: string }, Approval> {
  return useBusinessMutation((businessId, body) =>
    rejectRequest({ path: { businessId, approvalId }, body }),
  );
}

export function useApprovalPolicy(): UseQueryResult<ApprovalPolicy> {
  return useBusinessQuery(['approvalPolicy'], (businessId) =>
    getApprovalPolicy({ path: { businessId } }),
  );
}

export function useUpdateApprovalPolicy(): ApiMutation<
  UpdateApprovalPolicyData['body'],
  ApprovalPolicy
> {
  return useBusinessMutation((businessId, body) =>
    updateApprovalPolicy({ path: { businessId }, body }),
  );
}
