import type { CurrencyCode } from '../../services/api';

export type RecipientType = 'bank' | 'business';

export type SchedulesView = 'upcoming' | 'approvals' | 'paused' | 'ended';

interface TransferParams {
  /** At most one of `recipientId` and `handle`. */
  recipientId?: string;
  handle?: string;
  amountMinor?: number;
  currency?: CurrencyCode;
  timing?: 'later';
}

export type TransfersRoutes = {
  Transfer: TransferParams | undefined;
  TransferDetail: { transferId: string };
  Withdraw: { currency?: CurrencyCode } | undefined;
  Recipients: undefined;
  /** With `transferType`, the new recipient goes to the Transfer screen that is open. */
  AddRecipient: { transferType?: RecipientType } | undefined;
  Schedules: { view?: SchedulesView } | undefined;
  /** `Schedules` with the approval queue as its first view. */
  Approvals: { view?: SchedulesView } | undefined;
  ScheduleDetail: { scheduleId: string };
  ScheduleEditor: { scheduleId: string };
  ApprovalPolicy: undefined;
};
