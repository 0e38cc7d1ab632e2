import type { Balance } from '../services/api';

/** The part of the pending balance that the next run can take. */
export function getSettlingAmount({ pendingMinor, heldMinor }: Balance): number {
  return pendingMinor - heldMinor;
}

/** Names where the currency's next settlement goes, or null if it lacks a bank account. */
export function getDestinationName({ destination, accountLabel }: Balance): string | null {
  return destination === 'wallet' ? 'Available balance' : accountLabel;
}
