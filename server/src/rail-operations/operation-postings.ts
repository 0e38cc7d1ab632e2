import type { Posting, PostingLeg } from '../ledger/ledger.service.js';
import type { RailOperationRow } from './rail-operations.tables.js';

export type OperationStep = 'reserve' | 'post' | 'void' | 'reverse';

/** Voided and reversed money returns to the balances that it came from, fee included. */
export function createOperationPosting(operation: RailOperationRow, step: OperationStep): Posting {
  const { id, businessId, transactionId, currency } = operation;
  const { fromAvailableMinor: available, fromPendingMinor: pending, feeMinor: fees } = operation;
  const reserved = available + pending;
  const rail = reserved - fees;
  const changesByStep: Record<OperationStep, PostingLeg['changes']> = {
    reserve: { available: -available, pending: -pending, reserved },
    post: { reserved: -reserved, rail, fees },
    void: { reserved: -reserved, available, pending },
    reverse: { rail: -rail, fees: -fees, available, pending },
  };
  const legs = [{ businessId, transactionId, changes: changesByStep[step] }];
  return { sourceId: id, kind: step, currency, legs };
}

/** Replaces the `reverse` step for a business that was deleted after the operation succeeded. */
export function createSuspenseReversal(operation: RailOperationRow): Posting {
  const { id, businessId, transactionId, currency, feeMinor } = operation;
  const suspense = operation.fromAvailableMinor + operation.fromPendingMinor;
  const changes = { rail: feeMinor - suspense, fees: -feeMinor, suspense };
  return {
    sourceId: id,
    kind: 'reverse',
    currency,
    legs: [{ businessId, transactionId, changes }],
  };
}
