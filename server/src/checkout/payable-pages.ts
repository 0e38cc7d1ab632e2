import { CURRENCIES, formatAmount } from '../common/currencies.js';
import type { Problem } from '../common/problem.js';
import { createToken } from '../common/random.js';
import { RESERVATION_MINUTES } from '../payments/reservations.js';
import { formatMoneyParts } from '../portable/money-text.js';
import { METHOD_LABELS } from '../rail/method-labels.js';
import type { Money, PaymentMethod } from '../rail/payment-rail.js';
import { isNameRequired, readFormValues, type FormValues } from './checkout-form.js';
import { getPayPath } from './checkout-paths.js';
import type { CheckoutPage, PageForm, PageNotice } from './page.js';
import type { ClosedReason, Payable } from './payable.js';

const METHOD_ICONS: Record<PaymentMethod, string> = {
  card: 'credit-card',
  bank_transfer: 'account-balance',
  mobile_money: 'smartphone',
  ussd: 'dialpad',
};

const CLOSED_NOTICES: Record<ClosedReason, PageNotice> = {
  invoice_paid: {
    icon: 'check',
    tone: 'brand',
    title: 'This invoice is paid',
    message: 'There is nothing more to pay. Thank you.',
  },
  invoice_cancelled: {
    icon: 'block',
    tone: 'neutral',
    title: 'This invoice was cancelled',
    message: 'There is nothing to pay. If that seems wrong, contact the business.',
  },
  link_inactive: {
    icon: 'link-off',
    tone: 'neutral',
    title: 'Link unavailable',
    message: 'This link is no longer taking payments. Ask the business for a new one.',
  },
  charge_paid: {
    icon: 'check',
    tone: 'brand',
    title: 'This is already paid',
    message: 'There is nothing more to pay. Thank you.',
  },
  charge_cancelled: {
    icon: 'block',
    tone: 'neutral',
    title: 'This charge was cancelled',
    message: 'There is nothing to pay. Ask the seller if you need a new code.',
  },
  charge_expired: {
    icon: 'schedule',
    tone: 'neutral',
    title: 'This code has expired',
    message: 'Ask the seller to show you a new one.',
  },
};

/** Messages for refusals whose own text is written for the users of the API. */
const ALERTS_BY_CODE: Record<string, string> = {
  idempotency_key_required: 'This page was out of date. Check your details, then pay.',
  idempotency_key_reused: 'This page was already used once. Check your details, then pay.',
};

/** @param money The amount to show instead of the payable's. */
export function buildMerchantHeader(payable: Payable, money?: Money): CheckoutPage['merchant'] {
  const { amountMinor, currency } = money ?? payable;
  return {
    name: payable.business.name,
    amount: amountMinor === null ? null : formatMoneyParts(amountMinor, CURRENCIES[currency]),
    caption: [payable.description, !money && payable.statusText].filter(Boolean).join(' · '),
    pdfPath: payable.source === 'invoice' ? `${getPayPath(payable)}/pdf` : undefined,
  };
}

function buildNoticePage(payable: Payable, status: number, notice: PageNotice): CheckoutPage {
  const { rowGroups, note } = payable;
  return {
    status,
    title: notice.title,
    merchant: buildMerchantHeader(payable),
    notice,
    rowGroups,
    note,
  };
}

export function buildClosedPage(payable: Payable, reason: ClosedReason): CheckoutPage {
  const notice = CLOSED_NOTICES[reason];
  const isPaid = reason === 'invoice_paid' || reason === 'charge_paid';
  return isPaid
    ? buildNoticePage(payable, 200, notice)
    : buildNoticePage(
        { ...payable, amountMinor: null, rowGroups: undefined, note: null },
        410,
        notice,
      );
}

export function buildNoRailPage(payable: Payable): CheckoutPage {
  return buildNoticePage(payable, 200, {
    icon: 'error',
    tone: 'warning',
    title: 'Online payment isn’t available yet',
    message: 'Contact the business to pay another way.',
  });
}

export function buildReservedPage(payable: Payable): CheckoutPage {
  const page = buildNoticePage(payable, 409, {
    icon: 'schedule',
    tone: 'warning',
    title: 'A payment is in progress',
    message: `Someone has started paying this in another browser. If they don’t finish, you can pay within ${RESERVATION_MINUTES} minutes.`,
  });
  return {
    ...page,
    actions: [{ label: 'Check again', url: getPayPath(payable), isPrimary: true }],
  };
}

export function formatTypedAmount({ amountMinor, currency }: Money): string {
  const { integer, fraction } = formatMoneyParts(amountMinor, CURRENCIES[currency]);
  return integer + fraction;
}

function buildForm(
  payable: Payable,
  methods: PaymentMethod[],
  typedValues: Partial<FormValues>,
  refusal: Problem | undefined,
): PageForm {
  const { amountMinor, currency, isAmountEditable } = payable;
  const fixedMinor = isAmountEditable ? null : amountMinor;
  const fieldErrors = refusal?.extensions.errors ?? [];
  const values = readFormValues({
    amount: amountMinor === null ? '' : formatTypedAmount({ amountMinor, currency }),
    email: payable.customer?.email,
    method: methods[0],
    ...typedValues,
    idempotencyKey: createToken(),
    shownAmountMinor: fixedMinor?.toString(),
  });
  const hint = amountMinor === null ? undefined : 'You can pay all of it now, or a part.';
  return {
    path: getPayPath(payable),
    values,
    errors: Object.fromEntries(fieldErrors.map(({ field, message }) => [field, message])),
    alert: refusal && (ALERTS_BY_CODE[refusal.code] ?? refusal.message),
    amountField: isAmountEditable ? { label: `Amount in ${currency}`, hint } : undefined,
    hasNameField: isNameRequired(payable),
    methods: methods.map((method) => ({
      value: method,
      label: METHOD_LABELS[method],
      icon: METHOD_ICONS[method],
    })),
    submitLabel:
      fixedMinor === null ? 'Continue to payment' : `Pay ${formatAmount(fixedMinor, currency)}`,
  };
}

export function buildFormPage(
  payable: Payable,
  methods: PaymentMethod[],
  typedValues: Partial<FormValues>,
  refusal?: Problem,
): CheckoutPage {
  return {
    status: refusal?.status ?? 200,
    title: `Pay ${payable.business.name}`,
    merchant: buildMerchantHeader(payable),
    rowGroups: payable.rowGroups,
    note: payable.note,
    form: buildForm(payable, methods, typedValues, refusal),
  };
}
