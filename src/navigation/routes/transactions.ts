import type { TransactionsRoutes } from '../../types/routes/transactions';
import type { RouteTable } from '../RouteTable';

export const transactionsRoutes: RouteTable<TransactionsRoutes> = {
  Transactions: {
    load: () => import('../../screens/transactions/TransactionsScreen'),
    path: 'transactions',
  },
  TransactionDetail: {
    load: () => import('../../screens/transactions/TransactionDetailScreen'),
    path: 'transactions/:transactionId',
  },
};
