import { and, eq, isNull, type Column, type SQL } from 'drizzle-orm';
import { businesses } from '../businesses/businesses.tables.js';
import { formatAmount } from '../common/currencies.js';
import { formatLocalDate } from '../common/local-date.js';
import { Problem } from '../common/problem.js';
import type { DbTransaction, Executor } from '../database/database.js';
import { getBalanceMinor, getInvoiceStatus } from '../invoices/invoice-state.js';
import { listSummaryRows, type SummaryRow } from '../invoices/invoice-summary.js';
import { invoices, type InvoiceRow } from '../invoices/invoices.tables.js';
import { locations } from '../locations/locations.tables.js';
import { paymentLinks, quickCharges } from '../payment-links/payment-links.tables.js';
import { calculateLineTotal, sumAmounts } from '../portable/money-math.js';
import type { ClosedReason, Payable, PayAddress } from './payable.js';

/** Bounds the page's size. The PDF lists every item. */
const MAX_ITEM_ROW_COUNT = 8;

type PayableFinder = (
  executor: Executor,
  address: PayAddress,
  now: Date,
) => Promise<Payable | undefined>;

function matchLiveLocation(locationId: Column): SQL | undefined {
  return and(eq(locations.id, locationId), isNull(locations.deletedAt));
}

function listItemRows({ items, currency }: InvoiceRow): SummaryRow[] {
  const shownCount = items.length > MAX_ITEM_ROW_COUNT ? MAX_ITEM_ROW_COUNT - 1 : items.length;
  const rows = items.slice(0, shownCount).map((item) => ({
    label: `${item.quantity} × ${item.description}`,
    value: formatAmount(calculateLineTotal(item), currency),
  }));
  const otherTotals = items.slice(shownCount).map(calculateLineTotal);
  const otherRow = {
    label: `${otherTotals.length} more items, listed in the PDF`,
    value: formatAmount(sumAmounts(otherTotals), currency),
  };
  return otherTotals.length > 0 ? [...rows, otherRow] : rows;
}

const findInvoicePayable: PayableFinder = async (executor, address, now) => {
  const [row] = await executor
    .select({ invoice: invoices, business: businesses })
    .from(invoices)
    .innerJoin(businesses, eq(businesses.id, invoices.businessId))
    .where(eq(invoices.payToken, address.token));
  if (!row) {
    return undefined;
  }
  const { invoice, business } = row;
  const isOpen = invoice.status === 'sent';
  const isOverdue = getInvoiceStatus(invoice, now, business.timeZone) === 'overdue';
  const dueText = `${isOverdue ? 'was due' : 'due'} ${formatLocalDate(invoice.dueDate)}`;
  const closedReason = invoice.status === 'paid' ? 'invoice_paid' : 'invoice_cancelled';
  return {
    ...address,
    id: invoice.id,
    business,
    closedReason: isOpen ? null : closedReason,
    currency: invoice.currency,
    amountMinor: isOpen ? getBalanceMinor(invoice) : invoice.totalMinor,
    isAmountEditable: invoice.allowsPartPayments,
    reservationLimit: 1,
    description: `Invoice ${invoice.number}`,
    statusText: isOpen ? dueText : undefined,
    rowGroups: [listItemRows(invoice), listSummaryRows(invoice)],
    note: invoice.note,
    customer: { id: invoice.customerId, name: invoice.customerName, email: invoice.customerEmail },
  };
};

const findLinkPayable: PayableFinder = async (executor, address) => {
  const [row] = await executor
    .select({ link: paymentLinks, business: businesses, locationId: locations.id })
    .from(paymentLinks)
    .innerJoin(businesses, eq(businesses.id, paymentLinks.businessId))
    .leftJoin(locations, matchLiveLocation(paymentLinks.locationId))
    .where(eq(paymentLinks.token, address.token));
  if (!row) {
    return undefined;
  }
  const { link, business, locationId } = row;
  return {
    ...address,
    id: link.id,
    business,
    closedReason: link.isActive ? null : 'link_inactive',
    currency: link.currency,
    amountMinor: link.amountMinor,
    isAmountEditable: link.amountMinor === null,
    reservationLimit: link.maxUses === null ? null : link.maxUses - link.uses,
    description: link.title,
    locationId,
  };
};

const findChargePayable: PayableFinder = async (executor, address, now) => {
  const [row] = await executor
    .select({ charge: quickCharges, business: businesses, locationId: locations.id })
    .from(quickCharges)
    .innerJoin(businesses, eq(businesses.id, quickCharges.businessId))
    .leftJoin(locations, matchLiveLocation(quickCharges.locationId))
    .where(eq(quickCharges.token, address.token));
  if (!row) {
    return undefined;
  }
  const { charge, business, locationId } = row;
  const expiryReason: ClosedReason | null = charge.expiresAt <= now ? 'charge_expired' : null;
  return {
    ...address,
    id: charge.id,
    business,
    closedReason: charge.status === 'open' ? expiryReason : `charge_${charge.status}`,
    currency: charge.currency,
    amountMinor: charge.amountMinor,
    isAmountEditable: false,
    reservationLimit: 1,
    description: charge.description ?? 'Quick charge',
    locationId,
  };
};

const SOURCES = {
  invoice: { table: invoices, find: findInvoicePayable },
  link: { table: paymentLinks, find: findLinkPayable },
  checkout: { table: quickCharges, find: findChargePayable },
};

/** Throws a problem if `address` is unknown or its business was deleted. */
export async function requirePayable(
  executor: Executor,
  address: PayAddress,
  now: Date,
): Promise<Payable> {
  const payable = await SOURCES[address.source].find(executor, address, now);
  if (!payable) {
    throw Problem.notFound('link');
  }
  if (payable.business.deletedAt) {
    const detail =
      'This business has closed its Tillwell account and no longer takes payments here.';
    throw new Problem(410, 'business_deleted', detail);
  }
  return payable;
}

/** Holds the record of `payable` until `tx` ends, and returns its state under that lock. */
export async function lockPayable(
  tx: DbTransaction,
  payable: Payable,
  now: Date,
): Promise<Payable> {
  const { id, source, token } = payable;
  const { table } = SOURCES[source];
  await tx.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
  return requirePayable(tx, { source, token }, now);
}
