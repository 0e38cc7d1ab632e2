import type { TransactionsRoutes } from '../../types/routes/transactions';
import type { RouteTable } from '../RouteTable';

export const transactionsRoutes: RouteTable<TransactionsRoutes> = {};
