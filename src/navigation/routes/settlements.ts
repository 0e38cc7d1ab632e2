import type { SettlementsRoutes } from '../../types/routes/settlements';
import type { RouteTable } from '../RouteTable';

export const settlementsRoutes: RouteTable<SettlementsRoutes> = {
  Balances: {
    load: () => import('../../screens/balances/BalancesScreen'),
    permission: 'balance.view',
    path: 'balances',
  },
  Statement: {
    load: () => import('../../screens/balances/StatementScreen'),
    permission: 'balance.view',
    path: 'balances/:currency/statement',
  },
  AddMoney: {
    load: () => import('../../screens/balances/AddMoneyScreen'),
    permission: 'deposit.create',
    path: 'add-money',
  },
  Deposit: {
    load: () => import('../../screens/balances/DepositScreen'),
    permission: 'deposit.create',
    path: 'deposits/:depositId',
  },
  Refund: {
    load: () => import('../../screens/refunds/RefundScreen'),
    permission: 'refund.create',
    path: 'transactions/:transactionId/refund',
  },
  Settlements: {
    load: () => import('../../screens/settlements/SettlementsScreen'),
    permission: 'settlement.view',
    path: 'settlements',
  },
  SettlementDetail: {
    load: () => import('../../screens/settlements/SettlementDetailScreen'),
    permission: 'settlement.view',
    path: 'settlements/:settlementId',
  },
  SettlementAccounts: {
    load: () => import('../../screens/settlements/SettlementAccountsScreen'),
    permission: 'settlement.view',
    path: 'settlement-accounts',
  },
  AddSettlementAccount: {
    load: () => import('../../screens/settlements/AddSettlementAccountScreen'),
    permission: 'settlement.manage',
    path: 'settlement-accounts/new',
  },
};
