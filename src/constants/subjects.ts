import type { Subject } from '../services/api';
import type { RouteTarget } from '../types/routes';

/** The screen that shows a record, by the `subject.type` of a notification or a money request. */
export const SUBJECT_ROUTES: Partial<Record<Subject['type'], (id: string) => RouteTarget>> = {
  invitation: () => ({ name: 'Team', params: undefined }),
  team: () => ({ name: 'Team', params: undefined }),
  verification: () => ({ name: 'Verification', params: undefined }),
  invoice: (id) => ({ name: 'InvoiceDetail', params: { invoiceId: id } }),
  payment_link: (id) => ({ name: 'PaymentLinkDetail', params: { linkId: id } }),
  repeat_invoice: (id) => ({ name: 'RepeatInvoiceDetail', params: { seriesId: id } }),
  schedule: (id) => ({ name: 'ScheduleDetail', params: { scheduleId: id } }),
  settlement: (id) => ({ name: 'SettlementDetail', params: { settlementId: id } }),
  settlement_account: () => ({ name: 'SettlementAccounts', params: undefined }),
  tap_payment: (id) => ({ name: 'TapPayment', params: { paymentId: id } }),
  terminal: (id) => ({ name: 'TerminalDetail', params: { terminalId: id } }),
  top_up_batch: (id) => ({ name: 'TopUpDetail', params: { batchId: id } }),
  transaction: (id) => ({ name: 'TransactionDetail', params: { transactionId: id } }),
  transfer: (id) => ({ name: 'TransferDetail', params: { transferId: id } }),
};
