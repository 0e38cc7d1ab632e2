import type { TopUpsRoutes } from '../../types/routes/topUps';
import type { RouteTable } from '../RouteTable';

export const topUpsRoutes: RouteTable<TopUpsRoutes> = {
  TopUp: {
    load: () => import('../../screens/topUps/TopUpScreen'),
    permission: 'top_up.create',
    path: 'top-up',
  },
  TopUps: {
    load: () => import('../../screens/topUps/TopUpsScreen'),
    permission: 'top_up.create',
    path: 'top-ups',
  },
  TopUpDetail: {
    load: () => import('../../screens/topUps/TopUpDetailScreen'),
    path: 'top-ups/:batchId',
  },
};
