import type { ReportsRoutes } from '../../types/routes/reports';
import type { RouteTable } from '../RouteTable';

export const reportsRoutes: RouteTable<ReportsRoutes> = {};
