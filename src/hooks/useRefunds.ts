import type { UseQueryResult } from '@tanstack/react-query';
import {
  createRefund,
  keepPayment,
  previewRefund,
  type CreateRefundData,
  type RefundPreview,
  type Transaction,
} from '../services/api';
import { useBusinessMutation, type ApiMutation } from './useApiMutation';
import { useMoneyAction, type MoneyAction } from './useMoneyAction';
import { useBusinessQuery } from './useScopedQuery';

/** Without `amountMinor`, it previews a refund of everything that is left. It is never cached. */
export function useRefundPreview(
  paymentId: string,
  amountMinor?: number,
): UseQueryResult<RefundPreview> {
  return useBusinessQuery(
    ['refundPreview', paymentId, amountMinor],
    (businessId) => previewRefund({ path: { businessId, paymentId }, query: { amountMinor } }),
    { gcTime: 0 },
  );
}

export function useCreateRefund(): MoneyAction<Omit<CreateRefundData['body'], 'pin'>, Transaction> {
  return useMoneyAction(({ businessId, pin, headers }, input) =>
    createRefund({ path: { businessId }, headers, body: { ...input, pin } }),
  );
}

export function useKeepPayment(): ApiMutation<string, Transaction> {
  return useBusinessMutation((businessId, paymentId) =>
    keepPayment({ path: { businessId, paymentId } }),
  );
}
