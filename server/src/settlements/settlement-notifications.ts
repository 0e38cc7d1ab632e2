import { formatAmount } from '../common/currencies.js';
import type { Notification } from '../notifications/notifier.service.js';
import type { WalletKey } from '../payments/unsettled-items.js';
import type { TransactionRow } from '../transactions/transactions.tables.js';

function createPayoutNotification(
  payout: TransactionRow,
  title: string,
  body: string,
): Notification {
  return {
    businessId: payout.businessId,
    audience: { permission: 'settlement.view' },
    category: 'settlements',
    title,
    body,
    subject: { type: 'settlement', id: payout.id },
  };
}

export function createSettledNotification(
  payout: TransactionRow,
  destinationName: string,
): Notification {
  const amount = formatAmount(payout.amountMinor, payout.currency);
  return createPayoutNotification(
    payout,
    `${amount} settled`,
    `We paid ${amount} into ${destinationName}.`,
  );
}

export function createFailedNotification(payout: TransactionRow, reason = ''): Notification {
  const amount = formatAmount(payout.amountMinor, payout.currency);
  const advice =
    'The money is back in your pending balance and goes out with the next settlement. Check the account before then.';
  return createPayoutNotification(
    payout,
    `${amount} didn’t reach ${payout.counterpartyName}`,
    `${reason} ${advice}`.trim(),
  );
}

/** Sent once for each currency; the app's banner remains until the money is released. */
export function createMissingAccountNotification(
  { businessId, currency }: WalletKey,
  waitingMinor: number,
): Notification {
  return {
    businessId,
    audience: { permission: 'settlement.manage' },
    category: 'settlements',
    title: `Add a bank account for ${currency}`,
    body: `${formatAmount(waitingMinor, currency)} is ready to settle. Add a bank account, or choose to keep it in your balance.`,
    // No account exists yet, so the business identifies the list of accounts.
    subject: { type: 'settlement_account', id: businessId },
    deduplicationKey: `settlement_account_missing:${businessId}:${currency}`,
  };
}
