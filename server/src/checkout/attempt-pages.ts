import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { formatAmount } from '../common/currencies.js';
import { formatDelay } from '../common/format-delay.js';
import { hasReservation } from '../payments/reservations.js';
import { COMPLETED_STATUSES } from '../transactions/transactions.tables.js';
import type { Attempt } from './attempts.js';
import { getAttemptPath, getPayPath } from './checkout-paths.js';
import type { CheckoutPage, PageAction, PageNotice } from './page.js';
import { buildClosedPage, buildMerchantHeader } from './payable-pages.js';
import type { ClosedReason, Payable } from './payable.js';
import { describeUnexpectedPayment, listReceiptRows } from './receipt-rows.js';

type PageContent = Partial<CheckoutPage> & { notice: PageNotice };

/** A payable that is closed for another reason would flag the money of a pending attempt. */
const REASONS_THAT_HONOUR_RESERVATIONS: ClosedReason[] = ['link_inactive', 'charge_expired'];

function buildPaidContent(payable: Payable, attempt: Attempt): PageContent {
  const { business, amountMinor, currency } = payable;
  const receiptText = attempt.payerEmail
    ? 'A receipt is on its way to your email.'
    : 'Keep the reference below as your receipt.';
  const balance =
    payable.source === 'invoice' && !payable.closedReason && amountMinor !== null
      ? formatAmount(amountMinor, currency)
      : null;
  return {
    notice: {
      icon: 'check',
      tone: attempt.requiresRefund ? 'warning' : 'brand',
      title: 'Payment received',
      message: attempt.requiresRefund
        ? describeUnexpectedPayment(business.name)
        : `Thank you. ${receiptText}`,
    },
    rowGroups: [
      [
        ...listReceiptRows(attempt, business.timeZone),
        ...(balance ? [{ label: 'Amount due', value: balance }] : []),
      ],
    ],
    actions: balance ? [{ label: 'Back to the invoice', url: getPayPath(payable) }] : [],
  };
}

function buildPendingContent(
  payable: Payable,
  attempt: Attempt,
  isOwnAttempt: boolean,
  now: Date,
): PageContent {
  const { action } = attempt;
  const path = getAttemptPath(payable, attempt.id);
  const timeLeft = formatDelay(differenceInSeconds(attempt.expiresAt, now));
  const instructions = action?.type === 'instructions' ? action : undefined;
  const providerLink =
    action?.type === 'redirect'
      ? { label: 'Back to the payment page', url: action.url }
      : instructions?.link;
  const abandonAction: PageAction = {
    label: 'Pay another way',
    url: `${path}/abandon`,
    method: 'post',
  };
  return {
    notice: {
      icon: 'schedule',
      tone: 'warning',
      title: 'Waiting for your payment',
      message: instructions
        ? `${instructions.message} Please pay within ${timeLeft}.`
        : 'If you have already paid, the confirmation usually takes a few seconds.',
    },
    instructions: instructions?.details,
    actions: [
      { label: 'I’ve paid. Check now', url: path, isPrimary: true },
      ...(providerLink ? [providerLink] : []),
      ...(isOwnAttempt ? [abandonAction] : []),
    ],
    statusPath: `${path}/status`,
  };
}

function buildUnpaidContent(payable: Payable, attempt: Attempt): PageContent {
  const notice: PageNotice =
    attempt.status === 'failed'
      ? {
          icon: 'close',
          tone: 'danger',
          title: 'Payment failed',
          message: `${attempt.failureReason} You haven’t been charged.`,
        }
      : {
          icon: 'schedule',
          tone: 'neutral',
          title: 'Payment not completed',
          message:
            'If you have already sent the money, don’t pay again: it will show here when it arrives.',
        };
  const retryUrl = `${getPayPath(payable)}?retry=${attempt.id}`;
  return {
    notice,
    rowGroups: [
      [
        ...(attempt.failureCode ? [{ label: 'Reason code', value: attempt.failureCode }] : []),
        { label: 'Reference', value: attempt.reference },
      ],
    ],
    actions: [{ label: 'Try again', url: retryUrl, isPrimary: true }],
  };
}

/** @param isOwnAttempt The requesting browser started `attempt`, so it may abandon it. */
export function buildAttemptPage(
  payable: Payable,
  attempt: Attempt,
  isOwnAttempt: boolean,
  now: Date,
): CheckoutPage {
  let content: PageContent;
  if (COMPLETED_STATUSES.includes(attempt.status)) {
    content = buildPaidContent(payable, attempt);
  } else if (hasReservation(attempt, now)) {
    const { closedReason } = payable;
    if (closedReason && !REASONS_THAT_HONOUR_RESERVATIONS.includes(closedReason)) {
      return buildClosedPage(payable, closedReason);
    }
    content = buildPendingContent(payable, attempt, isOwnAttempt, now);
  } else {
    content = buildUnpaidContent(payable, attempt);
  }
  const merchant = buildMerchantHeader(payable, attempt);
  return { status: 200, title: content.notice.title, merchant, ...content };
}
