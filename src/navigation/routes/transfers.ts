import type { TransfersRoutes } from '../../types/routes/transfers';
import type { RouteTable } from '../RouteTable';

// A route without `permission` is open to several; the server's 403 shows the no-permission state.
export const transfersRoutes: RouteTable<TransfersRoutes> = {
  Transfer: {
    load: () => import('../../screens/transfers/TransferScreen'),
    permission: 'transfer.create',
    path: 'transfer/:handle?',
  },
  TransferDetail: {
    load: () => import('../../screens/transfers/TransferDetailScreen'),
    path: 'transfers/:transferId',
  },
  Withdraw: {
    load: () => import('../../screens/transfers/WithdrawScreen'),
    permission: 'transfer.create',
    path: 'withdraw',
  },
  Recipients: {
    load: () => import('../../screens/transfers/RecipientsScreen'),
    permission: 'transfer.create',
    path: 'recipients',
  },
  AddRecipient: {
    load: () => import('../../screens/transfers/AddRecipientScreen'),
    permission: 'transfer.create',
  },
  Schedules: { load: () => import('../../screens/schedules/SchedulesScreen'), path: 'schedules' },
  Approvals: { load: () => import('../../screens/schedules/SchedulesScreen'), path: 'approvals' },
  ScheduleDetail: {
    load: () => import('../../screens/schedules/ScheduleDetailScreen'),
    path: 'schedules/:scheduleId',
  },
  ScheduleEditor: {
    load: () => import('../../screens/schedules/ScheduleEditorScreen'),
    permission: 'transfer.create',
  },
  ApprovalPolicy: {
    load: () => import('../../screens/schedules/ApprovalPolicyScreen'),
    permission: 'business.manage',
    path: 'approval-policy',
  },
};
