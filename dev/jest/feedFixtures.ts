import type { Balance, Collections, Home, Report, TransactionDetail } from '../../src/services/api';

/** 09:14 in Lagos. */
export const PAYMENT_TIME = '2027-01-11T08:14:00.000Z';

export function createTransaction(overrides: Partial<TransactionDetail> = {}): TransactionDetail {
  return {
    id: 'transaction-1',
    type: 'payment',
    status: 'success',
    amountMinor: 18_275_000,
    feeMinor: 274_125,
    netMinor: 18_000_875,
    currency: 'NGN',
    reference: 'TW-8K2M4-41QD9',
    counterpartyName: 'Bello Interiors',
    description: 'Invoice INV-0042',
    source: 'invoice',
    method: 'bank_transfer',
    sourceId: 'invoice-1',
    locationId: null,
    locationName: null,
    customerId: null,
    payerEmail: null,
    requiresRefund: false,
    refundedMinor: 0,
    failureCode: null,
    failureReason: null,
    createdAt: PAYMENT_TIME,
    occurredAt: PAYMENT_TIME,
    statusChangedAt: PAYMENT_TIME,
    settlement: null,
    refunds: [],
    ...overrides,
  };
}

export function createBalance(overrides: Partial<Balance> = {}): Balance {
  return {
    currency: 'NGN',
    availableMinor: 0,
    pendingMinor: 0,
    heldMinor: 0,
    reservedMinor: 0,
    destination: 'bank_account',
    accountLabel: 'Niger Bank •••• 2291',
    isBlocked: false,
    ...overrides,
  };
}

export function createCollections(overrides: Partial<Collections> = {}): Collections {
  return {
    currency: 'NGN',
    todayMinor: 0,
    todayCount: 0,
    inStoreTodayMinor: 0,
    inStoreTodayCount: 0,
    days: [{ date: '2027-01-11', amountMinor: 0 }],
    ...overrides,
  };
}

export function createHome(overrides: Partial<Home> = {}): Home {
  return {
    collections: [createCollections()],
    recentTransactions: [],
    profileChecklist: { steps: [], verificationState: null },
    unreadNotificationCount: 0,
    ...overrides,
  };
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    currency: 'NGN',
    currencies: ['NGN'],
    range: { from: '2027-01-10', to: '2027-01-11' },
    previousRange: { from: '2027-01-08', to: '2027-01-09' },
    interval: 'day',
    buckets: [
      { from: '2027-01-10', to: '2027-01-10', amountMinor: 10_000, previousAmountMinor: 5000 },
      { from: '2027-01-11', to: '2027-01-11', amountMinor: 20_000, previousAmountMinor: 15_000 },
    ],
    collected: { amountMinor: 30_000, count: 2 },
    previousCollectedMinor: 20_000,
    refunded: { amountMinor: 0, count: 0 },
    feesMinor: 450,
    settledToBankMinor: 0,
    keptInBalanceMinor: 0,
    bySource: [{ id: 'invoice', amountMinor: 30_000, count: 2 }],
    byMethod: [{ id: 'card', amountMinor: 30_000, count: 2 }],
    byLocation: [{ id: null, name: null, amountMinor: 30_000, count: 2 }],
    byCustomer: [{ id: 'customer-1', name: 'Bello Interiors', amountMinor: 30_000, count: 2 }],
    ...overrides,
  };
}
