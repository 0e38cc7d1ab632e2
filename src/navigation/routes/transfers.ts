import type { TransfersRoutes } from '../../types/routes/transfers';
import type { RouteTable } from '../RouteTable';

export const transfersRoutes: RouteTable<TransfersRoutes> = {};
