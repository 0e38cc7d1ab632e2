import type { ReportsRoutes } from '../../types/routes/reports';
import type { RouteTable } from '../RouteTable';

export const reportsRoutes: RouteTable<ReportsRoutes> = {
  Reports: {
    load: () => import('../../screens/reports/ReportsScreen'),
    permission: 'report.view',
    path: 'reports',
  },
};
